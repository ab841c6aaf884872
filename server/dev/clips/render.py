"""Draws the demo clips and their thumbnails: `python -m dev.clips.render`. It needs ffmpeg."""

import math
import subprocess
from functools import cache
from random import Random

from PIL import Image, ImageChops, ImageDraw, ImageOps

from dev.clips.scenes import SCENES, Scene

# Frames are drawn at twice the video's size, because Pillow does not antialias polygons.
WIDTH, HEIGHT = 1280, 720
VIDEO_SIZE = (640, 360)
FRAME_RATE = 20
HORIZON_Y = 365
FOCAL_LENGTH_PX = 900
CAMERA_HEIGHT_M = 2.0
SPEED_MPS = 24
NEAR_M, FAR_M = 3, 600
DASH_LENGTH_M, DASH_PERIOD_M = 3, 12
INITIAL_LEAD_DISTANCE_M = 34
POST_SPACING_M = 4
TREE_SPACING_M = 7
FOLIAGE_COLORS = ["#35523A", "#3F5F3F", "#4C6B42", "#587549"]

# Color, left, bottom, right, top and corner radius, in meters from the middle of the rear axle.
CAR_PARTS = [
    ("#35373A", -1.08, -0.1, 1.08, 0.3, 0.15),
    ("#1B1D1F", -0.88, 0.0, -0.55, 0.5, 0.08),
    ("#1B1D1F", 0.55, 0.0, 0.88, 0.5, 0.08),
    ("#DDE0E3", -0.8, 0.8, 0.8, 1.62, 0.28),
    ("#E9EBED", -0.95, 0.24, 0.95, 1.08, 0.18),
    ("#2B333C", -0.66, 1.1, 0.66, 1.5, 0.14),
    ("#D93438", -0.88, 0.72, -0.5, 0.92, 0.05),
    ("#D93438", 0.5, 0.72, 0.88, 0.92, 0.05),
    ("#B4B9BE", -0.22, 0.48, 0.22, 0.66, 0.02),
]


def project_point(x_m: float, height_m: float, distance_m: float) -> tuple[float, float]:
    scale = FOCAL_LENGTH_PX / distance_m
    return WIDTH / 2 + x_m * scale, HORIZON_Y + (CAMERA_HEIGHT_M - height_m) * scale


@cache
def draw_landscape(scene: Scene) -> Image.Image:
    image = Image.new("RGB", (WIDTH, HEIGHT))
    gradient = Image.linear_gradient("L").resize((WIDTH, HORIZON_Y))
    image.paste(ImageOps.colorize(gradient, scene.zenith_color, scene.horizon_color))
    image.paste(ImageOps.colorize(gradient, "#8B9468", "#5F7645"), (0, HORIZON_Y))
    ridge = [
        (x, HORIZON_Y - 42 + 34 * math.cos((x - WIDTH / 2) / 150) + 7 * math.sin(x / 83))
        for x in range(0, WIDTH + 1, 8)
    ]
    ImageDraw.Draw(image).polygon([(0, HORIZON_Y), *ridge, (WIDTH, HORIZON_Y)], "#6E8580")
    return image


def draw_road(canvas: ImageDraw.ImageDraw, camera_x_m: float, traveled_m: float) -> None:
    def draw_strip(
        color: str, left_m: float, right_m: float, near_m: float = NEAR_M, far_m: float = FAR_M
    ) -> None:
        corners = [(left_m, near_m), (left_m, far_m), (right_m, far_m), (right_m, near_m)]
        canvas.polygon([project_point(x_m - camera_x_m, 0, z_m) for x_m, z_m in corners], color)

    draw_strip("#948C78", -7.2, 4.8)
    draw_strip("#55575B", -6.4, 3.9)
    for wheel_track_m in (-4.4, -2.8, -0.8, 0.8):
        draw_strip("#505256", wheel_track_m - 0.3, wheel_track_m + 0.3)
    draw_strip("#EBC24B", -5.5, -5.34)
    draw_strip("#F1F1EE", 1.8, 1.92)
    for dash_index in range(1, 14):
        far_m = dash_index * DASH_PERIOD_M - traveled_m % DASH_PERIOD_M + NEAR_M
        draw_strip("#F1F1EE", -1.87, -1.73, max(far_m - DASH_LENGTH_M, NEAR_M), far_m)


def draw_trees(canvas: ImageDraw.ImageDraw, camera_x_m: float, traveled_m: float) -> None:
    nearest_index = math.ceil((traveled_m + NEAR_M) / TREE_SPACING_M)
    for tree_index in reversed(range(nearest_index, nearest_index + FAR_M // TREE_SPACING_M)):
        random = Random(tree_index)
        distance_m = tree_index * TREE_SPACING_M - traveled_m
        scale = FOCAL_LENGTH_PX / distance_m
        x_m = random.choice([-1, 1]) * random.uniform(13, 34) - camera_x_m
        height_m = random.uniform(3.5, 6)
        trunk = [project_point(x_m, 0, distance_m), project_point(x_m, height_m, distance_m)]
        canvas.line(trunk, "#4A3F35", math.ceil(0.4 * scale))
        for color in FOLIAGE_COLORS * 9:
            center = project_point(random.gauss(x_m, 1), random.gauss(height_m, 0.9), distance_m)
            canvas.circle(center, random.uniform(0.6, 1.1) * scale, color)


def draw_guardrail(canvas: ImageDraw.ImageDraw, camera_x_m: float, traveled_m: float) -> None:
    x_m = 4.4 - camera_x_m
    for post_index in range(1, 40):
        distance_m = post_index * POST_SPACING_M - traveled_m % POST_SPACING_M + NEAR_M
        post = [project_point(x_m, 0, distance_m), project_point(x_m, 0.7, distance_m)]
        canvas.line(post, "#5E5A52", math.ceil(0.12 * FOCAL_LENGTH_PX / distance_m))
    corners = [(0.45, NEAR_M), (0.45, FAR_M), (0.75, FAR_M), (0.75, NEAR_M)]
    canvas.polygon([project_point(x_m, height_m, z_m) for height_m, z_m in corners], "#AEB3B6")


def apply_camera_effects(image: Image.Image, time_sec: float) -> Image.Image:
    """Add the truck's hood, lens vignetting and the recorder's caption."""
    ImageDraw.Draw(image).ellipse([-60, HEIGHT - 62, WIDTH + 60, HEIGHT + 110], "#20262C")
    vignette = ImageOps.colorize(Image.radial_gradient("L"), "white", "#999999", blackpoint=110)
    image = ImageChops.multiply(image, vignette.resize(image.size))
    canvas = ImageDraw.Draw(image)
    canvas.circle((44, 44), 10, "#E5484D")
    canvas.text((66, 44), f"FRONT  00:{int(time_sec):02}", "white", anchor="lm", font_size=30)
    return image


def draw_lead_vehicle(canvas: ImageDraw.ImageDraw, camera_x_m: float, distance_m: float) -> None:
    for color, left_m, bottom_m, right_m, top_m, radius_m in CAR_PARTS:
        top_left = project_point(left_m - camera_x_m, top_m, distance_m)
        bottom_right = project_point(right_m - camera_x_m, bottom_m, distance_m)
        radius_px = int(radius_m * FOCAL_LENGTH_PX / distance_m)
        canvas.rounded_rectangle([top_left, bottom_right], radius_px, color)


def draw_frame(scene: Scene, time_sec: float) -> Image.Image:
    # 0 at both ends of the clip, and 1 in its middle.
    intensity = math.sin(math.pi * time_sec / scene.duration_sec) ** 2
    camera_x_m = scene.lane_offset_m * intensity
    lead_distance_m = INITIAL_LEAD_DISTANCE_M * (1 - intensity) + scene.lead_distance_m * intensity
    traveled_m = time_sec * SPEED_MPS + DASH_PERIOD_M / 2

    image = draw_landscape(scene).copy()
    canvas = ImageDraw.Draw(image)
    draw_road(canvas, camera_x_m, traveled_m)
    draw_trees(canvas, camera_x_m, traveled_m)
    draw_guardrail(canvas, camera_x_m, traveled_m)
    draw_lead_vehicle(canvas, camera_x_m, lead_distance_m)
    return apply_camera_effects(image, time_sec).reduce(2)


def render_scene(scene: Scene) -> None:
    frames = b"".join(
        draw_frame(scene, frame_index / FRAME_RATE).tobytes()
        for frame_index in range(scene.duration_sec * FRAME_RATE)
    )
    size = "{}x{}".format(*VIDEO_SIZE)
    options = (
        f"-y -loglevel error -f rawvideo -pix_fmt rgb24 -s {size} -r {FRAME_RATE} -i - "
        "-c:v libx264 -crf 28 -pix_fmt yuv420p -movflags +faststart"
    )
    subprocess.run(["ffmpeg", *options.split(), scene.video_path], input=frames, check=True)
    draw_frame(scene, scene.duration_sec / 2).save(scene.thumbnail_path, quality=88)


if __name__ == "__main__":
    for demo_scene in SCENES:
        render_scene(demo_scene)
