"""Database access for operator commands."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

import psycopg
from sqlalchemy.exc import OperationalError
from sqlmodel.ext.asyncio.session import AsyncSession

from mileward.config import DatabaseSettings, load_settings
from mileward.database import create_unpooled_engine, open_session

ResultT = TypeVar("ResultT")


def run_in_transaction(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    """Run `operation` in one transaction on the database at DATABASE_URL."""

    async def run_operation() -> ResultT:
        engine = create_unpooled_engine(load_settings(DatabaseSettings))
        async with open_session(engine) as session:
            return await operation(session)

    try:
        return asyncio.run(run_operation())
    except OperationalError as error:
        raise SystemExit(f"The database at DATABASE_URL failed: {error.orig}") from None
    except psycopg.OperationalError as error:  # COPY runs on the driver's connection.
        raise SystemExit(f"The database at DATABASE_URL failed: {error}") from None
