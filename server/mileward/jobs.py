"""The form of a background job.

Pending work lives in application rows, and a job scans for it. A killed worker therefore loses
nothing, whichever broker Celery uses.
"""

from collections.abc import Callable, Coroutine
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncEngine

from mileward.adapters import Adapters
from mileward.config import Settings


@dataclass(frozen=True)
class JobContext:
    settings: Settings
    adapters: Adapters
    engine: AsyncEngine


@dataclass(frozen=True)
class PeriodicJob:
    run: Callable[[JobContext], Coroutine[None, None, None]]
    interval: timedelta
