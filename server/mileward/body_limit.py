"""Gives Starlette's plain 413 response the API's error format, and names the limit in it."""

from fastapi.responses import JSONResponse
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from mileward.errors import ErrorResponse


class BodyLimitErrorMiddleware:
    """Must wrap `RequestBodyLimitMiddleware`, which overrides an exception handler's response."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def replace_error(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_replaced = True
                detail = f"body must have at most {scope[MAX_BODY_SIZE_SCOPE_KEY]} bytes"
                error = ErrorResponse(code="content_too_large", detail=detail)
                await JSONResponse(error.model_dump(), 413)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self._app(scope, receive, replace_error)
