from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from carrel.accounts.credits import get_credit_balance, start_credit_period
from carrel.accounts.models import DeletedUser, Plan, User
from carrel.accounts.schemas import Account
from carrel.errors import UnauthorizedError


class AccountDeletedError(UnauthorizedError):
    """The only error that makes a client erase its local data."""

    code = "account_deleted"


def normalize_email(email: str) -> str:
    # casefold() would map "ß" to "ss", and so join mailboxes that may have different owners.
    return email.strip().lower()


def create_user(db_session: Session, *, email: str | None) -> User:
    now = datetime.now(UTC)
    user = User(email=email, credits_anchor_at=now)
    start_credit_period(user, now=now)
    db_session.add(user)
    db_session.flush()
    return user


def find_user(db_session: Session, *, email: str) -> User | None:
    return db_session.scalar(select(User).where(User.email == normalize_email(email)))


def lock_identity(db_session: Session, *, identity: str) -> None:
    """Serialise sign-ins with one address or Apple subject, which may have no row to lock yet."""
    db_session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(identity, 0))))


def find_or_create_user(db_session: Session, *, email: str) -> User:
    email = normalize_email(email)
    lock_identity(db_session, identity=email)
    return find_user(db_session, email=email) or create_user(db_session, email=email)


def delete_user(db_session: Session, *, user: User) -> None:
    """Replace user with a tombstone. Rows with a foreign key to it are deleted by cascade."""
    db_session.execute(delete(User).where(User.id == user.id))
    db_session.add(DeletedUser(id=user.id))


def create_missing_user_error(db_session: Session, *, user_id: UUID) -> UnauthorizedError:
    # A row can also be missing after a restore from backup, when clients must keep their data.
    if db_session.get(DeletedUser, user_id) is None:
        return UnauthorizedError(f"user_id={user_id} does not exist")
    return AccountDeletedError(f"user_id={user_id} was deleted")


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
        credits=get_credit_balance(user),
    )
