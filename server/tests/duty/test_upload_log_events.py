from uuid import uuid4

import pytest
from sqlalchemy import Engine, event

from dev.factories import build_driver
from mileward.batches import MAX_BATCH_SIZE


def test_repeated_upload_is_a_duplicate(upload_events, build_record):
    record = build_record()
    upload_events([record])

    assert upload_events([record]) == ["duplicate"]


def test_stored_event_cannot_be_overwritten(upload_events, download_page, build_record):
    record = build_record(status="ON")
    upload_events([record])

    assert upload_events([record | {"status": "OFF"}]) == ["rejected"]
    assert download_page()["events"][0]["status"] == "ON"


def test_full_batch_is_one_insert(upload_events, build_record):
    records = [build_record() for _ in range(MAX_BATCH_SIZE)]
    statements = []

    def record_statement(connection, cursor, statement, parameters, context, executemany):
        statements.append((statement, parameters))

    event.listen(Engine, "before_cursor_execute", record_statement)
    upload_events(records)
    event.remove(Engine, "before_cursor_execute", record_statement)

    [parameters] = [values for sql, values in statements if sql.startswith("INSERT")]
    assert isinstance(parameters, dict)


@pytest.mark.parametrize(
    "fields",
    [
        {"status": "REST"},
        {"type": "unknown"},
        {"status": "D", "specialCategory": "PC"},
        {"lat": 91},
        {"note": "\x00"},
        {"sequenceId": 0x10000},
        {"startAt": "2027-01-08T14:00:00"},
        {"origin": "fleet"},
        pytest.param({"editedFrom": str(uuid4())}, id="unknown original"),
    ],
    ids=str,
)
def test_invalid_event_does_not_fail_the_others(upload_events, build_record, fields):
    assert upload_events([build_record(**fields), build_record()]) == ["rejected", "stored"]


def test_event_for_another_driver_is_rejected(upload_events, build_record, other_driver):
    assert upload_events([build_record(driverId=str(other_driver.id))]) == ["rejected"]


def test_edit_of_another_drivers_record_is_rejected(
    upload_events, build_record, other_driver, other_driver_headers
):
    original = build_record(driverId=str(other_driver.id))
    upload_events([original], other_driver_headers)

    assert upload_events([build_record(editedFrom=original["id"])]) == ["rejected"]


def test_edit_can_follow_its_original_in_one_batch(upload_events, build_record):
    original = build_record()

    assert upload_events([original, build_record(editedFrom=original["id"])]) == ["stored"] * 2


def test_record_cannot_edit_itself(upload_events, build_record):
    record = build_record()

    assert upload_events([record | {"editedFrom": record["id"]}]) == ["rejected"]


@pytest.mark.parametrize(
    ("origin", "expected_status"),
    [("auto", "rejected"), ("unidentified", "rejected"), ("driver", "stored")],
)
def test_only_manual_driving_can_be_edited(upload_events, build_record, origin, expected_status):
    drive = build_record(status="D", origin=origin)
    upload_events([drive])

    assert upload_events([build_record(editedFrom=drive["id"])]) == [expected_status]


def test_answer_must_refer_to_a_proposal(upload_events, build_event, build_record):
    record = build_record()
    answer = build_event(type="proposalAnswer", proposalId=record["id"], isAccepted=False)

    assert upload_events([record, answer]) == ["stored", "rejected"]


def test_expired_entitlement_still_uploads(upload_events, build_record, expire_entitlements):
    expire_entitlements()

    assert upload_events([build_record()]) == ["stored"]


def test_driver_who_never_held_eld_gets_403(
    client, fleet, save_row, create_driver_headers, build_record
):
    headers = create_driver_headers(save_row(build_driver(fleet, ["checkin"])))

    response = client.post("/duty", json={"records": [build_record()]}, headers=headers)

    assert response.status_code == 403
