import json

import pytest


@pytest.fixture
def get_error_detail(client, driver, fleet_headers):
    def get_error_detail(path, content, content_type="application/json"):
        url = f"/fleet/drivers/{driver.external_id}/{path}"
        headers = fleet_headers | {"Content-Type": content_type}
        return client.put(url, content=content, headers=headers).json()["detail"]

    return get_error_detail


def test_json_sent_as_a_form_names_the_content_type(get_error_detail):
    detail = get_error_detail("scores", "{}", "application/x-www-form-urlencoded")

    assert detail == "body: must be sent with Content-Type: application/json"


def test_invalid_json_names_the_offset(get_error_detail):
    assert get_error_detail("scores", "{'scores': []}").startswith("body: invalid JSON at offset 1")


def test_array_body_names_the_expected_type(get_error_detail):
    assert get_error_detail("scores", "[1]") == "body: must be a JSON object"


@pytest.mark.parametrize("date", ["6/10/2025", "20250610", "2025-02-30"])
def test_invalid_date_names_the_format(get_error_detail, date):
    detail = get_error_detail("scores", json.dumps({"scores": [{"date": date, "score": 90}]}))

    assert detail == "body.scores.0.date: must be a valid ISO 8601 date, as in 2025-06-10"


@pytest.mark.parametrize("instant", ["6/10/2025 9:14", "20250610", "2025-06-10", ""])
def test_invalid_instant_names_the_format(get_error_detail, instant):
    detail = get_error_detail("events/e1", json.dumps({"occurredAt": instant}))

    assert detail.startswith("body.occurredAt: must be a valid ISO 8601 time with a UTC offset")
