import pytest

SIGNATURE = "data:image/png;base64,iVBORw0KGgo="


@pytest.fixture
def log_path(driver):
    return f"/fleet/drivers/{driver.external_id}/log"


@pytest.fixture
def certification_event(upload_events, build_event):
    event = build_event(type="certification", date="2027-01-07", recordIds=[], signature=SIGNATURE)
    upload_events([event])
    return event


def test_log_has_the_original_and_its_edit(
    client, fleet_headers, log_path, upload_events, build_record
):
    original = build_record()
    upload_events([original, build_record(editedFrom=original["id"])])

    events = client.get(log_path, headers=fleet_headers).json()["events"]

    assert [event["editedFrom"] for event in events] == [None, original["id"]]


def test_another_fleet_gets_404(client, other_fleet_headers, log_path):
    assert client.get(log_path, headers=other_fleet_headers).status_code == 404


def test_unidentified_log_has_only_events_without_a_driver(
    client, fleet_headers, upload_events, build_record
):
    unidentified_record = build_record(driverId=None)
    upload_events([unidentified_record, build_record()])

    events = client.get("/fleet/unidentified-log", headers=fleet_headers).json()["events"]

    assert [event["id"] for event in events] == [unidentified_record["id"]]


def test_unidentified_log_omits_other_fleets(
    client, other_fleet_headers, upload_events, build_record
):
    upload_events([build_record(driverId=None)])

    assert client.get("/fleet/unidentified-log", headers=other_fleet_headers).json()["events"] == []


def test_page_omits_the_signature(client, fleet_headers, log_path, certification_event):
    [event] = client.get(log_path, headers=fleet_headers).json()["events"]

    assert event["signature"] is None


def test_certification_has_its_signature(client, fleet_headers, log_path, certification_event):
    response = client.get(
        f"{log_path}/certifications/{certification_event['id']}", headers=fleet_headers
    )

    assert response.json()["signature"] == SIGNATURE


def test_certification_of_another_driver_gets_404(
    client, fleet_headers, other_driver, certification_event
):
    path = (
        f"/fleet/drivers/{other_driver.external_id}/log/certifications/{certification_event['id']}"
    )

    assert client.get(path, headers=fleet_headers).status_code == 404
