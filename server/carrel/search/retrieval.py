"""Selects the passages that Ask gives to the model."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, cast, func, select
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import Session

from carrel.library.models import Item, ItemType
from carrel.search.models import AuthorRole, Passage
from carrel.search.passages import TITLE_POSITION
from carrel.search.tokenizer import tokenize_text


@dataclass(frozen=True)
class RetrievedPassage:
    item_id: UUID
    item_type: ItemType
    title: str
    position: int
    author_role: AuthorRole
    turn_id: str | None
    created_at: datetime
    text: str
    word_count: int


def select_passages(user_id: UUID) -> Select:  # type: ignore[type-arg]
    return (
        select(
            Passage.item_id,
            Item.type,
            Item.title,
            Passage.position,
            Passage.author_role,
            Passage.turn_id,
            Passage.created_at,
            Passage.text,
            Passage.word_count,
        )
        .join(Item)
        .where(Passage.user_id == user_id, Passage.word_count > 0)
        .where((Passage.position > TITLE_POSITION) | (Item.type == ItemType.BOOKMARK))
    )


def fill_budget(
    passages: Iterable[RetrievedPassage], max_word_count: int
) -> list[RetrievedPassage]:
    selected = []
    for passage in passages:
        max_word_count -= passage.word_count
        if max_word_count < 0:
            break
        selected.append(passage)
    return selected


def retrieve_passages(
    db_session: Session,
    *,
    user_id: UUID,
    question: str,
    asked_at: datetime,
    item_filter: ColumnElement[bool],
    max_word_count: int,
) -> list[RetrievedPassage]:
    """Return the passages of items matching item_filter that best answer question, best first."""
    stems = {token.stem for token in tokenize_text(question) if len(token.word) > 3}
    if not stems:
        return []
    query = cast(" | ".join(stems), TSQUERY)
    rows = db_session.execute(
        select_passages(user_id)
        .where(item_filter, Passage.terms.bool_op("@@")(query))
        .order_by(func.ts_rank(Passage.terms, query).desc())
        .limit(max_word_count)
    )
    return fill_budget((RetrievedPassage(*row) for row in rows), max_word_count)


def read_passages(
    db_session: Session, *, user_id: UUID, item_ids: Sequence[UUID], max_word_count: int
) -> list[RetrievedPassage]:
    """Return the leading passages of item_ids, in that order and then in reading order."""
    rows = db_session.execute(select_passages(user_id).where(Passage.item_id.in_(item_ids)))
    passages = sorted(
        (RetrievedPassage(*row) for row in rows),
        key=lambda passage: (item_ids.index(passage.item_id), passage.position),
    )
    return fill_budget(passages, max_word_count)


def count_item_words(db_session: Session, *, user_id: UUID, item_ids: Sequence[UUID]) -> int:
    """Return the max_word_count that lets read_passages return item_ids whole."""
    return db_session.execute(
        select(func.coalesce(func.sum(Passage.word_count), 0)).where(
            Passage.user_id == user_id, Passage.item_id.in_(item_ids)
        )
    ).scalar_one()
