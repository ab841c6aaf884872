from fastapi import APIRouter

from mileward.dependencies import SessionDep
from mileward.disclaimers.service import get_current_disclaimer, publish_disclaimer
from mileward.feature_flags.service import set_preview_withdrawn
from mileward.schemas import ApiModel

router = APIRouter()


class PreviewRequest(ApiModel):
    is_withdrawn: bool


@router.post("/preview")
async def update_preview(body: PreviewRequest, session: SessionDep) -> None:
    await set_preview_withdrawn(session, body.is_withdrawn)


@router.post("/disclaimer-versions")
async def publish_next_disclaimer(session: SessionDep) -> None:
    current = await get_current_disclaimer(session)
    await publish_disclaimer(
        session, current.model_copy(update={"version": f"{current.version}.1"})
    )
