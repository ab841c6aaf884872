"""Builds fleets, drivers and vehicles for seeds, tests and benchmarks."""

from collections.abc import Iterable
from uuid import uuid4

from mileward.fleets.api_keys import hash_api_key
from mileward.fleets.models import Driver, Entitlement, EntitlementName, Fleet, Vehicle


def build_fleet(api_key: str, **overrides: object) -> Fleet:
    fleet = Fleet(
        carrier_name="Example Freight",
        usdot_number="1234567",
        main_office_address="100 Example Way, San Jose, CA 95112",
        home_terminal_address="200 Example Way, San Jose, CA 95112",
        timezone="America/Los_Angeles",
        cycle_rule="70/8",
        api_key_hash=hash_api_key(api_key),
    )
    return fleet.sqlmodel_update(overrides)


def build_driver(
    fleet: Fleet, entitlements: Iterable[EntitlementName] = ("checkin", "eld"), **overrides: object
) -> Driver:
    suffix = uuid4().hex[:8]
    driver = Driver(
        fleet_id=fleet.id,
        external_id=f"driver-{suffix}",
        email=f"driver-{suffix}@example.com",
        first_name="Demo",
        last_name="Driver",
        eld_username=f"driver{suffix}",
        license_number=f"D{int(suffix, 16) % 10_000_000:07}",
        license_state="CA",
        allows_personal_conveyance=True,
        allows_yard_move=True,
    ).sqlmodel_update(overrides)
    driver.entitlements = [Entitlement(driver_id=driver.id, name=name) for name in entitlements]
    return driver


def build_vehicle(fleet: Fleet, unit_number: str = "214", **overrides: object) -> Vehicle:
    vehicle = Vehicle(
        fleet_id=fleet.id,
        external_id=f"unit-{unit_number}",
        unit_number=unit_number,
        vin="1M8GDM9AXKP042788",
        recorder_id=f"MW-{unit_number}",
    )
    return vehicle.sqlmodel_update(overrides)
