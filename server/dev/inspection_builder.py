"""Builds inspections in the format that a phone uploads."""

from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Any, get_args
from uuid import UUID, uuid4

from dev.inspection_images import draw_signature
from mileward.inspections.schemas import TrailerComponent, VehicleComponent


def build_defect(photo_count: int = 0, **overrides: object) -> dict[str, Any]:
    return {
        "id": str(uuid4()),
        "component": "tires",
        "trailerNumber": None,
        "note": "Left steer tire worn on outer edge",
        "photoKeys": [str(uuid4()) for _ in range(photo_count)],
        **overrides,
    }


def build_inspection(
    vehicle_id: UUID,
    defects: Sequence[dict[str, Any]] = (),
    trailer_numbers: Sequence[str] = (),
    **overrides: object,
) -> dict[str, Any]:
    parts = [
        *((component, None) for component in get_args(VehicleComponent)),
        *((name, number) for number in trailer_numbers for name in get_args(TrailerComponent)),
    ]
    failed_parts = {(defect["component"], defect["trailerNumber"]) for defect in defects}
    return {
        "id": str(uuid4()),
        "type": "pre",
        "vehicleId": str(vehicle_id),
        "trailerNumbers": list(trailer_numbers),
        "odometer": 412_078,
        "items": [
            {"component": name, "trailerNumber": number, "ok": (name, number) not in failed_parts}
            for name, number in parts
        ],
        "defects": list(defects),
        "reviewedDefects": [],
        "isSafeToOperate": True,
        "signedAt": datetime.now(UTC).isoformat(),
        "signature": draw_signature(),
        **overrides,
    }
