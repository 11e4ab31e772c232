import io
import wave

import pytest

from dev.server.app import create_dev_app
from dev.server.settings import DevSettings
from tests.support import library
from tests.support.sign_in import build_auth_header, create_address, post_code, post_email


@pytest.fixture
def app(database_url, tmp_path):
    settings = DevSettings(database_url=database_url, media_directory=tmp_path)
    return create_dev_app(settings, is_interactive=False)


def sign_in_with_demo_library(client, email):
    sign_in = client.post("/dev/sign-in", json={"email": email, "withDemoLibrary": True}).json()
    client.headers.update(build_auth_header(sign_in))


def test_demo_library_has_every_item_type_in_three_contexts(anonymous_client):
    sign_in_with_demo_library(anonymous_client, create_address())

    items = library.pull_items(anonymous_client)

    assert {item["type"] for item in items} == {"chat", "session", "bookmark", "note", "voice"}
    assert len({item["contextId"] for item in items}) == 3


def test_seeding_twice_adds_nothing(anonymous_client):
    email = create_address()
    sign_in_with_demo_library(anonymous_client, email)
    items = library.pull_items(anonymous_client)

    sign_in_with_demo_library(anonymous_client, email)

    assert library.pull_items(anonymous_client) == items


def test_demo_voice_note_has_audio_of_its_duration(anonymous_client):
    sign_in_with_demo_library(anonymous_client, create_address())
    note = next(item for item in library.pull_items(anonymous_client) if item["type"] == "voice")

    response = anonymous_client.get(f"/media/{note['audioKey']}")

    with wave.open(io.BytesIO(response.content)) as audio:
        assert round(audio.getnframes() / audio.getframerate()) == note["durationSec"]


def test_newest_code_in_the_mailbox_signs_in(anonymous_client):
    email = create_address()
    post_email(anonymous_client, email)
    request_id = post_email(anonymous_client, email).json()["requestId"]

    mails = anonymous_client.get("/dev/mail", params={"to": email}).json()

    assert post_code(anonymous_client, request_id, mails[0]["code"]).status_code == 200


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://localhost:8081", True),
        ("chrome-extension://abcdefgh", True),
        ("https://example.com", False),
        ("http://localhost.example.com", False),
    ],
)
def test_only_loopback_and_extension_origins_can_read_dev_routes(
    anonymous_client, origin, is_allowed
):
    response = anonymous_client.get("/dev/mail", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed
