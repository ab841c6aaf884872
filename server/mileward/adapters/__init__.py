"""Clients of the external services."""

from dataclasses import dataclass

from mileward.adapters.fmcsa import FmcsaClient
from mileward.adapters.mail import Mailer
from mileward.adapters.storage import ObjectStorage
from mileward.config import Settings


@dataclass(frozen=True)
class Adapters:
    storage: ObjectStorage
    mailer: Mailer
    fmcsa: FmcsaClient


def create_adapters(settings: Settings) -> Adapters:
    mailer = Mailer(settings)
    return Adapters(
        storage=ObjectStorage(settings), mailer=mailer, fmcsa=FmcsaClient(settings, mailer)
    )
