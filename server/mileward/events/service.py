from typing import NamedTuple
from uuid import UUID, uuid5

from sqlalchemy import ColumnElement
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import and_, col
from sqlmodel.ext.asyncio.session import AsyncSession

from mileward.adapters.storage import ObjectStorage
from mileward.events.days import DayFilter, get_day_end, get_day_start
from mileward.events.models import Event
from mileward.events.schemas import EventRequest
from mileward.fleets.models import Driver
from mileward.realtime.publisher import publish_update
from mileward.realtime.schemas import LiveUpdate

VIDEO_CONTENT_TYPE = "video/mp4"
THUMBNAIL_CONTENT_TYPE = "image/jpeg"


class MediaKeys(NamedTuple):
    video_key: str
    thumb_key: str


def derive_event_id(driver_id: UUID, external_id: str) -> UUID:
    """The ID is deterministic, so that media can be uploaded before the event is stored."""
    return uuid5(driver_id, external_id)


def build_media_keys(event_id: UUID) -> MediaKeys:
    return MediaKeys(f"events/{event_id}/video.mp4", f"events/{event_id}/thumbnail.jpg")


def build_event_condition(driver: Driver, days: DayFilter | None = None) -> ColumnElement[bool]:
    """Match the events that `driver` may see. Lists and statistics share it, so they agree."""
    conditions = [col(Event.driver_id) == driver.id, col(Event.retracted_at).is_(None)]
    if days and days.first_day:
        conditions.append(col(Event.occurred_at) >= get_day_start(driver, days.first_day))
    if days and days.last_day:
        conditions.append(col(Event.occurred_at) < get_day_end(driver, days.last_day))
    return and_(*conditions)


async def store_event(
    session: AsyncSession,
    storage: ObjectStorage,
    driver_id: UUID,
    external_id: str,
    request: EventRequest,
) -> Event:
    """Insert or update an event. An update keeps `viewed_at` and sends no second notification."""
    event_id = derive_event_id(driver_id, external_id)
    keys = build_media_keys(event_id)
    thumbnail_etag = await storage.get_etag(keys.thumb_key)
    values = request.model_dump() | keys._asdict() | {"thumbnail_etag": thumbnail_etag}
    await session.exec(
        insert(Event)
        .values(id=event_id, driver_id=driver_id, external_id=external_id, **values)
        .on_conflict_do_update(index_elements=["id"], set_=values | {"retracted_at": None})
    )
    await publish_event_change(session, driver_id)
    return await session.get_one(Event, event_id)


async def publish_event_change(session: AsyncSession, driver_id: UUID) -> None:
    await publish_update(session, driver_id, LiveUpdate(topic="events"))
    # A daily score carries the event count of its day.
    await publish_update(session, driver_id, LiveUpdate(topic="scores"))
