from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from fastapi import APIRouter

from dev.seeds.check_in import create_demo_event
from mileward.dependencies import AdaptersDep, SessionDep
from mileward.events.schemas import Behaviour, FleetEventResponse
from mileward.fleets.models import Driver
from mileward.schemas import ApiModel

router = APIRouter()


class DemoEventRequest(ApiModel):
    driver_id: UUID
    behaviour: Behaviour


@router.post("/events")
async def create_event(
    body: DemoEventRequest, session: SessionDep, adapters: AdaptersDep
) -> FleetEventResponse:
    """Add an event that occurs now, as a fleet system would."""
    driver = await session.get_one(Driver, body.driver_id)
    now = datetime.now(ZoneInfo(driver.fleet.timezone))
    event = await create_demo_event(session, adapters.storage, driver.id, [body.behaviour], now)
    return FleetEventResponse.model_validate(event)
