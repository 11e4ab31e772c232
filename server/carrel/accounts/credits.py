"""Plan and credit rules. Functions that change a user require the lock from lock_user."""

from calendar import monthrange
from datetime import UTC, datetime
from itertools import count

from carrel.accounts.models import Plan, User
from carrel.accounts.schemas import CreditBalance
from carrel.errors import CarrelError

MONTHLY_CREDITS = {Plan.FREE: 20, Plan.PRO: 500}


class NoCreditsError(CarrelError):
    status_code = 402
    code = "no_credits"


def add_months(start: datetime, month_count: int) -> datetime:
    """Return start plus month_count months. A day past the month's end becomes its last day."""
    year, month_index = divmod(start.year * 12 + start.month - 1 + month_count, 12)
    _, last_day = monthrange(year, month_index + 1)
    return start.replace(year=year, month=month_index + 1, day=min(start.day, last_day))


def get_next_reset(user: User, *, now: datetime) -> datetime:
    # Counting from the anchor keeps 31 January's periods on the 31st after February.
    resets = (add_months(user.credits_anchor_at, month_count) for month_count in count(1))
    return next(reset for reset in resets if reset > now)


def get_credit_balance(user: User, *, now: datetime | None = None) -> CreditBalance:
    """Return the balance with a due reset or a lapse applied, without changing user."""
    now = now or datetime.now(UTC)
    allowance = MONTHLY_CREDITS[user.get_plan(now)]
    is_reset_due = now >= user.credits_reset_at
    return CreditBalance(
        monthly_remaining=allowance if is_reset_due else min(user.monthly_credits, allowance),
        purchased_remaining=user.purchased_credits,
        resets_at=get_next_reset(user, now=now) if is_reset_due else user.credits_reset_at,
    )


def count_credits(user: User) -> int:
    """Return monthly plus purchased credits. Reservations are not subtracted."""
    balance = get_credit_balance(user)
    return balance.monthly_remaining + balance.purchased_remaining


def start_credit_period(user: User, *, now: datetime) -> None:
    plan = user.get_plan(now)
    user.monthly_credits = MONTHLY_CREDITS[plan]
    user.credits_plan = plan
    user.credits_reset_at = get_next_reset(user, now=now)


def apply_due_reset(user: User, *, now: datetime) -> None:
    if now >= user.credits_reset_at:
        start_credit_period(user, now=now)


def take_credit(user: User, *, now: datetime | None = None) -> None:
    """Take one monthly credit, or else one purchased credit, or else raise NoCreditsError."""
    now = now or datetime.now(UTC)
    apply_due_reset(user, now=now)
    monthly_remaining = get_credit_balance(user, now=now).monthly_remaining
    if monthly_remaining > 0:
        user.monthly_credits = monthly_remaining - 1
    elif user.purchased_credits > 0:
        user.purchased_credits -= 1
    else:
        raise NoCreditsError(f"user_id={user.id} has no credits")


def add_months_from_anchor(start: datetime, month_count: int, *, anchor: datetime) -> datetime:
    """Like add_months, but a start that ends a period of anchor returns to the anchor's day."""
    elapsed_month_count = (start.year - anchor.year) * 12 + start.month - anchor.month
    if add_months(anchor, elapsed_month_count) == start:
        return add_months(anchor, elapsed_month_count + month_count)
    return add_months(start, month_count)


def extend_pro(user: User, *, month_count: int, now: datetime | None = None) -> None:
    """Add month_count months of Pro, after any Pro time that user has left.

    An upgrade starts a credit period with the Pro allowance, unless the current period already
    had that allowance.
    """
    now = now or datetime.now(UTC)
    apply_due_reset(user, now=now)
    user.pro_expires_at = add_months_from_anchor(
        max(user.pro_expires_at or now, now), month_count, anchor=user.credits_anchor_at
    )
    if user.credits_plan is Plan.FREE:
        user.credits_anchor_at = now
        start_credit_period(user, now=now)
