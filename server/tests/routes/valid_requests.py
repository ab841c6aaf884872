"""A request that succeeds, for each route that needs an ID, a query parameter or a body.

A new route that needs one fails `test_valid_request_succeeds` until it has an entry here.
"""

from dataclasses import dataclass, field
from functools import partial
from uuid import uuid4

import pytest

from dev.inspection_builder import build_defect, build_inspection
from mileward.auth.models import PasswordReset
from mileward.auth.passwords import password_hasher
from mileward.auth.resets import derive_code

INSTANT = "2025-01-08T14:00:00Z"
PASSWORD = "correct horse battery"
BBOX_QUERY = {"bbox": "-122,37,-121.5,37.5"}
SIGNATURE = "data:image/png;base64,iVBORw0KGgo="


@dataclass(frozen=True)
class ApiRequest:
    """`path` need not name `driver_external_id`, which defaults to that of the `driver` fixture."""

    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    body: object = None
    files: dict | None = None


def build_batch_request(**fields):
    return ApiRequest(body={"records": [{"id": str(uuid4()), **fields}]})


@pytest.fixture
def auth_requests(client, driver, save_row, session, settings):
    def build_login():
        save_row(driver.sqlmodel_update({"password_hash": password_hasher.hash(PASSWORD)}))
        return ApiRequest(body={"email": driver.email, "password": PASSWORD})

    def request_code():
        client.post("/auth/reset", json={"email": driver.email})
        code = derive_code(settings, session.get(PasswordReset, driver.email))
        return {"email": driver.email, "code": code}

    return {
        "log_in": build_login,
        "log_out": lambda: ApiRequest(body={"hasPendingUploads": True}),
        "request_reset": lambda: ApiRequest(body={"email": driver.email}),
        "verify_reset_code": lambda: ApiRequest(body=request_code()),
        "confirm_reset": lambda: ApiRequest(body=request_code() | {"password": PASSWORD}),
    }


@pytest.fixture
def fleet_requests(driver, vehicle):
    driver_body = {
        "email": "changed@example.com",
        "firstName": "Changed",
        "lastName": "Driver",
        "eldUsername": "changed",
        "licenseNumber": "D1234567",
        "licenseState": "IL",
        "entitlements": [{"name": "eld", "expiresAt": INSTANT}],
        "isActive": True,
    }
    vehicle_body = {"unitNumber": "999", "vin": vehicle.vin, "recorderId": "MW-999"}
    return {
        "upsert_driver": lambda: ApiRequest(body=driver_body),
        "upsert_vehicle": lambda: ApiRequest(
            path={"vehicle_external_id": vehicle.external_id}, body=vehicle_body
        ),
    }


@pytest.fixture
def route_risk_requests():
    return {
        "list_hazards": lambda: ApiRequest(query=BBOX_QUERY),
        "list_road_conditions": lambda: ApiRequest(query=BBOX_QUERY),
        "upload_disclaimer_acceptances": lambda: build_batch_request(
            version="1", acceptedAt=INSTANT
        ),
        "upload_feedback": lambda: build_batch_request(
            feature="route_risk", rating=4, text="Useful", createdAt=INSTANT
        ),
    }


@pytest.fixture
def duty_requests(build_event, build_record, upload_events):
    def store_certification():
        event = build_event(
            type="certification", date="2025-01-07", recordIds=[], signature=SIGNATURE
        )
        upload_events([event])
        return ApiRequest(path={"event_id": event["id"]})

    proposal = {
        "id": str(uuid4()),
        "editedFrom": None,
        "status": "OFF",
        "startAt": build_record()["startAt"],
        "locationText": "Joliet, IL",
        "note": "Released from duty",
        "proposedBy": {"firstName": "Fleet", "lastName": "Office", "eldUsername": "office"},
    }
    return {
        "upload_log_events": lambda: build_batch_request(**build_record()),
        "read_certification": store_certification,
        "propose_log_edit": lambda: ApiRequest(body=proposal),
    }


@pytest.fixture
def roadside_requests(build_transfer, post_transfer):
    return {
        "create_authentication_value": lambda: ApiRequest(body={"digest": "0" * 64}),
        "create_transfer": lambda: ApiRequest(body=build_transfer()),
        "get_transfer": lambda: ApiRequest(
            path={"transfer_id": post_transfer(build_transfer()).json()["id"]}
        ),
    }


@pytest.fixture
def inspection_requests(photo, upload_inspection, vehicle):
    record = build_inspection(vehicle.id, [build_defect(photo_count=1)])
    [defect] = record["defects"]
    form = {"photoKey": (None, defect["photoKeys"][0]), "file": ("photo.jpg", photo)}
    certification = {"status": "repaired", "certifiedBy": "Main shop", "note": "New tire"}

    def build_stored_request(path, **content):
        upload_inspection(record)
        return ApiRequest(path, **content)

    build_inspection_request = partial(build_stored_request, {"inspection_id": record["id"]})
    build_defect_request = partial(build_stored_request, {"defect_id": defect["id"]})
    return {
        "upload_inspections": lambda: build_batch_request(**record),
        "upload_photo": lambda: build_inspection_request(files=form),
        "read_own_inspection": build_inspection_request,
        "read_fleet_inspection": build_inspection_request,
        "list_defect_photos": build_defect_request,
        "list_fleet_defect_photos": build_defect_request,
        "certify_defect": lambda: build_defect_request(body=certification),
    }


@pytest.fixture
def check_in_requests(client, driver, fleet_headers):
    fleet_path = {"event_external_id": "event-1"}
    event_body = {
        "occurredAt": INSTANT,
        "durationSec": 4.5,
        "behaviours": ["hard_braking"],
        "lat": 37.3,
        "lon": -121.9,
        "speedMph": 52,
    }

    def store_event():
        url = f"/fleet/drivers/{driver.external_id}/events/event-1"
        return client.put(url, json=event_body, headers=fleet_headers).json()["id"]

    def build_driver_request():
        return ApiRequest(path={"event_id": store_event()})

    def build_fleet_request():
        store_event()
        return ApiRequest(path=fleet_path)

    score = {"date": "2025-01-08", "score": 91, "eventCount": 1}
    return {
        "get_event": build_driver_request,
        "get_event_media": build_driver_request,
        "mark_event_viewed": build_driver_request,
        "upload_event_comments": lambda: build_batch_request(
            eventId=store_event(), text="A car cut in", createdAt=INSTANT
        ),
        "create_event_upload_urls": build_fleet_request,
        "get_fleet_event": build_fleet_request,
        "retract_event": build_fleet_request,
        "upsert_event": lambda: ApiRequest(path=fleet_path, body=event_body),
        "upsert_scores": lambda: ApiRequest(body={"scores": [score]}),
        "delete_score": lambda: ApiRequest(path={"date": score["date"]}),
    }


@pytest.fixture
def valid_request(
    operation,
    driver,
    auth_requests,
    fleet_requests,
    route_risk_requests,
    duty_requests,
    roadside_requests,
    inspection_requests,
    check_in_requests,
):
    builders_by_operation_id = (
        auth_requests
        | fleet_requests
        | route_risk_requests
        | duty_requests
        | roadside_requests
        | inspection_requests
        | check_in_requests
    )
    request = builders_by_operation_id.get(operation.id, ApiRequest)()
    if "{driver_external_id}" in operation.path:
        request.path["driver_external_id"] = driver.external_id
    return request
