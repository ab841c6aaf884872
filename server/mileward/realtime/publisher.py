from uuid import UUID

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from mileward.realtime.schemas import AddressedUpdate, LiveUpdate

NOTIFY_CHANNEL = "live_updates"


async def publish_update(session: AsyncSession, driver_id: UUID | None, update: LiveUpdate) -> None:
    """Send `update` to the open apps of `driver_id` when the transaction of `session` commits."""
    await notify_listeners(session, AddressedUpdate(driver_id=driver_id, update=update))


async def publish_fleet_update(session: AsyncSession, fleet_id: UUID, update: LiveUpdate) -> None:
    """Like `publish_update`, for every driver of `fleet_id`."""
    await notify_listeners(session, AddressedUpdate(fleet_id=fleet_id, update=update))


async def notify_listeners(session: AsyncSession, payload: AddressedUpdate) -> None:
    await session.exec(select(func.pg_notify(NOTIFY_CHANNEL, payload.model_dump_json())))
