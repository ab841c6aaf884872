"""What a phone may append: ownership, references, and the protection of automatic driving."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from mileward.batches import RecordResult, reject_record
from mileward.duty.events import DutyRecord, LogEvent, ProposalAnswerEvent
from mileward.duty.storage import append_events, find_duty_records
from mileward.fleets.models import Driver


async def store_upload(
    session: AsyncSession, driver: Driver, events: Sequence[LogEvent]
) -> list[RecordResult]:
    referenced_ids = {record_id for event in events if (record_id := get_referenced_id(event))}
    records_by_id = await find_duty_records(session, driver.id, referenced_ids)
    accepted_events: list[LogEvent] = []
    rejections: list[RecordResult] = []
    for event in events:
        if detail := find_rejection_detail(event, driver.id, records_by_id):
            rejections.append(reject_record(event.id, detail))
            continue
        accepted_events.append(event)
        if isinstance(event, DutyRecord):
            records_by_id.setdefault(event.id, event)
    return await append_events(session, driver, accepted_events) + rejections


def get_referenced_id(event: LogEvent) -> UUID | None:
    if isinstance(event, DutyRecord):
        return event.edited_from
    return event.proposal_id if isinstance(event, ProposalAnswerEvent) else None


def find_rejection_detail(
    event: LogEvent, driver_id: UUID, records_by_id: Mapping[UUID, DutyRecord]
) -> str | None:
    if event.driver_id not in (driver_id, None):
        return f"driverId must be null or {driver_id}, got {event.driver_id}"
    if event.origin == "fleet":
        return "origin fleet is reserved for the fleet API"

    referenced_id = get_referenced_id(event)
    if referenced_id is None:
        return None
    record = records_by_id.get(referenced_id)
    if record is None or record.driver_id != event.driver_id:
        return f"duty record {referenced_id} does not exist in this log"
    if isinstance(event, ProposalAnswerEvent) and record.origin != "fleet":
        return f"proposalId {referenced_id} is not a proposal"
    if record.is_automatic_driving():
        return f"editedFrom {referenced_id} is automatic driving, which cannot be edited"
    return None
