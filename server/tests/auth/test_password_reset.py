import re
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
from sqlmodel import select, update

from dev.smtp_server import read_plain_text
from mileward.auth.models import PasswordReset
from mileward.auth.tasks import delete_expired_rows, send_reset_mails

PASSWORD = "a new password"


@pytest.fixture
def request_code(client, driver, mailbox, run_job):
    def request_code():
        client.post("/auth/reset", json={"email": driver.email})
        run_job(send_reset_mails)
        return re.search(r"\d{8}", read_plain_text(mailbox.messages[-1]))[0]

    return request_code


@pytest.fixture
def confirm_reset(client, driver):
    def confirm_reset(code, **overrides):
        body = {"email": driver.email, "code": code, "password": PASSWORD}
        return client.post("/auth/reset/confirm", json=body | overrides)

    return confirm_reset


def expire_requests(session):
    session.exec(update(PasswordReset).values(expires_at=datetime.now(UTC) - timedelta(seconds=1)))
    session.commit()


def test_mailed_code_sets_a_first_password(client, driver, request_code, confirm_reset):
    confirm_reset(request_code())

    response = client.post("/auth/login", json={"email": driver.email, "password": PASSWORD})

    assert response.status_code == 200


def test_confirmation_returns_a_working_token(client, request_code, confirm_reset):
    token = confirm_reset(request_code()).json()["token"]

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 200


def test_confirmation_revokes_earlier_tokens(client, driver_headers, request_code, confirm_reset):
    confirm_reset(request_code())

    assert client.get("/me", headers=driver_headers).status_code == 401


def test_request_gives_the_same_response_for_known_and_unknown_addresses(client, driver):
    known, unknown = (
        client.post("/auth/reset", json={"email": email})
        for email in (driver.email, "unknown@example.com")
    )

    assert (known.status_code, known.headers) == (unknown.status_code, unknown.headers)


@pytest.mark.parametrize("email", ["unknown@example.com", "a@example.com\nBcc: b@example.com"])
def test_unknown_address_gets_no_mail(client, mailbox, run_job, email):
    client.post("/auth/reset", json={"email": email})

    run_job(send_reset_mails)

    assert mailbox.messages == []


def test_request_is_mailed_once(request_code, mailbox, run_job):
    request_code()

    run_job(send_reset_mails)

    assert len(mailbox.messages) == 1


def test_mail_is_retried_after_an_smtp_outage(client, driver, session, run_job, request):
    client.post("/auth/reset", json={"email": driver.email})
    run_job(send_reset_mails)
    mailbox = request.getfixturevalue("mailbox")
    session.exec(
        update(PasswordReset).values(mail_due_at=PasswordReset.mail_due_at - timedelta(minutes=1))
    )
    session.commit()

    run_job(send_reset_mails)

    assert [message["To"] for message in mailbox.messages] == [driver.email]


def test_code_works_once_under_concurrent_use(request_code, confirm_reset):
    code = request_code()

    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(confirm_reset, [code] * 3))

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


def test_verification_does_not_consume_the_code(client, driver, request_code, confirm_reset):
    code = request_code()

    verification = client.post("/auth/reset/verify", json={"email": driver.email, "code": code})

    assert (verification.status_code, confirm_reset(code).status_code) == (204, 200)


def test_wrong_code_is_refused(request_code, confirm_reset):
    wrong_code = f"{(int(request_code()) + 1) % 10**8:08}"

    assert confirm_reset(wrong_code).status_code == 401


def test_expired_code_is_refused(session, request_code, confirm_reset):
    code = request_code()

    expire_requests(session)

    assert confirm_reset(code).status_code == 401


def test_code_of_another_driver_is_refused(client, other_driver, request_code, confirm_reset):
    client.post("/auth/reset", json={"email": other_driver.email})

    assert confirm_reset(request_code(), email=other_driver.email).status_code == 401


def test_code_of_a_deactivated_driver_is_refused(driver, save_row, request_code, confirm_reset):
    code = request_code()

    save_row(driver.sqlmodel_update({"is_active": False}))

    assert confirm_reset(code).status_code == 401


def test_repeated_request_mails_the_same_code(request_code):
    assert request_code() == request_code()


def test_request_after_expiry_mails_a_new_code(session, request_code):
    expired_code = request_code()

    expire_requests(session)

    assert request_code() != expired_code


def test_short_password_is_rejected(request_code, confirm_reset):
    assert confirm_reset(request_code(), password="1234567").status_code == 422


def test_password_matches_in_another_unicode_form(client, driver, request_code, confirm_reset):
    confirm_reset(request_code(), password="contrase\u00f1a")

    credentials = {"email": driver.email, "password": "contrasen\u0303a"}

    assert client.post("/auth/login", json=credentials).status_code == 200


def test_cleanup_deletes_only_expired_requests(client, session, run_job):
    client.post("/auth/reset", json={"email": "expired@example.com"})
    expire_requests(session)
    client.post("/auth/reset", json={"email": "current@example.com"})

    run_job(delete_expired_rows)

    assert session.exec(select(PasswordReset.email)).all() == ["current@example.com"]
