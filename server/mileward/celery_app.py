"""Builds the Celery application that schedules and runs every periodic job."""

import asyncio
from datetime import timedelta

from celery import Celery
from sqlalchemy import text

from mileward.adapters import Adapters
from mileward.auth.tasks import AUTH_JOBS
from mileward.config import Settings
from mileward.database import build_engine_url, create_unpooled_engine
from mileward.events.tasks import EVENT_JOBS
from mileward.jobs import JobContext, PeriodicJob
from mileward.roadside.tasks import ROADSIDE_JOBS


def create_celery_app(settings: Settings, adapters: Adapters) -> Celery:
    jobs = [*AUTH_JOBS, *EVENT_JOBS, *ROADSIDE_JOBS]
    broker_url = settings.celery_broker_url
    if broker_url is None:
        engine_url = build_engine_url(settings.database_url)
        broker_url = f"sqla+{engine_url.render_as_string(hide_password=False)}"
        jobs.append(PeriodicJob(delete_consumed_messages, timedelta(minutes=1)))

    celery_app = Celery("mileward", broker=broker_url)
    celery_app.conf.update(task_ignore_result=True, worker_enable_remote_control=False)
    context = JobContext(settings, adapters, create_unpooled_engine(settings))
    for job in jobs:
        schedule_job(celery_app, job, context)
    return celery_app


def schedule_job(celery_app: Celery, job: PeriodicJob, context: JobContext) -> None:
    def run_job() -> None:
        asyncio.run(job.run(context))

    task = celery_app.task(run_job, name=job.run.__name__, shared=False)
    # A later run finds the same rows, so a backlog of old runs is discarded.
    celery_app.add_periodic_task(job.interval, task.s(), name=task.name, expires=60)


async def delete_consumed_messages(context: JobContext) -> None:
    """Kombu's PostgreSQL transport hides a consumed message and never deletes it."""
    async with context.engine.begin() as connection:
        await connection.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
