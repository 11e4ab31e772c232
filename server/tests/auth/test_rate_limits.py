import pytest
from fastapi.testclient import TestClient
from sqlalchemy import func, update

from carrel.app import create_app
from carrel.auth.models import RateLimitCounter
from carrel.auth.rate_limits import get_client_network
from tests.support.sign_in import create_address, get_error, post_email


@pytest.fixture
def limited_client(client, settings):
    """A client that has used its whole limit."""
    settings.requests_per_user_per_minute = 1
    assert client.get("/account").status_code == 200
    return client


def test_user_past_the_limit_is_told_when_to_retry(limited_client):
    response = limited_client.get("/account")

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 60


def test_limit_of_one_user_does_not_affect_another(limited_client, other_client):
    assert other_client.get("/account").status_code == 200


def test_limit_holds_across_replicas(limited_client, settings, services):
    with TestClient(create_app(settings, services), headers=limited_client.headers) as replica:
        assert replica.get("/account").status_code == 429


def test_limit_resets_when_the_window_ends(limited_client, session_factory):
    with session_factory.begin() as db_session:
        db_session.execute(update(RateLimitCounter).values(expires_at=func.now()))

    assert limited_client.get("/account").status_code == 200


def test_address_past_the_limit_gets_no_more_mail(anonymous_client, mailer, settings):
    settings.sign_in_mails_per_address_per_hour = 1
    email = create_address()
    post_email(anonymous_client, email)

    response = post_email(anonymous_client, email.upper())

    assert get_error(response) == (429, "rate_limited")
    assert len(mailer.mails) == 1


@pytest.mark.parametrize("path", ["/auth/email", "/auth/email/verify", "/auth/apple", "/auth/pair"])
def test_failed_sign_in_counts_against_the_ip_on_every_route(anonymous_client, settings, path):
    settings.sign_in_requests_per_ip_per_hour = 1
    anonymous_client.post("/auth/pair", json={"code": "UUUUUUUU", "deviceName": "Firefox"})

    assert get_error(anonymous_client.post(path, json={})) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("host", "expected_network"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8::1:2:3:4", "2001:db8::/64"),
    ],
)
def test_client_is_identified_by_its_network(host, expected_network):
    assert get_client_network(host) == expected_network
