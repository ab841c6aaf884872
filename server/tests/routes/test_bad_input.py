"""Changes one value of a valid request at a time, so that it passes every other check."""

from dataclasses import replace
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from mileward.app import create_app
from mileward.auth.rate_limits import RateLimiter
from tests.routes.operations import OPERATIONS, parametrize_operations
from tests.routes.valid_requests import ApiRequest

BAD_VALUES = [
    "",
    "a\x00b",
    "a\ud800b",
    "x" * 20_000,
    float("nan"),
    float("inf"),
    1e308,
    -1,
    2**31,
    2**63,
    10**400,
    "2025-01-08T14:00:00",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "2025-01-08T14:00:00+23:59",
    "0001-01-01",
    "9999-12-31",
    "00000000-0000-4000-8000-000000000000",
    None,
    [],
    {},
]
MALFORMED_BODIES = [b"", b"{", b"\xff\xfe", b"[" * 100_000, b"9" * 100_000]
OVERSIZED_BODY = b" " * 20 * 1024 * 1024
LIST_OPERATIONS = [item for item in OPERATIONS if item.method == "get" and "{" not in item.path]


@pytest.fixture
def client(settings, adapters, session):
    with TestClient(create_app(settings, adapters), raise_server_exceptions=False) as client:
        yield client


@pytest.fixture(autouse=True)
def unlimited_rates(monkeypatch):
    """A 429 would keep the bad value from the code under test."""
    monkeypatch.setattr(RateLimiter, "_increment", AsyncMock())


def generate_mutations(value, location):
    """Yield a description and a copy of `value`, for each bad value at each nested location."""
    for bad_value in BAD_VALUES:
        yield f"{location} = {bad_value!a:.40}", bad_value
    if isinstance(value, dict):
        for key in value:
            for description, item in generate_mutations(value[key], f"{location}.{key}"):
                yield description, renew_ids(value) | {key: item}
    elif isinstance(value, list) and value:
        for description, item in generate_mutations(value[0], f"{location}.0"):
            yield description, [item, *value[1:]]


def renew_ids(value):
    """A record with a repeated ID would be refused before its bad value is stored."""
    if isinstance(value, list):
        return [renew_ids(item) for item in value]
    if isinstance(value, dict):
        return {key: str(uuid4()) if key == "id" else renew_ids(value[key]) for key in value}
    return value


def generate_bad_requests(operation, request):
    for name in request.path:
        for description, value in generate_mutations(None, name):
            yield description, replace(request, path=request.path | {name: value})
    for name in operation.query_names:
        for description, value in generate_mutations(None, name):
            yield description, replace(request, query=request.query | {name: value})
    for name, (file_name, _) in (request.files or {}).items():
        for description, value in generate_mutations(None, name):
            part = (file_name, str(value).encode(errors="surrogatepass"))
            yield description, replace(request, files=request.files | {name: part})
    if operation.has_body:
        for description, body in generate_mutations(request.body, "body"):
            yield description, replace(request, body=body, files=None)
        for body in MALFORMED_BODIES:
            yield f"body = {body!r:.40}", replace(request, body=body, files=None)


@parametrize_operations(
    lambda operation: operation.has_body or operation.query_names or "{" in operation.path
)
def test_bad_input_causes_no_server_error(operation, valid_request, send_request, owner_headers):
    responses = {
        description: send_request(operation, request, owner_headers)
        for description, request in generate_bad_requests(operation, valid_request)
    }
    # A bad value that was accepted must not break a later read either.
    responses |= {
        item.id: send_request(item, ApiRequest(), owner_headers) for item in LIST_OPERATIONS
    }

    assert [name for name, response in responses.items() if response.is_server_error] == []


@parametrize_operations(lambda operation: operation.has_body)
def test_oversized_body_gets_413(operation, valid_request, send_request, owner_headers):
    files = valid_request.files and {"file": ("large.jpg", OVERSIZED_BODY)}
    request = replace(valid_request, body=OVERSIZED_BODY, files=files)

    response = send_request(operation, request, owner_headers)

    assert (response.status_code, response.json()["code"]) == (413, "content_too_large")


def test_413_names_the_limit_of_a_body_without_content_length(client, driver_headers):
    response = client.post("/inspections", content=iter([b" " * 2**21]), headers=driver_headers)

    assert response.json()["detail"] == "body must have at most 1048576 bytes"
