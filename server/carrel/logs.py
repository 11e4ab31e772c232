"""Logs as one JSON object per line. They hold ids, never content, queries, codes or tokens."""

import json
import logging
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime
from uuid import UUID

# A mutable value, because worker threads get a copy of the context.
request_log_fields: ContextVar[dict[str, str]] = ContextVar("request_log_fields")

# The other attributes of a record come from `extra`. uvicorn adds color_message.
STANDARD_ATTRIBUTES = {*vars(logging.makeLogRecord({})), "message", "asctime", "color_message"}


def set_logged_user_id(user_id: UUID) -> None:
    """Add user_id to every later log record of the current request."""
    request_log_fields.get({})["user_id"] = str(user_id)


def describe_error(error: BaseException) -> dict[str, object]:
    """Describe error without its message: database and validation errors quote their input."""
    description: dict[str, object] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "frames": [
            f"{frame.filename}:{frame.lineno} {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ],
    }
    if sqlstate := getattr(error, "sqlstate", None):
        description["sqlstate"] = sqlstate
    if isinstance(error, BaseExceptionGroup):
        description["errors"] = [describe_error(member) for member in error.exceptions]
    elif error.__cause__ is not None:
        description["cause"] = describe_error(error.__cause__)
    return description


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry: dict[str, object] = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            **request_log_fields.get({}),
            **{
                name: value
                for name, value in vars(record).items()
                if name not in STANDARD_ATTRIBUTES
            },
        }
        if record.exc_info and record.exc_info[1] is not None:
            entry["error"] = describe_error(record.exc_info[1])
        return json.dumps(entry, default=str)


def configure_logging() -> None:
    """Send every log record, uvicorn's included, to standard error as JSON."""
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter())
    logging.basicConfig(level=logging.WARNING, handlers=[handler], force=True)
    logging.getLogger("carrel").setLevel(logging.INFO)

    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers.clear()
    uvicorn_logger.propagate = True
    # It holds query strings and client addresses; RequestLogMiddleware replaces it.
    logging.getLogger("uvicorn.access").disabled = True
