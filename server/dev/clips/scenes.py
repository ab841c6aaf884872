"""The demo event clips. `python -m dev.clips.render` draws them."""

from dataclasses import dataclass
from pathlib import Path

CLIP_DIRECTORY = Path(__file__).parent


@dataclass(frozen=True)
class Scene:
    name: str
    duration_sec: int
    zenith_color: str
    horizon_color: str
    # The two values below apply at the middle of the clip.
    lead_distance_m: float
    lane_offset_m: float

    @property
    def video_path(self) -> Path:
        return CLIP_DIRECTORY / f"{self.name}.mp4"

    @property
    def thumbnail_path(self) -> Path:
        return CLIP_DIRECTORY / f"{self.name}.jpg"


DAY = Scene("day", 12, "#7FA9D3", "#EAE2D2", lead_distance_m=11, lane_offset_m=0)
DUSK = Scene("dusk", 20, "#565A92", "#F4A56C", lead_distance_m=17, lane_offset_m=0.2)
OVERCAST = Scene("overcast", 8, "#98A1AA", "#DADCDC", lead_distance_m=15, lane_offset_m=-1.3)
SCENES = [DAY, DUSK, OVERCAST]
