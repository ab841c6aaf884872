"""Turns crash files into `CrashRecord`s and a report of the skipped rows."""

import csv
import zlib
from collections.abc import Iterator
from dataclasses import dataclass, field, replace
from pathlib import Path
from typing import BinaryIO
from zipfile import BadZipFile

from mileward.bounding_box import BoundingBox
from mileward.hazards.crash_files import open_as_text
from mileward.hazards.crash_formats import CrashFormat
from mileward.hazards.crash_records import CrashRecord, reject_reused_id
from mileward.hazards.csv_table import Header, MissingColumnsError, read_header, read_rows
from mileward.hazards.row_parser import RowParser
from mileward.importing.report import FileReport, ImportInputError, SkippedRecordError

# Two decimals put crashes on a 1 km grid, whose points would cluster into hazards off the road.
COARSE_DECIMAL_COUNT = 2
MIN_PRECISION_SAMPLE_SIZE = 20
FILE_ERRORS = (UnicodeError, OSError, EOFError, BadZipFile, zlib.error, csv.Error)


def restrict_format(crash_format: CrashFormat, header: Header) -> CrashFormat:
    """Drop the attribute columns that `header` lacks."""
    road_column = crash_format.road_column
    return replace(
        crash_format,
        road_column=road_column if road_column and header.has_column(road_column) else None,
        highway_rules=[
            rule for rule in crash_format.highway_rules if header.has_column(rule.column)
        ],
        type_rules=[
            (name, rule) for name, rule in crash_format.type_rules if header.has_column(rule.column)
        ],
    )


def list_absent_columns(crash_format: CrashFormat, file_format: CrashFormat) -> list[str]:
    columns = set(crash_format.list_attribute_columns()) - set(file_format.list_attribute_columns())
    # The road class columns are alternatives: no FARS year has all of them.
    if file_format.highway_rules:
        columns -= {rule.column for rule in crash_format.highway_rules}
    return sorted(columns)


def reject_rounded_positions(crashes: list[CrashRecord]) -> None:
    coordinates = (value for crash in crashes for value in (crash.lat, crash.lon))
    if any(value != round(value, COARSE_DECIMAL_COUNT) for value in coordinates):
        return
    if len({(crash.lat, crash.lon) for crash in crashes}) >= MIN_PRECISION_SAMPLE_SIZE:
        raise ImportInputError(
            f"every position is rounded to {COARSE_DECIMAL_COUNT} decimals or fewer, which is "
            "about 1 km. Export the coordinates with all their digits"
        )


@dataclass
class CrashReader:
    """Collects the crashes of one source's files. Of rows that share an ID, the last is kept."""

    crash_format: CrashFormat
    bounds: BoundingBox
    encoding: str | None
    crashes_by_id: dict[str, CrashRecord] = field(default_factory=dict)

    def read_file(self, path: Path, file: BinaryIO) -> FileReport:
        report = FileReport(path)
        try:
            with open_as_text(file, self.encoding) as lines:
                self.read_lines(lines, report)
        except MissingColumnsError as error:
            hint = "Check the options that name columns"
            if self.crash_format.is_fars:
                hint = "For a file other than a FARS accident file, pass --source and its columns"
            raise ImportInputError(f"{path}: {error}. {hint}") from None
        except (ImportInputError, *FILE_ERRORS) as error:
            raise ImportInputError(f"{path}: {error}") from None
        return report

    def read_lines(self, lines: Iterator[str], report: FileReport) -> None:
        header = read_header(lines, self.crash_format.list_required_columns())
        file_format = restrict_format(self.crash_format, header)
        if absent_columns := list_absent_columns(self.crash_format, file_format):
            report.warnings.append(
                f"no column {', '.join(absent_columns)}, so crash attributes are incomplete"
            )
        parser = RowParser(file_format, self.bounds)
        columns = file_format.list_required_columns() + file_format.list_attribute_columns()
        crashes = []
        for line_number, row in read_rows(lines, header, columns):
            try:
                crash = parser.parse_row(row)
                crashes.append(crash)
                self.add_crash(crash)
                report.accepted_count += 1
            except SkippedRecordError as skip:
                lat, lon = row[file_format.latitude_column], row[file_format.longitude_column]
                report.record_skip(str(skip), f"line {line_number}, position {lat!r}, {lon!r}")
            except ImportInputError as error:
                raise ImportInputError(f"line {line_number}: {error}") from None
        if not crashes:
            cause = report.describe_skips() or "there is only a header"
            raise ImportInputError(f"no usable row: {cause}")
        reject_rounded_positions(crashes)

    def add_crash(self, crash: CrashRecord) -> None:
        previous = self.crashes_by_id.get(crash.record_id)
        self.crashes_by_id[crash.record_id] = crash
        if previous:
            reject_reused_id(previous, crash)
            raise SkippedRecordError("duplicate ID")
