"""A pre-trip and a post-trip for each seeded shift, with one repaired and one open defect."""

from datetime import timedelta
from typing import Any

from sqlmodel.ext.asyncio.session import AsyncSession

from dev.inspection_builder import build_defect, build_inspection
from dev.inspection_images import draw_lamp_photo, draw_tire_photo
from dev.seeds.accounts import DemoFleet
from dev.seeds.duty import read_demo_log
from mileward.adapters.storage import ObjectStorage
from mileward.fleets.models import Driver, Vehicle
from mileward.inspections.defects import store_certification
from mileward.inspections.models import Inspection
from mileward.inspections.photos import store_photo
from mileward.inspections.schemas import DefectCertificationRequest, InspectionRecord
from mileward.inspections.uploads import store_inspection

LAMP_REPAIR = DefectCertificationRequest(
    status="repaired", certified_by="Santa Clara shop", note="Replaced the lamp and its pigtail"
)
# Counted from the last inspection: the post-trip at the terminal, before the restart.
LAMP_DEFECT_INDEX = -4


async def seed_inspections(session: AsyncSession, demo: DemoFleet, storage: ObjectStorage) -> None:
    photos_by_component = {"lights": draw_lamp_photo(), "tires": draw_tire_photo()}
    for login, vehicle in zip(("driver", "eld"), demo.vehicles, strict=True):
        driver = demo.drivers_by_login[login]
        for record in build_records(vehicle, await list_shift_fields(session, driver)):
            await store_inspection(session, driver, record)
            for defect in record.defects:
                inspection = await session.get_one(Inspection, record.id)
                photo = photos_by_component[defect.component]
                await store_photo(session, storage, inspection, defect.photo_keys[0], photo)
                if defect.component == "lights":
                    repaired_at = record.signed_at + timedelta(hours=14)
                    await store_certification(
                        session, demo.fleet.id, defect.id, LAMP_REPAIR, repaired_at
                    )


def build_records(vehicle: Vehicle, shift_fields: list[dict[str, Any]]) -> list[InspectionRecord]:
    lamp_defect = build_defect(1, component="lights", note="Right brake light is out")
    shift_fields[LAMP_DEFECT_INDEX] |= {"defects": [lamp_defect], "isSafeToOperate": False}
    shift_fields[LAMP_DEFECT_INDEX + 1]["reviewedDefects"] = [lamp_defect | {"status": "repaired"}]
    shift_fields[-1]["defects"] = [build_defect(1)]
    return [
        InspectionRecord.model_validate(build_inspection(vehicle.id, **fields))
        for fields in shift_fields
    ]


async def list_shift_fields(session: AsyncSession, driver: Driver) -> list[dict[str, Any]]:
    """Read the type, time, odometer and trailer of each inspection from the driver's log."""
    shift_fields = []
    trailer_numbers: list[str] = []
    for event in await read_demo_log(session, driver):
        # A shift's trip details are entered at the start of its pre-trip inspection.
        if event.type == "tripDetails":
            trailer_numbers = event.trailer_numbers
            fields = {"type": "pre", "signedAt": event.start_at + timedelta(minutes=17)}
        elif event.note == "End of day":
            fields = {"type": "post", "signedAt": event.start_at - timedelta(minutes=2)}
        else:
            continue
        shift_fields.append(
            {**fields, "odometer": event.odometer, "trailer_numbers": trailer_numbers}
        )
    return shift_fields
