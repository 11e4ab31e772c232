"""Notes that keep text which lost to a concurrent edit, or arrived after its item was purged."""

from collections.abc import Mapping
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from carrel.accounts.models import User
from carrel.library.fields import get_server_time
from carrel.library.models import Note
from carrel.limits import MAX_NOTE_BODY_LENGTH
from carrel.search.index import index_item
from carrel.sync.item_writes import insert_item, mark_edited
from carrel.sync.schemas import UpdateItem

# Each item type has at most one of these.
LONG_TEXT_FIELDS = ("body", "note", "description", "transcript")


def save_losing_text(
    db_session: Session,
    *,
    user: User,
    mutation: UpdateItem,
    values: Mapping[str, object],
    context_id: UUID | None,
) -> bool:
    """Keep the long text in values, if any, as a conflict copy. Return whether there was any."""
    field_name = next((name for name in LONG_TEXT_FIELDS if values.get(name)), None)
    if field_name is None:
        return False
    text = str(values[field_name])
    # A transcript can be longer than a note body.
    bodies = [
        text[start : start + MAX_NOTE_BODY_LENGTH]
        for start in range(0, len(text), MAX_NOTE_BODY_LENGTH)
    ]
    # Consecutive edits from one device share a copy: each supersedes the text it started from.
    superseded_copy = db_session.scalar(
        select(Note)
        .where(
            Note.user_id == user.id,
            Note.conflict_of_id == mutation.item_id,
            Note.deleted_at.is_(None),
            Note.body == getattr(mutation.base_values, field_name),
        )
        .limit(1)
    )
    if superseded_copy is not None:
        superseded_copy.body = bodies.pop(0)
        mark_edited(superseded_copy, user=user, edited_at=mutation.updated_at)
        index_item(db_session, item=superseded_copy)
    now = get_server_time()
    for body in bodies:
        copy = Note(
            id=uuid4(),
            title=values.get("title", ""),
            body=body,
            conflict_of_id=mutation.item_id,
            context_id=context_id,
            created_at=now,
            updated_at=now,
        )
        insert_item(db_session, user=user, item=copy)
    return True
