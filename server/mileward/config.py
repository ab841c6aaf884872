"""Settings, read from the environment or from `.env`. No secret has a default."""

from typing import TypeVar

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from mileward.roadside.config import RoadsideSettings

DEFAULT_POOL_SIZE = 10


class DatabaseSettings(BaseSettings):
    """The only settings that migrations and operator commands need."""

    model_config = SettingsConfigDict(env_file=".env", env_ignore_empty=True, extra="ignore")

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://")
    database_pool_size: int = Field(default=DEFAULT_POOL_SIZE, ge=1)


class Settings(DatabaseSettings, RoadsideSettings):
    jwt_secret: SecretStr = Field(min_length=32)
    celery_broker_url: str | None = None

    s3_bucket: str
    s3_region: str
    s3_access_key_id: str
    s3_secret_access_key: SecretStr
    s3_endpoint_url: str | None = None

    smtp_host: str
    smtp_port: int = 587
    smtp_sender: str
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_starttls: bool = True


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Return the settings, or exit with one line per missing or invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid settings:", *lines])) from None
