import pytest

from carrel.limits import FREE_ITEM_LIMIT
from tests.support import library
from tests.support.library import build_mutation, build_note, build_update, post_push, push


@pytest.fixture
def fill_account(set_user_values):
    return lambda: set_user_values(item_count=FREE_ITEM_LIMIT)


def build_creation():
    return build_mutation("createItem", item=build_note())


def test_create_past_the_limit_gives_402_and_the_rest_commits(client, set_user_values):
    set_user_values(item_count=FREE_ITEM_LIMIT - 1)
    accepted, rejected = build_creation(), build_creation()

    response = post_push(client, accepted, rejected)

    assert response.status_code == 402
    assert response.json()["rejectedItemIds"] == [rejected["item"]["id"]]
    assert library.pull_items(client) == [accepted["item"]]


def test_later_mutations_of_a_rejected_item_wait_behind_it(client, fill_account):
    fill_account()
    creation = build_creation()
    note = creation["item"]

    response = post_push(
        client,
        creation,
        build_update(note, body="edited"),
        build_mutation("deleteItem", item_id=note["id"]),
    )

    assert [result["status"] for result in response.json()["results"]] == ["limitExceeded"] * 3


def test_rejected_create_succeeds_after_a_deletion(client, fill_account):
    note = library.create_note(client)
    fill_account()
    creation = build_creation()
    push(client, creation)
    library.delete_item(client, note)

    assert push(client, creation)["status"] == "applied"


def test_pro_has_no_limit(client, fill_account, set_pro_days_left):
    fill_account()
    set_pro_days_left(30)

    assert push(client, build_creation())["status"] == "applied"


def test_items_stay_editable_after_a_downgrade(client, set_user_values):
    note = library.create_note(client)
    set_user_values(item_count=FREE_ITEM_LIMIT + 50)

    assert push(client, build_update(note, body="edited"))["status"] == "applied"


@pytest.mark.parametrize("kind", ["restoreItem", "updateItem"])
def test_restoring_past_the_limit_is_rejected(client, fill_account, kind):
    note = library.delete_item(client, library.create_note(client))
    fill_account()

    result = push(client, build_update(note, body="edited") | {"kind": kind})

    assert (result["status"], result["record"]) == ("limitExceeded", note)


def test_new_chat_past_the_limit_is_rejected(client, fill_account):
    fill_account()

    assert push(client, library.build_capture())["status"] == "limitExceeded"


def test_stored_chat_keeps_growing_at_the_limit(client, fill_account):
    library.capture_chat(client, conversation_id="stored")
    fill_account()

    capture = library.build_capture(conversation_id="stored", turns=library.build_turns("more"))

    assert push(client, capture)["status"] == "applied"


def test_conflict_copy_is_exempt_from_the_limit(client, fill_account):
    note = library.create_note(client)
    library.update_record(client, note, body="first")
    fill_account()

    push(client, build_update(note, body="second"))

    assert [copy["body"] for copy in library.pull_conflict_copies(client)] == ["first"]
