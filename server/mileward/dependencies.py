"""Request dependencies that every feature uses."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from mileward.adapters import Adapters
from mileward.config import Settings
from mileward.database import open_session


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.state.settings
    return settings


async def get_adapters(connection: HTTPConnection) -> Adapters:
    adapters: Adapters = connection.state.adapters
    return adapters


async def get_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    # The semaphore is FIFO. The pool is not, so under overload it can starve a waiting request.
    async with connection.state.session_semaphore, open_session(connection.state.engine) as session:
        yield session


SettingsDep = Annotated[Settings, Depends(get_settings)]
AdaptersDep = Annotated[Adapters, Depends(get_adapters)]
# The function scope commits before the response is sent, so a failed commit cannot answer 200.
SessionDep = Annotated[AsyncSession, Depends(get_session, scope="function")]
