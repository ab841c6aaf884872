from datetime import UTC, datetime, timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from mileward.auth.dependencies import EldDriver, EldUploadingDriver
from mileward.batches import BatchResponse, validate_batch
from mileward.dependencies import SessionDep
from mileward.duty.events import LOG_EVENT_ADAPTER, CertificationEvent, DutyRecord
from mileward.duty.models import StoredLogEvent
from mileward.duty.proposals import store_proposal
from mileward.duty.schemas import EditProposal, LogEventBatch, LogPage, LogPageQuery
from mileward.duty.storage import find_last_status_change, read_log_page_json
from mileward.duty.uploads import store_upload
from mileward.errors import NotFoundError
from mileward.feeds import RawJsonResponse
from mileward.fleets.dependencies import CurrentFleet, FleetDriver

# An audit can ask a phone for any range of the last 6 months (appendix A, 4.9.2).
RESTORED_HISTORY = timedelta(days=190)

PageQuery = Annotated[LogPageQuery, Query()]

router = APIRouter(tags=["duty"])


@router.post("/duty")
async def upload_log_events(
    batch: LogEventBatch, session: SessionDep, driver: EldUploadingDriver
) -> BatchResponse:
    events, rejections = validate_batch(batch, LOG_EVENT_ADAPTER)
    return BatchResponse(results=await store_upload(session, driver, events) + rejections)


@router.get("/duty", response_model=LogPage)
async def download_log_events(query: PageQuery, session: SessionDep, driver: EldDriver) -> Response:
    """List the last 190 days, from the status change that was in effect at their start."""
    min_start_at = await find_last_status_change(
        session, driver.id, until=datetime.now(UTC) - RESTORED_HISTORY
    )
    return RawJsonResponse(
        await read_log_page_json(session, driver.fleet_id, driver.id, query, min_start_at)
    )


@router.get("/fleet/drivers/{driver_external_id}/log", response_model=LogPage)
async def read_driver_log(query: PageQuery, session: SessionDep, driver: FleetDriver) -> Response:
    return RawJsonResponse(await read_log_page_json(session, driver.fleet_id, driver.id, query))


@router.get("/fleet/unidentified-log", response_model=LogPage)
async def read_unidentified_log(
    query: PageQuery, session: SessionDep, fleet: CurrentFleet
) -> Response:
    return RawJsonResponse(await read_log_page_json(session, fleet.id, None, query))


@router.get("/fleet/drivers/{driver_external_id}/log/certifications/{event_id}")
async def read_certification(
    event_id: UUID, session: SessionDep, driver: FleetDriver
) -> CertificationEvent:
    """Return a certification with its signature, which the pages of the log omit."""
    row = await session.get(StoredLogEvent, event_id)
    if row is None or row.driver_id != driver.id or row.type != "certification":
        raise NotFoundError(f"certification {event_id} does not exist")
    return CertificationEvent.model_validate(
        {**row.content, "serverSequence": row.server_sequence, "signature": row.signature}
    )


@router.post("/fleet/drivers/{driver_external_id}/log/proposals")
async def propose_log_edit(
    proposal: EditProposal, session: SessionDep, driver: FleetDriver
) -> DutyRecord:
    return await store_proposal(session, driver, proposal)
