"""Turns a feed's features into `SegmentReport`s and a report of the skipped ones."""

import re
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from pathlib import Path
from zoneinfo import ZoneInfo

from pydantic import TypeAdapter

from mileward.importing.report import FileReport, ImportInputError, SkippedRecordError
from mileward.importing.text import clean_code, normalize_name
from mileward.road_conditions.geojson import Feature, parse_lines, read_features
from mileward.road_conditions.models import Condition
from mileward.road_conditions.store import SegmentReport

# A report dated further ahead would stay fresh and block the real reports that follow it.
MAX_CLOCK_SKEW = timedelta(minutes=10)
# Compact dates such as 20240113 also parse as Unix time, but in the 1970s.
MIN_YEAR = 2000
# Of two reports with the same time, the later entry wins: an unknown value is never shown as dry.
CONDITION_PRECEDENCE = ("dry", None, "wet", "snow", "ice")
DATETIME_ADAPTER = TypeAdapter(datetime)


@dataclass(frozen=True)
class FeedFormat:
    segment_id_prefix: str
    id_property: str | None
    road_name_property: str
    condition_property: str
    updated_at_property: str
    default_updated_at: str | None
    date_format: str | None
    timezone: ZoneInfo | None
    conditions_by_wording: dict[str, Condition]


def parse_timestamp(text: str, feed_format: FeedFormat) -> datetime:
    try:
        if feed_format.date_format:
            timestamp = datetime.strptime(text, feed_format.date_format)  # noqa: DTZ007
        else:
            timestamp = DATETIME_ADAPTER.validate_python(text)
    except (ValueError, re.error):
        timestamp = None
    if timestamp is None or timestamp.year < MIN_YEAR:
        expected_format = feed_format.date_format or "ISO 8601 or Unix time"
        raise ImportInputError(
            f"cannot read the time {text!r} as {expected_format}. "
            "Pass its --date-format, for example '%m/%d/%Y %H:%M'"
        )
    if timestamp.tzinfo:
        return timestamp
    if feed_format.timezone is None:
        raise ImportInputError(
            f"the time {text!r} has no UTC offset. Pass --timezone, for example America/Denver"
        )
    return timestamp.replace(tzinfo=feed_format.timezone)


class FeatureProperties:
    """A feature's properties, looked up without regard to the case or punctuation of names."""

    def __init__(self, feature: Feature) -> None:
        properties = {"id": feature.id} | (feature.properties or {})
        self.values = {normalize_name(name): value for name, value in properties.items()}

    def get_text(self, name: str) -> str:
        value = self.values.get(normalize_name(name))
        return "" if value is None else clean_code(str(value))


def parse_feature(feature: Feature, feed_format: FeedFormat) -> tuple[SegmentReport, str]:
    """Return the feature's report and the feed's wording of its condition."""
    properties = FeatureProperties(feature)
    lines = parse_lines(feature.geometry)
    if not lines:
        raise SkippedRecordError("geometry is not a line")

    id_properties = [feed_format.id_property] if feed_format.id_property else ["segmentId", "id"]
    feature_id = next(filter(None, map(properties.get_text, id_properties)), None)
    if not feature_id:
        raise SkippedRecordError(f"no {' or '.join(map(repr, id_properties))} (--id-property)")

    time_property = feed_format.updated_at_property
    time_text = properties.get_text(time_property) or feed_format.default_updated_at
    if not time_text:
        raise SkippedRecordError(f"no {time_property!r} (--updated-at-property or --updated-at)")
    updated_at = parse_timestamp(time_text, feed_format)
    if updated_at > datetime.now(UTC) + MAX_CLOCK_SKEW:
        raise SkippedRecordError("time is in the future")

    wording = properties.get_text(feed_format.condition_property)
    report = SegmentReport(
        segment_id=feed_format.segment_id_prefix + feature_id,
        road_name=properties.get_text(feed_format.road_name_property) or None,
        condition=feed_format.conditions_by_wording.get(wording.casefold()),
        updated_at=updated_at,
        geometry=lines,
    )
    return report, wording


def get_precedence(report: SegmentReport) -> tuple[datetime, int]:
    return report.updated_at, CONDITION_PRECEDENCE.index(report.condition)


def read_feed(path: Path, feed_format: FeedFormat) -> tuple[list[SegmentReport], FileReport]:
    """Return the newest report of each segment, including those with an unmapped condition."""
    file_report = FileReport(path)
    reports_by_id: dict[str, SegmentReport] = {}
    for feature_number, feature in enumerate(read_features(path), start=1):
        location = f"feature {feature_number}"
        try:
            report, wording = parse_feature(feature, feed_format)
        except SkippedRecordError as skip:
            file_report.record_skip(str(skip), location)
            continue
        except ImportInputError as error:
            raise ImportInputError(f"{path}: {location}: {error}") from None

        previous = reports_by_id.get(report.segment_id)
        reports_by_id[report.segment_id] = max(previous or report, report, key=get_precedence)
        if not wording:
            reason = f"no {feed_format.condition_property!r} (--condition-property)"
            file_report.record_skip(reason, location)
        elif report.condition is None:
            file_report.record_skip(f"unmapped condition {wording!r} (--map)", location)
        elif previous and previous.condition:
            file_report.record_skip("duplicate ID", location)
        else:
            file_report.accepted_count += 1

    if file_report.skip_counts and not file_report.accepted_count:
        raise ImportInputError(f"{path}: no usable feature: {file_report.describe_skips()}")
    reports = list(reports_by_id.values())
    if reports and not any(report.road_name for report in reports):
        file_report.warnings.append(f"no {feed_format.road_name_property!r} (--road-name-property)")
    return reports, file_report
