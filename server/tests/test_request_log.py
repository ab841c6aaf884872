import logging
import re

import pytest


@pytest.mark.parametrize(
    ("url", "expected_prefix"),
    [
        ("/hazards?bbox=-122,37,-121.5,37.5", "GET /hazards 200"),
        ("/fleet/drivers/employee-17", "GET /fleet/drivers/{driver_external_id} 401"),
        ("/unknown/secret", "GET - 404"),
    ],
)
def test_request_log_has_only_the_method_route_status_and_duration(
    client, driver_headers, caplog, url, expected_prefix
):
    with caplog.at_level(logging.INFO, "mileward.request_log"):
        client.get(url, headers=driver_headers)

    [message] = caplog.messages
    assert re.fullmatch(rf"{re.escape(expected_prefix)} \d+ ms", message)
