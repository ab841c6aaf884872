from datetime import datetime

from pydantic import Field

from mileward.road_conditions.models import Condition, Line
from mileward.schemas import ApiModel


class RoadSegment(ApiModel):
    segment_id: str
    road_name: str | None
    condition: Condition
    updated_at: datetime
    geometry: list[Line] = Field(description="Lines of [lon, lat] positions.")


class RoadSegmentPage(ApiModel):
    segments: list[RoadSegment]
    next_cursor: str | None
