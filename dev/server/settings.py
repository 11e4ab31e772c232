from pathlib import Path

from pydantic import Field, SecretStr

from carrel.settings import BaseUrl, Settings
from dev.server.apple import APPLE_CLIENT_ID
from dev.server.databases import get_dev_database_url

UNLIMITED = 1_000_000_000
LOOPBACK_OR_EXTENSION_ORIGIN = (
    r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?|(chrome|moz|safari-web)-extension://[\w-]+"
)


class DevSettings(Settings):
    """Settings with a default for everything. Environment variables still override them."""

    database_url: str = Field(default_factory=get_dev_database_url)
    # Fixed, so that devices stay signed in when the dev API restarts.
    jwt_secret: SecretStr = SecretStr("the dev API signs anyone in, so this is no secret")
    public_url: BaseUrl = "http://127.0.0.1:8000"
    media_directory: Path = Path(__file__).parents[1] / ".data" / "media"
    cors_origin_regex: str | None = LOOPBACK_OR_EXTENSION_ORIGIN
    apple_client_id: str | None = APPLE_CLIENT_ID
    requests_per_user_per_minute: int = UNLIMITED
    sign_in_requests_per_ip_per_hour: int = UNLIMITED
