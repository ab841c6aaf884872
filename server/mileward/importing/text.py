"""Normalization of the names and values in imported files."""

import re
import unicodedata
from functools import lru_cache

from mileward.importing.report import ImportInputError

MAX_VALUE_LENGTH = 500
MISSING_VALUES = frozenset({"na", "n/a", "#n/a", "nan", "null"})
CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f\ud800-\udfff]")
INTEGER_WITH_ZERO_FRACTION = re.compile(r"^(\d+)[.,]0{1,2}$")


@lru_cache(maxsize=4096)
def normalize_name(name: str) -> str:
    """Reduce a column or property name to its lowercase letters and digits."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", name))).casefold()


def clean_text(value: str) -> str:
    """Return `value` with single spaces and no control characters, or "" for a missing value."""
    text = " ".join(CONTROL_CHARACTERS.sub(" ", unicodedata.normalize("NFKC", value)).split())
    if len(text) > MAX_VALUE_LENGTH:
        raise ImportInputError(f"{text[:40]!r}... is longer than {MAX_VALUE_LENGTH} characters")
    return "" if text.casefold() in MISSING_VALUES else text


@lru_cache(maxsize=4096)
def clean_code(value: str) -> str:
    """Clean an ID or a category. Data frame exports write the integer 12 as 12.0."""
    return INTEGER_WITH_ZERO_FRACTION.sub(r"\1", clean_text(value))
