"""Derives hazards from crashes: type, severity, warning distance and precedence."""

from collections import Counter
from collections.abc import Iterable
from statistics import fmean, multimode
from typing import get_args
from uuid import UUID, uuid5

from mileward.hazards.clustering import find_clusters, find_neighbor_pairs
from mileward.hazards.crash_formats import CRASH_TYPES
from mileward.hazards.crash_records import CrashRecord
from mileward.hazards.models import CrashSource, Hazard, Severity

HIGHWAY_RADIUS_M = 500
STREET_RADIUS_M = 250
COORDINATE_DECIMALS = 5
HAZARD_ID_NAMESPACE = UUID("6f0c1f0e-5d0b-4c58-9a53-3f1f6f7b8a21")


def choose_type(crashes: list[CrashRecord]) -> str:
    type_counts = Counter(name for crash in crashes for name in crash.types)
    return next((name for name in CRASH_TYPES if type_counts[name] > len(crashes) / 2), "general")


def grade_severity(source: CrashSource, crash_count: int) -> Severity:
    if crash_count >= source.high_threshold:
        return "high"
    return "med" if crash_count >= source.med_threshold else "low"


def build_hazard(source: CrashSource, crashes: list[CrashRecord]) -> Hazard:
    years = [crash.year for crash in crashes if crash.year]
    road_names = [crash.road_name for crash in crashes if crash.road_name]
    is_highway = sum(crash.is_highway for crash in crashes) >= len(crashes) / 2
    # The earliest crash determines the ID, so the ID also survives the import of a later year.
    first_crash = min(crashes, key=lambda crash: (crash.year or 0, crash.record_id))
    return Hazard(
        id=uuid5(HAZARD_ID_NAMESPACE, f"{source.name}:{first_crash.record_id}"),
        source_name=source.name,
        lat=round(fmean(crash.lat for crash in crashes), COORDINATE_DECIMALS),
        lon=round(fmean(crash.lon for crash in crashes), COORDINATE_DECIMALS),
        type=choose_type(crashes),
        severity=grade_severity(source, len(crashes)),
        crash_count=len(crashes),
        active=True,
        radius_m=HIGHWAY_RADIUS_M if is_highway else STREET_RADIUS_M,
        road_name=min(multimode(road_names), default=None),
        first_year=min(years, default=None),
        last_year=max(years, default=None),
    )


def build_hazards(source: CrashSource, crashes: list[CrashRecord]) -> list[Hazard]:
    clusters = find_clusters([(crash.lat, crash.lon) for crash in crashes], source.low_threshold)
    return [build_hazard(source, [crashes[index] for index in cluster]) for cluster in clusters]


def find_superseded_ids(hazards: Iterable[Hazard]) -> set[UUID]:
    """Return the hazards that overlap a more severe, or else larger, one of another source."""
    severities = get_args(Severity)
    ranked_hazards = sorted(
        hazards,
        key=lambda hazard: (severities.index(hazard.severity), hazard.crash_count, hazard.id),
        reverse=True,
    )
    positions = [(hazard.lat, hazard.lon) for hazard in ranked_hazards]
    superseded_ids: set[UUID] = set()
    for higher_index, lower_index in find_neighbor_pairs(positions):
        higher, lower = ranked_hazards[higher_index], ranked_hazards[lower_index]
        if higher.source_name != lower.source_name and higher.id not in superseded_ids:
            superseded_ids.add(lower.id)
    return superseded_ids
