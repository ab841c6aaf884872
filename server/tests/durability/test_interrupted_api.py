# ruff: noqa: F401, F811
"""Interrupts one upload of each kind in a real API process, then repeats it as the outbox does."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from uuid import uuid4

import httpx2
import pytest
from sqlmodel import select

from dev.factories import build_driver, build_vehicle
from dev.inspection_builder import build_defect, build_inspection
from dev.processes import WAIT_TIMEOUT_SEC, kill_process, run_api
from mileward.batches import MAX_BATCH_SIZE
from mileward.duty.models import StoredLogEvent
from mileward.inspections.models import Defect, InspectionPhoto
from mileward.inspections.photos import build_object_key
from tests.duty.conftest import build_event, build_record, format_past_instant
from tests.inspections.conftest import photo, upload_inspection


@dataclass(frozen=True)
class Upload:
    path: str
    options: dict
    table: type
    row_ids: list[str]


@pytest.fixture
def duty_upload(build_record, driver_headers):
    records = [build_record() for _ in range(MAX_BATCH_SIZE)]
    options = {"json": {"records": records}, "headers": driver_headers}
    return Upload("/duty", options, StoredLogEvent, sorted(record["id"] for record in records))


@pytest.fixture
def inspection_upload(vehicle, driver_headers):
    """Its defect is inserted last, so a partial write would lack it."""
    defect = build_defect()
    records = [build_inspection(vehicle.id, [defect])]
    options = {"json": {"records": records}, "headers": driver_headers}
    return Upload("/inspections", options, Defect, [defect["id"]])


@pytest.fixture
def photo_upload(other_fleet, save_row, create_driver_headers, upload_inspection, photo):
    """Belongs to another fleet, so that it does not wait for the lock of `inspection_upload`."""
    headers = create_driver_headers(save_row(build_driver(other_fleet)))
    defect = build_defect(photo_count=1)
    inspection = build_inspection(save_row(build_vehicle(other_fleet)).id, [defect])
    upload_inspection(inspection, headers)
    form = {"photoKey": (None, defect["photoKeys"][0]), "file": ("photo.jpg", photo)}
    path = f"/inspections/{inspection['id']}/photos"
    return Upload(path, {"files": form, "headers": headers}, InspectionPhoto, defect["photoKeys"])


@pytest.fixture
def uploads(duty_upload, inspection_upload, photo_upload):
    return [duty_upload, inspection_upload, photo_upload]


@pytest.fixture(scope="module")
def api(settings):
    with run_api(settings) as api:
        yield api


def send_upload(api, upload):
    url = api.url + upload.path
    return httpx2.post(url, **upload.options, timeout=WAIT_TIMEOUT_SEC, trust_env=False)


@pytest.fixture
def interrupt_uploads(uploads, pause_writes, wait_until_paused):
    """Calls `interrupt` once every upload has written rows. Returns the responses as futures."""

    def interrupt_uploads(api, interrupt):
        with ThreadPoolExecutor() as executor, pause_writes(upload.table for upload in uploads):
            responses = [executor.submit(send_upload, api, upload) for upload in uploads]
            wait_until_paused(len(uploads))
            interrupt()
        return responses

    return interrupt_uploads


@pytest.fixture
def assert_stored_once(uploads, session, adapters, photo):
    earlier_ids = session.exec(select(Defect.id)).all()
    # An open transaction would keep `pause_writes` from dropping its triggers.
    session.commit()

    def assert_stored_once():
        for upload in uploads:
            query = select(upload.table.id).where(upload.table.id.not_in(earlier_ids))
            assert sorted(map(str, session.exec(query))) == upload.row_ids
        row = session.exec(select(InspectionPhoto)).one()
        url = adapters.storage.sign_download_url(build_object_key(row.inspection_id, row.id))
        assert httpx2.get(url).content == photo

    return assert_stored_once


def test_retry_after_a_killed_api_stores_each_record_once(
    api, settings, uploads, interrupt_uploads, assert_stored_once
):
    with run_api(settings) as killed_api:
        interrupt_uploads(killed_api, lambda: kill_process(killed_api.process))

    for upload in uploads:
        assert "rejected" not in send_upload(api, upload).raise_for_status().text

    assert_stored_once()


def test_retry_after_terminated_connections_stores_each_record_once(
    api, uploads, interrupt_uploads, terminate_connections, assert_stored_once
):
    interrupt_uploads(api, terminate_connections)

    for upload in uploads:
        assert "rejected" not in send_upload(api, upload).raise_for_status().text

    assert_stored_once()


def test_upload_returns_503_when_its_connection_is_terminated(
    api, interrupt_uploads, terminate_connections
):
    responses = interrupt_uploads(api, terminate_connections)

    assert {response.result().status_code for response in responses} == {503}
