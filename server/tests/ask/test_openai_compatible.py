"""The provider client, against a loopback server that speaks the wire format."""

import asyncio
import json
import threading
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import openai
import pytest

from carrel.ask.language_model import (
    LanguageModelBusyError,
    LanguageModelError,
    LanguageModelTimeoutError,
    Message,
)
from carrel.ask.openai_compatible import OpenAiCompatibleModel, create_language_model
from carrel.settings import Settings

DONE = "data: [DONE]\n\n"


def format_event(payload):
    return f"data: {json.dumps(payload)}\n\n"


def format_chunk(*, finish_reason=None, **delta):
    return format_event({"choices": [{"index": 0, "delta": delta, "finish_reason": finish_reason}]})


STOP = format_chunk(finish_reason="stop")


class ProviderHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        self.server.requests.append({"path": self.path, "headers": self.headers, "body": body})
        responses = self.server.responses
        status_code, text = responses.pop(0) if len(responses) > 1 else responses[0]
        self.send_response(status_code)
        is_stream = status_code == 200
        self.send_header("Content-Type", "text/event-stream" if is_stream else "application/json")
        self.send_header("retry-after-ms", "1")
        self.end_headers()
        self.wfile.write(text.encode())
        self.server.may_close.wait()

    def log_message(self, *arguments):
        pass


@pytest.fixture
def provider():
    with ThreadingHTTPServer(("127.0.0.1", 0), ProviderHandler) as server:
        server.requests = []
        server.may_close = threading.Event()
        server.may_close.set()
        server.base_url = f"http://127.0.0.1:{server.server_port}/v1"
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.may_close.set()
        server.shutdown()


def create_settings(**values):
    return Settings.model_construct(**values)


@pytest.fixture
def model(provider):
    return create_language_model(create_settings(llm_base_url=provider.base_url, llm_model="small"))


def read_answer(model):
    async def join_tokens():
        return "".join([token async for token in model.stream_answer([Message("user", "Fee?")])])

    return asyncio.run(join_tokens())


def test_no_client_exists_without_a_base_url():
    assert create_language_model(create_settings(llm_model="small")) is None


def test_base_url_without_a_model_name_is_refused(provider):
    with pytest.raises(ValueError, match="LLM_MODEL"):
        create_language_model(create_settings(llm_base_url=provider.base_url))


def test_request_holds_only_the_model_name_and_the_messages(provider, model):
    provider.responses = [(200, STOP + DONE)]

    read_answer(model)

    [request] = provider.requests
    assert request["path"] == "/v1/chat/completions"
    assert request["body"] == {
        "model": "small",
        "messages": [{"role": "user", "content": "Fee?"}],
        "stream": True,
    }


def test_answer_omits_reasoning_comments_and_empty_choices(provider, model):
    events = [
        format_chunk(role="assistant", content=None),
        format_chunk(reasoning="Let me think"),
        format_chunk(reasoning_content="Still thinking"),
        ": keep-alive\n\n",
        format_chunk(content="The fee"),
        format_chunk(content=" is 1,200."),
        STOP,
        format_event({"choices": [], "usage": {"total_tokens": 9}}),
        DONE,
    ]
    provider.responses = [(200, "".join(events))]

    assert read_answer(model) == "The fee is 1,200."


@pytest.mark.parametrize(
    "ending",
    [
        pytest.param("", id="stream just ends"),
        pytest.param(DONE, id="DONE without a finish_reason"),
        pytest.param(format_event({"error": {"code": 500}}) + DONE, id="error under HTTP 200"),
        pytest.param(STOP + format_event({"error": {"code": 500}}), id="error after stop"),
        pytest.param(format_chunk(finish_reason="length") + DONE, id="cut off by length"),
        pytest.param(format_chunk(finish_reason="content_filter") + DONE, id="filtered"),
        pytest.param(format_chunk(finish_reason="abort") + DONE, id="aborted"),
        pytest.param('data: {"choi\n\n', id="malformed JSON"),
    ],
)
def test_incomplete_stream_fails(provider, model, ending):
    provider.responses = [(200, format_chunk(content="The fee") + ending)]

    with pytest.raises(LanguageModelError):
        read_answer(model)


def test_rate_limited_request_is_retried(provider, model):
    provider.responses = [(429, "{}"), (200, format_chunk(content="1,200") + STOP + DONE)]

    assert read_answer(model) == "1,200"


def test_lasting_rate_limit_is_reported_as_busy(provider, model):
    provider.responses = [(429, "{}")]

    with pytest.raises(LanguageModelBusyError):
        read_answer(model)


def test_error_omits_the_providers_message(provider, model):
    provider.responses = [(400, json.dumps({"error": {"message": "Too long: private text"}}))]

    with pytest.raises(LanguageModelError, match=r"^The provider answered status_code=400$"):
        read_answer(model)


def test_silent_stream_times_out(provider):
    provider.responses = [(200, format_chunk(content="The fee"))]
    provider.may_close.clear()
    client = openai.AsyncOpenAI(
        base_url=provider.base_url, api_key="key", timeout=0.1, max_retries=0
    )

    with pytest.raises(LanguageModelTimeoutError):
        read_answer(OpenAiCompatibleModel(client, model_name="small"))
