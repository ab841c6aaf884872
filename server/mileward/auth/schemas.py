from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from mileward.fleets.models import Driver, EntitlementName
from mileward.fleets.schemas import FleetResponse
from mileward.schemas import ApiModel, Text

NormalizedEmail = Annotated[Text, Field(max_length=254), AfterValidator(str.lower)]


class LoginRequest(ApiModel):
    email: NormalizedEmail
    password: str = Field(max_length=256)


class EntitlementExpiry(ApiModel):
    name: EntitlementName
    expires_at: datetime


class EldProfile(ApiModel):
    first_name: str
    last_name: str
    eld_username: str
    license_number: str
    license_state: str
    is_exempt: bool
    allows_personal_conveyance: bool
    allows_yard_move: bool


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


class LoginResponse(ApiModel):
    token: str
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
