import pytest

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
