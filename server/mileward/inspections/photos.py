"""Validates, stores and links the photos of defects."""

import asyncio
import hashlib
from io import BytesIO
from uuid import UUID

from PIL import Image
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from mileward.adapters.storage import ObjectStorage
from mileward.batches import RecordResult, insert_records
from mileward.errors import ConflictError, InvalidInputError
from mileward.inspections.feed import INSPECTIONS_UPDATE, lock_inspections, renew_sequence
from mileward.inspections.models import Defect, Inspection, InspectionPhoto
from mileward.inspections.schemas import MAX_PHOTOS_PER_DEFECT, PhotoLink
from mileward.realtime.publisher import publish_update

MAX_PIXEL_COUNT = 25_000_000


def build_object_key(inspection_id: UUID, photo_key: UUID) -> str:
    return f"inspections/{inspection_id}/{photo_key}"


def validate_image(content: bytes) -> str:
    """Decode `content`, and return its media type."""
    try:
        with Image.open(BytesIO(content), formats=["JPEG", "PNG"]) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            image.load()
            return "image/png" if image.format == "PNG" else "image/jpeg"
    except Image.DecompressionBombError:
        raise InvalidInputError(f"file must have at most {MAX_PIXEL_COUNT} pixels") from None
    except (OSError, SyntaxError, ValueError):
        raise InvalidInputError("file must be a complete JPEG or PNG image") from None


async def store_photo(
    session: AsyncSession,
    storage: ObjectStorage,
    inspection: Inspection,
    photo_key: UUID,
    content: bytes,
) -> RecordResult:
    if not any(str(photo_key) in defect["photoKeys"] for defect in inspection.content["defects"]):
        raise ConflictError(
            f"photoKey {photo_key} is not in the signed inspection, which cannot change; "
            f"a defect has at most {MAX_PHOTOS_PER_DEFECT} photos"
        )
    content_type = await asyncio.to_thread(validate_image, content)
    sha256 = hashlib.sha256(content).hexdigest()
    row = {"id": photo_key, "inspection_id": inspection.id, "sha256": sha256}
    [result] = await insert_records(session, InspectionPhoto, [row])
    if result.status == "rejected":
        raise ConflictError(f"photoKey {photo_key} is already stored with another image")
    if result.status == "stored":
        # A storage failure rolls the row back. The lock comes later, so no writer waits for S3.
        await storage.put_object(build_object_key(inspection.id, photo_key), content, content_type)
        await lock_inspections(session, inspection.fleet_id)
        await renew_sequence(session, Inspection, inspection.id)
        await publish_update(session, inspection.driver_id, INSPECTIONS_UPDATE)
    return result


async def list_photo_links(
    session: AsyncSession, storage: ObjectStorage, defect: Defect
) -> list[PhotoLink]:
    """Sign a URL for each photo of `defect` that has arrived."""
    rows = await session.exec(
        select(InspectionPhoto.id).where(InspectionPhoto.inspection_id == defect.inspection_id)
    )
    stored_keys = set(rows)
    return [
        PhotoLink(
            key=key, url=storage.sign_download_url(build_object_key(defect.inspection_id, key))
        )
        for key in map(UUID, defect.content["photoKeys"])
        if key in stored_keys
    ]
