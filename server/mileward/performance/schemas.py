from collections import Counter
from datetime import date
from uuid import UUID

from pydantic import Field, field_validator

from mileward.events.days import Day
from mileward.schemas import ApiModel

MAX_DAY_COUNT = 366


class DailyScoreRequest(ApiModel):
    date: Day
    score: float = Field(ge=0, le=100)
    event_count: int | None = Field(
        default=None, ge=0, le=100_000, description="Default: the number of events on that day."
    )


class DailyScoresRequest(ApiModel):
    scores: list[DailyScoreRequest] = Field(min_length=1, max_length=MAX_DAY_COUNT)

    @field_validator("scores")
    @classmethod
    def reject_repeated_dates(cls, scores: list[DailyScoreRequest]) -> list[DailyScoreRequest]:
        [(day, count)] = Counter(score.date for score in scores).most_common(1)
        if count > 1:
            raise ValueError(f"date {day} appears {count} times")
        return scores


class DailyScoreResponse(ApiModel):
    driver_id: UUID
    date: date
    score: float
    event_count: int


class BehaviourStat(ApiModel):
    driver_id: UUID
    behaviour: str
    window_start: date = Field(description="The Sunday that starts the week.")
    count: int
    total_duration_sec: float


class BehaviourStatsResponse(ApiModel):
    first_day: date = Field(serialization_alias="from")
    last_day: date = Field(serialization_alias="to")
    stats: list[BehaviourStat] = Field(description="A week without events has no item.")
