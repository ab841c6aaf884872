"""Driver vehicle inspection reports (49 CFR 396.11 and 396.13)."""

from collections import Counter
from typing import Annotated, Literal, Self, get_args
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from mileward.batches import Batch, ClientRecord
from mileward.feeds import FeedPage
from mileward.fleets.schemas import ExternalId
from mileward.schemas import MAX_SAFE_INTEGER, ApiModel, Instant, PngDataUrl, Text

MAX_PHOTOS_PER_DEFECT = 4
MAX_PAGE_SIZE = 200

# 49 CFR 396.11(a)(1).
VehicleComponent = Literal[
    "service_brakes",
    "parking_brake",
    "steering",
    "lights",
    "tires",
    "horn",
    "wipers",
    "mirrors",
    "coupling",
    "wheels",
    "emergency_equipment",
]
TrailerComponent = Literal[
    "service_brakes", "lights", "tires", "wheels", "coupling", "landing_gear", "suspension", "body"
]
Component = Literal[VehicleComponent, TrailerComponent]
CertifiedStatus = Literal["repaired", "no_repair_needed"]
DefectStatus = Literal["open", CertifiedStatus]
TrailerNumber = Annotated[Text, StringConstraints(min_length=1, max_length=10)]
Note = Annotated[Text, Field(max_length=500)]


class InspectedPart(ApiModel):
    component: Component
    trailer_number: TrailerNumber | None = Field(description="Null for the vehicle itself.")


class InspectionItem(InspectedPart):
    ok: bool


class DescribedDefect(InspectedPart):
    id: UUID
    note: Note = Field(min_length=1)


class DefectRecord(DescribedDefect):
    photo_keys: list[UUID] = Field(max_length=MAX_PHOTOS_PER_DEFECT)


class ReviewedDefect(DescribedDefect):
    """An earlier defect, as the driver saw it when signing."""

    status: DefectStatus


class InspectionReport(ClientRecord):
    type: Literal["pre", "post"]
    vehicle_id: UUID
    trailer_numbers: list[TrailerNumber] = Field(max_length=3)
    odometer: float = Field(ge=0, le=9_999_999, description="In miles.")
    items: list[InspectionItem]
    reviewed_defects: list[ReviewedDefect]
    is_safe_to_operate: bool
    signed_at: Instant


class InspectionRecord(InspectionReport):
    defects: list[DefectRecord]
    signature: PngDataUrl

    @model_validator(mode="after")
    def require_complete_checklist(self) -> Self:
        expected_parts = {(component, "") for component in get_args(VehicleComponent)} | {
            (component, trailer_number)
            for trailer_number in self.trailer_numbers
            for component in get_args(TrailerComponent)
        }
        parts = [(item.component, item.trailer_number or "") for item in self.items]
        if sorted(parts) != sorted(expected_parts):
            raise ValueError("items must have each component of the vehicle and its trailers once")
        return self

    @model_validator(mode="after")
    def require_matching_defects(self) -> Self:
        failed_parts = [(item.component, item.trailer_number) for item in self.items if not item.ok]
        defect_parts = [(defect.component, defect.trailer_number) for defect in self.defects]
        if Counter(defect_parts) != Counter(failed_parts):
            raise ValueError("defects must have one entry for each item whose ok is false")
        if not self.defects and not self.is_safe_to_operate:
            raise ValueError("defects must not be empty when isSafeToOperate is false")
        return self

    @model_validator(mode="after")
    def reject_repeated_ids(self) -> Self:
        ids = [value for defect in self.defects for value in (defect.id, *defect.photo_keys)]
        if len(set(ids)) < len(ids):
            raise ValueError("defects must not repeat an id or a photo key")
        return self


class InspectionBatch(Batch[InspectionRecord]):
    pass


class DefectCertificationRequest(ApiModel, extra="forbid"):
    status: CertifiedStatus
    certified_by: Text = Field(min_length=1, max_length=100)
    note: Note = ""


class DefectCertification(ApiModel):
    certified_by: str
    certified_at: Instant
    note: str


class InspectionDefect(DefectRecord):
    status: DefectStatus
    certification: DefectCertification | None


class InspectionResponse(InspectionReport):
    driver_id: UUID
    driver_external_id: str
    vehicle_external_id: str
    unit_number: str
    defects: list[InspectionDefect]
    state: Literal["submitted", "synced"] = Field(description="`synced` once every photo arrived.")


class SignedInspectionResponse(InspectionResponse):
    signature: str


class DefectResponse(InspectionDefect):
    inspection_id: UUID
    vehicle_id: UUID
    vehicle_external_id: str
    reported_at: Instant
    is_safe_to_operate: bool


class PhotoLink(ApiModel):
    key: UUID
    url: str


class PageQuery(ApiModel):
    after: int = Field(0, ge=0, le=MAX_SAFE_INTEGER, description="The last lastSequence read.")
    limit: int = Field(MAX_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class DefectQuery(PageQuery, extra="forbid"):
    status: DefectStatus = "open"
    vehicle: ExternalId | None = None


class InspectionPage(FeedPage):
    inspections: list[InspectionResponse]


class DefectPage(FeedPage):
    defects: list[DefectResponse]


class DefectChangePage(DefectPage):
    reviewed_ids: list[UUID] = Field(description="Defects that no pre-trip must show any more.")
