from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlmodel import AutoString, Field, Index, Relationship, SQLModel, UniqueConstraint, text

CycleRule = Literal["70/8", "60/7"]
EntitlementName = Literal["checkin", "eld"]


class Fleet(SQLModel, table=True):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    carrier_name: str
    usdot_number: str
    main_office_address: str
    home_terminal_address: str
    timezone: str
    cycle_rule: CycleRule = Field(sa_type=AutoString)
    api_key_hash: str = Field(unique=True)


class Entitlement(SQLModel, table=True):
    """A row is never deleted: an expired `eld` row still authorizes uploads."""

    driver_id: UUID = Field(foreign_key="driver.id", primary_key=True)
    name: EntitlementName = Field(sa_type=AutoString, primary_key=True)
    expires_at: datetime | None = None

    def is_active(self, now: datetime) -> bool:
        return self.expires_at is None or now < self.expires_at


class Driver(SQLModel, table=True):
    """`external_id` is the fleet system's own identifier, which the fleet API's paths use."""

    __table_args__ = (
        UniqueConstraint("fleet_id", "external_id"),
        UniqueConstraint("fleet_id", "eld_username", name="uq_driver_eld_username"),
        # A deactivated driver's address is free for their account at another fleet.
        Index("uq_driver_email", "email", unique=True, postgresql_where=text("is_active")),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    fleet_id: UUID = Field(foreign_key="fleet.id")
    external_id: str
    email: str
    password_hash: str | None = None
    first_name: str
    last_name: str
    eld_username: str
    license_number: str
    license_state: str
    is_exempt: bool = False
    allows_personal_conveyance: bool = False
    allows_yard_move: bool = False
    is_active: bool = True

    fleet: Fleet = Relationship(sa_relationship_kwargs={"lazy": "joined", "innerjoin": True})
    entitlements: list[Entitlement] = Relationship(sa_relationship_kwargs={"lazy": "joined"})


class Vehicle(SQLModel, table=True):
    __table_args__ = (
        UniqueConstraint("fleet_id", "external_id"),
        Index(
            "uq_vehicle_recorder_id",
            "fleet_id",
            "recorder_id",
            unique=True,
            postgresql_where=text("is_active"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    fleet_id: UUID = Field(foreign_key="fleet.id")
    external_id: str
    unit_number: str
    vin: str
    recorder_id: str
    is_active: bool = True
