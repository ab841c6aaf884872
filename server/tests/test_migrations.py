from alembic import command
from sqlalchemy import NullPool, create_engine, inspect

from dev.databases import build_alembic_config, create_temporary_database
from mileward.database import build_engine_url


def test_migrations_match_the_models(database_url):
    # `check` raises when autogenerate finds a difference.
    assert command.check(build_alembic_config(database_url)) is None


def test_downgrade_removes_every_table():
    with create_temporary_database() as database_url:
        command.downgrade(build_alembic_config(database_url), "base")

        engine = create_engine(build_engine_url(database_url), poolclass=NullPool)
        assert inspect(engine).get_table_names() == ["alembic_version"]
