"""Calendar days in a driver's time zone."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Annotated
from zoneinfo import ZoneInfo

from fastapi import Depends, Query
from pydantic import Field

from mileward.errors import InvalidInputError
from mileward.fleets.models import Driver

Day = Annotated[date, Field(ge=date(1970, 1, 1), lt=date(2200, 1, 1))]


@dataclass(frozen=True)
class DayFilter:
    """Both ends are inclusive."""

    first_day: date | None
    last_day: date | None


async def get_day_filter(
    first_day: Annotated[Day | None, Query(alias="from")] = None,
    last_day: Annotated[Day | None, Query(alias="to")] = None,
) -> DayFilter:
    if first_day and last_day and first_day > last_day:
        raise InvalidInputError(f"from must not be after to, got {first_day} and {last_day}")
    return DayFilter(first_day, last_day)


DayFilterDep = Annotated[DayFilter, Depends(get_day_filter)]


def get_today(driver: Driver) -> date:
    return datetime.now(ZoneInfo(driver.fleet.timezone)).date()


def get_day_start(driver: Driver, day: date) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(driver.fleet.timezone))


def get_day_end(driver: Driver, day: date) -> datetime:
    """Return the exclusive end of `day`, which is 23 to 25 hours after its start."""
    return get_day_start(driver, day + timedelta(days=1))
