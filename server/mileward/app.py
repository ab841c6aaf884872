import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from mileward.adapters import Adapters
from mileward.body_limit import BodyLimitErrorMiddleware
from mileward.cache_control import NoStoreMiddleware
from mileward.config import Settings
from mileward.database import create_pooled_engine
from mileward.errors import add_error_handlers
from mileward.realtime.hub import run_update_hub
from mileward.request_log import RequestLogMiddleware
from mileward.routes import router

API_TITLE = "Mileward API"
MAX_BODY_BYTES = 1024 * 1024
# A session holds no connection while its request hashes a password or waits for storage.
SESSIONS_PER_CONNECTION = 4


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    @asynccontextmanager
    async def lifespan(app: FastAPI) -> AsyncIterator[dict[str, object]]:
        engine = create_pooled_engine(settings)
        max_session_count = settings.database_pool_size * SESSIONS_PER_CONNECTION
        async with run_update_hub(settings.database_url) as hub:
            yield {
                "settings": settings,
                "adapters": adapters,
                "engine": engine,
                "session_semaphore": asyncio.Semaphore(max_session_count),
                "update_hub": hub,
            }
        await engine.dispose()

    app = FastAPI(title=API_TITLE, lifespan=lifespan)
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    app.add_middleware(BodyLimitErrorMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=4)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLogMiddleware)
    add_error_handlers(app)
    app.include_router(router)
    return app


def build_openapi_document() -> dict[str, Any]:
    """Describe the API without reading settings or connecting to a service."""
    app = FastAPI(title=API_TITLE)
    app.include_router(router)
    return app.openapi()
