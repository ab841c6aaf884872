import pytest

from tests.routes.operations import DRIVER_SCHEME, FLEET_SCHEME, parametrize_operations

PUBLIC_OPERATION_IDS = {
    "check_health",
    "log_in",
    "request_reset",
    "verify_reset_code",
    "confirm_reset",
}
# These accept the token of a signed-out or deactivated driver.
UPLOAD_OPERATION_IDS = {
    "log_out",
    "mark_event_viewed",
    "upload_disclaimer_acceptances",
    "upload_event_comments",
    "upload_feedback",
    "upload_inspections",
    "upload_log_events",
    "upload_photo",
}


def is_protected(operation):
    return operation.id not in PUBLIC_OPERATION_IDS


def get_expected_scheme(operation):
    return FLEET_SCHEME if operation.path.startswith("/fleet/") else DRIVER_SCHEME


@parametrize_operations()
def test_valid_request_succeeds(operation, valid_request, send_request, owner_headers):
    response = send_request(operation, valid_request, owner_headers)

    assert response.is_success, f"see valid_requests.py: {response.text}"
    assert '"status":"rejected"' not in response.text


@parametrize_operations(is_protected)
def test_route_documents_its_credential(operation):
    assert operation.security_schemes == [get_expected_scheme(operation)]


@parametrize_operations(is_protected)
def test_route_refuses_a_missing_credential(operation, valid_request, send_request):
    assert send_request(operation, valid_request, {}).status_code == 401


@parametrize_operations(is_protected)
def test_route_refuses_the_other_kind_of_credential_in_either_header(
    operation, valid_request, send_request, driver_headers, fleet_headers
):
    credential = {
        FLEET_SCHEME: driver_headers["Authorization"].removeprefix("Bearer "),
        DRIVER_SCHEME: fleet_headers["X-API-Key"],
    }[get_expected_scheme(operation)]
    headers = {"Authorization": f"Bearer {credential}", "X-API-Key": credential}

    assert send_request(operation, valid_request, headers).status_code == 401


@pytest.mark.parametrize(
    ("is_upload_only", "is_active"),
    [(True, True), (False, False)],
    ids=["signed_out", "deactivated"],
)
@parametrize_operations(lambda operation: DRIVER_SCHEME in operation.security_schemes)
def test_only_upload_routes_accept_a_restricted_token(
    operation,
    valid_request,
    send_request,
    driver,
    save_row,
    create_driver_headers,
    is_upload_only,
    is_active,
):
    save_row(driver.sqlmodel_update({"is_active": is_active}))
    headers = create_driver_headers(driver, is_upload_only=is_upload_only)

    response = send_request(operation, valid_request, headers)

    expected_statuses = range(200, 300) if operation.id in UPLOAD_OPERATION_IDS else [401]
    assert response.status_code in expected_statuses
