from datetime import UTC, datetime, timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Query, Response, UploadFile
from sqlmodel import col

from mileward.auth.dependencies import EldDriver, EldUploadingDriver
from mileward.batches import BatchResponse, RecordResult, validate_batch
from mileward.dependencies import AdaptersDep, SessionDep
from mileward.errors import NotFoundError
from mileward.feeds import RawJsonResponse
from mileward.inspections.defects import get_fleet_defect, read_defect_changes
from mileward.inspections.feed import read_inspection_page_json, read_signed_inspection
from mileward.inspections.models import Inspection
from mileward.inspections.photos import list_photo_links, store_photo
from mileward.inspections.schemas import (
    DefectChangePage,
    InspectionBatch,
    InspectionPage,
    InspectionRecord,
    PageQuery,
    PhotoLink,
    SignedInspectionResponse,
)
from mileward.inspections.uploads import store_inspection

# 49 CFR 396.11(a)(4): three months.
RESTORED_HISTORY = timedelta(days=92)
MAX_PHOTO_BODY_BYTES = 5 * 1024 * 1024

router = APIRouter(tags=["inspections"])


@router.post("/inspections")
async def upload_inspections(
    batch: InspectionBatch, session: SessionDep, driver: EldUploadingDriver
) -> BatchResponse:
    records, rejections = validate_batch(batch, InspectionRecord)
    results = [await store_inspection(session, driver, record) for record in records]
    return BatchResponse(results=results + rejections)


@router.post("/inspections/{inspection_id}/photos", max_body_size=MAX_PHOTO_BODY_BYTES)
async def upload_photo(
    inspection_id: UUID,
    photo_key: Annotated[UUID, Form(alias="photoKey")],
    file: UploadFile,
    session: SessionDep,
    adapters: AdaptersDep,
    driver: EldUploadingDriver,
) -> RecordResult:
    inspection = await session.get(Inspection, inspection_id)
    if inspection is None or inspection.driver_id != driver.id:
        raise NotFoundError(f"inspection {inspection_id} does not exist")
    return await store_photo(session, adapters.storage, inspection, photo_key, await file.read())


@router.get("/inspections", response_model=InspectionPage)
async def download_inspections(
    query: Annotated[PageQuery, Query()], session: SessionDep, driver: EldDriver
) -> Response:
    """List the driver's inspections of the last 92 days, in the order of their last change."""
    page_json = await read_inspection_page_json(
        session,
        query,
        col(Inspection.driver_id) == driver.id,
        col(Inspection.signed_at) >= datetime.now(UTC) - RESTORED_HISTORY,
    )
    return RawJsonResponse(page_json)


@router.get("/inspections/{inspection_id}")
async def read_own_inspection(
    inspection_id: UUID, session: SessionDep, driver: EldDriver
) -> SignedInspectionResponse:
    is_owned = col(Inspection.driver_id) == driver.id
    return await read_signed_inspection(session, inspection_id, is_owned)


@router.get("/defects")
async def download_defects(
    query: Annotated[PageQuery, Query()], session: SessionDep, driver: EldDriver
) -> DefectChangePage:
    """List the changes to the fleet's unreviewed defects. From `after=0`, list all of them."""
    return await read_defect_changes(session, driver.fleet_id, query)


@router.get("/defects/{defect_id}/photos")
async def list_defect_photos(
    defect_id: UUID, session: SessionDep, adapters: AdaptersDep, driver: EldDriver
) -> list[PhotoLink]:
    """Any driver of the fleet may be the next to review the defect."""
    defect = await get_fleet_defect(session, driver.fleet_id, defect_id)
    return await list_photo_links(session, adapters.storage, defect)
