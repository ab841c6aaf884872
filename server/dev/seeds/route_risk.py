"""Hazards computed from real crashes, and invented road conditions. Credits: data/README.md."""

import csv
from datetime import UTC, datetime, timedelta
from pathlib import Path

from sqlmodel.ext.asyncio.session import AsyncSession

from mileward.hazards.models import Hazard
from mileward.road_conditions.geojson import Feature, parse_lines, read_features
from mileward.road_conditions.store import SegmentReport, store_reports

DATA_DIRECTORY = Path(__file__).parent / "data"


def read_hazards() -> list[Hazard]:
    with (DATA_DIRECTORY / "hazards.csv").open(encoding="utf-8", newline="") as file:
        return [
            Hazard.model_validate({column: value or None for column, value in row.items()})
            for row in csv.DictReader(file)
        ]


def build_report(feature: Feature) -> SegmentReport:
    properties = feature.properties or {}
    return SegmentReport(
        segment_id=f"demo:{feature.id}",
        road_name=properties["roadName"],
        condition=properties["condition"],
        updated_at=datetime.now(UTC) - timedelta(minutes=properties["ageMinutes"]),
        geometry=parse_lines(feature.geometry),
    )


async def seed_hazards(session: AsyncSession) -> None:
    session.add_all(read_hazards())


async def seed_road_conditions(session: AsyncSession) -> None:
    features = read_features(DATA_DIRECTORY / "road_conditions.geojson")
    await store_reports(session, [build_report(feature) for feature in features])
