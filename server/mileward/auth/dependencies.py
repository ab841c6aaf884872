"""Authenticates a driver. An endpoint declares who may call it with one of the aliases here."""

from datetime import UTC, datetime
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from mileward.auth.models import AuthSession
from mileward.auth.tokens import load_auth_session
from mileward.dependencies import SessionDep, SettingsDep
from mileward.errors import NotEntitledError, UnauthorizedError
from mileward.fleets.models import Driver, EntitlementName

bearer_scheme = HTTPBearer(scheme_name="DriverToken", auto_error=False)


class DriverDeactivatedError(UnauthorizedError):
    code = "driver_deactivated"


async def get_auth_session(
    session: SessionDep,
    settings: SettingsDep,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> AuthSession:
    if credentials is None:
        raise UnauthorizedError("the Authorization header has no bearer token")
    return await load_auth_session(session, settings, credentials.credentials)


CurrentAuthSession = Annotated[AuthSession, Depends(get_auth_session)]


async def get_uploading_driver(auth_session: CurrentAuthSession) -> Driver:
    """Accept a signed-out or deactivated driver too, so that a phone can empty its outbox."""
    return auth_session.driver


async def get_current_driver(auth_session: CurrentAuthSession) -> Driver:
    if not auth_session.driver.is_active:
        raise DriverDeactivatedError("the driver is deactivated and may only upload")
    if auth_session.is_upload_only:
        raise UnauthorizedError("the bearer token is valid for uploads only")
    return auth_session.driver


UploadingDriver = Annotated[Driver, Depends(get_uploading_driver)]
CurrentDriver = Annotated[Driver, Depends(get_current_driver)]


def require_entitlement(driver: Driver, name: EntitlementName) -> Driver:
    now = datetime.now(UTC)
    if not any(item.name == name and item.is_active(now) for item in driver.entitlements):
        raise NotEntitledError(f"the driver has no active {name} entitlement")
    return driver


def require_granted_entitlement(driver: Driver, name: EntitlementName) -> Driver:
    """Accept an expired entitlement too, so that a phone can upload its queued records."""
    if not any(item.name == name for item in driver.entitlements):
        raise NotEntitledError(f"the driver has never held the {name} entitlement")
    return driver


async def get_checkin_driver(driver: CurrentDriver) -> Driver:
    return require_entitlement(driver, "checkin")


async def get_checkin_uploading_driver(driver: UploadingDriver) -> Driver:
    return require_granted_entitlement(driver, "checkin")


async def get_eld_driver(driver: CurrentDriver) -> Driver:
    return require_entitlement(driver, "eld")


async def get_eld_uploading_driver(driver: UploadingDriver) -> Driver:
    return require_granted_entitlement(driver, "eld")


CheckinDriver = Annotated[Driver, Depends(get_checkin_driver)]
CheckinUploadingDriver = Annotated[Driver, Depends(get_checkin_uploading_driver)]
EldDriver = Annotated[Driver, Depends(get_eld_driver)]
EldUploadingDriver = Annotated[Driver, Depends(get_eld_uploading_driver)]
