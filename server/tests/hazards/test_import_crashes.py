import gzip
import io
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from typer.testing import CliRunner

from mileward.cli import cli

FARS_ROW = {
    "YEAR": 2020,
    "LATITUDE": 37.5,
    "LONGITUD": -121.5,
    "TWAY_ID": "I-580",
    "FUNC_SYS": 3,
    "RUR_URB": 2,
    "RELJCT2": 1,
    "HARM_EV": 12,
    "MAN_COLL": 6,
    "REL_ROAD": 1,
}
CITY_CSV = "id,latitude,longitude\n1,37.5005,-121.5\n2,37.5005,-121.5\n"
CITY_OPTIONS = ["--source", "city", "--id-column", "id", "--thresholds"]


def build_fars_csv(*row_overrides):
    rows = [
        {"ST_CASE": 60001 + index} | FARS_ROW | overrides
        for index, overrides in enumerate(row_overrides)
    ]
    lines = [",".join(rows[0]), *(",".join(map(str, row.values())) for row in rows)]
    return "\n".join(lines) + "\n"


def build_zip(content_by_name):
    buffer = io.BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        for name, content in content_by_name.items():
            archive.writestr(name, content)
    return buffer.getvalue()


THREE_CRASHES = build_fars_csv({}, {}, {})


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


def test_road_class_of_years_before_2015_is_read(import_crashes, load_crashes):
    header = "ST_CASE,YEAR,LATITUDE,LONGITUD,ROAD_FNC"

    import_crashes(f"{header}\n1,2013,37.5,-121.5,11\n2,2013,37.5,-121.5,13")

    assert [crash.is_highway for crash in load_crashes()] == [True, False]


def test_absent_fars_attribute_column_is_reported(import_crashes):
    result = import_crashes(THREE_CRASHES.replace("RELJCT2", "REL_JUNC"))

    assert "warning: no column RELJCT2" in result.stderr


@pytest.mark.parametrize(
    ("overrides", "reason"),
    [
        ({"LATITUDE": 77.7777, "LONGITUD": 777.7777}, "unknown-position sentinel"),
        ({"LATITUDE": 88.8888, "LONGITUD": 888.8888}, "unknown-position sentinel"),
        ({"LATITUDE": 99.9999, "LONGITUD": 999.9999}, "unknown-position sentinel"),
        ({"LATITUDE": 0, "LONGITUD": 0}, "position 0/0"),
        ({"LONGITUD": -21.5}, "out of bounds"),
        ({"LATITUDE": "inf"}, "out of bounds"),
        ({"LATITUDE": "NA"}, "missing position"),
        ({"LATITUDE": "37 30 00"}, "position not in decimal degrees"),
        ({"ST_CASE": ""}, "missing ID"),
        ({"ST_CASE": 60001}, "duplicate ID"),
    ],
)
def test_skipped_row_is_reported_by_reason(import_crashes, overrides, reason):
    result = import_crashes(build_fars_csv({}, overrides))

    assert f"1 accepted, 1 skipped\n  {reason}: 1\n    first at line 3" in result.output


def test_gzipped_file_is_read(run_command, write_file, load_crashes):
    run_command("import-crashes", write_file(gzip.compress(THREE_CRASHES.encode()), "a.csv.gz"))

    assert len(load_crashes()) == 3


@pytest.mark.parametrize(
    ("name", "other_name"),
    [
        ("ACCIDENT.CSV", "PERSON.CSV"),
        ("FARS2020NationalCSV/accident.csv", "FARS2020NationalCSV/ACC_AUX.CSV"),
        ("crashes.csv", "__MACOSX/._crashes.csv"),
        ("crashes.csv", "README.txt"),
    ],
)
def test_crash_table_is_found_in_a_zip(import_crashes, load_crashes, name, other_name):
    import_crashes(build_zip({other_name: "ST_CASE\n60001", name: THREE_CRASHES}))

    assert len(load_crashes()) == 3


@pytest.mark.parametrize(
    ("names", "message"),
    [
        (["2020.csv", "2021.csv"], "one CSV file, got 2020.csv, 2021.csv"),
        (["accident.sas7bdat"], "one CSV file, got accident.sas7bdat"),
        (["xl/workbook.xml"], "Excel workbook"),
    ],
)
def test_zip_without_one_crash_table_is_rejected(import_crashes, names, message):
    result = import_crashes(build_zip(dict.fromkeys(names, THREE_CRASHES)))

    assert message in result.output


def test_truncated_zip_is_rejected(import_crashes):
    result = import_crashes(build_zip({"accident.csv": THREE_CRASHES})[:-30])

    assert "crashes.csv: File is not a zip file" in result.output


def test_dry_run_needs_no_database_or_settings(write_file, tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)
    arguments = ["import-crashes", str(write_file(THREE_CRASHES)), "--dry-run"]

    result = CliRunner(env={"DATABASE_URL": None}).invoke(cli, arguments)

    assert result.exit_code == 0
    assert "Rows: 3 accepted, 0 skipped\nHazards: 1 (1 low, 0 med, 0 high)" in result.stdout


def test_unreadable_file_prevents_the_import_of_every_file(run_command, write_file, load_crashes):
    truncated_path = write_file(gzip.compress(THREE_CRASHES.encode())[:-12], "truncated.csv.gz")

    result = run_command("import-crashes", write_file(THREE_CRASHES), truncated_path)

    assert "truncated.csv.gz: Compressed file ended" in result.output
    assert load_crashes() == []


def test_importing_twice_changes_nothing(import_crashes, load_hazards):
    import_crashes(THREE_CRASHES)
    expected_hazards = load_hazards()

    result = import_crashes(THREE_CRASHES)

    assert "0 added, 0 updated, 3 stored" in result.stdout
    assert load_hazards() == expected_hazards


def test_hazard_keeps_its_id_when_a_later_year_adds_a_crash(import_crashes, load_hazards):
    import_crashes(THREE_CRASHES)
    [original] = load_hazards()

    import_crashes(build_fars_csv({"YEAR": 2024}))

    assert [(hazard.id, hazard.crash_count) for hazard in load_hazards()] == [(original.id, 4)]


def test_corrected_position_removes_the_hazard(import_crashes, load_hazards):
    import_crashes(THREE_CRASHES)

    import_crashes(build_fars_csv({"LATITUDE": 38}))

    assert load_hazards() == []


@pytest.mark.parametrize("last_rows", [[], [{"LONGITUD": 999.9999}]], ids=["omitted", "unlocated"])
def test_revised_year_deletes_a_retracted_crash(import_crashes, load_hazards, last_rows):
    import_crashes(build_fars_csv(*[{}] * 20))

    result = import_crashes(build_fars_csv(*[{}] * 19, *last_rows))

    assert "Deleted because the revised year omits them: 1" in result.stdout
    assert [hazard.crash_count for hazard in load_hazards()] == [19]


def test_revised_year_keeps_the_other_years(import_crashes, load_crashes):
    import_crashes(build_fars_csv(*[{}] * 20, {"YEAR": 2021}))

    import_crashes(build_fars_csv(*[{}] * 19))

    assert [crash.year for crash in load_crashes()] == [2020] * 19 + [2021]


def test_extract_of_a_stored_year_deletes_nothing(import_crashes, load_crashes):
    import_crashes(build_fars_csv(*[{}] * 20))

    import_crashes(build_fars_csv(*[{}] * 17))

    assert len(load_crashes()) == 20


def test_replace_deletes_only_the_crashes_of_its_source(import_crashes, load_crashes):
    import_crashes(THREE_CRASHES)
    import_crashes(CITY_CSV, *CITY_OPTIONS, "2,2,2")

    import_crashes(build_fars_csv({"YEAR": 2024}), "--replace")

    assert {crash.record_id for crash in load_crashes()} == {"1", "2", "2024:60001"}


@pytest.mark.parametrize(("thresholds", "expected"), [("2,2,2", "city"), ("2,3,4", "fars")])
def test_overlap_leaves_the_more_severe_or_larger_hazard_active(
    import_crashes, load_hazards, thresholds, expected
):
    import_crashes(THREE_CRASHES)

    import_crashes(CITY_CSV, *CITY_OPTIONS, thresholds)

    assert [hazard.source_name for hazard in load_hazards() if hazard.active] == [expected]


def test_hazard_is_active_again_once_the_overlap_is_gone(import_crashes, load_hazards):
    import_crashes(THREE_CRASHES)
    import_crashes(CITY_CSV, *CITY_OPTIONS, "2,2,2")

    import_crashes(CITY_CSV, *CITY_OPTIONS, "3,4,5")

    assert [(hazard.source_name, hazard.active) for hazard in load_hazards()] == [("fars", True)]


def test_options_map_the_columns_of_another_source(import_crashes, load_crashes):
    content = (
        "Case,Y,X,When,Road,Agency,Freeway,Manner,Narrative\n"
        "7,37.3,-121.8,1/13/2024 7:45:00 PM,US-101 S/B,9340,False,c,Driver Jane Doe\n"
        "8,37.3,-121.8,1/14/2024 7:45:00 PM,TULLY RD,4313,False,c,\n"
        "9,37.1,-121.5,1/15/2024 7:45:00 PM,US-101,9340,True,c,\n"
    )

    import_crashes(
        content,
        *["--source=state", "--thresholds=1,2,3", "--bounds=-122,37.2,-121.6,37.5"],
        *["--id-column=Case", "--latitude-column=Y", "--longitude-column=X"],
        *["--date-column=When", "--road-column=Road", "--where=Agency=9*"],
        *["--highway=Freeway=True", "--type=rear_end:Manner=C"],
    )

    assert load_crashes() == [("state", "7", 37.3, -121.8, 2024, "US-101", False, ["rear_end"])]


@pytest.mark.parametrize(
    ("options", "message"),
    [
        (["--source="], "--source must not be empty"),
        (["--source=city"], "needs --thresholds"),
        (["--source=city", "--thresholds=1,2,3"], "needs --id-column or --date-column"),
        (["--thresholds=5,4,3"], "LOW <= MED <= HIGH"),
        (["--thresholds=3"], "LOW <= MED <= HIGH"),
        (["--bounds=1,2,3"], "--bounds: expected 4 numbers"),
        (["--road-column=TWAY_ID2"], "need --source"),
        (["--where=STATE"], "Expected COLUMN=VALUE"),
        (["--type=fog:WEATHER=5"], "--type must start with one of"),
        (["--encoding=utf-9"], "unknown encoding"),
    ],
)
def test_invalid_option_is_named(import_crashes, options, message):
    result = import_crashes(THREE_CRASHES, *options)

    assert result.exit_code != 0
    assert message in result.output
