from pydantic import BaseModel


class RoadsideSettings(BaseModel):
    """Destinations and certificates of the roadside transfer."""
