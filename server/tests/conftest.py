"""Tests run over HTTP against a migrated PostgreSQL database, with real commits."""

import os
from pathlib import Path
from uuid import uuid4

import pytest
from alembic import command
from alembic.config import Config
from fastapi.testclient import TestClient
from sqlalchemy import create_engine, make_url, text

from carrel.accounts.users import create_user
from carrel.app import create_app
from carrel.auth.models import AuthScope
from carrel.auth.tokens import issue_token
from carrel.services import Services
from carrel.settings import Settings
from dev.server.language_model import QuotingLanguageModel

SERVER_DIRECTORY = Path(__file__).parent.parent


@pytest.fixture(scope="session")
def database_url():
    """Create a database for this test process on the server that DATABASE_URL names."""
    server_url = make_url(os.environ.get("DATABASE_URL", "postgresql:///postgres"))
    database_name = f"carrel_test_{uuid4().hex}"
    admin_engine = create_engine(server_url.set(database="postgres"), isolation_level="AUTOCOMMIT")
    with admin_engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {database_name}"))
    url = server_url.set(database=database_name).render_as_string(hide_password=False)
    attributes = {"database_url": url}
    try:
        command.upgrade(Config(SERVER_DIRECTORY / "alembic.ini", attributes=attributes), "head")
        yield url
    finally:
        with admin_engine.connect() as connection:
            connection.execute(text(f"DROP DATABASE {database_name} WITH (FORCE)"))


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        jwt_secret=uuid4().hex * 2,
        public_url="http://testserver",
        media_directory=tmp_path / "media",
    )


@pytest.fixture
def language_model():
    return QuotingLanguageModel()


@pytest.fixture
def services(language_model):
    return Services(language_model=language_model)


@pytest.fixture
def app(settings, services):
    return create_app(settings, services)


@pytest.fixture
def anonymous_client(app):
    with TestClient(app) as client:
        yield client
    app.state.session_factory.kw["bind"].dispose()


@pytest.fixture
def session_factory(app, anonymous_client):
    return app.state.session_factory


@pytest.fixture
def add_user(session_factory):
    def add():
        with session_factory.begin() as db_session:
            return create_user(db_session, email=f"{uuid4().hex}@example.com")

    return add


@pytest.fixture
def create_client(app, anonymous_client, session_factory, settings):
    """Return a function that signs a user in. All clients share the app's event loop."""

    def create(user, *, scope=AuthScope.APP):
        with session_factory.begin() as db_session:
            token = issue_token(
                db_session, settings=settings, user=user, scope=scope, device_name="Test device"
            )
        client = TestClient(app, headers={"Authorization": f"Bearer {token}"})
        client.portal = anonymous_client.portal
        return client

    return create


@pytest.fixture
def user(add_user):
    return add_user()


@pytest.fixture
def client(create_client, user):
    return create_client(user)


@pytest.fixture
def extension_client(create_client, user):
    return create_client(user, scope=AuthScope.EXTENSION)


@pytest.fixture
def other_client(create_client, add_user):
    return create_client(add_user())
