import pytest

from mileward.events import router


def get_ids(page):
    return [event["id"] for event in page["events"]]


def test_events_are_listed_newest_first(put_event, get_json):
    newer = put_event("newer", occurredAt="2025-06-11T08:00:00Z").json()
    older = put_event("older", occurredAt="2025-06-09T08:00:00Z").json()

    assert get_ids(get_json("/events")) == [newer["id"], older["id"]]


def test_pages_hold_each_event_of_one_instant_once(put_event, get_json):
    expected_ids = [put_event(f"e{index}").json()["id"] for index in range(4)]

    first_page = get_json("/events?limit=2")
    last_page = get_json(f"/events?limit=2&cursor={first_page['nextCursor']}")

    assert sorted(get_ids(first_page) + get_ids(last_page)) == sorted(expected_ids)
    assert last_page["nextCursor"] is None


def test_new_event_does_not_shift_the_next_page(put_event, event_id, get_json):
    oldest = put_event("oldest", occurredAt="2025-06-01T08:00:00Z").json()
    cursor = get_json("/events?limit=1")["nextCursor"]

    put_event("newest", occurredAt="2025-06-20T08:00:00Z")

    assert get_ids(get_json(f"/events?cursor={cursor}")) == [oldest["id"]]


def test_only_new_omits_viewed_events(put_event, event_id, mark_viewed, get_json):
    mark_viewed(put_event("viewed").json()["id"])

    assert get_ids(get_json("/events?onlyNew=true")) == [event_id]


def test_new_count_exceeds_the_listed_ids(put_event, get_json, monkeypatch):
    monkeypatch.setattr(router, "MAX_NEW_EVENT_ID_COUNT", 2)
    for index in range(3):
        put_event(f"e{index}")

    page = get_json("/events?limit=1")

    assert (page["newCount"], len(page["newEventIds"])) == (3, 2)


@pytest.mark.parametrize(
    "query",
    [
        "cursor=abc",
        "cursor=é",
        "limit=0",
        "limit=101",
        "behaviour=%00",
        "to=9999-12-31",
        "from=2025-06-02&to=2025-06-01",
    ],
)
def test_invalid_query_returns_422(client, driver_headers, query):
    assert client.get(f"/events?{query}", headers=driver_headers).status_code == 422


def test_list_omits_events_of_another_driver(client, event_id, other_driver_headers):
    page = client.get("/events", headers=other_driver_headers).json()

    assert (page["events"], page["newEventIds"]) == ([], [])


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("GET", "/media"), ("POST", "/viewed")]
)
def test_event_of_another_driver_returns_404(
    client, event_id, other_driver_headers, method, suffix
):
    response = client.request(method, f"/events/{event_id}{suffix}", headers=other_driver_headers)

    assert response.status_code == 404


def test_media_of_a_retracted_event_returns_404(client, event_id, retract_event, driver_headers):
    retract_event()

    assert client.get(f"/events/{event_id}/media", headers=driver_headers).status_code == 404


@pytest.mark.parametrize("path", ["/events", "/events/{}", "/events/{}/media", "/scores", "/stats"])
def test_read_returns_403_after_the_entitlement_expires(
    client, event_id, driver_headers, expire_entitlements, path
):
    expire_entitlements()

    assert client.get(path.format(event_id), headers=driver_headers).status_code == 403


def test_video_url_expires_after_15_minutes(event_id, get_json):
    assert "X-Amz-Expires=900&" in get_json(f"/events/{event_id}/media")["videoUrl"]


def test_repeated_viewed_mark_keeps_the_first_time(event_id, mark_viewed, get_json):
    mark_viewed(event_id)
    first_viewed_at = get_json(f"/events/{event_id}")["viewedAt"]

    mark_viewed(event_id)

    assert first_viewed_at is not None
    assert get_json(f"/events/{event_id}")["viewedAt"] == first_viewed_at


def test_viewed_mark_is_accepted_after_a_retraction(event_id, retract_event, mark_viewed):
    retract_event()

    assert mark_viewed(event_id).status_code == 204


def test_viewed_mark_is_accepted_after_an_expiry(event_id, expire_entitlements, mark_viewed):
    expire_entitlements()

    assert mark_viewed(event_id).status_code == 204
