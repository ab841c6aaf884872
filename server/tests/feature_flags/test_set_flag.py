import json

import pytest

NEW_DISCLAIMER = {"version": "2", "statements": [{"title": "New title", "body": "New body."}]}


@pytest.fixture
def get_flags(client, driver_headers):
    return lambda: client.get("/flags", headers=driver_headers).json()


@pytest.fixture
def set_disclaimer(run_command, tmp_path):
    def set_disclaimer(disclaimer, encoding="utf-8"):
        path = tmp_path / "disclaimer.json"
        path.write_text(json.dumps(disclaimer), encoding=encoding)
        return run_command("set-flag", "disclaimer", path)

    return set_disclaimer


def test_preview_is_available_by_default(get_flags):
    assert get_flags()["previewWithdrawn"] is False


def test_disclaimer_is_version_1_by_default(get_flags):
    assert get_flags()["disclaimer"]["version"] == "1"


def test_set_flag_withdraws_the_preview(run_command, get_flags):
    run_command("set-flag", "preview-withdrawn", "true")

    assert get_flags()["previewWithdrawn"] is True


def test_set_flag_restores_the_preview(run_command, get_flags):
    run_command("set-flag", "preview-withdrawn", "true")

    run_command("set-flag", "preview-withdrawn", "False")

    assert get_flags()["previewWithdrawn"] is False


def test_set_flag_names_a_value_that_is_not_a_boolean(run_command):
    result = run_command("set-flag", "preview-withdrawn", "maybe")

    assert "must be true or false, got 'maybe'" in result.output


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
def test_set_flag_changes_the_disclaimer(set_disclaimer, get_flags, encoding):
    set_disclaimer(NEW_DISCLAIMER, encoding)

    assert get_flags()["disclaimer"] == NEW_DISCLAIMER


@pytest.mark.parametrize("version", ["1", "2"])
def test_set_flag_refuses_a_published_version(set_disclaimer, version):
    set_disclaimer(NEW_DISCLAIMER)

    result = set_disclaimer(NEW_DISCLAIMER | {"version": version})

    assert "already published" in result.output


def test_set_flag_names_a_missing_field(set_disclaimer):
    assert "statements: Field required" in set_disclaimer({"version": "2"}).output
