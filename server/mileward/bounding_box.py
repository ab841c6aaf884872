"""The `west,south,east,north` rectangle of map queries and importers."""

from typing import Annotated, NamedTuple, Self

from fastapi import Depends, Query
from sqlalchemy import ColumnElement, func

from mileward.errors import InvalidInputError


class BoundingBox(NamedTuple):
    west: float
    south: float
    east: float
    north: float

    def contains_position(self, lat: float, lon: float) -> bool:
        return self.south <= lat <= self.north and self.west <= lon <= self.east

    def intersects_box(self, other: Self) -> bool:
        overlaps_in_longitude = self.west <= other.east and other.west <= self.east
        return overlaps_in_longitude and self.south <= other.north and other.south <= self.north

    def build_sql_box(self) -> ColumnElement[object]:
        return func.box(func.point(self.west, self.south), func.point(self.east, self.north))


def parse_bounding_box(text: str) -> BoundingBox:
    try:
        west, south, east, north = map(float, text.split(","))
    except ValueError:
        raise ValueError(f"expected 4 numbers as west,south,east,north, got {text!r}") from None
    if not (-180 <= west <= east <= 180 and -90 <= south <= north <= 90):
        raise ValueError(
            f"expected -180 <= west <= east <= 180 and -90 <= south <= north <= 90, got {text!r}"
        )
    return BoundingBox(west, south, east, north)


async def get_bounding_box(
    bbox: Annotated[str, Query(max_length=200, description="west,south,east,north in degrees")],
) -> BoundingBox:
    try:
        return parse_bounding_box(bbox)
    except ValueError as error:
        raise InvalidInputError(f"bbox: {error}") from None


BoundingBoxDep = Annotated[BoundingBox, Depends(get_bounding_box)]
