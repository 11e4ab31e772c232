import logging
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from carrel.media.store import MediaStore
from carrel.purge.models import PendingAudioRemoval

logger = logging.getLogger(__name__)


def remove_pending_audio(
    db_session: Session, *, media_store: MediaStore, user_id: UUID | None = None
) -> None:
    """Delete the files of user_id, or of all users. A failed removal stays pending."""
    query = select(PendingAudioRemoval).with_for_update(skip_locked=True)
    if user_id is not None:
        query = query.where(PendingAudioRemoval.user_id == user_id)
    for removal in db_session.scalars(query).all():
        try:
            if removal.note_id is None:
                media_store.delete_user(user_id=removal.user_id)
            else:
                media_store.delete(user_id=removal.user_id, note_id=removal.note_id)
        except OSError as error:
            logger.warning("audio removal id=%s failed with errno=%s", removal.id, error.errno)
        else:
            db_session.delete(removal)
