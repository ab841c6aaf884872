from mileward.disclaimers.schemas import Disclaimer
from mileward.schemas import ApiModel


class FlagsResponse(ApiModel):
    preview_withdrawn: bool
    disclaimer: Disclaimer
