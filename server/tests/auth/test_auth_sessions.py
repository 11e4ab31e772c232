from datetime import UTC, datetime, timedelta
from secrets import token_urlsafe

from pydantic import SecretStr
from sqlalchemy import delete, update

from carrel.accounts.models import User
from carrel.auth.models import AuthSession
from tests.support.sign_in import get_error


def get_sessions_by_scope(client):
    return {record["scope"]: record for record in client.get("/auth/sessions").json()}


def test_list_marks_the_calling_device(client, extension_client):
    records = get_sessions_by_scope(client)

    assert (records["app"]["isCurrent"], records["extension"]["isCurrent"]) == (True, False)


def test_request_updates_the_last_use(client, session_factory, user):
    week_ago = datetime.now(UTC) - timedelta(days=7)
    with session_factory.begin() as db_session:
        db_session.execute(
            update(AuthSession).filter_by(user_id=user.id).values(last_used_at=week_ago)
        )

    last_used_at = get_sessions_by_scope(client)["app"]["lastUsedAt"]

    assert datetime.fromisoformat(last_used_at) > week_ago


def test_sign_out_revokes_only_the_callers_token(client, extension_client):
    assert extension_client.delete("/auth/sessions/current").status_code == 204

    assert get_error(extension_client.get("/account")) == (401, "unauthorized")
    assert client.get("/account").status_code == 200


def test_app_can_revoke_another_device(client, extension_client):
    client.delete(f"/auth/sessions/{get_sessions_by_scope(client)['extension']['id']}")

    assert get_error(extension_client.get("/account")) == (401, "unauthorized")


def test_token_signed_with_another_secret_is_refused(client, settings):
    settings.jwt_secret = SecretStr(token_urlsafe(32))

    assert get_error(client.get("/account")) == (401, "unauthorized")


def test_other_devices_learn_that_the_account_was_deleted(client, extension_client):
    client.delete("/account")

    assert get_error(extension_client.get("/account")) == (401, "account_deleted")


def test_missing_user_row_is_not_reported_as_a_deleted_account(client, session_factory, user):
    with session_factory.begin() as db_session:
        db_session.execute(delete(User).filter_by(id=user.id))

    assert get_error(client.get("/account")) == (401, "unauthorized")
