"""A carrier can only propose an edit; the driver accepts or rejects it (49 CFR 395.30(d))."""

from datetime import UTC, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from mileward.duty.events import (
    MAX_SEQUENCE_ID,
    UNKNOWN_CIRCUMSTANCES,
    DutyRecord,
    EventCircumstances,
)
from mileward.duty.models import StoredLogEvent
from mileward.duty.schemas import EditProposal
from mileward.duty.storage import append_events, find_duty_records
from mileward.errors import ConflictError, InvalidInputError, NotFoundError
from mileward.feeds import lock_feed
from mileward.fleets.models import Driver

# The app shows 30 days, which leaves the driver at least 9 days to answer.
MAX_RECORD_AGE = timedelta(days=21)
MAX_MOVE_HOURS = 24


async def store_proposal(
    session: AsyncSession, driver: Driver, proposal: EditProposal
) -> DutyRecord:
    await lock_feed(session, "log", driver.id)
    if await session.get(StoredLogEvent, proposal.id) is None:
        await append_events(session, driver, [await build_record(session, driver, proposal)])
    record = (await find_duty_records(session, driver.id, [proposal.id])).get(proposal.id)
    if record is None or not matches_proposal(record, proposal):
        raise ConflictError(f"id {proposal.id} is already stored with other content")
    return record


def matches_proposal(record: DutyRecord, proposal: EditProposal) -> bool:
    values = proposal.model_dump(exclude=None if proposal.location_text else {"location_text"})
    return record.model_dump(include=set(values)) == values


async def build_record(session: AsyncSession, driver: Driver, proposal: EditProposal) -> DutyRecord:
    now = datetime.now(UTC)
    original = (
        await get_editable_record(session, driver, proposal.edited_from)
        if proposal.edited_from
        else None
    )
    validate_proposal(proposal, original, now)
    return DutyRecord(
        **build_circumstances(proposal, original),
        **proposal.model_dump(exclude={"location_text"}),
        type="status",
        origin="fleet",
        driver_id=driver.id,
        device_id=None,
        sequence_id=await get_next_sequence_id(session, driver),
        server_sequence=None,
        recorded_at=now,
        eld_username=proposal.proposed_by.eld_username,
        is_backdated=True,
        driving_id=None,
    )


async def get_editable_record(session: AsyncSession, driver: Driver, record_id: UUID) -> DutyRecord:
    record = (await find_duty_records(session, driver.id, [record_id])).get(record_id)
    if record is None:
        raise NotFoundError(f"editedFrom {record_id} is not a duty record of this driver")
    if record.is_automatic_driving():
        raise InvalidInputError(
            f"editedFrom {record_id} is automatic driving, which cannot be edited"
        )
    return record


def validate_proposal(proposal: EditProposal, original: DutyRecord | None, now: datetime) -> None:
    if not now - MAX_RECORD_AGE <= proposal.start_at <= now:
        raise InvalidInputError(
            f"startAt must be in the last {MAX_RECORD_AGE.days} days,"
            f" got {proposal.start_at.isoformat()}"
        )
    if original is None and proposal.location_text is None:
        raise InvalidInputError("locationText is required when editedFrom is null")
    if original and abs(proposal.start_at - original.start_at) > timedelta(hours=MAX_MOVE_HOURS):
        raise InvalidInputError(
            f"startAt must be within {MAX_MOVE_HOURS} hours of {original.start_at.isoformat()},"
            f" got {proposal.start_at.isoformat()}"
        )


def build_circumstances(proposal: EditProposal, original: DutyRecord | None) -> dict[str, Any]:
    source = original or UNKNOWN_CIRCUMSTANCES
    values = source.model_dump(include=set(EventCircumstances.model_fields))
    if proposal.location_text not in (None, source.location_text):
        values.update(
            lat=None, lon=None, location_text=proposal.location_text, location_source="manual"
        )
    return values


async def get_next_sequence_id(session: AsyncSession, driver: Driver) -> int:
    """Proposals count down, so that their IDs stay apart from a phone's, which count up from 0."""
    result = await session.exec(
        select(func.count()).where(
            StoredLogEvent.driver_id == driver.id,
            StoredLogEvent.type == "status",
            StoredLogEvent.origin == "fleet",
        )
    )
    return MAX_SEQUENCE_ID - result.one() % MAX_SEQUENCE_ID
