from pathlib import Path
from typing import Annotated, get_args
from zoneinfo import ZoneInfo, available_timezones

import typer
from typer import Argument, Option

from mileward.command_session import run_in_transaction
from mileward.importing.report import ImportInputError, exit_on_input_error
from mileward.importing.text import clean_code, clean_text
from mileward.road_conditions.feed_reader import FeedFormat, read_feed
from mileward.road_conditions.models import Condition
from mileward.road_conditions.store import store_reports

CONDITIONS_BY_NAME: dict[str, Condition] = {name: name for name in get_args(Condition)}

commands = typer.Typer()


def parse_mapping(text: str) -> tuple[str, Condition]:
    wording, _, name = (clean_code(part).casefold() for part in text.rpartition("="))
    if not wording or name not in CONDITIONS_BY_NAME:
        raise ImportInputError(
            f"--map must be WORDING={'|'.join(CONDITIONS_BY_NAME)}, got {text!r}"
        )
    return wording, CONDITIONS_BY_NAME[name]


def parse_timezone(name: str) -> ZoneInfo:
    if name not in available_timezones():
        raise ImportInputError(f"--timezone must be an IANA name like America/Denver, got {name!r}")
    return ZoneInfo(name)


@commands.command()
def import_road_conditions(
    path: Annotated[Path, Argument(metavar="FILE", exists=True, dir_okay=False)],
    source: Annotated[
        str | None, Option(help="Feed name, which keeps its IDs distinct from other feeds'.")
    ] = None,
    id_property: Annotated[
        str | None, Option(help="Segment ID. Default: segmentId, else id.")
    ] = None,
    road_name_property: Annotated[str, Option(help="Road name.")] = "roadName",
    condition_property: Annotated[str, Option(help="Condition wording.")] = "condition",
    updated_at_property: Annotated[str, Option(help="Time of the report.")] = "updatedAt",
    mappings: Annotated[
        list[str] | None,
        Option("--map", metavar="WORDING=CONDITION", help="For example 'Packed snow=snow'."),
    ] = None,
    updated_at: Annotated[str | None, Option(help="Time of features that have none.")] = None,
    date_format: Annotated[
        str | None, Option(help="strptime format. Default: ISO 8601 or Unix time.")
    ] = None,
    timezone: Annotated[str | None, Option(help="Zone of times without a UTC offset.")] = None,
    should_replace: Annotated[
        bool, Option("--replace", help="Delete the stored segments of --source first.")
    ] = False,
    is_dry_run: Annotated[
        bool, Option("--dry-run", help="Report on the file without a database.")
    ] = False,
) -> None:
    """Import dry, wet, snow and ice reports from the line features of a GeoJSON file."""
    with exit_on_input_error():
        if should_replace and not source:
            raise ImportInputError("--replace needs --source")
        feed_format = FeedFormat(
            segment_id_prefix=f"{clean_text(source).casefold()}:" if source else "",
            id_property=id_property,
            road_name_property=road_name_property,
            condition_property=condition_property,
            updated_at_property=updated_at_property,
            default_updated_at=updated_at,
            date_format=date_format,
            timezone=parse_timezone(timezone) if timezone else None,
            conditions_by_wording=CONDITIONS_BY_NAME | dict(map(parse_mapping, mappings or [])),
        )
        reports, file_report = read_feed(path, feed_format)
        file_report.print_summary()
        conditions = [report.condition for report in reports]
        condition_counts = [f"{conditions.count(name):,} {name}" for name in get_args(Condition)]
        typer.echo(f"Conditions: {', '.join(condition_counts)}")
        if is_dry_run:
            typer.echo("Dry run: nothing was stored.")
            return
        replaced_id_prefix = feed_format.segment_id_prefix if should_replace else None
        outcome_counts = run_in_transaction(
            lambda session: store_reports(session, reports, replaced_id_prefix)
        )
    typer.echo(
        f"Segments: {outcome_counts['added']:,} added, {outcome_counts['replaced']:,} replaced, "
        f"{outcome_counts['outdated']:,} ignored because the stored report is newer"
    )
