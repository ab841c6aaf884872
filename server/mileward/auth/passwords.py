"""Argon2 hashing. It takes tens of milliseconds of CPU, so it runs in a thread."""

import asyncio

from pwdlib import PasswordHash
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from mileward.errors import UnauthorizedError
from mileward.fleets.models import Driver
from mileward.fleets.service import find_active_driver

password_hasher = PasswordHash.recommended()


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(password_hasher.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    if password_hash is None:
        # Hashing takes as long as verifying, so response time does not reveal unknown accounts.
        await hash_password(password)
        return False
    return await asyncio.to_thread(password_hasher.verify, password, password_hash)


async def verify_credentials(session: AsyncSession, email: str, password: str) -> Driver:
    driver = await find_active_driver(session, email)
    # Returns the connection to the pool, so that a burst of logins does not stall other requests.
    await session.commit()
    is_verified = await verify_password(password, driver.password_hash if driver else None)
    if driver is None or not is_verified or await has_password_changed(session, driver):
        raise UnauthorizedError("email or password is incorrect")
    return driver


async def has_password_changed(session: AsyncSession, driver: Driver) -> bool:
    """Detect a reset during hashing. The lock makes a later reset revoke the new token."""
    current_hash: str | None = await session.scalar(
        select(Driver.password_hash).where(Driver.id == driver.id).with_for_update(read=True)
    )
    return current_hash != driver.password_hash
