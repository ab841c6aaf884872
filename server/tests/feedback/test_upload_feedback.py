from uuid import uuid4

import pytest
from sqlmodel import select

from mileward.batches import MAX_BATCH_SIZE
from mileward.feedback.models import Feedback


def build_record(**overrides):
    return {
        "id": str(uuid4()),
        "feature": "route_risk",
        "rating": 4,
        "text": "Useful on I-880 🚚'); DROP TABLE feedback; --",
        "createdAt": "2027-01-08T14:00:00.123Z",
    } | overrides


@pytest.fixture
def upload_records(client, driver_headers):
    def upload_records(records, headers=driver_headers):
        return client.post("/feedback", json={"records": records}, headers=headers)

    return upload_records


def get_statuses(response):
    return {result["id"]: result["status"] for result in response.json()["results"]}


def test_upload_stores_the_text_unchanged(upload_records, session):
    record = build_record()

    upload_records([record])

    assert session.exec(select(Feedback.text)).all() == [record["text"]]


def test_repeated_upload_is_a_duplicate(upload_records):
    record = build_record()
    upload_records([record])

    assert get_statuses(upload_records([record])) == {record["id"]: "duplicate"}


def test_reused_id_with_other_content_is_rejected(upload_records):
    record = build_record()
    upload_records([record])

    assert get_statuses(upload_records([record | {"rating": 1}])) == {record["id"]: "rejected"}


def test_id_of_another_driver_is_rejected(upload_records, other_driver_headers):
    record = build_record()
    upload_records([record], other_driver_headers)

    assert get_statuses(upload_records([record])) == {record["id"]: "rejected"}


@pytest.mark.parametrize(
    "overrides",
    [{"rating": 0}, {"rating": 6}, {"text": "\x00"}, {"createdAt": "2027-01-08T14:00:00"}],
)
def test_invalid_record_does_not_fail_the_others(upload_records, overrides):
    valid_record, invalid_record = build_record(), build_record(**overrides)

    statuses = get_statuses(upload_records([invalid_record, valid_record]))

    assert statuses == {valid_record["id"]: "stored", invalid_record["id"]: "rejected"}


@pytest.mark.parametrize(
    "records",
    [
        pytest.param([], id="empty"),
        pytest.param([build_record() for _ in range(MAX_BATCH_SIZE + 1)], id="too long"),
        pytest.param([build_record(id="1")], id="invalid ID"),
        pytest.param([build_record()] * 2, id="repeated ID"),
        pytest.param(["text"], id="not an object"),
    ],
)
def test_malformed_batch_returns_422(upload_records, records):
    assert upload_records(records).status_code == 422
