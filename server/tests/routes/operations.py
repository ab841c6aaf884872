"""Every route of the OpenAPI document, so that a new route is tested without being listed."""

from dataclasses import dataclass

import pytest

from mileward.app import build_openapi_document

DRIVER_SCHEME = "DriverToken"
FLEET_SCHEME = "FleetApiKey"


@dataclass(frozen=True)
class Operation:
    id: str
    method: str
    path: str
    security_schemes: list[str]
    query_names: list[str]
    has_body: bool


OPERATIONS = [
    Operation(
        id=description["operationId"],
        method=method,
        path=path,
        security_schemes=[name for item in description.get("security", []) for name in item],
        query_names=[
            item["name"] for item in description.get("parameters", []) if item["in"] == "query"
        ],
        has_body="requestBody" in description,
    )
    for path, descriptions in build_openapi_document()["paths"].items()
    for method, description in descriptions.items()
]


def parametrize_operations(is_included=lambda operation: True):
    operations = list(filter(is_included, OPERATIONS))
    return pytest.mark.parametrize("operation", operations, ids=lambda operation: operation.id)
