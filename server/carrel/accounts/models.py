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
    # Credit periods end a whole number of months after this time.
    credits_anchor_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # The plan whose allowance the current credit period received.
    credits_plan: Mapped[Plan] = mapped_column(default=Plan.FREE, server_default=Plan.FREE.value)

    def get_plan(self, now: datetime) -> Plan:
        is_pro = self.pro_expires_at is not None and self.pro_expires_at > now
        return Plan.PRO if is_pro else Plan.FREE

    @property
    def plan(self) -> Plan:
        return self.get_plan(datetime.now(UTC))


class DeletedUser(Base):
    """A content-free tombstone. It tells the user's other devices to erase their copies."""

    __tablename__ = "deleted_users"

    id: Mapped[UUID] = mapped_column(primary_key=True)


class UserRecord(Base):
    """A row keyed by (user_id, id), which is deleted with its user."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-2
    )
    id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
