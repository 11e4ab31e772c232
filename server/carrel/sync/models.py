from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped

from carrel.accounts.models import UserRecord


class MutationStatus(StrEnum):
    APPLIED = "applied"
    CONFLICT = "conflict"
    IGNORED = "ignored"
    LIMIT_EXCEEDED = "limitExceeded"
    INVALID = "invalid"


class IdempotencyRecord(UserRecord):
    """The outcome of the mutation with this id.

    It never expires: a device may retry after any time offline, and a replayed edit could bring
    back purged text or withdrawn consent.
    """

    __tablename__ = "idempotency_records"

    status: Mapped[MutationStatus]
    record_id: Mapped[UUID | None]
