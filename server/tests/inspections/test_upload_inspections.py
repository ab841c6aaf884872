from uuid import uuid4

import pytest

from dev.factories import build_vehicle
from dev.inspection_builder import build_defect, build_inspection


def test_repeated_upload_is_a_duplicate(upload_inspection, inspection, read_as_fleet):
    result = upload_inspection(inspection)

    assert result["status"] == "duplicate"
    assert len(read_as_fleet("/fleet/defects")["defects"]) == 1


def test_repeated_upload_keeps_a_certification(
    upload_inspection, inspection, defect, certify_defect, read_as_fleet
):
    certify_defect(defect)

    result = upload_inspection(inspection)

    assert result["status"] == "duplicate"
    assert read_as_fleet("/fleet/defects")["defects"] == []


@pytest.mark.parametrize(
    "change",
    [{"odometer": 1}, {"isSafeToOperate": False}, {"signature": "data:image/png;base64,AAAA"}],
)
def test_signed_inspection_cannot_change(upload_inspection, inspection, read_as_fleet, change):
    original = read_as_fleet(f"/fleet/inspections/{inspection['id']}")

    result = upload_inspection(inspection | change)

    assert result["status"] == "rejected"
    assert read_as_fleet(f"/fleet/inspections/{inspection['id']}") == original


@pytest.mark.parametrize(
    ("overrides", "expected_detail"),
    [
        ({"odometer": -1}, "odometer: Input should be greater than or equal to 0"),
        ({"signature": None}, "signature"),
        ({"items": []}, "items must have each component"),
        ({"trailerNumbers": ["5310"]}, "items must have each component"),
        ({"isSafeToOperate": False}, "defects must not be empty"),
        ({"defects": [build_defect(note="  ")]}, "defects.0.note"),
        ({"defects": [build_defect(note="a\x00")]}, "NUL"),
        ({"defects": [build_defect(photo_count=5)]}, "photoKeys: List should have at most 4"),
        ({"defects": [build_defect(), build_defect()]}, "one entry for each item"),
        ({"defects": [build_defect(photoKeys=[str(uuid4())] * 2)]}, "must not repeat"),
    ],
)
def test_invalid_inspection_is_rejected(upload_inspection, vehicle, overrides, expected_detail):
    result = upload_inspection(build_inspection(vehicle.id, **overrides))

    assert result["status"] == "rejected"
    assert expected_detail in result["detail"]


def test_odometer_of_zero_is_stored(upload_inspection, vehicle):
    assert upload_inspection(build_inspection(vehicle.id, odometer=0))["status"] == "stored"


def test_vehicle_of_another_fleet_is_rejected(upload_inspection, other_fleet, save_row):
    vehicle = save_row(build_vehicle(other_fleet))

    result = upload_inspection(build_inspection(vehicle.id))

    assert result["detail"] == f"vehicle {vehicle.id} does not exist"


def test_deactivated_vehicle_is_accepted(upload_inspection, fleet, save_row):
    vehicle = save_row(build_vehicle(fleet, is_active=False))

    assert upload_inspection(build_inspection(vehicle.id))["status"] == "stored"


def test_defect_id_of_another_inspection_is_rejected(upload_inspection, vehicle, defect):
    result = upload_inspection(build_inspection(vehicle.id, [defect]))

    assert result["detail"] == f"defect {defect['id']} belongs to another inspection"
