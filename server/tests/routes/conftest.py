# ruff: noqa: F401
# The imports make the fixtures of other directories available here.

import json
from urllib.parse import quote, urlencode

import pytest

from tests.duty.conftest import build_event, build_record, format_past_instant, upload_events
from tests.inspections.conftest import photo, upload_inspection
from tests.roadside.conftest import (
    build_transfer,
    key_directory,
    post_transfer,
    receiver_socket,
    setting_overrides,
    settings,
)
from tests.routes.valid_requests import (
    auth_requests,
    check_in_requests,
    duty_requests,
    fleet_requests,
    inspection_requests,
    roadside_requests,
    route_risk_requests,
    valid_request,
)


@pytest.fixture
def owner_headers(driver_headers, fleet_headers):
    return driver_headers | fleet_headers


@pytest.fixture
def send_request(client):
    """Unlike the client's own encoders, these let NaN and lone surrogates through."""

    def send_request(operation, request, headers):
        path_values = {
            name: quote(str(value), errors="surrogatepass") for name, value in request.path.items()
        }
        query = urlencode(request.query, errors="surrogatepass")
        url = f"{operation.path.format_map(path_values)}?{query}"
        if request.files or not operation.has_body:
            return client.request(operation.method, url, headers=headers, files=request.files)
        content = request.body if isinstance(request.body, bytes) else json.dumps(request.body)
        json_headers = headers | {"Content-Type": "application/json"}
        return client.request(operation.method, url, headers=json_headers, content=content)

    return send_request
