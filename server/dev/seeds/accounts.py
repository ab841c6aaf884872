"""The demo fleet and its test logins."""

from dataclasses import dataclass

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.factories import build_driver, build_fleet, build_vehicle
from mileward.auth.passwords import hash_password
from mileward.fleets.models import Driver, EntitlementName, Fleet, Vehicle

DEMO_PASSWORD = "mileward-demo"
DEMO_API_KEY = "mw_demo"
ENTITLEMENTS_BY_LOGIN: dict[str, list[EntitlementName]] = {
    "driver": ["checkin", "eld"],
    "checkin": ["checkin"],
    "eld": ["eld"],
    "free": [],
}


@dataclass(frozen=True)
class DemoFleet:
    fleet: Fleet
    drivers_by_login: dict[str, Driver]
    vehicles: list[Vehicle]


async def seed_accounts(session: AsyncSession) -> DemoFleet:
    fleet = build_fleet(DEMO_API_KEY)
    session.add(fleet)
    await session.flush()

    password_hash = await hash_password(DEMO_PASSWORD)
    drivers_by_login = {
        login: build_driver(
            fleet,
            entitlements,
            external_id=login,
            email=f"{login}@example.com",
            eld_username=f"demo{login}",
            password_hash=password_hash,
        )
        for login, entitlements in ENTITLEMENTS_BY_LOGIN.items()
    }
    vehicles = [build_vehicle(fleet, "214"), build_vehicle(fleet, "307", vin="1M8GDM9A1KP042789")]
    session.add_all([*drivers_by_login.values(), *vehicles])
    await session.flush()
    return DemoFleet(fleet, drivers_by_login, vehicles)
