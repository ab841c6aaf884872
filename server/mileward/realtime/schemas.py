from typing import Literal
from uuid import UUID

from pydantic import Field

from mileward.schemas import ApiModel

Topic = Literal[
    "driver", "flags", "vehicles", "logs", "transfers", "inspections", "events", "scores"
]


class PushNotification(ApiModel):
    title: str
    body: str
    event_id: UUID


class LiveUpdate(ApiModel):
    """Tells the app which data to fetch again."""

    topic: Topic
    notification: PushNotification | None = None


class AddressedUpdate(ApiModel):
    """The NOTIFY payload. With neither `driver_id` nor `fleet_id`, it addresses every driver."""

    driver_id: UUID | None = None
    fleet_id: UUID | None = None
    update: LiveUpdate


class SocketCredentials(ApiModel):
    """The client's first and only message."""

    token: str = Field(max_length=1000)


class SocketMessage(ApiModel):
    """`ready` says that updates flow from now on, so the client must refetch what it missed."""

    type: Literal["ready", "heartbeat", "update"]
    update: LiveUpdate | None = None
