from fastapi import APIRouter

from mileward.auth.dependencies import UploadingDriver
from mileward.batches import BatchResponse, insert_records, validate_batch
from mileward.dependencies import SessionDep
from mileward.disclaimers.models import DisclaimerAcceptance
from mileward.disclaimers.schemas import DisclaimerAcceptanceBatch, DisclaimerAcceptanceRecord

router = APIRouter(tags=["disclaimers"])


@router.post("/disclaimer-acceptances")
async def upload_disclaimer_acceptances(
    batch: DisclaimerAcceptanceBatch, session: SessionDep, driver: UploadingDriver
) -> BatchResponse:
    records, rejections = validate_batch(batch, DisclaimerAcceptanceRecord)
    rows = [{**record.model_dump(), "driver_id": driver.id} for record in records]
    results = await insert_records(session, DisclaimerAcceptance, rows)
    return BatchResponse(results=results + rejections)
