"""Operator commands: `python -m mileward --help`."""

import json
from pathlib import Path

import typer

from mileward.feature_flags.commands import commands as feature_flag_commands
from mileward.fleets.commands import commands as fleet_commands
from mileward.hazards.commands import commands as hazard_commands
from mileward.road_conditions.commands import commands as road_condition_commands

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(fleet_commands)
cli.add_typer(hazard_commands)
cli.add_typer(road_condition_commands)
cli.add_typer(feature_flag_commands)


@cli.command()
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document to OUTPUT_PATH."""
    # Loading every route takes about a second, which the other commands do not need.
    from mileward.app import build_openapi_document

    output_path.write_text(json.dumps(build_openapi_document(), indent=2) + "\n")


@cli.callback()
def describe_commands() -> None:
    """Operator commands of the Mileward server."""
