from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import text

from carrel.accounts.versions import lock_user
from carrel.auth.models import AuthScope
from carrel.limits import FREE_ITEM_LIMIT
from carrel.sync.push import apply_mutations, parse_mutation
from tests.support import library
from tests.support.library import build_mutation, build_note, push
from tests.support.waiting import wait_until

DEVICE_COUNT = 8
COUNT_BLOCKED_CONNECTIONS = text(
    "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


def push_concurrently(client, mutations):
    with ThreadPoolExecutor(len(mutations)) as executor:
        return list(executor.map(lambda mutation: push(client, mutation), mutations))


def test_eight_concurrent_pushes_at_199_items_leave_exactly_200(client):
    library.create_items(client, [build_note() for _ in range(FREE_ITEM_LIMIT - 1)])

    push_concurrently(
        client, [build_mutation("createItem", item=build_note()) for _ in range(DEVICE_COUNT)]
    )

    assert len(library.pull_items(client)) == FREE_ITEM_LIMIT


def test_concurrent_duplicates_of_one_request_apply_once(client):
    tab_session = library.delete_item(client, library.create_tab_session(client))
    tabs = library.build_tabs("https://example.com")
    mutation = build_mutation("addTabs", item_id=tab_session["id"], tabs=tabs)

    push_concurrently(client, [mutation] * DEVICE_COUNT)

    assert library.pull(client)["account"]["itemCount"] == 1


def test_concurrent_captures_of_one_conversation_make_one_chat(client):
    push_concurrently(
        client, [library.build_capture(conversation_id="shared") for _ in range(DEVICE_COUNT)]
    )

    assert len(library.pull_items(client)) == 1


def test_pull_never_misses_a_late_commit(client, session_factory, user):
    library.create_context(client)
    slow_note, fast_note = build_note(), build_note()
    slow_mutation = parse_mutation(build_mutation("createItem", item=slow_note))

    with ThreadPoolExecutor() as executor, session_factory.begin() as slow_db_session:
        locked_user = lock_user(slow_db_session, user_id=user.id)
        apply_mutations(
            slow_db_session, user=locked_user, scope=AuthScope.APP, mutations=[slow_mutation]
        )
        fast_push = executor.submit(library.create_item, client, fast_note)
        wait_until(lambda: fast_push.done() or slow_db_session.scalar(COUNT_BLOCKED_CONNECTIONS))
        first_page = library.pull(client)
    second_page = library.pull(client, first_page["cursor"])

    assert first_page["items"] + second_page["items"] == [slow_note, fast_note]
