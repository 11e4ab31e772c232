import logging
from time import perf_counter
from uuid import uuid4

from starlette.datastructures import MutableHeaders
from starlette.requests import ClientDisconnect
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from carrel.errors import create_error_response
from carrel.logs import request_log_fields

logger = logging.getLogger(__name__)


class RequestLogMiddleware:
    """Gives each request an id, logs its outcome, and answers an unexpected error with a 500."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        request_log_fields.set({"request_id": request_id})
        started_at = perf_counter()
        status_code: int | None = None

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers["X-Request-Id"] = request_id
                headers.setdefault("Cache-Control", "no-store")
                headers.setdefault("X-Content-Type-Options", "nosniff")
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        except ClientDisconnect:
            logger.info("Client disconnected")
        except Exception:
            if status_code is not None:
                # The server then drops the connection, so a partial body cannot look complete.
                raise
            logger.exception("Request failed")
            response = create_error_response(
                status_code=500, code="server_error", message=f"request_id={request_id} failed"
            )
            await response(scope, receive, send_with_headers)
        finally:
            log_request(
                scope, status_code=status_code, duration_seconds=perf_counter() - started_at
            )


def log_request(scope: Scope, *, status_code: int | None, duration_seconds: float) -> None:
    route = scope.get("route")
    logger.info(
        "Request finished",
        extra={
            "method": scope["method"],
            # The route's template: the path and query string can hold anything.
            "route": route.path if route else None,
            "status": status_code,
            "duration_ms": round(duration_seconds * 1000),
        },
    )
