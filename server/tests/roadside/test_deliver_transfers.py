import re
import ssl
from datetime import timedelta

import pytest
from fastapi import FastAPI
from fastapi.responses import HTMLResponse

from mileward.roadside import tasks
from mileward.roadside.tasks import deliver_transfers


@pytest.fixture
def deliver_transfer(post_transfer, get_transfer, run_job):
    def deliver_transfer(transfer):
        post_transfer(transfer).raise_for_status()
        run_job(deliver_transfers)
        return get_transfer(transfer).json()

    return deliver_transfer


@pytest.fixture
def immediate_retries(monkeypatch):
    monkeypatch.setattr(tasks, "RETRY_DELAYS", [timedelta(0), timedelta(0)])


@pytest.mark.parametrize("method", ["web_services", "email"])
@pytest.mark.parametrize("routing_code", ["IL 4821", "", "</data> & ]]> 'x'"])
def test_receiver_gets_the_exact_file_and_routing_code(
    build_transfer, deliver_transfer, list_submissions, method, routing_code
):
    transfer = build_transfer(method, routing_code)

    deliver_transfer(transfer)

    [submission] = list_submissions()
    assert (submission["method"], submission["comment"]) == (method, routing_code)
    assert submission["fileContent"] == transfer["fileContent"]


@pytest.mark.usefixtures("list_submissions")
@pytest.mark.parametrize(("method", "expected"), [("web_services", "accepted"), ("email", "sent")])
def test_delivered_transfer_has_the_final_status_of_its_method(
    build_transfer, deliver_transfer, method, expected
):
    assert deliver_transfer(build_transfer(method))["status"] == expected


@pytest.mark.usefixtures("list_submissions")
def test_rejected_transfer_has_the_reason(build_transfer, deliver_transfer):
    transfer = build_transfer()
    transfer["fileContent"] = re.sub(r"\w{4}\r$", "XXXX\r", transfer["fileContent"])

    result = deliver_transfer(transfer)

    assert result["status"] == "rejected"
    assert result["rejectionReason"] == "The file check value is wrong"


def test_delivered_transfer_is_not_sent_again(
    build_transfer, deliver_transfer, list_submissions, run_job
):
    deliver_transfer(build_transfer())

    run_job(deliver_transfers)

    assert len(list_submissions()) == 1


@pytest.mark.parametrize(
    ("setting_overrides", "expected"),
    [
        ({"fmcsa_is_test": False}, "ELD records from TEST:MWDEV1"),
        ({"fmcsa_is_test": True}, "TEST: ELD records from TEST:MWDEV1"),
    ],
)
def test_email_subject_names_the_registration(build_transfer, deliver_transfer, mailbox, expected):
    deliver_transfer(build_transfer("email"))

    assert mailbox.messages[0]["Subject"] == expected


def test_email_content_is_encrypted(build_transfer, deliver_transfer, mailbox):
    deliver_transfer(build_transfer("email", "IL 4821"))

    signed_data = mailbox.messages[0].get_content()
    assert b"enveloped-data" in signed_data
    assert b"IL 4821" not in signed_data


@pytest.mark.usefixtures("immediate_retries")
@pytest.mark.parametrize("method", ["web_services", "email"])
def test_unreachable_receiver_fails_the_transfer_after_three_attempts(
    build_transfer, deliver_transfer, method
):
    transfer = build_transfer(method)

    statuses = [deliver_transfer(transfer)["status"] for _ in range(3)]

    assert statuses == ["sending", "sending", "failed"]


@pytest.mark.usefixtures("immediate_retries")
def test_retry_delivers_after_an_outage(build_transfer, deliver_transfer, run_server, receiver_app):
    transfer = build_transfer()
    deliver_transfer(transfer)

    with run_server(receiver_app):
        assert deliver_transfer(transfer)["status"] == "accepted"


@pytest.mark.usefixtures("mailbox")
def test_failing_transfer_does_not_block_another(build_transfer, post_transfer, deliver_transfer):
    post_transfer(build_transfer("web_services"))

    assert deliver_transfer(build_transfer("email"))["status"] == "sent"


def test_response_without_a_result_is_not_accepted(build_transfer, deliver_transfer, run_server):
    app = FastAPI()
    app.post("/fmcsa/service")(lambda: HTMLResponse("<html>Maintenance</html>"))

    with run_server(app):
        assert deliver_transfer(build_transfer())["status"] == "sending"


@pytest.mark.parametrize(("is_trusted", "expected"), [(True, "accepted"), (False, "sending")])
def test_web_services_uses_mutual_tls(
    build_transfer,
    deliver_transfer,
    run_server,
    receiver_app,
    settings,
    monkeypatch,
    is_trusted,
    expected,
):
    url = settings.fmcsa_web_services_url
    settings.fmcsa_web_services_url = url.replace("http://127.0.0.1", "https://localhost")
    if is_trusted:
        monkeypatch.setenv("SSL_CERT_FILE", str(settings.fmcsa_certificate_path))

    with run_server(
        receiver_app,
        ssl_certfile=settings.fmcsa_certificate_path,
        ssl_ca_certs=str(settings.eld_certificate_path),
        ssl_cert_reqs=ssl.CERT_REQUIRED,
    ):
        assert deliver_transfer(build_transfer())["status"] == expected
