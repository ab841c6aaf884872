import pytest

from dev.factories import build_driver, build_vehicle
from dev.inspection_builder import build_defect, build_inspection


@pytest.fixture
def download_defects(client, other_driver_headers):
    def download_defects(**params):
        return client.get("/defects", params=params, headers=other_driver_headers).json()

    return download_defects


@pytest.fixture
def list_statuses_to_review(download_defects):
    def list_statuses_to_review():
        return [defect["status"] for defect in download_defects()["defects"]]

    return list_statuses_to_review


@pytest.fixture
def review_defect(upload_inspection, other_driver_headers):
    def review_defect(vehicle, defect, status="repaired", **overrides):
        reviewed_defects = [defect | {"status": status}]
        record = build_inspection(vehicle.id, reviewedDefects=reviewed_defects, **overrides)
        assert upload_inspection(record, other_driver_headers)["status"] == "stored"

    return review_defect


@pytest.fixture
def other_vehicle(fleet, save_row):
    return save_row(build_vehicle(fleet, "307"))


def test_fleet_lists_an_open_defect(defect, vehicle, read_as_fleet):
    [listed] = read_as_fleet("/fleet/defects")["defects"]

    expected_fields = defect | {"status": "open", "vehicleExternalId": vehicle.external_id}
    assert listed.items() >= expected_fields.items()


def test_vehicle_filter_omits_other_vehicles(
    defect, other_vehicle, upload_inspection, read_as_fleet
):
    other_defect = build_defect()
    upload_inspection(build_inspection(other_vehicle.id, [other_defect]))

    page = read_as_fleet("/fleet/defects", vehicle=other_vehicle.external_id)

    assert [listed["id"] for listed in page["defects"]] == [other_defect["id"]]


def test_another_fleet_lists_no_defect(client, defect, other_fleet_headers):
    assert client.get("/fleet/defects", headers=other_fleet_headers).json()["defects"] == []


def test_driver_of_another_fleet_lists_no_defect(
    client, defect, other_fleet, save_row, create_driver_headers
):
    headers = create_driver_headers(save_row(build_driver(other_fleet)))

    assert client.get("/defects", headers=headers).json()["defects"] == []


@pytest.mark.parametrize("status", ["repaired", "no_repair_needed"])
def test_next_driver_sees_the_certification(
    defect, certify_defect, list_statuses_to_review, status
):
    certify_defect(defect, status=status)

    assert list_statuses_to_review() == [status]


def test_repeated_certification_returns_the_original(defect, certify_defect):
    original = certify_defect(defect).raise_for_status().json()

    assert certify_defect(defect).json() == original


def test_certification_cannot_change(defect, certify_defect):
    certify_defect(defect)

    assert certify_defect(defect, status="no_repair_needed").status_code == 409


@pytest.mark.parametrize("overrides", [{"status": "open"}, {"certifiedBy": " "}, {"notes": "x"}])
def test_invalid_certification_is_refused(defect, certify_defect, overrides):
    assert certify_defect(defect, **overrides).status_code == 422


def test_reviewed_certification_is_not_listed_again(
    defect, vehicle, certify_defect, review_defect, list_statuses_to_review
):
    certify_defect(defect)

    review_defect(vehicle, defect)

    assert list_statuses_to_review() == []


def test_review_does_not_close_an_open_defect(
    defect, vehicle, review_defect, list_statuses_to_review
):
    review_defect(vehicle, defect)

    assert list_statuses_to_review() == ["open"]


def test_certification_that_the_driver_did_not_see_stays_listed(
    defect, vehicle, certify_defect, review_defect, list_statuses_to_review
):
    certify_defect(defect)

    review_defect(vehicle, defect, status="open")

    assert list_statuses_to_review() == ["repaired"]


def test_review_on_another_vehicle_does_not_count(
    defect, other_vehicle, certify_defect, review_defect, list_statuses_to_review
):
    certify_defect(defect)

    review_defect(other_vehicle, defect)

    assert list_statuses_to_review() == ["repaired"]


def test_trailer_defect_is_reviewed_behind_another_vehicle(
    vehicle,
    other_vehicle,
    upload_inspection,
    certify_defect,
    review_defect,
    list_statuses_to_review,
):
    defect = build_defect(trailerNumber="5310")
    upload_inspection(build_inspection(vehicle.id, [defect], ["5310"]))
    certify_defect(defect).raise_for_status()

    review_defect(other_vehicle, defect, trailer_numbers=["5310"])

    assert list_statuses_to_review() == []


def test_download_lists_only_the_changed_defect(
    defect, vehicle, upload_inspection, certify_defect, download_defects
):
    upload_inspection(build_inspection(vehicle.id, [build_defect()]))
    cursor = download_defects()["lastSequence"]

    certify_defect(defect)

    assert [listed["id"] for listed in download_defects(after=cursor)["defects"]] == [defect["id"]]


def test_download_lists_the_id_of_a_reviewed_defect(
    defect, vehicle, certify_defect, review_defect, download_defects
):
    certify_defect(defect)
    cursor = download_defects()["lastSequence"]

    review_defect(vehicle, defect)

    assert download_defects(after=cursor)["reviewedIds"] == [defect["id"]]


def test_new_phone_skips_the_reviewed_history(
    defect, vehicle, upload_inspection, certify_defect, review_defect, download_defects
):
    upload_inspection(build_inspection(vehicle.id, [build_defect()]))
    certify_defect(defect)
    review_defect(vehicle, defect)

    first_page = download_defects()
    next_page = download_defects(after=first_page["lastSequence"])

    assert first_page["reviewedIds"] + next_page["reviewedIds"] == []


def test_download_pages_list_each_defect_once(vehicle, upload_inspection, download_defects):
    defects = [build_defect(component=component) for component in ("tires", "horn", "wipers")]
    upload_inspection(build_inspection(vehicle.id, defects))

    first_page = download_defects(limit=2)
    last_page = download_defects(limit=2, after=first_page["lastSequence"])

    listed_ids = [listed["id"] for listed in first_page["defects"] + last_page["defects"]]
    assert listed_ids == [defect["id"] for defect in defects]


def test_certification_keeps_the_order_of_a_report(
    vehicle, upload_inspection, certify_defect, read_as_fleet
):
    defects = [build_defect(component="tires"), build_defect(component="horn")]
    upload_inspection(build_inspection(vehicle.id, defects))

    certify_defect(defects[0])

    [inspection] = read_as_fleet("/fleet/inspections")["inspections"]
    assert [listed["component"] for listed in inspection["defects"]] == ["tires", "horn"]
