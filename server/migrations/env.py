from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import SQLModel

import mileward.routes  # noqa: F401 - importing the routes registers every table.
from mileward.config import DatabaseSettings, load_settings
from mileward.database import build_engine_url


def is_application_name(name: str | None, object_type: str, parent_names: object) -> bool:
    """Exclude the tables that Celery's PostgreSQL broker creates for itself."""
    return not (name or "").startswith("kombu_")


settings = context.config.attributes.get("settings") or load_settings(DatabaseSettings)
engine = create_engine(build_engine_url(settings.database_url), poolclass=NullPool)
with engine.connect() as connection:
    context.configure(
        connection=connection, target_metadata=SQLModel.metadata, include_name=is_application_name
    )
    with context.begin_transaction():
        context.run_migrations()
