from datetime import datetime
from typing import Literal

from sqlalchemy import JSON, Index, String, text
from sqlmodel import Field, SQLModel

Condition = Literal["dry", "wet", "snow", "ice"]
# Positions are (lon, lat), as in GeoJSON.
Line = list[tuple[float, float]]


class RoadCondition(SQLModel, table=True):
    __tablename__ = "road_condition"
    __table_args__ = (
        Index(
            "ix_road_condition_bounds",
            text("box(point(west, south), point(east, north))"),
            postgresql_using="gist",
        ),
    )

    segment_id: str = Field(primary_key=True)
    road_name: str | None
    # None when the newest report could not be mapped. Such a segment is not served.
    condition: Condition | None = Field(sa_type=String)
    updated_at: datetime
    geometry: list[Line] = Field(sa_type=JSON)
    west: float
    south: float
    east: float
    north: float
