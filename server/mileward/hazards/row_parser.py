"""Turns one row of a crash file into a `CrashRecord`."""

from collections import Counter
from collections.abc import Sequence
from datetime import date
from functools import lru_cache

from mileward.bounding_box import BoundingBox
from mileward.hazards.crash_formats import CrashFormat
from mileward.hazards.crash_records import CrashRecord
from mileward.hazards.crash_values import (
    parse_coordinate,
    parse_crash_date,
    parse_id,
    parse_road_name,
    reject_ambiguous_day_and_month,
)
from mileward.importing.report import SkippedRecordError

# FARS codes an unknown position as the longitude 777.7777, 888.8888 or 999.9999.
MIN_SENTINEL_LONGITUDE = 777
MAX_SENTINEL_LONGITUDE = 1000


def describe_out_of_bounds(bounds: BoundingBox, lat: float, lon: float) -> str:
    if bounds.contains_position(lon, lat):
        return "out of bounds (latitude and longitude are swapped)"
    if bounds.contains_position(lat, -lon):
        return "out of bounds (longitude has the wrong sign)"
    return "out of bounds"


class RowParser:
    """Parses the rows of one file."""

    def __init__(self, crash_format: CrashFormat, bounds: BoundingBox) -> None:
        self.crash_format = crash_format
        self.bounds = bounds
        self.rule_columns = crash_format.list_rule_columns()
        self.occurrence_counts: Counter[str] = Counter()
        # A file repeats a few thousand combinations of codes.
        self.classify_codes = lru_cache(maxsize=16384)(self.apply_rules)

    def apply_rules(self, *codes: str) -> tuple[bool, Sequence[str]]:
        """Return `is_highway` and `types` for the values of `rule_columns`."""
        row = dict(zip(self.rule_columns, codes, strict=True))
        highway_rules, type_rules = self.crash_format.highway_rules, self.crash_format.type_rules
        # An unknown road class gets the longer warning distance.
        is_highway = not highway_rules or any(rule.matches_row(row) for rule in highway_rules)
        return is_highway, sorted({name for name, rule in type_rules if rule.matches_row(row)})

    def parse_position(self, row: dict[str, str]) -> tuple[float, float]:
        try:
            lat = parse_coordinate(row[self.crash_format.latitude_column])
            lon = parse_coordinate(row[self.crash_format.longitude_column])
        except ValueError:
            raise SkippedRecordError("position not in decimal degrees") from None
        if lat is None or lon is None:
            raise SkippedRecordError("missing position")
        if MIN_SENTINEL_LONGITUDE <= abs(lon) <= MAX_SENTINEL_LONGITUDE:
            raise SkippedRecordError("unknown-position sentinel")
        if lat == 0 and lon == 0:
            raise SkippedRecordError("position 0/0")
        if not self.bounds.contains_position(lat, lon):
            raise SkippedRecordError(describe_out_of_bounds(self.bounds, lat, lon))
        return lat, lon

    def parse_date(self, row: dict[str, str]) -> date | None:
        if not self.crash_format.date_column:
            return None
        value = row[self.crash_format.date_column]
        # Hazards use only the year, but without an ID column the whole date identifies a crash.
        if not (self.crash_format.id_columns or self.crash_format.date_format):
            reject_ambiguous_day_and_month(value)
        return parse_crash_date(value, self.crash_format.date_format)

    def derive_record_id(self, crash_date: date | None, lat: float, lon: float) -> str:
        key = f"{crash_date}:{lat:.5f}:{lon:.5f}"
        # The counter keeps two crashes of one day at one intersection distinct.
        self.occurrence_counts[key] += 1
        return f"{key}:{self.occurrence_counts[key]}"

    def parse_record_id(self, row: dict[str, str]) -> str:
        id_parts = [parse_id(row[column]) for column in self.crash_format.id_columns]
        if not all(id_parts):
            raise SkippedRecordError("missing ID")
        return ":".join(id_parts)

    def parse_row(self, row: dict[str, str]) -> CrashRecord:
        crash_format = self.crash_format
        for rule in crash_format.row_filters:
            if not rule.matches_row(row):
                raise SkippedRecordError("excluded by --where")
        lat, lon = self.parse_position(row)
        crash_date = self.parse_date(row)
        if crash_format.id_columns:
            record_id = self.parse_record_id(row)
        else:
            record_id = self.derive_record_id(crash_date, lat, lon)
        year = crash_date.year if crash_date else None
        road_column = crash_format.road_column
        road_name = parse_road_name(row[road_column]) if road_column else None
        is_highway, types = self.classify_codes(*[row[column] for column in self.rule_columns])
        return CrashRecord(record_id, lat, lon, year, road_name, is_highway, types)
