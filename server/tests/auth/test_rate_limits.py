from datetime import UTC, datetime

import pytest
from fastapi.testclient import TestClient
from sqlmodel import update

from dev.factories import build_driver
from mileward.app import create_app
from mileward.auth.models import AttemptCounter
from mileward.auth.passwords import password_hasher
from mileward.auth.rate_limits import get_client_network

EMAIL = "driver@example.com"
CREDENTIALS = {"email": EMAIL, "password": "correct horse battery"}
WRONG_CREDENTIALS = {"email": EMAIL, "password": "wrong password", "code": "00000000"}


@pytest.fixture(autouse=True)
def driver(fleet, save_row):
    password_hash = password_hasher.hash(CREDENTIALS["password"])
    return save_row(build_driver(fleet, email=EMAIL, password_hash=password_hash))


@pytest.fixture
def send_attempts(settings, adapters):
    """Each call uses a new API instance, and returns the last response."""

    def send_attempts(path, bodies, client_host="192.0.2.1"):
        with TestClient(create_app(settings, adapters), client=(client_host, 1)) as client:
            responses = [client.post(path, json=body) for body in bodies]
        return responses[-1]

    return send_attempts


@pytest.mark.parametrize(
    ("path", "allowed_count"),
    [
        ("/auth/login", 5),
        ("/auth/reset", 3),
        ("/auth/reset/verify", 10),
        ("/auth/reset/confirm", 10),
    ],
)
def test_limit_holds_across_api_instances(send_attempts, path, allowed_count):
    last_allowed_response = send_attempts(path, [WRONG_CREDENTIALS] * allowed_count)

    next_response = send_attempts(path, [WRONG_CREDENTIALS])

    assert last_allowed_response.status_code != 429
    assert next_response.status_code == 429


def test_refusal_says_when_to_retry(send_attempts):
    response = send_attempts("/auth/reset", [{"email": EMAIL}] * 4)

    assert 0 < int(response.headers["Retry-After"]) <= 900


def test_one_client_cannot_lock_a_driver_out(send_attempts):
    send_attempts("/auth/login", [WRONG_CREDENTIALS] * 40)

    response = send_attempts("/auth/login", [CREDENTIALS], client_host="192.0.2.2")

    assert response.status_code == 200


def test_many_clients_share_the_limit_of_one_email(send_attempts):
    for index in range(4):
        response = send_attempts("/auth/reset", [{"email": EMAIL}] * 3, f"192.0.2.{index}")

    assert response.status_code == 429


def test_many_emails_share_the_limit_of_one_client(send_attempts):
    bodies = [{"email": f"driver{index}@example.com"} for index in range(121)]

    assert send_attempts("/auth/reset", bodies).status_code == 429


def test_limit_ends_with_its_window(send_attempts, session):
    send_attempts("/auth/login", [WRONG_CREDENTIALS] * 6)

    session.exec(update(AttemptCounter).values(expires_at=datetime.now(UTC)))
    session.commit()

    assert send_attempts("/auth/login", [CREDENTIALS]).status_code == 200


def test_successful_login_clears_the_failed_attempts(send_attempts):
    bodies = [WRONG_CREDENTIALS] * 4 + [CREDENTIALS] * 2

    assert send_attempts("/auth/login", bodies).status_code == 200


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:0:1:a:b:c:d", "2001:db8:0:1::/64"),
    ],
)
def test_client_network_groups_the_addresses_of_one_subscriber(host, expected):
    assert get_client_network(host) == expected
