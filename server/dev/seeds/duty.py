"""A week of round trips on I-5 between Santa Clara and Fontana, which ends in mid-shift."""

from datetime import UTC, date, datetime, time, timedelta
from itertools import pairwise
from operator import itemgetter
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.log_builder import HOME_TERMINAL, Location, LogBuilder
from dev.seeds.accounts import DemoFleet
from mileward.duty.events import LogEvent
from mileward.duty.models import StoredLogEvent
from mileward.duty.schemas import MAX_PAGE_SIZE, LogPage, LogPageQuery
from mileward.duty.storage import append_events, read_log_page_json
from mileward.fleets.models import Driver, Vehicle

# Road miles from the terminal. Neighbors are about one hour apart, like intermediate logs.
LOCATIONS_BY_MILE = {
    0: HOME_TERMINAL,
    49: Location(36.99, -121.38, "10mi N CA Hollister"),
    91: Location(36.93, -120.84, "9mi S CA Los Banos"),
    134: Location(36.46, -120.41, "16mi SW CA San Joaquin"),
    178: Location(35.99, -119.96, "1mi S CA Kettleman City"),
    230: Location(35.40, -119.40, "4mi E CA Buttonwillow"),
    282: Location(34.83, -118.87, "1mi SSW CA Lebec"),
    322: Location(34.38, -118.57, "1mi SSE CA Stevenson Ranch"),
    368: Location(34.13, -117.93, "1mi WSW CA Azusa"),
    397: Location(34.07, -117.49, "3mi WSW CA Fontana"),
}
AVERAGE_SPEED_MPH = 54

# The miles of a shift's start, meal break and delivery, by days before today. Day 2 is a restart.
SHIFT_MILES_BY_DAY = {
    8: (0, 178, 397),
    7: (397, 230, 0),
    6: (0, 230, 368),
    5: (368, 178, 0),
    4: (0, 178, 397),
    3: (397, 134, 0),
    1: (0, 178, 322),
    0: (322, 134, 0),
}
CURRENT_SHIFT_DURATION = timedelta(hours=8, minutes=40)
HISTORY_DURATION = timedelta(days=10)
EDITED_DAY = 4
UNCERTIFIED_DAY_COUNT = 2


async def seed_duty_log(session: AsyncSession, demo: DemoFleet) -> None:
    now = datetime.now(UTC)
    for login, vehicle in zip(("driver", "eld"), demo.vehicles, strict=True):
        driver = demo.drivers_by_login[login]
        events = build_demo_log(driver, vehicle, now, ZoneInfo(demo.fleet.timezone))
        await append_events(session, driver, events)


async def find_seed_time(session: AsyncSession) -> datetime | None:
    """Derive when `seed_duty_log` ran from the first event that it stored."""
    first_start_at = await session.scalar(
        select(StoredLogEvent.start_at).order_by(col(StoredLogEvent.server_sequence)).limit(1)
    )
    return first_start_at + HISTORY_DURATION + CURRENT_SHIFT_DURATION if first_start_at else None


async def read_demo_log(session: AsyncSession, driver: Driver) -> list[LogEvent]:
    query = LogPageQuery(after=0, limit=MAX_PAGE_SIZE)
    page_json = await read_log_page_json(session, driver.fleet_id, driver.id, query)
    return LogPage.model_validate_json(page_json).events


def build_demo_log(
    driver: Driver, vehicle: Vehicle, now: datetime, timezone: ZoneInfo
) -> list[LogEvent]:
    current_shift_start = now.replace(second=0, microsecond=0) - CURRENT_SHIFT_DURATION
    first_uncertified_date = now.astimezone(timezone).date() - timedelta(UNCERTIFIED_DAY_COUNT)
    builder = LogBuilder(driver, vehicle, current_shift_start - HISTORY_DURATION)
    builder.add_event("session", action="login")
    builder.change_status("OFF", "Home time")
    for day, shift_miles in SHIFT_MILES_BY_DAY.items():
        builder.now = current_shift_start - timedelta(days=day, minutes=day * 37 % 75)
        certify_days(builder, timezone, first_uncertified_date)
        drive_to_delivery(builder, day, *shift_miles)
        if day > 0:
            finish_shift(builder, day)
    return builder.build_events()


def drive_to_delivery(
    builder: LogBuilder, day: int, start_mile: int, break_mile: int, end_mile: int
) -> None:
    builder.change_status("ON", "Pre-trip inspection")
    builder.advance_time(2)
    builder.set_engine_power(True)
    builder.add_event(
        "tripDetails",
        origin="driver",
        trailer_numbers=[str(5310 + day * 17)],
        shipping_document=f"BOL-{48213 - day * 29}",
        co_driver=None,
    )
    builder.advance_time(22 + day % 3 * 4)
    drive_between(builder, start_mile, break_mile)
    fuel_stop = builder.change_status("OFF" if day == EDITED_DAY else "ON", "Fuel")
    builder.advance_time(12 + day % 4)
    builder.set_engine_power(False)
    builder.change_status("OFF", "Meal break")
    builder.advance_time(35 + day % 3 * 5)
    if day == EDITED_DAY:
        builder.edit_record(fuel_stop, "ON", "Was fueling, picked the wrong status")
    builder.set_engine_power(True)
    drive_between(builder, break_mile, end_mile)
    builder.change_status("ON", "Unloading")


def finish_shift(builder: LogBuilder, day: int) -> None:
    builder.advance_time(30 + day % 4 * 8)
    builder.set_engine_power(False)
    builder.change_status("OFF", "End of day")
    if builder.location != HOME_TERMINAL:
        builder.advance_time(70 + day * 6)
        builder.change_status("SB", "Rest")


def drive_between(builder: LogBuilder, start_mile: int, end_mile: int) -> None:
    low_mile, high_mile = sorted((start_mile, end_mile))
    route_miles = sorted(
        (mile for mile in LOCATIONS_BY_MILE if low_mile <= mile <= high_mile),
        reverse=start_mile > end_mile,
    )
    builder.change_status("D")
    for previous_mile, mile in pairwise(route_miles):
        distance_miles = abs(mile - previous_mile)
        builder.location = LOCATIONS_BY_MILE[mile]
        if mile == end_mile:
            builder.advance_time(round(distance_miles / AVERAGE_SPEED_MPH * 60), distance_miles)
        else:
            builder.advance_time(60, distance_miles)
            builder.add_intermediate_log()


def certify_days(builder: LogBuilder, timezone: ZoneInfo, first_uncertified_date: date) -> None:
    """Certify each finished day before `first_uncertified_date` that has no certification yet."""
    certified_dates = {event.get("date") for event in builder.events}
    log_date = builder.events[0]["start_at"].astimezone(timezone).date()
    while log_date < min(first_uncertified_date, builder.now.astimezone(timezone).date()):
        if log_date not in certified_dates:
            builder.add_event(
                "certification",
                origin="driver",
                date=log_date,
                record_ids=list_covered_ids(builder, datetime.combine(log_date, time(), timezone)),
                signature=None,
            )
        log_date += timedelta(days=1)


def list_covered_ids(builder: LogBuilder, day_start: datetime) -> list[UUID]:
    """List the status in effect at `day_start`, and the day's active statuses and trip details."""
    replaced_ids = {event.get("edited_from") for event in builder.events}
    initial_ids: list[UUID] = []
    day_ids: list[UUID] = []
    for event in sorted(builder.events, key=itemgetter("start_at")):
        if event["type"] not in ("status", "tripDetails") or event["id"] in replaced_ids:
            continue
        if event["type"] == "status" and event["start_at"] <= day_start:
            initial_ids = [event["id"]]
        elif day_start <= event["start_at"] < day_start + timedelta(days=1):
            day_ids.append(event["id"])
    return initial_ids + day_ids
