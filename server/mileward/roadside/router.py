from datetime import UTC, datetime, timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from mileward.auth.dependencies import CurrentDriver, require_granted_entitlement
from mileward.dependencies import AdaptersDep, SessionDep, SettingsDep
from mileward.errors import ConflictError, NotFoundError, RateLimitedError
from mileward.fleets.models import Driver
from mileward.roadside.authentication import (
    TransferNotConfiguredError,
    sign_digest,
    verify_output_file,
)
from mileward.roadside.models import RoadsideTransfer, TransferSelfCheck
from mileward.roadside.schemas import (
    AuthenticationRequest,
    AuthenticationResponse,
    TransferConfiguration,
    TransferRequest,
    TransferResponse,
)

MAX_TRANSFERS_PER_MINUTE = 5
MAX_SELF_CHECK_AGE = timedelta(days=1)

router = APIRouter(prefix="/roadside", tags=["roadside"])


async def get_roadside_driver(driver: CurrentDriver) -> Driver:
    """Accept an expired entitlement, but not the upload-only token of a signed-out driver."""
    return require_granted_entitlement(driver, "eld")


RoadsideDriver = Annotated[Driver, Depends(get_roadside_driver)]


@router.get("/configuration")
async def get_transfer_configuration(
    session: SessionDep, settings: SettingsDep, adapters: AdaptersDep, driver: RoadsideDriver
) -> TransferConfiguration:
    is_operational = await session.scalar(
        select(TransferSelfCheck.is_successful).where(
            TransferSelfCheck.checked_at > datetime.now(UTC) - MAX_SELF_CHECK_AGE
        )
    )
    return TransferConfiguration(
        registration_id=settings.eld_registration_id,
        eld_identifier=settings.eld_identifier,
        methods=adapters.fmcsa.get_configured_methods(),
        is_operational=bool(is_operational),
    )


@router.post("/authentication-values")
async def create_authentication_value(
    request: AuthenticationRequest, settings: SettingsDep, driver: RoadsideDriver
) -> AuthenticationResponse:
    return sign_digest(settings, driver.eld_username, request.digest)


@router.post("/transfer", status_code=202)
async def create_transfer(
    request: TransferRequest,
    session: SessionDep,
    settings: SettingsDep,
    adapters: AdaptersDep,
    driver: RoadsideDriver,
) -> TransferResponse:
    """Store a signed output file, which the worker then delivers."""
    if request.method not in adapters.fmcsa.get_configured_methods():
        raise TransferNotConfiguredError(f"the server has no destination for {request.method}")
    verify_output_file(settings, driver.eld_username, request)

    now = datetime.now(UTC)
    await enforce_rate_limit(session, driver, request.id, now)
    content = {**request.model_dump(), "driver_id": driver.id}
    new_transfer = RoadsideTransfer(**content, created_at=now, next_attempt_at=now)
    await session.exec(
        insert(RoadsideTransfer).values(new_transfer.model_dump()).on_conflict_do_nothing()
    )
    transfer = await session.get_one(RoadsideTransfer, request.id)
    if transfer.model_dump(include=set(content)) != content:
        raise ConflictError(f"transfer {request.id} exists with other content")
    return TransferResponse.model_validate(transfer)


@router.get("/transfer/{transfer_id}")
async def get_transfer(
    transfer_id: UUID, session: SessionDep, driver: RoadsideDriver
) -> TransferResponse:
    transfer = await session.get(RoadsideTransfer, transfer_id)
    if transfer is None or transfer.driver_id != driver.id:
        raise NotFoundError(f"transfer {transfer_id} does not exist")
    return TransferResponse.model_validate(transfer)


async def enforce_rate_limit(
    session: AsyncSession, driver: Driver, transfer_id: UUID, now: datetime
) -> None:
    recent_counts = await session.exec(
        select(func.count()).where(
            RoadsideTransfer.driver_id == driver.id,
            RoadsideTransfer.created_at > now - timedelta(minutes=1),
            RoadsideTransfer.id != transfer_id,
        )
    )
    if recent_counts.one() >= MAX_TRANSFERS_PER_MINUTE:
        raise RateLimitedError(
            f"a driver may start {MAX_TRANSFERS_PER_MINUTE} transfers per minute",
            {"Retry-After": "60"},
        )
