"""Holds a credit while the model writes."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, func, select, text, update
from sqlalchemy.orm import Session

from carrel.accounts.credits import NoCreditsError, count_credits
from carrel.accounts.models import User
from carrel.ask.models import CreditReservation
from carrel.errors import CarrelError

# A running generation renews its reservation, so this is how long a killed process holds a credit.
RESERVATION_LIFETIME = timedelta(seconds=10)
RENEWAL_INTERVAL = RESERVATION_LIFETIME / 4
# The database's clock, on which all replicas agree. now() would precede the wait for the lock.
CURRENT_TIME = func.clock_timestamp()


class AnswerInProgressError(CarrelError):
    status_code = 409
    code = "answer_in_progress"


def reserve_credit(db_session: Session, *, user: User, ask_id: UUID) -> CreditReservation:
    """Reserve one of user's unreserved credits. The caller holds the lock on user.

    The transaction must write nothing else, because its commit does not wait for a disk flush.
    If a database crash loses the reservation, its generation fails without a charge.
    """
    reserved_ids = set(
        db_session.scalars(select(CreditReservation.id).where(CreditReservation.user_id == user.id))
    )
    if reserved_ids:
        reserved_ids -= delete_expired_reservations(db_session, user_id=user.id)
    if ask_id in reserved_ids:
        raise AnswerInProgressError(f"askId={ask_id} is being answered")
    if count_credits(user) <= len(reserved_ids):
        raise NoCreditsError(f"No credit is available; reserved_count={len(reserved_ids)}")
    reservation = CreditReservation(
        user_id=user.id, id=ask_id, expires_at=CURRENT_TIME + RESERVATION_LIFETIME
    )
    db_session.add(reservation)
    db_session.flush()
    db_session.execute(text("SET LOCAL synchronous_commit = off"))
    return reservation


def delete_expired_reservations(db_session: Session, *, user_id: UUID) -> set[UUID]:
    deleted_ids = db_session.scalars(
        delete(CreditReservation)
        .where(CreditReservation.user_id == user_id, CreditReservation.expires_at <= CURRENT_TIME)
        .returning(CreditReservation.id)
    )
    return set(deleted_ids)


def build_reservation_filter(reservation: CreditReservation) -> ColumnElement[bool]:
    return and_(
        CreditReservation.user_id == reservation.user_id,
        CreditReservation.id == reservation.id,
        CreditReservation.attempt_id == reservation.attempt_id,
    )


def renew_reservation(db_session: Session, *, reservation: CreditReservation) -> None:
    db_session.execute(
        update(CreditReservation)
        .where(build_reservation_filter(reservation))
        .values(expires_at=CURRENT_TIME + RESERVATION_LIFETIME)
    )


def release_reservation(db_session: Session, *, reservation: CreditReservation) -> bool:
    """Delete reservation. Return False if it expired and a later request removed it."""
    released_id = db_session.scalar(
        delete(CreditReservation)
        .where(build_reservation_filter(reservation))
        .returning(CreditReservation.id)
    )
    return released_id is not None
