from fastapi.testclient import TestClient
from sqlalchemy import make_url

from mileward.app import create_app


def test_health_reports_ok(client):
    assert client.get("/health").json() == {"status": "ok"}


def test_health_returns_503_without_the_database(settings, adapters):
    url = make_url(settings.database_url).set(database="mileward_missing")
    broken_settings = settings.model_copy(
        update={"database_url": url.render_as_string(hide_password=False)}
    )

    with TestClient(create_app(broken_settings, adapters)) as client:
        response = client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
