import re
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, StringConstraints, model_validator

from mileward.fleets import fields
from mileward.fleets.models import CycleRule, EntitlementName
from mileward.schemas import ApiModel, Instant

ExternalId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9][A-Za-z0-9._:@-]{0,63}$")]

SOCIAL_SECURITY_NUMBER_PATTERN = r"\d{3}-\d{2}-\d{4}"


class FleetDetails(ApiModel, loc_by_alias=False):
    carrier_name: fields.CarrierName
    usdot_number: fields.UsdotNumber
    main_office_address: fields.Address
    home_terminal_address: fields.Address
    timezone: fields.TimezoneName
    cycle_rule: CycleRule


class FleetResponse(ApiModel):
    carrier_name: str
    usdot_number: str
    main_office_address: str
    home_terminal_address: str
    cycle_rule: CycleRule


# The upsert bodies forbid unknown keys, so that a misspelled `isActive` or `expiresAt` is an error.
class EntitlementGrant(ApiModel, extra="forbid"):
    name: EntitlementName
    expires_at: Instant | None = None


class DriverUpsert(ApiModel, extra="forbid"):
    email: Annotated[EmailStr, AfterValidator(str.lower)]
    first_name: fields.PersonName
    last_name: fields.PersonName
    eld_username: fields.EldUsername
    license_number: fields.LicenseNumber
    license_state: fields.LicenseState
    entitlements: list[EntitlementGrant] = Field(description="An omitted one expires at once.")
    is_exempt: bool = False
    allows_personal_conveyance: bool = False
    allows_yard_move: bool = False
    is_active: bool = True

    @model_validator(mode="after")
    def reject_identifying_username(self) -> Self:
        """49 CFR 395.22(c)."""
        if self.license_number in re.sub(r"[._@-]", "", self.eld_username).upper():
            raise ValueError("eldUsername must not contain licenseNumber")
        if re.search(SOCIAL_SECURITY_NUMBER_PATTERN, self.eld_username):
            raise ValueError("eldUsername must not contain a Social Security number")
        return self

    @model_validator(mode="after")
    def reject_repeated_entitlement(self) -> Self:
        if len({grant.name for grant in self.entitlements}) < len(self.entitlements):
            raise ValueError("entitlements must not repeat a name")
        return self


class EldProfile(ApiModel):
    first_name: str
    last_name: str
    eld_username: str
    license_number: str
    license_state: str
    is_exempt: bool
    allows_personal_conveyance: bool
    allows_yard_move: bool


class FleetDriverResponse(EldProfile):
    """Has the keys of `DriverUpsert`, so that a client can change one and send it back."""

    email: str
    entitlements: list[EntitlementGrant]
    is_active: bool


class VehicleUpsert(ApiModel, extra="forbid"):
    unit_number: fields.UnitNumber
    vin: fields.Vin
    recorder_id: fields.RecorderId
    is_active: bool = True


class VehicleResponse(ApiModel):
    id: UUID
    unit_number: str
    vin: str
    recorder_id: str
