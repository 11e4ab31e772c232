"""The provider client, against a loopback server that speaks the wire format."""

import asyncio
import json
import socket
from select import select

import pytest

from carrel.ask.language_model import (
    LanguageModelBusyError,
    LanguageModelError,
    LanguageModelTimeoutError,
    Message,
)
from carrel.ask.openai_compatible import create_language_model
from carrel.settings import Settings
from tests.support.model_provider import DONE, STOP, format_chunk, format_event, run_model_provider


@pytest.fixture
def provider():
    with run_model_provider() as provider:
        yield provider


def create_settings(**values):
    return Settings.model_construct(**values)


def create_model(base_url, **values):
    return create_language_model(
        create_settings(llm_base_url=base_url, llm_model="small", **values)
    )


@pytest.fixture
def model(provider):
    return create_model(provider.base_url)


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

    with pytest.raises(LanguageModelTimeoutError):
        read_answer(create_model(provider.base_url, llm_timeout_seconds=0.5))


def test_provider_that_never_answers_gets_one_timeout_not_one_per_retry():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}/v1"
        with pytest.raises(LanguageModelTimeoutError):
            read_answer(create_model(base_url, llm_timeout_seconds=0.5))

        assert count_pending_connections(listener) <= 1


def count_pending_connections(listener):
    connection_count = 0
    while select([listener], [], [], 0)[0]:
        listener.accept()[0].close()
        connection_count += 1
    return connection_count
