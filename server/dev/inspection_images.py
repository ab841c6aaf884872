"""Draws the photos and the signature of demo inspections."""

import base64
import math
from functools import cache
from io import BytesIO

from PIL import Image, ImageDraw, ImageFilter

# The size to which the app shrinks a photo.
PHOTO_SIZE = (1600, 1200)


def encode_image(image: Image.Image, image_format: str) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format)
    return buffer.getvalue()


def list_circle_points(radius: float, count: int) -> list[tuple[float, float]]:
    angles = (2 * math.pi * index / count for index in range(count))
    return [(800 + radius * math.cos(angle), 600 + radius * math.sin(angle)) for angle in angles]


@cache
def draw_tire_photo() -> bytes:
    image = Image.new("RGB", PHOTO_SIZE, "#565c63")
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 960, 1600, 1200), "#7c7a75")
    draw.ellipse((240, 1050, 1360, 1170), "#45443f")
    draw.circle((800, 600), 520, "#1b1c1e")
    for groove in zip(list_circle_points(470, 56), list_circle_points(520, 56), strict=True):
        draw.line(groove, "#08090a", 14)
    draw.arc((280, 80, 1320, 1120), 290, 345, "#6b6862", 52)
    for radius, color in [(440, "#26282b"), (320, "#d5d9dd"), (290, "#9aa1a8"), (180, "#c3c8cd")]:
        draw.circle((800, 600), radius, color)
    for point in list_circle_points(235, 10):
        draw.circle(point, 30, "#232528")
    for point in list_circle_points(138, 10):
        draw.circle(point, 16, "#5d636a")
    draw.circle((800, 600), 84, "#3a3e43")
    return encode_image(image.filter(ImageFilter.GaussianBlur(2)), "JPEG")


def draw_lamp_photo() -> bytes:
    image = Image.new("RGB", PHOTO_SIZE, "#c9ccd0")
    draw = ImageDraw.Draw(image)
    for index in range(8):
        draw.rectangle((index * 200, 170, index * 200 + 200, 270), ["#c8252b", "white"][index % 2])
        draw.circle((index * 200 + 100, 80), 14, "#8b9096")
    draw.rectangle((0, 340, 1600, 1000), "#3b3f44")
    draw.rectangle((0, 1000, 1600, 1200), "#1c1e20")
    for x, lens_color, diode_color in [(520, "#f0362f", "#ffc9a8"), (1080, "#54161a", "#3a0f12")]:
        draw.circle((x, 670), 235, lens_color, "#101113", 36)
        for diode_x, diode_y in list_circle_points(120, 8) + list_circle_points(0, 1):
            draw.circle((diode_x + x - 800, diode_y + 70), 24, diode_color)
    return encode_image(image.filter(ImageFilter.GaussianBlur(2)), "JPEG")


@cache
def draw_signature() -> str:
    """Return a PNG data URL."""
    image = Image.new("RGBA", (1400, 600))
    points = []
    for step in range(400):
        progress = step / 400
        angle = progress * 11 * math.pi
        loop_height = 150 * (1 - progress) ** 2 + 22
        y = 420 - (1 - math.cos(angle)) * loop_height
        points.append((280 + 800 * progress + 55 * math.sin(angle) + (420 - y) * 0.3, y))
    ImageDraw.Draw(image).line(points, "#191b1a", 9, joint="curve")
    return (
        "data:image/png;base64," + base64.b64encode(encode_image(image.reduce(2), "PNG")).decode()
    )
