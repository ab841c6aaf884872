from typing import Literal
from uuid import UUID

from sqlalchemy import ARRAY, Column, Index, String, text
from sqlmodel import Field, SQLModel

Severity = Literal["low", "med", "high"]


class CrashSource(SQLModel, table=True):
    """A publisher's data set. Its crashes are clustered together and graded by its thresholds."""

    __tablename__ = "crash_source"

    name: str = Field(primary_key=True)
    low_threshold: int
    med_threshold: int
    high_threshold: int


class Crash(SQLModel, table=True):
    source_name: str = Field(primary_key=True, foreign_key="crash_source.name")
    record_id: str = Field(primary_key=True)
    lat: float
    lon: float
    year: int | None
    road_name: str | None
    is_highway: bool
    types: list[str] = Field(sa_column=Column(ARRAY(String), nullable=False))


class Hazard(SQLModel, table=True):
    __table_args__ = (
        Index(
            "ix_hazard_position",
            text("point(lon, lat)"),
            postgresql_using="gist",
            postgresql_where=text("active"),
        ),
    )

    id: UUID = Field(primary_key=True)
    source_name: str
    lat: float
    lon: float
    type: str
    severity: Severity = Field(sa_type=String)
    crash_count: int
    # False while an overlapping hazard of another source takes precedence.
    active: bool
    radius_m: int
    road_name: str | None
    first_year: int | None
    last_year: int | None
