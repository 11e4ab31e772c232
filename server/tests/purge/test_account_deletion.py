from uuid import uuid4

import pytest

from tests.support import ask, library


@pytest.fixture
def secret():
    return uuid4().hex


@pytest.fixture
def transaction_id():
    return uuid4().hex


@pytest.fixture
def used_client(client, extension_client, user, media_store, secret, transaction_id):
    """A client whose account has used every feature that stores something."""
    library.update_account(client, ai_consent=True)
    library.create_context(client, name=secret)
    library.create_note(client, body=f"The vendor is {secret}.")
    library.capture_chat(extension_client, turns=library.build_turns(secret))
    library.delete_item(client, library.create_bookmark(client, title=secret))
    library.purge_item(client, library.create_tab_session(client))
    voice_note = library.create_recorded_voice_note(client, media_store, transcript=secret)
    ask.read_stream(ask.post_summarise(client, voice_note))
    ask.ask_question(client, "vendor")
    receipt = f"dev:credits_100:{transaction_id}"
    client.post("/billing/purchases", json={"receipt": receipt}).raise_for_status()
    client.post("/auth/pairing-codes").raise_for_status()
    client.post("/auth/email", json={"email": user.email}).raise_for_status()
    return client


def test_deletion_leaves_only_the_tombstone_and_spent_transaction_ids(
    used_client, user, find_tables, secret, transaction_id
):
    used_client.delete("/account").raise_for_status()

    assert [find_tables(value) for value in (user.id, user.email, secret, transaction_id)] == [
        ["deleted_users"],
        [],
        [],
        ["spent_transactions"],
    ]


def test_deletion_leaves_nothing_in_the_media_directory(used_client, media_store):
    used_client.delete("/account").raise_for_status()

    assert list(media_store.directory.rglob("*")) == []


def test_other_devices_are_told_that_the_account_was_deleted(client, extension_client):
    client.delete("/account")

    response = extension_client.get("/sync/pull")

    assert (response.status_code, response.json()["code"]) == (401, "account_deleted")


def test_deletion_keeps_the_data_of_other_users(client, other_client, media_store):
    voice_note = library.create_recorded_voice_note(other_client, media_store)

    client.delete("/account")

    assert library.pull_items(other_client) == [voice_note]
    assert [path.stem for path in media_store.directory.rglob("*.wav")] == [voice_note["id"]]


def test_extension_cannot_delete_the_account(extension_client):
    assert extension_client.delete("/account").status_code == 403
