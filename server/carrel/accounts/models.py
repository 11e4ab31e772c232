from datetime import UTC, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from carrel.database import Base


class Plan(StrEnum):
    FREE = "free"
    PRO = "pro"


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # Apple accounts may have no address.
    email: Mapped[str | None] = mapped_column(unique=True)
    apple_subject: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    ai_consent: Mapped[bool] = mapped_column(default=False)
    ai_consent_at: Mapped[datetime | None]
    chat_full_text_sync: Mapped[bool] = mapped_column(default=True)
    weekly_backup: Mapped[bool] = mapped_column(default=False)

    item_count: Mapped[int] = mapped_column(default=0)
    sync_version: Mapped[int] = mapped_column(BigInteger, default=0)

    pro_expires_at: Mapped[datetime | None]
    monthly_credits: Mapped[int]
    purchased_credits: Mapped[int] = mapped_column(default=0)
    credits_reset_at: Mapped[datetime]

    @property
    def plan(self) -> Plan:
        is_pro = self.pro_expires_at is not None and self.pro_expires_at > datetime.now(UTC)
        return Plan.PRO if is_pro else Plan.FREE


class UserRecord(Base):
    """A row keyed by (user_id, id), which is deleted with its user."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-2
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
