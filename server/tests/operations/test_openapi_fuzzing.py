"""Schemathesis sends valid and invalid requests, derived from the OpenAPI document.

FUZZ_EXAMPLE_COUNT raises the number of requests for each route.
"""

import os

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error

from carrel.app import create_api, create_app
from tests.support import library
from tests.support.live_server import serve_app

# The coverage phase enumerates every boundary of the mutation union, which takes minutes.
CONFIG = schemathesis.Config.from_dict({"phases": {"coverage": {"enabled": False}}})
SCHEMA = schemathesis.openapi.from_dict(create_api().openapi(), config=CONFIG)


@pytest.fixture
def api_url(settings, services):
    settings.sign_in_requests_per_ip_per_hour = settings.requests_per_user_per_minute = 1_000_000
    with serve_app(create_app(settings, services)) as url:
        yield url


@pytest.fixture
def auth_header(client):
    library.update_account(client, ai_consent=True)
    library.create_note(client, body="Vendor shortlist: Contoso")
    return {"Authorization": client.headers["Authorization"]}


# The event stream never ends.
@SCHEMA.exclude(path="/sync/events").parametrize()
@hypothesis.settings(
    max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", "10")),
    derandomize=True,
    database=None,
    deadline=None,
    phases=[hypothesis.Phase.generate],
    suppress_health_check=list(hypothesis.HealthCheck),
)
def test_generated_request_gives_no_server_error(case, api_url, auth_header):
    case.call_and_validate(base_url=api_url, headers=auth_header, checks=[not_a_server_error])
