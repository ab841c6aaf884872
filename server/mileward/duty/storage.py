"""Appends to and reads from the `log_event` table."""

from collections.abc import Collection, Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import String, literal_column
from sqlmodel import col, func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from mileward.batches import RecordResult, insert_records
from mileward.duty.events import CertificationEvent, DutyRecord, LogEvent
from mileward.duty.models import StoredLogEvent
from mileward.duty.schemas import LogPageQuery
from mileward.feeds import build_page_json, lock_feed
from mileward.fleets.models import Driver
from mileward.realtime.publisher import publish_update
from mileward.realtime.schemas import LiveUpdate

# The stored content, with the two keys that `build_row` leaves out.
EVENT_JSON = literal_column(
    """(
        content || CASE type
            WHEN 'certification'
                THEN jsonb_build_object('serverSequence', server_sequence, 'signature', NULL)
            ELSE jsonb_build_object('serverSequence', server_sequence)
        END
    )::text""",
    String,
)


async def append_events(
    session: AsyncSession, driver: Driver, events: Sequence[LogEvent]
) -> list[RecordResult]:
    """Store events of `driver` or of the unidentified profile, and notify the driver's phones."""
    await lock_feed(session, "log", driver.id)
    if any(event.driver_id is None for event in events):
        await lock_feed(session, "log", driver.fleet_id)
    rows = [build_row(driver.fleet_id, event) for event in events]
    results = await insert_records(session, StoredLogEvent, rows)
    if any(result.status == "stored" for result in results):
        await publish_update(session, driver.id, LiveUpdate(topic="logs"))
    return results


def build_row(fleet_id: UUID, event: LogEvent) -> dict[str, Any]:
    content = event.model_dump(mode="json", by_alias=True, exclude={"server_sequence", "signature"})
    return {
        "id": event.id,
        "fleet_id": fleet_id,
        "driver_id": event.driver_id,
        "type": event.type,
        "origin": event.origin,
        "start_at": event.start_at,
        "content": content,
        "signature": event.signature if isinstance(event, CertificationEvent) else None,
    }


async def read_log_page_json(
    session: AsyncSession,
    fleet_id: UUID,
    driver_id: UUID | None,
    query: LogPageQuery,
    min_start_at: datetime | None = None,
) -> str:
    """Return a `LogPage` as JSON."""
    statement = select(StoredLogEvent.server_sequence, EVENT_JSON).where(
        StoredLogEvent.fleet_id == fleet_id,
        StoredLogEvent.driver_id == driver_id,
        StoredLogEvent.server_sequence > query.after,
    )
    if min_start_at:
        # An edit before `min_start_at` can replace a record after it.
        statement = statement.where(
            or_(
                StoredLogEvent.start_at >= min_start_at,
                col(StoredLogEvent.content)["editedFrom"].as_string().is_not(None),
                StoredLogEvent.type == "proposalAnswer",
            )
        )
    statement = statement.order_by(col(StoredLogEvent.server_sequence)).limit(query.limit + 1)
    rows = (await session.exec(statement)).all()
    return build_page_json("events", rows, query.after, query.limit)


async def find_duty_records(
    session: AsyncSession, driver_id: UUID, record_ids: Collection[UUID]
) -> dict[UUID, DutyRecord]:
    if not record_ids:
        return {}
    rows = await session.exec(
        select(StoredLogEvent).where(
            col(StoredLogEvent.id).in_(record_ids),
            StoredLogEvent.driver_id == driver_id,
            StoredLogEvent.type == "status",
        )
    )
    return {
        row.id: DutyRecord.model_validate({**row.content, "serverSequence": row.server_sequence})
        for row in rows
    }


async def find_last_status_change(
    session: AsyncSession, driver_id: UUID, until: datetime
) -> datetime | None:
    return await session.scalar(
        select(func.max(StoredLogEvent.start_at)).where(
            StoredLogEvent.driver_id == driver_id,
            StoredLogEvent.type == "status",
            StoredLogEvent.origin != "fleet",
            StoredLogEvent.start_at <= until,
        )
    )
