"""PostgreSQL engines and sessions."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager

from sqlalchemy import ARRAY, URL, ColumnElement, NullPool, String, any_, literal, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import Mapped
from sqlmodel.ext.asyncio.session import AsyncSession

from mileward.config import DatabaseSettings


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def build_libpq_url(database_url: str | URL) -> str:
    """Return the form of `database_url` that psycopg accepts without SQLAlchemy."""
    return make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False)


def create_pooled_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        build_engine_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_pre_ping=True,
        # Statement parameters hold positions and password hashes, which must stay out of logs.
        hide_parameters=True,
    )


def create_unpooled_engine(settings: DatabaseSettings) -> AsyncEngine:
    """Return an engine for commands and jobs, where each run has its own event loop."""
    return create_async_engine(
        build_engine_url(settings.database_url), poolclass=NullPool, hide_parameters=True
    )


@asynccontextmanager
async def open_session(engine: AsyncEngine) -> AsyncIterator[AsyncSession]:
    """Yield a session that commits on success and rolls back on an exception."""
    async with AsyncSession(engine, expire_on_commit=False) as session:
        yield session
        await session.commit()


def build_any_condition(column: Mapped[str], values: Sequence[str]) -> ColumnElement[bool]:
    """Like `column.in_(values)`, but with one array parameter: a statement takes only 65,535."""
    return column == any_(literal(values, ARRAY(String)))
