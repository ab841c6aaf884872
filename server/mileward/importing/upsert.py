from collections.abc import Iterable, Mapping
from itertools import islice

from pydantic_core import to_json
from sqlalchemy import JSON, cast, func, literal, literal_column, select
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

BATCH_SIZE = 5000


async def upsert_rows(
    session: AsyncSession, model: type[SQLModel], rows: Iterable[Mapping[str, object]]
) -> None:
    """Insert `rows`, replacing stored rows that have the same primary key.

    Each batch is sent as one JSON parameter, which avoids binding every value in Python.
    """
    table = SQLModel.metadata.tables[str(model.__tablename__)]
    column_names = table.columns.keys()
    remaining_rows = iter(rows)
    while batch := list(islice(remaining_rows, BATCH_SIZE)):
        records = func.json_populate_recordset(
            literal_column(f"NULL::{table.name}"), cast(literal(to_json(batch).decode()), JSON)
        ).table_valued(*column_names)
        statement = insert(table).from_select(column_names, select(records))
        await session.exec(
            statement.on_conflict_do_update(
                constraint=table.primary_key, set_=dict(statement.excluded.items())
            )
        )
