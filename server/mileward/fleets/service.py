"""Idempotent upserts of a fleet's drivers and vehicles."""

from datetime import UTC, datetime

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from mileward.errors import ConflictError
from mileward.fleets.models import Driver, Entitlement, Fleet, Vehicle
from mileward.fleets.schemas import DriverUpsert, EntitlementGrant, VehicleUpsert

CONFLICT_DETAILS = {
    "uq_driver_email": "email belongs to another active driver",
    "uq_driver_eld_username": "eldUsername belongs to another driver of the fleet",
    "uq_vehicle_recorder_id": "recorderId belongs to another active vehicle of the fleet",
}


async def find_active_driver(session: AsyncSession, email: str) -> Driver | None:
    drivers = await session.exec(select(Driver).where(Driver.email == email, Driver.is_active))
    return drivers.unique().one_or_none()


async def save_driver(
    session: AsyncSession, fleet: Fleet, external_id: str, body: DriverUpsert
) -> Driver:
    await lock_fleet(session, fleet)
    values = body.model_dump(exclude={"entitlements"})
    driver = await session.scalar(
        select(Driver).where(Driver.fleet_id == fleet.id, Driver.external_id == external_id)
    ) or Driver(fleet_id=fleet.id, external_id=external_id, entitlements=[], **values)
    driver.sqlmodel_update(values)
    replace_entitlements(driver, body.entitlements)
    await flush_row(session, driver)
    return driver


async def save_vehicle(
    session: AsyncSession, fleet: Fleet, external_id: str, body: VehicleUpsert
) -> bool:
    """Return whether the vehicle is new or changed."""
    await lock_fleet(session, fleet)
    values = body.model_dump()
    vehicle = await session.scalar(
        select(Vehicle).where(Vehicle.fleet_id == fleet.id, Vehicle.external_id == external_id)
    ) or Vehicle(fleet_id=fleet.id, external_id=external_id, **values)
    vehicle.sqlmodel_update(values)
    has_changed = session.is_modified(vehicle)
    await flush_row(session, vehicle)
    return has_changed


def replace_entitlements(driver: Driver, grants: list[EntitlementGrant]) -> None:
    now = datetime.now(UTC)
    expiries_by_name = {grant.name: grant.expires_at for grant in grants}
    for entitlement in driver.entitlements:
        if entitlement.name in expiries_by_name:
            entitlement.expires_at = expiries_by_name.pop(entitlement.name)
        elif entitlement.is_active(now):
            entitlement.expires_at = now
    driver.entitlements.extend(
        Entitlement(driver_id=driver.id, name=name, expires_at=expires_at)
        for name, expires_at in expiries_by_name.items()
    )


async def lock_fleet(session: AsyncSession, fleet: Fleet) -> None:
    """Serialize the fleet's upserts, so that a concurrent retry updates the new row."""
    await session.exec(select(Fleet.id).where(Fleet.id == fleet.id).with_for_update(key_share=True))


async def flush_row(session: AsyncSession, row: Driver | Vehicle) -> None:
    session.add(row)
    try:
        await session.flush()
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        raise ConflictError(CONFLICT_DETAILS[str(error.orig.diag.constraint_name)]) from None
