from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from mileward.duty.events import UNKNOWN_CIRCUMSTANCES


@pytest.fixture
def format_past_instant():
    now = datetime.now(UTC)
    return lambda **age: (now - timedelta(**age)).strftime("%Y-%m-%dT%H:%M:%SZ")


@pytest.fixture
def build_event(driver, format_past_instant):
    def build_event(**fields):
        return {
            **UNKNOWN_CIRCUMSTANCES.model_dump(by_alias=True),
            "id": str(uuid4()),
            "driverId": str(driver.id),
            "deviceId": "00000000-0000-4000-8000-0000000000d1",
            "sequenceId": 7,
            "serverSequence": None,
            "startAt": format_past_instant(hours=5),
            "recordedAt": format_past_instant(hours=5),
            "origin": "driver",
            "eldUsername": driver.eld_username,
            "lat": 41.49,
            "lon": -88.12,
            "locationText": "3mi SW IL Joliet",
            "locationSource": "gps",
            "odometer": 412_078,
            "engineHours": 9214.6,
            "note": "",
            **fields,
        }

    return build_event


@pytest.fixture
def build_record(build_event):
    defaults = {
        "type": "status",
        "status": "ON",
        "specialCategory": None,
        "editedFrom": None,
        "isBackdated": False,
        "drivingId": None,
        "proposedBy": None,
    }
    return lambda **fields: build_event(**defaults | fields)


@pytest.fixture
def upload_events(client, driver_headers):
    """Upload `events`, and return the status of each in their order."""

    def upload_events(events, headers=driver_headers):
        response = client.post("/duty", json={"records": events}, headers=headers)
        statuses = {result["id"]: result["status"] for result in response.json()["results"]}
        return [statuses[event["id"]] for event in events]

    return upload_events


@pytest.fixture
def download_page(client, driver_headers):
    return lambda **query: client.get("/duty", params=query, headers=driver_headers).json()
