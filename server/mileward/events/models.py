from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Column, Identity, Index, String, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field, Relationship, SQLModel

from mileward.batches import ClientRecordTable


class EventComment(ClientRecordTable, table=True):
    """`sequence` is the order of arrival, by which a fleet system polls for new comments."""

    __tablename__ = "event_comment"
    __table_args__ = (Index("ix_event_comment_fleet_sequence", "fleet_id", "sequence"),)

    sequence: int = Field(sa_column=Column(BigInteger, Identity(), nullable=False))
    fleet_id: UUID = Field(foreign_key="fleet.id")
    event_id: UUID = Field(foreign_key="event.id", index=True)
    text: str
    created_at: datetime


class Event(SQLModel, table=True):
    """A retracted row is kept, so that a viewed mark or comment queued on a phone still uploads."""

    __table_args__ = (
        Index(
            "ix_event_visible",
            "driver_id",
            "occurred_at",
            "id",
            postgresql_where=text("retracted_at IS NULL"),
        ),
        Index(
            "ix_event_needs_notification",
            "occurred_at",
            postgresql_where=text("needs_notification"),
        ),
    )

    id: UUID = Field(primary_key=True)
    driver_id: UUID = Field(foreign_key="driver.id")
    external_id: str
    occurred_at: datetime
    duration_sec: float
    behaviours: list[str] = Field(sa_column=Column(ARRAY(String), nullable=False))
    video_key: str
    thumb_key: str
    thumbnail_etag: str | None = None
    lat: float
    lon: float
    speed_mph: float
    viewed_at: datetime | None = None
    retracted_at: datetime | None = None
    needs_notification: bool = True

    comments: list[EventComment] = Relationship(
        sa_relationship_kwargs={"lazy": "selectin", "order_by": "EventComment.sequence"}
    )
