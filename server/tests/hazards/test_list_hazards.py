from uuid import UUID, uuid4

import pytest

from mileward.hazards.models import Hazard

CELL = "-122,37,-121,38"


@pytest.fixture
def save_hazard(save_row):
    def save_hazard(**overrides):
        hazard = Hazard(
            id=uuid4(),
            source_name="fars",
            lat=37.5,
            lon=-121.5,
            type="ramp",
            severity="low",
            crash_count=3,
            active=True,
            radius_m=500,
        )
        return save_row(hazard.sqlmodel_update(overrides))

    return save_hazard


@pytest.fixture
def list_hazards(client, driver_headers):
    def list_hazards(etag=None, **parameters):
        headers = driver_headers | ({"If-None-Match": etag} if etag else {})
        return client.get("/hazards", params={"bbox": CELL} | parameters, headers=headers)

    return list_hazards


def test_response_has_every_field(save_hazard, list_hazards):
    hazard = save_hazard(first_year=2020, last_year=2024)

    assert list_hazards().json() == {
        "hazards": [
            {
                "id": str(hazard.id),
                "lat": 37.5,
                "lon": -121.5,
                "type": "ramp",
                "severity": "low",
                "crashCount": 3,
                "active": True,
                "radiusM": 500,
                "roadName": None,
                "firstYear": 2020,
                "lastYear": 2024,
            }
        ],
        "nextCursor": None,
    }


@pytest.mark.parametrize("overrides", [{"lat": 38.001}, {"lon": -122.001}, {"active": False}])
def test_hazard_outside_the_bbox_or_inactive_is_omitted(save_hazard, list_hazards, overrides):
    save_hazard(**overrides)

    assert list_hazards().json()["hazards"] == []


def test_hazard_on_the_bbox_edge_is_included(save_hazard, list_hazards):
    save_hazard(lat=37, lon=-122)

    assert len(list_hazards().json()["hazards"]) == 1


def test_pages_return_each_hazard_once(save_hazard, list_hazards):
    expected_ids = sorted(str(save_hazard().id) for _ in range(4))

    first_page = list_hazards(limit=2).json()
    last_page = list_hazards(limit=2, cursor=first_page["nextCursor"]).json()

    assert [row["id"] for row in first_page["hazards"] + last_page["hazards"]] == expected_ids
    assert last_page["nextCursor"] is None


def test_matching_etag_returns_304(save_hazard, list_hazards):
    save_hazard()
    etag = list_hazards().headers["ETag"]

    assert list_hazards(etag).status_code == 304


@pytest.mark.parametrize("change", [{"severity": "high"}, {"active": False}])
def test_change_on_a_later_page_changes_the_etag(save_hazard, save_row, list_hazards, change):
    save_hazard(id=UUID(int=1))
    last_hazard = save_hazard(id=UUID(int=2))
    etag = list_hazards(limit=1).headers["ETag"]

    save_row(last_hazard.sqlmodel_update(change))

    assert list_hazards(etag, limit=1).status_code == 200


def test_change_outside_the_bbox_keeps_the_etag(save_hazard, list_hazards):
    etag = list_hazards().headers["ETag"]

    save_hazard(lat=40)

    assert list_hazards(etag).status_code == 304


@pytest.mark.parametrize(
    "parameters",
    [
        {"bbox": "-122,37,-121"},
        {"bbox": "-121,37,-122,38"},
        {"bbox": "37,-122,38,-121"},
        {"bbox": "nan,37,-121,38"},
        {"bbox": "\x00"},
        {"cursor": "1"},
        {"limit": 0},
        {"limit": 2001},
    ],
)
def test_invalid_parameter_returns_422(list_hazards, parameters):
    assert list_hazards(**parameters).status_code == 422


def test_withdrawn_preview_returns_410_even_for_a_matching_etag(run_command, list_hazards):
    etag = list_hazards().headers["ETag"]

    run_command("set-flag", "preview-withdrawn", "true")

    assert list_hazards(etag).status_code == 410
