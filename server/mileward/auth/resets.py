"""Password reset requests and their single-use codes."""

import hmac
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import case, col
from sqlmodel.ext.asyncio.session import AsyncSession

from mileward.auth.models import PasswordReset
from mileward.config import Settings
from mileward.errors import UnauthorizedError
from mileward.fleets.models import Driver
from mileward.fleets.service import find_active_driver

CODE_LENGTH = 8
CODE_LIFETIME_MINUTES = 30


async def store_reset_request(session: AsyncSession, email: str) -> None:
    """A repeated request keeps an unexpired code, so that a third party cannot invalidate it."""
    now = datetime.now(UTC)
    new_nonce = uuid4()
    deadlines = {"expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES), "mail_due_at": now}
    nonce = case((col(PasswordReset.expires_at) > now, PasswordReset.nonce), else_=new_nonce)
    await session.exec(
        insert(PasswordReset)
        .values(email=email, nonce=new_nonce, **deadlines)
        .on_conflict_do_update(index_elements=["email"], set_={"nonce": nonce, **deadlines})
    )


def derive_code(settings: Settings, reset: PasswordReset) -> str:
    """The code depends on JWT_SECRET, so a copy of the database does not reveal it."""
    secret = settings.jwt_secret.get_secret_value().encode()
    digest = hmac.digest(secret, b"password-reset:" + reset.nonce.bytes, "sha256")
    return str(int.from_bytes(digest) % 10**CODE_LENGTH).zfill(CODE_LENGTH)


async def verify_code(
    session: AsyncSession, settings: Settings, email: str, code: str
) -> tuple[PasswordReset, Driver]:
    """Lock the request until the transaction ends, so that only one caller can use its code."""
    reset = await session.get(PasswordReset, email, with_for_update=True)
    driver = await find_active_driver(session, email)
    if (
        reset is None
        or driver is None
        or reset.expires_at <= datetime.now(UTC)
        or not hmac.compare_digest(code, derive_code(settings, reset))
    ):
        raise UnauthorizedError("code is incorrect, used or expired")
    return reset, driver
