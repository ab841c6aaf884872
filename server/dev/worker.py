"""Development worker: the real jobs on local services."""

from dev.settings import build_dev_settings
from mileward.adapters import create_adapters
from mileward.celery_app import create_celery_app

settings = build_dev_settings()
app = create_celery_app(settings, create_adapters(settings))
