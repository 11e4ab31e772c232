"""Holds a credit while the model writes."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from carrel.accounts.credits import NoCreditsError, count_credits
from carrel.accounts.models import User
from carrel.ask.models import CreditReservation
from carrel.errors import CarrelError

# Longer than any generation, so only a reservation whose process died expires.
RESERVATION_LIFETIME = timedelta(minutes=4)


class AnswerInProgressError(CarrelError):
    status_code = 409
    code = "answer_in_progress"


def reserve_credit(db_session: Session, *, user: User, ask_id: UUID) -> CreditReservation:
    """Reserve one of user's unreserved credits. The caller holds the lock on user."""
    now = datetime.now(UTC)
    db_session.execute(
        delete(CreditReservation).where(
            CreditReservation.user_id == user.id, CreditReservation.expires_at <= now
        )
    )
    reserved_ids = db_session.scalars(
        select(CreditReservation.id).where(CreditReservation.user_id == user.id)
    ).all()
    if ask_id in reserved_ids:
        raise AnswerInProgressError(f"askId={ask_id} is being answered")
    if count_credits(user) <= len(reserved_ids):
        raise NoCreditsError(f"No credit is available; reserved_count={len(reserved_ids)}")
    reservation = CreditReservation(
        user_id=user.id, id=ask_id, expires_at=now + RESERVATION_LIFETIME
    )
    db_session.add(reservation)
    return reservation


def release_reservation(db_session: Session, *, reservation: CreditReservation) -> bool:
    """Delete reservation. Return False if it expired and a later request removed it."""
    released_id = db_session.scalar(
        delete(CreditReservation)
        .where(
            CreditReservation.user_id == reservation.user_id,
            CreditReservation.id == reservation.id,
            # A retry of the same askId has a later expiry, and keeps its own reservation.
            CreditReservation.expires_at == reservation.expires_at,
        )
        .returning(CreditReservation.id)
    )
    return released_id is not None
