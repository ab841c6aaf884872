"""Gzipped and zipped crash files."""

import gzip
import io
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tests.hazards.fars_builder import THREE_CRASHES


def build_zip(content_by_name):
    buffer = io.BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        for name, content in content_by_name.items():
            archive.writestr(name, content)
    return buffer.getvalue()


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


def test_unreadable_file_prevents_the_import_of_every_file(run_command, write_file, load_crashes):
    truncated_path = write_file(gzip.compress(THREE_CRASHES.encode())[:-12], "truncated.csv.gz")

    result = run_command("import-crashes", write_file(THREE_CRASHES), truncated_path)

    assert "truncated.csv.gz: Compressed file ended" in result.output
    assert load_crashes() == []
