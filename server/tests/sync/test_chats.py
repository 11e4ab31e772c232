from hashlib import sha256

import pytest

from tests.support import library
from tests.support.library import build_capture, build_turns, format_time, push

LAST_MONTH, LAST_WEEK, YESTERDAY = (format_time(days=-days) for days in (30, 7, 1))


@pytest.fixture
def capture(client):
    """Return a function that captures one conversation and returns the push result."""
    return lambda **fields: push(client, build_capture(conversation_id="conversation", **fields))


def build_numbered_turns(first_number, last_number):
    texts = (f"text {number}" for number in range(first_number, last_number + 1))
    return build_turns(*texts, first_number=first_number)


def build_page_turns(*texts):
    """Return turns from a page that shows no ids, where an id is derived from the text."""
    return [turn | {"id": f"page:{turn['markdown']}"} for turn in build_turns(*texts)]


def get_texts(result):
    return [turn["markdown"] for turn in result["record"]["turns"]]


def test_c1_partial_recapture_adds_its_new_turns_in_order(capture):
    capture(turns=build_numbered_turns(1, 40))

    result = capture(turns=build_numbered_turns(35, 42), is_partial=True)

    assert result["record"]["turns"] == build_numbered_turns(1, 42)


def test_c2_repeated_capture_keeps_one_item_with_both_equal_prompts(client, capture):
    turns = build_turns("continue", "first part", "continue", "second part")

    statuses = [capture(turns=turns)["status"] for _ in range(3)]

    assert statuses == ["applied", "ignored", "ignored"]
    assert [chat["turns"] for chat in library.pull_items(client)] == [turns]


@pytest.mark.parametrize(
    "fields", [{"turns": []}, {"turns": build_turns("other"), "full_text_stored": False}]
)
def test_c3_capture_without_text_changes_no_turns(capture, fields):
    chat = capture(turns=build_turns("question"), source_updated_at=LAST_WEEK)["record"]

    assert capture(source_updated_at=YESTERDAY, **fields)["record"] == chat


def test_c4_edited_prompt_replaces_the_abandoned_branch(capture):
    capture(turns=build_turns("two rooms", "small", "more", "no"), source_updated_at=LAST_WEEK)

    result = capture(
        turns=build_turns("five rooms", "large", first_number=11), source_updated_at=YESTERDAY
    )

    assert get_texts(result) == ["five rooms", "large"]


def test_c8_older_export_changes_nothing(capture):
    chat = capture(turns=build_numbered_turns(1, 4), source_updated_at=YESTERDAY)["record"]

    result = capture(turns=build_numbered_turns(1, 2), source_updated_at=LAST_MONTH, title="Old")

    assert (result["status"], result["record"]) == ("ignored", chat)


def test_c8_older_export_keeps_turns_that_a_partial_capture_added(capture):
    capture(turns=build_numbered_turns(3, 6), is_partial=True)

    result = capture(turns=build_numbered_turns(1, 4), source_updated_at=LAST_MONTH)

    assert result["record"]["turns"] == build_numbered_turns(1, 6)


def test_c8_older_export_keeps_page_turns_that_follow_a_gap(capture):
    capture(turns=build_numbered_turns(7, 8), is_partial=True)

    chat = capture(turns=build_numbered_turns(1, 4), source_updated_at=LAST_MONTH)["record"]

    assert chat["turns"] == build_numbered_turns(1, 4) + build_numbered_turns(7, 8)
    assert chat["isPartial"] is True


def test_second_import_of_an_older_export_changes_nothing(capture):
    capture(turns=build_numbered_turns(7, 8), is_partial=True)
    capture(turns=build_numbered_turns(1, 4), source_updated_at=LAST_MONTH)

    result = capture(turns=build_numbered_turns(1, 4), source_updated_at=LAST_MONTH)

    assert result["status"] == "ignored"


def test_complete_capture_replaces_the_same_page_turns_under_other_ids(capture):
    capture(turns=build_turns("question", "answer", first_number=11), is_partial=True)

    result = capture(turns=build_turns("question", "**answer**"), source_updated_at=YESTERDAY)

    assert get_texts(result) == ["question", "**answer**"]


def test_c8_export_without_a_time_keeps_the_later_turns(capture):
    capture(turns=build_numbered_turns(1, 4), source_updated_at=YESTERDAY)

    assert len(get_texts(capture(turns=build_numbered_turns(1, 2)))) == 4


def test_newer_complete_capture_can_remove_turns(capture):
    capture(turns=build_numbered_turns(1, 4), source_updated_at=LAST_WEEK)

    result = capture(turns=build_numbered_turns(1, 2), source_updated_at=YESTERDAY)

    assert len(get_texts(result)) == 2


def test_s7_last_word_of_a_chat_of_40000_hashes_is_found(client, capture):
    hashes = (sha256(str(number).encode()).hexdigest() for number in range(40_000))
    chat = capture(turns=build_turns(" ".join([*hashes, "zebrafish"])))["record"]

    results = client.post("/search", json={"query": "zebrafish"}).json()["results"]

    assert [result["itemId"] for result in results] == [chat["id"]]


def test_partial_capture_does_not_advance_the_source_time(capture):
    capture(turns=build_numbered_turns(1, 2), source_updated_at=LAST_WEEK)

    result = capture(turns=build_numbered_turns(2, 4), source_updated_at=YESTERDAY, is_partial=True)

    assert result["record"]["sourceUpdatedAt"] == LAST_WEEK


def test_partial_capture_inserts_earlier_turns_before_the_stored_ones(capture):
    capture(turns=build_numbered_turns(5, 8), is_partial=True)

    result = capture(turns=build_numbered_turns(1, 6), is_partial=True)

    assert result["record"]["turns"] == build_numbered_turns(1, 8)


def test_partial_capture_keeps_a_new_turn_whose_text_repeats(capture):
    capture(turns=build_turns("continue", "first part"))

    result = capture(turns=build_turns("continue", "second part", first_number=3), is_partial=True)

    assert get_texts(result) == ["continue", "first part", "continue", "second part"]


def test_page_turns_match_stored_turns_by_text(capture):
    capture(turns=build_turns("question", "**An** answer."))

    result = capture(turns=build_page_turns("question", "An answer", "next"), is_partial=True)

    assert get_texts(result) == ["question", "**An** answer.", "next"]


def test_page_turn_that_is_rendered_differently_is_not_added_twice(capture):
    capture(turns=build_turns("question", "see [1](https://example.com)", "thanks"))

    result = capture(turns=build_page_turns("question", "see 1", "thanks"), is_partial=True)

    assert result["status"] == "ignored"


def test_equal_page_turns_are_kept_once_each_with_distinct_ids(capture):
    turns = build_page_turns("continue", "first part", "continue", "second part")
    capture(turns=turns, is_partial=True)

    stored_turns = capture(turns=turns, is_partial=True)["record"]["turns"]

    assert len({turn["id"] for turn in stored_turns}) == len(stored_turns) == 4


@pytest.mark.parametrize(("first_number", "is_partial"), [(2, False), (7, True)])
def test_chat_becomes_partial_only_if_turns_may_be_missing(capture, first_number, is_partial):
    capture(turns=build_numbered_turns(1, 2))

    result = capture(turns=build_numbered_turns(first_number, 8), is_partial=True)

    assert result["record"]["isPartial"] is is_partial


def test_complete_capture_clears_the_partial_label(capture):
    capture(turns=build_numbered_turns(3, 4), is_partial=True)

    assert capture(turns=build_numbered_turns(1, 4))["record"]["isPartial"] is False


def test_turns_are_discarded_while_full_text_sync_is_off(client, capture):
    library.update_account(client, chat_full_text_sync=False)

    chat = capture(turns=build_turns("private"))["record"]

    assert (chat["turns"], chat["fullTextStored"]) == ([], False)


def test_created_chat_item_also_obeys_the_full_text_switch(client):
    library.update_account(client, chat_full_text_sync=False)

    chat = library.create_item(client, library.build_chat(turns=build_turns("private")))

    assert chat["turns"] == []


def test_stored_turns_stay_while_full_text_sync_is_off(client, capture):
    capture(turns=build_turns("stored"))
    library.update_account(client, chat_full_text_sync=False)

    assert get_texts(capture(turns=build_turns("stored", "private"))) == ["stored"]


def test_recapture_follows_the_title_on_the_site(capture):
    capture(title="New chat")

    assert capture(title="Vendor shortlist")["record"]["title"] == "Vendor shortlist"


def test_recapture_keeps_the_renamed_title_and_the_context(client, capture):
    context = library.create_context(client)
    library.update_record(client, capture()["record"], title="Mine", context_id=context["id"])

    chat = capture(title="From the site", turns=build_turns("question"))["record"]

    assert (chat["title"], chat["contextId"]) == ("Mine", context["id"])


def test_equal_conversation_ids_on_two_sites_are_two_chats(client, capture):
    capture(site="chatgpt")
    capture(site="claude")

    assert len(library.pull_items(client)) == 2


@pytest.mark.parametrize("remove_item", [library.delete_item, library.purge_item])
def test_deleted_chat_does_not_return_by_a_visit(client, capture, remove_item):
    remove_item(client, capture()["record"])

    result = capture(turns=build_turns("question"))

    assert (result["status"], library.pull(client)["account"]["itemCount"]) == ("ignored", 0)


@pytest.mark.parametrize("remove_item", [library.delete_item, library.purge_item])
def test_deleted_chat_returns_when_the_user_saves_it_again(client, capture, remove_item):
    chat = capture()["record"]
    remove_item(client, chat)

    capture(id=chat["id"], is_user_initiated=True)

    page = library.pull(client)
    assert [(item["id"], item["deletedAt"]) for item in page["items"]] == [(chat["id"], None)]
    assert page["purgedIds"] == []


def test_capture_cannot_take_the_id_of_another_item(client, capture):
    note = library.create_note(client)

    result = capture(id=note["id"])

    assert (result["status"], library.pull_items(client)) == ("invalid", [note])
