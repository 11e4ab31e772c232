from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from carrel.accounts.models import UserRecord
from carrel.database import Base


class AuthScope(StrEnum):
    APP = "app"
    EXTENSION = "extension"


class AuthSession(UserRecord):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    scope: Mapped[AuthScope]
    device_name: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    last_used_at: Mapped[datetime] = mapped_column(server_default=func.now())


class SignInRequest(Base):
    """An emailed code. Only the requesting device knows the id."""

    __tablename__ = "sign_in_requests"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    email: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class PairingCode(Base):
    """A single-use code that signs a browser extension in."""

    __tablename__ = "pairing_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class RateLimitCounter(Base):
    """Requests in one fixed window. Unlogged, so counting never waits for a disk flush."""

    __tablename__ = "rate_limit_counters"
    __table_args__ = {"prefixes": ["UNLOGGED"]}

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]
