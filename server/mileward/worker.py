"""Production worker: `celery --app mileward.worker worker`, and one `... beat`."""

from mileward.adapters import create_adapters
from mileward.celery_app import create_celery_app
from mileward.config import Settings, load_settings

settings = load_settings(Settings)
app = create_celery_app(settings, create_adapters(settings))
