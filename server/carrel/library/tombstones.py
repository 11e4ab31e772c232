from hashlib import sha256
from uuid import UUID

from sqlalchemy.orm import Session

from carrel.accounts.models import User
from carrel.accounts.versions import allocate_sync_version
from carrel.library.models import ChatSite, Tombstone


def add_tombstone(db_session: Session, *, user: User, record_id: UUID) -> Tombstone:
    """Report record_id in the `purgedIds` of later pulls. The caller holds the lock on user."""
    return db_session.merge(
        Tombstone(user_id=user.id, id=record_id, version=allocate_sync_version(user))
    )


def hash_conversation(*, site: ChatSite, conversation_id: str) -> bytes:
    """Return a value that identifies a purged chat without keeping its address."""
    return sha256(f"{site}:{conversation_id}".encode()).digest()
