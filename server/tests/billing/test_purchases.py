from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from threading import Event
from uuid import uuid4

import pytest

from carrel.accounts.models import User
from carrel.billing.receipts import InvalidReceiptError
from tests.support.ask import get_credits
from tests.support.sign_in import get_error


def create_receipt(product):
    return f"dev:{product}:{uuid4()}"


def post_receipt(client, receipt):
    return client.post("/billing/purchases", json={"receipt": receipt})


def test_pro_purchase_returns_a_pro_account_with_500_credits(client):
    account = post_receipt(client, create_receipt("pro_monthly")).json()

    assert (account["plan"], account["credits"]["monthlyRemaining"]) == ("pro", 500)


def test_hanging_store_does_not_block_other_routes(client, services):
    is_verifying, may_finish = Event(), Event()

    def verify_receipt(receipt):
        is_verifying.set()
        may_finish.wait(30)
        raise InvalidReceiptError("the store did not answer")

    services.purchase_verifier.verify_receipt = verify_receipt
    with ThreadPoolExecutor(50) as executor:
        futures = [executor.submit(post_receipt, client, "receipt") for _ in range(50)]
        is_verifying.wait(30)
        response = client.get("/account")
        finished_count = sum(future.done() for future in futures)
        may_finish.set()

    assert (response.status_code, finished_count) == (200, 0)


def test_annual_purchase_lasts_a_year(client, user, session_factory):
    post_receipt(client, create_receipt("pro_annual"))

    with session_factory() as db_session:
        remaining_time = db_session.get_one(User, user.id).pro_expires_at - datetime.now(UTC)
    assert timedelta(days=364) < remaining_time <= timedelta(days=366)


def test_credit_pack_adds_100_credits_and_keeps_the_plan(client):
    account = post_receipt(client, create_receipt("credits_100")).json()

    assert (account["plan"], account["credits"]["purchasedRemaining"]) == ("free", 100)


def test_replay_in_the_same_account_succeeds_and_adds_nothing(client):
    receipt = create_receipt("credits_100")
    account = post_receipt(client, receipt).json()

    assert post_receipt(client, receipt).json() == account


def test_replay_in_another_account_is_refused(client, other_client):
    receipt = create_receipt("credits_100")
    post_receipt(client, receipt)

    response = post_receipt(other_client, receipt)

    assert get_error(response) == (409, "receipt_used")
    assert get_credits(other_client)["purchasedRemaining"] == 0


def test_replay_after_account_deletion_is_refused(client, other_client):
    receipt = create_receipt("credits_100")
    post_receipt(client, receipt)
    assert client.delete("/account").status_code == 204

    assert get_error(post_receipt(other_client, receipt)) == (409, "receipt_used")


def test_concurrent_replays_from_two_accounts_grant_once(client, other_client):
    receipt = create_receipt("credits_100")
    clients = [client, other_client]

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(post_receipt, clients * 4, [receipt] * 8))

    assert sorted(get_credits(buyer)["purchasedRemaining"] for buyer in clients) == [0, 100]


@pytest.mark.parametrize("receipt", ["", "dev:pro_monthly:", "dev:pro_forever:1", "store-receipt"])
def test_unverified_receipt_changes_nothing(client, receipt):
    account = client.get("/account").json()

    response = post_receipt(client, receipt)

    assert get_error(response) == (400, "invalid_receipt")
    assert client.get("/account").json() == account
