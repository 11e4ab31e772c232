import pytest

from tests.support import library
from tests.support.library import (
    build_context,
    build_mutation,
    build_update,
    create_context,
    create_note,
    format_time,
    pull_item,
    pull_live_contexts,
    push,
)


def create_duplicate(client, context, **fields):
    duplicate = build_context(name=context["name"], **fields)
    push(client, build_mutation("createContext", context=duplicate))
    return duplicate


def delete_context(client, context, **fields):
    return push(client, build_mutation("deleteContext", context_id=context["id"], **fields))


@pytest.mark.parametrize("duplicate_name", [" CAFÉ STRASSE ", "cafe\u0301 straße"])
def test_duplicate_name_merges_into_the_first_context(client, duplicate_name):
    context = create_context(client, name="Café Straße")

    result = push(
        client, build_mutation("createContext", context=build_context(name=duplicate_name))
    )

    assert (result["record"], pull_live_contexts(client)) == (context, [context])


def test_item_of_a_merged_duplicate_joins_the_first_context(client):
    context = create_context(client)
    duplicate = create_duplicate(client, context)

    assert create_note(client, context_id=duplicate["id"])["contextId"] == context["id"]


@pytest.mark.parametrize("is_first_excluded", [True, False])
def test_merged_context_is_excluded_from_ai_if_either_was(client, is_first_excluded):
    context = create_context(client, is_excluded_from_ai=is_first_excluded)

    create_duplicate(client, context, is_excluded_from_ai=not is_first_excluded)

    assert pull_live_contexts(client)[0]["isExcludedFromAi"] is True


def test_rename_to_an_existing_name_merges_with_its_items(client):
    context, renamed_context = create_context(client), create_context(client)
    note = create_note(client, context_id=renamed_context["id"])

    push(client, build_update(renamed_context, name=context["name"]))

    assert pull_item(client, note)["contextId"] == context["id"]


def test_edit_through_an_alias_applies_to_the_merged_context(client):
    context = create_context(client)
    duplicate = create_duplicate(client, context)

    edited_context = library.update_record(client, duplicate, colour="green")

    assert (edited_context["id"], edited_context["colour"]) == (context["id"], "green")


def test_alias_cannot_make_the_merged_context_available_to_ai(client):
    context = create_context(client, is_excluded_from_ai=True)
    duplicate = create_duplicate(client, context, is_excluded_from_ai=True)

    result = push(client, build_update(duplicate, is_excluded_from_ai=False))

    assert result["record"]["isExcludedFromAi"] is True


def test_deleting_an_alias_keeps_the_merged_context(client):
    context = create_context(client)

    delete_context(client, create_duplicate(client, context))

    assert pull_live_contexts(client) == [context]


def test_move_out_of_an_alias_is_no_conflict(client):
    duplicate = create_duplicate(client, create_context(client))
    local_note = library.build_note(context_id=duplicate["id"])
    library.create_item(client, local_note)

    result = push(client, build_update(local_note, context_id=None))

    assert (result["status"], result["record"]["contextId"]) == ("applied", None)


def test_later_of_two_concurrent_renames_wins(client):
    context = create_context(client)
    library.update_record(client, context, name="Later")

    result = push(client, build_update(context, name="Earlier", updated_at=format_time(hours=-1)))

    assert (result["status"], result["record"]["name"]) == ("conflict", "Later")


def test_deleting_a_context_sends_its_items_without_it(client):
    context = create_context(client)
    notes = [create_note(client, context_id=context["id"]) for _ in range(2)]
    cursor = library.pull(client)["cursor"]

    delete_context(client, context)

    assert library.pull(client, cursor)["items"] == [note | {"contextId": None} for note in notes]


def test_later_edit_in_the_batch_sees_that_the_context_was_deleted(client):
    context = create_context(client)
    note = create_note(client, context_id=context["id"])

    library.post_push(
        client,
        build_update(note, title="Renamed"),
        build_mutation("deleteContext", context_id=context["id"]),
        build_update(note, body="edited"),
    )

    stored_note = pull_item(client, note)
    assert (stored_note["body"], stored_note["contextId"]) == ("edited", None)


def test_name_of_a_deleted_context_is_free(client):
    delete_context(client, create_context(client, name="Work"))

    context = create_context(client, name="Work")

    assert pull_live_contexts(client) == [context]


def test_late_item_of_a_deleted_context_is_stored_without_it(client):
    context = create_context(client)
    delete_context(client, context)

    assert create_note(client, context_id=context["id"])["contextId"] is None


def test_late_item_restores_a_deleted_context_that_was_excluded_from_ai(client):
    context = create_context(client, is_excluded_from_ai=True)
    delete_context(client, context)

    note = create_note(client, context_id=context["id"])

    assert [live["id"] for live in pull_live_contexts(client)] == [note["contextId"]]


def test_item_restored_from_trash_is_still_excluded_from_ai(client):
    context = create_context(client, is_excluded_from_ai=True)
    note = library.delete_item(client, create_note(client, context_id=context["id"]))
    delete_context(client, context, protects_excluded_items=True)

    note = library.restore_item(client, note)

    (live_context,) = pull_live_contexts(client)
    assert (live_context["id"], live_context["isExcludedFromAi"]) == (note["contextId"], True)


def test_protective_deletion_keeps_an_excluded_context_that_has_live_items(client):
    context = create_context(client, is_excluded_from_ai=True)
    create_note(client, context_id=context["id"])

    result = delete_context(client, context, protects_excluded_items=True)

    assert (result["status"], result["record"]) == ("conflict", context)


def test_unprotected_deletion_releases_the_items_of_an_excluded_context(client):
    context = create_context(client, is_excluded_from_ai=True)
    note = create_note(client, context_id=context["id"])

    delete_context(client, context)

    assert pull_item(client, note)["contextId"] is None


@pytest.mark.parametrize("is_first_excluded", [True, False])
def test_of_two_concurrent_moves_the_one_excluded_from_ai_wins(client, is_first_excluded):
    first_context = create_context(client, is_excluded_from_ai=is_first_excluded)
    second_context = create_context(client, is_excluded_from_ai=not is_first_excluded)
    note = create_note(client)
    library.update_record(client, note, context_id=first_context["id"])
    second_time = format_time(hours=1 if is_first_excluded else -1)

    result = push(
        client, build_update(note, context_id=second_context["id"], updated_at=second_time)
    )

    excluded_context = first_context if is_first_excluded else second_context
    assert result["record"]["contextId"] == excluded_context["id"]


def test_conflict_copy_follows_its_original_into_an_excluded_context(client):
    context = create_context(client, is_excluded_from_ai=True)
    note = create_note(client)
    library.update_record(client, note, body="first")
    push(client, build_update(note, body="second"))

    library.update_record(client, note, context_id=context["id"])

    assert library.pull_conflict_copies(client)[0]["contextId"] == context["id"]
