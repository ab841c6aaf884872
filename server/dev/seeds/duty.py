from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seeds.accounts import DemoFleet


async def seed_duty_log(session: AsyncSession, demo: DemoFleet) -> None:
    pass
