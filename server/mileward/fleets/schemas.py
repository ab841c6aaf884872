from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from mileward.fleets.models import CycleRule
from mileward.schemas import ApiModel

ExternalId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9][A-Za-z0-9._:@-]{0,63}$")]


class FleetResponse(ApiModel):
    carrier_name: str
    usdot_number: str
    main_office_address: str
    home_terminal_address: str
    cycle_rule: CycleRule


class VehicleResponse(ApiModel):
    id: UUID
    unit_number: str
    vin: str
    recorder_id: str
