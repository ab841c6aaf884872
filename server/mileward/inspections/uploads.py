"""Stores signed inspections."""

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from mileward.batches import RecordResult, insert_records, reject_record
from mileward.fleets.models import Driver, Vehicle
from mileward.inspections.feed import INSPECTIONS_UPDATE, lock_inspections, renew_sequence
from mileward.inspections.models import Defect, Inspection
from mileward.inspections.schemas import InspectionRecord
from mileward.realtime.publisher import publish_fleet_update, publish_update


async def store_inspection(
    session: AsyncSession, driver: Driver, record: InspectionRecord
) -> RecordResult:
    await lock_inspections(session, driver.fleet_id)
    if detail := await find_invalid_reference(session, driver, record):
        return reject_record(record.id, detail)

    row = {
        "id": record.id,
        "fleet_id": driver.fleet_id,
        "driver_id": driver.id,
        "vehicle_id": record.vehicle_id,
        "signed_at": record.signed_at,
        "content": record.model_dump(mode="json", by_alias=True, exclude={"signature"}),
        "signature": record.signature,
    }
    [result] = await insert_records(session, Inspection, [row])
    if result.status != "stored":
        return result

    await insert_defects(session, driver, record)
    await close_reviewed_defects(session, driver, record)
    if record.defects or record.reviewed_defects:
        await publish_fleet_update(session, driver.fleet_id, INSPECTIONS_UPDATE)
    else:
        await publish_update(session, driver.id, INSPECTIONS_UPDATE)
    return result


async def find_invalid_reference(
    session: AsyncSession, driver: Driver, record: InspectionRecord
) -> str | None:
    vehicle = await session.get(Vehicle, record.vehicle_id)
    if vehicle is None or vehicle.fleet_id != driver.fleet_id:
        return f"vehicle {record.vehicle_id} does not exist"
    reused_id = await session.scalar(
        select(Defect.id).where(
            col(Defect.id).in_([defect.id for defect in record.defects]),
            Defect.inspection_id != record.id,
        )
    )
    return f"defect {reused_id} belongs to another inspection" if reused_id else None


async def insert_defects(session: AsyncSession, driver: Driver, record: InspectionRecord) -> None:
    rows = [
        {
            "id": defect.id,
            "fleet_id": driver.fleet_id,
            "inspection_id": record.id,
            "content": defect.model_dump(mode="json", by_alias=True),
        }
        for defect in record.defects
    ]
    await insert_records(session, Defect, rows)


async def close_reviewed_defects(
    session: AsyncSession, driver: Driver, record: InspectionRecord
) -> None:
    """49 CFR 396.13(c). A driver who saw a defect as open has not reviewed its certification."""
    reviewed_ids = [defect.id for defect in record.reviewed_defects if defect.status != "open"]
    if record.type != "pre" or not reviewed_ids:
        return
    rows = await session.exec(
        select(Defect, Inspection.vehicle_id)
        .join(Inspection, col(Inspection.id) == Defect.inspection_id)
        .where(
            col(Defect.id).in_(reviewed_ids),
            Defect.fleet_id == driver.fleet_id,
            Defect.status != "open",
            col(Defect.review_inspection_id).is_(None),
        )
    )
    for defect, vehicle_id in rows:
        trailer_number = defect.content["trailerNumber"]
        is_on_vehicle = trailer_number is None and vehicle_id == record.vehicle_id
        if is_on_vehicle or trailer_number in record.trailer_numbers:
            defect.review_inspection_id = record.id
            await renew_sequence(session, Defect, defect.id)
