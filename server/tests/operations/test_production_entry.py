"""carrel.main in a real uvicorn process, with SMTP and model servers on loopback."""

import json
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from uuid import UUID

import httpx2
import pytest
from sqlalchemy import text

from carrel.accounts.versions import lock_user
from tests.support import library
from tests.support.ask import ask_question, post_ask
from tests.support.model_provider import DONE, STOP, format_chunk, run_model_provider
from tests.support.sign_in import (
    build_auth_header,
    create_address,
    get_error,
    post_email,
    sign_in_by_email,
)
from tests.support.waiting import wait_until

BURST_SIZE = 200
BLOCKED_REQUEST_QUERY = text(
    "SELECT count(*) FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


@pytest.fixture(scope="module")
def provider():
    with run_model_provider() as provider:
        provider.responses = [(200, format_chunk(content="You chose Contoso [1].") + STOP + DONE)]
        yield provider


@pytest.fixture(scope="module")
def model_variables(provider):
    return {"LLM_BASE_URL": provider.base_url, "LLM_MODEL": "small"}


@pytest.fixture(scope="module")
def api(run_production_api, model_variables):
    with run_production_api(**model_variables) as api:
        yield api


def create_http_client(api):
    limits = httpx2.Limits(max_connections=BURST_SIZE)
    return httpx2.Client(base_url=api.url, timeout=120, limits=limits, trust_env=False)


@contextmanager
def sign_in_with_note(api, inbox):
    with create_http_client(api) as client:
        client.headers.update(build_auth_header(sign_in_by_email(client, inbox, create_address())))
        library.update_account(client, ai_consent=True)
        library.create_note(client, body="Vendor shortlist: Contoso")
        yield client


@pytest.fixture
def client(api, inbox):
    with sign_in_with_note(api, inbox) as client:
        yield client


def test_user_signs_in_by_mail_and_gets_a_cited_answer(client):
    stream = ask_question(client, "Which vendors did I shortlist?")

    assert stream.text == "You chose Contoso [1]."
    assert [citation["itemId"] for citation in stream.citations] == [
        library.pull_items(client)[0]["id"]
    ]


def test_dev_routes_do_not_exist(client):
    responses = [
        client.get("/dev/mail"),
        client.get("/dev/model-requests"),
        client.post("/dev/sign-in"),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]


def test_dev_receipt_is_refused(client):
    response = client.post("/billing/purchases", json={"receipt": "dev:pro_monthly:1"})

    assert get_error(response) == (400, "invalid_receipt")


def test_logs_are_json_without_content_addresses_or_tokens(api, client, inbox):
    response = post_ask(client, "Which vendors did I shortlist?")
    wait_until(lambda: response.headers["X-Request-Id"] in api.log_path.read_text())

    log = api.log_path.read_text()

    assert all("level" in json.loads(line) for line in log.splitlines())
    token = client.headers["Authorization"].split()[1]
    for private_value in ("Contoso", "shortlist", inbox.mails[-1].to, token):
        assert private_value not in log


def test_burst_of_200_concurrent_requests_all_succeed(client):
    senders = [
        lambda: client.get("/sync/pull"),
        lambda: client.post("/search", json={"query": "vendor"}),
        lambda: client.get("/account/export"),
        lambda: library.post_push(
            client, library.build_mutation("createItem", item=library.build_note())
        ),
    ]

    with ThreadPoolExecutor(BURST_SIZE) as executor:
        futures = [executor.submit(senders[index % len(senders)]) for index in range(BURST_SIZE)]

    assert [future.result().status_code for future in futures] == [200] * BURST_SIZE


def test_weak_secret_prevents_the_start(run_production_api):
    with run_production_api(JWT_SECRET="secret") as api:
        assert api.process.wait(30) != 0
        assert "JWT_SECRET" in api.log_path.read_text()


def test_untrusted_smtp_certificate_sends_no_mail(run_production_api, inbox):
    email = create_address()

    with run_production_api(SSL_CERT_FILE="") as api, create_http_client(api) as client:
        response = post_email(client, email)

    assert get_error(response) == (503, "mail_unavailable")
    assert email not in [mail.to for mail in inbox.mails]


def test_ask_is_unavailable_without_a_model_address(run_production_api, inbox):
    with run_production_api() as api, sign_in_with_note(api, inbox) as client:
        response = post_ask(client, "Which vendors did I shortlist?")

    assert get_error(response) == (503, "model_not_configured")


def test_sigterm_finishes_a_running_request_and_closes_event_streams(
    run_production_api, inbox, session_factory
):
    with (
        run_production_api() as api,
        sign_in_with_note(api, inbox) as client,
        client.stream("GET", "/sync/events"),
        ThreadPoolExecutor(1) as executor,
    ):
        with session_factory.begin() as db_session:
            lock_user(db_session, user_id=UUID(client.get("/account").json()["id"]))
            blocked_push = executor.submit(
                library.create_note, client, body="Saved during shutdown"
            )
            wait_until(lambda: db_session.scalar(BLOCKED_REQUEST_QUERY))

            api.process.terminate()
            wait_until(lambda: "Shutting down" in api.log_path.read_text())

        assert blocked_push.result()["body"] == "Saved during shutdown"
        api.process.wait(30)
        assert "Application shutdown complete" in api.log_path.read_text()
