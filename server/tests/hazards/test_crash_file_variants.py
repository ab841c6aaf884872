"""Crash files as agencies and spreadsheets save them."""

import pytest

HEADER = "Crash ID,Date,Latitude,Longitude,Road"
ROW = "10001,2024-01-13,37.5,-121.5,US-101"
CONTENT = f"{HEADER}\n{ROW}\n"
ROUNDED_CONTENT = CONTENT + "".join(
    f"{index},2024-01-13,37.{index},-121.55,US-101\n" for index in range(10, 40)
)
EXPECTED_CRASH = ("state", "10001", 37.5, -121.5, 2024, "US-101", True, [])
OPTIONS_WITHOUT_ID = ["--source=state", "--thresholds=1,2,3", "--date-column=Date"]
OPTIONS = [*OPTIONS_WITHOUT_ID, "--id-column=Crash ID", "--road-column=Road"]

CONTENT_BY_VARIANT = {
    "byte order mark": f"\ufeff{CONTENT}",
    "CRLF": CONTENT.replace("\n", "\r\n"),
    "CR": CONTENT.replace("\n", "\r"),
    "tabs": CONTENT.replace(",", "\t"),
    "pipes": CONTENT.replace(",", "|"),
    "semicolons and decimal commas": CONTENT.replace(",", ";").replace(".", ","),
    "padded fields": CONTENT.replace(",", " , "),
    "header case": f"CRASH_ID,date,LATITUDE,longitude,ROAD\n{ROW}",
    "blank rows": f"\n{HEADER}\n\n,,,,\n{ROW}\n\n",
    "title row": f"Crashes by latitude, longitude and road\n\n{CONTENT}",
    "footnote": f"{CONTENT}Source: highway patrol\n",
    "separator line": f"sep=;\n{CONTENT.replace(',', ';')}",
    "Excel Unicode text": CONTENT.replace(",", "\t").encode("utf-16"),
    "big-endian UTF-16": f"\ufeff{CONTENT}".encode("utf-16-be"),
    "column order": "Longitude,Latitude,Road,Date,Crash ID\n-121.5,37.5,US-101,2024-01-13,10001",
}


@pytest.mark.parametrize("variant", CONTENT_BY_VARIANT)
def test_file_layout_does_not_change_the_crash(import_crashes, load_crashes, variant):
    import_crashes(CONTENT_BY_VARIANT[variant], *OPTIONS)

    assert load_crashes() == [EXPECTED_CRASH]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-16", "cp1252"])
def test_encoding_does_not_change_the_road_name(import_crashes, load_crashes, encoding):
    import_crashes(CONTENT.replace("US-101", "Cañada Rd").encode(encoding), *OPTIONS)

    assert [crash.road_name for crash in load_crashes()] == ["Cañada Rd"]


@pytest.mark.parametrize(
    ("value", "spelling"),
    [
        ("2024-01-13", "1/13/2024 7:45:00 PM"),
        ("2024-01-13", "13.01.2024"),
        ("2024-01-13", "01/02/2024"),
        ("2024-01-13", "January 13, 2024"),
        ("2024-01-13", "2024-01-13T19:45:00-08:00"),
        ("2024-01-13", "20240113"),
        ("2024-01-13", "2024"),
        ("10001", "10001.0"),
        ("10001", "10,001"),
        ("10001", "10,001.00"),
        ("10001", "10.001"),
        ("10001", "10\N{NO-BREAK SPACE}001"),
        ("10001", "0010001"),
        ("-121.5", "\N{MINUS SIGN}121.5"),
        ("-121.5", "(121.5)"),
        ("-121.5", "121.5-"),
    ],
)
def test_value_spelling_does_not_change_the_crash(import_crashes, load_crashes, value, spelling):
    import_crashes(CONTENT.replace(value, f'"{spelling}"'), *OPTIONS)

    assert load_crashes() == [EXPECTED_CRASH]


@pytest.mark.parametrize(
    ("content", "option"),
    [
        (CONTENT.replace("2024-01-13", "01/02/24"), "--date-format=%m/%d/%y"),
        (CONTENT.replace("2024-01-13", "01/02/24 19:45"), "--date-format=%m/%d/%y"),
        (CONTENT.replace("2024-01-13", "01/02/24 19:45"), "--date-format=%m/%d/%y %H:%M"),
        (CONTENT.encode("utf-16-le"), "--encoding=utf-16-le"),
    ],
)
def test_option_resolves_an_ambiguous_file(import_crashes, load_crashes, content, option):
    import_crashes(content, *OPTIONS, option)

    assert load_crashes() == [EXPECTED_CRASH]


@pytest.mark.parametrize(
    ("content", "message"),
    [
        ("", "the file is empty"),
        (HEADER, "there is only a header"),
        (CONTENT.replace("Latitude", "Northing"), "the header has no column 'latitude'"),
        (f"{HEADER},Road\n{ROW},I-5", "column 'Road' occurs twice"),
        (f"{CONTENT}10002,2024-01-13,37.5,-12", "line 3: invalid CSV: expected 5 fields, got 4"),
        (CONTENT.replace("US-101", '"US-101'), "invalid CSV: unexpected end of data"),
        (CONTENT.replace("37.5,-121.5", "-121.5,37.5"), "latitude and longitude are swapped"),
        (CONTENT.replace("-121.5", "121.5"), "longitude has the wrong sign"),
        (ROUNDED_CONTENT, "every position is rounded to 2 decimals"),
        (CONTENT.replace("2024-01-13", "01/02/03"), "the year is ambiguous: 2003 or 2001"),
        (CONTENT.replace("2024-01-13", "45304"), "line 2: cannot read the date '45304'"),
        (CONTENT.replace("2024-01-13", "Jan 13"), "line 2: cannot read the date 'Jan 13'"),
        (CONTENT.replace("10001", "1.0E+14"), "exponent notation"),
        (CONTENT + ROW.replace("2024", "2023"), "ID '10001' occurs in both 2024 and 2023"),
        (CONTENT.encode("utf-16-le"), "--encoding utf-16-le"),
    ],
)
def test_rejection_names_the_cause(import_crashes, content, message):
    result = import_crashes(content, *OPTIONS)

    assert result.exit_code == 1
    assert message in result.output


def test_id_reused_in_a_later_import_keeps_the_stored_crash(import_crashes, load_crashes):
    import_crashes(CONTENT, *OPTIONS)

    result = import_crashes(CONTENT.replace("2024", "2023"), *OPTIONS)

    assert "occurs in both 2024 and 2023" in result.output
    assert load_crashes() == [EXPECTED_CRASH]


def test_without_an_id_column_identical_rows_are_distinct_crashes(import_crashes, load_crashes):
    import_crashes(CONTENT + ROW, *OPTIONS_WITHOUT_ID)

    assert len(load_crashes()) == 2


@pytest.mark.parametrize(
    ("iso_date", "spelling"), [("2024-01-13", "13/01/2024"), ("2024-02-02", "02/02/2024")]
)
def test_without_an_id_column_another_date_spelling_adds_nothing(
    import_crashes, iso_date, spelling
):
    import_crashes(CONTENT.replace("2024-01-13", iso_date), *OPTIONS_WITHOUT_ID)

    result = import_crashes(CONTENT.replace("2024-01-13", spelling), *OPTIONS_WITHOUT_ID)

    assert "0 added, 0 updated, 1 stored" in result.stdout


def test_without_an_id_column_ambiguous_day_and_month_are_rejected(import_crashes):
    result = import_crashes(CONTENT.replace("2024-01-13", "01/02/2024"), *OPTIONS_WITHOUT_ID)

    assert "line 2: the order of day and month in '01/02/2024' is ambiguous" in result.output
