from uuid import uuid4

import pytest


@pytest.fixture
def original_record(upload_events, build_record):
    record = build_record()
    upload_events([record])
    return record


@pytest.fixture
def propose_edit(client, fleet_headers, driver, original_record):
    proposal = {
        "id": str(uuid4()),
        "editedFrom": original_record["id"],
        "status": "OFF",
        "startAt": original_record["startAt"],
        "note": "Released from duty at the dock",
        "proposedBy": {"firstName": "Fleet", "lastName": "Office", "eldUsername": "office"},
    }
    path = f"/fleet/drivers/{driver.external_id}/log/proposals"
    return lambda headers=fleet_headers, **fields: client.post(
        path, json=proposal | fields, headers=headers
    )


def test_proposal_has_the_origin_fleet(propose_edit):
    assert propose_edit().json()["origin"] == "fleet"


def test_driver_downloads_the_proposal(propose_edit, download_page):
    proposal = propose_edit().json()

    assert download_page()["events"][-1] == proposal


def test_proposal_keeps_the_position_and_odometer_of_the_original(propose_edit, original_record):
    proposal = propose_edit().json()

    assert (proposal["lat"], proposal["odometer"]) == (
        original_record["lat"],
        original_record["odometer"],
    )


def test_new_location_replaces_the_position(propose_edit):
    proposal = propose_edit(locationText="Gary, IN").json()

    assert (proposal["lat"], proposal["locationSource"]) == (None, "manual")


def test_proposal_can_add_a_record(propose_edit):
    proposal = propose_edit(editedFrom=None, locationText="Gary, IN").json()

    assert (proposal["editedFrom"], proposal["locationText"]) == (None, "Gary, IN")


def test_proposals_get_distinct_sequence_ids(propose_edit):
    sequence_ids = [propose_edit(id=str(uuid4())).json()["sequenceId"] for _ in range(2)]

    assert sequence_ids == [0xFFFF, 0xFFFE]


def test_retry_returns_the_stored_proposal(propose_edit):
    assert propose_edit().json() == propose_edit().json()


def test_reused_id_with_other_content_gets_409(propose_edit):
    propose_edit()

    assert propose_edit(status="SB").status_code == 409


def test_driver_can_answer_a_proposal(propose_edit, upload_events, build_event):
    proposal_id = propose_edit().json()["id"]

    answer = build_event(type="proposalAnswer", proposalId=proposal_id, isAccepted=True)

    assert upload_events([answer]) == ["stored"]


def test_edit_of_automatic_driving_gets_422(propose_edit, upload_events, build_record):
    drive = build_record(status="D", origin="auto")
    upload_events([drive])

    response = propose_edit(editedFrom=drive["id"])

    assert response.status_code == 422
    assert "automatic driving" in response.json()["detail"]


@pytest.mark.parametrize(
    ("fields", "expected_detail"),
    [
        ({"note": "abc"}, "note"),
        ({"note": "a" * 61}, "note"),
        ({"note": "two\nlines"}, "note"),
        ({"specialCategory": "YM"}, "needs status ON"),
        ({"editedFrom": None}, "locationText is required"),
        ({"locaton": "Gary, IN"}, "locaton"),
    ],
)
def test_invalid_proposal_names_the_cause(propose_edit, fields, expected_detail):
    response = propose_edit(**fields)

    assert response.status_code == 422
    assert expected_detail in response.json()["detail"]


@pytest.mark.parametrize(
    ("age_hours", "expected_detail"),
    [(-1, "last 21 days"), (22 * 24, "last 21 days"), (30, "within 24 hours")],
)
def test_start_out_of_range_names_the_limit(
    propose_edit, format_past_instant, age_hours, expected_detail
):
    response = propose_edit(startAt=format_past_instant(hours=age_hours))

    assert expected_detail in response.json()["detail"]


def test_unknown_original_gets_404(propose_edit):
    assert propose_edit(editedFrom=str(uuid4())).status_code == 404


def test_another_fleet_gets_404(propose_edit, other_fleet_headers):
    assert propose_edit(other_fleet_headers).status_code == 404
