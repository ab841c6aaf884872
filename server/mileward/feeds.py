"""A feed lists rows in the order of a sequence number, and its reader keeps the last one read."""

import json
from collections.abc import Sequence
from uuid import UUID

from fastapi import Response
from pydantic import Field
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from mileward.schemas import ApiModel


class FeedPage(ApiModel):
    last_sequence: int = Field(description="The value of `after` for the next request.")
    has_more: bool


class RawJsonResponse(Response):
    media_type = "application/json"


async def lock_feed(session: AsyncSession, feed_name: str, owner_id: UUID) -> None:
    """Serialize the writers of one feed, until the transaction ends.

    Otherwise a lower sequence number could commit after a reader has passed it.
    """
    lock_key = func.hashtextextended(f"{feed_name}:{owner_id}", 0)
    await session.exec(select(func.pg_advisory_xact_lock(lock_key)))


def build_page_json(items_key: str, rows: Sequence[tuple[int, str]], after: int, limit: int) -> str:
    """Join up to `limit + 1` rows of (sequence, item as JSON) into a `FeedPage`.

    The items were validated on upload, and parsing them again would dominate the request.
    """
    items = ",".join(item_json for _, item_json in rows[:limit])
    last_sequence = max((sequence for sequence, _ in rows[:limit]), default=after)
    has_more = json.dumps(len(rows) > limit)
    return f'{{"{items_key}":[{items}],"lastSequence":{last_sequence},"hasMore":{has_more}}}'
