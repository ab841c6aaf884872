from uuid import uuid4

import httpx2
import pytest
from PIL import Image

from dev.inspection_builder import build_defect, build_inspection
from dev.inspection_images import draw_lamp_photo, encode_image

MEBIBYTE = 1024 * 1024


@pytest.fixture
def download_photos(read_as_fleet):
    def download_photos(defect):
        links = read_as_fleet(f"/fleet/defects/{defect['id']}/photos")
        return [httpx2.get(link["url"]).content for link in links]

    return download_photos


def test_repeated_upload_stores_one_photo(upload_photo, inspection, defect, photo, download_photos):
    statuses = [upload_photo(inspection).json()["status"] for _ in range(2)]

    assert statuses == ["stored", "duplicate"]
    assert download_photos(defect) == [photo]


def test_stored_photo_cannot_be_replaced(upload_photo, inspection, defect, photo, download_photos):
    upload_photo(inspection)

    response = upload_photo(inspection, draw_lamp_photo())

    assert response.status_code == 409
    assert download_photos(defect) == [photo]


def test_fifth_photo_is_refused(upload_inspection, upload_photo, vehicle):
    defect = build_defect(photo_count=4)
    inspection = build_inspection(vehicle.id, [defect])
    upload_inspection(inspection)
    for photo_key in defect["photoKeys"]:
        upload_photo(inspection, photo_key=photo_key).raise_for_status()

    response = upload_photo(inspection, photo_key=str(uuid4()))

    assert response.status_code == 409
    assert "at most 4 photos" in response.json()["detail"]


@pytest.mark.parametrize(
    "content",
    [b"", b"%PDF-1.7", b"<svg xmlns='http://www.w3.org/2000/svg'/>", draw_lamp_photo()[:5000]],
    ids=["empty", "pdf", "svg", "truncated"],
)
def test_non_image_is_refused(upload_photo, inspection, content):
    response = upload_photo(inspection, content)

    assert response.status_code == 422
    assert response.json()["detail"] == "file must be a complete JPEG or PNG image"


def test_file_over_the_json_body_limit_is_stored(upload_photo, inspection, photo):
    assert upload_photo(inspection, photo.ljust(4 * MEBIBYTE)).json()["status"] == "stored"


@pytest.mark.parametrize("size_mib", [5, 16])
def test_oversized_file_is_refused(upload_photo, inspection, photo, size_mib):
    response = upload_photo(inspection, photo.ljust(size_mib * MEBIBYTE + 1))

    assert response.status_code == 413
    assert response.json()["detail"] == "body must have at most 5242880 bytes"


def test_image_with_too_many_pixels_is_refused(upload_photo, inspection):
    response = upload_photo(inspection, encode_image(Image.new("1", (6000, 5000)), "PNG"))

    assert response.status_code == 422
    assert response.json()["detail"] == "file must have at most 25000000 pixels"


def test_retry_after_a_storage_failure_stores_the_photo(
    upload_photo, inspection, adapters, monkeypatch
):
    async def fail_upload(*arguments):
        raise ConnectionError

    with monkeypatch.context() as patch:
        patch.setattr(adapters.storage, "put_object", fail_upload)
        with pytest.raises(ConnectionError):
            upload_photo(inspection)

    assert upload_photo(inspection).json()["status"] == "stored"
