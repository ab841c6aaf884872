from uuid import UUID

from fastapi import APIRouter

from dev.databases import get_database_name
from dev.factories import build_driver, build_fleet, build_vehicle
from dev.seeds.accounts import DEMO_PASSWORD
from mileward.auth.passwords import hash_password
from mileward.dependencies import SessionDep, SettingsDep
from mileward.fleets.api_keys import generate_api_key
from mileward.fleets.models import Driver, EntitlementName
from mileward.schemas import ApiModel

router = APIRouter()


class AccountRequest(ApiModel):
    entitlements: list[EntitlementName]
    # The new driver joins this driver's fleet instead of a new one.
    colleague_id: UUID | None = None


class AccountResponse(ApiModel):
    driver_id: UUID
    driver_external_id: str
    email: str
    password: str
    api_key: str | None


@router.get("/database-name")
async def read_database_name(settings: SettingsDep) -> str:
    """Lets an end-to-end test run an operator command on this server's database."""
    return get_database_name(settings.database_url)


@router.post("/accounts")
async def create_account(body: AccountRequest, session: SessionDep) -> AccountResponse:
    """Create a fleet with one driver and one vehicle, so that each end-to-end test is isolated."""
    if body.colleague_id:
        api_key = None
        fleet = (await session.get_one(Driver, body.colleague_id)).fleet
    else:
        api_key = generate_api_key()
        fleet = build_fleet(api_key)
        session.add(fleet)
        await session.flush()
        session.add(build_vehicle(fleet))
    driver = build_driver(
        fleet, body.entitlements, password_hash=await hash_password(DEMO_PASSWORD)
    )
    session.add(driver)
    return AccountResponse(
        driver_id=driver.id,
        driver_external_id=driver.external_id,
        email=driver.email,
        password=DEMO_PASSWORD,
        api_key=api_key,
    )
