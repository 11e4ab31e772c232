from sqlalchemy import func, literal_column, select

from carrel.search.models import ItemTerms, Passage
from tests.support.library import (
    build_turns,
    capture_chat,
    create_note,
    purge_item,
    update_record,
)
from tests.support.search import search_ids


def read_row_versions(session_factory, user):
    """Return the id of the transaction that wrote each passage, in position order."""
    with session_factory() as db_session:
        return db_session.scalars(
            select(literal_column("xmin"))
            .where(Passage.user_id == user.id)
            .order_by(Passage.position)
        ).all()


def test_edit_makes_the_new_text_searchable(client):
    note = create_note(client, body="heron")

    update_record(client, note, body="egret")

    assert search_ids(client, "egret") == [note["id"]]


def test_edit_removes_the_old_text(client):
    note = create_note(client, body=f"{'filler ' * 300}heron")

    update_record(client, note, body="filler")

    assert search_ids(client, "heron") == []


def test_growing_chat_keeps_its_earlier_passages(client, user, session_factory):
    chat = capture_chat(client, turns=build_turns("one", "two"))
    versions = read_row_versions(session_factory, user)

    capture_chat(
        client, conversation_id=chat["conversationId"], turns=build_turns("one", "two", "three")
    )

    assert read_row_versions(session_factory, user)[:-1] == versions


def test_grown_chat_is_found_by_old_and_new_words_together(client):
    chat = capture_chat(client, turns=build_turns("heron"))

    capture_chat(
        client, conversation_id=chat["conversationId"], turns=build_turns("heron", "egret")
    )

    assert search_ids(client, "heron egret") == [chat["id"]]


def test_purge_leaves_no_index_rows(client, user, session_factory):
    purge_item(client, create_note(client, body="heron"))

    with session_factory() as db_session:
        row_counts = [
            db_session.scalar(select(func.count()).where(table.user_id == user.id))
            for table in (Passage, ItemTerms)
        ]
    assert row_counts == [0, 0]
