"""The API's error hierarchy and its `{code, detail}` responses."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from botocore.exceptions import BotoCoreError, ClientError
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from mileward.schemas import ApiModel
from mileward.validation_messages import describe_validation_errors

logger = logging.getLogger(__name__)


class ErrorResponse(ApiModel):
    code: str
    detail: str


class ApiError(Exception):
    status_code: int
    code: str

    def __init__(self, detail: str, headers: Mapping[str, str] | None = None) -> None:
        super().__init__(detail)
        self.detail = detail
        self.headers = headers


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"


class NotEntitledError(ApiError):
    """The only 403: the app locks a tool when it receives one."""

    status_code = 403
    code = "not_entitled"


class NotFoundError(ApiError):
    """Also raised for a record of another driver or fleet, so that its existence stays hidden."""

    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "database_unavailable"


class StorageUnavailableError(ApiError):
    status_code = 503
    code = "storage_unavailable"


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        body = ErrorResponse(code=error.code, detail=error.detail)
        return JSONResponse(body.model_dump(), error.status_code, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        detail = describe_validation_errors(error.errors())
        return await handle_api_error(request, InvalidInputError(detail))

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        logger.error("The database is unavailable: %s", error)
        return await handle_api_error(request, DatabaseUnavailableError("retry the request later"))

    @app.exception_handler(BotoCoreError)
    @app.exception_handler(ClientError)
    async def handle_storage_error(request: Request, error: Exception) -> JSONResponse:
        logger.error("The object storage is unavailable: %s", error)
        return await handle_api_error(request, StorageUnavailableError("retry the request later"))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        body = ErrorResponse(code=HTTPStatus(error.status_code).name.lower(), detail=error.detail)
        return JSONResponse(body.model_dump(), error.status_code, error.headers)
