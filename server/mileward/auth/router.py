from fastapi import APIRouter
from sqlmodel import select

from mileward.auth.dependencies import CurrentDriver
from mileward.auth.passwords import verify_password
from mileward.auth.schemas import DriverResponse, LoginRequest, LoginResponse, build_driver_response
from mileward.auth.tokens import issue_token
from mileward.dependencies import SessionDep, SettingsDep
from mileward.errors import UnauthorizedError
from mileward.fleets.models import Driver

router = APIRouter(tags=["auth"])


@router.post("/auth/login")
async def log_in(body: LoginRequest, session: SessionDep, settings: SettingsDep) -> LoginResponse:
    driver = await session.scalar(
        select(Driver).where(Driver.email == body.email, Driver.is_active)
    )
    is_verified = await verify_password(body.password, driver.password_hash if driver else None)
    if driver is None or not is_verified:
        raise UnauthorizedError("email or password is incorrect")
    token = issue_token(session, settings, driver.id)
    return LoginResponse(token=token, driver=build_driver_response(driver))


@router.get("/me")
async def get_driver(driver: CurrentDriver) -> DriverResponse:
    return build_driver_response(driver)
