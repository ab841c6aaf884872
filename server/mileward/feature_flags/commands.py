from pathlib import Path

import typer
from pydantic import TypeAdapter, ValidationError

from mileward.command_session import run_in_transaction
from mileward.disclaimers.schemas import Disclaimer
from mileward.disclaimers.service import publish_disclaimer
from mileward.errors import ConflictError
from mileward.feature_flags.service import FlagName, set_preview_withdrawn
from mileward.importing.encoding import decode_text
from mileward.validation_messages import describe_validation_errors

commands = typer.Typer()


@commands.command()
def set_flag(name: FlagName, value: str) -> None:
    """Withdraw or restore the Route Risk preview, or change its disclaimer.

    VALUE is true or false for preview-withdrawn, and the path of a JSON file for disclaimer.
    """
    if name is FlagName.PREVIEW_WITHDRAWN:
        update_preview(value)
    else:
        update_disclaimer(Path(value))


def update_preview(value: str) -> None:
    try:
        is_withdrawn = TypeAdapter(bool).validate_python(value)
    except ValidationError:
        raise typer.BadParameter(f"VALUE must be true or false, got {value!r}") from None
    run_in_transaction(lambda session: set_preview_withdrawn(session, is_withdrawn))
    typer.echo(f"The preview is {'withdrawn' if is_withdrawn else 'available'}.")


def update_disclaimer(path: Path) -> None:
    try:
        disclaimer = Disclaimer.model_validate_json(decode_text(path.read_bytes()))
        run_in_transaction(lambda session: publish_disclaimer(session, disclaimer))
    except ValidationError as error:
        raise typer.BadParameter(f"{path}: {describe_validation_errors(error.errors())}") from None
    except (OSError, ConflictError) as error:
        raise typer.BadParameter(f"{path}: {error}") from None
    typer.echo(f"Disclaimer version {disclaimer.version} is current.")
