from dataclasses import dataclass
from datetime import date, timedelta
from typing import Annotated

from fastapi import APIRouter, Depends
from sqlalchemy import ColumnElement, Date, Integer
from sqlmodel import cast, col, extract, func, select

from mileward.auth.dependencies import CheckinDriver
from mileward.dependencies import SessionDep
from mileward.errors import InvalidInputError
from mileward.events.days import DayFilter, DayFilterDep, get_today
from mileward.events.models import Event
from mileward.events.service import build_event_condition
from mileward.fleets.models import Driver
from mileward.performance.models import DailyScore
from mileward.performance.schemas import (
    MAX_DAY_COUNT,
    BehaviourStat,
    BehaviourStatsResponse,
    DailyScoreResponse,
)

DEFAULT_DAY_COUNT = 90

router = APIRouter(tags=["performance"])


@dataclass(frozen=True)
class DayRange(DayFilter):
    first_day: date
    last_day: date


async def get_day_range(driver: CheckinDriver, days: DayFilterDep) -> DayRange:
    """`to` defaults to the driver's today, and `from` to 89 days before `to`."""
    last_day = days.last_day or get_today(driver)
    first_day = days.first_day or last_day - timedelta(days=DEFAULT_DAY_COUNT - 1)
    if not 0 <= (last_day - first_day).days < MAX_DAY_COUNT:
        raise InvalidInputError(
            f"from and to must span 1 to {MAX_DAY_COUNT} days, got {first_day} and {last_day}"
        )
    return DayRange(first_day, last_day)


DayRangeDep = Annotated[DayRange, Depends(get_day_range)]


def build_event_day(driver: Driver) -> ColumnElement[date]:
    """Return the SQL expression for an event's calendar day in the time zone of `driver`."""
    return cast(func.timezone(driver.fleet.timezone, Event.occurred_at), Date)


@router.get("/scores")
async def list_scores(
    session: SessionDep, driver: CheckinDriver, days: DayRangeDep
) -> list[DailyScoreResponse]:
    """List the daily scores, oldest first. A day without a score has no item."""
    event_day = build_event_day(driver).label("day")
    event_counts = (
        select(event_day, func.count().label("event_count"))
        .where(build_event_condition(driver, days))
        .group_by(event_day)
        .subquery()
    )
    event_count = func.coalesce(DailyScore.event_count, event_counts.c.event_count, 0)
    rows = await session.exec(
        select(col(DailyScore.date), DailyScore.score, event_count)
        .outerjoin(event_counts, event_counts.c.day == DailyScore.date)
        .where(
            DailyScore.driver_id == driver.id,
            col(DailyScore.date).between(days.first_day, days.last_day),
        )
        .order_by(col(DailyScore.date))
    )
    return [
        DailyScoreResponse(driver_id=driver.id, date=day, score=score, event_count=count)
        for day, score, count in rows
    ]


@router.get("/stats")
async def get_behaviour_stats(
    session: SessionDep, driver: CheckinDriver, days: DayRangeDep
) -> BehaviourStatsResponse:
    """Count events per behaviour and week. An event counts in full for each of its behaviours."""
    event_day = build_event_day(driver)
    # `dow` is 0 on Sunday.
    window_start = (event_day - cast(extract("dow", event_day), Integer)).label("window_start")
    behaviour = func.unnest(Event.behaviours).label("behaviour")
    rows = await session.exec(
        select(behaviour, window_start, func.count(), func.sum(Event.duration_sec))
        .where(build_event_condition(driver, days))
        .group_by(behaviour, window_start)
        .order_by(behaviour, window_start)
    )
    stats = [
        BehaviourStat(
            driver_id=driver.id,
            behaviour=name,
            window_start=week_start,
            count=count,
            total_duration_sec=total_duration_sec,
        )
        for name, week_start, count, total_duration_sec in rows
    ]
    return BehaviourStatsResponse(first_day=days.first_day, last_day=days.last_day, stats=stats)
