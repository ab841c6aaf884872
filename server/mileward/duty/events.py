"""The event types of the log (49 CFR 395, subpart B, appendix A, 4.5).

The limits are wider than those of the output file: an implausible engine reading is still a record
that the carrier must retain.
"""

import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, TypeAdapter, model_validator

from mileward.batches import ClientRecord
from mileward.schemas import ApiModel, Instant, Latitude, Longitude, PngDataUrl, Text

MAX_SEQUENCE_ID = 0xFFFF
MAX_LOG_DAY_MS = 25 * 3_600_000

DutyStatus = Literal["OFF", "SB", "ON", "D"]
SpecialCategory = Literal["PC", "YM"]
ShortText = Annotated[Text, Field(max_length=200)]
RecordIds = Annotated[list[UUID], Field(max_length=2000)]

STATUS_BY_CATEGORY: dict[SpecialCategory, DutyStatus] = {"PC": "OFF", "YM": "ON"}


class LogVehicle(ApiModel):
    id: UUID
    unit_number: ShortText
    vin: ShortText
    is_vin_from_engine: bool


class LogUser(ApiModel):
    first_name: ShortText
    last_name: ShortText
    eld_username: ShortText


class CategorizedStatus(ApiModel):
    status: DutyStatus
    special_category: SpecialCategory | None

    @model_validator(mode="after")
    def require_matching_status(self) -> Self:
        if self.special_category and self.status != STATUS_BY_CATEGORY[self.special_category]:
            raise ValueError(
                f"specialCategory {self.special_category} needs status"
                f" {STATUS_BY_CATEGORY[self.special_category]}, got {self.status}"
            )
        return self


class EventCircumstances(ApiModel):
    """Where and in which vehicle an event took place."""

    lat: Latitude | None
    lon: Longitude | None
    location_text: ShortText
    location_source: Literal["gps", "manual", "none", "malfunction"]
    miles_since_fix: int = Field(ge=0, le=6)
    is_reduced_precision: bool
    vehicle: LogVehicle | None
    odometer: float | None
    engine_hours: float | None
    miles_since_power_up: float | None
    engine_hours_since_power_up: float | None
    has_malfunction: bool
    has_diagnostic: bool


UNKNOWN_CIRCUMSTANCES = EventCircumstances(
    lat=None,
    lon=None,
    location_text="",
    location_source="none",
    miles_since_fix=0,
    is_reduced_precision=False,
    vehicle=None,
    odometer=None,
    engine_hours=None,
    miles_since_power_up=None,
    engine_hours_since_power_up=None,
    has_malfunction=False,
    has_diagnostic=False,
)


class BaseLogEvent(EventCircumstances, ClientRecord):
    driver_id: UUID | None = Field(description="Null for the unidentified driver profile.")
    device_id: UUID | None = Field(description="Null for a fleet's proposal.")
    sequence_id: int = Field(ge=0, le=MAX_SEQUENCE_ID)
    server_sequence: int | None = Field(description="Assigned by the server; ignored on upload.")
    start_at: Instant
    recorded_at: Instant
    origin: Literal["auto", "driver", "fleet", "unidentified"]
    eld_username: ShortText
    note: ShortText


class DutyRecord(CategorizedStatus, BaseLogEvent):
    type: Literal["status"]
    edited_from: UUID | None
    is_backdated: bool
    driving_id: UUID | None = Field(description="The automatic driving record that this one ends.")
    proposed_by: LogUser | None

    def is_automatic_driving(self) -> bool:
        return self.status == "D" and self.origin in ("auto", "unidentified")


class IntermediateLogEvent(BaseLogEvent):
    type: Literal["intermediate"]
    driving_id: UUID | None
    conflict_ids: RecordIds | None = Field(
        None, description="Other devices' status changes that did not end this drive."
    )


class SpecialCategoryEvent(BaseLogEvent):
    type: Literal["specialCategory"]
    special_category: SpecialCategory | None
    status_record_id: UUID


class CertificationEvent(BaseLogEvent):
    type: Literal["certification"]
    date: datetime.date
    record_ids: RecordIds
    signature: PngDataUrl | None


class SessionEvent(BaseLogEvent):
    type: Literal["session"]
    action: Literal["login", "logout"]


class EngineEvent(BaseLogEvent):
    type: Literal["engine"]
    action: Literal["powerUp", "shutDown"]


class MalfunctionEvent(BaseLogEvent):
    type: Literal["malfunction"]
    code: Literal["P", "E", "T", "L", "R", "S", "O"]
    is_active: bool


class DiagnosticEvent(BaseLogEvent):
    type: Literal["diagnostic"]
    code: Literal["1", "2", "3", "4", "5", "6"]
    is_active: bool


class TripDetailsEvent(BaseLogEvent):
    type: Literal["tripDetails"]
    trailer_numbers: list[ShortText] = Field(max_length=3)
    shipping_document: ShortText
    co_driver: LogUser | None
    duration_ms: int | None = Field(
        None, gt=0, le=MAX_LOG_DAY_MS, description="Null unless the details are for one past day."
    )


class AdverseConditionsEvent(BaseLogEvent):
    type: Literal["adverseConditions"]
    is_active: bool


class ProposalAnswerEvent(BaseLogEvent):
    type: Literal["proposalAnswer"]
    proposal_id: UUID
    is_accepted: bool


class ClaimEvent(BaseLogEvent):
    type: Literal["claim"]
    record_ids: RecordIds
    is_accepted: bool


LogEvent = Annotated[
    DutyRecord
    | IntermediateLogEvent
    | SpecialCategoryEvent
    | CertificationEvent
    | SessionEvent
    | EngineEvent
    | MalfunctionEvent
    | DiagnosticEvent
    | TripDetailsEvent
    | AdverseConditionsEvent
    | ProposalAnswerEvent
    | ClaimEvent,
    Field(discriminator="type"),
]

LOG_EVENT_ADAPTER: TypeAdapter[LogEvent] = TypeAdapter(LogEvent)
