from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from carrel.database import Base


class SpentTransaction(Base):
    """A store transaction that was granted. It outlives its account, so that it counts once."""

    __tablename__ = "spent_transactions"

    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
