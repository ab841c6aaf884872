import pytest
from sqlmodel import select

from mileward.fleets.models import Fleet

OPTIONS = {
    "--carrier-name": "Prairie Freight",
    "--usdot-number": "7654321",
    "--main-office-address": "1 Main St, Omaha, NE",
    "--home-terminal-address": "2 Yard Rd, Omaha, NE",
    "--timezone": "America/Chicago",
    "--cycle-rule": "60/7",
}


@pytest.fixture
def create_fleet(run_command):
    def create_fleet(overrides=None):
        options = OPTIONS | (overrides or {})
        return run_command("create-fleet", *(f"{name}={value}" for name, value in options.items()))

    return create_fleet


def is_accepted(client, api_key):
    return client.get("/fleet/drivers/1", headers={"X-API-Key": api_key}).status_code != 401


def test_create_fleet_prints_a_working_api_key(create_fleet, client):
    assert is_accepted(client, create_fleet().stdout.strip())


def test_create_fleet_stores_the_options(create_fleet, session):
    create_fleet()

    fleet = session.exec(select(Fleet)).one()
    assert set(OPTIONS.values()) <= set(fleet.model_dump().values())


@pytest.mark.parametrize("usdot_number", ["USDOT 7654321", "dot# 7654321", " 07654321"])
def test_create_fleet_normalizes_the_usdot_number(create_fleet, session, usdot_number):
    create_fleet({"--usdot-number": usdot_number})

    assert session.exec(select(Fleet.usdot_number)).one() == "7654321"


def test_create_fleet_does_not_store_the_api_key(create_fleet, session):
    api_key = create_fleet().stdout.strip()

    assert api_key not in session.exec(select(Fleet)).one().model_dump_json()


@pytest.mark.parametrize(
    ("option", "value"),
    [
        ("--carrier-name", "AB"),
        ("--usdot-number", "MC-123"),
        ("--timezone", "Central"),
        ("--timezone", "EST"),
        ("--timezone", "Europe/Berlin"),
        ("--cycle-rule", "80/8"),
    ],
)
def test_create_fleet_names_an_invalid_option(create_fleet, option, value):
    result = create_fleet({option: value})

    assert result.exit_code == 2
    assert option in result.stderr


def test_create_fleet_refuses_a_repeated_usdot_number(create_fleet):
    create_fleet()

    assert "fleet 7654321 exists" in create_fleet().stderr


def test_replace_api_key_leaves_only_the_new_key_valid(create_fleet, run_command, client):
    old_key = create_fleet().stdout.strip()

    new_key = run_command("replace-api-key", "7654321").stdout.strip()

    assert is_accepted(client, new_key)
    assert not is_accepted(client, old_key)


@pytest.mark.parametrize("command", ["replace-api-key", "update-fleet"])
def test_command_names_an_unknown_fleet(run_command, command):
    assert "fleet 1 does not exist" in run_command(command, "1").stderr


@pytest.mark.parametrize(("option", "value"), OPTIONS.items())
def test_update_fleet_changes_only_the_given_detail(run_command, fleet, session, option, value):
    expected_values = fleet.model_dump() | {option.removeprefix("--").replace("-", "_"): value}

    run_command("update-fleet", fleet.usdot_number, option, value)

    session.refresh(fleet)
    assert fleet.model_dump() == expected_values


def test_update_fleet_prints_the_details(run_command, fleet):
    assert fleet.main_office_address in run_command("update-fleet", fleet.usdot_number).stdout


def test_update_fleet_notifies_the_apps_of_the_fleet(run_command, fleet, read_updates):
    run_command("update-fleet", fleet.usdot_number, "--carrier-name", "Prairie Freight")

    assert [(item.fleet_id, item.update.topic) for item in read_updates()] == [(fleet.id, "driver")]


def test_update_fleet_names_an_empty_option(run_command, fleet):
    result = run_command("update-fleet", fleet.usdot_number, "--main-office-address", "")

    assert "--main-office-address" in result.stderr


def test_update_fleet_refuses_the_usdot_number_of_another_fleet(create_fleet, run_command, fleet):
    create_fleet()

    result = run_command("update-fleet", fleet.usdot_number, "--usdot-number", "7654321")

    assert "fleet 7654321 exists" in result.stderr
