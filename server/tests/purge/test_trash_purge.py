from uuid import uuid4

import pytest

from carrel.media.store import MediaStore
from carrel.purge.audio import remove_pending_audio
from carrel.purge.trash import PURGE_BATCH_SIZE, purge_expired_items
from tests.support import ask, library


class ReadOnlyMediaStore(MediaStore):
    def delete(self, *, user_id, note_id):
        raise PermissionError


def remove_audio(session_factory, media_store):
    with session_factory.begin() as db_session:
        remove_pending_audio(db_session, media_store=media_store)


def list_recordings(media_store):
    return [path.stem for path in media_store.directory.rglob("*.wav")]


def test_s2_device_that_returns_after_31_days_learns_of_the_purge(
    client, session_factory, backdate_trash
):
    note = library.create_note(client)
    cursor = library.pull(client)["cursor"]
    library.delete_item(client, note)
    backdate_trash(days=31)

    purge_expired_items(session_factory)

    page = library.pull(client, cursor)
    assert (page["items"], page["purgedIds"]) == ([], [note["id"]])


def test_live_items_and_recent_trash_stay(client, session_factory, backdate_trash):
    library.create_note(client, created_at=library.format_time(days=-90))
    library.delete_item(client, library.create_note(client))
    backdate_trash(days=29)

    purge_expired_items(session_factory)

    assert len(library.pull_items(client)) == 2


def test_purge_continues_past_one_batch(client, session_factory, backdate_trash):
    deleted_at = library.format_time()
    library.create_items(
        client, [library.build_note(deleted_at=deleted_at) for _ in range(PURGE_BATCH_SIZE + 1)]
    )
    backdate_trash(days=31)

    purge_expired_items(session_factory)

    assert library.pull_items(client) == []


@pytest.mark.parametrize("trigger", ["retention", "user"])
def test_purge_leaves_the_content_in_no_table(
    client, session_factory, backdate_trash, find_tables, trigger
):
    secret = uuid4().hex
    turns = library.build_turns(f"the password is {secret}")
    chat = library.capture_chat(client, title=secret, conversation_id=secret, turns=turns)
    library.delete_item(client, chat)
    assert {"items", "passages"} <= set(find_tables(secret))

    if trigger == "user":
        library.purge_item(client, chat)
    else:
        backdate_trash(days=31)
        purge_expired_items(session_factory)

    assert find_tables(secret) == []


def test_purge_empties_citation_snippets(client):
    note = library.create_note(client, body="The vendor shortlist is Contoso.")
    library.update_account(client, ai_consent=True)
    ask.ask_question(client, "vendor shortlist")

    library.purge_item(client, note)

    (answer,) = library.pull(client)["askQueries"]
    assert [citation["snippet"] for citation in answer["citations"]] == [""]


def test_deleting_for_good_removes_only_that_recording_at_once(client, media_store):
    kept_note = library.create_recorded_voice_note(client, media_store)

    library.purge_item(client, library.create_recorded_voice_note(client, media_store))

    assert list_recordings(media_store) == [kept_note["id"]]


def test_failed_audio_removal_is_retried(client, session_factory, media_store, backdate_trash):
    library.delete_item(client, library.create_recorded_voice_note(client, media_store))
    backdate_trash(days=31)
    purge_expired_items(session_factory)
    remove_audio(session_factory, ReadOnlyMediaStore(media_store.directory))

    remove_audio(session_factory, media_store)

    assert list_recordings(media_store) == []
