"""Creates, migrates and drops the databases of development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from dev.settings import DATABASE_URL
from mileward.config import DatabaseSettings
from mileward.database import build_libpq_url

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"
CONNECT_TIMEOUT_SEC = 15


def build_alembic_config(database_url: str) -> Config:
    settings = DatabaseSettings(database_url=database_url)
    return Config(ALEMBIC_CONFIG_PATH, attributes={"settings": settings})


def connect_to_cluster(database_url: str) -> psycopg.Connection:
    url = build_libpq_url(make_url(database_url).set(database="postgres"))
    return psycopg.connect(url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SEC)


def get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise SystemExit("DATABASE_URL must end in a database name, as in postgresql:///mileward")
    return name


def prepare_database(database_url: str) -> None:
    """Create the database unless it exists, and apply every migration."""
    name = get_database_name(database_url)
    with connect_to_cluster(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(name)))
    command.upgrade(build_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_cluster(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a new, migrated database on the PostgreSQL server at DATABASE_URL."""
    url = make_url(DATABASE_URL).set(database=f"mileward_test_{uuid4().hex[:12]}")
    database_url = url.render_as_string(hide_password=False)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
