from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient
from sqlmodel import delete, text

from mileward.app import create_app
from mileward.auth.models import AuthSession
from mileward.database import open_session
from mileward.realtime.publisher import notify_listeners
from mileward.realtime.schemas import AddressedUpdate, LiveUpdate

READY = {"type": "ready"}


@contextmanager
def open_socket(client, headers):
    with client.websocket_connect("/ws") as socket:
        socket.send_json({"token": headers["Authorization"].removeprefix("Bearer ")})
        yield socket


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        socket.receive_json()
    return disconnect.value.code


@pytest.fixture
def socket(client, driver_headers):
    with open_socket(client, driver_headers) as socket:
        assert socket.receive_json() == READY
        yield socket


@pytest.fixture
def publish_topic(run_job):
    def publish_topic(topic, **address):
        async def send_notification(context):
            async with open_session(context.engine) as session:
                payload = AddressedUpdate(**address, update=LiveUpdate(topic=topic))
                await notify_listeners(session, payload)

        run_job(send_notification)

    return publish_topic


def test_socket_announces_a_change_made_through_another_api_instance(
    socket, settings, adapters, driver, fleet_headers
):
    path = f"/fleet/drivers/{driver.external_id}"
    with TestClient(create_app(settings, adapters), headers=fleet_headers) as other_client:
        other_client.put(path, json=other_client.get(path).json() | {"entitlements": []})

    assert socket.receive_json() == {"type": "update", "update": {"topic": "driver"}}


def test_socket_announces_a_flag_set_by_an_operator(socket, run_command):
    run_command("set-flag", "preview-withdrawn", "true")

    assert socket.receive_json()["update"] == {"topic": "flags"}


def test_socket_omits_the_updates_of_another_driver(socket, publish_topic, driver, other_driver):
    publish_topic("events", driver_id=other_driver.id)
    publish_topic("logs", driver_id=driver.id)

    assert socket.receive_json()["update"] == {"topic": "logs"}


def test_socket_omits_the_updates_of_another_fleet(socket, publish_topic, fleet, other_fleet):
    publish_topic("inspections", fleet_id=other_fleet.id)
    publish_topic("vehicles", fleet_id=fleet.id)

    assert socket.receive_json()["update"] == {"topic": "vehicles"}


def test_socket_repeats_ready_after_the_listener_reconnects(socket, session):
    session.exec(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND starts_with(query, 'LISTEN')"
        )
    )

    assert socket.receive_json() == READY


def test_socket_closes_instead_of_updating_a_revoked_token(socket, session, publish_topic):
    session.exec(delete(AuthSession))
    session.commit()

    publish_topic("flags")

    assert receive_close_code(socket) == 4401


def test_idle_socket_sends_a_heartbeat(client, driver_headers, monkeypatch):
    monkeypatch.setattr("mileward.realtime.router.HEARTBEAT_INTERVAL_SEC", 0.01)

    with open_socket(client, driver_headers) as socket:
        assert {"type": "heartbeat"} in [socket.receive_json(), socket.receive_json()]


@pytest.mark.parametrize("message", ["", "{}", '{"token": "mw_fleet"}', '{"token": "\\ud800"}'])
def test_socket_refuses_invalid_credentials(client, fleet, message):
    with client.websocket_connect("/ws") as socket:
        socket.send_text(message)

        assert receive_close_code(socket) == 4401


def test_socket_refuses_an_upload_only_token(client, driver, create_driver_headers):
    with open_socket(client, create_driver_headers(driver, is_upload_only=True)) as socket:
        assert receive_close_code(socket) == 4401


def test_socket_closes_when_no_credentials_arrive(client, monkeypatch):
    monkeypatch.setattr("mileward.realtime.router.CREDENTIALS_TIMEOUT_SEC", 0.01)

    with client.websocket_connect("/ws") as socket:
        assert receive_close_code(socket) == 4401
