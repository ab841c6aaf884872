import pytest

from mileward.hazards.crash_values import parse_road_name


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("US-101 S/B", "US-101"),
        ("I-280 NORTHBOUND", "I-280"),
        ("cr-4", "CR-4"),
        ("SR- 53", "SR-53"),
        ("SR-A1A", "SR-A1A"),
        ("BU-59", "BU-59"),
        ("NW 54TH ST", "NW 54th St"),
        ("MU-UNION ST", "Union St"),
        ("MU-66TH ST", "66th St"),
        ("CR-623 WYOMING ST", "CR-623 Wyoming St"),
        ("VETERAN'S MEMORIAL DR", "Veteran's Memorial Dr"),
        ("CAÑADA RD", "Cañada Rd"),
        ("UNKNOWN", None),
        ("999999999", None),
        ("NA", None),
    ],
)
def test_road_name_is_normalized_for_display(value, expected):
    assert parse_road_name(value) == expected
