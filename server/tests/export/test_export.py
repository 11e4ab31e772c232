import json
import os
from io import BytesIO
from zipfile import ZipFile

import pytest

from carrel.library.paging import MAX_PAGE_BYTES
from tests.support import ask, library


def export_archive(client, **params):
    response = client.get("/account/export", params=params)
    assert response.status_code == 200, response.text
    return ZipFile(BytesIO(response.content))


def read_library(archive):
    return json.loads(archive.read("library.json"))


def read_text(archive, path):
    return archive.read(path).decode()


def sort_by_id(records):
    return sorted(records, key=lambda record: record["id"])


def test_empty_account_exports_valid_json(client):
    exported = read_library(export_archive(client))

    account = client.get("/account").json()
    assert exported == {"account": account, "contexts": [], "items": [], "askQueries": []}


def test_json_holds_every_record_as_pull_returns_it(client):
    library.create_note(client, body="The vendor is Contoso.")
    library.delete_item(client, library.create_bookmark(client))
    library.create_tab_session(client, tabs=library.build_tabs("https://example.com"))
    library.capture_chat(client, turns=library.build_turns("Question", "Answer"))
    library.create_voice_note(client, transcript="budget approved")
    library.update_account(client, ai_consent=True)
    ask.ask_question(client, "vendor")

    exported = read_library(export_archive(client))

    page = library.pull(client)
    assert exported["items"] == sort_by_id(page["items"])
    assert exported["askQueries"] == page["askQueries"] != []


def test_library_larger_than_a_page_is_exported_whole(client):
    turns = library.build_turns("." * (MAX_PAGE_BYTES // 2))
    chats = [library.capture_chat(client, turns=turns) for _ in range(3)]

    assert read_library(export_archive(client))["items"] == sort_by_id(chats)


def test_note_is_readable_markdown(client):
    context = library.create_context(client, name="Client work")
    note = library.create_note(
        client,
        title="Plan",
        body="- **one**\n- two",
        context_id=context["id"],
        created_at="2025-03-04T10:30:00+01:00",
    )

    assert read_text(export_archive(client), "Notes/Plan.md") == (
        "# Plan\n\n"
        "- Created: 2025-03-04 09:30 UTC\n"
        "- Updated: 2025-03-04 09:30 UTC\n"
        "- Context: Client work\n"
        f"- ID: {note['id']}\n\n"
        "- **one**\n- two\n"
    )


def test_chat_has_its_turns_under_their_roles(client):
    library.capture_chat(client, title="Chat", turns=library.build_turns("Why?", "```py\nx\n```"))

    text = read_text(export_archive(client), "Chats/Chat.md")

    assert text.endswith("## You\n\nWhy?\n\n## Assistant\n\n```py\nx\n```\n")


def test_tab_title_and_url_cannot_break_out_of_their_link(client):
    tab = library.build_tab("https://example.com/a> b", title="<img src=x> [1]\nnext")
    library.create_tab_session(client, title="Tabs", tabs=[tab])

    text = read_text(export_archive(client), "Sessions/Tabs.md")

    assert text.endswith("- [\\<img src=x\\> \\[1\\] next](<https://example.com/a%3E%20b>)\n")


def test_recording_is_beside_the_transcript_that_links_to_it(client, media_store):
    audio = os.urandom(600_000)
    library.create_recorded_voice_note(client, media_store, audio=audio, title="Team call")

    archive = export_archive(client)

    assert archive.read("Voice notes/Team call.wav") == audio
    assert "(<Team%20call.wav>)" in read_text(archive, "Voice notes/Team call.md")


def test_answer_is_readable_markdown(client):
    library.create_note(client, body="The vendor is Contoso.")
    library.update_account(client, ai_consent=True)
    answer = ask.ask_question(client, "Which vendor?")

    assert answer.text in read_text(export_archive(client), "Answers/Which vendor.md")


def test_items_in_trash_have_their_own_directory(client):
    library.delete_item(client, library.create_note(client, title="Old"))

    assert export_archive(client).namelist() == ["library.json", "Trash/Notes/Old.md"]


@pytest.mark.parametrize(
    ("title", "expected_name"),
    [
        ("../../etc/passwd", "-..-etc-passwd"),
        ('C:\\a*b?"c"<d>|e', "Cabcde"),
        ("..", "Untitled"),
        ("", "Untitled"),
        (".hidden.", "hidden"),
        ("CON", "CON_"),
        ("two\nlines", "two lines"),
        ("photo\u202egpj", "photogpj"),
        ("会議 🦓", "会議 🦓"),
        ("🦓" * 200, "🦓" * 30),
    ],
    ids=range(10),
)
def test_title_becomes_a_safe_file_name(client, title, expected_name):
    library.create_note(client, title=title)

    assert export_archive(client).namelist()[1:] == [f"Notes/{expected_name}.md"]


def test_file_names_stay_distinct_when_case_and_accents_are_folded(client):
    for title in ("Café", "CAFÉ", "Cafe\u0301", "Café (2)"):
        library.create_note(client, title=title)

    names = export_archive(client).namelist()[1:]

    assert len({name.casefold() for name in names}) == 4


def test_item_older_than_the_zip_format_is_exported(client):
    library.create_bookmark(client, title="Old", created_at="1970-01-01T00:00:00Z")

    assert "1970-01-01" in read_text(export_archive(client), "Bookmarks/Old.md")


def test_context_export_has_only_its_live_items(client):
    context, other_context = library.create_context(client), library.create_context(client)
    note = library.create_note(client, context_id=context["id"], body="The vendor is Contoso.")
    library.create_note(client, context_id=other_context["id"])
    library.delete_item(client, library.create_note(client, context_id=context["id"]))
    library.update_account(client, ai_consent=True)
    ask.ask_question(client, "vendor")

    exported = read_library(export_archive(client, contextId=context["id"]))

    assert exported == {"account": None, "contexts": [context], "items": [note], "askQueries": []}


def test_context_of_another_user_is_not_found(client, other_client):
    context = library.create_context(other_client)

    assert client.get("/account/export", params={"contextId": context["id"]}).status_code == 404


def test_export_has_nothing_of_another_user(client, other_client):
    library.create_note(other_client)

    assert export_archive(client).namelist() == ["library.json"]


def test_extension_cannot_export(extension_client):
    assert extension_client.get("/account/export").status_code == 403
