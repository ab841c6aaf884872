from collections.abc import Sequence
from typing import NamedTuple

from mileward.importing.report import ImportInputError


class CrashRecord(NamedTuple):
    """A `Crash` row without ORM state, since an import holds a whole source in memory."""

    record_id: str
    lat: float
    lon: float
    year: int | None
    road_name: str | None
    is_highway: bool
    types: Sequence[str]


def reject_reused_id(previous: CrashRecord, crash: CrashRecord) -> None:
    """Keep a source whose IDs restart every year from overwriting its earlier crashes."""
    if previous.year and crash.year and previous.year != crash.year:
        raise ImportInputError(
            f"ID {crash.record_id!r} occurs in both {previous.year} and {crash.year}. Repeat "
            "--id-column with the year or date column, and import every file with --replace"
        )
