from mileward.roadside.config import RoadsideSettings


def build_roadside_settings(inbox_port: int) -> RoadsideSettings:
    return RoadsideSettings()
