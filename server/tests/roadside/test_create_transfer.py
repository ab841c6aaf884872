from uuid import uuid4

import pytest
from sqlmodel import select

from mileward.roadside.models import RoadsideTransfer
from mileward.roadside.router import MAX_TRANSFERS_PER_MINUTE


def test_transfer_starts_as_sending(build_transfer, post_transfer):
    response = post_transfer(build_transfer())

    assert (response.status_code, response.json()["status"]) == (202, "sending")


def test_repeated_request_stores_the_file_once(build_transfer, post_transfer, session):
    transfer = build_transfer()
    post_transfer(transfer)

    response = post_transfer(transfer)

    assert response.status_code == 202
    assert session.exec(select(RoadsideTransfer.file_content)).all() == [transfer["fileContent"]]


def test_id_reused_with_other_content_gets_409(build_transfer, post_transfer):
    transfer = build_transfer()
    post_transfer(transfer)

    response = post_transfer(transfer | {"method": "email"})

    assert (response.status_code, response.json()["code"]) == (409, "conflict")


def test_expired_entitlement_can_transfer(build_transfer, post_transfer, expire_entitlements):
    expire_entitlements()

    assert post_transfer(build_transfer()).status_code == 202


@pytest.mark.parametrize(
    ("original", "replacement", "expected_detail"),
    [
        ("412078", "412000", "authentication value does not match"),
        ("TEST,MWDEV1", "ABCD,MWDEV1", "another registration ID"),
        ("IL 4821", "IL 9999", "routingCode differs"),
        ("IL 4821", "IL,4821", "no complete header"),
        ("\r", "\r\n", "fileContent"),
        ("Demo", "Démo", "fileContent"),
        ("Demo", "De\x00mo", "fileContent"),
    ],
)
def test_file_changed_after_signing_is_refused(
    build_transfer, post_transfer, original, replacement, expected_detail
):
    transfer = build_transfer()
    changed_content = transfer["fileContent"].replace(original, replacement)

    response = post_transfer(transfer | {"fileContent": changed_content})

    assert response.status_code == 422
    assert expected_detail in response.json()["detail"]


@pytest.mark.parametrize(
    "overrides",
    [
        {"fileContent": "\r"},
        {"fileName": "../Drive6728010827-000000000"},
        {"method": "bluetooth"},
        {"routingCode": "A" * 61},
    ],
)
def test_invalid_request_gets_422(build_transfer, post_transfer, overrides):
    assert post_transfer(build_transfer() | overrides).status_code == 422


def test_file_that_names_another_driver_is_refused(build_transfer, post_transfer, other_driver):
    response = post_transfer(build_transfer(username=other_driver.eld_username))

    assert "must have the ELD username" in response.json()["detail"]


@pytest.mark.parametrize(
    ("method", "setting_overrides"),
    [("web_services", {"fmcsa_web_services_url": None}), ("email", {"fmcsa_email_address": None})],
)
def test_method_without_a_destination_is_not_configured(build_transfer, post_transfer, method):
    assert post_transfer(build_transfer(method)).json()["code"] == "transfer_not_configured"


def test_transfer_past_the_rate_limit_gets_429(build_transfer, post_transfer):
    transfer = build_transfer()

    statuses = [
        post_transfer(transfer | {"id": str(uuid4())}).status_code
        for _ in range(MAX_TRANSFERS_PER_MINUTE + 1)
    ]

    assert statuses == [202] * MAX_TRANSFERS_PER_MINUTE + [429]


def test_get_transfer_returns_404_for_another_driver(
    build_transfer, post_transfer, get_transfer, other_driver_headers
):
    transfer = build_transfer()
    post_transfer(transfer)

    assert get_transfer(transfer, other_driver_headers).status_code == 404
