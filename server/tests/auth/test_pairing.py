import pytest
from sqlalchemy import func, update

from carrel.auth.models import PairingCode
from tests.support.sign_in import build_auth_header, get_error


@pytest.fixture
def code(client):
    return client.post("/auth/pairing-codes").json()["code"]


def post_pairing_code(client, code):
    return client.post("/auth/pair", json={"code": code, "deviceName": "Firefox"})


def test_pairing_code_signs_in_to_its_creators_account(anonymous_client, user, code):
    sign_in = post_pairing_code(anonymous_client, f"{code[:4]}-{code[4:]}".lower()).json()

    assert sign_in["account"]["id"] == str(user.id)


def test_paired_token_has_the_extension_scope(anonymous_client, code):
    headers = build_auth_header(post_pairing_code(anonymous_client, code).json())

    assert get_error(anonymous_client.get("/auth/sessions", headers=headers)) == (403, "forbidden")


def test_pairing_code_works_only_once(anonymous_client, code):
    post_pairing_code(anonymous_client, code)

    assert get_error(post_pairing_code(anonymous_client, code)) == (400, "invalid_code")


def test_expired_pairing_code_is_refused(anonymous_client, session_factory, user, code):
    with session_factory.begin() as db_session:
        db_session.execute(
            update(PairingCode).filter_by(user_id=user.id).values(expires_at=func.now())
        )

    assert get_error(post_pairing_code(anonymous_client, code)) == (400, "invalid_code")
