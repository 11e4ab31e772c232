"""Sign in with Apple, verified by the production key client against a loopback JWKS."""

import json
import threading
from dataclasses import replace
from functools import partial
from hashlib import sha256
from http.server import SimpleHTTPRequestHandler, ThreadingHTTPServer
from uuid import uuid4

import jwt
import pytest

from carrel.auth.apple_sign_in import APPLE_ISSUER, create_apple_keys
from dev.server.apple import APPLE_CLIENT_ID, KEY_ID, StandInApple
from tests.support.sign_in import get_error

NONCE = "raw-nonce"
HASHED_NONCE = sha256(NONCE.encode()).hexdigest()


@pytest.fixture
def jwks_path(apple, tmp_path):
    path = tmp_path / "keys.json"
    path.write_text(json.dumps({"keys": [apple.get_public_jwk()]}))
    return path


@pytest.fixture
def services(services, settings, jwks_path):
    handler = partial(SimpleHTTPRequestHandler, directory=jwks_path.parent)
    with ThreadingHTTPServer(("127.0.0.1", 0), handler) as server:
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        settings.apple_jwks_url = f"http://127.0.0.1:{server.server_port}/{jwks_path.name}"
        yield replace(services, apple_keys=create_apple_keys(settings))
        server.shutdown()


def issue_token(apple, **claims):
    return apple.issue_identity_token(**{"sub": uuid4().hex, "nonce": HASHED_NONCE, **claims})


def post_token(client, identity_token):
    body = {"identityToken": identity_token, "nonce": NONCE, "deviceName": "iPhone"}
    return client.post("/auth/apple", json=body)


@pytest.fixture
def sign_in(anonymous_client, apple):
    return lambda **claims: post_token(anonymous_client, issue_token(apple, **claims)).json()[
        "account"
    ]


def test_token_without_an_address_creates_an_account(sign_in):
    assert sign_in()["email"] is None


def test_same_subject_returns_to_its_account_after_an_address_change(sign_in, user):
    subject = uuid4().hex
    account = sign_in(sub=subject)

    assert sign_in(sub=subject, email=user.email, email_verified=True) == account


@pytest.mark.parametrize("email_verified", [True, "true"])
def test_verified_address_links_to_the_existing_account(sign_in, user, email_verified):
    account = sign_in(email=user.email.upper(), email_verified=email_verified)

    assert account["id"] == str(user.id)


@pytest.mark.parametrize("email_verified", [False, "false", None])
def test_unverified_address_is_ignored(sign_in, user, email_verified):
    assert sign_in(email=user.email, email_verified=email_verified)["email"] is None


def test_address_of_another_apple_account_does_not_link(sign_in, user):
    sign_in(email=user.email, email_verified=True)

    assert sign_in(email=user.email, email_verified=True)["id"] != str(user.id)


@pytest.mark.parametrize(
    "claims",
    [
        {"aud": "host.exp.Exponent"},
        {"iss": "https://issuer.example"},
        {"exp": 1},
        {"nonce": "another"},
        {"nonce": None},
    ],
    ids=str,
)
def test_token_with_a_wrong_claim_is_refused(anonymous_client, apple, claims):
    response = post_token(anonymous_client, issue_token(apple, **claims))

    assert get_error(response) == (401, "invalid_identity_token")


def test_token_signed_by_another_key_is_refused(anonymous_client):
    response = post_token(anonymous_client, issue_token(StandInApple()))

    assert get_error(response) == (401, "invalid_identity_token")


def test_token_with_another_algorithm_is_refused(anonymous_client):
    claims = {
        "iss": APPLE_ISSUER,
        "aud": APPLE_CLIENT_ID,
        "exp": 2**32,
        "sub": "a",
        "nonce": HASHED_NONCE,
    }
    token = jwt.encode(
        claims, jwt.Key.load(uuid4().hex, "HS256"), algorithm="HS256", headers={"kid": KEY_ID}
    )

    assert get_error(post_token(anonymous_client, token)) == (401, "invalid_identity_token")


def test_malformed_token_is_refused(anonymous_client):
    assert get_error(post_token(anonymous_client, "not a token")) == (401, "invalid_identity_token")


def test_jwks_outage_is_reported_as_unavailable(anonymous_client, apple, jwks_path):
    jwks_path.unlink()

    assert get_error(post_token(anonymous_client, issue_token(apple))) == (503, "apple_unavailable")


def test_server_without_a_client_id_accepts_no_token(anonymous_client, apple, settings):
    settings.apple_client_id = None

    assert get_error(post_token(anonymous_client, issue_token(apple))) == (503, "apple_unavailable")
