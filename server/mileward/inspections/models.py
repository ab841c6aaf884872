from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Column, Identity
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import AutoString, Field, Index, text

from mileward.batches import ClientRecordTable
from mileward.inspections.schemas import DefectStatus


class Inspection(ClientRecordTable, table=True):
    """`content` is the signed report in its API format. Only `server_sequence` ever changes."""

    __table_args__ = (
        Index("ix_inspection_fleet", "fleet_id", "server_sequence"),
        Index("ix_inspection_driver", "driver_id", "server_sequence"),
    )

    # Renewed when a photo arrives or a defect is certified, so that readers get the change.
    server_sequence: int = Field(sa_column=Column(BigInteger, Identity(), nullable=False))
    fleet_id: UUID = Field(foreign_key="fleet.id")
    driver_id: UUID = Field(foreign_key="driver.id")
    vehicle_id: UUID = Field(foreign_key="vehicle.id")
    signed_at: datetime
    content: dict[str, Any] = Field(sa_type=JSONB)
    signature: str


class Defect(ClientRecordTable, table=True):
    """A reported defect in `content`, with its certification and the next driver's review."""

    __table_args__ = (
        Index("ix_defect_fleet", "fleet_id", "server_sequence"),
        Index("ix_defect_status", "fleet_id", "status", "server_sequence"),
        Index(
            "ix_defect_unreviewed",
            "fleet_id",
            "server_sequence",
            postgresql_where=text("review_inspection_id IS NULL"),
        ),
    )

    # Renewed at the certification and at its review, so that phones download only changes.
    server_sequence: int = Field(sa_column=Column(BigInteger, Identity(), nullable=False))
    fleet_id: UUID = Field(foreign_key="fleet.id")
    inspection_id: UUID = Field(foreign_key="inspection.id", index=True)
    content: dict[str, Any] = Field(sa_type=JSONB)
    status: DefectStatus = Field(default="open", sa_type=AutoString)
    certification: dict[str, Any] | None = Field(default=None, sa_type=JSONB)
    # The pre-trip inspection whose signature acknowledged the certification.
    review_inspection_id: UUID | None = Field(default=None, foreign_key="inspection.id")


class InspectionPhoto(ClientRecordTable, table=True):
    """A photo in object storage. `id` is an item of a defect's `photoKeys`."""

    __tablename__ = "inspection_photo"

    inspection_id: UUID = Field(foreign_key="inspection.id", index=True)
    sha256: str
