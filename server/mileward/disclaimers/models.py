from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from mileward.batches import ClientRecordTable


class PublishedDisclaimer(SQLModel, table=True):
    """Every version after the first. Rows are kept, because acceptances refer to their text."""

    __tablename__ = "published_disclaimer"

    version: str = Field(primary_key=True)
    statements: list[dict[str, str]] = Field(sa_type=JSONB)
    published_at: datetime


class DisclaimerAcceptance(ClientRecordTable, table=True):
    __tablename__ = "disclaimer_acceptance"

    driver_id: UUID = Field(foreign_key="driver.id")
    version: str
    accepted_at: datetime
