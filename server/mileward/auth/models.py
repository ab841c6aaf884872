from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, Relationship, SQLModel

from mileward.fleets.models import Driver


class AuthSession(SQLModel, table=True):
    """One sign-in on one device. Deleting the row revokes its tokens."""

    __tablename__ = "auth_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    driver_id: UUID = Field(foreign_key="driver.id", index=True)
    expires_at: datetime
    is_upload_only: bool = False

    driver: Driver = Relationship(sa_relationship_kwargs={"lazy": "joined", "innerjoin": True})
