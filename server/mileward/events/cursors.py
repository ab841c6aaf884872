"""The opaque keyset cursor of `GET /events`. An insert between two pages shifts no row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from uuid import UUID

from mileward.errors import InvalidInputError
from mileward.events.models import Event
from mileward.schemas import ApiModel, Instant


class Cursor(ApiModel):
    occurred_at: Instant
    id: UUID


def encode_cursor(last_event: Event) -> str:
    return urlsafe_b64encode(Cursor.model_validate(last_event).model_dump_json().encode()).decode()


def decode_cursor(cursor: str) -> Cursor:
    try:
        return Cursor.model_validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidInputError("cursor must be the nextCursor of an earlier page") from None
