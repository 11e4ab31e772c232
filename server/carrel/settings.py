from pathlib import Path
from typing import Annotated

from fastapi import Depends, Request
from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    """Configuration of the API, read from environment variables of the same names."""

    database_url: str
    jwt_secret: SecretStr = Field(min_length=32)
    public_url: str
    redis_url: str = "redis://127.0.0.1:6379/0"
    media_directory: Path = Path("media")
    cors_origins: list[str] = []
    llm_base_url: str | None = None
    llm_model: str | None = None
    llm_api_key: SecretStr | None = None


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


AppSettings = Annotated[Settings, Depends(get_settings)]
