import pytest

from dev.inspection_builder import build_defect, build_inspection
from dev.inspection_images import draw_tire_photo


@pytest.fixture(scope="session")
def photo():
    return draw_tire_photo()


@pytest.fixture
def upload_inspection(client, driver_headers):
    def upload_inspection(record, headers=driver_headers):
        response = client.post("/inspections", json={"records": [record]}, headers=headers)
        return response.raise_for_status().json()["results"][0]

    return upload_inspection


@pytest.fixture
def inspection(upload_inspection, vehicle):
    """A stored inspection with one defect, whose one photo has not arrived."""
    record = build_inspection(vehicle.id, [build_defect(photo_count=1)])
    upload_inspection(record)
    return record


@pytest.fixture
def defect(inspection):
    return inspection["defects"][0]


@pytest.fixture
def upload_photo(client, driver_headers, photo):
    def upload_photo(inspection, content=photo, photo_key=None):
        return client.post(
            f"/inspections/{inspection['id']}/photos",
            data={"photoKey": photo_key or inspection["defects"][0]["photoKeys"][0]},
            files={"file": ("photo.jpg", content, "image/jpeg")},
            headers=driver_headers,
        )

    return upload_photo


@pytest.fixture
def certify_defect(client, fleet_headers):
    def certify_defect(defect, **overrides):
        body = {"status": "repaired", "certifiedBy": "Main shop", **overrides}
        path = f"/fleet/defects/{defect['id']}/certification"
        return client.put(path, json=body, headers=fleet_headers)

    return certify_defect


@pytest.fixture
def read_as_fleet(client, fleet_headers):
    def read_as_fleet(path, **params):
        return client.get(path, params=params, headers=fleet_headers).raise_for_status().json()

    return read_as_fleet
