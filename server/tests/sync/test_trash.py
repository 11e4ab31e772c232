from tests.support import library
from tests.support.library import build_mutation, build_update, format_time, push


def test_deleted_item_stays_whole_in_trash(client):
    note = library.create_note(client, body="text")

    trashed_note = library.delete_item(client, note)

    assert (trashed_note["body"], trashed_note["deletedAt"] is None) == ("text", False)


def test_item_count_follows_deletion_and_restoration(client):
    note = library.create_note(client)
    item_counts = []

    for kind in ("deleteItem", "deleteItem", "restoreItem", "restoreItem"):
        push(client, build_mutation(kind, item_id=note["id"]))
        item_counts.append(library.pull(client)["account"]["itemCount"])

    assert item_counts == [0, 0, 1, 1]


def test_retention_starts_when_the_deletion_reaches_the_server(client):
    note = library.create_note(client, created_at=format_time(days=-50))
    deletion = build_mutation("deleteItem", item_id=note["id"], updated_at=format_time(days=-40))

    assert push(client, deletion)["record"]["deletedAt"] > format_time(days=-1)


def test_edit_later_than_the_deletion_restores_the_item(client):
    note = library.create_note(client, created_at=format_time(hours=-2))
    push(client, build_mutation("deleteItem", item_id=note["id"], updated_at=format_time(hours=-1)))

    note = library.update_record(client, note, body="edited")

    assert (note["body"], note["deletedAt"]) == ("edited", None)


def test_edit_earlier_than_the_deletion_is_kept_in_trash(client):
    note = library.create_note(client)
    library.delete_item(client, note)

    note = library.update_record(client, note, body="edited", updated_at=format_time(hours=-1))

    assert (note["body"], note["deletedAt"] is None) == ("edited", False)


def test_deletion_earlier_than_an_unseen_edit_keeps_the_item(client):
    note = library.create_note(client, created_at=format_time(hours=-2))
    library.update_record(client, note, body="edited")
    deletion = build_mutation(
        "deleteItem",
        item_id=note["id"],
        base_updated_at=note["updatedAt"],
        updated_at=format_time(hours=-1),
    )

    result = push(client, deletion)

    assert (result["status"], result["record"]["deletedAt"]) == ("conflict", None)


def test_device_with_a_slow_clock_deletes_an_item_whose_edit_it_has_seen(client):
    note = library.create_note(client, created_at=format_time(hours=-2))
    note = library.update_record(client, note, body="edited")
    deletion = build_mutation(
        "deleteItem",
        item_id=note["id"],
        base_updated_at=note["updatedAt"],
        updated_at=format_time(hours=-1),
    )

    assert push(client, deletion)["status"] == "applied"


def test_purged_item_is_reported_by_id_only(client):
    note = library.create_note(client)

    library.purge_item(client, note)

    page = library.pull(client)
    assert (page["items"], page["purgedIds"]) == ([], [note["id"]])


def test_purge_of_a_live_item_is_ignored(client):
    note = library.create_note(client)

    result = push(client, build_mutation("purgeItem", item_id=note["id"]))

    assert (result["status"], result["record"]) == ("ignored", note)


def test_purged_id_is_not_created_again(client):
    bookmark = library.create_bookmark(client)
    library.purge_item(client, bookmark)

    result = push(client, build_mutation("createItem", item=bookmark))

    assert (result["status"], library.pull_items(client)) == ("ignored", [])


def test_edit_after_the_purge_becomes_a_copy_in_the_same_context(client):
    context = library.create_context(client, is_excluded_from_ai=True)
    note = library.create_note(client, context_id=context["id"])
    library.purge_item(client, note)

    result = push(client, build_update(note, body="late text"))

    (copy,) = library.pull_items(client)
    assert (result["status"], result["record"]) == ("conflict", None)
    assert (copy["body"], copy["contextId"]) == ("late text", context["id"])


def test_rename_after_the_purge_is_ignored(client):
    note = library.create_note(client)
    library.purge_item(client, note)

    result = push(client, build_update(note, title="Renamed"))

    assert (result["status"], library.pull_items(client)) == ("ignored", [])


def test_retried_edit_does_not_bring_purged_text_back(client):
    note = library.create_note(client)
    edit = build_update(note, body="secret")
    push(client, edit)
    library.purge_item(client, note)

    push(client, edit)

    assert library.pull_items(client) == []


def test_purge_leaves_an_item_with_unseen_text_in_trash(client):
    note = library.create_note(client, body="written on another device")
    library.delete_item(client, note)

    result = push(client, build_mutation("purgeItem", item_id=note["id"], seen_content=["old"]))

    assert (result["status"], result["record"]["body"]) == ("ignored", note["body"])


def test_purge_removes_an_item_whose_text_was_seen(client):
    note = library.create_note(client, body="old")
    library.delete_item(client, note)

    result = push(client, build_mutation("purgeItem", item_id=note["id"], seen_content=["old"]))

    assert (result["status"], result["record"]) == ("applied", None)
