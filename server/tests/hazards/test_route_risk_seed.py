import asyncio
from datetime import UTC, datetime, timedelta

import pytest
from sqlmodel import func, select, update

from dev.seeds.route_risk import seed_hazards, seed_road_conditions
from mileward.database import create_unpooled_engine, open_session
from mileward.road_conditions.models import RoadCondition

SAN_JOSE = {"bbox": "-122.12,37.23,-121.78,37.47"}


@pytest.fixture
def run_seed(settings, session):
    async def run_in_session(seed):
        async with open_session(create_unpooled_engine(settings)) as async_session:
            await seed(async_session)

    return lambda seed: asyncio.run(run_in_session(seed))


def test_san_jose_has_hazards_of_every_severity(run_seed, client, driver_headers):
    run_seed(seed_hazards)

    hazards = client.get("/hazards", params=SAN_JOSE, headers=driver_headers).json()["hazards"]
    assert {hazard["severity"] for hazard in hazards} == {"low", "med", "high"}


def test_san_jose_has_every_road_condition(run_seed, client, driver_headers):
    run_seed(seed_road_conditions)

    page = client.get("/road-conditions", params=SAN_JOSE, headers=driver_headers).json()
    assert {segment["condition"] for segment in page["segments"]} == {"dry", "wet", "snow", "ice"}


def test_seeding_again_renews_last_weeks_road_conditions(run_seed, session):
    last_week = datetime.now(UTC) - timedelta(weeks=1)
    run_seed(seed_road_conditions)
    session.exec(update(RoadCondition).values(updated_at=last_week))
    session.commit()

    run_seed(seed_road_conditions)

    assert session.scalar(select(func.min(RoadCondition.updated_at))) > last_week
