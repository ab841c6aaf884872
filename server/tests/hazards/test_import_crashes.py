"""The options and the report of `import-crashes`."""

import pytest
from typer.testing import CliRunner

from mileward.cli import cli
from tests.hazards.fars_builder import THREE_CRASHES, build_fars_csv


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


def test_dry_run_needs_no_database_or_settings(write_file, tmp_path, monkeypatch):
    monkeypatch.chdir(tmp_path)
    arguments = ["import-crashes", str(write_file(THREE_CRASHES)), "--dry-run"]

    result = CliRunner(env={"DATABASE_URL": None}).invoke(cli, arguments)

    assert result.exit_code == 0
    assert "Rows: 3 accepted, 0 skipped\nHazards: 1 (1 low, 0 med, 0 high)" in result.stdout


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
