import sys
from pathlib import Path
from typing import Annotated, Literal, TypeVar

from fastapi import Depends, Request
from pydantic import (
    AfterValidator,
    EmailStr,
    Field,
    HttpUrl,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    ValidationError,
)
from pydantic_settings import BaseSettings, SettingsConfigDict, SettingsError

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_SECRET_CHARACTERS = 10

SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def require_strong_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_DISTINCT_SECRET_CHARACTERS:
        raise ValueError(f"must be at least {MIN_SECRET_LENGTH} random characters")
    return secret


def normalize_base_url(url: str) -> str:
    try:
        return str(HttpUrl(url)).rstrip("/")
    except ValidationError:
        raise ValueError("must be an http or https URL") from None


StrongSecret = Annotated[SecretStr, AfterValidator(require_strong_secret)]
BaseUrl = Annotated[str, AfterValidator(normalize_base_url)]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgresql(\+psycopg)?://")


class Settings(DatabaseSettings):
    """Configuration of the API, read from environment variables of the same names."""

    jwt_secret: StrongSecret
    public_url: BaseUrl
    redis_url: str = "redis://127.0.0.1:6379/0"
    media_directory: Path = Path("media")
    cors_origins: list[str] = []
    cors_origin_regex: str | None = None
    apple_client_id: str | None = None
    apple_jwks_url: BaseUrl = "https://appleid.apple.com/auth/keys"
    requests_per_user_per_minute: PositiveInt = 1_200
    sign_in_requests_per_ip_per_hour: PositiveInt = 120
    sign_in_mails_per_address_per_hour: PositiveInt = 10
    llm_base_url: BaseUrl | None = None
    llm_model: str | None = None
    llm_api_key: SecretStr | None = None
    llm_timeout_seconds: PositiveFloat = 60


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="SMTP_", env_ignore_empty=True, hide_input_in_errors=True
    )

    host: str
    port: int = Field(default=587, ge=1, le=65_535)
    security: Literal["starttls", "tls"] = "starttls"
    sender: EmailStr
    username: str | None = None
    password: SecretStr = SecretStr("")
    # Below the clients' 15 s timeout, so that they receive the error.
    timeout_seconds: PositiveFloat = 10


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read settings from the environment, or exit with one line for each invalid variable."""
    try:
        return settings_class()
    except SettingsError as error:
        sys.exit(str(error))
    except ValidationError as error:
        prefix = settings_class.model_config["env_prefix"]
        sys.exit(
            "\n".join(
                f"{prefix}{str(detail['loc'][0]).upper()}: {detail['msg']}"
                for detail in error.errors()
            )
        )


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
