"""Builds the events that a phone records over a series of shifts."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from mileward.duty.events import (
    LOG_EVENT_ADAPTER,
    UNKNOWN_CIRCUMSTANCES,
    DutyStatus,
    LogEvent,
    LogVehicle,
)
from mileward.fleets.models import Driver, Vehicle

# The first readings of the app's fake vehicle, which continues a built log.
FINAL_ODOMETER_MILES = 412_078
FINAL_ENGINE_HOURS = 9214.6
# Apart from the IDs of a new phone, which start at 0.
FIRST_SEQUENCE_ID = 0x1000


@dataclass(frozen=True)
class Location:
    lat: float
    lon: float
    text: str


# The start of the app's demo route.
HOME_TERMINAL = Location(37.38, -121.96, "2mi N CA Santa Clara")


class LogBuilder:
    def __init__(self, driver: Driver, vehicle: Vehicle, start_at: datetime) -> None:
        self.now = start_at
        self.location = HOME_TERMINAL
        self.events: list[dict[str, Any]] = []
        self._miles = 0.0
        self._engine_hours = 0.0
        self._power_up_miles = 0.0
        self._power_up_engine_hours = 0.0
        self._is_engine_on = False
        self._driving_id: UUID | None = None
        self._constant_fields = {
            **UNKNOWN_CIRCUMSTANCES.model_dump(),
            "driver_id": driver.id,
            "device_id": uuid4(),
            "server_sequence": None,
            "eld_username": driver.eld_username,
            "location_source": "gps",
            "vehicle": LogVehicle(**vehicle.model_dump(), is_vin_from_engine=True),
        }

    def add_event(self, event_type: str, **fields: object) -> dict[str, Any]:
        event = {
            **self._constant_fields,
            "id": uuid4(),
            "type": event_type,
            "start_at": self.now,
            "recorded_at": self.now,
            "origin": "auto",
            "note": "",
            "lat": self.location.lat,
            "lon": self.location.lon,
            "location_text": self.location.text,
            "odometer": self._miles,
            "engine_hours": self._engine_hours,
            "miles_since_power_up": round(self._miles - self._power_up_miles),
            "engine_hours_since_power_up": round(
                self._engine_hours - self._power_up_engine_hours, 1
            ),
            **fields,
        }
        self.events.append(event)
        return event

    def change_status(self, status: DutyStatus, note: str = "") -> dict[str, Any]:
        """Driving is automatic; any other status is the driver's entry."""
        record = self.add_event(
            "status",
            status=status,
            note=note,
            origin="auto" if status == "D" else "driver",
            driving_id=self._driving_id,
            special_category=None,
            edited_from=None,
            is_backdated=False,
            proposed_by=None,
        )
        self._driving_id = record["id"] if status == "D" else None
        return record

    def edit_record(self, record: dict[str, Any], status: DutyStatus, note: str) -> None:
        changes = {"id": uuid4(), "recorded_at": self.now}
        changes |= {"status": status, "note": note, "edited_from": record["id"]}
        self.events.append({**record, **changes, "is_backdated": True, "driving_id": None})

    def add_intermediate_log(self) -> None:
        self.add_event("intermediate", driving_id=self._driving_id)

    def set_engine_power(self, is_on: bool) -> None:
        if is_on:
            self._power_up_miles, self._power_up_engine_hours = self._miles, self._engine_hours
        self._is_engine_on = is_on
        self.add_event("engine", action="powerUp" if is_on else "shutDown")

    def advance_time(self, minutes: float, miles: float = 0) -> None:
        self.now += timedelta(seconds=round(minutes * 60))
        self._miles += miles
        if self._is_engine_on:
            self._engine_hours += minutes / 60

    def build_events(self) -> list[LogEvent]:
        """Return the events, with readings that end at the fake vehicle's first ones."""
        odometer_offset = FINAL_ODOMETER_MILES - self._miles
        engine_hours_offset = FINAL_ENGINE_HOURS - self._engine_hours
        return [
            LOG_EVENT_ADAPTER.validate_python(
                {
                    **event,
                    "sequence_id": sequence_id,
                    "odometer": round(event["odometer"] + odometer_offset),
                    "engine_hours": round(event["engine_hours"] + engine_hours_offset, 1),
                }
            )
            for sequence_id, event in enumerate(self.events, FIRST_SEQUENCE_ID)
        ]
