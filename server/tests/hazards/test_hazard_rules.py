"""The hazard that a cluster of crashes becomes."""

import pytest

from tests.hazards.fars_builder import build_fars_csv


def test_three_nearby_crashes_are_served_as_one_hazard(import_crashes, client, driver_headers):
    import_crashes(build_fars_csv({"YEAR": 2015}, {"LATITUDE": 37.5009}, {"YEAR": 2024}))

    response = client.get("/hazards?bbox=-122,37,-121,38", headers=driver_headers)

    [hazard] = response.json()["hazards"]
    assert hazard == {
        "id": hazard["id"],
        "lat": 37.5003,
        "lon": -121.5,
        "type": "general",
        "severity": "low",
        "crashCount": 3,
        "active": True,
        "radiusM": 250,
        "roadName": "I-580",
        "firstYear": 2015,
        "lastYear": 2024,
    }


@pytest.mark.parametrize(
    ("crash_count", "expected"), [(2, []), (3, ["low"]), (4, ["med"]), (5, ["high"])]
)
def test_severity_follows_the_crash_count(import_crashes, load_hazards, crash_count, expected):
    import_crashes(build_fars_csv(*[{}] * crash_count))

    assert [hazard.severity for hazard in load_hazards()] == expected


@pytest.mark.parametrize(
    ("codes", "expected"),
    [
        ({"RELJCT2": 6}, "rail_crossing"),
        ({"HARM_EV": 9}, "pedestrian"),
        ({"HARM_EV": 8, "RELJCT2": 2}, "pedestrian"),
        ({"RELJCT2": 20}, "ramp"),
        ({"RELJCT2": 2}, "intersection"),
        ({"MAN_COLL": 1}, "rear_end"),
        ({"MAN_COLL": 2}, "head_on"),
        ({"MAN_COLL": 7}, "sideswipe"),
        ({"REL_ROAD": 4}, "road_departure"),
        ({"MAN_COLL": 11}, "general"),
    ],
)
def test_type_is_the_first_that_most_crashes_have(import_crashes, load_hazards, codes, expected):
    import_crashes(build_fars_csv(codes, codes, {}))

    assert load_hazards()[0].type == expected


def test_type_of_exactly_half_of_the_crashes_is_not_used(import_crashes, load_hazards):
    import_crashes(build_fars_csv({"MAN_COLL": 1}, {"MAN_COLL": 1}, {}, {}))

    assert load_hazards()[0].type == "general"


@pytest.mark.parametrize("codes", [{"FUNC_SYS": 1}, {"RUR_URB": 1}])
def test_half_of_the_crashes_on_a_highway_give_a_500_m_radius(import_crashes, load_hazards, codes):
    import_crashes(build_fars_csv(codes, codes, {}, {}))

    assert load_hazards()[0].radius_m == 500
