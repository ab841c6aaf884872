import asyncio
from unittest.mock import ANY

import pytest
from psycopg.errors import LockNotAvailable
from sqlalchemy.exc import OperationalError
from sqlmodel import text

from mileward.database import create_unpooled_engine, open_session
from mileward.duty.events import LOG_EVENT_ADAPTER
from mileward.duty.storage import append_events

RECORD_ID = "00000000-0000-4000-8000-000000000001"


def get_ids(events):
    return [event["id"] for event in events]


@pytest.mark.parametrize(
    "fields",
    [
        {"type": "intermediate", "drivingId": RECORD_ID, "conflictIds": [RECORD_ID]},
        {"type": "specialCategory", "specialCategory": "PC", "statusRecordId": RECORD_ID},
        {"type": "certification", "date": "2027-01-07", "recordIds": [], "signature": None},
        {"type": "session", "action": "login", "note": "Dock 4 🚚'); DROP TABLE log_event; --"},
        {"type": "engine", "action": "powerUp"},
        {"type": "malfunction", "code": "E", "isActive": True},
        {"type": "diagnostic", "code": "2", "isActive": False},
        {
            "type": "tripDetails",
            "trailerNumbers": ["53"],
            "shippingDocument": "",
            "coDriver": None,
            "durationMs": 1000,
        },
        {"type": "adverseConditions", "isActive": True},
        {"type": "claim", "recordIds": [RECORD_ID], "isAccepted": True},
    ],
    ids=lambda fields: fields["type"],
)
def test_event_is_downloaded_unchanged(upload_events, download_page, build_event, fields):
    event = build_event(**fields)
    upload_events([event])

    assert download_page()["events"] == [event | {"serverSequence": ANY}]


def test_pages_follow_the_order_of_arrival(
    upload_events, download_page, build_record, format_past_instant
):
    records = [build_record(startAt=format_past_instant(hours=hours)) for hours in (1, 3, 2)]
    upload_events(records)

    first_page = download_page(limit=2)
    second_page = download_page(limit=2, after=first_page["lastSequence"])

    assert get_ids(first_page["events"] + second_page["events"]) == get_ids(records)
    assert [first_page["hasMore"], second_page["hasMore"]] == [True, False]


def test_empty_page_keeps_the_cursor(download_page):
    assert download_page(after=41) == {"events": [], "lastSequence": 41, "hasMore": False}


def test_other_profiles_are_omitted(
    upload_events, download_page, build_record, other_driver, other_driver_headers
):
    upload_events([build_record(driverId=None)])
    upload_events([build_record(driverId=str(other_driver.id))], other_driver_headers)

    assert download_page()["events"] == []


def test_history_starts_with_the_status_in_effect_190_days_ago(
    upload_events, download_page, build_record, format_past_instant
):
    records = [build_record(startAt=format_past_instant(days=days)) for days in (300, 250, 100)]
    upload_events(records)

    assert get_ids(download_page()["events"]) == get_ids(records[1:])


def test_history_includes_an_older_edit_of_one_of_its_records(
    upload_events, download_page, build_record, format_past_instant
):
    original = build_record(startAt=format_past_instant(days=200))
    edit = build_record(startAt=format_past_instant(days=201), editedFrom=original["id"])
    upload_events([original, edit])

    assert get_ids(download_page()["events"]) == get_ids([original, edit])


def test_expired_entitlement_gets_403(client, driver_headers, expire_entitlements):
    expire_entitlements()

    assert client.get("/duty", headers=driver_headers).status_code == 403


@pytest.mark.parametrize(
    "query", ["after=-1", f"after={2**63}", "after=x", "limit=0", "limit=1001"]
)
def test_invalid_query_gets_422(client, driver_headers, query):
    assert client.get(f"/duty?{query}", headers=driver_headers).status_code == 422


def test_second_writer_waits_for_the_first_commit(settings, driver, build_record):
    engine = create_unpooled_engine(settings)
    first_event, second_event = (
        LOG_EVENT_ADAPTER.validate_python(build_record()) for _ in range(2)
    )

    async def append_concurrently():
        async with open_session(engine) as first_session, open_session(engine) as second_session:
            await append_events(first_session, driver, [first_event])
            await second_session.exec(text("SET lock_timeout = 1"))
            await append_events(second_session, driver, [second_event])

    with pytest.raises(OperationalError) as raised:
        asyncio.run(append_concurrently())

    assert isinstance(raised.value.orig, LockNotAvailable)
