"""Reads inspections in the order of their last change."""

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


async def renew_sequence(
    session: AsyncSession, table: type[Inspection | Defect], row_id: UUID
) -> None:
    """Move a row to the end of its feed. The caller holds `lock_inspections`."""
    statement = update(table).where(col(table.id) == row_id)
    await session.exec(statement.values(server_sequence=literal_column("DEFAULT")))


async def read_inspection_page(
    session: AsyncSession, query: PageQuery, *conditions: ColumnElement[bool]
) -> InspectionPage:
    statement = SELECT_INSPECTIONS.where(col(Inspection.server_sequence) > query.after, *conditions)
    connection = await session.connection()
    rows = (await connection.execute(statement.limit(query.limit + 1))).mappings().all()
    page_rows = rows[: query.limit]
    inspection_ids = [row["id"] for row in page_rows]
    repair_states = await read_repair_states(session, inspection_ids)
    photo_counts = await count_stored_photos(session, inspection_ids)

    inspections = []
    for row in page_rows:
        defects = [defect | repair_states[defect["id"]] for defect in row["content"]["defects"]]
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


async def read_repair_states(
    session: AsyncSession, inspection_ids: Collection[UUID]
) -> dict[str, dict[str, Any]]:
    """Map the ID of each of the inspections' defects to its status and certification."""
    connection = await session.connection()
    rows = await connection.execute(
        select(col(Defect.id), col(Defect.status), col(Defect.certification)).where(
            col(Defect.inspection_id).in_(inspection_ids)
        )
    )
    return {str(row.id): {"status": row.status, "certification": row.certification} for row in rows}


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
