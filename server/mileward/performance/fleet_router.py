from fastapi import APIRouter
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete

from mileward.dependencies import SessionDep
from mileward.events.days import Day
from mileward.fleets.dependencies import FleetDriver
from mileward.performance.models import DailyScore
from mileward.performance.schemas import DailyScoresRequest
from mileward.realtime.publisher import publish_update
from mileward.realtime.schemas import LiveUpdate

router = APIRouter(prefix="/fleet/drivers/{driver_external_id}", tags=["performance"])


@router.put("/scores", status_code=204)
async def upsert_scores(body: DailyScoresRequest, session: SessionDep, driver: FleetDriver) -> None:
    """Insert or replace the scores of the given days. Other days are unchanged."""
    # Concurrent requests lock their rows in the same order, which rules out a deadlock.
    scores = sorted(body.scores, key=lambda score: score.date)
    statement = insert(DailyScore)
    statement = statement.on_conflict_do_update(
        index_elements=["driver_id", "date"],
        set_={"score": statement.excluded.score, "event_count": statement.excluded.event_count},
    )
    rows = [score.model_dump() | {"driver_id": driver.id} for score in scores]
    connection = await session.connection()
    await connection.execute(statement, rows)
    await publish_update(session, driver.id, LiveUpdate(topic="scores"))


@router.delete("/scores/{date}", status_code=204)
async def delete_score(date: Day, session: SessionDep, driver: FleetDriver) -> None:
    """Turn the day into a gap again. A day without a score is no error."""
    await session.exec(
        delete(DailyScore).where(
            col(DailyScore.driver_id) == driver.id, col(DailyScore.date) == date
        )
    )
    await publish_update(session, driver.id, LiveUpdate(topic="scores"))
