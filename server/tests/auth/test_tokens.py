from datetime import UTC, datetime, timedelta
from uuid import uuid4

import jwt


def refresh_headers(client, headers):
    token = client.post("/auth/refresh", headers=headers).json()["token"]
    return {"Authorization": f"Bearer {token}"}


def log_out(client, headers, has_pending_uploads):
    client.post("/auth/logout", headers=headers, json={"hasPendingUploads": has_pending_uploads})


def upload_record(client, headers):
    return client.post("/feedback", headers=headers, json={"records": [{"id": str(uuid4())}]})


def test_refresh_returns_a_token_for_30_days(client, driver, create_driver_headers):
    now = datetime.now(UTC)
    headers = create_driver_headers(driver, expires_at=now + timedelta(days=1))

    token = client.post("/auth/refresh", headers=headers).json()["token"]

    claims = jwt.decode(token, options={"verify_signature": False})
    assert claims["exp"] >= int((now + timedelta(days=30)).timestamp())


def test_refresh_leaves_the_old_token_valid(client, driver_headers):
    refresh_headers(client, driver_headers)

    assert client.get("/me", headers=driver_headers).status_code == 200


def test_expired_token_is_refused(client, driver, create_driver_headers):
    headers = create_driver_headers(driver, expires_at=datetime.now(UTC) - timedelta(seconds=1))

    assert upload_record(client, headers).status_code == 401


def test_logout_revokes_every_renewal_of_the_token(client, driver_headers):
    log_out(client, refresh_headers(client, driver_headers), has_pending_uploads=False)

    assert upload_record(client, driver_headers).status_code == 401


def test_logout_leaves_another_device_signed_in(client, driver, create_driver_headers):
    tablet_headers = create_driver_headers(driver)

    log_out(client, create_driver_headers(driver), has_pending_uploads=False)

    assert client.get("/me", headers=tablet_headers).status_code == 200


def test_logout_with_pending_uploads_allows_uploads_only(client, driver_headers):
    log_out(client, driver_headers, has_pending_uploads=True)

    assert upload_record(client, driver_headers).status_code == 200
    assert client.get("/me", headers=driver_headers).status_code == 401


def test_second_logout_revokes_an_upload_only_token(client, driver_headers):
    log_out(client, driver_headers, has_pending_uploads=True)

    log_out(client, driver_headers, has_pending_uploads=False)

    assert upload_record(client, driver_headers).status_code == 401


def test_deactivation_allows_uploads_only(client, driver, driver_headers, save_row):
    save_row(driver.sqlmodel_update({"is_active": False}))

    assert upload_record(client, driver_headers).status_code == 200
    assert client.get("/me", headers=driver_headers).json()["code"] == "driver_deactivated"
