import re
from datetime import UTC, datetime, timedelta
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, field_validator
from pydantic.alias_generators import to_snake

from mileward.batches import Batch, ClientRecord
from mileward.schemas import ApiModel, Instant, Latitude, Longitude, Text

MAX_BEHAVIOUR_LENGTH = 64
MAX_CLOCK_SKEW = timedelta(minutes=10)


def normalize_behaviour(name: str) -> str:
    """Return `name` in snake_case, so that "Hard Braking" and "hardBraking" count as one."""
    if re.search("[,;]", name):
        raise ValueError("must be one behaviour, without a comma or semicolon")
    behaviour = "_".join(re.findall(r"[^\W_]+", to_snake(name)))
    if not 1 <= len(behaviour) <= MAX_BEHAVIOUR_LENGTH:
        raise ValueError(
            f"a behaviour must have 1 to {MAX_BEHAVIOUR_LENGTH} characters in snake_case, "
            f"got {len(behaviour)}"
        )
    return behaviour


Behaviour = Annotated[
    str, Field(max_length=MAX_BEHAVIOUR_LENGTH), AfterValidator(normalize_behaviour)
]


class EventRequest(ApiModel):
    occurred_at: Instant
    duration_sec: float = Field(ge=0, le=86_400)
    behaviours: list[Behaviour] = Field(min_length=1, max_length=10)
    lat: Latitude
    lon: Longitude
    speed_mph: float = Field(ge=0, le=200)

    @field_validator("occurred_at")
    @classmethod
    def reject_future_instant(cls, occurred_at: datetime) -> datetime:
        if occurred_at > datetime.now(UTC) + MAX_CLOCK_SKEW:
            raise ValueError(f"{occurred_at.isoformat()} is in the future")
        return occurred_at

    @field_validator("behaviours")
    @classmethod
    def remove_duplicates(cls, behaviours: list[str]) -> list[str]:
        return list(dict.fromkeys(behaviours))


class EventCommentResponse(ApiModel):
    id: UUID
    text: str
    created_at: datetime


class FleetEventResponse(ApiModel):
    id: UUID
    occurred_at: datetime
    duration_sec: float
    behaviours: list[str]
    lat: float
    lon: float
    speed_mph: float
    viewed_at: datetime | None
    comments: list[EventCommentResponse]


class EventResponse(FleetEventResponse):
    driver_id: UUID
    video_key: str
    thumb_key: str
    thumbnail_etag: str | None = Field(
        description="Changes when the thumbnail is replaced. With thumbKey it forms a cache key."
    )
    thumbnail_url: str


class EventPage(ApiModel):
    events: list[EventResponse]
    next_cursor: str | None
    new_count: int = Field(description="The driver's unviewed events, whatever the filter.")
    new_event_ids: list[UUID] = Field(
        description="The newest of them, so that the app can subtract its queued viewed marks."
    )


class EventMediaResponse(ApiModel):
    video_url: str
    thumbnail_url: str
    expires_at: datetime


class EventCommentRecord(ClientRecord):
    event_id: UUID
    text: Text = Field(min_length=1, max_length=1000)
    created_at: Instant


class EventCommentBatch(Batch[EventCommentRecord]):
    pass


class FleetEventComment(EventCommentResponse):
    sequence: int
    driver_external_id: str
    event_external_id: str
