from uuid import uuid4

import pytest

COMMENT_TEXT = "A car cut in 🚗'); --"


@pytest.fixture
def upload_comment(client, event_id, driver_headers):
    """Upload one comment, and return its status."""

    def upload_comment(headers=driver_headers, **overrides):
        record = {
            "id": str(uuid4()),
            "eventId": event_id,
            "text": COMMENT_TEXT,
            "createdAt": "2025-06-10T20:00:00Z",
        } | overrides
        response = client.post("/event-comments", json={"records": [record]}, headers=headers)
        return response.json()["results"][0]["status"]

    return upload_comment


@pytest.fixture
def poll_comments(client, fleet_headers):
    def poll_comments(headers=fleet_headers, **query):
        return client.get("/fleet/event-comments", params=query, headers=headers).json()

    return poll_comments


def test_comment_is_listed_with_its_event(upload_comment, get_json):
    upload_comment()

    [event] = get_json("/events")["events"]

    assert [comment["text"] for comment in event["comments"]] == [COMMENT_TEXT]


def test_fleet_reads_the_comments_of_an_event(upload_comment, client, driver_path, fleet_headers):
    upload_comment()

    event = client.get(f"{driver_path}/events/e1", headers=fleet_headers).json()

    assert [comment["text"] for comment in event["comments"]] == [COMMENT_TEXT]


def test_polled_comment_carries_the_external_ids(upload_comment, poll_comments, driver):
    upload_comment()

    [comment] = poll_comments()

    assert (comment["driverExternalId"], comment["eventExternalId"]) == (driver.external_id, "e1")


def test_polling_finds_an_older_comment_that_arrives_late(upload_comment, poll_comments):
    upload_comment()
    [first_comment] = poll_comments()

    upload_comment(text="Written offline", createdAt="2025-06-10T17:00:00Z")

    comments = poll_comments(after=first_comment["sequence"])
    assert [comment["text"] for comment in comments] == ["Written offline"]


def test_another_fleet_reads_no_comment(upload_comment, poll_comments, other_fleet_headers):
    upload_comment()

    assert poll_comments(other_fleet_headers) == []


def test_repeated_comment_is_a_duplicate(upload_comment):
    comment_id = str(uuid4())
    upload_comment(id=comment_id)

    assert upload_comment(id=comment_id) == "duplicate"


def test_comment_on_an_event_of_another_driver_is_rejected(upload_comment, other_driver_headers):
    assert upload_comment(other_driver_headers) == "rejected"


@pytest.mark.parametrize("text", ["", "  ", "\x00", "x" * 1001])
def test_invalid_text_is_rejected(upload_comment, text):
    assert upload_comment(text=text) == "rejected"


def test_comment_is_stored_after_a_retraction(upload_comment, retract_event):
    retract_event()

    assert upload_comment() == "stored"
