"""Points the transfer settings at the local receiver, and builds signed output files."""

import hashlib
import socket
from contextlib import contextmanager
from threading import Thread
from uuid import uuid4

import httpx2
import pytest
import uvicorn
from fastapi import FastAPI

from dev.fmcsa.router import create_fmcsa_router
from dev.fmcsa.settings import build_roadside_settings
from dev.fmcsa.validation import SEGMENT_FIELD_COUNTS, calculate_file_check, calculate_line_check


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


def join_lines(lines):
    return "".join(f"{line}\r" for line in lines)


def append_line_check(line):
    return f"{line},{calculate_line_check(line)}"


@pytest.fixture
def build_transfer(client, driver, driver_headers):
    """Builds a request body as the app does, with a file that has a header and no events."""

    def build_transfer(method="web_services", routing_code="IL 4821", username=None):
        header_title, *other_titles = SEGMENT_FIELD_COUNTS
        header_fields = [
            f"Driver,Demo,{username or driver.eld_username},CA,D1234567",
            ",,",
            "214,1M8GDM9AXKP042788,5310",
            "1234567,Smith & Sons <Freight>,8,000000,08",
            "BOL 77,0",
            "010827,141200,37.34,-121.89,412078,9214.6",
        ]
        header = [append_line_check(fields) for fields in header_fields]
        digest = hashlib.sha256(join_lines([header_title, *header, *other_titles]).encode())
        authentication = client.post(
            "/roadside/authentication-values",
            json={"digest": digest.hexdigest()},
            headers=driver_headers,
        ).json()
        header.append(append_line_check(",".join([*authentication.values(), routing_code])))
        file_check = calculate_file_check([line[-2:] for line in header])
        return {
            "id": str(uuid4()),
            "method": method,
            "routingCode": routing_code,
            "fileName": "Drive6728010827-000000000",
            "fileContent": join_lines([header_title, *header, *other_titles, file_check]),
        }

    return build_transfer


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
