"""Base class and field types of request and response bodies."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    StringConstraints,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)
from pydantic.alias_generators import to_camel

MAX_SAFE_INTEGER = 2**53 - 1
MIN_UNIX_TIME_YEAR = 2000
INSTANT_FORMAT_MESSAGE = (
    "must be a valid ISO 8601 time with a UTC offset, as in 2025-06-10T14:00:00Z"
)


class ApiModel(BaseModel):
    """A body with camelCase keys in JSON and snake_case attributes in Python."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


def reject_nul(value: str) -> str:
    if "\x00" in value:
        raise ValueError("text must not contain a NUL character")
    return value


def reject_compact_date(value: object, parse_datetime: ValidatorFunctionWrapHandler) -> datetime:
    """Pydantic reads any number as Unix time, so 20280101 or a placeholder 0 would be in 1970."""
    instant: datetime = parse_datetime(value)
    if instant.year < MIN_UNIX_TIME_YEAR and "-" not in str(value):
        raise ValueError(INSTANT_FORMAT_MESSAGE)
    return instant


# PostgreSQL cannot store NUL. The constraint also makes Pydantic reject lone surrogates.
Text = Annotated[str, StringConstraints(strip_whitespace=True), AfterValidator(reject_nul)]
Instant = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC)),
    WrapValidator(reject_compact_date),
]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
PngDataUrl = Annotated[
    str, StringConstraints(pattern=r"^data:image/png;base64,[A-Za-z0-9+/=]+$", max_length=200_000)
]
