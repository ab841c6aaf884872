from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from mileward.batches import RecordResult, insert_records, reject_record
from mileward.events.models import Event, EventComment
from mileward.events.schemas import EventCommentRecord
from mileward.feeds import lock_feed
from mileward.fleets.models import Driver


async def store_comments(
    session: AsyncSession, driver: Driver, records: list[EventCommentRecord]
) -> list[RecordResult]:
    own_event_ids = set(
        await session.exec(
            select(Event.id).where(
                Event.driver_id == driver.id,
                col(Event.id).in_([record.event_id for record in records]),
            )
        )
    )
    rows = [
        record.model_dump() | {"fleet_id": driver.fleet_id}
        for record in records
        if record.event_id in own_event_ids
    ]
    rejections = [
        reject_record(record.id, f"event {record.event_id} does not exist")
        for record in records
        if record.event_id not in own_event_ids
    ]
    await lock_feed(session, "event_comment", driver.fleet_id)
    return await insert_records(session, EventComment, rows) + rejections
