from collections import Counter
from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.markup import escape
from rich.progress import Progress
from typer import Argument, Option

from mileward.bounding_box import BoundingBox, parse_bounding_box
from mileward.command_session import run_in_transaction
from mileward.hazards.crash_formats import (
    FARS_FORMAT,
    FARS_SOURCE_NAME,
    CrashFormat,
    parse_column_rule,
    parse_type_rule,
)
from mileward.hazards.crash_reader import CrashReader
from mileward.hazards.crash_store import store_crashes
from mileward.hazards.hazard_rules import build_hazards
from mileward.hazards.models import CrashSource, Hazard
from mileward.importing.report import ImportInputError, exit_on_input_error
from mileward.importing.text import clean_text

FARS_THRESHOLDS = "3,4,5"
# The 50 states, DC and Puerto Rico.
US_BOUNDS = "-180,17,-64,72"
RULE_METAVAR = "COLUMN=VALUES"

commands = typer.Typer()


def build_source(name: str, thresholds: str | None) -> CrashSource:
    if not name:
        raise ImportInputError("--source must not be empty")
    if thresholds is None and name != FARS_SOURCE_NAME:
        raise ImportInputError(f"--source {name} needs --thresholds, for example 30,45,60")
    message = f"--thresholds must be integers with 1 <= LOW <= MED <= HIGH, got {thresholds!r}"
    try:
        low, med, high = map(int, (thresholds or FARS_THRESHOLDS).split(","))
    except ValueError:
        raise ImportInputError(message) from None
    if not 1 <= low <= med <= high < 2**31:
        raise ImportInputError(message)
    return CrashSource(name=name, low_threshold=low, med_threshold=med, high_threshold=high)


def choose_format(source_name: str, option_format: CrashFormat) -> CrashFormat:
    if source_name == FARS_SOURCE_NAME:
        if option_format != CrashFormat():
            raise ImportInputError("Options that name columns need --source NAME and --thresholds")
        return FARS_FORMAT
    if not (option_format.id_columns or option_format.date_column):
        raise ImportInputError(
            f"--source {source_name} needs --id-column or --date-column to recognize a stored crash"
        )
    return option_format


def parse_bounds(text: str) -> BoundingBox:
    try:
        return parse_bounding_box(text)
    except ValueError as error:
        raise ImportInputError(f"--bounds: {error}") from None


def validate_encoding(encoding: str | None) -> str | None:
    try:
        "".encode(encoding or "utf-8")
    except LookupError as error:
        raise typer.BadParameter(str(error)) from None
    return encoding


def read_files(reader: CrashReader, paths: list[Path]) -> None:
    reports = []
    with Progress(console=Console(stderr=True)) as progress:
        for path in paths:
            with progress.open(path, "rb", description=escape(path.name)) as file:
                reports.append(reader.read_file(path, file))
    for report in reports:
        report.print_summary()
    skipped_count = sum(report.skip_counts.total() for report in reports)
    typer.echo(f"Rows: {len(reader.crashes_by_id):,} accepted, {skipped_count:,} skipped")


def describe_hazards(hazards: list[Hazard]) -> str:
    counts = Counter(hazard.severity for hazard in hazards)
    severities = f"{counts['low']:,} low, {counts['med']:,} med, {counts['high']:,} high"
    lines = [f"Hazards: {len(hazards):,} ({severities})"]
    type_counts = Counter(hazard.type for hazard in hazards)
    lines += [f"  {name}: {count:,}" for name, count in sorted(type_counts.items())]
    if inactive_count := sum(not hazard.active for hazard in hazards):
        lines.append(f"Inactive because a hazard of another source overlaps: {inactive_count:,}")
    return "\n".join(lines)


@commands.command()
def import_crashes(
    paths: Annotated[list[Path], Argument(metavar="FILE...", exists=True, dir_okay=False)],
    source_name: Annotated[
        str, Option("--source", help="Data set that the files belong to.")
    ] = FARS_SOURCE_NAME,
    thresholds: Annotated[
        str | None,
        Option(metavar="LOW,MED,HIGH", help=f"Minimum crash counts. FARS: {FARS_THRESHOLDS}."),
    ] = None,
    bounds: Annotated[
        str, Option(metavar="W,S,E,N", help="Skip crashes outside this box.")
    ] = US_BOUNDS,
    latitude_column: Annotated[str, Option(help="Decimal degrees.")] = CrashFormat.latitude_column,
    longitude_column: Annotated[
        str, Option(help="Decimal degrees.")
    ] = CrashFormat.longitude_column,
    id_columns: Annotated[
        list[str] | None, Option("--id-column", help="Crash ID. Repeat for a composite ID.")
    ] = None,
    date_column: Annotated[str | None, Option(help="Date or year of the crash.")] = None,
    date_format: Annotated[str | None, Option(help="strptime format of ambiguous dates.")] = None,
    road_column: Annotated[str | None, Option(help="Road name.")] = None,
    row_filters: Annotated[
        list[str] | None, Option("--where", metavar=RULE_METAVAR, help="Keep only these rows.")
    ] = None,
    highway_rules: Annotated[
        list[str] | None,
        Option("--highway", metavar=RULE_METAVAR, help="Freeway or rural rows. Default: all."),
    ] = None,
    type_rules: Annotated[
        list[str] | None,
        Option("--type", metavar=f"TYPE:{RULE_METAVAR}", help="Rows of a crash type."),
    ] = None,
    encoding: Annotated[
        str | None,
        Option(callback=validate_encoding, help="Default: UTF-8, UTF-16 or Windows-1252."),
    ] = None,
    should_replace: Annotated[
        bool, Option("--replace", help="Delete the source's stored crashes first.")
    ] = False,
    is_dry_run: Annotated[
        bool, Option("--dry-run", help="Report on the files without a database.")
    ] = False,
) -> None:
    """Import crash CSV files, plain, gzipped or zipped, and recompute their source's hazards.

    NHTSA FARS accident files need no options.
    """
    with exit_on_input_error():
        source = build_source(clean_text(source_name).casefold(), thresholds)
        option_format = CrashFormat(
            latitude_column=latitude_column,
            longitude_column=longitude_column,
            id_columns=id_columns or [],
            date_column=date_column,
            date_format=date_format,
            road_column=road_column,
            row_filters=[parse_column_rule(rule) for rule in row_filters or []],
            highway_rules=[parse_column_rule(rule) for rule in highway_rules or []],
            type_rules=[parse_type_rule(rule) for rule in type_rules or []],
        )
        crash_format = choose_format(source.name, option_format)
        reader = CrashReader(crash_format, parse_bounds(bounds), encoding)
        read_files(reader, paths)
        if is_dry_run:
            typer.echo(describe_hazards(build_hazards(source, list(reader.crashes_by_id.values()))))
            typer.echo("Dry run: nothing was stored.")
            return
        with Console(stderr=True).status("Storing crashes and computing hazards"):
            result = run_in_transaction(
                lambda session: store_crashes(session, source, reader.crashes_by_id, should_replace)
            )
    typer.echo(
        f"Crashes: {result.added_count:,} added, {result.updated_count:,} updated, "
        f"{result.stored_count:,} stored for {source.name}"
    )
    if result.retracted_count:
        typer.echo(f"Deleted because the revised year omits them: {result.retracted_count:,}")
    typer.echo(describe_hazards(result.hazards))
