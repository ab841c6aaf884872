"""Settings of the local services that `npm run dev` starts."""

import os

from pydantic import SecretStr

from dev.fmcsa.settings import build_roadside_settings
from mileward.config import Settings

HOST = os.environ.get("MILEWARD_HOST", "127.0.0.1")
DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql:///mileward")


def read_port(name: str) -> int:
    """Return a port that scripts/backend.ts assigned."""
    return int(os.environ[f"MILEWARD_{name}_PORT"])


def build_settings(database_url: str, s3_endpoint_url: str, smtp_port: int) -> Settings:
    # `model_construct` skips the environment and `.env`, so no production service is ever used.
    return Settings.model_construct(
        database_url=database_url,
        database_pool_size=5,
        jwt_secret=SecretStr("development-secret-development-secret"),
        s3_bucket="mileward",
        s3_region="us-east-1",
        s3_access_key_id="S3RVER",
        s3_secret_access_key=SecretStr("S3RVER"),
        s3_endpoint_url=s3_endpoint_url,
        smtp_host="127.0.0.1",
        smtp_port=smtp_port,
        smtp_sender="Mileward <mileward@example.com>",
        smtp_starttls=False,
    )


def build_dev_settings() -> Settings:
    settings = build_settings(DATABASE_URL, f"http://{HOST}:{read_port('S3')}", read_port("SMTP"))
    return settings.model_copy(update=dict(build_roadside_settings(read_port("INBOX"))))
