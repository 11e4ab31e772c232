"""The rules for each kind of value in a record."""

import re
from datetime import UTC, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BeforeValidator, Field, StringConstraints

from carrel import limits
from carrel.schemas import CLEAN_TEXT

URL_CREDENTIALS = re.compile(r"^(https?://)[^/\\?#]*@", re.IGNORECASE)
WEB_URL_START = re.compile(r"https?://[^\s/\\?#]+(?:[/\\?#]|\Z)", re.IGNORECASE)
MAX_EXTERNAL_ID_LENGTH = 512
# Base64 writes 4 characters for 3 bytes, after a prefix that names the media type.
MAX_FAVICON_URL_LENGTH = limits.MAX_FAVICON_BYTES * 4 // 3 + 64


def truncate_to_milliseconds(time: datetime) -> datetime:
    """Return time in UTC at JavaScript's precision, so that it survives a round trip."""
    try:
        return time.astimezone(UTC).replace(microsecond=time.microsecond // 1000 * 1000)
    except OverflowError as error:
        raise ValueError("time is outside years 1 to 9999 in UTC") from error


def get_server_time() -> datetime:
    return truncate_to_milliseconds(datetime.now(UTC))


def clamp_to_server_time(time: datetime) -> datetime:
    return min(time, get_server_time())


def truncate_title(value: object) -> object:
    return value[: limits.MAX_TITLE_LENGTH] if isinstance(value, str) else value


def remove_credentials(url: str) -> str:
    return URL_CREDENTIALS.sub(r"\1", url)


def require_web_url(url: str) -> str:
    if not WEB_URL_START.match(url):
        raise ValueError("URL must start with http:// or https:// and a host")
    return url


Timestamp = Annotated[AwareDatetime, AfterValidator(truncate_to_milliseconds)]
# A time from a device's clock, which may be fast.
ClientTime = Annotated[Timestamp, AfterValidator(clamp_to_server_time)]

Title = Annotated[str, Field(max_length=limits.MAX_TITLE_LENGTH), CLEAN_TEXT]
# A title from a web page, which the user cannot shorten before it is saved.
CapturedTitle = Annotated[str, BeforeValidator(truncate_title), CLEAN_TEXT]

UrlWithoutCredentials = Annotated[str, CLEAN_TEXT, AfterValidator(remove_credentials)]
NormalizedUrl = Annotated[
    str, Field(max_length=limits.MAX_URL_LENGTH), CLEAN_TEXT, AfterValidator(remove_credentials)
]
WebUrl = Annotated[NormalizedUrl, AfterValidator(require_web_url)]
# Only inline images: a remote favicon would tell its host when the user opens the session.
FaviconDataUrl = Annotated[
    str, Field(max_length=MAX_FAVICON_URL_LENGTH, pattern="^data:image/"), CLEAN_TEXT
]

NoteBody = Annotated[str, Field(max_length=limits.MAX_NOTE_BODY_LENGTH), CLEAN_TEXT]
SessionNote = Annotated[str, Field(max_length=limits.MAX_SESSION_NOTE_LENGTH), CLEAN_TEXT]
Description = Annotated[str, Field(max_length=limits.MAX_DESCRIPTION_LENGTH), CLEAN_TEXT]
Transcript = Annotated[str, Field(max_length=limits.MAX_TRANSCRIPT_LENGTH), CLEAN_TEXT]
DurationSeconds = Annotated[int, Field(ge=0, le=limits.MAX_RECORDING_SECONDS)]
WeekKey = Annotated[str, Field(pattern=r"^[0-9]{4}-W(0[1-9]|[1-4][0-9]|5[0-3])$")]
ExternalId = Annotated[str, Field(min_length=1, max_length=MAX_EXTERNAL_ID_LENGTH), CLEAN_TEXT]
ContextName = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=limits.MAX_CONTEXT_NAME_LENGTH
    ),
    CLEAN_TEXT,
]
Colour = Annotated[str, Field(max_length=32), CLEAN_TEXT]
