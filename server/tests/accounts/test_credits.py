from datetime import UTC, datetime

import pytest

from carrel.accounts.credits import (
    NoCreditsError,
    extend_pro,
    get_credit_balance,
    start_credit_period,
    take_credit,
)
from carrel.accounts.models import Plan, User


def parse_date(text):
    return datetime.fromisoformat(text).replace(tzinfo=UTC)


def build_user(created_on="2027-01-10", **values):
    user = User(credits_anchor_at=parse_date(created_on), purchased_credits=0)
    start_credit_period(user, now=parse_date(created_on))
    for name, value in values.items():
        setattr(user, name, value)
    return user


def get_balance(user, date):
    return get_credit_balance(user, now=parse_date(date))


def buy_pro(user, date, month_count=1):
    extend_pro(user, month_count=month_count, now=parse_date(date))


def test_new_account_is_free_with_20_credits(client):
    account = client.get("/account").json()

    assert account["plan"] == "free"
    assert account["credits"]["monthlyRemaining"] == 20
    assert account["credits"]["purchasedRemaining"] == 0


def test_new_account_has_ai_consent_and_weekly_backup_off(client):
    account = client.get("/account").json()

    assert (account["aiConsent"], account["weeklyBackup"]) == (False, False)


def test_monthly_credits_are_taken_before_purchased_credits():
    user = build_user(monthly_credits=1, purchased_credits=5)

    take_credit(user, now=parse_date("2027-01-11"))

    assert (user.monthly_credits, user.purchased_credits) == (0, 5)


def test_purchased_credit_is_taken_when_no_monthly_credit_remains():
    user = build_user(monthly_credits=0, purchased_credits=5)

    take_credit(user, now=parse_date("2027-01-11"))

    assert (user.monthly_credits, user.purchased_credits) == (0, 4)


def test_empty_balance_raises_no_credits():
    with pytest.raises(NoCreditsError):
        take_credit(build_user(monthly_credits=0), now=parse_date("2027-01-11"))


def test_unused_monthly_credits_do_not_roll_over():
    user = build_user(monthly_credits=15)

    assert get_balance(user, "2027-02-10").monthly_remaining == 20


def test_first_use_after_the_reset_time_starts_one_new_period():
    user = build_user(monthly_credits=0)

    take_credit(user, now=parse_date("2027-05-11"))
    take_credit(user, now=parse_date("2027-05-12"))

    assert (user.monthly_credits, user.credits_reset_at) == (18, parse_date("2027-06-10"))


@pytest.mark.parametrize(
    ("date", "expected_reset"),
    [
        ("2027-02-01", "2027-02-28"),
        ("2027-02-28", "2027-03-31"),
        ("2027-04-01", "2027-04-30"),
        ("2027-12-31", "2028-01-31"),
        ("2028-02-01", "2028-02-29"),
    ],
)
def test_period_from_31_january_resets_at_each_month_end(date, expected_reset):
    user = build_user("2027-01-31")

    take_credit(user, now=parse_date(date))

    assert get_balance(user, date).resets_at == parse_date(expected_reset)


def test_upgrade_starts_a_period_with_500_credits():
    user = build_user(monthly_credits=3)

    buy_pro(user, "2027-01-20")

    balance = get_balance(user, "2027-01-20")
    assert (balance.monthly_remaining, balance.resets_at) == (500, parse_date("2027-02-20"))


def test_second_upgrade_in_a_period_does_not_refill():
    user = build_user()
    buy_pro(user, "2027-01-20")
    user.monthly_credits = 7
    user.pro_expires_at = parse_date("2027-01-21")

    buy_pro(user, "2027-01-22")

    assert get_balance(user, "2027-01-22").monthly_remaining == 7


def test_early_renewal_adds_to_the_remaining_time():
    user = build_user()
    buy_pro(user, "2027-01-20")

    buy_pro(user, "2027-02-19")

    assert user.pro_expires_at == parse_date("2027-03-20")


def test_pro_from_31_january_that_is_renewed_in_february_lasts_until_31_march():
    user = build_user()
    buy_pro(user, "2027-01-31")

    buy_pro(user, "2027-02-27")

    assert user.pro_expires_at == parse_date("2027-03-31")


def test_annual_plan_resets_to_500_each_month():
    user = build_user()
    buy_pro(user, "2027-01-20", month_count=12)
    user.monthly_credits = 7

    assert get_balance(user, "2027-02-20").monthly_remaining == 500


def test_lapse_returns_to_the_free_allowance_and_keeps_purchased_credits():
    user = build_user(purchased_credits=100)
    buy_pro(user, "2027-01-20")

    balance = get_balance(user, "2027-02-20")

    assert user.get_plan(parse_date("2027-02-20")) is Plan.FREE
    assert (balance.monthly_remaining, balance.purchased_remaining) == (20, 100)


def test_lapse_inside_a_period_caps_monthly_credits():
    user = build_user()
    buy_pro(user, "2027-01-20")
    user.pro_expires_at = parse_date("2027-01-25")

    take_credit(user, now=parse_date("2027-01-26"))

    assert get_balance(user, "2027-01-26").monthly_remaining == 19


def test_renewal_after_a_lapse_gives_500_credits_again():
    user = build_user()
    buy_pro(user, "2027-01-20")
    take_credit(user, now=parse_date("2027-02-21"))

    buy_pro(user, "2027-02-22")

    assert get_balance(user, "2027-02-22").monthly_remaining == 500
