from hashlib import sha256
from uuid import UUID, uuid4

import pytest
from sqlalchemy import text

from carrel.accounts.models import User
from carrel.search.postings import USER_PREFIX_LENGTH, SearchTimeoutError, limit_statements
from tests.support.library import (
    build_bookmark,
    build_chat,
    build_note,
    build_tab,
    build_tab_session,
    build_turns,
    build_voice_note,
    capture_chat,
    create_bookmark,
    create_context,
    create_item,
    create_items,
    create_note,
    delete_item,
    format_time,
    restore_item,
)
from tests.support.search import read_highlights, search, search_ids

ITEMS_WITH_HERON = {
    "note body": build_note(body="a heron"),
    "bookmark description": build_bookmark(description="a heron"),
    "bookmark URL": build_bookmark("https://example.com/birds/heron"),
    "session note": build_tab_session(note="a heron"),
    "tab title": build_tab_session(tabs=[build_tab("https://example.com/", title="A heron")]),
    "tab URL": build_tab_session(tabs=[build_tab("https://heron.example.com/")]),
    "voice transcript": build_voice_note(transcript="a heron"),
    "chat turn": build_chat(turns=build_turns("Which bird?", "A heron.")),
    "title of a chat without text": build_chat(title="A heron", full_text_stored=False),
}


@pytest.mark.parametrize("item", ITEMS_WITH_HERON.values(), ids=ITEMS_WITH_HERON)
def test_every_text_field_is_searched(client, item):
    create_item(client, item)

    [result] = search(client, "heron")["results"]

    assert (result["itemId"], result["type"]) == (item["id"], item["type"])


def test_chat_result_names_the_turn_with_all_words(client):
    capture_chat(client, turns=build_turns("A grey bird?", "Maybe a heron.", "A grey heron, then."))

    [result] = search(client, "grey heron")["results"]

    assert result["turnId"] == "turn-3"


def test_title_is_the_snippet_when_only_it_matches(client):
    create_note(client, title="Heron count", body="Twelve on the east bank.")

    [result] = search(client, "heron")["results"]

    assert read_highlights(result["snippet"], result["highlights"]) == ["Heron"]
    assert result["snippet"] == "Heron count"


def test_title_match_ranks_first(client):
    in_title = create_note(client, title="Heron", body="filler " * 500)
    in_body = create_note(client, body="heron " * 500)

    assert search_ids(client, "heron") == [in_title["id"], in_body["id"]]


def test_item_that_keeps_to_the_word_ranks_above_a_passing_mention(client):
    frequent = create_note(client, body=f"heron {'filler ' * 99}" * 4)
    passing = create_note(client, body=f"heron {'filler ' * 399}")

    assert search_ids(client, "heron") == [frequent["id"], passing["id"]]


def test_exact_word_ranks_above_a_longer_word(client):
    exact = create_note(client, body="art")
    longer = create_note(client, body="artichoke")

    assert search_ids(client, "art") == [exact["id"], longer["id"]]


def test_equal_matches_are_ordered_newest_first(client):
    newer = create_note(client, body="heron", created_at=format_time(days=-1))
    older = create_note(client, body="heron", created_at=format_time(days=-2))

    assert search_ids(client, "heron") == [newer["id"], older["id"]]


def test_type_filter_keeps_only_those_types(client):
    create_note(client, title="Heron")
    bookmark = create_bookmark(client, title="Heron")

    assert search_ids(client, "heron", types=["bookmark", "voice"]) == [bookmark["id"]]


def test_context_filter_keeps_only_that_context(client):
    context = create_context(client)
    create_note(client, title="Heron")
    note = create_note(client, title="Heron", context_id=context["id"])

    assert search_ids(client, "heron", context_id=context["id"]) == [note["id"]]


def test_pages_reach_every_match_once(client):
    notes = [build_note(body="heron") for _ in range(130)]
    create_items(client, notes)

    pages = [search(client, "heron", offset=offset) for offset in range(0, 130, 20)]

    found_ids = [result["itemId"] for page in pages for result in page["results"]]
    assert sorted(found_ids) == sorted(note["id"] for note in notes)
    assert [page["hasMore"] for page in pages] == [True] * 6 + [False]


def test_check_12_deleted_item_is_not_found_by_its_title(client):
    note = create_note(client, title="Heron count")

    delete_item(client, note)

    assert search(client, "Heron count") == {"results": [], "hasMore": False, "suggestion": None}


def test_restored_item_is_found_again(client):
    note = create_note(client, title="Heron count")
    delete_item(client, note)

    restore_item(client, note)

    assert search_ids(client, "heron") == [note["id"]]


def test_item_of_another_user_is_not_found(client, other_client):
    create_note(other_client, title="Heron count")

    assert search_ids(client, "heron") == []


def test_users_with_the_same_key_prefix_and_item_id_share_nothing(
    client, user, create_client, session_factory
):
    twin_id = UUID(uuid4().hex[:-USER_PREFIX_LENGTH] + user.id.hex[-USER_PREFIX_LENGTH:])
    with session_factory.begin() as db_session:
        twin = User(id=twin_id, monthly_credits=0, credits_reset_at=user.credits_reset_at)
        db_session.add(twin)
    note = create_note(client, body="egret")
    create_note(create_client(twin), id=note["id"], body="heron")

    assert search_ids(client, "heron") == []


def test_s7_last_word_after_40000_distinct_hashes_is_found(client):
    hashes = " ".join(sha256(str(number).encode()).hexdigest() for number in range(40_000))
    chat = capture_chat(client, turns=build_turns(f"{hashes} zebrafish"))

    assert search_ids(client, "zebrafish") == [chat["id"]]


def test_statement_past_the_timeout_raises_a_search_timeout(session_factory):
    with (
        session_factory() as db_session,
        pytest.raises(SearchTimeoutError),
        limit_statements(db_session, timeout_ms=50),
    ):
        db_session.execute(text("SELECT pg_sleep(30)"))
