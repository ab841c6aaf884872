from uuid import UUID

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from mileward.realtime.schemas import AddressedUpdate, LiveUpdate

NOTIFY_CHANNEL = "live_updates"


async def publish_update(session: AsyncSession, driver_id: UUID | None, update: LiveUpdate) -> None:
    """Send `update` to the open apps of `driver_id` when the transaction of `session` commits."""
    payload = AddressedUpdate(driver_id=driver_id, update=update).model_dump_json()
    await session.exec(select(func.pg_notify(NOTIFY_CHANNEL, payload)))
