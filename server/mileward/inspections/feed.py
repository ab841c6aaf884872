"""Reads inspections in the order of their last change."""

from uuid import UUID

from sqlalchemy import ColumnElement, String, literal_column, update
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from mileward.errors import NotFoundError
from mileward.feeds import build_page_json, lock_feed
from mileward.fleets.models import Driver, Vehicle
from mileward.inspections.models import Defect, Inspection
from mileward.inspections.schemas import (
    InspectionPage,
    PageQuery,
    SignedInspectionResponse,
)
from mileward.realtime.schemas import LiveUpdate

INSPECTIONS_UPDATE = LiveUpdate(topic="inspections")

# An `InspectionResponse`. It has no signature, which is many times the size of the rest.
INSPECTION_JSON = literal_column(
    """(inspection.content || jsonb_build_object(
        'driverId', inspection.driver_id,
        'driverExternalId', driver.external_id,
        'vehicleExternalId', vehicle.external_id,
        'unitNumber', vehicle.unit_number,
        'defects', ARRAY(
            SELECT report || jsonb_build_object('status', status, 'certification', certification)
            FROM jsonb_array_elements(inspection.content -> 'defects')
                WITH ORDINALITY AS reports (report, report_number)
            JOIN defect ON defect.id = (report ->> 'id')::uuid
            WHERE defect.inspection_id = inspection.id
            ORDER BY report_number
        ),
        'state', CASE (SELECT count(*) FROM inspection_photo WHERE inspection_id = inspection.id)
            WHEN jsonb_array_length(
                jsonb_path_query_array(inspection.content, '$.defects[*].photoKeys[*]')
            ) THEN 'synced'
            ELSE 'submitted'
        END
    ))::text""",
    String,
)


async def lock_inspections(session: AsyncSession, fleet_id: UUID) -> None:
    await lock_feed(session, "inspections", fleet_id)


async def renew_sequence(
    session: AsyncSession, table: type[Inspection | Defect], row_id: UUID
) -> None:
    """Move a row to the end of its feed. The caller holds `lock_inspections`."""
    statement = update(table).where(col(table.id) == row_id)
    await session.exec(statement.values(server_sequence=literal_column("DEFAULT")))


async def read_inspection_page_json(
    session: AsyncSession, query: PageQuery, *conditions: ColumnElement[bool]
) -> str:
    """Return an `InspectionPage` as JSON."""
    rows = await session.exec(
        select(Inspection.server_sequence, INSPECTION_JSON)
        .join_from(Inspection, Driver)
        .join_from(Inspection, Vehicle)
        .where(Inspection.server_sequence > query.after, *conditions)
        .order_by(col(Inspection.server_sequence))
        .limit(query.limit + 1)
    )
    return build_page_json("inspections", rows.all(), query.after, query.limit)


async def read_signed_inspection(
    session: AsyncSession, inspection_id: UUID, is_owned: ColumnElement[bool]
) -> SignedInspectionResponse:
    has_id = col(Inspection.id) == inspection_id
    signature = await session.scalar(select(Inspection.signature).where(has_id, is_owned))
    if signature is None:
        raise NotFoundError(f"inspection {inspection_id} does not exist")
    page_json = await read_inspection_page_json(session, PageQuery(after=0, limit=1), has_id)
    [inspection] = InspectionPage.model_validate_json(page_json).inspections
    return SignedInspectionResponse(**dict(inspection), signature=signature)
