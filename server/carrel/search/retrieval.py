"""Selects the passages that Ask gives to the model."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol, TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Integer, Select, Uuid, cast, func, select
from sqlalchemy.orm import Session

from carrel.library.models import Item, ItemType
from carrel.search.candidates import find_candidates
from carrel.search.models import AuthorRole, Passage
from carrel.search.postings import limit_statements
from carrel.search.question import parse_question
from carrel.search.scoring import rank_passages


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


class HasWordCount(Protocol):
    @property
    def word_count(self) -> int: ...


PassageT = TypeVar("PassageT", bound=HasWordCount)


def select_passages(
    user_id: UUID,
) -> Select[UUID, ItemType, str, int, AuthorRole, str | None, datetime, str, int]:
    """Select the fields of RetrievedPassage, for the user's passages that can be sources."""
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
    )


def fill_budget(passages: Iterable[PassageT], max_word_count: int) -> list[PassageT]:
    """Return the leading passages whose words total at most max_word_count."""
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
    parsed_question = parse_question(question, asked_at=asked_at)
    with limit_statements(db_session):
        candidates = find_candidates(
            db_session, user_id=user_id, question=parsed_question, item_filter=item_filter
        )
        if candidates is None:
            return []
        selected = fill_budget(rank_passages(parsed_question, candidates), max_word_count)
        keys = (
            func.unnest(
                cast([passage.item_id for passage in selected], ARRAY(Uuid)),
                cast([passage.position for passage in selected], ARRAY(Integer)),
            )
            .table_valued("item_id", "position", with_ordinality="rank")
            .render_derived()
        )
        rows = db_session.execute(
            select_passages(user_id)
            .join(keys, (Passage.item_id == keys.c.item_id) & (Passage.position == keys.c.position))
            .order_by(keys.c.rank)
        )
    # An edit between the statements may have put a longer passage at a selected position.
    return fill_budget((RetrievedPassage(*row) for row in rows), max_word_count)


def read_passages(
    db_session: Session, *, user_id: UUID, item_ids: Sequence[UUID], max_word_count: int
) -> list[RetrievedPassage]:
    """Return the leading passages of item_ids, in that order and then in reading order."""
    rows = db_session.execute(
        select_passages(user_id)
        .where(Passage.item_id.in_(item_ids), Passage.position <= max_word_count)
        .order_by(
            func.array_position(cast(item_ids, ARRAY(Uuid)), Passage.item_id), Passage.position
        )
    )
    return fill_budget((RetrievedPassage(*row) for row in rows), max_word_count)


def count_item_words(db_session: Session, *, user_id: UUID, item_ids: Sequence[UUID]) -> int:
    """Return the max_word_count at which read_passages returns item_ids whole."""
    return db_session.execute(
        select(func.coalesce(func.sum(Passage.word_count), 0)).where(
            Passage.user_id == user_id, Passage.item_id.in_(item_ids)
        )
    ).scalar_one()
