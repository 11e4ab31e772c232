from uuid import uuid4

import pytest

from carrel.accounts.versions import lock_user
from carrel.library.paging import MAX_PAGE_BYTES, MAX_PAGE_ROW_COUNT
from carrel.library.tombstones import add_tombstone
from carrel.sync.schemas import PullResponse
from tests.support import library


@pytest.mark.parametrize(
    "item",
    [
        library.build_note(body='Quotes " and \\ and 🦓'),
        library.build_bookmark(description="Read later"),
        library.build_tab_session(tabs=library.build_tabs("https://a.example", "http://b.example")),
        library.build_chat(turns=library.build_turns("Question", "Answer")),
        library.build_voice_note(transcript="budget approved"),
    ],
    ids=lambda item: item["type"],
)
def test_pull_returns_an_item_as_it_was_pushed(client, item):
    library.create_item(client, item)

    assert library.pull_items(client) == [item]


def test_pull_response_matches_its_declared_schema(client):
    context = library.create_context(client)
    library.capture_chat(client, context_id=context["id"], turns=library.build_turns("Question"))
    library.purge_item(client, library.create_note(client))

    page = library.pull(client)

    assert PullResponse.model_validate(page).model_dump().keys() == page.keys()


def test_s1_new_device_receives_every_session(client, create_client, user):
    tab_sessions = [library.create_tab_session(client) for _ in range(3)]

    page = library.pull(create_client(user))

    assert (page["items"], page["purgedIds"]) == (tab_sessions, [])


def test_pull_returns_only_changes_after_the_cursor(client):
    first_note, _ = library.create_note(client), library.create_note(client)
    cursor = library.pull(client)["cursor"]

    edited_note = library.update_record(client, first_note, body="edited")

    assert library.pull(client, cursor)["items"] == [edited_note]


def test_pull_without_changes_keeps_the_cursor(client):
    library.create_note(client)
    cursor = library.pull(client)["cursor"]

    page = library.pull(client, cursor)

    assert (page["items"], page["cursor"], page["hasMore"]) == ([], cursor, False)


def test_pull_returns_nothing_of_another_user(client, other_client):
    library.create_context(client)
    library.create_note(client)
    library.purge_item(client, library.create_note(client))
    library.create_items(other_client, [library.build_note() for _ in range(5)])

    page = library.pull(other_client)

    assert (len(page["items"]), page["contexts"], page["purgedIds"]) == (5, [], [])


def test_cursor_ahead_of_the_server_restarts_from_the_beginning(client):
    note = library.create_note(client)

    page = library.pull(client, since=10**30)

    assert (page["items"], page["cursor"]) == ([note], 1)


def test_pages_split_by_row_count_across_record_kinds(client, session_factory, user):
    with session_factory.begin() as db_session:
        locked_user = lock_user(db_session, user_id=user.id)
        for _ in range(MAX_PAGE_ROW_COUNT - 1):
            add_tombstone(db_session, user=locked_user, record_id=uuid4())
    context, note = library.create_context(client), library.create_note(client)

    first_page = library.pull(client)
    second_page = library.pull(client, first_page["cursor"])

    assert [
        (page["contexts"], page["items"], page["hasMore"]) for page in (first_page, second_page)
    ] == [([context], [], True), ([], [note], False)]


def test_item_larger_than_a_page_travels_whole_and_alone(client):
    chat = library.capture_chat(client, turns=library.build_turns("." * (MAX_PAGE_BYTES + 1)))
    library.create_note(client)

    page = library.pull(client)

    assert (page["items"], page["hasMore"]) == ([chat], True)


def test_negative_cursor_is_refused(client):
    assert client.get("/sync/pull", params={"since": -1}).status_code == 422
