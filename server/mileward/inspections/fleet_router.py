from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response
from sqlmodel import col

from mileward.dependencies import AdaptersDep, SessionDep
from mileward.feeds import RawJsonResponse
from mileward.fleets.dependencies import CurrentFleet
from mileward.fleets.models import Vehicle
from mileward.inspections.defects import get_fleet_defect, read_defect_page, store_certification
from mileward.inspections.feed import read_inspection_page_json, read_signed_inspection
from mileward.inspections.models import Defect, Inspection
from mileward.inspections.photos import list_photo_links
from mileward.inspections.schemas import (
    DefectCertification,
    DefectCertificationRequest,
    DefectPage,
    DefectQuery,
    InspectionPage,
    PageQuery,
    PhotoLink,
    SignedInspectionResponse,
)

router = APIRouter(prefix="/fleet", tags=["inspections"])


@router.get("/inspections", response_model=InspectionPage)
async def list_fleet_inspections(
    query: Annotated[PageQuery, Query()], session: SessionDep, fleet: CurrentFleet
) -> Response:
    """An inspection is listed again after a photo arrives or a defect is certified."""
    page_json = await read_inspection_page_json(
        session, query, col(Inspection.fleet_id) == fleet.id
    )
    return RawJsonResponse(page_json)


@router.get("/inspections/{inspection_id}")
async def read_fleet_inspection(
    inspection_id: UUID, session: SessionDep, fleet: CurrentFleet
) -> SignedInspectionResponse:
    is_owned = col(Inspection.fleet_id) == fleet.id
    return await read_signed_inspection(session, inspection_id, is_owned)


@router.get("/defects")
async def list_fleet_defects(
    query: Annotated[DefectQuery, Query()], session: SessionDep, fleet: CurrentFleet
) -> DefectPage:
    conditions = [col(Defect.status) == query.status]
    if query.vehicle:
        conditions.append(col(Vehicle.external_id) == query.vehicle)
    return await read_defect_page(session, fleet.id, query, *conditions)


@router.get("/defects/{defect_id}/photos")
async def list_fleet_defect_photos(
    defect_id: UUID, session: SessionDep, adapters: AdaptersDep, fleet: CurrentFleet
) -> list[PhotoLink]:
    defect = await get_fleet_defect(session, fleet.id, defect_id)
    return await list_photo_links(session, adapters.storage, defect)


@router.put("/defects/{defect_id}/certification")
async def certify_defect(
    defect_id: UUID, body: DefectCertificationRequest, session: SessionDep, fleet: CurrentFleet
) -> DefectCertification:
    return await store_certification(session, fleet.id, defect_id, body, datetime.now(UTC))
