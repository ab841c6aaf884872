from typing import Literal

from pydantic import Field

from mileward.batches import Batch, ClientRecord
from mileward.schemas import Instant, Text


class FeedbackRecord(ClientRecord):
    feature: Literal["route_risk", "road_conditions"]
    rating: int = Field(ge=1, le=5)
    text: Text = Field(max_length=2000)
    created_at: Instant


class FeedbackBatch(Batch[FeedbackRecord]):
    pass
