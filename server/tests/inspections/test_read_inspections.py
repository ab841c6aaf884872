from datetime import UTC, datetime, timedelta

import pytest

from dev.inspection_builder import build_defect, build_inspection
from mileward.inspections.schemas import InspectionPage


def test_inspection_is_submitted_until_its_photos_arrive(inspection, read_as_fleet):
    [listed] = read_as_fleet("/fleet/inspections")["inspections"]

    assert listed["state"] == "submitted"


def test_inspection_is_listed_again_as_synced(inspection, upload_photo, read_as_fleet):
    cursor = read_as_fleet("/fleet/inspections")["lastSequence"]

    upload_photo(inspection)

    [listed] = read_as_fleet("/fleet/inspections", after=cursor)["inspections"]
    assert listed["state"] == "synced"


def test_inspection_is_listed_again_after_a_certification(defect, certify_defect, read_as_fleet):
    cursor = read_as_fleet("/fleet/inspections")["lastSequence"]

    certify_defect(defect)

    [listed] = read_as_fleet("/fleet/inspections", after=cursor)["inspections"]
    assert listed["defects"][0]["status"] == "repaired"


def test_page_has_exactly_the_fields_of_its_schema(defect, certify_defect, read_as_fleet):
    certify_defect(defect)

    page = read_as_fleet("/fleet/inspections")

    assert page == InspectionPage.model_validate(page).model_dump(mode="json", by_alias=True)


@pytest.mark.parametrize("components", [[], ["wipers", "horn", "tires"]])
def test_defects_are_listed_as_reported(upload_inspection, vehicle, read_as_fleet, components):
    defects = [build_defect(component=component) for component in components]
    upload_inspection(build_inspection(vehicle.id, defects))

    [listed] = read_as_fleet("/fleet/inspections")["inspections"]

    assert [defect["component"] for defect in listed["defects"]] == components


def test_pages_list_each_inspection_once(upload_inspection, vehicle, read_as_fleet):
    expected_ids = [upload_inspection(build_inspection(vehicle.id))["id"] for _ in range(3)]

    first_page = read_as_fleet("/fleet/inspections", limit=2)
    last_page = read_as_fleet("/fleet/inspections", limit=2, after=first_page["lastSequence"])

    inspections = first_page["inspections"] + last_page["inspections"]
    assert [inspection["id"] for inspection in inspections] == expected_ids
    assert (first_page["hasMore"], last_page["hasMore"]) == (True, False)


def test_single_inspection_has_its_signature(inspection, read_as_fleet):
    body = read_as_fleet(f"/fleet/inspections/{inspection['id']}")

    assert body["signature"] == inspection["signature"]


def test_another_fleet_lists_no_inspection(client, inspection, other_fleet_headers):
    assert client.get("/fleet/inspections", headers=other_fleet_headers).json()["inspections"] == []


def test_another_driver_downloads_no_inspection(client, inspection, other_driver_headers):
    assert client.get("/inspections", headers=other_driver_headers).json()["inspections"] == []


def test_driver_downloads_the_last_92_days(
    client, driver_headers, upload_inspection, inspection, vehicle
):
    signed_at = datetime.now(UTC) - timedelta(days=93)
    upload_inspection(build_inspection(vehicle.id, signedAt=signed_at.isoformat()))

    page = client.get("/inspections", headers=driver_headers).json()

    assert [listed["id"] for listed in page["inspections"]] == [inspection["id"]]
