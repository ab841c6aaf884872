from datetime import UTC, datetime

from sqlmodel import desc, select
from sqlmodel.ext.asyncio.session import AsyncSession

from mileward.disclaimers.first_version import FIRST_DISCLAIMER
from mileward.disclaimers.models import PublishedDisclaimer
from mileward.disclaimers.schemas import Disclaimer
from mileward.errors import ConflictError
from mileward.realtime.publisher import publish_update
from mileward.realtime.schemas import LiveUpdate


async def get_current_disclaimer(session: AsyncSession) -> Disclaimer:
    latest = await session.scalar(
        select(PublishedDisclaimer).order_by(desc(PublishedDisclaimer.published_at)).limit(1)
    )
    return Disclaimer.model_validate(latest) if latest else FIRST_DISCLAIMER


async def publish_disclaimer(session: AsyncSession, disclaimer: Disclaimer) -> None:
    """Refuses a used version: its acceptances would cover text that the drivers never saw."""
    version = disclaimer.version
    existing_disclaimer = await session.get(PublishedDisclaimer, version)
    if existing_disclaimer or version == FIRST_DISCLAIMER.version:
        raise ConflictError(f"version {version!r} is already published; choose a new version")
    session.add(PublishedDisclaimer(**disclaimer.model_dump(), published_at=datetime.now(UTC)))
    await publish_update(session, None, LiveUpdate(topic="flags"))
