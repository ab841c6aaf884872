from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, Query
from sqlmodel import col, select

from mileward.adapters.storage import SIGNED_URL_LIFETIME
from mileward.dependencies import AdaptersDep, SessionDep
from mileward.errors import NotFoundError
from mileward.events.models import Event, EventComment
from mileward.events.schemas import (
    EventMediaResponse,
    EventRequest,
    FleetEventComment,
    FleetEventResponse,
)
from mileward.events.service import (
    THUMBNAIL_CONTENT_TYPE,
    VIDEO_CONTENT_TYPE,
    build_media_keys,
    derive_event_id,
    publish_event_change,
    store_event,
)
from mileward.fleets.dependencies import CurrentFleet, FleetDriver
from mileward.fleets.models import Driver
from mileward.fleets.schemas import ExternalId

EVENT_PATH = "/drivers/{driver_external_id}/events/{event_external_id}"

router = APIRouter(prefix="/fleet", tags=["events"])


@router.post(f"{EVENT_PATH}/upload-urls")
async def create_event_upload_urls(
    event_external_id: ExternalId, adapters: AdaptersDep, driver: FleetDriver
) -> EventMediaResponse:
    """Sign PUT URLs for the MP4 video and the JPEG thumbnail. The event need not exist yet."""
    keys = build_media_keys(derive_event_id(driver.id, event_external_id))
    return EventMediaResponse(
        video_url=adapters.storage.sign_upload_url(keys.video_key, VIDEO_CONTENT_TYPE),
        thumbnail_url=adapters.storage.sign_upload_url(keys.thumb_key, THUMBNAIL_CONTENT_TYPE),
        expires_at=datetime.now(UTC) + SIGNED_URL_LIFETIME,
    )


@router.put(EVENT_PATH)
async def upsert_event(
    event_external_id: ExternalId,
    body: EventRequest,
    session: SessionDep,
    adapters: AdaptersDep,
    driver: FleetDriver,
) -> FleetEventResponse:
    event = await store_event(session, adapters.storage, driver.id, event_external_id, body)
    return FleetEventResponse.model_validate(event)


@router.get(EVENT_PATH)
async def get_fleet_event(
    event_external_id: ExternalId, session: SessionDep, driver: FleetDriver
) -> FleetEventResponse:
    event = await session.get(Event, derive_event_id(driver.id, event_external_id))
    if event is None or event.retracted_at:
        raise NotFoundError(f"event {event_external_id} does not exist")
    return FleetEventResponse.model_validate(event)


@router.delete(EVENT_PATH, status_code=204)
async def retract_event(
    event_external_id: ExternalId, session: SessionDep, adapters: AdaptersDep, driver: FleetDriver
) -> None:
    """Hide the event from the driver and delete its media. An unknown event is no error."""
    event_id = derive_event_id(driver.id, event_external_id)
    event = await session.get(Event, event_id)
    if event and event.retracted_at is None:
        event.retracted_at = datetime.now(UTC)
        await publish_event_change(session, driver.id)
    # The event stays hidden even if the storage calls fail.
    await session.commit()
    for key in build_media_keys(event_id):
        await adapters.storage.delete_object(key)


@router.get("/event-comments")
async def list_event_comments(
    session: SessionDep,
    fleet: CurrentFleet,
    after: Annotated[int, Query(ge=0, lt=2**63, description="The last sequence read.")] = 0,
    limit: Annotated[int, Query(ge=1, le=500)] = 100,
) -> list[FleetEventComment]:
    """List the comments of the fleet's drivers in order of arrival."""
    rows = await session.exec(
        select(EventComment, Event.external_id, Driver.external_id)
        .join(Event, col(Event.id) == EventComment.event_id)
        .join(Driver, col(Driver.id) == Event.driver_id)
        .where(EventComment.fleet_id == fleet.id, EventComment.sequence > after)
        .order_by(col(EventComment.sequence))
        .limit(limit)
    )
    return [
        FleetEventComment(
            **comment.model_dump(),
            event_external_id=event_external_id,
            driver_external_id=driver_external_id,
        )
        for comment, event_external_id, driver_external_id in rows
    ]
