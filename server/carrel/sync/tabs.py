"""Tab mutations. Tabs merge one by one, and are unique in a session by exact URL."""

from collections.abc import Sequence
from datetime import datetime
from typing import cast
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from carrel.accounts.models import Plan, User
from carrel.library.models import ItemType, StoredTab, TabSession, TabSessionSource, Tombstone
from carrel.library.schemas import Tab
from carrel.limits import MAX_TAB_COUNT
from carrel.search.index import index_item
from carrel.sync.item_writes import (
    get_item_or_tombstone,
    insert_item,
    mark_edited,
    require_item_capacity,
)
from carrel.sync.models import MutationStatus
from carrel.sync.outcomes import InvalidMutationError, Outcome
from carrel.sync.schemas import AddTabs, BackUpTabs, RemoveTab

REPLACEMENT_SESSION_TITLE = "Saved tabs"


def merge_tabs(
    stored_tabs: Sequence[StoredTab], tabs: Sequence[Tab], *, keeps_positions: bool = False
) -> list[StoredTab]:
    """Add the tabs whose URL is new: after stored_tabs, unless keeps_positions."""
    tabs_by_url = {tab["url"]: tab for tab in stored_tabs}
    next_position = stored_tabs[-1]["position"] + 1 if stored_tabs else 0
    for tab in sorted(tabs, key=lambda tab: tab.position):
        if tab.url not in tabs_by_url:
            position = min(tab.position, next_position) if keeps_positions else next_position
            tabs_by_url[tab.url] = cast(
                StoredTab, tab.model_dump(mode="json") | {"position": position}
            )
            next_position += 1
    if len(tabs_by_url) > MAX_TAB_COUNT:
        raise InvalidMutationError(f"tab_count={len(tabs_by_url)} exceeds limit={MAX_TAB_COUNT}")
    return sorted(tabs_by_url.values(), key=lambda tab: tab["position"])


def add_tabs(db_session: Session, *, user: User, mutation: AddTabs) -> Outcome:
    stored = get_item_or_tombstone(db_session, user=user, item_id=mutation.item_id)
    if isinstance(stored, Tombstone) and stored.item_type is ItemType.SESSION:
        replacement = TabSession(title=REPLACEMENT_SESSION_TITLE, context_id=stored.context_id)
    elif not isinstance(stored, TabSession):
        raise InvalidMutationError(f"item_id={mutation.item_id} is not a session")
    elif stored.deleted_at is not None:
        replacement = TabSession(title=stored.title, context_id=stored.context_id)
    else:
        tabs = merge_tabs(
            stored.tabs, mutation.tabs, keeps_positions=bool(mutation.keeps_positions)
        )
        return set_tabs(db_session, user, stored, tabs=tabs, edited_at=mutation.updated_at)
    outcome = insert_tab_session(db_session, user, replacement, mutation=mutation)
    # The result carries the session that the mutation named. The new one arrives by pull.
    return Outcome(outcome.status, stored.id)


def remove_tab(db_session: Session, *, user: User, mutation: RemoveTab) -> Outcome:
    stored = get_item_or_tombstone(db_session, user=user, item_id=mutation.item_id)
    if not isinstance(stored, TabSession):
        return Outcome(MutationStatus.IGNORED, stored.id)
    tabs = [tab for tab in stored.tabs if tab["url"] != mutation.url]
    return set_tabs(db_session, user, stored, tabs=tabs, edited_at=mutation.updated_at)


def back_up_tabs(db_session: Session, *, user: User, mutation: BackUpTabs) -> Outcome:
    if user.plan is not Plan.PRO or not user.weekly_backup:
        return Outcome(MutationStatus.IGNORED)
    backup = db_session.scalar(
        select(TabSession)
        .where(
            TabSession.user_id == user.id,
            TabSession.week_key == mutation.week_key,
            TabSession.deleted_at.is_(None),
        )
        .order_by(TabSession.created_at)
        .limit(1)
    )
    if backup is None:
        backup = TabSession(title=f"Weekly backup {mutation.week_key}", week_key=mutation.week_key)
        return insert_tab_session(db_session, user, backup, mutation=mutation)
    tabs = merge_tabs(backup.tabs, mutation.tabs)
    return set_tabs(db_session, user, backup, tabs=tabs, edited_at=mutation.updated_at)


def set_tabs(
    db_session: Session,
    user: User,
    tab_session: TabSession,
    *,
    tabs: list[StoredTab],
    edited_at: datetime,
) -> Outcome:
    if tabs != tab_session.tabs:
        tab_session.tabs = tabs
        mark_edited(tab_session, user=user, edited_at=edited_at)
        index_item(db_session, item=tab_session)
    # Also when nothing changed: `applied` tells the extension that the tabs are safe to close.
    return Outcome(MutationStatus.APPLIED, tab_session.id)


def insert_tab_session(
    db_session: Session, user: User, tab_session: TabSession, *, mutation: AddTabs | BackUpTabs
) -> Outcome:
    if not mutation.tabs:
        return Outcome(MutationStatus.IGNORED)
    require_item_capacity(user)
    tab_session.id = uuid4()
    tab_session.note = ""
    tab_session.source = TabSessionSource.EXTENSION
    tab_session.tabs = merge_tabs([], mutation.tabs)
    tab_session.created_at = tab_session.updated_at = mutation.updated_at
    insert_item(db_session, user=user, item=tab_session)
    return Outcome(MutationStatus.APPLIED, tab_session.id)
