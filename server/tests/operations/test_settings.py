import re
from pathlib import Path
from secrets import token_urlsafe

import pytest

from carrel.settings import Settings, SmtpSettings, load_settings

ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///carrel",
    "JWT_SECRET": token_urlsafe(32),
    "PUBLIC_URL": "https://carrel.example.com/",
    "SMTP_HOST": "mail.example.com",
    "SMTP_SENDER": "carrel@example.com",
}


@pytest.fixture(autouse=True)
def set_environment(monkeypatch):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


def load_all_settings():
    return load_settings(Settings), load_settings(SmtpSettings)


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_empty_required_variable_exits_with_its_name(monkeypatch, name):
    monkeypatch.setenv(name, "")

    with pytest.raises(SystemExit, match=f"^{name}: Field required$"):
        load_all_settings()


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("JWT_SECRET", "too-short-0123456789"),
        ("JWT_SECRET", "changeme" * 8),
        ("DATABASE_URL", "mysql://carrel:password@localhost/carrel"),
        ("PUBLIC_URL", "carrel.example.com"),
        ("SMTP_SECURITY", "plain"),
    ],
)
def test_invalid_variable_exits_without_printing_its_value(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=f"^{name}: ") as exit_info:
        load_all_settings()

    assert value not in str(exit_info.value)


def test_public_url_loses_its_trailing_slash():
    assert load_settings(Settings).public_url == "https://carrel.example.com"


def test_env_example_names_every_variable():
    example = (Path(__file__).parents[2] / ".env.example").read_text()
    field_names = [*Settings.model_fields, *(f"smtp_{name}" for name in SmtpSettings.model_fields)]

    example_names = re.findall(r"^(?:# )?([A-Z_]+)=", example, re.MULTILINE)

    assert sorted(example_names) == sorted(name.upper() for name in field_names)
