from fastapi import APIRouter

from mileward.auth.dependencies import UploadingDriver
from mileward.batches import BatchResponse, insert_records, validate_batch
from mileward.dependencies import SessionDep
from mileward.feedback.models import Feedback
from mileward.feedback.schemas import FeedbackBatch, FeedbackRecord

router = APIRouter(tags=["feedback"])


@router.post("/feedback")
async def upload_feedback(
    batch: FeedbackBatch, session: SessionDep, driver: UploadingDriver
) -> BatchResponse:
    records, rejections = validate_batch(batch, FeedbackRecord)
    rows = [{**record.model_dump(), "driver_id": driver.id} for record in records]
    return BatchResponse(results=await insert_records(session, Feedback, rows) + rejections)
