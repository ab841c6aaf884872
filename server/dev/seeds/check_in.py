"""Demo events and scores, dated from today."""

import asyncio
from dataclasses import dataclass
from datetime import datetime, timedelta
from random import Random
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.clips.scenes import DAY, DUSK, OVERCAST, Scene
from dev.seeds.accounts import DemoFleet
from dev.seeds.duty import read_demo_log
from mileward.adapters.storage import ObjectStorage
from mileward.duty.events import LogEvent
from mileward.events.models import Event
from mileward.events.schemas import EventRequest
from mileward.events.service import THUMBNAIL_CONTENT_TYPE, VIDEO_CONTENT_TYPE, store_event
from mileward.fleets.models import Driver
from mileward.performance.models import DailyScore

# Near freeways of the San Francisco Bay Area and the Central Valley.
POSITIONS = [(37.47, -121.93), (37.72, -121.66), (37.19, -121.69), (37.35, -121.12)]
DUSK_HOUR = 17


@dataclass(frozen=True)
class DemoHistory:
    """Days count back from today. Behaviours that share a day form one event."""

    day_count: int
    days_off: set[int]
    event_days_by_behaviour: dict[str, list[int]]
    new_event_count: int


HISTORIES_BY_LOGIN = {
    "driver": DemoHistory(
        day_count=90,
        days_off={2, 9, 10, *range(38, 41), *range(42, 45), *range(68, 72)},
        event_days_by_behaviour={
            "following_distance": [0, 24, 37, 46, 55, 58, 64, 72, 75, 78, 81, 84, 86, 88],
            "speeding": [1, 11, 28, 49, 60, 66, 77, 83, 87],
            "hard_braking": [0, 20, 46, 53, 75, 85],
            "lane_departure": [3, 33, 80],
            "rolling_stop": [13, 62],
        },
        new_event_count=2,
    ),
    "checkin": DemoHistory(
        day_count=26,
        days_off={5, 6, 12, 13, 19, 20},
        event_days_by_behaviour={"hard_braking": [1, 16], "speeding": [4], "wide_turn": [9]},
        new_event_count=1,
    ),
}


def choose_scene(behaviours: list[str], occurred_at: datetime) -> Scene:
    if "lane_departure" in behaviours:
        return OVERCAST
    return DUSK if occurred_at.hour >= DUSK_HOUR else DAY


async def create_demo_event(
    session: AsyncSession,
    storage: ObjectStorage,
    driver_id: UUID,
    behaviours: list[str],
    occurred_at: datetime,
    log_event: LogEvent | None = None,
) -> Event:
    """Store an event with a clip, at the position of `log_event` if there is one.

    `occurred_at` must be in the driver's time zone.
    """
    random = Random(occurred_at.isoformat())
    scene = choose_scene(behaviours, occurred_at)
    lat, lon = random.choice(POSITIONS)
    if log_event and log_event.lat is not None and log_event.lon is not None:
        lat, lon = log_event.lat, log_event.lon
    base_speed_mph = {"rolling_stop": 3, "speeding": 69}.get(behaviours[0], 54)
    request = EventRequest(
        occurred_at=occurred_at,
        duration_sec=scene.duration_sec,
        behaviours=behaviours,
        lat=lat,
        lon=lon,
        speed_mph=base_speed_mph + random.randrange(5),
    )
    event = await store_event(session, storage, driver_id, f"demo-{uuid4().hex[:8]}", request)
    video, thumbnail = scene.video_path.read_bytes(), scene.thumbnail_path.read_bytes()
    await asyncio.gather(
        storage.put_object(event.video_key, video, VIDEO_CONTENT_TYPE),
        storage.put_object(event.thumb_key, thumbnail, THUMBNAIL_CONTENT_TYPE),
    )
    return event


def find_intermediate_log(log: list[LogEvent], end_at: datetime) -> LogEvent | None:
    """Return the last record of a moving truck in the 24 hours before `end_at`."""
    for event in reversed(log):
        if event.type == "intermediate" and end_at - timedelta(days=1) < event.start_at <= end_at:
            return event
    return None


async def seed_history(
    session: AsyncSession,
    storage: ObjectStorage,
    driver: Driver,
    history: DemoHistory,
    now: datetime,
) -> None:
    random = Random(history.day_count)
    log = await read_demo_log(session, driver)
    events: list[Event] = []
    for days_ago in sorted(set(range(history.day_count)) - history.days_off):
        day = now - timedelta(days=days_ago)
        behaviours = [
            behaviour
            for behaviour, event_days in history.event_days_by_behaviour.items()
            if days_ago in event_days
        ]
        score = 92 - days_ago / 6 - len(behaviours) + random.uniform(-2, 2)
        session.add(DailyScore(driver_id=driver.id, date=day.date(), score=round(score)))
        if behaviours:
            hour = DUSK_HOUR if days_ago % 3 == 1 else random.randrange(8, 16)
            occurred_at = min(day.replace(hour=hour, minute=random.randrange(60)), now)
            if log_event := find_intermediate_log(log, day):
                occurred_at = log_event.start_at.astimezone(now.tzinfo)
            events.append(
                await create_demo_event(
                    session, storage, driver.id, behaviours, occurred_at, log_event
                )
            )

    for index, event in enumerate(events):
        event.needs_notification = False
        if index >= history.new_event_count:
            event.viewed_at = event.occurred_at + timedelta(hours=4)


async def seed_check_in(session: AsyncSession, demo: DemoFleet, storage: ObjectStorage) -> None:
    now = datetime.now(ZoneInfo(demo.fleet.timezone)).replace(microsecond=0)
    for login, history in HISTORIES_BY_LOGIN.items():
        await seed_history(session, storage, demo.drivers_by_login[login], history, now)
