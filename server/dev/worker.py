"""Development worker: the real jobs on local services."""

import warnings

from dev.settings import build_dev_settings
from mileward.adapters import create_adapters
from mileward.celery_app import create_celery_app

# Development containers commonly run every process as root.
warnings.filterwarnings("ignore", message="You're running the worker with superuser privileges")

settings = build_dev_settings()
app = create_celery_app(settings, create_adapters(settings))
