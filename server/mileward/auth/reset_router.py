from fastapi import APIRouter, status

from mileward.auth.passwords import hash_password
from mileward.auth.rate_limits import RESET_CODE_LIMIT, RESET_REQUEST_LIMIT, RateLimiterDep
from mileward.auth.resets import store_reset_request, verify_code
from mileward.auth.schemas import (
    LoginResponse,
    ResetCode,
    ResetConfirmation,
    ResetRequest,
    build_driver_response,
)
from mileward.auth.tokens import issue_token, revoke_driver_tokens
from mileward.dependencies import SessionDep, SettingsDep
from mileward.realtime.publisher import publish_update
from mileward.realtime.schemas import LiveUpdate

router = APIRouter(tags=["auth"])


@router.post("/auth/reset", status_code=status.HTTP_204_NO_CONTENT)
async def request_reset(body: ResetRequest, session: SessionDep, limiter: RateLimiterDep) -> None:
    """Mails a code. Only the worker looks the address up, so the response reveals no account."""
    await limiter.count_attempt(RESET_REQUEST_LIMIT, body.email)
    await store_reset_request(session, body.email)


@router.post("/auth/reset/verify", status_code=status.HTTP_204_NO_CONTENT)
async def verify_reset_code(
    body: ResetCode, session: SessionDep, settings: SettingsDep, limiter: RateLimiterDep
) -> None:
    """Checks a code without consuming it."""
    await limiter.count_attempt(RESET_CODE_LIMIT, body.email)
    await verify_code(session, settings, body.email, body.code)


@router.post("/auth/reset/confirm")
async def confirm_reset(
    body: ResetConfirmation, session: SessionDep, settings: SettingsDep, limiter: RateLimiterDep
) -> LoginResponse:
    """Sets the password, revokes every earlier token and signs the driver in."""
    await limiter.count_attempt(RESET_CODE_LIMIT, body.email)
    reset, driver = await verify_code(session, settings, body.email, body.code)
    await session.delete(reset)
    driver.password_hash = await hash_password(body.password)
    await revoke_driver_tokens(session, driver.id)
    # The update closes the sockets of the revoked tokens.
    await publish_update(session, driver.id, LiveUpdate(topic="driver"))
    token = issue_token(session, settings, driver.id)
    return LoginResponse(token=token, driver=build_driver_response(driver))
