import pytest

from tests.support import library
from tests.support.library import build_mutation, build_tabs, push

URL_A, URL_B, URL_C = (f"https://example.com/{name}" for name in "abc")


def get_urls(tab_session):
    return [tab["url"] for tab in tab_session["tabs"]]


def add_tabs(client, tab_session, *urls):
    return push(
        client, build_mutation("addTabs", item_id=tab_session["id"], tabs=build_tabs(*urls))
    )


def back_up_tabs(client, *urls, week_key="2026-W53"):
    return push(client, build_mutation("backUpTabs", week_key=week_key, tabs=build_tabs(*urls)))


@pytest.fixture
def backup_client(client, extension_client, set_pro_days_left):
    set_pro_days_left(30)
    library.update_account(client, weekly_backup=True)
    return extension_client


def test_only_new_urls_are_appended(client):
    tab_session = library.create_tab_session(client, tabs=build_tabs(URL_A, URL_B))

    tabs = add_tabs(client, tab_session, URL_C, URL_A, URL_C)["record"]["tabs"]

    assert [(tab["position"], tab["url"]) for tab in tabs] == [(0, URL_A), (1, URL_B), (2, URL_C)]


def test_removed_tab_returns_to_its_position(client):
    tab_session = library.create_tab_session(client, tabs=build_tabs(URL_A, URL_B, URL_C))
    item_id, removed_tab = tab_session["id"], tab_session["tabs"][1]
    push(client, build_mutation("removeTab", item_id=item_id, url=URL_B))

    result = push(
        client, build_mutation("addTabs", item_id=item_id, tabs=[removed_tab], keeps_positions=True)
    )

    assert result["record"]["tabs"] == tab_session["tabs"]


def test_tabs_that_share_only_a_normalized_url_are_both_kept(client):
    tab_session = library.create_tab_session(client, tabs=build_tabs("https://example.com/aB"))

    result = add_tabs(client, tab_session, "https://example.com/Ab")

    assert len(result["record"]["tabs"]) == 2


def test_adding_tabs_that_are_all_stored_counts_as_applied(client):
    tab_session = library.create_tab_session(client, tabs=build_tabs(URL_A))

    result = add_tabs(client, tab_session, URL_A)

    assert (result["status"], result["record"]) == ("applied", tab_session)


def test_removing_a_tab_keeps_one_added_meanwhile(client):
    tab_session = library.create_tab_session(client, tabs=build_tabs(URL_A, URL_B))
    add_tabs(client, tab_session, URL_C)

    result = push(client, build_mutation("removeTab", item_id=tab_session["id"], url=URL_A))

    assert get_urls(result["record"]) == [URL_B, URL_C]


@pytest.mark.parametrize("remove_item", [library.delete_item, library.purge_item])
def test_tabs_added_to_a_deleted_session_become_a_new_one_in_its_context(client, remove_item):
    context = library.create_context(client)
    tab_session = library.create_tab_session(
        client, tabs=build_tabs(URL_A), context_id=context["id"]
    )
    remove_item(client, tab_session)

    add_tabs(client, tab_session, URL_B)

    (live_session,) = [item for item in library.pull_items(client) if not item["deletedAt"]]
    assert (get_urls(live_session), live_session["contextId"]) == ([URL_B], context["id"])


def test_adding_tabs_to_a_note_is_invalid(client):
    assert add_tabs(client, library.create_note(client), URL_A)["status"] == "invalid"


def test_backups_of_one_week_share_a_session(backup_client):
    back_up_tabs(backup_client, URL_A)

    back_up_tabs(backup_client, URL_A, URL_B)

    assert [get_urls(item) for item in library.pull_items(backup_client)] == [[URL_A, URL_B]]


def test_each_week_has_its_own_backup(backup_client):
    back_up_tabs(backup_client, URL_A, week_key="2026-W53")

    back_up_tabs(backup_client, URL_A, week_key="2027-W01")

    week_keys = [item["weekKey"] for item in library.pull_items(backup_client)]
    assert week_keys == ["2026-W53", "2027-W01"]


def test_backup_leaves_a_deleted_session_in_trash(client, backup_client):
    library.delete_item(client, back_up_tabs(backup_client, URL_A)["record"])

    backup = back_up_tabs(backup_client, URL_B)["record"]

    assert (get_urls(backup), backup["deletedAt"]) == ([URL_B], None)


def test_backup_without_tabs_creates_no_session(backup_client):
    back_up_tabs(backup_client)

    assert library.pull_items(backup_client) == []


def test_backup_is_ignored_with_the_toggle_off(client, backup_client):
    library.update_account(client, weekly_backup=False)

    result = back_up_tabs(backup_client, URL_A)

    assert (result["status"], library.pull_items(client)) == ("ignored", [])


def test_backup_is_ignored_after_pro_lapses(backup_client, set_pro_days_left):
    set_pro_days_left(-1)

    assert back_up_tabs(backup_client, URL_A)["status"] == "ignored"
