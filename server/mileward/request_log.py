"""One log line per request, without its query, headers or body."""

import logging
import time

from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger(__name__)


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s %(message)s")
    logging.getLogger("mileward").setLevel(logging.INFO)
    # Uvicorn's access log includes the query string, where `bbox` reveals a driver's position.
    logging.getLogger("uvicorn.access").disabled = True


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        started_at_sec = time.perf_counter()
        status_code = 500

        async def record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self._app(scope, receive, record_status)
        finally:
            # The route's template is logged instead of the path, which the client controls.
            route = scope["route"].path if "route" in scope else "-"
            duration_ms = (time.perf_counter() - started_at_sec) * 1000
            logger.info("%s %s %d %.0f ms", scope["method"], route, status_code, duration_ms)
