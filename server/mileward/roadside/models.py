from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlmodel import AutoString, Field, Index, SQLModel

TransferMethod = Literal["web_services", "email"]
# Email ends at `sent`, web services at `accepted` or `rejected`. `failed` is undeliverable.
TransferStatus = Literal["sending", "sent", "accepted", "rejected", "failed"]


class RoadsideTransfer(SQLModel, table=True):
    __tablename__ = "roadside_transfer"
    __table_args__ = (Index("ix_roadside_transfer_driver", "driver_id", "created_at"),)

    id: UUID = Field(primary_key=True)
    driver_id: UUID = Field(foreign_key="driver.id")
    method: TransferMethod = Field(sa_type=AutoString)
    routing_code: str
    file_name: str
    file_content: str
    created_at: datetime

    status: TransferStatus = Field(default="sending", sa_type=AutoString)
    rejection_reason: str | None = None
    submission_id: str | None = None
    attempt_count: int = 0
    # None once the status is final.
    next_attempt_at: datetime | None = Field(index=True)


class TransferSelfCheck(SQLModel, table=True):
    """The latest self-check of the transfer mechanism. The table has at most one row."""

    __tablename__ = "transfer_self_check"

    checked_at: datetime = Field(primary_key=True)
    is_successful: bool
