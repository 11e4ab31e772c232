"""The error hierarchy and its handlers. Messages name parameters and ids, never content."""

import logging
from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any, ClassVar

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from carrel.schemas import ErrorBody

MAX_REPORTED_ERROR_COUNT = 5
# A failed connection, and an exhausted pool.
DATABASE_OUTAGE_ERRORS = (exc.OperationalError, exc.TimeoutError)

logger = logging.getLogger(__name__)


class CarrelError(Exception):
    """A failure that the client can act on. Clients branch on `code`."""

    status_code: ClassVar[int]
    code: ClassVar[str]
    headers: Mapping[str, str] | None = None


class UnauthorizedError(CarrelError):
    status_code = 401
    code = "unauthorized"


class ForbiddenError(CarrelError):
    status_code = 403
    code = "forbidden"


class NotFoundError(CarrelError):
    status_code = 404
    code = "not_found"


class PayloadTooLargeError(CarrelError):
    status_code = 413
    code = "payload_too_large"


class UnavailableError(CarrelError):
    """Another server failed, and a retry may succeed."""

    status_code = 503
    code = "unavailable"


def create_error_response(
    *, status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(ErrorBody(code=code, message=message).model_dump(), status_code, headers)


def describe_validation_errors(details: Sequence[Mapping[str, Any]]) -> str:
    """Name the first invalid fields. Their input is left out: it may be private or unencodable."""
    return "; ".join(
        f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}"
        for detail in details[:MAX_REPORTED_ERROR_COUNT]
    )


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(CarrelError)
    async def handle_carrel_error(_: Request, error: CarrelError) -> JSONResponse:
        if isinstance(error, UnavailableError):
            logger.error("A dependency is unavailable", exc_info=error)
        return create_error_response(
            status_code=error.status_code,
            code=error.code,
            message=str(error),
            headers=error.headers,
        )

    async def handle_database_outage(_: Request, error: Exception) -> JSONResponse:
        logger.error("The database is unavailable", exc_info=error)
        return create_error_response(
            status_code=503, code=UnavailableError.code, message="the database is unavailable"
        )

    for error_class in DATABASE_OUTAGE_ERRORS:
        app.add_exception_handler(error_class, handle_database_outage)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        status = HTTPStatus(error.status_code)
        # HTTPStatus names 413 differently across Python versions.
        code = PayloadTooLargeError.code if status == 413 else status.name.lower()
        return create_error_response(
            status_code=status, code=code, message=error.detail, headers=error.headers
        )

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        message = describe_validation_errors(error.errors())
        return create_error_response(status_code=422, code="invalid_request", message=message)
