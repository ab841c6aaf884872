"""Authenticates a fleet system, and resolves the driver in its paths."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import APIKeyHeader
from sqlmodel import select

from mileward.dependencies import SessionDep
from mileward.errors import NotFoundError, UnauthorizedError
from mileward.fleets.api_keys import hash_api_key
from mileward.fleets.models import Driver, Fleet
from mileward.fleets.schemas import ExternalId

api_key_scheme = APIKeyHeader(name="X-API-Key", scheme_name="FleetApiKey", auto_error=False)


async def get_current_fleet(
    session: SessionDep, api_key: Annotated[str | None, Depends(api_key_scheme)]
) -> Fleet:
    if api_key is None:
        raise UnauthorizedError("the X-API-Key header is missing")
    fleet = await session.scalar(select(Fleet).where(Fleet.api_key_hash == hash_api_key(api_key)))
    if fleet is None:
        raise UnauthorizedError("the X-API-Key header matches no fleet")
    return fleet


CurrentFleet = Annotated[Fleet, Depends(get_current_fleet)]


async def get_fleet_driver(
    session: SessionDep, fleet: CurrentFleet, driver_external_id: ExternalId
) -> Driver:
    driver = await session.scalar(
        select(Driver).where(Driver.fleet_id == fleet.id, Driver.external_id == driver_external_id)
    )
    if driver is None:
        raise NotFoundError(f"driver {driver_external_id} does not exist")
    return driver


# For paths under /fleet/drivers/{driver_external_id}.
FleetDriver = Annotated[Driver, Depends(get_fleet_driver)]
