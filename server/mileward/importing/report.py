"""What an importer tells the operator: record counts, skip reasons and fatal input errors."""

from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from pathlib import Path

import typer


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

    def describe_skips(self) -> str:
        return "; ".join(
            f"{reason}: {count:,} (first at {self.first_skip_locations[reason]})"
            for reason, count in self.skip_counts.most_common()
        )

    def print_summary(self) -> None:
        """Print counts to stdout, and locations, which depend on the file's layout, to stderr."""
        skipped_count = self.skip_counts.total()
        typer.echo(f"{self.path}: {self.accepted_count:,} accepted, {skipped_count:,} skipped")
        for reason, count in self.skip_counts.most_common():
            typer.echo(f"  {reason}: {count:,}")
            typer.echo(f"    first at {self.first_skip_locations[reason]}", err=True)
        for warning in self.warnings:
            typer.echo(f"  warning: {warning}", err=True)
