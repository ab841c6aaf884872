"""Idempotent batch uploads from the app's outbox. One bad record never fails the others."""

from collections.abc import Sequence
from typing import Any, Generic, Literal, TypeVar
from uuid import UUID

from pydantic import Field, SkipValidation, TypeAdapter, ValidationError
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Field as Column
from sqlmodel import SQLModel, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from mileward.errors import InvalidInputError
from mileward.schemas import ApiModel
from mileward.validation_messages import describe_validation_errors

MAX_BATCH_SIZE = 200


class ClientRecord(ApiModel):
    """An uploaded record. The client generates `id`, so that a retry is recognized."""

    id: UUID


class ClientRecordTable(SQLModel):
    id: UUID = Column(primary_key=True)


RecordT = TypeVar("RecordT", bound=ClientRecord)


class Batch(ApiModel, Generic[RecordT]):
    # `validate_batch` validates each record separately.
    records: list[SkipValidation[RecordT]] = Field(min_length=1, max_length=MAX_BATCH_SIZE)


class RecordResult(ApiModel):
    id: UUID
    status: Literal["stored", "duplicate", "rejected"]
    detail: str | None = None


class BatchResponse(ApiModel):
    results: list[RecordResult]


def reject_record(record_id: UUID, detail: str) -> RecordResult:
    return RecordResult(id=record_id, status="rejected", detail=detail)


def validate_batch(
    batch: Batch[RecordT], schema: type[RecordT] | TypeAdapter[RecordT]
) -> tuple[list[RecordT], list[RecordResult]]:
    """Return the valid records of `batch`, and a rejection for each invalid one."""
    adapter = schema if isinstance(schema, TypeAdapter) else TypeAdapter(schema)
    valid_records: list[RecordT] = []
    rejections: list[RecordResult] = []
    for record_id, raw_record in zip(read_record_ids(batch), batch.records, strict=True):
        try:
            valid_records.append(adapter.validate_python(raw_record))
        except ValidationError as error:
            rejections.append(reject_record(record_id, describe_validation_errors(error.errors())))
    return valid_records, rejections


def read_record_ids(batch: Batch[RecordT]) -> list[UUID]:
    """Results are keyed by ID, so a missing or repeated ID fails the whole request."""
    try:
        record_ids = [ClientRecord.model_validate(record).id for record in batch.records]
    except ValidationError:
        raise InvalidInputError("every item of records must have a UUID as its id") from None
    if len(set(record_ids)) < len(record_ids):
        raise InvalidInputError("records must not repeat an id")
    return record_ids


async def insert_records(
    session: AsyncSession, table: type[ClientRecordTable], rows: Sequence[dict[str, Any]]
) -> list[RecordResult]:
    """Insert `rows` with one statement. A stored row is never overwritten."""
    if not rows:
        return []
    statement = insert(table).on_conflict_do_nothing(index_elements=["id"]).returning(col(table.id))
    connection = await session.connection()
    stored_ids = set(await connection.scalars(statement, rows))
    results = [
        RecordResult(id=row["id"], status="stored") for row in rows if row["id"] in stored_ids
    ]

    repeated_rows = {row["id"]: row for row in rows if row["id"] not in stored_ids}
    if repeated_rows:
        originals = await session.exec(select(table).where(col(table.id).in_(repeated_rows)))
        results += [compare_record(original, repeated_rows[original.id]) for original in originals]
    return results


def compare_record(original: ClientRecordTable, row: dict[str, Any]) -> RecordResult:
    if all(getattr(original, column) == value for column, value in row.items()):
        return RecordResult(id=original.id, status="duplicate")
    return reject_record(original.id, f"id {original.id} is already stored with other content")
