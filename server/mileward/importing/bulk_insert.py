from collections.abc import Iterable, Sequence
from typing import cast

from psycopg import AsyncConnection, sql
from psycopg.types.json import set_json_dumps
from pydantic_core import to_json
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession


async def copy_rows(
    session: AsyncSession,
    model: type[SQLModel],
    column_names: Sequence[str],
    rows: Iterable[Sequence[object]],
) -> None:
    """Insert `rows` with PostgreSQL's COPY, in the transaction of `session`."""
    table = sql.Identifier(str(model.__tablename__))
    columns = sql.SQL(", ").join(map(sql.Identifier, column_names))
    pooled_connection = await (await session.connection()).get_raw_connection()
    async with cast(AsyncConnection, pooled_connection.driver_connection).cursor() as cursor:
        set_json_dumps(to_json, cursor)
        # Given the column types, psycopg does not infer a type from each value.
        await cursor.execute(sql.SQL("SELECT {} FROM {} LIMIT 0").format(columns, table))
        type_oids = [column.type_code for column in cursor.description or []]
        async with cursor.copy(sql.SQL("COPY {} ({}) FROM STDIN").format(table, columns)) as copy:
            copy.set_types(type_oids)
            for row in rows:
                await copy.write_row(row)
