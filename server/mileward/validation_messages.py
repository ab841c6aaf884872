"""Describes Pydantic's errors. Input values are omitted, because they can be passwords."""

from collections.abc import Mapping, Sequence
from typing import Any

from mileward.schemas import INSTANT_FORMAT_MESSAGE

MAX_REPORTED_ERROR_COUNT = 5
DATE_FORMAT_MESSAGE = "must be a valid ISO 8601 date, as in 2025-06-10"
# Pydantic's own messages for these types do not name the expected format.
MESSAGES_BY_ERROR_TYPE = {
    "date_from_datetime_inexact": DATE_FORMAT_MESSAGE,
    "date_from_datetime_parsing": DATE_FORMAT_MESSAGE,
    "datetime_from_date_parsing": INSTANT_FORMAT_MESSAGE,
    "timezone_aware": INSTANT_FORMAT_MESSAGE,
    "model_attributes_type": "must be a JSON object",
}


def describe_cause(error: Mapping[str, Any]) -> str:
    message: str = MESSAGES_BY_ERROR_TYPE.get(error["type"], error["msg"])
    return message.removeprefix("Value error, ")


def describe_validation_error(error: Mapping[str, Any]) -> str:
    match error:
        case {"type": "json_invalid", "loc": ("body", offset), "ctx": {"error": cause}}:
            return f"body: invalid JSON at offset {offset}: {cause}"
        case {"loc": ("body",), "input": bytes()}:
            return "body: must be sent with Content-Type: application/json"
        case {"loc": ()}:
            return describe_cause(error)
    return f"{'.'.join(map(str, error['loc']))}: {describe_cause(error)}"


def describe_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    return "; ".join(map(describe_validation_error, errors[:MAX_REPORTED_ERROR_COUNT]))
