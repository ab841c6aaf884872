"""Parsers for the coordinates, dates, IDs and road names of crash files."""

import re
from datetime import UTC, date, datetime
from functools import lru_cache

from dateutil import parser as date_parser

from mileward.importing.report import ImportInputError
from mileward.importing.text import clean_code, clean_text

MIN_YEAR = 1900
# dateutil takes absent fields from this default, so a date without a year fails the range check.
DEFAULT_DATE = datetime(1, 1, 1, tzinfo=UTC)
TIME_OF_DAY = re.compile(r"[T ]\d\d?:\d\d(:[\d.]+)? ?([AP]M)? ?(Z|[+-][\d:]+)?", re.IGNORECASE)
AMBIGUOUS_DAY_AND_MONTH = re.compile(r"0?([1-9]|1[0-2])[/.-]0?(?!\1[/.-])([1-9]|1[0-2])[/.-]")
HOUR_DIRECTIVE = re.compile(r"%[HIXc]")
# Nearly every value has one of these two forms, which need no cleaning.
PLAIN_DECIMAL = re.compile(r"-?[0-9]{1,3}\.[0-9]{1,20}")
PLAIN_INTEGER = re.compile(r"[1-9][0-9]{0,19}")
ACCOUNTING_NEGATIVE = re.compile(r"^\((.+)\)$|^(.+)-$")
GROUPED_INTEGER = re.compile(r"\d{1,3}([,. '])\d{3}(\1\d{3})*([.,]0{1,2})?")
EXPONENT_NOTATION = re.compile(r"\d([.,]\d+)?E\+\d+", re.IGNORECASE)
TRAVEL_DIRECTION = re.compile(r" \(?([NSEW]/?B|(NORTH|SOUTH|EAST|WEST)BOUND)\)?(?= |$)")
UNKNOWN_ROAD_NAME = re.compile(r"UNKNOWN|NOT REPORTED|9{5,}|")
SPACED_ROUTE_PREFIX = re.compile(r"^([A-Z]{1,2}-) ")
# FARS prefixes a named street with its route class, as in MU-UNION ST or CR-66TH ST.
STREET_NAME_PREFIX = re.compile(r"^(CR|CS|MU|SR|TS|US)-(?=[A-Z]{3}|[A-Z]+ \S|\d+(ST|ND|RD|TH)\b)")
ROAD_NAME_WORD = re.compile(r"\b(?![A-Z]{2}-\d)([^\W\d]{2,}('S)?|\d+(ST|ND|RD|TH))\b")
ROAD_NAME_ACRONYMS = frozenset({"US", "SR", "CR", "SH", "IH", "FM", "HOV", "NE", "NW", "SE", "SW"})


@lru_cache(maxsize=4096)
def parse_code(value: str) -> str:
    """Clean an ID, a year or a category. Spreadsheets write the integer 10001 as 10,001."""
    text = clean_text(value)
    grouped_integer = GROUPED_INTEGER.fullmatch(text)
    return clean_code(text.replace(grouped_integer[1], "") if grouped_integer else text)


def parse_coordinate(value: str) -> float | None:
    """Parse decimal degrees. Return None for a missing value; raise ValueError for other text."""
    if PLAIN_DECIMAL.fullmatch(value):
        return float(value)
    text = ACCOUNTING_NEGATIVE.sub(r"-\1\2", clean_text(value).replace("\N{MINUS SIGN}", "-"))
    # Degrees stay below 1,000, so a comma can only be a decimal separator.
    return float(text.replace(",", ".")) if text else None


@lru_cache(maxsize=16384)
def parse_calendar_date(text: str, date_format: str | None) -> date:
    if date_format:
        return datetime.strptime(text, date_format).replace(tzinfo=UTC).date()
    year_last, year_first = (
        date_parser.parse(text, default=DEFAULT_DATE, ignoretz=True, yearfirst=is_year_first)
        for is_year_first in (False, True)
    )
    if year_last.year != year_first.year:
        raise ValueError(f"the year is ambiguous: {year_last.year} or {year_first.year}")
    return year_last.date()


@lru_cache(maxsize=16384)
def parse_crash_date(value: str, date_format: str | None) -> date | None:
    """Parse a date whose year is certain. Its day and month can be swapped."""
    text = parse_code(value)
    if not text:
        return None
    try:
        # Without the time of day, the rows of one day share a cache entry.
        has_time_format = HOUR_DIRECTIVE.search(date_format or "")
        date_text = text if has_time_format else TIME_OF_DAY.sub(" ", text).strip()
        crash_date = parse_calendar_date(date_text, date_format)
        if not MIN_YEAR <= crash_date.year <= datetime.now(UTC).year:
            raise ValueError(f"expected a year from {MIN_YEAR} to the current year")
    except (ValueError, OverflowError, re.error) as error:
        hint = "" if date_format else ". Pass --date-format, for example %m/%d/%y"
        raise ImportInputError(f"cannot read the date {text!r} ({error}){hint}") from None
    return crash_date


def reject_ambiguous_day_and_month(value: str) -> None:
    if AMBIGUOUS_DAY_AND_MONTH.match(value.strip()):
        raise ImportInputError(
            f"the order of day and month in {value!r} is ambiguous. "
            "Pass --id-column, or --date-format, for example %m/%d/%Y"
        )


def parse_id(value: str) -> str:
    if PLAIN_INTEGER.fullmatch(value):
        return value
    text = parse_code(value)
    if EXPONENT_NOTATION.fullmatch(text):
        raise ImportInputError(
            f"the ID {text!r} is in exponent notation, which drops digits. Export it as text"
        )
    # Spreadsheets drop the leading zeros of a number.
    return (text.lstrip("0") or "0") if text.isdecimal() else text


@lru_cache(maxsize=131_072)
def parse_road_name(value: str) -> str | None:
    """Return the name in title case and without a direction, since a hazard covers both."""
    name = TRAVEL_DIRECTION.sub("", clean_text(value).upper())
    name = STREET_NAME_PREFIX.sub("", SPACED_ROUTE_PREFIX.sub(r"\1", name))
    if UNKNOWN_ROAD_NAME.fullmatch(name):
        return None
    return ROAD_NAME_WORD.sub(
        lambda word: word[0] if word[0] in ROAD_NAME_ACRONYMS else word[0].capitalize(), name
    )
