from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from carrel.database import Base


class PendingAudioRemoval(Base):
    """Audio that outlived its database row. It commits with the deletion, so no crash loses it."""

    __tablename__ = "pending_audio_removals"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    # No foreign key: the row outlives a deleted user.
    user_id: Mapped[UUID] = mapped_column(index=True)
    # None stands for all of the user's recordings.
    note_id: Mapped[UUID | None]
