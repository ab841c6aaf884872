from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Column, Identity
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, Index

from mileward.batches import ClientRecordTable


class StoredLogEvent(ClientRecordTable, table=True):
    """Append-only. `content` is the event in its API format; the other columns index it."""

    __tablename__ = "log_event"
    __table_args__ = (
        Index("ix_log_event_sequence", "fleet_id", "driver_id", "server_sequence"),
        Index("ix_log_event_start", "driver_id", "type", "start_at"),
    )

    server_sequence: int = Field(sa_column=Column(BigInteger, Identity(), nullable=False))
    fleet_id: UUID = Field(foreign_key="fleet.id")
    # Null for the fleet's unidentified driver profile.
    driver_id: UUID | None = Field(foreign_key="driver.id")
    type: str
    origin: str
    start_at: datetime
    content: dict[str, Any] = Field(sa_type=JSONB)
    # A certification's image is kept out of `content`, because no phone downloads it.
    signature: str | None
