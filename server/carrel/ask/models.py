from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Index, Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from carrel.accounts.models import UserRecord


class Preset(StrEnum):
    DRAFT_EMAIL = "draftEmail"
    CLIENT_UPDATE = "clientUpdate"
    SUMMARY = "summary"
    ACTION_PLAN = "actionPlan"


class AskQuery(UserRecord):
    __tablename__ = "ask_queries"
    __table_args__ = (Index(None, "user_id", "version"),)

    question: Mapped[str]
    preset: Mapped[Preset | None]
    context_id: Mapped[UUID | None]
    item_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid))
    previous_ask_id: Mapped[UUID | None]
    answer: Mapped[str]
    citations: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    # Every item whose text reached the model for this answer, through earlier answers too.
    source_item_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    credits_used: Mapped[int]
    created_at: Mapped[datetime]
    version: Mapped[int] = mapped_column(BigInteger)


class CompletedSummary(UserRecord):
    """Records that the askId in `id` was charged. The text is in the voice note."""

    __tablename__ = "completed_summaries"

    item_id: Mapped[UUID]


class CreditReservation(UserRecord):
    """One credit held for the askId in `id` while the model writes."""

    __tablename__ = "credit_reservations"

    # Distinguishes a retry of the askId from an earlier generation that lost its reservation.
    attempt_id: Mapped[UUID] = mapped_column(default=uuid4)
    expires_at: Mapped[datetime]
