from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlmodel import select

from mileward.fleets.models import Driver

BODY = {
    "email": "maria@example.com",
    "firstName": "María",
    "lastName": "O'Neil",
    "eldUsername": "moneil",
    "licenseNumber": "D1234567",
    "licenseState": "CA",
    "entitlements": [{"name": "eld"}],
}


@pytest.fixture
def put_driver(client, fleet_headers):
    def put_driver(external_id="D-1", headers=fleet_headers, **overrides):
        return client.put(f"/fleet/drivers/{external_id}", json=BODY | overrides, headers=headers)

    return put_driver


def test_concurrent_retries_create_one_driver(put_driver, session):
    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(put_driver, ["D-1"] * 8))

    assert {response.status_code for response in responses} == {200}
    assert len(session.exec(select(Driver.id)).all()) == 1


def test_upsert_accepts_a_driver_without_entitlements(put_driver):
    assert put_driver(entitlements=[]).json()["entitlements"] == []


def test_read_body_can_be_sent_back_unchanged(put_driver, client, fleet_headers):
    put_driver()
    body = client.get("/fleet/drivers/D-1", headers=fleet_headers).json()

    assert put_driver(**body).json() == body


def test_update_keeps_the_password(put_driver, driver, save_row, session):
    save_row(driver.sqlmodel_update({"password_hash": "hash"}))

    put_driver(driver.external_id).raise_for_status()

    assert session.exec(select(Driver.password_hash)).one() == "hash"


@pytest.mark.parametrize(
    ("key", "value", "expected"),
    [
        ("email", " Maria@Example.COM ", "maria@example.com"),
        ("licenseNumber", "d123-456 78", "D12345678"),
        ("licenseState", " ca", "CA"),
        ("lastName", " De la Cruz ", "De la Cruz"),
    ],
)
def test_upsert_normalizes_a_value(put_driver, key, value, expected):
    assert put_driver(**{key: value}).json()[key] == expected


@pytest.mark.parametrize(
    ("key", "value"),
    [
        ("email", "maria"),
        ("firstName", "M"),
        ("lastName", "O'Neil\nBcc: other@example.com"),
        ("eldUsername", "abc"),
        ("eldUsername", "m,oneil"),
        ("eldUsername", "m.d123-4567"),
        ("eldUsername", "m123-45-6789"),
        ("licenseNumber", "--"),
        ("licenseNumber", "1" * 21),
        ("licenseState", "California"),
        ("entitlements", [{"name": "eld"}, {"name": "eld"}]),
        ("entitlements", [{"name": "eld", "expiresAt": "2030-01-01T00:00:00"}]),
        ("active", False),
    ],
)
def test_upsert_names_an_invalid_key(put_driver, key, value):
    response = put_driver(**{key: value})

    assert response.status_code == 422
    assert key in response.json()["detail"]


@pytest.mark.parametrize(
    ("overrides", "key"),
    [({"eldUsername": "other"}, "email"), ({"email": "other@example.com"}, "eldUsername")],
)
def test_upsert_names_a_value_of_another_driver(put_driver, overrides, key):
    put_driver("D-1")

    response = put_driver("D-2", **overrides)

    assert response.status_code == 409
    assert response.json()["detail"].startswith(key)


def test_deactivated_driver_can_join_another_fleet(put_driver, other_fleet_headers):
    put_driver(isActive=False)

    assert put_driver(headers=other_fleet_headers).status_code == 200


@pytest.mark.parametrize(
    "entitlements", [[], [{"name": "eld", "expiresAt": "2020-01-01T00:00:00Z"}]]
)
def test_omitted_or_expired_entitlement_locks_reads(
    put_driver, client, driver, driver_headers, entitlements
):
    put_driver(driver.external_id, entitlements=entitlements)

    assert client.get("/vehicles", headers=driver_headers).status_code == 403


def test_omitted_entitlement_is_kept_as_expired(put_driver):
    put_driver()

    [entitlement] = put_driver(entitlements=[]).json()["entitlements"]

    assert entitlement["expiresAt"] is not None
