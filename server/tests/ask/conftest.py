from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.ask import post_ask
from tests.support.library import update_account


@pytest.fixture
def client(client):
    update_account(client, ai_consent=True)
    return client


@pytest.fixture
def other_client(other_client):
    update_account(other_client, ai_consent=True)
    return other_client


@pytest.fixture
def executor(client, language_model):
    with ThreadPoolExecutor(max_workers=10) as executor:
        yield executor
        language_model.resume()


@pytest.fixture
def start_held_request(client, language_model, executor):
    """Return a function that sends a request and returns its future once the model is writing."""

    def start_request(*arguments, send=post_ask, **fields):
        language_model.hang_after(token_count=1)
        future = executor.submit(send, client, *arguments, **fields)
        assert language_model.has_paused.wait(timeout=30)
        return future

    return start_request
