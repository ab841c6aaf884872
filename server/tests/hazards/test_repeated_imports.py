"""An import into a database that already has crashes."""

import pytest

from tests.hazards.fars_builder import THREE_CRASHES, build_fars_csv

CITY_CSV = "id,latitude,longitude\n1,37.5005,-121.5\n2,37.5005,-121.5\n"
CITY_OPTIONS = ["--source", "city", "--id-column", "id", "--thresholds"]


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
