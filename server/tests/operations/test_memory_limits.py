"""Oversized input against the production entry, in a process whose memory is capped."""

import json
import re
import resource
import sys
from concurrent.futures import ThreadPoolExecutor
from itertools import chain, repeat
from pathlib import Path
from random import Random

import httpx2
import pytest

from carrel import limits
from tests.support import library
from tests.support.ask import build_ask_body
from tests.support.sign_in import build_auth_header, create_address, sign_in_by_email

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="uses prlimit and /proc")

MEBIBYTE = 1024 * 1024
# RLIMIT_DATA also counts the untouched part of each thread's stack.
MEMORY_CAP_BYTES = 1024 * MEBIBYTE
MAX_MEMORY_GROWTH_BYTES = 250 * MEBIBYTE
CONCURRENT_REQUEST_COUNT = 24
URL = "https://example.com/"
HUGE_TEXT = "x" * (9 * MEBIBYTE)


def read_memory_bytes(process_id, field_name):
    status = Path(f"/proc/{process_id}/status").read_text()
    return int(re.search(rf"{field_name}:\s+(\d+) kB", status)[1]) * 1024


@pytest.fixture(scope="module")
def api(run_production_api):
    with run_production_api() as api:
        resource.prlimit(api.process.pid, resource.RLIMIT_DATA, (MEMORY_CAP_BYTES,) * 2)
        yield api


@pytest.fixture(scope="module")
def client(api, inbox):
    with httpx2.Client(base_url=api.url, timeout=120, trust_env=False) as client:
        client.headers.update(build_auth_header(sign_in_by_email(client, inbox, create_address())))
        client.headers["Content-Type"] = "application/json"
        yield client


@pytest.fixture(autouse=True)
def assert_bounded_memory(api, client):
    process_id = api.process.pid
    # 5 resets the peak, VmHWM, to the current resident size.
    Path(f"/proc/{process_id}/clear_refs").write_text("5")
    initial_bytes = read_memory_bytes(process_id, "VmRSS")
    yield
    assert read_memory_bytes(process_id, "VmHWM") - initial_bytes < MAX_MEMORY_GROWTH_BYTES


def build_creation(item):
    return library.build_mutation("createItem", item=item)


def build_tab_creation(tabs):
    return build_creation(library.build_tab_session(tabs=tabs))


def build_repeated_body(element, *, template='{"mutations":[%s]}', byte_count):
    element_count = (byte_count - len(template)) // (len(element) + 1)
    return (template % ",".join(repeat(element, element_count))).encode()


def post_concurrently(client, path, body):
    with ThreadPoolExecutor(CONCURRENT_REQUEST_COUNT) as executor:
        bodies = repeat(body, CONCURRENT_REQUEST_COUNT)
        return list(executor.map(lambda content: client.post(path, content=content), bodies))


OVERSIZED_MUTATIONS = {
    "title": build_creation(library.build_note(title=HUGE_TEXT)),
    "note_body": build_creation(library.build_note(body=HUGE_TEXT)),
    "session_note": build_creation(library.build_tab_session(note=HUGE_TEXT)),
    "context_name": library.build_mutation(
        "createContext", context=library.build_context(name=HUGE_TEXT)
    ),
    "url": build_creation(library.build_bookmark() | {"url": URL + HUGE_TEXT}),
    "tab_count": build_tab_creation([library.build_tab(URL)] * 20_000),
    "favicon": build_tab_creation(
        [library.build_tab(URL, favicon_data_url=f"data:image/png;base64,{HUGE_TEXT}")]
    ),
    "turn_count": library.build_capture(turns=library.build_turns(*["text"] * 30_000)),
    "chat_bytes": library.build_capture(turns=library.build_turns(HUGE_TEXT)),
    "recording_seconds": build_creation(library.build_voice_note(duration_sec=10**100)),
}


@pytest.mark.parametrize("limit_name", OVERSIZED_MUTATIONS)
def test_mutation_far_past_a_limit_is_invalid(client, limit_name):
    assert library.push(client, OVERSIZED_MUTATIONS[limit_name])["status"] == "invalid"


@pytest.mark.parametrize(("length", "expected_status"), [(30_000, 422), (MEBIBYTE, 413)])
@pytest.mark.parametrize("path", ["/search", "/ask"])
def test_long_query_or_question_is_refused(client, path, length, expected_status):
    text = "x" * length

    response = client.post(path, json=build_ask_body(text, query=text))

    assert response.status_code == expected_status


def test_push_that_declares_no_length_is_refused_at_its_byte_limit(client):
    chunks = repeat(b" " * MEBIBYTE, 2 * limits.MAX_PUSH_BYTES // MEBIBYTE)

    assert client.post("/sync/push", content=chunks).status_code == 413


def test_recording_that_declares_no_length_is_refused_at_its_byte_limit(client):
    note_id = library.create_voice_note(client)["id"]
    part_start = b'--end\r\nContent-Disposition: form-data; name="file"; filename="a.wav"\r\n\r\n'
    chunks = repeat(bytes(MEBIBYTE), limits.MAX_RECORDING_BYTES // MEBIBYTE + 1)

    response = client.put(
        f"/media/{note_id}",
        content=chain([part_start], chunks),
        headers={"Content-Type": "multipart/form-data; boundary=end"},
    )

    assert response.status_code == 413


@pytest.mark.parametrize("element", ["{}", "[[[[]]]]", '"ab"', "1.5"])
def test_push_of_millions_of_small_elements_is_refused(client, element):
    body = build_repeated_body(element, byte_count=limits.MAX_PUSH_BYTES)

    assert client.post("/sync/push", content=body).status_code == 413


def test_deeply_nested_push_is_refused(client):
    assert client.post("/sync/push", content=b"[" * 100_000).status_code == 400


def test_push_in_which_every_turn_is_malformed_is_invalid(client):
    mutations = [library.build_capture(turns=[{}] * limits.MAX_TURN_COUNT)] * 20

    results = library.post_push(client, *mutations).json()["results"]

    assert {result["status"] for result in results} == {"invalid"}


def test_error_about_thousands_of_malformed_elements_is_short(client):
    template = '{"query":"a","types":[%s]}'
    body = build_repeated_body("0", template=template, byte_count=limits.MAX_JSON_BODY_BYTES)

    response = client.post("/search", content=body)

    assert (response.status_code, len(response.content) < 1_000) == (422, True)


def test_small_push_whose_results_would_be_gigabytes_is_refused(client):
    chat = library.capture_chat(client, turns=library.build_turns(" " * limits.MAX_CHAT_BYTES))
    mutations = [library.build_update(chat, title=str(number)) for number in range(200)]

    assert library.post_push(client, *mutations).status_code == 413


def test_chat_of_distinct_short_lines_without_spaces_is_indexed(client):
    random = Random(0)
    characters = [chr(code_point) for code_point in range(0x4E00, 0x5000)]
    lines = ("".join(random.choices(characters, k=40)) for _ in range(20_000))

    result = library.push(
        client, library.build_capture(turns=library.build_turns("\n".join(lines)))
    )

    assert result["status"] == "applied"


def test_concurrent_pushes_at_the_byte_limit_are_all_answered(client):
    body = json.dumps({"mutations": [OVERSIZED_MUTATIONS["note_body"]]}).encode()

    responses = post_concurrently(client, "/sync/push", body)

    assert {response.status_code for response in responses} == {200}
