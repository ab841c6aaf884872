"""The fleet is in America/Los_Angeles, where clocks changed on 2025-03-09 and 2025-11-02."""

import pytest

YEAR_RANGE = "from=2025-01-01&to=2025-12-31"


def test_event_counts_for_each_of_its_behaviours(put_event, get_json):
    put_event("e1", behaviours=["speeding", "hard_braking"], durationSec=12)
    put_event("e2", behaviours=["speeding"], durationSec=7.5)

    stats = get_json(f"/stats?{YEAR_RANGE}")["stats"]

    assert [(stat["behaviour"], stat["count"], stat["totalDurationSec"]) for stat in stats] == [
        ("hard_braking", 1, 12),
        ("speeding", 2, 19.5),
    ]


@pytest.mark.parametrize(
    ("occurred_at", "expected_week"),
    [
        ("2025-03-08T23:59:59-08:00", "2025-03-02"),
        ("2025-03-09T00:00:00-08:00", "2025-03-09"),
        ("2025-03-15T23:59:59-07:00", "2025-03-09"),
        ("2025-03-16T00:00:00-07:00", "2025-03-16"),
        ("2025-11-01T23:59:59-07:00", "2025-10-26"),
        ("2025-11-02T00:00:00-07:00", "2025-11-02"),
        ("2025-11-08T23:59:59-08:00", "2025-11-02"),
        ("2025-11-09T00:00:00-08:00", "2025-11-09"),
    ],
)
def test_week_starts_at_local_midnight_on_sunday(put_event, get_json, occurred_at, expected_week):
    put_event(occurredAt=occurred_at)

    [stat] = get_json(f"/stats?{YEAR_RANGE}")["stats"]

    assert stat["windowStart"] == expected_week


def test_stats_and_event_list_agree_at_the_ends_of_a_range(put_event, get_json):
    put_event("before", occurredAt="2025-08-31T23:59:59-07:00", durationSec=1)
    put_event("first", occurredAt="2025-09-01T00:00:00-07:00", durationSec=2)
    put_event("last", occurredAt="2025-11-29T23:59:59-08:00", durationSec=4)
    put_event("after", occurredAt="2025-11-30T00:00:00-08:00", durationSec=8)
    put_event("other", occurredAt="2025-10-01T12:00:00Z", behaviours=["speeding"])
    day_range = "from=2025-09-01&to=2025-11-29"

    all_stats = get_json(f"/stats?{day_range}")["stats"]
    events = get_json(f"/events?{day_range}&behaviour=following_distance")["events"]

    stats = [stat for stat in all_stats if stat["behaviour"] == "following_distance"]
    assert sum(stat["count"] for stat in stats) == len(events) == 2
    assert sum(stat["totalDurationSec"] for stat in stats) == 6
    assert sum(event["durationSec"] for event in events) == 6


def test_retracted_event_is_not_counted(event_id, retract_event, get_json):
    retract_event()

    assert get_json(f"/stats?{YEAR_RANGE}")["stats"] == []


def test_event_of_another_driver_is_not_counted(client, event_id, other_driver_headers):
    assert client.get(f"/stats?{YEAR_RANGE}", headers=other_driver_headers).json()["stats"] == []
