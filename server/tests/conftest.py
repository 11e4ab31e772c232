"""Tests run over HTTP against a migrated PostgreSQL database, with real commits."""

from secrets import token_urlsafe
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from carrel.accounts.users import create_user
from carrel.app import create_app
from carrel.auth.models import AuthScope
from carrel.auth.tokens import issue_token
from carrel.media.store import MediaStore
from carrel.services import Services
from carrel.settings import Settings
from dev.server.apple import APPLE_CLIENT_ID, StandInApple
from dev.server.databases import create_temporary_database
from dev.server.language_model import QuotingLanguageModel
from dev.server.mailer import InMemoryMailer
from dev.server.purchase_verifier import DevPurchaseVerifier


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        jwt_secret=token_urlsafe(32),
        apple_client_id=APPLE_CLIENT_ID,
        public_url="http://testserver",
        media_directory=tmp_path / "media",
    )


@pytest.fixture
def language_model():
    return QuotingLanguageModel()


@pytest.fixture
def mailer():
    return InMemoryMailer()


@pytest.fixture(scope="session")
def apple():
    return StandInApple()


@pytest.fixture
def services(apple, language_model, mailer):
    return Services(
        apple_keys=apple,
        language_model=language_model,
        mailer=mailer,
        purchase_verifier=DevPurchaseVerifier(),
    )


@pytest.fixture
def app(settings, services):
    return create_app(settings, services)


@pytest.fixture
def anonymous_client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def session_factory(app, anonymous_client):
    return app.state.session_factory


@pytest.fixture
def add_user(session_factory):
    def insert_user():
        with session_factory.begin() as db_session:
            return create_user(db_session, email=f"{uuid4().hex}@example.com")

    return insert_user


@pytest.fixture
def create_client(app, anonymous_client, session_factory, settings):
    """Return a function that signs a user in. All clients share the app's event loop."""

    def sign_in_client(user, *, scope=AuthScope.APP):
        with session_factory.begin() as db_session:
            token = issue_token(
                db_session, settings=settings, user=user, scope=scope, device_name="Test device"
            )
        client = TestClient(app, headers={"Authorization": f"Bearer {token}"})
        client.portal = anonymous_client.portal
        return client

    return sign_in_client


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


@pytest.fixture
def media_store(settings):
    return MediaStore(settings.media_directory)
