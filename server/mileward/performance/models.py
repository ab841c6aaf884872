import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class DailyScore(SQLModel, table=True):
    """Where `event_count` is NULL, the API counts the driver's events of that day."""

    __tablename__ = "daily_score"

    driver_id: UUID = Field(foreign_key="driver.id", primary_key=True)
    date: datetime.date = Field(primary_key=True)
    score: float
    event_count: int | None = None
