from datetime import datetime
from enum import StrEnum

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from carrel.accounts.models import UserRecord


class AuthScope(StrEnum):
    APP = "app"
    EXTENSION = "extension"


class AuthSession(UserRecord):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    scope: Mapped[AuthScope]
    device_name: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
