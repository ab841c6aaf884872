"""Keeps the newest report of each segment."""

from collections import Counter
from datetime import datetime
from typing import Literal, NamedTuple

from sqlalchemy import delete, select, text
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from mileward.bounding_box import BoundingBox
from mileward.database import build_any_condition
from mileward.importing.bulk_insert import copy_rows
from mileward.importing.report import ImportInputError
from mileward.road_conditions.models import Condition, Line, RoadCondition

Outcome = Literal["added", "replaced", "outdated"]


class SegmentReport(NamedTuple):
    segment_id: str
    road_name: str | None
    condition: Condition | None
    updated_at: datetime
    geometry: list[Line]


class StoredSegment(NamedTuple):
    updated_at: datetime
    bounds: BoundingBox


def compute_bounds(lines: list[Line]) -> BoundingBox:
    longitudes, latitudes = zip(*(position for line in lines for position in line), strict=True)
    return BoundingBox(min(longitudes), min(latitudes), max(longitudes), max(latitudes))


async def load_segments(
    connection: AsyncConnection, segment_ids: list[str]
) -> dict[str, StoredSegment]:
    bounds_columns = [getattr(RoadCondition, name) for name in BoundingBox._fields]
    statement = select(
        col(RoadCondition.segment_id), col(RoadCondition.updated_at), *bounds_columns
    ).where(build_any_condition(col(RoadCondition.segment_id), segment_ids))
    return {
        segment_id: StoredSegment(updated_at, BoundingBox(*bounds))
        for segment_id, updated_at, *bounds in await connection.execute(statement)
    }


async def store_reports(
    session: AsyncSession, reports: list[SegmentReport], replaced_id_prefix: str | None = None
) -> Counter[Outcome]:
    """Store each report unless its segment has a newer one. Segment IDs must be distinct."""
    # Serializes imports. It does not block API reads.
    connection = await session.connection()
    await connection.execute(text("LOCK TABLE road_condition IN EXCLUSIVE MODE"))
    if replaced_id_prefix:
        is_replaced = col(RoadCondition.segment_id).startswith(replaced_id_prefix, autoescape=True)
        await connection.execute(delete(RoadCondition).where(is_replaced))

    stored_by_id = await load_segments(connection, [report.segment_id for report in reports])
    outcome_counts: Counter[Outcome] = Counter()
    rows_by_id = {}
    for report in reports:
        stored = stored_by_id.get(report.segment_id)
        bounds = compute_bounds(report.geometry)
        if stored and not stored.bounds.intersects_box(bounds):
            raise ImportInputError(
                f"Segment {report.segment_id!r} is stored at another location. Give each feed its "
                "own --source, and pass an --id-property that is stable between downloads"
            )
        if stored and stored.updated_at > report.updated_at:
            outcome_counts["outdated"] += 1
            continue
        outcome_counts["replaced" if stored else "added"] += 1
        rows_by_id[report.segment_id] = (*report, *bounds)

    has_new_row = build_any_condition(col(RoadCondition.segment_id), list(rows_by_id))
    await connection.execute(delete(RoadCondition).where(has_new_row))
    column_names = SegmentReport._fields + BoundingBox._fields
    await copy_rows(session, RoadCondition, column_names, rows_by_id.values())
    return outcome_counts
