from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from dev.factories import build_driver, build_fleet, build_vehicle
from dev.seeds.duty import build_demo_log


def build_status_changes(now):
    fleet = build_fleet("mw_fleet")
    events = build_demo_log(
        build_driver(fleet), build_vehicle(fleet), now, ZoneInfo(fleet.timezone)
    )
    return [event for event in events if event.type == "status" and not event.is_backdated]


@pytest.mark.parametrize("hour", [0, 8, 16])
def test_driver_went_on_duty_within_the_last_hour(hour):
    now = datetime(2027, 3, 14, hour, tzinfo=UTC)

    current_record = build_status_changes(now)[-1]

    assert current_record.status == "ON"
    assert timedelta(minutes=20) < now - current_record.start_at < timedelta(hours=1)


def test_odometer_never_decreases():
    records = build_status_changes(datetime(2027, 1, 8, tzinfo=UTC))

    readings = [record.odometer for record in sorted(records, key=lambda record: record.start_at)]

    assert readings == sorted(readings)
