"""Relays PostgreSQL notifications, which any process can send, to the sockets of this process."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from dataclasses import dataclass, field
from uuid import UUID

import psycopg

from mileward.database import build_libpq_url
from mileward.realtime.publisher import NOTIFY_CHANNEL
from mileward.realtime.schemas import AddressedUpdate, SocketMessage

RECONNECT_DELAY_SEC = 1
# The listener never writes, so only TCP keepalives reveal a connection that died silently.
KEEPALIVE_INTERVAL_SEC = 10
READY_MESSAGE = SocketMessage(type="ready")

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Subscription:
    driver_id: UUID
    fleet_id: UUID
    messages: asyncio.Queue[SocketMessage] = field(default_factory=asyncio.Queue)

    def is_recipient(self, payload: AddressedUpdate) -> bool:
        matches_driver = payload.driver_id in (None, self.driver_id)
        return matches_driver and payload.fleet_id in (None, self.fleet_id)


class UpdateHub:
    def __init__(self, database_url: str) -> None:
        self._connection_url = build_libpq_url(database_url)
        self._subscriptions: set[Subscription] = set()
        self._is_listening = False

    @contextmanager
    def open_subscription(self, driver_id: UUID, fleet_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription(driver_id, fleet_id)
        if self._is_listening:
            subscription.messages.put_nowait(READY_MESSAGE)
        self._subscriptions.add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions.remove(subscription)

    async def run_listener(self) -> None:
        while True:
            try:
                await self._relay_notifications()
            except psycopg.Error as error:
                logger.warning("The LISTEN connection failed and will be reopened: %s", error)
            self._is_listening = False
            await asyncio.sleep(RECONNECT_DELAY_SEC)

    async def _relay_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._connection_url,
            autocommit=True,
            keepalives_idle=KEEPALIVE_INTERVAL_SEC,
            keepalives_interval=KEEPALIVE_INTERVAL_SEC,
        ) as connection:
            await connection.execute(f"LISTEN {NOTIFY_CHANNEL}")
            self._is_listening = True
            # PostgreSQL drops what was sent while this process was not listening.
            for subscription in self._subscriptions:
                subscription.messages.put_nowait(READY_MESSAGE)
            async for notification in connection.notifies():
                self._deliver_update(AddressedUpdate.model_validate_json(notification.payload))

    def _deliver_update(self, payload: AddressedUpdate) -> None:
        message = SocketMessage(type="update", update=payload.update)
        for subscription in self._subscriptions:
            if subscription.is_recipient(payload):
                subscription.messages.put_nowait(message)


@asynccontextmanager
async def run_update_hub(database_url: str) -> AsyncIterator[UpdateHub]:
    hub = UpdateHub(database_url)
    async with asyncio.TaskGroup() as tasks:
        listener = tasks.create_task(hub.run_listener())
        yield hub
        listener.cancel()
