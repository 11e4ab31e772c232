from datetime import UTC, datetime, timedelta

from sqlalchemy.orm import Session

from carrel.accounts.models import Plan, User
from carrel.accounts.schemas import Account, CreditBalance


def create_user(db_session: Session, *, email: str | None) -> User:
    user = User(
        email=email, monthly_credits=20, credits_reset_at=datetime.now(UTC) + timedelta(days=30)
    )
    db_session.add(user)
    db_session.flush()
    return user


def build_account(user: User) -> Account:
    return Account(
        id=user.id,
        email=user.email,
        plan=user.plan,
        ai_consent=user.ai_consent,
        ai_consent_at=user.ai_consent_at,
        chat_full_text_sync=user.chat_full_text_sync,
        weekly_backup=user.weekly_backup and user.plan is Plan.PRO,
        item_count=user.item_count,
        credits=CreditBalance(
            monthly_remaining=user.monthly_credits,
            purchased_remaining=user.purchased_credits,
            resets_at=user.credits_reset_at,
        ),
    )
