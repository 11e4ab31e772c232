"""Creating items, and moving them into and out of Trash."""

from sqlalchemy.orm import Session

from carrel.accounts.models import User
from carrel.library import schemas
from carrel.library.fields import get_server_time
from carrel.library.models import Bookmark, Item, Note, TabSession, UploadState, VoiceNote
from carrel.purge.items import purge_items
from carrel.sync.chats import save_capture
from carrel.sync.item_writes import (
    find_item_or_tombstone,
    insert_item,
    mark_edited,
    require_item_capacity,
    restore_from_trash,
)
from carrel.sync.models import MutationStatus
from carrel.sync.outcomes import Outcome
from carrel.sync.schemas import CreateItem, DeleteItem, PurgeItem, RestoreItem
from carrel.sync.tabs import merge_tabs

SERVER_OWNED_FIELDS = {"audio_key", "summary", "upload_state"}


def build_item(
    record: schemas.NoteRecord
    | schemas.BookmarkRecord
    | schemas.TabSessionRecord
    | schemas.VoiceNoteRecord,
) -> Item:
    values = record.model_dump(by_alias=False, exclude={"tabs", *SERVER_OWNED_FIELDS})
    values["deleted_at"] = get_server_time() if record.deleted_at else None
    match record:
        case schemas.NoteRecord():
            return Note(**values)
        case schemas.BookmarkRecord():
            return Bookmark(**values)
        case schemas.TabSessionRecord():
            return TabSession(**values, tabs=merge_tabs([], record.tabs))
        case schemas.VoiceNoteRecord():
            return VoiceNote(**values, upload_state=UploadState.PENDING)


def create_item(db_session: Session, *, user: User, mutation: CreateItem) -> Outcome:
    record = mutation.item
    if find_item_or_tombstone(db_session, user=user, item_id=record.id) is not None:
        return Outcome(MutationStatus.IGNORED, record.id)
    if isinstance(record, schemas.ChatRecord):
        return save_capture(db_session, user=user, capture=record, is_user_initiated=False)
    require_item_capacity(user)
    insert_item(db_session, user=user, item=build_item(record))
    return Outcome(MutationStatus.APPLIED, record.id)


def delete_item(db_session: Session, *, user: User, mutation: DeleteItem) -> Outcome:
    item = db_session.get(Item, (user.id, mutation.item_id))
    if item is None or item.deleted_at is not None:
        return Outcome(MutationStatus.IGNORED, mutation.item_id)
    # An edit later than the deletion keeps the item, whichever of the two arrives first.
    if item.updated_at > max(mutation.updated_at, mutation.base_updated_at or item.created_at):
        return Outcome(MutationStatus.CONFLICT, item.id)
    # Server time, so that a deletion made long ago offline still gets the whole retention period.
    item.deleted_at = get_server_time()
    user.item_count -= 1
    mark_edited(item, user=user, edited_at=mutation.updated_at)
    return Outcome(MutationStatus.APPLIED, item.id)


def restore_item(db_session: Session, *, user: User, mutation: RestoreItem) -> Outcome:
    item = db_session.get(Item, (user.id, mutation.item_id))
    if item is None or item.deleted_at is None:
        return Outcome(MutationStatus.IGNORED, mutation.item_id)
    restore_from_trash(db_session, user=user, item=item, edited_at=mutation.updated_at)
    return Outcome(MutationStatus.APPLIED, item.id)


def list_user_content(item: Item) -> list[str]:
    """Return what users wrote in item. listUserContent in the app returns the same."""
    match item:
        case Note():
            return [item.body]
        case VoiceNote():
            return [item.transcript]
        case Bookmark():
            return [item.description or ""]
        case TabSession():
            return [item.note, *(tab["url"] for tab in item.tabs)]
        case _:
            return []


def purge_item(db_session: Session, *, user: User, mutation: PurgeItem) -> Outcome:
    item = db_session.get(Item, (user.id, mutation.item_id))
    # A live item was restored or edited on another device after this one saw it in Trash.
    if item is None or item.deleted_at is None:
        return Outcome(MutationStatus.IGNORED, mutation.item_id)
    # What another device added, and this one has not seen, stays in Trash.
    seen_content = mutation.seen_content
    if seen_content is not None and set(list_user_content(item)) - {"", *seen_content}:
        return Outcome(MutationStatus.IGNORED, mutation.item_id)
    purge_items(db_session, user=user, items=[item])
    return Outcome(MutationStatus.APPLIED, mutation.item_id)
