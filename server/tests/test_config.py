import pytest

from mileward.config import Settings, load_settings


@pytest.fixture(autouse=True)
def empty_directory(monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)


def test_load_settings_names_a_missing_variable(monkeypatch):
    monkeypatch.delenv("JWT_SECRET", raising=False)

    with pytest.raises(SystemExit, match="JWT_SECRET: Field required"):
        load_settings(Settings)


def test_load_settings_does_not_print_an_invalid_secret(monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "short-secret")

    with pytest.raises(SystemExit, match="JWT_SECRET") as error:
        load_settings(Settings)

    assert "short-secret" not in str(error.value)
