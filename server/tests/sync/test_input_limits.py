import pytest

from carrel import limits
from tests.support import library
from tests.support.library import build_mutation, build_tab, build_tab_session, post_push, push

URL = "https://example.com/"


def build_numbered_tabs(count):
    return library.build_tabs(*(f"{URL}{number}" for number in range(count)))


def build_favicon_session(favicon_data_url):
    return build_tab_session(tabs=[build_tab(URL, favicon_data_url=favicon_data_url)])


ITEM_BUILDERS = {
    "title": (200, lambda size: library.build_note(title="🦓" * size)),
    "body": (50_000, lambda size: library.build_note(body="." * size)),
    "note": (500, lambda size: build_tab_session(note="é" * size)),
    "url": (8_192, lambda size: library.build_bookmark(URL.ljust(size, "."))),
    "tabs": (2_000, lambda size: build_tab_session(tabs=build_numbered_tabs(size))),
    "turns": (5_000, lambda size: library.build_chat(turns=library.build_turns(*[""] * size))),
    "durationSec": (7_200, lambda size: library.build_voice_note(duration_sec=size)),
}


@pytest.mark.parametrize("field_name", ITEM_BUILDERS)
def test_value_at_its_limit_is_stored(client, field_name):
    limit, build_item = ITEM_BUILDERS[field_name]
    item = build_item(limit)

    assert library.create_item(client, item)[field_name] == item[field_name]


@pytest.mark.parametrize("field_name", ITEM_BUILDERS)
def test_value_past_its_limit_is_invalid_with_an_error_that_names_both(client, field_name):
    limit, build_item = ITEM_BUILDERS[field_name]

    error = push(client, build_mutation("createItem", item=build_item(limit + 1)))["error"]

    assert field_name in error["message"]
    assert str(limit) in error["message"]


@pytest.mark.parametrize("name", ["", "   ", "x" * 41])
def test_context_name_outside_1_to_40_characters_is_invalid(client, name):
    mutation = build_mutation("createContext", context=library.build_context(name=name))

    assert push(client, mutation)["status"] == "invalid"


def test_chat_past_its_byte_limit_is_invalid(client):
    turns = library.build_turns("é" * (limits.MAX_CHAT_BYTES // 2 + 1))

    error = push(client, library.build_capture(turns=turns))["error"]

    assert f"limit={limits.MAX_CHAT_BYTES}" in error["message"]


def test_adding_tabs_past_the_session_limit_is_invalid(client):
    tab_session = library.create_tab_session(client, tabs=build_numbered_tabs(2_000))
    mutation = build_mutation("addTabs", item_id=tab_session["id"], tabs=[build_tab(URL)])

    assert "limit=2000" in push(client, mutation)["error"]["message"]


def test_favicon_of_4_kilobytes_is_stored(client):
    favicon = "data:image/png;base64," + "A" * 5_464

    tab_session = library.create_item(client, build_favicon_session(favicon))

    assert tab_session["tabs"][0]["faviconDataUrl"] == favicon


@pytest.mark.parametrize(
    "favicon",
    ["data:image/png;base64," + "A" * 6_000, "https://example.com/favicon.ico"],
    ids=["oversized", "remote"],
)
def test_favicon_that_is_not_a_small_inline_image_is_invalid(client, favicon):
    mutation = build_mutation("createItem", item=build_favicon_session(favicon))

    assert "faviconDataUrl" in push(client, mutation)["error"]["message"]


def test_captured_titles_are_cut_to_200_code_points(client):
    title = "🦓" * 300

    titles = [
        library.capture_chat(client, title=title)["title"],
        library.create_bookmark(client, title=title)["title"],
        library.create_tab_session(client, tabs=[build_tab(URL, title=title)])["tabs"][0]["title"],
    ]

    assert titles == ["🦓" * 200] * 3


@pytest.mark.parametrize(
    "url",
    ["javascript:alert(1)", "file:///notes", "example.com", "https://", "https://name@/", ""],
)
def test_url_that_is_not_a_web_address_is_invalid(client, url):
    mutation = build_mutation("createItem", item=library.build_bookmark(url))

    assert push(client, mutation)["status"] == "invalid"


@pytest.mark.parametrize(
    ("url", "expected_url"),
    [
        ("https://name:p@ss@example.com/a", "https://example.com/a"),
        ("https://example.com/@name?to=a@b#c@d", "https://example.com/@name?to=a@b#c@d"),
    ],
)
def test_only_credentials_are_removed_from_urls(client, url, expected_url):
    bookmark = library.create_bookmark(client, url=url)

    assert (bookmark["url"], bookmark["normUrl"]) == (expected_url, expected_url)


@pytest.mark.parametrize("created_at", ["2025-01-01T00:00:00", "0001-01-01T00:00:00+14:00", "soon"])
def test_time_that_names_no_instant_is_invalid(client, created_at):
    mutation = build_mutation("createItem", item=library.build_note(created_at=created_at))

    assert push(client, mutation)["status"] == "invalid"


def test_edit_can_start_from_text_that_was_past_the_limit(client):
    note = library.create_note(client)

    result = push(client, library.build_update(note | {"body": "." * 60_000}, body="shortened"))

    assert result["record"]["body"] == "shortened"


def test_push_of_more_than_200_mutations_is_refused(client):
    mutations = [build_mutation("updateAccount", changes={}) for _ in range(201)]

    response = post_push(client, *mutations)

    assert response.status_code == 422
    assert "200" in response.json()["message"]


def test_brackets_and_quotes_inside_text_do_not_count_as_json_tokens(client):
    body = '{["\\,' * 10_000
    mutations = [build_mutation("createItem", item=library.build_note(body=body))] * 30

    assert post_push(client, *mutations).status_code == 200


def test_push_without_a_valid_token_is_refused_before_its_body_is_parsed(anonymous_client):
    headers = {"Authorization": "Bearer invalid", "Content-Type": "application/json"}

    assert anonymous_client.post("/sync/push", content="{", headers=headers).status_code == 401


def test_push_whose_results_repeat_a_large_new_item_is_refused_and_stores_nothing(client):
    capture = library.build_capture(turns=library.build_turns("." * 100_000))

    response = post_push(client, *[capture] * 50, *[library.build_update(capture["item"])] * 150)

    assert response.status_code == 413
    assert library.pull_items(client) == []


def test_push_of_more_than_10_megabytes_is_refused(client):
    assert post_push(client, "." * limits.MAX_PUSH_BYTES).status_code == 413
