from typing import Annotated

import typer
from pydantic import ValidationError
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from mileward.command_session import run_in_transaction
from mileward.fleets.api_keys import generate_api_key, hash_api_key
from mileward.fleets.models import CycleRule, Fleet
from mileward.fleets.schemas import NewFleet

commands = typer.Typer()

UsdotNumberOption = Annotated[str, typer.Option(help="The carrier's USDOT number.")]


@commands.command()
def create_fleet(
    carrier_name: Annotated[str, typer.Option(help="The carrier's legal name.")],
    usdot_number: UsdotNumberOption,
    main_office_address: Annotated[str, typer.Option()],
    home_terminal_address: Annotated[str, typer.Option()],
    timezone: Annotated[
        str, typer.Option(help="IANA time zone of the home terminal. Log days start at midnight.")
    ],
    cycle_rule: Annotated[CycleRule, typer.Option(help="On-duty hours/days of the cycle.")],
) -> None:
    """Create a fleet and print its API key."""
    try:
        new_fleet = NewFleet(
            carrier_name=carrier_name,
            usdot_number=usdot_number,
            main_office_address=main_office_address,
            home_terminal_address=home_terminal_address,
            timezone=timezone,
            cycle_rule=cycle_rule,
        )
    except ValidationError as error:
        first_error = error.errors()[0]
        option = f"--{first_error['loc'][0]}".replace("_", "-")
        raise typer.BadParameter(first_error["msg"], param_hint=option) from None
    api_key = generate_api_key()

    async def insert_fleet(session: AsyncSession) -> None:
        if await find_fleet(session, new_fleet.usdot_number):
            raise typer.BadParameter(
                f"fleet {new_fleet.usdot_number} exists; replace-api-key gives it a new key",
                param_hint="--usdot-number",
            )
        session.add(Fleet(**new_fleet.model_dump(), api_key_hash=hash_api_key(api_key)))

    run_in_transaction(insert_fleet)
    print_api_key(api_key)


@commands.command()
def replace_api_key(usdot_number: UsdotNumberOption) -> None:
    """Revoke a fleet's API key and print a new one."""
    api_key = generate_api_key()

    async def update_fleet(session: AsyncSession) -> None:
        fleet = await find_fleet(session, usdot_number)
        if fleet is None:
            raise typer.BadParameter(
                f"fleet {usdot_number} does not exist", param_hint="--usdot-number"
            )
        fleet.api_key_hash = hash_api_key(api_key)

    run_in_transaction(update_fleet)
    print_api_key(api_key)


async def find_fleet(session: AsyncSession, usdot_number: str) -> Fleet | None:
    return (await session.exec(select(Fleet).where(Fleet.usdot_number == usdot_number))).first()


def print_api_key(api_key: str) -> None:
    """Write only the key to standard output, so that a script can capture it."""
    typer.echo("Store this API key now. It cannot be shown again.", err=True)
    typer.echo(api_key)
