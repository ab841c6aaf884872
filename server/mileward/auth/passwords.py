"""Argon2 hashing. It takes tens of milliseconds of CPU, so it runs in a thread."""

import asyncio

from pwdlib import PasswordHash

password_hasher = PasswordHash.recommended()


async def hash_password(password: str) -> str:
    return await asyncio.to_thread(password_hasher.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    if password_hash is None:
        # Hashing takes as long as verifying, so response time does not reveal unknown accounts.
        await hash_password(password)
        return False
    return await asyncio.to_thread(password_hasher.verify, password, password_hash)
