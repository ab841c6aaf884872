from mileward.adapters.mail import Mailer
from mileward.roadside.config import RoadsideSettings


class FmcsaClient:
    def __init__(self, settings: RoadsideSettings, mailer: Mailer) -> None:
        self._settings = settings
        self._mailer = mailer
