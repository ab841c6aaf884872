from xml.etree import ElementTree

import pytest

from mileward.roadside.soap import read_submission_result


def build_result(status, errors=()):
    items = "".join(
        f"<ValidationError><Detail>{detail}</Detail><ErrorType>{error_type}</ErrorType>"
        f"<Message>{message}</Message></ValidationError>"
        for error_type, message, detail in errors
    )
    return ElementTree.fromstring(
        f"<SubmitResult><Errors>{items}</Errors><Status>{status}</Status></SubmitResult>"
    )


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        ("Valid", True),
        ("Information", True),
        ("Warning", True),
        ("Error", False),
        ("NotValidated", False),
    ],
)
def test_status_decides_acceptance(status, expected):
    assert read_submission_result(build_result(status)).is_accepted is expected


def test_rejection_reason_omits_notices():
    errors = [("Information", "Test file", ""), ("Error", "Invalid VIN", "Wrong check digit")]

    result = read_submission_result(build_result("Error", errors))

    assert result.rejection_reason == "Invalid VIN: Wrong check digit"
