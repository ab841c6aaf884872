import pytest
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import padding
from cryptography.x509 import load_pem_x509_certificate

from dev.factories import build_driver

DIGEST = "ab" * 32


@pytest.fixture
def request_value(client, driver_headers):
    def request_value(digest=DIGEST, headers=driver_headers):
        return client.post(
            "/roadside/authentication-values", json={"digest": digest}, headers=headers
        )

    return request_value


def test_value_is_a_signature_of_the_username_and_digest(request_value, driver, settings):
    certificate = load_pem_x509_certificate(settings.eld_certificate_path.read_bytes())
    expected_hash = hashes.Hash(hashes.SHA256())
    expected_hash.update(f"{driver.eld_username}:{DIGEST}".encode())

    signature = bytes.fromhex(request_value().json()["authenticationValue"])

    signed_hash = certificate.public_key().recover_data_from_signature(
        signature, padding.PKCS1v15(), hashes.SHA256()
    )
    assert signed_hash == expected_hash.finalize()


def test_response_has_the_registration(request_value):
    body = request_value().json()

    assert (body["registrationId"], body["eldIdentifier"]) == ("TEST", "MWDEV1")


@pytest.mark.parametrize("digest", ["", "ab" * 31, "zz" * 32, f"{DIGEST}\n", f"other:{DIGEST}"])
def test_only_a_sha256_digest_is_signed(request_value, digest):
    assert request_value(digest).status_code == 422


@pytest.mark.parametrize("setting_overrides", [{"eld_registration_id": None}])
def test_unregistered_server_reports_transfer_not_configured(request_value):
    response = request_value()

    assert (response.status_code, response.json()["code"]) == (409, "transfer_not_configured")


def test_driver_who_never_held_eld_gets_403(request_value, fleet, save_row, create_driver_headers):
    headers = create_driver_headers(save_row(build_driver(fleet, entitlements=["checkin"])))

    assert request_value(headers=headers).status_code == 403


def test_upload_only_token_gets_401(request_value, driver, create_driver_headers):
    headers = create_driver_headers(driver, is_upload_only=True)

    assert request_value(headers=headers).status_code == 401
