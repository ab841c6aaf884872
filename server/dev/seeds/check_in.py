from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seeds.accounts import DemoFleet
from mileward.adapters.storage import ObjectStorage


async def seed_check_in(session: AsyncSession, demo: DemoFleet, storage: ObjectStorage) -> None:
    pass
