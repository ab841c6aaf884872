from enum import StrEnum

from sqlmodel.ext.asyncio.session import AsyncSession

from mileward.feature_flags.models import FeatureFlag
from mileward.realtime.publisher import publish_update
from mileward.realtime.schemas import LiveUpdate


class FlagName(StrEnum):
    PREVIEW_WITHDRAWN = "preview-withdrawn"
    DISCLAIMER = "disclaimer"


async def is_preview_withdrawn(session: AsyncSession) -> bool:
    flag = await session.get(FeatureFlag, FlagName.PREVIEW_WITHDRAWN.value)
    return flag is not None and flag.is_enabled


async def set_preview_withdrawn(session: AsyncSession, is_withdrawn: bool) -> None:
    await session.merge(FeatureFlag(name=FlagName.PREVIEW_WITHDRAWN.value, is_enabled=is_withdrawn))
    await publish_update(session, None, LiveUpdate(topic="flags"))
