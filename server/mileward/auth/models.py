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


class PasswordReset(SQLModel, table=True):
    """A reset request, stored for unknown addresses too. The code is derived from `nonce`."""

    __tablename__ = "password_reset"

    email: str = Field(primary_key=True)
    nonce: UUID
    expires_at: datetime
    # None once the worker has handled the request.
    mail_due_at: datetime | None


class AttemptCounter(SQLModel, table=True):
    """One fixed rate limit window, shared by every API process."""

    __tablename__ = "attempt_counter"

    key: str = Field(primary_key=True)
    attempt_count: int
    expires_at: datetime
