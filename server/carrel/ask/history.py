"""Stored answers."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import cast, func, select
from sqlalchemy.dialects.postgresql import JSONPATH, array
from sqlalchemy.orm import Session

from carrel.accounts.models import User
from carrel.accounts.versions import allocate_sync_version, notify_change
from carrel.ask.models import AskQuery
from carrel.errors import NotFoundError
from carrel.library.tombstones import add_tombstone


def delete_ask_query(db_session: Session, *, user: User, ask_id: UUID) -> None:
    """Delete an answer for good. The caller holds the lock on user."""
    ask_query = db_session.get(AskQuery, (user.id, ask_id))
    if ask_query is None:
        raise NotFoundError(f"askId={ask_id} does not exist")
    db_session.delete(ask_query)
    add_tombstone(db_session, user=user, record_id=ask_id)
    notify_change(db_session, user_id=user.id)


def remove_citation_snippets(
    db_session: Session, *, user: User, item_ids: Collection[UUID]
) -> None:
    """Empty the stored quotations of item_ids. The caller holds the lock on user."""
    if not item_ids:
        return
    purged_ids = {str(item_id) for item_id in item_ids}
    cited_ids = func.jsonb_path_query_array(AskQuery.citations, cast("$[*].itemId", JSONPATH))
    ask_queries = db_session.scalars(
        select(AskQuery).where(
            AskQuery.user_id == user.id, cited_ids.op("?|")(array(sorted(purged_ids)))
        )
    )
    for ask_query in ask_queries.all():
        ask_query.citations = [
            {**citation, "snippet": ""} if citation["itemId"] in purged_ids else citation
            for citation in ask_query.citations
        ]
        ask_query.version = allocate_sync_version(user)
