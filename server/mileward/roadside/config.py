from pathlib import Path

from cryptography.x509 import load_pem_x509_certificate
from pydantic import BaseModel, EmailStr, Field, FilePath, ValidationInfo, field_validator

from mileward.roadside.keys import load_private_key

# Each setting, and an earlier one with which it is either set or unset.
PAIRED_SETTINGS = {
    "eld_identifier": "eld_registration_id",
    "eld_private_key_path": "eld_registration_id",
    "eld_certificate_path": "eld_registration_id",
    "fmcsa_certificate_path": "fmcsa_email_address",
}


class RoadsideSettings(BaseModel):
    """Destinations and certificates of the roadside transfer. Unset, a method is unavailable."""

    eld_registration_id: str | None = Field(default=None, pattern=r"^[A-Z0-9]{4}$")
    eld_identifier: str | None = Field(default=None, pattern=r"^[A-Z0-9]{6}$")
    eld_private_key_path: FilePath | None = None
    eld_certificate_path: FilePath | None = None

    fmcsa_web_services_url: str | None = Field(default=None, pattern=r"^https://")
    fmcsa_email_address: EmailStr | None = None
    fmcsa_certificate_path: FilePath | None = None
    fmcsa_is_test: bool = False

    @field_validator("eld_private_key_path")
    @classmethod
    def require_rsa_key(cls, path: Path | None) -> Path | None:
        try:
            if path is not None:
                load_private_key(path)
        # `cryptography` raises `TypeError` for a key that needs a password.
        except (TypeError, ValueError):
            raise ValueError("must hold an unencrypted RSA key in PEM format") from None
        return path

    @field_validator("eld_certificate_path", "fmcsa_certificate_path")
    @classmethod
    def require_certificate(cls, path: Path | None) -> Path | None:
        try:
            if path is not None:
                load_pem_x509_certificate(path.read_bytes())
        except ValueError:
            raise ValueError("must hold an X.509 certificate in PEM format") from None
        return path

    @field_validator(*PAIRED_SETTINGS)
    @classmethod
    def require_paired_setting(cls, value: object, info: ValidationInfo) -> object:
        paired_name = PAIRED_SETTINGS[str(info.field_name)]
        # An invalid setting is absent from `info.data` and has an error of its own.
        if paired_name in info.data and (value is None) != (info.data[paired_name] is None):
            raise ValueError(f"must be set together with {paired_name.upper()}")
        return value
