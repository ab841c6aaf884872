from typing import Annotated

import typer
from pydantic import ValidationError
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from mileward.command_session import run_in_transaction
from mileward.fleets.api_keys import generate_api_key, hash_api_key
from mileward.fleets.fields import normalize_usdot_number
from mileward.fleets.models import CycleRule, Fleet
from mileward.fleets.schemas import FleetDetails
from mileward.realtime.publisher import publish_fleet_update
from mileward.realtime.schemas import LiveUpdate
from mileward.validation_messages import describe_cause

CARRIER_NAME_OPTION = typer.Option(help="The carrier's legal name.")
TIMEZONE_OPTION = typer.Option(
    help="IANA time zone of the home terminal. Log days start at midnight."
)
CYCLE_RULE_OPTION = typer.Option(help="On-duty hours/days of the cycle.")
USDOT_NUMBER_OPTION = typer.Option(help="The carrier's USDOT number.")

commands = typer.Typer()


@commands.command()
def create_fleet(
    carrier_name: Annotated[str, CARRIER_NAME_OPTION],
    usdot_number: Annotated[str, USDOT_NUMBER_OPTION],
    main_office_address: Annotated[str, typer.Option()],
    home_terminal_address: Annotated[str, typer.Option()],
    timezone: Annotated[str, TIMEZONE_OPTION],
    cycle_rule: Annotated[CycleRule, CYCLE_RULE_OPTION],
) -> None:
    """Create a fleet and print its API key."""
    details = validate_details(
        carrier_name=carrier_name,
        usdot_number=usdot_number,
        main_office_address=main_office_address,
        home_terminal_address=home_terminal_address,
        timezone=timezone,
        cycle_rule=cycle_rule,
    )
    api_key = generate_api_key()

    async def insert_fleet(session: AsyncSession) -> None:
        await require_unused_number(session, details.usdot_number)
        session.add(Fleet(**details.model_dump(), api_key_hash=hash_api_key(api_key)))

    run_in_transaction(insert_fleet)
    print_api_key(api_key)


@commands.command()
def update_fleet(
    current_usdot_number: str,
    carrier_name: Annotated[str | None, CARRIER_NAME_OPTION] = None,
    usdot_number: Annotated[str | None, USDOT_NUMBER_OPTION] = None,
    main_office_address: str | None = None,
    home_terminal_address: str | None = None,
    timezone: Annotated[str | None, TIMEZONE_OPTION] = None,
    cycle_rule: Annotated[CycleRule | None, CYCLE_RULE_OPTION] = None,
) -> None:
    """Change the given details of a fleet, also on its past logs, and print all of them."""
    options = {
        "carrier_name": carrier_name,
        "usdot_number": usdot_number,
        "main_office_address": main_office_address,
        "home_terminal_address": home_terminal_address,
        "timezone": timezone,
        "cycle_rule": cycle_rule,
    }
    changes = {name: value for name, value in options.items() if value is not None}

    async def save_details(session: AsyncSession) -> FleetDetails:
        fleet = await require_fleet(session, current_usdot_number)
        details = validate_details(**fleet.model_dump() | changes)
        if details.usdot_number != fleet.usdot_number:
            await require_unused_number(session, details.usdot_number)
        fleet.sqlmodel_update(details.model_dump())
        if session.is_modified(fleet):
            await publish_fleet_update(session, fleet.id, LiveUpdate(topic="driver"))
        return details

    for name, value in run_in_transaction(save_details):
        typer.echo(f"{format_option(name):<25}{value}")


@commands.command()
def replace_api_key(usdot_number: str) -> None:
    """Revoke a fleet's API key and print a new one."""
    api_key = generate_api_key()

    async def save_key_hash(session: AsyncSession) -> None:
        fleet = await require_fleet(session, usdot_number)
        fleet.api_key_hash = hash_api_key(api_key)

    run_in_transaction(save_key_hash)
    print_api_key(api_key)


def format_option(field_name: str) -> str:
    return f"--{field_name.replace('_', '-')}"


def validate_details(**values: object) -> FleetDetails:
    try:
        return FleetDetails.model_validate(values)
    except ValidationError as error:
        first_error = error.errors()[0]
        option = format_option(str(first_error["loc"][0]))
        raise typer.BadParameter(describe_cause(first_error), param_hint=option) from None


async def require_fleet(session: AsyncSession, usdot_number: str) -> Fleet:
    fleet = await find_fleet(session, normalize_usdot_number(usdot_number))
    if fleet is None:
        raise typer.BadParameter(f"fleet {usdot_number} does not exist")
    return fleet


async def require_unused_number(session: AsyncSession, usdot_number: str) -> None:
    if await find_fleet(session, usdot_number):
        raise typer.BadParameter(f"fleet {usdot_number} exists", param_hint="--usdot-number")


async def find_fleet(session: AsyncSession, usdot_number: str) -> Fleet | None:
    return (await session.exec(select(Fleet).where(Fleet.usdot_number == usdot_number))).first()


def print_api_key(api_key: str) -> None:
    """Write only the key to standard output, so that a script can capture it."""
    typer.echo("Store this API key now. It cannot be shown again.", err=True)
    typer.echo(api_key)
