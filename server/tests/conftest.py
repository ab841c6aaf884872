"""Shared fixtures: real PostgreSQL built by the migrations, and loopback S3 and SMTP servers."""

import asyncio
from datetime import UTC, datetime
from itertools import takewhile

import psycopg
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import create_engine
from sqlmodel import Session, SQLModel
from typer.testing import CliRunner

from dev.databases import create_temporary_database
from dev.factories import build_driver, build_fleet, build_vehicle
from dev.processes import find_free_port
from dev.s3_server import run_s3_server
from dev.settings import build_settings
from dev.smtp_server import Mailbox, run_smtp_server
from mileward.adapters import create_adapters
from mileward.app import create_app
from mileward.auth.models import AuthSession
from mileward.auth.tokens import TOKEN_LIFETIME, encode_token
from mileward.cli import cli
from mileward.database import build_engine_url, build_libpq_url, create_unpooled_engine
from mileward.jobs import JobContext
from mileward.realtime.publisher import NOTIFY_CHANNEL
from mileward.realtime.schemas import AddressedUpdate


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_engine(build_engine_url(database_url), pool_pre_ping=True)
    yield engine
    engine.dispose()


@pytest.fixture
def session(engine):
    """A synchronous session for arranging and asserting. Every table is emptied afterwards."""
    with Session(engine, expire_on_commit=False) as session:
        yield session
    with engine.begin() as connection:
        for table in reversed(SQLModel.metadata.sorted_tables):
            connection.execute(table.delete())


@pytest.fixture(scope="session")
def s3_endpoint_url():
    with run_s3_server() as url:
        yield url


@pytest.fixture(scope="session")
def smtp_port():
    return find_free_port()


@pytest.fixture
def mailbox(smtp_port):
    mailbox = Mailbox()
    with run_smtp_server(mailbox, smtp_port):
        yield mailbox


@pytest.fixture(scope="session")
def settings(database_url, s3_endpoint_url, smtp_port):
    return build_settings(database_url, s3_endpoint_url, smtp_port)


@pytest.fixture
def adapters(settings):
    return create_adapters(settings)


@pytest.fixture
def client(settings, adapters, session):
    with TestClient(create_app(settings, adapters)) as client:
        yield client


@pytest.fixture
def run_job(settings, adapters, session):
    context = JobContext(settings, adapters, create_unpooled_engine(settings))
    return lambda job: asyncio.run(job(context))


@pytest.fixture
def run_command(database_url, session):
    runner = CliRunner(env={"DATABASE_URL": database_url, "COLUMNS": "200"})
    return lambda *arguments: runner.invoke(cli, [str(argument) for argument in arguments])


@pytest.fixture
def save_row(session):
    def save_row(row):
        session.add(row)
        session.commit()
        return row

    return save_row


@pytest.fixture
def create_driver_headers(settings, save_row):
    def create_driver_headers(driver, **overrides):
        defaults = {"driver_id": driver.id, "expires_at": datetime.now(UTC) + TOKEN_LIFETIME}
        auth_session = save_row(AuthSession(**defaults | overrides))
        return {"Authorization": f"Bearer {encode_token(settings, auth_session)}"}

    return create_driver_headers


@pytest.fixture
def fleet(save_row):
    return save_row(build_fleet("mw_fleet"))


@pytest.fixture
def fleet_headers(fleet):
    return {"X-API-Key": "mw_fleet"}


@pytest.fixture
def other_fleet(save_row):
    return save_row(build_fleet("mw_other_fleet"))


@pytest.fixture
def other_fleet_headers(other_fleet):
    return {"X-API-Key": "mw_other_fleet"}


@pytest.fixture
def vehicle(fleet, save_row):
    return save_row(build_vehicle(fleet))


@pytest.fixture
def driver(fleet, save_row):
    """A driver who holds both entitlements."""
    return save_row(build_driver(fleet))


@pytest.fixture
def driver_headers(driver, create_driver_headers):
    return create_driver_headers(driver)


@pytest.fixture
def expire_entitlements(driver, save_row):
    def expire_entitlements():
        for entitlement in driver.entitlements:
            entitlement.expires_at = datetime(2020, 1, 1, tzinfo=UTC)
            save_row(entitlement)

    return expire_entitlements


@pytest.fixture
def other_driver(fleet, save_row):
    """A second driver of the same fleet."""
    return save_row(build_driver(fleet))


@pytest.fixture
def other_driver_headers(other_driver, create_driver_headers):
    return create_driver_headers(other_driver)


@pytest.fixture
def read_updates(database_url):
    """Return the live updates published since the test began, or since the last call."""
    with psycopg.connect(build_libpq_url(database_url), autocommit=True) as connection:
        connection.execute(f"LISTEN {NOTIFY_CHANNEL}")
        connection.execute("LISTEN sentinel")

        def read_updates():
            # Messages arrive in commit order, so the empty sentinel follows every earlier one.
            connection.execute("NOTIFY sentinel")
            messages = takewhile(lambda message: message.payload, connection.notifies(timeout=30))
            return [AddressedUpdate.model_validate_json(message.payload) for message in messages]

        yield read_updates
