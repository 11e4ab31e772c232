"""The dev entry: `uvicorn --app-dir .. dev.server.main:app`, in server/."""

from carrel.settings import load_settings
from dev.server.app import create_dev_app
from dev.server.settings import DevSettings

app = create_dev_app(load_settings(DevSettings), is_interactive=True)
