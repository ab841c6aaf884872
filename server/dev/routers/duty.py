from datetime import UTC, datetime, timedelta
from uuid import UUID

from fastapi import APIRouter
from pydantic import PositiveFloat
from sqlmodel import select

from dev.log_builder import LogBuilder
from mileward.dependencies import SessionDep
from mileward.duty.events import DutyStatus
from mileward.duty.proposals import store_proposal
from mileward.duty.schemas import EditProposal
from mileward.duty.storage import append_events
from mileward.fleets.models import Driver, Vehicle
from mileward.schemas import ApiModel

SPEED_MPH = 55

router = APIRouter()


class DutyHistoryRequest(ApiModel):
    driver_id: UUID
    periods: list[tuple[DutyStatus, PositiveFloat]]


@router.post("/duty-history")
async def create_duty_history(body: DutyHistoryRequest, session: SessionDep) -> list[UUID]:
    """Store consecutive (status, hours) periods that reach the present. Return their record IDs."""
    driver = await session.get_one(Driver, body.driver_id)
    vehicles = await session.exec(select(Vehicle).where(Vehicle.fleet_id == driver.fleet_id))
    duration = timedelta(seconds=sum(round(hours * 3600) for _, hours in body.periods))
    start_at = datetime.now(UTC).replace(microsecond=0) - duration
    builder = LogBuilder(driver, vehicles.all()[0], start_at)
    builder.set_engine_power(True)
    record_ids = []
    for status, hours in body.periods:
        record_ids.append(builder.change_status(status)["id"])
        builder.advance_time(hours * 60, miles=hours * SPEED_MPH if status == "D" else 0)
    await append_events(session, driver, builder.build_events())
    return record_ids


@router.post("/drivers/{driver_id}/log-proposals")
async def create_log_proposal(driver_id: UUID, proposal: EditProposal, session: SessionDep) -> None:
    """For the control panel, which has no fleet API key."""
    await store_proposal(session, await session.get_one(Driver, driver_id), proposal)
