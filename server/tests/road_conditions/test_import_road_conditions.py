import json

import pytest

LINE = [[-121.5, 37.5], [-121.4, 37.6]]
DISTANT_GEOMETRY = {"type": "LineString", "coordinates": [[-105, 39], [-105.1, 39.1]]}
NOON = "2024-01-13T12:00:00Z"
ONE_HOUR_LATER = "2024-01-13T13:00:00Z"


def build_feature(geometry=None, **properties):
    defaults = {"segmentId": "a", "roadName": "I-580", "condition": "dry", "updatedAt": NOON}
    return {
        "type": "Feature",
        "properties": defaults | properties,
        "geometry": geometry or {"type": "LineString", "coordinates": LINE},
    }


def build_feed(*features):
    return json.dumps({"type": "FeatureCollection", "features": features})


@pytest.fixture
def import_feed(run_command, tmp_path):
    def import_feed(content, *options, encoding="utf-8"):
        path = tmp_path / "feed.geojson"
        path.write_text(content, encoding=encoding)
        return run_command("import-road-conditions", path, *options)

    return import_feed


@pytest.fixture
def list_values(client, driver_headers):
    """Return one field of every served segment."""

    def list_values(field):
        response = client.get("/road-conditions?bbox=-180,-90,180,90", headers=driver_headers)
        return [segment[field] for segment in response.json()["segments"]]

    return list_values


@pytest.mark.parametrize("wording", ["ice", "ICE", " Ice "])
def test_condition_ignores_case_and_spaces(import_feed, list_values, wording):
    import_feed(build_feed(build_feature(condition=wording)))

    assert list_values("condition") == ["ice"]


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16"])
def test_file_with_a_byte_order_mark_is_read(import_feed, list_values, encoding):
    import_feed(build_feed(build_feature()), encoding=encoding)

    assert list_values("segmentId") == ["a"]


@pytest.mark.parametrize(
    ("option", "field", "value"),
    [
        ("--id-property", "segmentId", "17"),
        ("--road-name-property", "roadName", "Vail Pass"),
        ("--condition-property", "condition", "wet"),
        ("--updated-at-property", "updatedAt", ONE_HOUR_LATER),
    ],
)
def test_option_names_a_property(import_feed, list_values, option, field, value):
    import_feed(build_feed(build_feature(FEED_VALUE=value)), option, "feed value")

    assert list_values(field) == [value]


def test_copy_escape_sequence_in_a_road_name_stays_text(import_feed, list_values):
    import_feed(build_feed(build_feature(roadName="\\N")))

    assert list_values("roadName") == ["\\N"]


def test_map_translates_the_feeds_wording(import_feed, list_values):
    import_feed(build_feed(build_feature(condition="PACKED SNOW")), "--map", "Packed snow=snow")

    assert list_values("condition") == ["snow"]


def test_unmapped_wording_is_reported(import_feed):
    result = import_feed(build_feed(build_feature(), build_feature(segmentId=2, condition="Slush")))

    assert "1 accepted, 1 skipped\n  unmapped condition 'Slush' (--map): 1" in result.stdout


def test_unmapped_wording_withdraws_the_earlier_dry_report(import_feed, list_values):
    import_feed(build_feed(build_feature()))
    unmapped_feature = build_feature(condition="Slush", updatedAt=ONE_HOUR_LATER)

    import_feed(build_feed(unmapped_feature, build_feature(segmentId="b")))

    assert list_values("segmentId") == ["b"]


@pytest.mark.parametrize(
    ("updated_at", "expected"), [(ONE_HOUR_LATER, "ice"), ("2024-01-13T11:00:00Z", "dry")]
)
def test_newest_report_of_a_segment_is_kept(import_feed, list_values, updated_at, expected):
    import_feed(build_feed(build_feature()))

    import_feed(build_feed(build_feature(condition="ice", updatedAt=updated_at)))

    assert list_values("condition") == [expected]


def test_worse_of_two_simultaneous_reports_is_kept(import_feed, list_values):
    import_feed(build_feed(build_feature(condition="ice"), build_feature(condition="dry")))

    assert list_values("condition") == ["ice"]


@pytest.mark.parametrize(
    ("updated_at", "options"),
    [
        ("2024-01-13T05:00:00-07:00", []),
        (1705147200, []),
        (1705147200000, []),
        ("2024-01-13 05:00", ["--timezone=America/Denver"]),
        ("01/13/2024 05:00", ["--timezone=America/Denver", "--date-format=%m/%d/%Y %H:%M"]),
        (None, [f"--updated-at={NOON}"]),
    ],
)
def test_time_spelling_gives_the_same_instant(import_feed, list_values, updated_at, options):
    import_feed(build_feed(build_feature(updatedAt=updated_at)), *options)

    assert list_values("updatedAt") == [NOON]


@pytest.mark.parametrize(
    ("geometry", "expected"),
    [
        ({"type": "MultiLineString", "coordinates": [LINE, LINE[::-1]]}, [LINE, LINE[::-1]]),
        ({"type": "LineString", "coordinates": [[*position, 300] for position in LINE]}, [LINE]),
    ],
)
def test_geometry_is_stored_as_two_dimensional_lines(import_feed, list_values, geometry, expected):
    import_feed(build_feed(build_feature(geometry)))

    assert list_values("geometry") == [expected]


@pytest.mark.parametrize(
    ("overrides", "reason"),
    [
        ({"geometry": {"type": "Point", "coordinates": LINE[0]}}, "geometry is not a line"),
        ({"segmentId": None}, "no 'segmentId' or 'id'"),
        ({"updatedAt": None}, "no 'updatedAt'"),
        ({"updatedAt": "2199-01-01T00:00:00Z"}, "time is in the future"),
        ({"condition": None}, "no 'condition'"),
    ],
)
def test_skipped_feature_is_reported_by_reason(import_feed, overrides, reason):
    result = import_feed(build_feed(build_feature(segmentId="b"), build_feature(**overrides)))

    assert f"1 accepted, 1 skipped\n  {reason}" in result.stdout


@pytest.mark.parametrize(
    ("overrides", "message"),
    [
        ({"updatedAt": "2024-01-13 05:00"}, "has no UTC offset. Pass --timezone"),
        ({"updatedAt": "01/02/2024"}, "feature 2: cannot read the time '01/02/2024'"),
        ({"updatedAt": "20240113"}, "feature 2: cannot read the time '20240113'"),
        ({"geometry": {"type": "LineString", "coordinates": [[5e5, 4e6]] * 2}}, "WGS 84 degrees"),
    ],
)
def test_ambiguous_feature_prevents_the_import(import_feed, list_values, overrides, message):
    result = import_feed(build_feed(build_feature(segmentId="b"), build_feature(**overrides)))

    assert message in result.output
    assert list_values("segmentId") == []


@pytest.mark.parametrize(
    ("content", "options", "message"),
    [
        ("", [], "not a GeoJSON FeatureCollection"),
        ("[]", [], "not a GeoJSON FeatureCollection"),
        (build_feed(build_feature(condition="Slush")), [], "unmapped condition 'Slush'"),
        (build_feed(), ["--map=Slush=mud"], "--map must be WORDING=dry|wet|snow|ice"),
        (build_feed(), ["--timezone=Mountain"], "--timezone must be an IANA name"),
        (build_feed(), ["--replace"], "--replace needs --source"),
    ],
)
def test_rejection_names_the_cause(import_feed, content, options, message):
    result = import_feed(content, *options)

    assert result.exit_code == 1
    assert message in result.output


def test_id_of_a_distant_segment_does_not_overwrite_it(import_feed, list_values):
    import_feed(build_feed(build_feature()))

    result = import_feed(build_feed(build_feature(DISTANT_GEOMETRY)))

    assert "Segment 'a' is stored at another location" in result.output
    assert list_values("geometry") == [[LINE]]


def test_replace_deletes_only_the_segments_of_its_source(import_feed, list_values):
    import_feed(build_feed(build_feature()), "--source=ca")
    import_feed(build_feed(build_feature(DISTANT_GEOMETRY)), "--source=co")

    import_feed(build_feed(build_feature(segmentId="b")), "--source=ca", "--replace")

    assert list_values("segmentId") == ["ca:b", "co:a"]


def test_dry_run_reports_the_conditions(import_feed):
    result = import_feed(build_feed(build_feature()), "--dry-run")

    assert "Conditions: 1 dry, 0 wet, 0 snow, 0 ice" in result.stdout


def test_dry_run_stores_nothing(import_feed, list_values):
    import_feed(build_feed(build_feature()), "--dry-run")

    assert list_values("segmentId") == []
