from fastapi import APIRouter, status

from mileward.auth.dependencies import CurrentAuthSession, CurrentDriver
from mileward.auth.passwords import verify_credentials
from mileward.auth.rate_limits import LOGIN_LIMIT, RateLimiterDep
from mileward.auth.schemas import (
    DriverResponse,
    LoginRequest,
    LoginResponse,
    LogoutRequest,
    TokenResponse,
    build_driver_response,
)
from mileward.auth.tokens import issue_token, renew_token, restrict_to_uploads, revoke_token
from mileward.dependencies import SessionDep, SettingsDep

router = APIRouter(tags=["auth"])


@router.post("/auth/login")
async def log_in(
    body: LoginRequest, session: SessionDep, settings: SettingsDep, limiter: RateLimiterDep
) -> LoginResponse:
    await limiter.count_attempt(LOGIN_LIMIT, body.email)
    driver = await verify_credentials(session, body.email, body.password)
    await limiter.clear_attempts(LOGIN_LIMIT, body.email)
    token = issue_token(session, settings, driver.id)
    return LoginResponse(token=token, driver=build_driver_response(driver))


@router.post("/auth/refresh")
async def refresh_token(
    session: SessionDep,
    settings: SettingsDep,
    auth_session: CurrentAuthSession,
    driver: CurrentDriver,
) -> TokenResponse:
    """The old token stays valid until its own expiry, so a lost response signs nobody out."""
    return TokenResponse(token=await renew_token(session, settings, auth_session))


@router.post("/auth/logout", status_code=status.HTTP_204_NO_CONTENT)
async def log_out(
    body: LogoutRequest, session: SessionDep, auth_session: CurrentAuthSession
) -> None:
    if body.has_pending_uploads:
        await restrict_to_uploads(session, auth_session.id)
    else:
        await revoke_token(session, auth_session.id)


@router.get("/me")
async def get_driver(driver: CurrentDriver) -> DriverResponse:
    return build_driver_response(driver)
