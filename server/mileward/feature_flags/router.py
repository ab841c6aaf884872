from fastapi import APIRouter

from mileward.auth.dependencies import CurrentDriver
from mileward.dependencies import SessionDep
from mileward.disclaimers.service import get_current_disclaimer
from mileward.feature_flags.schemas import FlagsResponse
from mileward.feature_flags.service import is_preview_withdrawn

router = APIRouter(tags=["feature flags"])


@router.get("/flags")
async def get_flags(session: SessionDep, driver: CurrentDriver) -> FlagsResponse:
    return FlagsResponse(
        preview_withdrawn=await is_preview_withdrawn(session),
        disclaimer=await get_current_disclaimer(session),
    )
