"""How the columns of a crash file map to a crash: the FARS layout, or one given by options."""

import fnmatch
import re
from dataclasses import dataclass, field

from mileward.hazards.crash_values import parse_code
from mileward.importing.report import ImportInputError

# In order of precedence: a hazard takes the first type that most of its crashes have.
CRASH_TYPES = (
    "rail_crossing",
    "pedestrian",
    "ramp",
    "intersection",
    "rear_end",
    "head_on",
    "sideswipe",
    "road_departure",
)


@dataclass(frozen=True)
class ColumnRule:
    column: str
    pattern: re.Pattern[str]

    def matches_row(self, row: dict[str, str]) -> bool:
        return self.pattern.match(parse_code(row[self.column])) is not None


def parse_column_rule(text: str) -> ColumnRule:
    """Parse `COLUMN=VALUE[,VALUE...]`. Values ignore case and can contain the wildcard `*`."""
    column, separator, values = text.partition("=")
    if not (column and separator):
        raise ImportInputError(f"Expected COLUMN=VALUE[,VALUE...], got {text!r}")
    pattern = "|".join(fnmatch.translate(parse_code(value)) for value in values.split(","))
    return ColumnRule(column, re.compile(pattern, re.IGNORECASE))


def parse_type_rule(text: str) -> tuple[str, ColumnRule]:
    """Parse `TYPE:COLUMN=VALUE[,VALUE...]`."""
    crash_type, _, rule = text.partition(":")
    if crash_type not in CRASH_TYPES:
        raise ImportInputError(
            f"--type must start with one of {', '.join(CRASH_TYPES)} and a colon, got {text!r}"
        )
    return crash_type, parse_column_rule(rule)


@dataclass(frozen=True)
class CrashFormat:
    latitude_column: str = "latitude"
    longitude_column: str = "longitude"
    id_columns: list[str] = field(default_factory=list)
    date_column: str | None = None
    date_format: str | None = None
    road_column: str | None = None
    row_filters: list[ColumnRule] = field(default_factory=list)
    highway_rules: list[ColumnRule] = field(default_factory=list)
    type_rules: list[tuple[str, ColumnRule]] = field(default_factory=list)
    is_fars: bool = False

    def list_rule_columns(self) -> list[str]:
        rules = self.highway_rules + [rule for _, rule in self.type_rules]
        return list(dict.fromkeys(rule.column for rule in rules))

    def list_attribute_columns(self) -> list[str]:
        return [name for name in (self.road_column, *self.list_rule_columns()) if name]

    def list_required_columns(self) -> list[str]:
        names = [self.latitude_column, self.longitude_column, *self.id_columns, self.date_column]
        names += [rule.column for rule in self.row_filters]
        # The attribute columns of FARS differ between years.
        if not self.is_fars:
            names += self.list_attribute_columns()
        return [name for name in dict.fromkeys(names) if name]


FARS_SOURCE_NAME = "fars"
FARS_FORMAT = CrashFormat(
    latitude_column="LATITUDE",
    longitude_column="LONGITUD",
    # ST_CASE is unique within a year only.
    id_columns=["YEAR", "ST_CASE"],
    date_column="YEAR",
    date_format="%Y",
    road_column="TWAY_ID",
    highway_rules=[
        parse_column_rule("FUNC_SYS=1,2"),  # Interstate or other freeway, from 2015
        parse_column_rule("RUR_URB=1"),  # Rural, from 2015
        parse_column_rule("ROAD_FNC=1,2,3,4,5,6,9,11,12"),  # Rural or urban freeway, to 2014
    ],
    type_rules=[
        parse_type_rule("rail_crossing:RELJCT2=6"),
        parse_type_rule("pedestrian:HARM_EV=8,9,15"),  # Includes cyclists
        parse_type_rule("ramp:RELJCT2=5,17,20"),
        parse_type_rule("intersection:RELJCT2=2,3"),
        parse_type_rule("rear_end:MAN_COLL=1"),
        parse_type_rule("head_on:MAN_COLL=2"),
        parse_type_rule("sideswipe:MAN_COLL=7"),
        parse_type_rule("road_departure:HARM_EV=1"),  # Rollover
        parse_type_rule("road_departure:REL_ROAD=3,4,5,6,8,10"),
    ],
    is_fars=True,
)
