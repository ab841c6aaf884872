from uuid import UUID

from mileward.hazards.models import Severity
from mileward.schemas import ApiModel


class HazardResponse(ApiModel):
    id: UUID
    lat: float
    lon: float
    type: str
    severity: Severity
    crash_count: int
    active: bool
    radius_m: int
    road_name: str | None
    first_year: int | None
    last_year: int | None


class HazardPage(ApiModel):
    hazards: list[HazardResponse]
    next_cursor: UUID | None
