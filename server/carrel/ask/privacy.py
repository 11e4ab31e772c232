"""Decides what may reach the model. Every prompt is built from items that pass these checks."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select

from carrel.accounts.models import User
from carrel.errors import ForbiddenError
from carrel.library.models import Context, Item


class ConsentRequiredError(ForbiddenError):
    code = "consent_required"


def require_consent(user: User, *, request_consent: bool) -> None:
    """Require both flags: a withdrawal may have reached only the server or only the client."""
    if not (user.ai_consent and request_consent):
        raise ConsentRequiredError(
            f"account aiConsent={user.ai_consent}, request aiConsent={request_consent}"
        )


def build_ai_item_filter(
    *, user_id: UUID, context_id: UUID | None = None, item_ids: Collection[UUID] | None = None
) -> ColumnElement[bool]:
    """Match the user's items that are in scope, outside Trash and in no excluded context."""
    # An item can be stored before its context is. Until then the context counts as excluded.
    allowed_context_ids = select(Context.id).where(
        Context.user_id == user_id, ~Context.is_excluded_from_ai
    )
    conditions = [
        Item.user_id == user_id,
        Item.deleted_at.is_(None),
        or_(Item.context_id.is_(None), Item.context_id.in_(allowed_context_ids)),
    ]
    if context_id is not None:
        conditions.append(Item.context_id == context_id)
    if item_ids is not None:
        conditions.append(Item.id.in_(item_ids))
    return and_(*conditions)
