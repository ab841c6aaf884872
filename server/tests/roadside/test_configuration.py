from datetime import UTC, datetime, timedelta

import pytest

from mileward.config import Settings, load_settings
from mileward.roadside.config import RoadsideSettings
from mileward.roadside.models import TransferSelfCheck
from mileward.roadside.tasks import run_transfer_self_check


@pytest.fixture
def get_configuration(client, driver_headers):
    return lambda: client.get("/roadside/configuration", headers=driver_headers).json()


@pytest.mark.parametrize("setting_overrides", [dict(RoadsideSettings())])
def test_default_settings_have_no_transfer_method(get_configuration, run_job):
    run_job(run_transfer_self_check)

    assert get_configuration() == {
        "registrationId": None,
        "eldIdentifier": None,
        "methods": [],
        "isOperational": False,
    }


@pytest.mark.usefixtures("list_submissions")
def test_successful_ping_makes_the_transfer_operational(get_configuration, run_job):
    run_job(run_transfer_self_check)

    assert get_configuration()["isOperational"] is True


def test_failed_ping_replaces_an_earlier_success(get_configuration, run_job, save_row):
    checked_at = datetime.now(UTC) - timedelta(hours=2)
    save_row(TransferSelfCheck(checked_at=checked_at, is_successful=True))

    run_job(run_transfer_self_check)

    assert get_configuration()["isOperational"] is False


def test_stale_self_check_is_not_operational(get_configuration, save_row):
    checked_at = datetime.now(UTC) - timedelta(days=2)
    save_row(TransferSelfCheck(checked_at=checked_at, is_successful=True))

    assert get_configuration()["isOperational"] is False


@pytest.mark.parametrize(
    ("name", "value", "expected"),
    [
        ("ELD_REGISTRATION_ID", "AB12", "ELD_PRIVATE_KEY_PATH: .* with ELD_REGISTRATION_ID"),
        ("FMCSA_EMAIL_ADDRESS", "eld@example.com", "FMCSA_CERTIFICATE_PATH: .* set together"),
        ("FMCSA_WEB_SERVICES_URL", "http://localhost/", "FMCSA_WEB_SERVICES_URL: .*https"),
        ("ELD_PRIVATE_KEY_PATH", "missing.pem", "ELD_PRIVATE_KEY_PATH: Path does not point"),
        ("ELD_PRIVATE_KEY_PATH", __file__, "ELD_PRIVATE_KEY_PATH: .* unencrypted RSA key"),
        ("ELD_CERTIFICATE_PATH", __file__, "ELD_CERTIFICATE_PATH: .* X.509 certificate"),
    ],
)
def test_load_settings_names_an_invalid_transfer_setting(
    monkeypatch, tmp_path, name, value, expected
):
    monkeypatch.chdir(tmp_path)
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=expected):
        load_settings(Settings)
