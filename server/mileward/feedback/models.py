from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from mileward.batches import ClientRecordTable


class Feedback(ClientRecordTable, table=True):
    driver_id: UUID = Field(foreign_key="driver.id")
    feature: str
    rating: int
    text: str
    created_at: datetime
