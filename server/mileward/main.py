"""Production API: `uvicorn mileward.main:app`."""

from mileward.adapters import create_adapters
from mileward.app import create_app
from mileward.config import Settings, load_settings
from mileward.request_log import configure_logging

configure_logging()
settings = load_settings(Settings)
app = create_app(settings, create_adapters(settings))
