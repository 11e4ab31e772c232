import json

import pytest
from sqlalchemy import text

from carrel.sync.schemas import PushResponse
from tests.support import library
from tests.support.library import build_mutation, build_note, post_push, push


def get_statuses(response):
    return [result["status"] for result in response.json()["results"]]


def test_push_response_matches_its_declared_schema(client):
    response = post_push(
        client,
        build_mutation("createItem", item=build_note()),
        build_mutation("createContext", context=library.build_context()),
        build_mutation("updateAccount", changes={"aiConsent": True}),
        build_mutation("unknownKind"),
    )

    results = PushResponse.model_validate(response.json()).results

    record_types = [type(result.record).__name__ for result in results]
    assert record_types == ["NoteRecord", "ContextRecord", "Account", "NoneType"]


def test_mutations_apply_in_request_order(client):
    note = build_note(body="one")

    post_push(
        client,
        build_mutation("createItem", item=note),
        library.build_update(note, body="two"),
        library.build_update(note | {"body": "two"}, body="three"),
    )

    assert [item["body"] for item in library.pull_items(client)] == ["three"]


def test_retried_mutation_changes_nothing_and_returns_the_current_record(client):
    note = library.create_note(client)
    deletion = build_mutation("deleteItem", item_id=note["id"])
    push(client, deletion)
    restored_note = library.restore_item(client, note)

    result = push(client, deletion)

    assert (result["status"], result["record"]) == ("applied", restored_note)


def test_mutation_repeated_in_one_batch_applies_once(client):
    note = library.create_note(client)
    deletion = build_mutation("deleteItem", item_id=note["id"], updated_at="2999-01-01T00:00:00Z")

    post_push(client, deletion, build_mutation("restoreItem", item_id=note["id"]), deletion)

    assert library.pull_item(client, note)["deletedAt"] is None


def test_s5_lost_response_while_typing_leaves_the_latest_text_and_no_copy(client):
    note = library.create_note(client, body="a")
    unacknowledged_edit = library.build_update(note, body="ab")
    push(client, unacknowledged_edit)
    next_edit = library.build_update(note | {"body": "ab"}, body="abc")

    post_push(client, unacknowledged_edit, next_edit)
    post_push(client, unacknowledged_edit, next_edit)

    assert [item["body"] for item in library.pull_items(client)] == ["abc"]


def test_creating_an_existing_id_is_ignored(client):
    note = library.create_note(client, body="first")

    result = push(client, build_mutation("createItem", item=note | {"body": "second"}))

    assert (result["status"], result["record"]) == ("ignored", note)


@pytest.mark.parametrize(
    "malformed_mutation",
    [None, 7, "text", {}, {"kind": "createItem", "mutationId": "?"}, build_mutation("deleteItem")],
)
def test_malformed_mutation_does_not_fail_its_batch(client, malformed_mutation):
    response = post_push(
        client, malformed_mutation, build_mutation("createItem", item=build_note())
    )

    assert get_statuses(response) == ["invalid", "applied"]


def test_invalid_result_names_its_mutation(client):
    mutation = build_mutation("deleteItem", item_id="not an id")

    assert push(client, mutation)["mutationId"] == mutation["mutationId"]


def test_mutation_that_fails_midway_leaves_no_partial_change(client):
    chat = library.capture_chat(client)
    trashed_chat = library.delete_item(client, chat)
    oversized_capture = library.build_capture(
        conversation_id=chat["conversationId"],
        turns=library.build_turns("." * (8 * 1024 * 1024 + 1)),
        is_user_initiated=True,
    )

    post_push(client, oversized_capture, build_mutation("createItem", item=build_note()))

    page = library.pull(client)
    assert (page["items"][0], page["account"]["itemCount"]) == (trashed_chat, 1)


@pytest.fixture
def refused_title(session_factory):
    """A title that passes validation, and that the database refuses."""
    with session_factory.begin() as db_session:
        db_session.execute(text("ALTER TABLE items ADD CONSTRAINT refusal CHECK (title <> 'no')"))
    yield "no"
    with session_factory.begin() as db_session:
        db_session.execute(text("ALTER TABLE items DROP CONSTRAINT refusal"))


def test_row_that_the_database_refuses_does_not_fail_its_batch(client, refused_title):
    notes = [build_note(), build_note(title=refused_title), build_note()]

    response = post_push(client, *(build_mutation("createItem", item=note) for note in notes))

    assert get_statuses(response) == ["applied", "invalid", "applied"]
    assert library.pull(client)["account"]["itemCount"] == 2


def test_invalid_mutation_can_succeed_on_retry(client):
    note = build_note()
    edit = library.build_update(note, body="edited")
    push(client, edit)
    library.create_item(client, note)

    assert push(client, edit)["status"] == "applied"


def test_s6_unstorable_characters_are_removed(client):
    bodies = ["first", "nul\x00 half\ud83d emoji", "third"]
    mutations = [build_mutation("createItem", item=build_note(body=body)) for body in bodies]

    client.post(
        "/sync/push",
        content=json.dumps({"mutations": mutations}),
        headers={"Content-Type": "application/json"},
    )

    stored_bodies = [item["body"] for item in library.pull_items(client)]
    assert stored_bodies == ["first", "nul half emoji", "third"]


def test_unpaired_surrogate_in_a_refused_value_is_reported_as_invalid(client):
    response = client.post(
        "/sync/push",
        content=json.dumps({"mutations": [build_mutation("\ud83d")]}),
        headers={"Content-Type": "application/json"},
    )

    assert get_statuses(response) == ["invalid"]


def test_server_owned_fields_are_not_taken_from_a_client(client):
    voice_note = library.create_voice_note(
        client, summary="free summary", audio_key="../other", upload_state="uploaded"
    )

    server_owned_values = [voice_note[name] for name in ("summary", "audioKey", "uploadState")]
    assert server_owned_values == [None, None, "pending"]


def test_server_owned_fields_cannot_be_edited(client):
    voice_note = library.create_voice_note(client)

    edit = library.build_update(voice_note, summary="free summary", upload_state="uploaded")

    assert push(client, edit)["record"] == voice_note


@pytest.mark.parametrize("kind", ["deleteItem", "restoreItem", "purgeItem", "updateItem"])
def test_another_user_can_neither_change_nor_read_an_item(client, other_client, kind):
    note = library.create_note(client)
    mutation = library.build_update(note, body="changed") | {"kind": kind}

    result = push(other_client, mutation)

    assert (result["record"], library.pull_items(client)) == (None, [note])


def test_two_users_can_hold_the_same_ids(client, other_client):
    mutation = build_mutation("createItem", item=build_note(body="mine"))
    push(client, mutation)

    result = push(other_client, mutation | {"item": mutation["item"] | {"body": "theirs"}})

    assert (result["status"], result["record"]["body"]) == ("applied", "theirs")


def test_granting_consent_records_its_time(client):
    account = library.update_account(client, ai_consent=True)

    assert (account["aiConsent"], account["aiConsentAt"] is None) == (True, False)


def test_retried_consent_does_not_undo_its_withdrawal(client):
    consent = build_mutation("updateAccount", changes={"aiConsent": True})
    push(client, consent)
    library.update_account(client, ai_consent=False)

    assert push(client, consent)["record"]["aiConsent"] is False


def test_plan_and_credits_cannot_be_pushed(client):
    account = library.pull(client)["account"]

    assert library.update_account(client, plan="pro", purchased_credits=999) == account


def test_weekly_backup_cannot_be_switched_on_without_pro(client):
    result = push(client, build_mutation("updateAccount", changes={"weeklyBackup": True}))

    assert (result["status"], result["record"]["weeklyBackup"]) == ("ignored", False)


def test_import_batch_gives_each_item_its_own_status(client):
    stored_note, new_note = library.create_note(client), build_note()
    library.capture_chat(client, conversation_id="stored")
    library.purge_item(client, library.capture_chat(client, conversation_id="purged"))
    expected_statuses = [
        (build_mutation("createItem", item=new_note), "applied"),
        (build_mutation("createItem", item=new_note), "ignored"),
        (build_mutation("createItem", item=stored_note), "ignored"),
        (build_mutation("createItem", item=library.build_bookmark("ftp://a")), "invalid"),
        (library.build_capture(conversation_id="stored"), "ignored"),
        (library.build_capture(conversation_id="purged"), "ignored"),
        (library.build_capture(conversation_id="new"), "applied"),
        (library.build_capture(conversation_id="new"), "ignored"),
    ]
    mutations, statuses = zip(*expected_statuses, strict=True)

    assert get_statuses(post_push(client, *mutations)) == list(statuses)
