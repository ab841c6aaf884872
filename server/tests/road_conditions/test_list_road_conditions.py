from datetime import UTC, datetime

import pytest

from mileward.road_conditions.models import RoadCondition
from mileward.road_conditions.store import compute_bounds

CELL = "-122,37,-121,38"


@pytest.fixture
def save_segment(save_row):
    def save_segment(segment_id="a", line=((-121.5, 37.5), (-121.4, 37.6)), condition="ice"):
        segment = RoadCondition(
            segment_id=segment_id,
            road_name="I-580",
            condition=condition,
            updated_at=datetime(2024, 1, 13, 12, tzinfo=UTC),
            geometry=[line],
            **compute_bounds([line])._asdict(),
        )
        return save_row(segment)

    return save_segment


@pytest.fixture
def list_segments(client, driver_headers):
    return lambda **parameters: client.get(
        "/road-conditions", params={"bbox": CELL} | parameters, headers=driver_headers
    )


def test_response_has_every_field(save_segment, list_segments):
    save_segment()

    assert list_segments().json() == {
        "segments": [
            {
                "segmentId": "a",
                "roadName": "I-580",
                "condition": "ice",
                "updatedAt": "2024-01-13T12:00:00Z",
                "geometry": [[[-121.5, 37.5], [-121.4, 37.6]]],
            }
        ],
        "nextCursor": None,
    }


def test_segment_that_crosses_the_bbox_without_a_vertex_in_it_is_included(
    save_segment, list_segments
):
    save_segment(line=[(-123, 37.5), (-120, 37.5)])

    assert len(list_segments().json()["segments"]) == 1


def test_segment_outside_the_bbox_is_omitted(save_segment, list_segments):
    save_segment(line=[(-120.9, 37.5), (-120, 37.5)])

    assert list_segments().json()["segments"] == []


def test_segment_without_a_mapped_condition_is_omitted(save_segment, list_segments):
    save_segment(condition=None)

    assert list_segments().json()["segments"] == []


def test_pages_return_each_segment_once(save_segment, list_segments):
    for segment_id in "dbca":
        save_segment(segment_id)

    first_page = list_segments(limit=2).json()
    last_page = list_segments(limit=2, cursor=first_page["nextCursor"]).json()

    segments = first_page["segments"] + last_page["segments"]
    assert [segment["segmentId"] for segment in segments] == ["a", "b", "c", "d"]
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("parameters", [{"bbox": "1,2"}, {"cursor": "\x00"}, {"limit": 501}])
def test_invalid_parameter_returns_422(list_segments, parameters):
    assert list_segments(**parameters).status_code == 422


def test_withdrawn_preview_returns_410(run_command, list_segments):
    run_command("set-flag", "preview-withdrawn", "true")

    assert list_segments().status_code == 410
