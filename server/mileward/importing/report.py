"""What an importer tells the operator: record counts, skip reasons and fatal input errors."""

from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from pathlib import Path


class ImportInputError(ValueError):
    """An option, file or value that stops the import before anything is committed."""


class SkippedRecordError(Exception):
    """A record that the import omits. The message is the skip reason in the report."""


@contextmanager
def exit_on_input_error() -> Iterator[None]:
    try:
        yield
    except ImportInputError as error:
        raise SystemExit(f"Nothing was imported. {error}") from None


@dataclass
class FileReport:
    path: Path
    accepted_count: int = 0
    skip_counts: Counter[str] = field(default_factory=Counter)
    first_skip_locations: dict[str, str] = field(default_factory=dict)
    warnings: list[str] = field(default_factory=list)

    def record_skip(self, reason: str, location: str) -> None:
        self.skip_counts[reason] += 1
        self.first_skip_locations.setdefault(reason, location)

    def format_summary(self) -> str:
        totals = f"{self.accepted_count:,} accepted, {self.skip_counts.total():,} skipped"
        skip_lines = [
            f"  {reason}: {count:,} (first at {self.first_skip_locations[reason]})"
            for reason, count in self.skip_counts.most_common()
        ]
        warning_lines = [f"  warning: {warning}" for warning in self.warnings]
        return "\n".join([f"{self.path}: {totals}", *skip_lines, *warning_lines])
