from unittest.mock import AsyncMock

import httpx2
import pytest
from botocore.exceptions import ConnectTimeoutError


@pytest.fixture
def upload_media(client, driver_path, fleet_headers):
    def upload_media(thumbnail=b"image"):
        urls = client.post(f"{driver_path}/events/e1/upload-urls", headers=fleet_headers).json()
        httpx2.put(urls["videoUrl"], content=b"video", headers={"Content-Type": "video/mp4"})
        httpx2.put(urls["thumbnailUrl"], content=thumbnail, headers={"Content-Type": "image/jpeg"})

    return upload_media


def test_repeated_upsert_stores_one_event(put_event, event_id, get_json):
    put_event()

    assert [event["id"] for event in get_json("/events")["events"]] == [event_id]


def test_upsert_replaces_the_fields(put_event, event_id, get_json):
    put_event(behaviours=["speeding"])

    assert get_json(f"/events/{event_id}")["behaviours"] == ["speeding"]


def test_upsert_keeps_an_event_viewed(put_event, event_id, mark_viewed):
    mark_viewed(event_id)

    assert put_event(speedMph=70).json()["viewedAt"] is not None


@pytest.mark.parametrize(
    ("occurred_at", "expected"),
    [
        ("2025-06-10 09:14:00-0700", "2025-06-10T16:14:00Z"),
        (1749572040, "2025-06-10T16:14:00Z"),
        (1749572040000, "2025-06-10T16:14:00Z"),
        ("1970-01-01T00:05:00Z", "1970-01-01T00:05:00Z"),
    ],
)
def test_unambiguous_time_is_stored(put_event, occurred_at, expected):
    assert put_event(occurredAt=occurred_at).json()["occurredAt"] == expected


def test_spellings_of_one_behaviour_are_merged(put_event):
    response = put_event(
        behaviours=[" Hard Braking", "hardBraking", "HARD_BRAKING", "hard-braking"]
    )

    assert response.json()["behaviours"] == ["hard_braking"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("occurredAt", "2025-06-10T09:14:00"),
        ("occurredAt", "2199-01-01T00:00:00Z"),
        ("occurredAt", "20250610"),
        ("occurredAt", 202506100914),
        ("occurredAt", 0),
        ("durationSec", -1),
        ("behaviours", ["speeding, hard braking"]),
        ("behaviours", []),
        ("behaviours", ["\x00"]),
        ("behaviours", ["x" * 65]),
        ("behaviours", ["xY" * 32]),
        ("lat", 91),
        ("speedMph", -1),
    ],
)
def test_invalid_event_returns_422_that_names_the_field(put_event, field, value):
    response = put_event(**{field: value})

    assert response.status_code == 422
    assert field in response.json()["detail"]


def test_upsert_returns_404_for_a_driver_of_another_fleet(put_event, other_fleet_headers):
    assert put_event(headers=other_fleet_headers).status_code == 404


def test_video_uploaded_before_the_event_is_served(upload_media, put_event, get_json):
    upload_media()

    media = get_json(f"/events/{put_event().json()['id']}/media")

    assert httpx2.get(media["videoUrl"]).content == b"video"


def test_thumbnail_uploaded_after_the_event_is_served(upload_media, event_id, get_json):
    upload_media()

    [event] = get_json("/events")["events"]

    assert httpx2.get(event["thumbnailUrl"]).content == b"image"


@pytest.mark.parametrize(("thumbnail", "is_changed"), [(b"image", False), (b"blurred", True)])
def test_thumbnail_etag_changes_only_with_the_image(
    upload_media, put_event, get_json, thumbnail, is_changed
):
    upload_media(thumbnail=b"image")
    event_path = f"/events/{put_event().json()['id']}"
    initial_etag = get_json(event_path)["thumbnailEtag"]

    upload_media(thumbnail=thumbnail)
    put_event()

    assert (get_json(event_path)["thumbnailEtag"] != initial_etag) is is_changed


def test_upsert_returns_503_during_a_storage_outage(put_event, adapters, monkeypatch):
    timeout_error = ConnectTimeoutError(endpoint_url="https://storage.test")
    monkeypatch.setattr(adapters.storage, "get_etag", AsyncMock(side_effect=timeout_error))

    response = put_event()

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")


def test_retraction_removes_the_event_from_list_and_count(event_id, retract_event, get_json):
    retract_event()

    page = get_json("/events")

    assert (page["events"], page["newCount"]) == ([], 0)


def test_retraction_deletes_the_video(upload_media, event_id, retract_event, get_json):
    upload_media()
    media = get_json(f"/events/{event_id}/media")

    retract_event()

    assert httpx2.get(media["videoUrl"]).status_code == 404


def test_repeated_retraction_succeeds(event_id, retract_event):
    retract_event()

    assert retract_event().status_code == 204


def test_upsert_restores_a_retracted_event(put_event, event_id, retract_event, get_json):
    retract_event()

    put_event()

    assert get_json("/events")["newEventIds"] == [event_id]
