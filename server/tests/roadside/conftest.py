"""Points the transfer settings at the local receiver, and builds signed output files."""

import socket
from contextlib import contextmanager
from functools import partial
from threading import Thread

import httpx2
import pytest
import uvicorn
from fastapi import FastAPI

from dev.fmcsa.router import create_fmcsa_router
from dev.fmcsa.settings import build_roadside_settings
from dev.transfer_builder import build_signed_transfer


@pytest.fixture(scope="session")
def key_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("keys")


@pytest.fixture
def receiver_socket():
    """Refuses connections until `run_server` listens on it."""
    with socket.socket() as receiver_socket:
        receiver_socket.bind(("127.0.0.1", 0))
        yield receiver_socket


@pytest.fixture
def setting_overrides():
    return {}


@pytest.fixture
def settings(settings, setting_overrides, key_directory, receiver_socket, monkeypatch):
    monkeypatch.setenv("MILEWARD_DATA_DIRECTORY", str(key_directory))
    roadside_settings = build_roadside_settings(receiver_socket.getsockname()[1])
    return settings.model_copy(update=dict(roadside_settings) | setting_overrides)


@pytest.fixture
def receiver_app(mailbox):
    app = FastAPI()
    app.include_router(create_fmcsa_router(mailbox))
    return app


@pytest.fixture
def run_server(receiver_socket):
    @contextmanager
    def run_server(app, **options):
        server = uvicorn.Server(uvicorn.Config(app, log_config=None, **options))
        receiver_socket.listen()
        thread = Thread(target=server.run, args=([receiver_socket],))
        thread.start()
        try:
            yield
        finally:
            server.should_exit = True
            thread.join()

    return run_server


@pytest.fixture
def list_submissions(run_server, receiver_app, settings):
    """Runs the receiver for the whole test."""
    url = settings.fmcsa_web_services_url.replace("/service", "/submissions")
    with run_server(receiver_app):
        yield lambda: httpx2.get(url).json()


@pytest.fixture
def build_transfer(client, driver, driver_headers):
    def sign_digest(digest):
        path = "/roadside/authentication-values"
        return client.post(path, json={"digest": digest}, headers=driver_headers).json()

    return partial(build_signed_transfer, sign_digest=sign_digest, username=driver.eld_username)


@pytest.fixture
def post_transfer(client, driver_headers):
    def post_transfer(transfer, headers=driver_headers):
        return client.post("/roadside/transfer", json=transfer, headers=headers)

    return post_transfer


@pytest.fixture
def get_transfer(client, driver_headers):
    def get_transfer(transfer, headers=driver_headers):
        return client.get(f"/roadside/transfer/{transfer['id']}", headers=headers)

    return get_transfer
