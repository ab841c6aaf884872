"""Reads inspections in the order of their last change."""

from collections import defaultdict
from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, literal_column, select, update
from sqlmodel import col, func
from sqlmodel.ext.asyncio.session import AsyncSession

from mileward.database import lock_feed
from mileward.errors import NotFoundError
from mileward.fleets.models import Driver, Vehicle
from mileward.inspections.models import Defect, Inspection, InspectionPhoto
from mileward.inspections.schemas import (
    InspectionPage,
    InspectionResponse,
    PageQuery,
    SignedInspectionResponse,
)
from mileward.realtime.schemas import LiveUpdate

INSPECTIONS_UPDATE = LiveUpdate(topic="inspections")

# The signature is left out, because it is many times the size of the rest.
SELECT_INSPECTIONS: Select[*tuple[Any, ...]] = (
    select(
        col(Inspection.id),
        col(Inspection.server_sequence),
        col(Inspection.content),
        col(Inspection.driver_id),
        col(Driver.external_id).label("driver_external_id"),
        col(Vehicle.external_id).label("vehicle_external_id"),
        col(Vehicle.unit_number),
    )
    .join_from(Inspection, Driver)
    .join_from(Inspection, Vehicle)
    .order_by(col(Inspection.server_sequence))
)


async def lock_inspections(session: AsyncSession, fleet_id: UUID) -> None:
    await lock_feed(session, "inspections", fleet_id)


async def renew_sequence(session: AsyncSession, inspection_id: UUID) -> None:
    """Move an inspection to the end of the feed. The caller holds `lock_inspections`."""
    await session.exec(
        update(Inspection)
        .where(col(Inspection.id) == inspection_id)
        .values(server_sequence=literal_column("DEFAULT"))
    )


async def read_inspection_page(
    session: AsyncSession, query: PageQuery, *conditions: ColumnElement[bool]
) -> InspectionPage:
    statement = SELECT_INSPECTIONS.where(col(Inspection.server_sequence) > query.after, *conditions)
    connection = await session.connection()
    rows = (await connection.execute(statement.limit(query.limit + 1))).mappings().all()
    page_rows = rows[: query.limit]
    inspection_ids = [row["id"] for row in page_rows]
    defects_by_inspection = await read_defects(session, inspection_ids)
    photo_counts = await count_stored_photos(session, inspection_ids)

    inspections = []
    for row in page_rows:
        defects = defects_by_inspection[row["id"]]
        expected_count = sum(len(defect["photoKeys"]) for defect in defects)
        state = "synced" if photo_counts.get(row["id"], 0) == expected_count else "submitted"
        fields = {**row, **row["content"], "defects": defects, "state": state}
        inspections.append(InspectionResponse.model_validate(fields))
    return InspectionPage(
        inspections=inspections,
        last_sequence=page_rows[-1]["server_sequence"] if page_rows else query.after,
        has_more=len(rows) > query.limit,
    )


async def read_signed_inspection(
    session: AsyncSession, inspection_id: UUID, is_owned: ColumnElement[bool]
) -> SignedInspectionResponse:
    has_id = col(Inspection.id) == inspection_id
    signature = await session.scalar(select(col(Inspection.signature)).where(has_id, is_owned))
    if signature is None:
        raise NotFoundError(f"inspection {inspection_id} does not exist")
    page = await read_inspection_page(session, PageQuery(after=0, limit=1), has_id)
    return SignedInspectionResponse(**dict(page.inspections[0]), signature=signature)


async def read_defects(
    session: AsyncSession, inspection_ids: Collection[UUID]
) -> defaultdict[UUID, list[dict[str, Any]]]:
    connection = await session.connection()
    defects = await connection.execute(
        select(Defect)
        .where(col(Defect.inspection_id).in_(inspection_ids))
        .order_by(col(Defect.server_sequence))
    )
    defects_by_inspection = defaultdict(list)
    for defect in defects:
        defects_by_inspection[defect.inspection_id].append(
            {**defect.content, "status": defect.status, "certification": defect.certification}
        )
    return defects_by_inspection


async def count_stored_photos(
    session: AsyncSession, inspection_ids: Collection[UUID]
) -> dict[UUID, int]:
    inspection_id = col(InspectionPhoto.inspection_id)
    connection = await session.connection()
    rows = await connection.execute(
        select(inspection_id, func.count().label("photo_count"))
        .where(inspection_id.in_(inspection_ids))
        .group_by(inspection_id)
    )
    return {row.inspection_id: row.photo_count for row in rows}
