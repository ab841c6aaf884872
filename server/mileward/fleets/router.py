from fastapi import APIRouter
from sqlmodel import select

from mileward.auth.dependencies import EldDriver
from mileward.dependencies import SessionDep
from mileward.fleets.models import Vehicle
from mileward.fleets.schemas import VehicleResponse

router = APIRouter(tags=["fleets"])


@router.get("/vehicles")
async def list_vehicles(session: SessionDep, driver: EldDriver) -> list[VehicleResponse]:
    vehicles = await session.exec(
        select(Vehicle).where(Vehicle.fleet_id == driver.fleet_id).order_by(Vehicle.unit_number)
    )
    return [VehicleResponse.model_validate(vehicle) for vehicle in vehicles]
