from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from mileward.dependencies import SessionDep
from mileward.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health(session: SessionDep) -> HealthResponse:
    """Succeeds when this process can query the database."""
    await session.exec(select(1))
    return HealthResponse(status="ok")
