from tests.support import ask, library
from tests.support.library import build_mutation, build_turns, build_update, push

PRIVATE_TEXT = "zebrafish"


def test_pull_has_contexts_sessions_bookmarks_and_chats(client, extension_client):
    context = library.create_context(client)
    items = [
        library.create_tab_session(client),
        library.create_bookmark(client),
        library.capture_chat(client),
    ]

    page = library.pull(extension_client)

    assert (page["contexts"], page["items"]) == ([context], items)


def test_pull_has_no_notes_voice_notes_turns_or_answers(client, extension_client):
    library.create_note(client, body=PRIVATE_TEXT)
    library.create_voice_note(client, transcript=PRIVATE_TEXT)
    library.capture_chat(client, turns=build_turns(PRIVATE_TEXT))
    library.update_account(client, ai_consent=True)
    ask.ask_question(client, PRIVATE_TEXT)

    response = extension_client.get("/sync/pull")

    assert library.pull(client)["askQueries"]
    assert PRIVATE_TEXT not in response.text


def test_pull_reports_only_purged_items_of_readable_types(client, extension_client):
    bookmark = library.create_bookmark(client)
    library.purge_item(client, bookmark)
    library.purge_item(client, library.create_note(client))

    assert library.pull(extension_client)["purgedIds"] == [bookmark["id"]]


def test_cursor_passes_records_that_the_extension_cannot_read(client, extension_client):
    library.create_note(client)

    page = library.pull(extension_client)

    assert (page["cursor"], page["hasMore"]) == (library.pull(client)["cursor"], False)


def test_capture_result_has_no_turns(extension_client):
    chat = library.capture_chat(extension_client, turns=build_turns(PRIVATE_TEXT))

    assert (chat["fullTextStored"], chat["turns"]) == (True, [])


def test_creating_the_id_of_a_note_does_not_return_the_note(client, extension_client):
    note = library.create_note(client)
    mutation = build_mutation("createItem", item=library.build_bookmark(id=note["id"]))

    assert push(extension_client, mutation)["record"] is None


def test_repeating_a_mutation_of_the_app_does_not_return_its_note(client, extension_client):
    mutation = build_mutation("createItem", item=library.build_note())
    push(client, mutation)

    assert push(extension_client, mutation)["record"] is None


def test_extension_can_edit_sessions_and_bookmarks(extension_client):
    items = [
        library.create_tab_session(extension_client),
        library.create_bookmark(extension_client),
    ]

    titles = [library.update_record(extension_client, item, title="New")["title"] for item in items]

    assert titles == ["New", "New"]


def test_extension_can_move_a_chat(client, extension_client):
    context, chat = library.create_context(client), library.capture_chat(client)

    chat = library.update_record(extension_client, chat, context_id=context["id"])

    assert chat["contextId"] == context["id"]


def test_mutations_outside_the_allowlist_are_forbidden(client, extension_client):
    context, note = library.create_context(client), library.create_note(client)
    tab_session, purged_note = library.create_tab_session(client), library.create_note(client)
    library.purge_item(client, purged_note)
    mutations = [
        build_mutation("createItem", item=library.build_note()),
        build_mutation("createItem", item=library.build_voice_note()),
        build_update(note, body="edited"),
        build_update(purged_note, body="edited"),
        build_update(library.create_voice_note(client), title="Renamed"),
        build_update(library.capture_chat(client), title="Renamed"),
        build_mutation("deleteItem", item_id=tab_session["id"]),
        build_mutation("restoreItem", item_id=tab_session["id"]),
        build_mutation("purgeItem", item_id=tab_session["id"]),
        build_mutation("removeTab", item_id=tab_session["id"], url="https://example.com"),
        build_mutation("createContext", context=library.build_context()),
        build_update(context, is_excluded_from_ai=True),
        build_mutation("deleteContext", context_id=context["id"]),
        build_mutation("updateAccount", changes={"aiConsent": True}),
    ]

    results = library.post_push(extension_client, *mutations).json()["results"]

    outcomes = [(result["error"]["code"], result["record"]) for result in results]
    assert outcomes == [("forbidden", None)] * len(mutations)
