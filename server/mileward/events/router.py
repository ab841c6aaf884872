from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query
from sqlmodel import col, desc, func, select, tuple_

from mileward.adapters.storage import SIGNED_URL_LIFETIME, ObjectStorage
from mileward.auth.dependencies import CheckinDriver, CheckinUploadingDriver
from mileward.batches import BatchResponse, validate_batch
from mileward.dependencies import AdaptersDep, SessionDep
from mileward.errors import NotFoundError
from mileward.events.comments import store_comments
from mileward.events.cursors import decode_cursor, encode_cursor
from mileward.events.days import DayFilterDep
from mileward.events.models import Event
from mileward.events.schemas import (
    Behaviour,
    EventCommentBatch,
    EventCommentRecord,
    EventMediaResponse,
    EventPage,
    EventResponse,
)
from mileward.events.service import build_event_condition
from mileward.realtime.publisher import publish_update
from mileward.realtime.schemas import LiveUpdate

MAX_NEW_EVENT_ID_COUNT = 100

router = APIRouter(tags=["events"])


async def get_visible_event(event_id: UUID, session: SessionDep, driver: CheckinDriver) -> Event:
    event = await session.scalar(
        select(Event).where(Event.id == event_id, build_event_condition(driver))
    )
    if event is None:
        raise NotFoundError(f"event {event_id} does not exist")
    return event


VisibleEvent = Annotated[Event, Depends(get_visible_event)]


def build_event_response(event: Event, storage: ObjectStorage) -> EventResponse:
    thumbnail_url = storage.sign_download_url(event.thumb_key)
    return EventResponse.model_validate(
        event.model_dump() | {"comments": event.comments, "thumbnail_url": thumbnail_url}
    )


@router.get("/events")
async def list_events(
    session: SessionDep,
    adapters: AdaptersDep,
    driver: CheckinDriver,
    days: DayFilterDep,
    behaviour: Behaviour | None = None,
    only_new: Annotated[bool, Query(alias="onlyNew")] = False,
    cursor: str | None = None,
    limit: Annotated[int, Query(ge=1, le=100)] = 30,
) -> EventPage:
    """List the driver's events, newest first."""
    is_new = col(Event.viewed_at).is_(None)
    newest_first = (desc(Event.occurred_at), desc(Event.id))

    statement = select(Event).where(build_event_condition(driver, days)).order_by(*newest_first)
    if behaviour:
        statement = statement.where(col(Event.behaviours).contains([behaviour]))
    if only_new:
        statement = statement.where(is_new)
    if cursor:
        position = decode_cursor(cursor)
        statement = statement.where(
            tuple_(Event.occurred_at, Event.id) < (position.occurred_at, position.id)
        )
    # The extra row tells whether a next page exists.
    events = (await session.exec(statement.limit(limit + 1))).all()

    new_rows = (
        await session.exec(
            select(Event.id, func.count().over())
            .where(build_event_condition(driver), is_new)
            .order_by(*newest_first)
            .limit(MAX_NEW_EVENT_ID_COUNT)
        )
    ).all()
    return EventPage(
        events=[build_event_response(event, adapters.storage) for event in events[:limit]],
        next_cursor=encode_cursor(events[limit - 1]) if len(events) > limit else None,
        new_count=next((total_count for _, total_count in new_rows), 0),
        new_event_ids=[event_id for event_id, _ in new_rows],
    )


@router.get("/events/{event_id}")
async def get_event(event: VisibleEvent, adapters: AdaptersDep) -> EventResponse:
    return build_event_response(event, adapters.storage)


@router.get("/events/{event_id}/media")
async def get_event_media(event: VisibleEvent, adapters: AdaptersDep) -> EventMediaResponse:
    return EventMediaResponse(
        video_url=adapters.storage.sign_download_url(event.video_key),
        thumbnail_url=adapters.storage.sign_download_url(event.thumb_key),
        expires_at=datetime.now(UTC) + SIGNED_URL_LIFETIME,
    )


@router.post("/events/{event_id}/viewed", status_code=204)
async def mark_event_viewed(
    event_id: UUID, session: SessionDep, driver: CheckinUploadingDriver
) -> None:
    """A repeated call keeps the first `viewedAt`."""
    event = await session.get(Event, event_id)
    if event is None or event.driver_id != driver.id:
        raise NotFoundError(f"event {event_id} does not exist")
    if event.viewed_at is None:
        event.viewed_at = datetime.now(UTC)
        await publish_update(session, driver.id, LiveUpdate(topic="events"))


@router.post("/event-comments")
async def upload_event_comments(
    batch: EventCommentBatch, session: SessionDep, driver: CheckinUploadingDriver
) -> BatchResponse:
    records, rejections = validate_batch(batch, EventCommentRecord)
    results = await store_comments(session, driver, records)
    await publish_update(session, driver.id, LiveUpdate(topic="events"))
    return BatchResponse(results=results + rejections)
