"""Development API: the real application on local services, plus the routes under /dev."""

from fastapi.middleware.cors import CORSMiddleware

from dev.routers import accounts, check_in, duty, inspections, route_risk
from dev.settings import HOST, build_dev_settings, read_port
from mileward.adapters import create_adapters
from mileward.app import create_app

settings = build_dev_settings()
app = create_app(settings, create_adapters(settings))
for module in (accounts, route_risk, duty, inspections, check_in):
    app.include_router(module.router, prefix="/dev", include_in_schema=False)

# Only the browser preview needs CORS; a phone sends no Origin.
app.add_middleware(
    CORSMiddleware,
    allow_origins=[f"http://{host}:{read_port('APP')}" for host in ("localhost", HOST)],
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["*"],
)
