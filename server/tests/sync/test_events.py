"""TestClient buffers a response, so streams come from a second app on a real socket.

The two apps share only the database, like two replicas.
"""

from contextlib import ExitStack

import httpx2
import pytest
from sqlalchemy import text

from carrel.app import create_app
from carrel.database import POOL_SIZE
from tests.support import library
from tests.support.live_server import serve_app

LISTENERS = "pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'"


@pytest.fixture
def replica_url(settings, services):
    with serve_app(create_app(settings, services)) as url:
        yield url


@pytest.fixture
def open_stream(replica_url):
    """Return a function that connects a client, and returns an iterator of its event names."""
    with ExitStack() as exit_stack:
        http_client = exit_stack.enter_context(httpx2.Client(base_url=replica_url, timeout=30))

        def open_for(client):
            headers = {"Authorization": client.headers["Authorization"]}
            response = exit_stack.enter_context(
                http_client.stream("GET", "/sync/events", headers=headers)
            )
            lines = response.iter_lines()
            return (line.removeprefix("event: ") for line in lines if line.startswith("event: "))

        yield open_for


@pytest.fixture
def events(client, open_stream):
    """A stream past its two initial events: one on connecting, and one when LISTEN starts."""
    event_names = open_stream(client)
    assert [next(event_names), next(event_names)] == ["changed", "changed"]
    return event_names


def test_push_to_one_replica_reaches_a_stream_on_another(client, events):
    library.create_note(client)

    assert next(events) == "changed"


def test_account_setting_reaches_the_stream(client, events):
    library.update_account(client, chat_full_text_sync=False)

    assert next(events) == "changed"


def test_stream_ends_when_its_token_is_revoked(client, events):
    client.delete("/auth/sessions/current")

    assert list(events) == ["changed"]


def test_stream_ends_when_the_account_is_deleted(client, events):
    client.delete("/account")

    assert list(events) == ["changed"]


def test_push_of_another_user_sends_no_event(client, other_client, events, open_stream):
    other_events = open_stream(other_client)
    next(other_events)

    library.create_note(other_client)

    next(other_events)
    client.delete("/account")
    assert list(events) == ["changed"]


def test_stream_resumes_after_the_database_drops_the_listener(client, events, session_factory):
    with session_factory() as db_session:
        db_session.execute(text(f"SELECT pg_terminate_backend(pid) FROM {LISTENERS}"))
    reconnection_event = next(events)

    library.create_note(client)

    assert [reconnection_event, next(events)] == ["changed", "changed"]


def test_streams_share_one_listener(client, events, open_stream, session_factory):
    for _ in range(3):
        next(open_stream(client))

    with session_factory() as db_session:
        assert db_session.scalar(text(f"SELECT count(*) FROM {LISTENERS}")) == 1


def test_more_streams_than_pooled_connections_leave_the_api_responsive(
    client, open_stream, replica_url
):
    streams = [open_stream(client) for _ in range(POOL_SIZE + 5)]

    response = httpx2.get(f"{replica_url}/health")

    assert (response.status_code, {next(stream) for stream in streams}) == (200, {"changed"})


def test_extension_cannot_open_a_stream(extension_client):
    assert extension_client.get("/sync/events").status_code == 403
