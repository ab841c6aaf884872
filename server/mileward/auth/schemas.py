import unicodedata
from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from mileward.auth.resets import CODE_LENGTH
from mileward.fleets.models import Driver, EntitlementName
from mileward.fleets.schemas import EldProfile, FleetResponse
from mileward.schemas import ApiModel, Text

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 256


def normalize_password(password: str) -> str:
    """Keyboards differ in how they encode an accented letter."""
    return unicodedata.normalize("NFKC", password)


NormalizedEmail = Annotated[Text, Field(max_length=254), AfterValidator(str.lower)]
Password = Annotated[str, Field(max_length=MAX_PASSWORD_LENGTH), AfterValidator(normalize_password)]


class LoginRequest(ApiModel):
    email: NormalizedEmail
    password: Password


class LogoutRequest(ApiModel):
    has_pending_uploads: bool = Field(
        description="True keeps the token valid for uploads, until a second call with false."
    )


class ResetRequest(ApiModel):
    email: NormalizedEmail


class ResetCode(ResetRequest):
    code: str = Field(pattern=rf"^[0-9]{{{CODE_LENGTH}}}$")


class ResetConfirmation(ResetCode):
    password: Password = Field(min_length=MIN_PASSWORD_LENGTH)


class EntitlementExpiry(ApiModel):
    name: EntitlementName
    expires_at: datetime


class DriverResponse(ApiModel):
    id: UUID
    email: str
    name: str
    fleet_id: UUID
    entitlements: list[EntitlementName]
    entitlement_expiries: list[EntitlementExpiry] = Field(
        description="Past and future expiries, so that the app can lock a tool without signal."
    )
    timezone: str = Field(description="IANA time zone of the home terminal.")
    eld_profile: EldProfile
    fleet: FleetResponse


class TokenResponse(ApiModel):
    token: str


class LoginResponse(TokenResponse):
    driver: DriverResponse


def build_driver_response(driver: Driver) -> DriverResponse:
    now = datetime.now(UTC)
    entitlements = sorted(driver.entitlements, key=lambda entitlement: entitlement.name)
    return DriverResponse(
        id=driver.id,
        email=driver.email,
        name=f"{driver.first_name} {driver.last_name}",
        fleet_id=driver.fleet_id,
        entitlements=[item.name for item in entitlements if item.is_active(now)],
        entitlement_expiries=[
            EntitlementExpiry.model_validate(item) for item in entitlements if item.expires_at
        ],
        timezone=driver.fleet.timezone,
        eld_profile=EldProfile.model_validate(driver),
        fleet=FleetResponse.model_validate(driver.fleet),
    )
