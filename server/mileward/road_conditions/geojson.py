"""The subset of GeoJSON (RFC 7946) that road condition feeds use."""

from pathlib import Path
from typing import Annotated, Any, Literal

from pydantic import BaseModel, BeforeValidator, Field, TypeAdapter, ValidationError

from mileward.importing.encoding import decode_text
from mileward.importing.report import ImportInputError
from mileward.road_conditions.models import Line
from mileward.schemas import Latitude, Longitude
from mileward.validation_messages import describe_validation_errors


def drop_elevation(position: object) -> object:
    return position[:2] if isinstance(position, list) else position


Position = Annotated[tuple[Longitude, Latitude], BeforeValidator(drop_elevation)]
LINES_ADAPTER: TypeAdapter[list[Line]] = TypeAdapter(list[list[Position]])


class Geometry(BaseModel):
    type: str
    coordinates: list[Any] = Field(default_factory=list)


class Feature(BaseModel):
    id: str | int | float | None = None
    properties: dict[str, Any] | None = None
    geometry: Geometry | None = None


class FeatureCollection(BaseModel):
    type: Literal["FeatureCollection"]
    features: list[Feature]


def read_features(path: Path) -> list[Feature]:
    try:
        return FeatureCollection.model_validate_json(decode_text(path.read_bytes())).features
    except ValidationError as error:
        detail = describe_validation_errors(error.errors())
        raise ImportInputError(f"{path}: not a GeoJSON FeatureCollection ({detail})") from None


def parse_lines(geometry: Geometry | None) -> list[Line]:
    """Return the lines of two or more positions. Other geometry types have none."""
    if geometry is None or geometry.type not in ("LineString", "MultiLineString"):
        return []
    lines = [geometry.coordinates] if geometry.type == "LineString" else geometry.coordinates
    try:
        return [line for line in LINES_ADAPTER.validate_python(lines) if len(line) >= 2]
    except ValidationError as error:
        raise ImportInputError(
            "positions must be [longitude, latitude] in WGS 84 degrees, "
            f"got {error.errors()[0]['input']!r}"
        ) from None
