"""What a token may push and pull. The extension runs beside web pages, so it gets an allowlist."""

from sqlalchemy import ColumnElement, true
from sqlalchemy.orm import Session

from carrel.accounts.models import User
from carrel.auth.models import AuthScope
from carrel.errors import ForbiddenError
from carrel.library.models import Item, ItemType, Tombstone
from carrel.library.records import ITEM_JSON, ITEM_JSON_WITHOUT_TURNS
from carrel.sync.schemas import AddTabs, BackUpTabs, CaptureChat, CreateItem, Mutation, UpdateItem

EXTENSION_WRITABLE_TYPES = (ItemType.SESSION, ItemType.BOOKMARK)
EXTENSION_READABLE_TYPES = (*EXTENSION_WRITABLE_TYPES, ItemType.CHAT)


def get_item_json(scope: AuthScope) -> ColumnElement[str]:
    return ITEM_JSON if scope is AuthScope.APP else ITEM_JSON_WITHOUT_TURNS


def build_item_filter(scope: AuthScope) -> ColumnElement[bool]:
    return true() if scope is AuthScope.APP else Item.type.in_(EXTENSION_READABLE_TYPES)


def build_tombstone_filter(scope: AuthScope) -> ColumnElement[bool]:
    return true() if scope is AuthScope.APP else Tombstone.item_type.in_(EXTENSION_READABLE_TYPES)


def require_permission(
    db_session: Session, *, user: User, scope: AuthScope, mutation: Mutation
) -> None:
    if scope is not AuthScope.APP and not is_allowed_for_extension(db_session, user, mutation):
        raise ForbiddenError(f"scope={scope} cannot push this {mutation.kind} mutation")


def is_allowed_for_extension(db_session: Session, user: User, mutation: Mutation) -> bool:
    match mutation:
        case CaptureChat() | AddTabs() | BackUpTabs():
            return True
        case CreateItem():
            return mutation.item.type in EXTENSION_WRITABLE_TYPES
        case UpdateItem():
            item = db_session.get(Item, (user.id, mutation.item_id))
            tombstone = db_session.get(Tombstone, (user.id, mutation.item_id))
            item_type = item.type if item else tombstone.item_type if tombstone else None
            if item_type is ItemType.CHAT:
                return mutation.changes.model_fields_set <= {"context_id"}
            return item_type is None or item_type in EXTENSION_WRITABLE_TYPES
        case _:
            return False
