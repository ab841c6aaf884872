# ruff: noqa: F401, F811
"""Interrupts real Celery processes that use the default broker, PostgreSQL."""

import socket
from functools import partial

import pytest
from kombu.transport.sqlalchemy.models import metadata as broker_metadata
from sqlmodel import select

from dev.processes import WAIT_TIMEOUT_SEC, kill_process, run_module, wait_until
from mileward.auth.models import PasswordReset
from mileward.auth.tasks import send_reset_mails
from mileward.celery_app import create_celery_app
from mileward.events.models import Event
from mileward.events.tasks import send_event_notifications
from tests.check_in.conftest import driver_path, event_id, put_event, read_notified_ids


@pytest.fixture
def run_celery(settings):
    return partial(run_module, settings, "celery", "--app=mileward.worker")


@pytest.fixture
def run_worker(run_celery):
    return partial(run_celery, "worker", "--pool=solo")


@pytest.fixture(autouse=True)
def broker_tables(engine, session):
    broker_metadata.create_all(engine)
    yield
    broker_metadata.drop_all(engine)


@pytest.fixture
def enqueue_job(settings, adapters):
    """Replaces the scheduler, whose first run of a job takes one interval."""
    with create_celery_app(settings, adapters) as celery_app:
        yield lambda job: celery_app.send_task(job.__name__)


@pytest.fixture
def request_reset(client, driver):
    return lambda: client.post("/auth/reset", json={"email": driver.email})


@pytest.fixture
def wait_until_mailed(session):
    return lambda: wait_until(lambda: session.scalar(select(PasswordReset.mail_due_at)) is None)


def test_event_is_notified_once_after_a_killed_worker(
    event_id, read_notified_ids, enqueue_job, run_worker, pause_writes, wait_until_paused, session
):
    enqueue_job(send_event_notifications)
    with pause_writes([Event]), run_worker() as worker:
        wait_until_paused(1)
        kill_process(worker)

    enqueue_job(send_event_notifications)
    with run_worker():
        wait_until(lambda: not session.scalar(select(Event.needs_notification)))

    assert read_notified_ids() == [event_id]


def test_mail_is_sent_after_a_worker_is_killed_while_sending(
    request_reset, enqueue_job, run_worker, smtp_port, wait_until_mailed, request
):
    request_reset()
    enqueue_job(send_reset_mails)
    with socket.create_server(("127.0.0.1", smtp_port)) as listener, run_worker() as worker:
        listener.settimeout(WAIT_TIMEOUT_SEC)
        with listener.accept()[0]:
            kill_process(worker)
    mailbox = request.getfixturevalue("mailbox")

    enqueue_job(send_reset_mails)
    with run_worker():
        wait_until_mailed()

    assert len(mailbox.messages) == 1


def test_worker_and_scheduler_continue_after_terminated_connections(
    request_reset, run_celery, run_worker, terminate_connections, wait_until_mailed, mailbox
):
    with run_worker(), run_celery("beat"):
        request_reset()
        wait_until_mailed()

        terminate_connections()
        request_reset()
        wait_until_mailed()

    assert len(mailbox.messages) == 2
