import pytest

from dev.factories import build_driver
from mileward.auth.passwords import password_hasher

EMAIL = "driver@example.com"
PASSWORD = "correct horse battery"
PASSWORD_HASH = password_hasher.hash(PASSWORD)


@pytest.fixture(autouse=True)
def driver(fleet, save_row):
    return save_row(build_driver(fleet, ["eld"], email=EMAIL, password_hash=PASSWORD_HASH))


def log_in(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def test_login_returns_the_driver_with_entitlements(client):
    assert log_in(client).json()["driver"]["entitlements"] == ["eld"]


def test_login_returns_a_token_that_authenticates(client, driver):
    token = log_in(client).json()["token"]

    response = client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["id"] == str(driver.id)


def test_login_ignores_email_case_and_surrounding_spaces(client):
    assert log_in(client, email="  Driver@Example.COM ").status_code == 200


@pytest.mark.parametrize("credentials", [{"password": "wrong"}, {"email": "unknown@example.com"}])
def test_login_gives_the_same_response_for_wrong_credentials(client, credentials):
    response = log_in(client, **credentials)

    assert response.status_code == 401
    assert response.json() == {"code": "unauthorized", "detail": "email or password is incorrect"}


def test_login_refuses_a_deactivated_driver(client, driver, save_row):
    driver.is_active = False
    save_row(driver)

    assert log_in(client).status_code == 401


def test_login_omits_an_expired_entitlement(client, expire_entitlements):
    expire_entitlements()

    assert log_in(client).json()["driver"]["entitlements"] == []


def test_login_rejects_a_nul_character_in_the_email(client):
    assert log_in(client, email="driver\x00@example.com").status_code == 422


def test_login_refuses_a_password_that_is_reset_during_verification(
    client, driver, save_row, monkeypatch
):
    def verify_during_reset(password, password_hash):
        save_row(driver.sqlmodel_update({"password_hash": "new hash"}))
        return True

    monkeypatch.setattr(password_hasher, "verify", verify_during_reset)

    assert log_in(client).status_code == 401
