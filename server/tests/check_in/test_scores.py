from datetime import date, datetime
from zoneinfo import ZoneInfo

import pytest

SCORES_PATH = "/scores?from=2025-01-01&to=2025-12-31"


def get_values(scores, field="score"):
    return {score["date"]: score[field] for score in scores}


def test_zero_is_listed_and_a_missing_day_is_not(put_scores, get_json):
    put_scores({"date": "2025-06-01", "score": 0}, {"date": "2025-06-03", "score": 91.5})

    assert get_values(get_json(SCORES_PATH)) == {"2025-06-01": 0, "2025-06-03": 91.5}


def test_upsert_replaces_only_the_given_day(put_scores, get_json):
    put_scores({"date": "2025-06-01", "score": 70}, {"date": "2025-06-02", "score": 80})

    put_scores({"date": "2025-06-02", "score": 85})

    assert get_values(get_json(SCORES_PATH)) == {"2025-06-01": 70, "2025-06-02": 85}


def test_deleted_score_becomes_a_gap(put_scores, client, driver_path, fleet_headers, get_json):
    put_scores({"date": "2025-06-01", "score": 70}, {"date": "2025-06-02", "score": 80})

    client.delete(f"{driver_path}/scores/2025-06-01", headers=fleet_headers)

    assert get_values(get_json(SCORES_PATH)) == {"2025-06-02": 80}


def test_range_includes_both_ends(put_scores, get_json):
    put_scores(*({"date": f"2025-06-0{day}", "score": 80} for day in range(1, 5)))

    scores = get_json("/scores?from=2025-06-02&to=2025-06-03")

    assert list(get_values(scores)) == ["2025-06-02", "2025-06-03"]


def test_default_range_ends_on_the_local_today(get_json, fleet):
    timezone = ZoneInfo(fleet.timezone)
    today_before_request = datetime.now(timezone).date()

    last_day = date.fromisoformat(get_json("/stats")["to"])

    assert today_before_request <= last_day <= datetime.now(timezone).date()


def test_default_range_has_90_days(get_json):
    assert get_json("/stats?to=2025-03-31")["from"] == "2025-01-01"


def test_event_count_covers_all_25_hours_of_a_fall_back_day(put_scores, put_event, get_json):
    put_scores(*({"date": f"2025-11-0{day}", "score": 80} for day in (1, 2, 3)))
    put_event("first", occurredAt="2025-11-02T00:00:00-07:00")
    put_event("last", occurredAt="2025-11-02T23:59:59-08:00")

    event_counts = get_values(get_json(SCORES_PATH), "eventCount")

    assert event_counts == {"2025-11-01": 0, "2025-11-02": 2, "2025-11-03": 0}


def test_event_count_from_the_fleet_takes_precedence(put_scores, event_id, get_json):
    put_scores({"date": "2025-06-10", "score": 80, "eventCount": 4})

    assert get_values(get_json(SCORES_PATH), "eventCount") == {"2025-06-10": 4}


def test_scores_of_another_driver_are_omitted(put_scores, client, other_driver_headers):
    put_scores({"date": "2025-06-01", "score": 70})

    assert client.get(SCORES_PATH, headers=other_driver_headers).json() == []


@pytest.mark.parametrize(
    "scores",
    [
        pytest.param([], id="empty"),
        pytest.param([{"date": "2025-06-01", "score": 101}], id="above 100"),
        pytest.param([{"date": "06/01/2025", "score": 90}], id="ambiguous date"),
        pytest.param([{"date": "2025-06-01", "score": 90}] * 2, id="repeated date"),
    ],
)
def test_invalid_scores_return_422(put_scores, scores):
    assert put_scores(*scores).status_code == 422


@pytest.mark.parametrize(
    "query", ["from=2024-01-01&to=2025-01-01", "from=2199-01-01", "to=0001-01-01"]
)
def test_invalid_range_returns_422(client, driver_headers, query):
    assert client.get(f"/scores?{query}", headers=driver_headers).status_code == 422
