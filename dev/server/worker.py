"""The production worker, on the dev API's database and media directory."""

import os
from importlib import import_module

from carrel.settings import load_settings
from dev.server.settings import DevSettings

settings = load_settings(DevSettings)
os.environ.update(
    DATABASE_URL=settings.database_url,
    JWT_SECRET=settings.jwt_secret.get_secret_value(),
    MEDIA_DIRECTORY=str(settings.media_directory),
    PUBLIC_URL=settings.public_url,
)
# It reads the environment when it is imported.
app = import_module("carrel.worker").app
