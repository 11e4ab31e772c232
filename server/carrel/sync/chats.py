"""The captureChat mutation. A chat is unique by (site, conversation_id)."""

from datetime import datetime
from typing import cast

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from carrel.accounts.models import User
from carrel.library.models import Chat, Item, StoredTurn, Tombstone
from carrel.library.schemas import ChatRecord
from carrel.library.tombstones import hash_conversation
from carrel.limits import MAX_CHAT_BYTES, MAX_TURN_COUNT
from carrel.search.index import index_item
from carrel.sync import turn_merge
from carrel.sync.contexts import resolve_item_context
from carrel.sync.item_writes import (
    insert_item,
    mark_edited,
    require_item_capacity,
    restore_from_trash,
)
from carrel.sync.models import MutationStatus
from carrel.sync.outcomes import InvalidMutationError, Outcome
from carrel.sync.schemas import CaptureChat


def capture_chat(db_session: Session, *, user: User, mutation: CaptureChat) -> Outcome:
    return save_capture(
        db_session, user=user, capture=mutation.item, is_user_initiated=mutation.is_user_initiated
    )


def save_capture(
    db_session: Session, *, user: User, capture: ChatRecord, is_user_initiated: bool
) -> Outcome:
    chat = db_session.scalar(
        select(Chat).where(
            Chat.user_id == user.id,
            Chat.site == capture.site,
            Chat.conversation_id == capture.conversation_id,
        )
    )
    if chat is None:
        return create_chat(db_session, user, capture, is_user_initiated=is_user_initiated)

    was_deleted = chat.deleted_at is not None
    if was_deleted:
        if not is_user_initiated:
            return Outcome(MutationStatus.IGNORED, chat.id)
        restore_from_trash(db_session, user=user, item=chat, edited_at=capture.updated_at)
    previous_state = get_visible_state(chat)
    if is_user_initiated and chat.context_id is None:
        chat.context_id = resolve_item_context(db_session, user=user, context_id=capture.context_id)
    merge_capture(chat, capture, user=user)
    if get_visible_state(chat) == previous_state:
        return Outcome(MutationStatus.APPLIED if was_deleted else MutationStatus.IGNORED, chat.id)
    mark_edited(chat, user=user, edited_at=capture.updated_at)
    index_item(db_session, item=chat)
    return Outcome(MutationStatus.APPLIED, chat.id)


def create_chat(
    db_session: Session, user: User, capture: ChatRecord, *, is_user_initiated: bool
) -> Outcome:
    if db_session.get(Item, (user.id, capture.id)) is not None:
        raise InvalidMutationError(f"item.id={capture.id} belongs to another item")
    conversation_hash = hash_conversation(
        site=capture.site, conversation_id=capture.conversation_id
    )
    tombstones = db_session.scalars(
        select(Tombstone).where(
            Tombstone.user_id == user.id,
            or_(Tombstone.id == capture.id, Tombstone.conversation_hash == conversation_hash),
        )
    ).all()
    if tombstones and not is_user_initiated:
        return Outcome(MutationStatus.IGNORED)
    require_item_capacity(user)
    for tombstone in tombstones:
        if tombstone.id == capture.id:
            db_session.delete(tombstone)
    insert_item(db_session, user=user, item=build_chat(capture, user=user))
    return Outcome(MutationStatus.APPLIED, capture.id)


def build_chat(capture: ChatRecord, *, user: User) -> Chat:
    chat = Chat(
        **capture.model_dump(
            by_alias=False,
            exclude={"deleted_at", "source_updated_at", "full_text_stored", "turns"},
        ),
        captured_title=capture.title,
        full_text_stored=False,
        turns=[],
    )
    merge_capture(chat, capture, user=user)
    return chat


def get_visible_state(chat: Chat) -> tuple[object, ...]:
    return (
        chat.title,
        chat.context_id,
        chat.source_url,
        chat.source_updated_at,
        chat.model_label,
        chat.is_partial,
        chat.turns,
    )


def is_earlier(time: datetime | None, other_time: datetime | None) -> bool:
    return time is not None and other_time is not None and time < other_time


def merge_capture(chat: Chat, capture: ChatRecord, *, user: User) -> None:
    is_older = is_earlier(capture.source_updated_at, chat.source_updated_at)
    has_complete_turns = bool(chat.turns) and not chat.is_partial
    if not is_older and not (capture.is_partial and has_complete_turns):
        merge_labels(chat, capture)
    if not (capture.turns and capture.full_text_stored and user.chat_full_text_sync):
        return
    turns = [cast(StoredTurn, turn.model_dump(mode="json")) for turn in capture.turns]
    if capture.is_partial:
        merge_partial_turns(chat, capture, turns)
    elif not is_older:
        merge_complete_turns(chat, capture, turns)


def merge_labels(chat: Chat, capture: ChatRecord) -> None:
    if capture.title:
        if chat.title == chat.captured_title:
            chat.title = capture.title
        chat.captured_title = capture.title
    chat.source_url = capture.source_url
    chat.model_label = capture.model_label or chat.model_label


def merge_partial_turns(chat: Chat, capture: ChatRecord, turns: list[StoredTurn]) -> None:
    merged_turns = turn_merge.add_missing_turns(chat.turns, turns)
    if len(merged_turns) == len(chat.turns):
        return
    # Without a shared turn, there may be a gap between the stored and the added turns.
    chat.is_partial |= not turn_merge.have_shared_turn(chat.turns, turns)
    chat.partially_captured_at = capture.updated_at
    set_turns(chat, merged_turns)


def merge_complete_turns(chat: Chat, capture: ChatRecord, turns: list[StoredTurn]) -> None:
    capture_time = capture.source_updated_at
    is_known_newer = capture_time is not None and all(
        time is None or time < capture_time
        for time in (chat.source_updated_at, chat.partially_captured_at)
    )
    has_gap = False
    if is_known_newer:
        chat.partially_captured_at = None
    elif chat.turns:
        # The capture may be an export from before the conversation continued.
        stored_ending, captured_ending = turn_merge.get_unmatched_endings(chat.turns, turns)
        predates_page = is_earlier(capture_time, chat.partially_captured_at)
        has_gap = predates_page and turn_merge.are_distinct_turns(stored_ending, captured_ending)
        if has_gap or not captured_ending:
            turns = [*turns, *stored_ending]
    # A repeated import does not close the gap that it left the first time.
    is_repeated = capture_time is not None and capture_time == chat.source_updated_at
    chat.is_partial = has_gap or (chat.is_partial and is_repeated and turns == chat.turns)
    chat.source_updated_at = capture_time or chat.source_updated_at
    set_turns(chat, turns)


def set_turns(chat: Chat, turns: list[StoredTurn]) -> None:
    if len(turns) > MAX_TURN_COUNT:
        raise InvalidMutationError(f"turn_count={len(turns)} exceeds limit={MAX_TURN_COUNT}")
    byte_count = sum(len(turn["markdown"].encode()) for turn in turns)
    if byte_count > MAX_CHAT_BYTES:
        raise InvalidMutationError(f"chat byte_count={byte_count} exceeds limit={MAX_CHAT_BYTES}")
    chat.turns = turn_merge.make_ids_unique(turns)
    chat.full_text_stored = True
