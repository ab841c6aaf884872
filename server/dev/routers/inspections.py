from datetime import UTC, datetime
from uuid import UUID

from fastapi import APIRouter
from sqlmodel import select

from mileward.dependencies import SessionDep
from mileward.inspections.defects import store_certification
from mileward.inspections.models import Defect
from mileward.inspections.schemas import DefectCertificationRequest

router = APIRouter()


@router.post("/fleets/{fleet_id}/defect-certifications")
async def certify_open_defects(
    fleet_id: UUID, body: DefectCertificationRequest, session: SessionDep
) -> None:
    """For the control panel, which has no fleet API key."""
    defect_ids = await session.exec(
        select(Defect.id).where(Defect.fleet_id == fleet_id, Defect.status == "open")
    )
    for defect_id in defect_ids:
        await store_certification(session, fleet_id, defect_id, body, datetime.now(UTC))
