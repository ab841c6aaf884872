"""Lists and certifies a fleet's defects."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlmodel import col, func
from sqlmodel.ext.asyncio.session import AsyncSession

from mileward.errors import ConflictError, NotFoundError
from mileward.fleets.models import Vehicle
from mileward.inspections.feed import INSPECTIONS_UPDATE, lock_inspections, renew_sequence
from mileward.inspections.models import Defect, Inspection
from mileward.inspections.schemas import (
    DefectCertification,
    DefectCertificationRequest,
    DefectChangePage,
    DefectPage,
    DefectResponse,
    PageQuery,
)
from mileward.realtime.publisher import publish_fleet_update

SELECT_DEFECTS: Select[*tuple[Any, ...]] = (
    select(
        col(Defect.server_sequence),
        col(Defect.content),
        col(Defect.status),
        col(Defect.certification),
        col(Defect.inspection_id),
        col(Inspection.vehicle_id),
        col(Inspection.signed_at).label("reported_at"),
        col(Inspection.content)["isSafeToOperate"].label("is_safe_to_operate"),
        col(Vehicle.external_id).label("vehicle_external_id"),
    )
    .join_from(Defect, Inspection, col(Inspection.id) == Defect.inspection_id)
    .join_from(Inspection, Vehicle)
    .order_by(col(Defect.server_sequence))
)


async def read_defect_page(
    session: AsyncSession, fleet_id: UUID, query: PageQuery, *conditions: ColumnElement[bool]
) -> DefectPage:
    statement = SELECT_DEFECTS.where(
        col(Defect.fleet_id) == fleet_id, col(Defect.server_sequence) > query.after, *conditions
    )
    connection = await session.connection()
    rows = (await connection.execute(statement.limit(query.limit + 1))).mappings().all()
    page_rows = rows[: query.limit]
    return DefectPage(
        defects=[DefectResponse.model_validate({**row, **row["content"]}) for row in page_rows],
        last_sequence=page_rows[-1]["server_sequence"] if page_rows else query.after,
        has_more=len(rows) > query.limit,
    )


async def read_defect_changes(
    session: AsyncSession, fleet_id: UUID, query: PageQuery
) -> DefectChangePage:
    """A defect is unreviewed until a driver signs a pre-trip that showed its certification."""
    sequence = col(Defect.server_sequence)
    is_in_fleet = col(Defect.fleet_id) == fleet_id
    is_unreviewed = col(Defect.review_inspection_id).is_(None)
    # Read before the page, so that the cursor passes no change that commits in between.
    newest_sequence = await session.scalar(select(func.max(sequence)).where(is_in_fleet))
    page = await read_defect_page(session, fleet_id, query, is_unreviewed)
    if not page.has_more:
        page.last_sequence = max(page.last_sequence, newest_sequence or 0)
    if query.after == 0:
        return DefectChangePage(**dict(page), reviewed_ids=[])

    is_in_page = sequence.between(query.after + 1, page.last_sequence)
    connection = await session.connection()
    reviewed_ids = await connection.scalars(
        select(col(Defect.id)).where(is_in_fleet, is_in_page, ~is_unreviewed)
    )
    return DefectChangePage(**dict(page), reviewed_ids=list(reviewed_ids))


async def get_fleet_defect(session: AsyncSession, fleet_id: UUID, defect_id: UUID) -> Defect:
    defect = await session.get(Defect, defect_id)
    if defect is None or defect.fleet_id != fleet_id:
        raise NotFoundError(f"defect {defect_id} does not exist")
    return defect


async def store_certification(
    session: AsyncSession,
    fleet_id: UUID,
    defect_id: UUID,
    request: DefectCertificationRequest,
    now: datetime,
) -> DefectCertification:
    """49 CFR 396.11(a)(3). A certification is final, and repeating it changes nothing."""
    await lock_inspections(session, fleet_id)
    defect = await get_fleet_defect(session, fleet_id, defect_id)
    if defect.certification:
        original = DefectCertification.model_validate(defect.certification)
        original_values = (defect.status, original.certified_by, original.note)
        if original_values != (request.status, request.certified_by, request.note):
            raise ConflictError(f"defect {defect_id} is already certified as {defect.status}")
        return original

    certification = DefectCertification(
        certified_by=request.certified_by, certified_at=now, note=request.note
    )
    defect.status = request.status
    defect.certification = certification.model_dump(mode="json", by_alias=True)
    await renew_sequence(session, Defect, defect.id)
    await renew_sequence(session, Inspection, defect.inspection_id)
    await publish_fleet_update(session, fleet_id, INSPECTIONS_UPDATE)
    return certification
