"""Fields of the ELD output file, in the formats of 49 CFR 395, subpart B, appendix A, section 7."""

import re
from datetime import UTC, datetime, timedelta
from typing import Annotated
from zoneinfo import ZoneInfo, available_timezones

from pydantic import AfterValidator, BeforeValidator, StringConstraints

MAX_LICENSE_NUMBER_LENGTH = 20
OUTPUT_FILE_UTC_OFFSETS = [timedelta(hours=-hours) for hours in range(4, 12)]

# 49 CFR 565.15(c).
VIN_VALUES = dict(
    zip("0123456789ABCDEFGHJKLMNPRSTUVWXYZ", "012345678912345678123457923456789", strict=True)
)
VIN_WEIGHTS = (8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2)
VIN_CHECK_DIGIT_INDEX = 8


def reject_control_characters(value: str) -> str:
    if re.search(r"[\x00-\x1f\x7f-\x9f]", value):
        raise ValueError("must not contain a line break or another control character")
    return value


def normalize_license_number(value: str) -> str:
    license_number = re.sub(r"[^A-Za-z0-9]", "", value).upper()
    if not 1 <= len(license_number) <= MAX_LICENSE_NUMBER_LENGTH:
        raise ValueError(
            f"must have 1 to {MAX_LICENSE_NUMBER_LENGTH} letters and digits,"
            f" got {len(license_number)}"
        )
    return license_number


def normalize_vin(value: str) -> str:
    vin = re.sub(r"[\s-]", "", value).upper()
    if len(vin) != len(VIN_WEIGHTS) or not set(vin) <= VIN_VALUES.keys():
        raise ValueError("must have 17 letters and digits, without I, O or Q")
    weighted_sum = sum(
        int(VIN_VALUES[character]) * weight
        for character, weight in zip(vin, VIN_WEIGHTS, strict=True)
    )
    if vin[VIN_CHECK_DIGIT_INDEX] != "0123456789X"[weighted_sum % 11]:
        raise ValueError("the check digit at position 9 does not match the other characters")
    return vin


def normalize_usdot_number(value: str) -> str:
    """Drop the prefix that is painted on a truck, and the leading zeros of FMCSA's exports."""
    return re.sub(r"^((US ?)?DOT)?[ #:]*0*", "", value.strip().upper())


def validate_timezone(name: str) -> str:
    # EST and MST are IANA names too, but of zones without daylight saving time.
    if "/" not in name or name not in available_timezones():
        raise ValueError(f"must be an IANA time zone such as America/Chicago, got {name!r}")
    year = datetime.now(UTC).year
    winter_and_summer = [datetime(year, month, 1, tzinfo=ZoneInfo(name)) for month in (1, 7)]
    if any(instant.utcoffset() not in OUTPUT_FILE_UTC_OFFSETS for instant in winter_and_summer):
        raise ValueError(f"must be 4 to 11 whole hours behind UTC, got {name!r}")
    return name


TrimmedText = Annotated[str, StringConstraints(strip_whitespace=True)]
SINGLE_LINE = AfterValidator(reject_control_characters)

Address = Annotated[TrimmedText, StringConstraints(min_length=1, max_length=200), SINGLE_LINE]
CarrierName = Annotated[TrimmedText, StringConstraints(min_length=4, max_length=120), SINGLE_LINE]
EldUsername = Annotated[TrimmedText, StringConstraints(pattern=r"^[A-Za-z0-9._@-]{4,60}$")]
LicenseNumber = Annotated[TrimmedText, AfterValidator(normalize_license_number)]
LicenseState = Annotated[TrimmedText, StringConstraints(pattern=r"^[A-Za-z]{2}$", to_upper=True)]
PersonName = Annotated[TrimmedText, StringConstraints(min_length=2, max_length=30), SINGLE_LINE]
RecorderId = Annotated[TrimmedText, StringConstraints(min_length=1, max_length=64), SINGLE_LINE]
TimezoneName = Annotated[TrimmedText, AfterValidator(validate_timezone)]
UnitNumber = Annotated[TrimmedText, StringConstraints(min_length=1, max_length=10), SINGLE_LINE]
UsdotNumber = Annotated[
    str, StringConstraints(pattern=r"^[0-9]{1,9}$"), BeforeValidator(normalize_usdot_number)
]
Vin = Annotated[TrimmedText, AfterValidator(normalize_vin)]
