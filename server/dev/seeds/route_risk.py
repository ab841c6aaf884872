from sqlmodel.ext.asyncio.session import AsyncSession


async def seed_hazards(session: AsyncSession) -> None:
    pass


async def seed_road_conditions(session: AsyncSession) -> None:
    pass
