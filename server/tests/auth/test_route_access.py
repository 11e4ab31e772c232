"""Walks the OpenAPI document, so that a new route cannot skip these checks."""

import re
from dataclasses import dataclass
from uuid import uuid4

import pytest

from carrel.app import create_api
from dev.server.demo.audio import generate_wav
from tests.support import library
from tests.support.ask import ask_question, build_ask_body
from tests.support.sign_in import get_error

PUBLIC_ROUTES = {
    "GET /health",
    "GET /auth/link",
    "POST /auth/apple",
    "POST /auth/email",
    "POST /auth/email/verify",
    "POST /auth/pair",
}
EXTENSION_ROUTES = {"GET /account", "GET /sync/pull", "POST /sync/push"}
AUTHENTICATED_ROUTES = {
    f"{method.upper()} {path}"
    for path, operations in create_api().openapi()["paths"].items()
    for method in operations
} - PUBLIC_ROUTES
# Its stream never ends and holds no records; tests/sync covers who receives its events.
ENDLESS_ROUTE = "GET /sync/events"

PRIVATE_WORD = "zebrafish"


@dataclass
class OwnerIds:
    context: str
    note: str
    voice_note: str
    ask: str
    auth_session: str


def send_request(client, route, record_id=None, **options):
    method, path = route.split()
    return client.request(method, re.sub("{.*}", record_id or str(uuid4()), path), **options)


def build_upload(transcript):
    return {"file": ("note.wav", generate_wav(transcript), "audio/wav")}


@pytest.fixture
def owner_ids(client):
    library.update_account(client, ai_consent=True)
    context = library.create_context(client, name=PRIVATE_WORD)
    note = library.create_note(client, body=f"Vendor: {PRIVATE_WORD}", context_id=context["id"])
    voice_note = library.create_voice_note(client, transcript=PRIVATE_WORD)
    client.put(f"/media/{voice_note['id']}", files=build_upload("one")).raise_for_status()
    return OwnerIds(
        context=context["id"],
        note=note["id"],
        voice_note=voice_note["id"],
        ask=ask_question(client, "Which vendor?").done["askId"],
        auth_session=client.get("/auth/sessions").json()[0]["id"],
    )


def build_foreign_requests(ids):
    """Return, for each route, the request options that name the owner's records."""
    mutations = [
        library.build_update({"type": "note", "id": ids.note, "body": ""}, body="Changed"),
        library.build_mutation("deleteItem", item_id=ids.note),
        library.build_mutation("purgeItem", item_id=ids.note),
        library.build_mutation("deleteContext", context_id=ids.context),
        library.build_mutation("createItem", item=library.build_note(id=ids.note)),
    ]
    summary = {"askId": ids.ask, "itemId": ids.voice_note, "aiConsent": True}
    return {
        "GET /account": {},
        "DELETE /account": {},
        "GET /account/export": {"params": {"contextId": ids.context}},
        "GET /auth/sessions": {},
        "DELETE /auth/sessions/{id}": {"record_id": ids.auth_session},
        "POST /auth/pairing-codes": {},
        "POST /ask": {"json": build_ask_body("Which vendor?", ask_id=ids.ask, item_ids=[ids.note])},
        "POST /ask/sources": {"json": {"question": "Which vendor?", "itemIds": [ids.note]}},
        "DELETE /ask/{askId}": {"record_id": ids.ask},
        "POST /summarise": {"json": summary},
        "POST /billing/purchases": {"json": {"receipt": f"dev:credits_100:{uuid4()}"}},
        "GET /media/{audioKey}": {"record_id": ids.voice_note},
        "PUT /media/{audioKey}": {"record_id": ids.voice_note, "files": build_upload("two words")},
        "POST /search": {"json": {"query": "vendor"}},
        "GET /sync/pull": {},
        "POST /sync/push": {"json": {"mutations": mutations}},
    }


def read_owner_state(client, ids):
    return library.pull(client), client.get(f"/media/{ids.voice_note}").content


@pytest.mark.parametrize(
    "headers", [{}, {"Authorization": "Bearer invalid"}], ids=["missing", "invalid"]
)
def test_every_authenticated_route_refuses_a_bad_token(anonymous_client, headers):
    errors = {
        route: get_error(send_request(anonymous_client, route, headers=headers))
        for route in AUTHENTICATED_ROUTES
    }

    assert errors == dict.fromkeys(AUTHENTICATED_ROUTES, (401, "unauthorized"))


def test_extension_token_is_forbidden_exactly_outside_its_allowlist(extension_client):
    allowed_routes = {
        route
        for route in AUTHENTICATED_ROUTES
        if send_request(extension_client, route).status_code != 403
    }

    assert allowed_routes == EXTENSION_ROUTES


@pytest.mark.parametrize("route", sorted(AUTHENTICATED_ROUTES - {ENDLESS_ROUTE}))
def test_route_never_returns_or_changes_another_users_record(
    client, other_client, user, owner_ids, route
):
    library.update_account(other_client, ai_consent=True)
    state = read_owner_state(client, owner_ids)

    response = send_request(other_client, route, **build_foreign_requests(owner_ids)[route])

    assert response.status_code in (200, 204, 404)
    assert response.headers.get("Content-Type") not in ("audio/wav", "application/zip")
    for private_value in (PRIVATE_WORD, user.email):
        assert private_value not in response.text
    assert response.status_code == 404 or owner_ids.auth_session not in response.text
    assert read_owner_state(client, owner_ids) == state
