"""Session tokens: signed JWTs that name an `AuthSession` row."""

from datetime import UTC, datetime, timedelta
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlmodel import bindparam, col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from mileward.auth.models import AuthSession
from mileward.config import Settings
from mileward.errors import UnauthorizedError

TOKEN_LIFETIME = timedelta(days=30)
TOKEN_ALGORITHM = "HS256"
# Every request runs it. `session.get` would build the statement and its cache key each time.
SELECT_AUTH_SESSION = select(AuthSession).where(AuthSession.id == bindparam("session_id"))


@cache
def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), TOKEN_ALGORITHM)


def issue_token(session: AsyncSession, settings: Settings, driver_id: UUID) -> str:
    auth_session = AuthSession(driver_id=driver_id, expires_at=datetime.now(UTC) + TOKEN_LIFETIME)
    session.add(auth_session)
    return encode_token(settings, auth_session)


def encode_token(settings: Settings, auth_session: AuthSession) -> str:
    claims = {"sid": str(auth_session.id), "exp": auth_session.expires_at}
    return jwt.encode(claims, load_signing_key(settings.jwt_secret), TOKEN_ALGORITHM)


def decode_session_id(settings: Settings, token: str) -> UUID:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(settings.jwt_secret),
            algorithms=[TOKEN_ALGORITHM],
            options={"require": ["sid", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("the bearer token is invalid or expired") from error
    return UUID(claims["sid"])


async def load_auth_session(session: AsyncSession, settings: Settings, token: str) -> AuthSession:
    session_id = decode_session_id(settings, token)
    result = await session.exec(SELECT_AUTH_SESSION, params={"session_id": session_id})
    auth_session = result.unique().one_or_none()
    if auth_session is None:
        raise UnauthorizedError("the bearer token is revoked")
    return auth_session


async def renew_token(session: AsyncSession, settings: Settings, auth_session: AuthSession) -> str:
    # Unlike an ORM update, a statement tolerates a row that a concurrent sign-out has deleted.
    await session.exec(
        update(AuthSession)
        .where(col(AuthSession.id) == auth_session.id)
        .values(expires_at=datetime.now(UTC) + TOKEN_LIFETIME)
    )
    return encode_token(settings, auth_session)


async def restrict_to_uploads(session: AsyncSession, session_id: UUID) -> None:
    await session.exec(
        update(AuthSession).where(col(AuthSession.id) == session_id).values(is_upload_only=True)
    )


async def revoke_token(session: AsyncSession, session_id: UUID) -> None:
    await session.exec(delete(AuthSession).where(col(AuthSession.id) == session_id))


async def revoke_driver_tokens(session: AsyncSession, driver_id: UUID) -> None:
    await session.exec(delete(AuthSession).where(col(AuthSession.driver_id) == driver_id))
