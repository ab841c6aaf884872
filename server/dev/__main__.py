"""Prepares the development database: `python -m dev --help`."""

import asyncio
import sys
from datetime import UTC, datetime, timedelta

import psycopg
import typer
from sqlmodel import select

from dev.databases import drop_database, prepare_database
from dev.seeds.accounts import seed_accounts
from dev.seeds.check_in import seed_check_in
from dev.seeds.duty import find_seed_time, seed_duty_log
from dev.seeds.inspections import seed_inspections
from dev.seeds.route_risk import seed_hazards, seed_road_conditions
from dev.settings import DATABASE_URL, build_dev_settings
from mileward.adapters.storage import ObjectStorage
from mileward.database import create_unpooled_engine, open_session
from mileward.fleets.models import Fleet

# The demo drivers are in mid-shift when seeded, and stay on duty from then on.
MAX_SEED_AGE = timedelta(hours=12)

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@cli.command()
def migrate_database(recreate: bool = False) -> None:
    """Create and migrate the database at DATABASE_URL. --recreate drops it first."""
    try:
        if recreate:
            drop_database(DATABASE_URL)
        prepare_database(DATABASE_URL)
        if confirm_reseed(asyncio.run(read_seed_time())):
            drop_database(DATABASE_URL)
            prepare_database(DATABASE_URL)
    except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(
            f"Start PostgreSQL, or set DATABASE_URL to a role that may create databases ({cause})"
        ) from None


async def read_seed_time() -> datetime | None:
    async with open_session(create_unpooled_engine(build_dev_settings())) as session:
        return await find_seed_time(session)


def confirm_reseed(seeded_at: datetime | None) -> bool:
    """Ask whether to replace stale demo data. Without a terminal, the answer is no."""
    if seeded_at is None or datetime.now(UTC) - seeded_at < MAX_SEED_AGE:
        return False
    typer.echo(
        f"The demo logs, inspections and events end on {seeded_at.astimezone():%b %d, %H:%M}."
    )
    if not sys.stdin.isatty():
        typer.echo("`npm run dev -- --reset` recreates the database with current ones.")
        return False
    return typer.confirm("Recreate the database with current ones? This deletes what you entered")


@cli.command()
def seed_database() -> None:
    """Add the demo data, unless the database already has a fleet."""
    asyncio.run(insert_demo_data())


async def insert_demo_data() -> None:
    settings = build_dev_settings()
    storage = ObjectStorage(settings)
    async with open_session(create_unpooled_engine(settings)) as session:
        # Road reports become stale within hours, so every start renews them.
        await seed_road_conditions(session)
        if await session.scalar(select(Fleet.id)) is not None:
            return
        demo = await seed_accounts(session)
        await seed_hazards(session)
        await seed_duty_log(session, demo)
        await seed_inspections(session, demo, storage)
        await seed_check_in(session, demo, storage)


cli(prog_name="python -m dev")
