from fastapi import APIRouter
from sqlmodel import select

from mileward.auth.dependencies import EldDriver
from mileward.dependencies import SessionDep
from mileward.fleets.dependencies import CurrentFleet, FleetDriver
from mileward.fleets.models import Vehicle
from mileward.fleets.schemas import (
    DriverUpsert,
    ExternalId,
    FleetDriverResponse,
    VehicleResponse,
    VehicleUpsert,
)
from mileward.fleets.service import save_driver, save_vehicle
from mileward.realtime.publisher import publish_fleet_update, publish_update
from mileward.realtime.schemas import LiveUpdate

router = APIRouter(tags=["fleets"])


@router.get("/vehicles")
async def list_vehicles(session: SessionDep, driver: EldDriver) -> list[VehicleResponse]:
    rows = await session.exec(
        select(Vehicle.id, Vehicle.unit_number, Vehicle.vin, Vehicle.recorder_id)
        .where(Vehicle.fleet_id == driver.fleet_id, Vehicle.is_active)
        .order_by(Vehicle.unit_number)
    )
    return [
        VehicleResponse(id=vehicle_id, unit_number=unit_number, vin=vin, recorder_id=recorder_id)
        for vehicle_id, unit_number, vin, recorder_id in rows
    ]


@router.get("/fleet/drivers/{driver_external_id}")
async def read_fleet_driver(driver: FleetDriver) -> FleetDriverResponse:
    return FleetDriverResponse.model_validate(driver)


@router.put("/fleet/drivers/{driver_external_id}")
async def upsert_driver(
    driver_external_id: ExternalId, body: DriverUpsert, session: SessionDep, fleet: CurrentFleet
) -> FleetDriverResponse:
    driver = await save_driver(session, fleet, driver_external_id, body)
    await publish_update(session, driver.id, LiveUpdate(topic="driver"))
    return FleetDriverResponse.model_validate(driver)


@router.put("/fleet/vehicles/{vehicle_external_id}")
async def upsert_vehicle(
    vehicle_external_id: ExternalId, body: VehicleUpsert, session: SessionDep, fleet: CurrentFleet
) -> VehicleUpsert:
    # A periodic sync of unchanged vehicles must not make every app of the fleet refetch.
    if await save_vehicle(session, fleet, vehicle_external_id, body):
        await publish_fleet_update(session, fleet.id, LiveUpdate(topic="vehicles"))
    return body
