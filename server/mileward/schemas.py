"""Base class and field types of request and response bodies."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MAX_SAFE_INTEGER = 2**53 - 1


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


# PostgreSQL cannot store NUL. The constraint also makes Pydantic reject lone surrogates.
Text = Annotated[str, StringConstraints(strip_whitespace=True), AfterValidator(reject_nul)]
Instant = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC))
]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
PngDataUrl = Annotated[
    str, StringConstraints(pattern=r"^data:image/png;base64,[A-Za-z0-9+/=]+$", max_length=200_000)
]
