"""Reads named columns from CSV text as agencies and spreadsheets export it."""

import csv
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from mileward.importing.report import ImportInputError
from mileward.importing.text import normalize_name

DELIMITERS = ",;\t|"
MAX_HEADER_LINE_NUMBER = 50


class MissingColumnsError(ImportInputError):
    pass


@dataclass(frozen=True)
class Header:
    line_number: int
    delimiter: str
    normalized_names: list[str]

    def has_column(self, column: str) -> bool:
        return normalize_name(column) in self.normalized_names

    def get_column_index(self, column: str) -> int:
        name = normalize_name(column)
        if self.normalized_names.count(name) > 1:
            raise ImportInputError(f"line {self.line_number}: column {column!r} occurs twice")
        return self.normalized_names.index(name)


def read_header(lines: Iterator[str], required_columns: list[str]) -> Header:
    """Consume `lines` up to the first one that names all `required_columns`."""
    fewest_missing_columns = required_columns
    line_number = 0
    for line_number, line in enumerate(islice(lines, MAX_HEADER_LINE_NUMBER), start=1):
        if "\x00" in line:
            raise ImportInputError(
                f"line {line_number} contains NUL bytes. Save a workbook as CSV, or pass "
                "--encoding utf-16-le for UTF-16 text without a byte order mark"
            )
        for delimiter in DELIMITERS:
            names = next(csv.reader([line], delimiter=delimiter, skipinitialspace=True))
            header = Header(line_number, delimiter, [normalize_name(name) for name in names])
            missing_columns = [name for name in required_columns if not header.has_column(name)]
            if not missing_columns:
                return header
            fewest_missing_columns = min(fewest_missing_columns, missing_columns, key=len)
    if line_number == 0:
        raise ImportInputError("the file is empty")
    raise MissingColumnsError(
        f"the header has no column {', '.join(map(repr, fewest_missing_columns))}"
    )


def read_rows(
    lines: Iterator[str], header: Header, columns: list[str]
) -> Iterator[tuple[int, dict[str, str]]]:
    """Yield the line number and the values of `columns` for each row that is not blank.

    A line without a delimiter, such as a footnote, is yielded as a row of empty values.
    """
    indexes = {column: header.get_column_index(column) for column in columns}
    field_count = len(header.normalized_names)
    reader = csv.reader(lines, delimiter=header.delimiter, skipinitialspace=True, strict=True)
    try:
        for fields in reader:
            if not any(map(str.strip, fields)):
                continue
            if len(fields) == 1:
                fields = [""] * field_count
            # Such a row is truncated or has an unquoted delimiter, which shifts its values.
            if len(fields) != field_count:
                raise csv.Error(f"expected {field_count} fields, got {len(fields)}")
            row = {column: fields[index] for column, index in indexes.items()}
            yield header.line_number + reader.line_num, row
    except csv.Error as error:
        line_number = header.line_number + reader.line_num
        raise ImportInputError(f"line {line_number}: invalid CSV: {error}") from None
