from collections.abc import Sequence

from sqlalchemy.orm import Session

from carrel.accounts.models import User
from carrel.ask.history import remove_citation_snippets
from carrel.library.models import Chat, Item, VoiceNote
from carrel.library.tombstones import add_tombstone, hash_conversation
from carrel.purge.models import PendingAudioRemoval


def purge_items(db_session: Session, *, user: User, items: Sequence[Item]) -> None:
    """Replace items that are in Trash with tombstones. The caller holds the lock on user."""
    remove_citation_snippets(db_session, user=user, item_ids=[item.id for item in items])
    for item in items:
        tombstone = add_tombstone(db_session, user=user, record_id=item.id)
        tombstone.item_type = item.type
        tombstone.context_id = item.context_id
        if isinstance(item, Chat):
            tombstone.conversation_hash = hash_conversation(
                site=item.site, conversation_id=item.conversation_id
            )
        if isinstance(item, VoiceNote):
            db_session.add(PendingAudioRemoval(user_id=user.id, note_id=item.id))
        # Passages are deleted by their foreign key.
        db_session.delete(item)
