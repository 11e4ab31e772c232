import pytest

from carrel.limits import MAX_NOTE_BODY_LENGTH
from tests.support import library
from tests.support.library import build_update, format_time, pull_conflict_copies, push

LONG_TEXT_FIELDS = [
    (library.create_note, "body"),
    (library.create_tab_session, "note"),
    (library.create_bookmark, "description"),
    (library.create_voice_note, "transcript"),
]


def get_copy_bodies(client):
    return [copy["body"] for copy in pull_conflict_copies(client)]


def test_s3_edit_after_a_fast_clock_edit_applies_without_a_copy(client):
    note = library.create_note(client)
    note = library.update_record(client, note, body="from A", updated_at=format_time(hours=1))

    library.update_record(client, note, body="from B", updated_at=format_time(hours=-1))

    assert [item["body"] for item in library.pull_items(client)] == ["from B"]


def test_time_from_a_fast_clock_is_clamped_to_server_time(client):
    note = library.create_note(client)

    note = library.update_record(client, note, body="edited", updated_at=format_time(hours=1))

    assert note["updatedAt"] <= format_time()


def test_concurrent_edits_of_different_fields_both_apply(client):
    note = library.create_note(client)
    library.update_record(client, note, title="New title")

    note = library.update_record(client, note, body="new body", updated_at=format_time(hours=-1))

    assert (note["title"], note["body"]) == ("New title", "new body")


def test_equal_concurrent_edits_are_no_conflict(client):
    note = library.create_note(client)
    library.update_record(client, note, body="same")

    library.update_record(client, note, body="same")

    assert get_copy_bodies(client) == []


@pytest.mark.parametrize(("create_item", "field_name"), LONG_TEXT_FIELDS)
@pytest.mark.parametrize("arrival_order", [("earlier", "later"), ("later", "earlier")])
def test_later_text_wins_and_earlier_text_becomes_a_copy(
    client, create_item, field_name, arrival_order
):
    item = create_item(client, created_at=format_time(hours=-3))
    times = {"earlier": format_time(hours=-2), "later": format_time(hours=-1)}

    for text in arrival_order:
        result = push(client, build_update(item, updated_at=times[text], **{field_name: text}))

    assert (result["status"], result["record"][field_name]) == ("conflict", "later")
    assert get_copy_bodies(client) == ["earlier"]


def test_s4_offline_edits_keep_both_bodies_and_both_tabs(client):
    note, tab_session = library.create_note(client), library.create_tab_session(client)

    for device_name in ("a", "b"):
        tabs = library.build_tabs(f"https://{device_name}.example")
        library.post_push(
            client,
            build_update(note, body=device_name),
            library.build_mutation("addTabs", item_id=tab_session["id"], tabs=tabs),
        )

    assert (library.pull_item(client, note)["body"], get_copy_bodies(client)) == ("b", ["a"])
    assert len(library.pull_item(client, tab_session)["tabs"]) == 2


def test_copy_has_the_title_and_context_of_its_original(client):
    context = library.create_context(client)
    note = library.create_note(client, title="Plan", context_id=context["id"])
    library.update_record(client, note, body="first")

    push(client, build_update(note, body="second"))

    (copy,) = pull_conflict_copies(client)
    assert (copy["title"], copy["contextId"]) == ("Plan", context["id"])
    assert copy["conflictOfId"] == note["id"]


def test_consecutive_losing_edits_of_one_device_share_a_copy(client):
    note = library.create_note(client)
    library.update_record(client, note, body="winner")

    for base_body, body in [("", "a"), ("a", "ab"), ("ab", "abc")]:
        edit = build_update(note | {"body": base_body}, body=body, updated_at=format_time(hours=-1))
        push(client, edit)

    assert get_copy_bodies(client) == ["abc"]


def test_losing_edits_of_two_devices_get_a_copy_each(client):
    note = library.create_note(client)
    library.update_record(client, note, body="winner")

    for body in ("from B", "from C"):
        push(client, build_update(note, body=body, updated_at=format_time(hours=-1)))

    assert get_copy_bodies(client) == ["from B", "from C"]


def test_losing_transcript_longer_than_a_note_is_kept_whole(client):
    voice_note = library.create_voice_note(client)
    transcript = "." * MAX_NOTE_BODY_LENGTH + "the end"
    library.update_record(client, voice_note, transcript=transcript)

    push(client, build_update(voice_note, transcript="replacement"))

    assert get_copy_bodies(client) == ["." * MAX_NOTE_BODY_LENGTH, "the end"]


def test_concurrent_titles_make_no_copy(client):
    note = library.create_note(client, body="text")
    library.update_record(client, note, title="First")

    result = push(client, build_update(note, title="Second"))

    assert (result["status"], result["record"]["title"]) == ("conflict", "Second")
    assert get_copy_bodies(client) == []


def test_keeping_a_copy_makes_it_an_ordinary_note(client):
    note = library.create_note(client)
    library.update_record(client, note, body="first")
    push(client, build_update(note, body="second"))

    copy = library.update_record(client, pull_conflict_copies(client)[0], conflict_of_id=None)

    assert (copy["body"], copy["conflictOfId"]) == ("first", None)


@pytest.mark.parametrize("changes", [{"transcript": "text"}, {"title": None}, {"body": None}])
def test_change_that_does_not_fit_the_item_type_is_invalid(client, changes):
    note = library.create_note(client)

    assert push(client, build_update(note, **changes))["status"] == "invalid"


def test_edit_of_an_unknown_item_is_invalid(client):
    result = push(client, build_update(library.build_note(), body="text"))

    assert (result["status"], result["error"]["code"]) == ("invalid", "not_found")


def test_search_finds_both_sides_of_a_conflict(client):
    note = library.create_note(client, body="original")
    library.update_record(client, note, body="zebrafish")

    push(client, build_update(note, body="axolotl"))

    result_counts = [
        len(client.post("/search", json={"query": query}).json()["results"])
        for query in ("original", "zebrafish", "axolotl")
    ]
    assert result_counts == [0, 1, 1]
