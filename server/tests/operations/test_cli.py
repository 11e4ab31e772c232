import json

import pytest

from carrel.cli import main
from tests.support.ask import get_credits


@pytest.fixture(autouse=True)
def set_database_url(monkeypatch, database_url):
    monkeypatch.setenv("DATABASE_URL", database_url)


def test_grant_makes_an_address_pro(client, user):
    main(["grant", user.email.upper(), "--pro-months", "3"])

    assert client.get("/account").json()["plan"] == "pro"


def test_grant_adds_purchased_credits(client, user):
    main(["grant", user.email, "--credits", "250"])

    assert get_credits(client)["purchasedRemaining"] == 250


def test_grant_to_an_unknown_address_fails():
    with pytest.raises(SystemExit, match="No account has email="):
        main(["grant", "nobody@example.com", "--credits", "1"])


def test_grant_refuses_a_negative_count(client, user):
    with pytest.raises(SystemExit):
        main(["grant", user.email, "--credits=-5"])

    assert get_credits(client)["purchasedRemaining"] == 0


def test_write_openapi_needs_no_settings(monkeypatch, tmp_path):
    monkeypatch.delenv("DATABASE_URL")

    main(["write-openapi", str(tmp_path / "openapi.json")])

    assert "/sync/push" in json.loads((tmp_path / "openapi.json").read_text())["paths"]
