"""Merges imported crashes into their source and recomputes its hazards."""

from collections import Counter
from dataclasses import dataclass

from sqlalchemy import delete, text
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from mileward.database import build_any_condition
from mileward.hazards.crash_formats import FARS_SOURCE_NAME
from mileward.hazards.crash_records import CrashRecord, reject_reused_id
from mileward.hazards.hazard_rules import build_hazards, find_superseded_ids
from mileward.hazards.models import Crash, CrashSource, Hazard
from mileward.importing.bulk_insert import copy_rows

# Files that repeat this share of a stored year's crashes revise the year. Others are an extract.
MIN_REVISION_OVERLAP = 0.9


@dataclass(frozen=True)
class CrashImportResult:
    added_count: int
    updated_count: int
    retracted_count: int
    stored_count: int
    hazards: list[Hazard]


async def load_crashes(session: AsyncSession, source_name: str) -> dict[str, CrashRecord]:
    columns = [getattr(Crash, name) for name in CrashRecord._fields]
    rows = await session.exec(select(*columns).where(Crash.source_name == source_name))
    return {crash.record_id: crash for crash in map(CrashRecord._make, rows)}


def find_retracted_ids(
    stored_by_id: dict[str, CrashRecord], crashes_by_id: dict[str, CrashRecord]
) -> list[str]:
    """Return the stored crashes that a revision of their year no longer contains or locates."""
    stored_counts = Counter(crash.year for crash in stored_by_id.values())
    absent_crashes = [
        crash for crash in stored_by_id.values() if crash.record_id not in crashes_by_id
    ]
    repeated_counts = stored_counts - Counter(crash.year for crash in absent_crashes)
    return [
        crash.record_id
        for crash in absent_crashes
        if repeated_counts[crash.year] >= MIN_REVISION_OVERLAP * stored_counts[crash.year]
    ]


async def delete_crashes(session: AsyncSession, source_name: str, record_ids: list[str]) -> None:
    is_listed = build_any_condition(col(Crash.record_id), record_ids)
    await session.exec(delete(Crash).where(col(Crash.source_name) == source_name, is_listed))


async def insert_crashes(
    session: AsyncSession, source_name: str, crashes: list[CrashRecord]
) -> None:
    rows = ((source_name, *crash) for crash in crashes)
    await copy_rows(session, Crash, ["source_name", *CrashRecord._fields], rows)


async def replace_hazards(session: AsyncSession, source_name: str, hazards: list[Hazard]) -> None:
    """Replace one source's hazards, and decide again which hazards of all sources are active."""
    await session.exec(delete(Hazard).where(col(Hazard.source_name) == source_name))
    all_hazards = [*hazards, *await session.exec(select(Hazard))]
    superseded_ids = find_superseded_ids(all_hazards)
    for hazard in all_hazards:
        hazard.active = hazard.id not in superseded_ids
    session.add_all(hazards)


async def store_crashes(
    session: AsyncSession,
    source: CrashSource,
    crashes_by_id: dict[str, CrashRecord],
    should_replace: bool,
) -> CrashImportResult:
    # Serializes imports, which read each other's hazards. It does not block API reads.
    connection = await session.connection()
    await connection.execute(text("LOCK TABLE crash_source IN EXCLUSIVE MODE"))
    await session.merge(source)
    await session.flush()
    if should_replace:
        await session.exec(delete(Crash).where(col(Crash.source_name) == source.name))

    stored_by_id = await load_crashes(session, source.name)
    changed_crashes = [
        crash for crash in crashes_by_id.values() if crash != stored_by_id.get(crash.record_id)
    ]
    updated_crashes = [crash for crash in changed_crashes if crash.record_id in stored_by_id]
    for crash in updated_crashes:
        reject_reused_id(stored_by_id[crash.record_id], crash)

    # NHTSA publishes each year twice. Another source's export can be a moving window of dates.
    is_fars = source.name == FARS_SOURCE_NAME
    retracted_ids = find_retracted_ids(stored_by_id, crashes_by_id) if is_fars else []
    updated_ids = [crash.record_id for crash in updated_crashes]
    await delete_crashes(session, source.name, retracted_ids + updated_ids)
    await insert_crashes(session, source.name, changed_crashes)
    for record_id in retracted_ids:
        del stored_by_id[record_id]

    stored_by_id.update(crashes_by_id)
    hazards = build_hazards(source, list(stored_by_id.values()))
    await replace_hazards(session, source.name, hazards)
    return CrashImportResult(
        added_count=len(changed_crashes) - len(updated_crashes),
        updated_count=len(updated_crashes),
        retracted_count=len(retracted_ids),
        stored_count=len(stored_by_id),
        hazards=hazards,
    )
