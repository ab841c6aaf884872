"""Rate limits of the unauthenticated routes. The counters are rows, so all processes share them."""

import hashlib
import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from ipaddress import AddressValueError, IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import case, col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from mileward.auth.models import AttemptCounter
from mileward.dependencies import SessionDep
from mileward.errors import RateLimitedError

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class RateLimit:
    """The numbers of attempts allowed in one `window`."""

    name: str
    window: timedelta
    per_client: int
    per_client_and_email: int
    per_email: int


# `per_client` is high because the drivers at a terminal share one IP address.
LOGIN_LIMIT = RateLimit(
    "login", timedelta(minutes=1), per_client=120, per_client_and_email=5, per_email=30
)
RESET_REQUEST_LIMIT = RateLimit(
    "reset-request", timedelta(minutes=15), per_client=120, per_client_and_email=3, per_email=10
)
RESET_CODE_LIMIT = RateLimit(
    "reset-code", timedelta(minutes=15), per_client=360, per_client_and_email=10, per_email=50
)


@dataclass(frozen=True)
class RateLimiter:
    session: AsyncSession
    client_network: str

    async def count_attempt(self, limit: RateLimit, email: str) -> None:
        """Raise `RateLimitedError` past `limit`. Commits, so that a failed request counts too."""
        await self._increment(build_key(limit.name, self.client_network), limit, limit.per_client)
        await self._increment(
            build_key(limit.name, self.client_network, email), limit, limit.per_client_and_email
        )
        # A refused client never reaches this counter, so it cannot lock the driver out.
        await self._increment(build_key(limit.name, "*", email), limit, limit.per_email)

    async def clear_attempts(self, limit: RateLimit, email: str) -> None:
        key = build_key(limit.name, self.client_network, email)
        await self.session.exec(delete(AttemptCounter).where(col(AttemptCounter.key) == key))

    async def _increment(self, key: str, limit: RateLimit, max_count: int) -> None:
        now = datetime.now(UTC)
        is_current = col(AttemptCounter.expires_at) > now
        window_end = now + limit.window
        result = await self.session.exec(
            insert(AttemptCounter)
            .values(key=key, attempt_count=1, expires_at=window_end)
            .on_conflict_do_update(
                index_elements=["key"],
                set_={
                    "attempt_count": case((is_current, AttemptCounter.attempt_count + 1), else_=1),
                    "expires_at": case((is_current, AttemptCounter.expires_at), else_=window_end),
                },
            )
            .returning(col(AttemptCounter.attempt_count), col(AttemptCounter.expires_at))
        )
        attempt_count, expires_at = result.one()
        await self.session.commit()
        if attempt_count > max_count:
            delay_sec = math.ceil((expires_at - now).total_seconds())
            raise RateLimitedError(
                f"too many {limit.name} attempts; retry in {delay_sec} s",
                {"Retry-After": str(delay_sec)},
            )


def build_key(*parts: str) -> str:
    """Hash the parts, because a mistyped email can be a password."""
    return hashlib.sha256("\n".join(parts).encode()).hexdigest()


def get_client_network(host: str) -> str:
    """Return the /64 network of an IPv6 `host`, which one subscriber controls, or else `host`."""
    try:
        address = IPv6Address(host)
    except AddressValueError:
        return host
    network = IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


async def get_rate_limiter(request: Request, session: SessionDep) -> RateLimiter:
    return RateLimiter(session, get_client_network(request.client.host if request.client else ""))


RateLimiterDep = Annotated[RateLimiter, Depends(get_rate_limiter)]
