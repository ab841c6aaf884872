from dev.factories import build_driver
from tests.routes.operations import DRIVER_SCHEME, parametrize_operations

# Each fleet chooses its own external IDs, so another fleet's upsert creates a record of its own.
CREATING_OPERATION_IDS = {"upsert_driver", "upsert_vehicle"}
# 49 CFR 396.13: the vehicle's next driver reviews the defects that another driver reported.
FLEET_WIDE_OPERATION_IDS = {"list_defect_photos"}


def has_record_id(operation):
    return "{" in operation.path and operation.id not in CREATING_OPERATION_IDS


def has_private_record_id(operation):
    return (
        has_record_id(operation)
        and DRIVER_SCHEME in operation.security_schemes
        and operation.id not in FLEET_WIDE_OPERATION_IDS
    )


@parametrize_operations(has_private_record_id)
def test_route_refuses_another_driver_of_the_fleet(
    operation, valid_request, send_request, other_driver_headers
):
    assert send_request(operation, valid_request, other_driver_headers).status_code == 404


@parametrize_operations(has_record_id)
def test_route_refuses_another_fleet(
    operation,
    valid_request,
    send_request,
    other_fleet,
    other_fleet_headers,
    create_driver_headers,
    save_row,
):
    headers = other_fleet_headers | create_driver_headers(save_row(build_driver(other_fleet)))

    assert send_request(operation, valid_request, headers).status_code == 404


@parametrize_operations(lambda operation: operation.id in CREATING_OPERATION_IDS)
def test_upsert_by_another_fleet_leaves_the_record_unchanged(
    operation, valid_request, send_request, other_fleet_headers, client, driver_headers
):
    def read_records():
        return [client.get(path, headers=driver_headers).json() for path in ("/me", "/vehicles")]

    expected_records = read_records()

    send_request(operation, valid_request, other_fleet_headers).raise_for_status()

    assert read_records() == expected_records
