import pytest

EVENT_BODY = {
    "occurredAt": "2025-06-10T09:14:00-07:00",
    "durationSec": 12,
    "behaviours": ["following_distance"],
    "lat": 41.68,
    "lon": -92.96,
    "speedMph": 61,
}


@pytest.fixture
def driver_path(driver):
    return f"/fleet/drivers/{driver.external_id}"


@pytest.fixture
def put_event(client, driver_path, fleet_headers):
    def put_event(external_id="e1", headers=fleet_headers, **overrides):
        path = f"{driver_path}/events/{external_id}"
        return client.put(path, json=EVENT_BODY | overrides, headers=headers)

    return put_event


@pytest.fixture
def event_id(put_event):
    """The ID of the driver's event with the external ID "e1"."""
    return put_event().json()["id"]


@pytest.fixture
def retract_event(client, driver_path, fleet_headers):
    return lambda: client.delete(f"{driver_path}/events/e1", headers=fleet_headers)


@pytest.fixture
def put_scores(client, driver_path, fleet_headers):
    def put_scores(*scores, headers=fleet_headers):
        return client.put(f"{driver_path}/scores", json={"scores": scores}, headers=headers)

    return put_scores


@pytest.fixture
def get_json(client, driver_headers):
    """Read a path as the driver."""
    return lambda path: client.get(path, headers=driver_headers).raise_for_status().json()


@pytest.fixture
def mark_viewed(client, driver_headers):
    def mark_viewed(event_id, headers=driver_headers):
        return client.post(f"/events/{event_id}/viewed", headers=headers)

    return mark_viewed


@pytest.fixture
def read_notified_ids(read_updates):
    return lambda: [
        str(item.update.notification.event_id)
        for item in read_updates()
        if item.update.notification
    ]
