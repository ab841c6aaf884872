from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Query, Response
from sqlalchemy import ColumnElement, and_, func, literal_column, select
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import col

from mileward.bounding_box import BoundingBoxDep
from mileward.dependencies import SessionDep
from mileward.feature_flags.dependencies import require_active_preview
from mileward.hazards.models import Hazard
from mileward.hazards.schemas import HazardPage

MAX_PAGE_SIZE = 2000

router = APIRouter(tags=["hazards"], dependencies=[Depends(require_active_preview)])


async def compute_etag(connection: AsyncConnection, condition: ColumnElement[bool]) -> str:
    """Return a tag that changes with any column of any hazard that matches `condition`."""
    checksum = func.sum(func.hash_record_extended(literal_column("hazard"), 0))
    statement = select(func.coalesce(checksum, 0)).select_from(Hazard).where(condition)
    return f'"{await connection.scalar(statement)}"'


@router.get(
    "/hazards",
    response_model=HazardPage,
    responses={304: {"description": "No hazard in `bbox` changed since `If-None-Match`."}},
)
async def list_hazards(
    session: SessionDep,
    bounds: BoundingBoxDep,
    response: Response,
    cursor: UUID | None = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE,
    if_none_match: Annotated[str | None, Header()] = None,
) -> HazardPage | Response:
    """List the active hazards in `bbox`. The `ETag` header covers every page."""
    connection = await session.connection()
    position = func.point(Hazard.lon, Hazard.lat)
    condition = and_(col(Hazard.active), position.bool_op("<@")(bounds.build_sql_box()))

    # The tag is read before the rows, so a concurrent import cannot give old rows a current tag.
    etag = await compute_etag(connection, condition)
    headers = {"ETag": f"W/{etag}", "Cache-Control": "private, no-cache"}
    if if_none_match is not None and etag in if_none_match:
        return Response(status_code=304, headers=headers)

    statement = select(Hazard).where(condition).order_by(col(Hazard.id)).limit(limit + 1)
    if cursor is not None:
        statement = statement.where(col(Hazard.id) > cursor)
    result = await connection.execute(statement)
    # Plain dictionaries cost about half as much to build and validate as ORM instances.
    column_names = list(result.keys())
    rows = [dict(zip(column_names, row, strict=True)) for row in result.all()]

    response.headers.update(headers)
    next_cursor = rows[limit - 1]["id"] if len(rows) > limit else None
    return HazardPage.model_validate({"hazards": rows[:limit], "next_cursor": next_cursor})
