"""What every route shares: errors, logs, body limits, CORS and outages."""

import json
import logging
import socket
import threading
from concurrent.futures import ThreadPoolExecutor
from io import StringIO

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from carrel.app import create_app
from carrel.database import DbSession
from carrel.limits import MAX_JSON_BODY_BYTES
from carrel.logs import JsonFormatter
from tests.support.sign_in import create_address, get_error, post_email

ORIGIN = "https://app.example.com"
PRIVATE_WORD = "zebrafish"


@pytest.fixture
def settings(settings):
    settings.cors_origins = [ORIGIN]
    return settings


@pytest.fixture
def app(app):
    @app.get("/failure")
    def fail_with_content(db_session: DbSession):
        # PostgreSQL quotes the value in its error message.
        db_session.execute(text("SELECT CAST(:value AS integer)"), {"value": PRIVATE_WORD})

    return app


@pytest.fixture
def log_output(caplog):
    caplog.set_level(logging.INFO, logger="carrel")
    handler = logging.StreamHandler(StringIO())
    handler.setFormatter(JsonFormatter())
    logging.getLogger("carrel").addHandler(handler)
    yield handler.stream
    logging.getLogger("carrel").removeHandler(handler)


def test_health_answers_when_the_database_does(anonymous_client):
    assert anonymous_client.get("/health").status_code == 200


def test_database_outage_gives_503(client, settings, services):
    # A bound socket that does not listen refuses connections.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        settings.database_url = f"postgresql://127.0.0.1:{closed_socket.getsockname()[1]}/carrel"
        with TestClient(create_app(settings, services), headers=client.headers) as replica:
            errors = [get_error(replica.get(path)) for path in ("/health", "/account")]

    assert errors == [(503, "unavailable")] * 2


def test_requests_succeed_after_the_database_drops_its_connections(client, session_factory):
    with session_factory() as db_session:
        db_session.connection()
        client.get("/account")
        db_session.execute(
            text(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
                " WHERE datname = current_database() AND pid <> pg_backend_pid()"
            )
        )

        assert client.get("/account").status_code == 200


def test_database_ends_transactions_that_a_frozen_process_leaves_open(session_factory):
    with session_factory() as db_session:
        assert db_session.scalar(text("SHOW idle_in_transaction_session_timeout")) == "2min"


def test_hanging_mail_server_does_not_block_other_routes(client, mailer):
    is_sending, may_finish = threading.Event(), threading.Event()
    mailer.send = lambda mail: (is_sending.set(), may_finish.wait(30))

    with ThreadPoolExecutor(50) as executor:
        futures = [executor.submit(post_email, client, create_address()) for _ in range(50)]
        is_sending.wait(30)
        response = client.get("/account")
        finished_count = sum(future.done() for future in futures)
        may_finish.set()

    assert (response.status_code, finished_count) == (200, 0)


def test_unexpected_error_gives_a_500_without_details(anonymous_client):
    response = anonymous_client.get("/failure")

    assert get_error(response) == (500, "server_error")
    assert PRIVATE_WORD not in response.text


def test_database_error_is_logged_by_sqlstate_without_its_message(anonymous_client, log_output):
    anonymous_client.get("/failure")

    assert '"sqlstate": "22P02"' in log_output.getvalue()
    assert PRIVATE_WORD not in log_output.getvalue()


def test_request_log_has_ids_and_the_route_template(client, user, log_output):
    response = client.delete(f"/auth/sessions/{PRIVATE_WORD}?query={PRIVATE_WORD}")

    entry = json.loads(log_output.getvalue())
    assert entry["request_id"] == response.headers["X-Request-Id"]
    assert entry["user_id"] == str(user.id)
    assert (entry["route"], entry["status"]) == ("/auth/sessions/{id}", 422)
    assert PRIVATE_WORD not in log_output.getvalue()


def test_unknown_path_gives_an_error_body(anonymous_client):
    assert get_error(anonymous_client.get("/missing")) == (404, "not_found")


def test_responses_are_not_cached(client):
    assert client.get("/account").headers["Cache-Control"] == "no-store"


def test_oversized_body_gives_a_413_that_a_browser_can_read(client):
    body = {"query": "x" * MAX_JSON_BODY_BYTES}

    response = client.post("/search", json=body, headers={"Origin": ORIGIN})

    assert (response.status_code, response.headers["Access-Control-Allow-Origin"]) == (413, ORIGIN)


def test_oversized_body_without_a_content_length_gives_413(client):
    chunks = iter([b" " * MAX_JSON_BODY_BYTES, b"{}"])

    response = client.post("/search", content=chunks, headers={"Content-Type": "application/json"})

    assert response.status_code == 413


def test_500_has_cors_headers(anonymous_client):
    response = anonymous_client.get("/failure", headers={"Origin": ORIGIN})

    assert response.headers["Access-Control-Allow-Origin"] == ORIGIN


def test_unlisted_origin_gets_no_cors_header(client):
    response = client.get("/account", headers={"Origin": "https://other.example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers
