"""The live update socket. The token is the first message, so it never appears in a URL."""

import asyncio
from contextlib import suppress

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from mileward.auth.dependencies import get_current_driver
from mileward.auth.tokens import load_auth_session
from mileward.database import open_session
from mileward.errors import UnauthorizedError
from mileward.fleets.models import Driver
from mileward.realtime.hub import UpdateHub
from mileward.realtime.schemas import SocketCredentials, SocketMessage

CREDENTIALS_TIMEOUT_SEC = 10
HEARTBEAT_INTERVAL_SEC = 30
UNAUTHORIZED_CLOSE_CODE = 4401

router = APIRouter(tags=["realtime"])


@router.websocket("/ws")
async def stream_updates(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        token = await receive_token(websocket)
        if token is None:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)
            return
        async with anyio.create_task_group() as tasks:
            tasks.start_soon(serve_socket, websocket, token)
            # The client sends nothing after its token, so the next event is its disconnection.
            await websocket.receive()
            tasks.cancel_scope.cancel()


async def receive_token(websocket: WebSocket) -> str | None:
    try:
        event = await asyncio.wait_for(websocket.receive(), CREDENTIALS_TIMEOUT_SEC)
        if event["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return SocketCredentials.model_validate_json(event.get("text") or "").token
    except (TimeoutError, ValidationError):
        return None


async def serve_socket(websocket: WebSocket, token: str) -> None:
    with suppress(WebSocketDisconnect):
        try:
            await forward_messages(websocket, token)
        except UnauthorizedError:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)
        except (OperationalError, PoolTimeoutError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def forward_messages(websocket: WebSocket, token: str) -> None:
    hub: UpdateHub = websocket.state.update_hub
    driver = await authenticate_driver(websocket, token)
    with hub.open_subscription(driver.id, driver.fleet_id) as subscription:
        while True:
            message = SocketMessage(type="heartbeat")
            with anyio.move_on_after(HEARTBEAT_INTERVAL_SEC):
                message = await subscription.messages.get()
            if message.update:
                # The token can be revoked while the socket is open.
                await authenticate_driver(websocket, token)
            await websocket.send_text(message.model_dump_json(by_alias=True, exclude_none=True))


async def authenticate_driver(websocket: WebSocket, token: str) -> Driver:
    """Use a short session, so that an open socket holds no database connection."""
    # Cancelling a query in progress would cost the pool its connection.
    with anyio.CancelScope(shield=True):
        async with open_session(websocket.state.engine) as session:
            auth_session = await load_auth_session(session, websocket.state.settings, token)
    return await get_current_driver(auth_session)
