from typing import Annotated

from fastapi import APIRouter, Depends, Query
from sqlalchemy import func
from sqlmodel import col, select

from mileward.bounding_box import BoundingBoxDep
from mileward.dependencies import SessionDep
from mileward.feature_flags.dependencies import require_active_preview
from mileward.road_conditions.models import RoadCondition
from mileward.road_conditions.schemas import RoadSegment, RoadSegmentPage
from mileward.schemas import Text

MAX_PAGE_SIZE = 500

router = APIRouter(tags=["road conditions"], dependencies=[Depends(require_active_preview)])


@router.get("/road-conditions")
async def list_road_conditions(
    session: SessionDep,
    bounds: BoundingBoxDep,
    cursor: Text | None = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE,
) -> RoadSegmentPage:
    """List the segments whose bounds intersect `bbox`, stale reports included."""
    segment_bounds = func.box(
        func.point(RoadCondition.west, RoadCondition.south),
        func.point(RoadCondition.east, RoadCondition.north),
    )
    statement = (
        select(RoadCondition)
        .where(segment_bounds.bool_op("&&")(bounds.build_sql_box()))
        .where(col(RoadCondition.condition).is_not(None))
        .order_by(col(RoadCondition.segment_id))
        .limit(limit + 1)
    )
    if cursor is not None:
        statement = statement.where(RoadCondition.segment_id > cursor)
    rows = (await session.exec(statement)).all()
    return RoadSegmentPage(
        segments=[RoadSegment.model_validate(row) for row in rows[:limit]],
        next_cursor=rows[limit - 1].segment_id if len(rows) > limit else None,
    )
