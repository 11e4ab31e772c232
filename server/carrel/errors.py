"""The error hierarchy and its handlers. Messages name parameters and ids, never content."""

from typing import ClassVar

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse

from carrel.schemas import ErrorBody


class CarrelError(Exception):
    """A failure that the client can act on. Clients branch on `code`."""

    status_code: ClassVar[int]
    code: ClassVar[str]


class UnauthorizedError(CarrelError):
    status_code = 401
    code = "unauthorized"


class ForbiddenError(CarrelError):
    status_code = 403
    code = "forbidden"


class NotFoundError(CarrelError):
    status_code = 404
    code = "not_found"


def create_error_response(*, status_code: int, code: str, message: str) -> JSONResponse:
    return JSONResponse(ErrorBody(code=code, message=message).model_dump(), status_code)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(CarrelError)
    async def handle_carrel_error(_: Request, error: CarrelError) -> JSONResponse:
        return create_error_response(
            status_code=error.status_code, code=error.code, message=str(error)
        )

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # The default handler echoes the input, which may be private or not encodable.
        message = "; ".join(
            f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}" for detail in error.errors()
        )
        return create_error_response(status_code=422, code="invalid_request", message=message)
