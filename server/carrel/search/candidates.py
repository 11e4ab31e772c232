"""The first stage of retrieval: the best items for a question, and the terms in their passages."""

import re
from dataclasses import dataclass
from itertools import accumulate
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, column, literal_column, select, text
from sqlalchemy.orm import Session

from carrel.library.models import Item
from carrel.search.english import FIRST_PERSON_WORDS, TIME_WORDS
from carrel.search.postings import TERM_SCORES_SQL, Lookup, build_probe_parameters
from carrel.search.question import Question

MAX_ITEM_COUNT = 50
# Long chats make fewer candidates, so that the second stage has a bounded amount of work.
MAX_PASSAGE_COUNT = 2_000
MIN_ITEM_COUNT = 8

LEXEME_PATTERN = re.compile(r"'([^']+)':(\S+)A")

SELECT_RANKED_ITEMS = text(f"""
    WITH {TERM_SCORES_SQL},
    period_items AS MATERIALIZED (
        SELECT DISTINCT item_id, passage_count, last_created_at
        FROM unnest(CAST(:range_starts AS timestamptz[]), CAST(:range_ends AS timestamptz[]))
            AS period (range_start, range_end),
        LATERAL (
            SELECT item_id, passage_count, last_created_at
            FROM item_terms
            WHERE user_id = :user_id
                AND first_created_at < range_end AND last_created_at >= range_start
            OFFSET 0
        ) AS dated_items
    ),
    -- A period counts as one more term: the fewer items it holds, the more it weighs.
    period AS MATERIALIZED (
        SELECT ln(1 + item_count / greatest((SELECT count(*) FROM period_items), 1)) AS weight
        FROM library
    ),
    scores AS (
        SELECT item_id, passage_count, last_created_at, score FROM term_scores
        UNION ALL
        SELECT item_id, passage_count, last_created_at, weight FROM period_items, period
    ),
    item_scores AS (
        SELECT item_id, sum(score) AS score, passage_count, last_created_at
        FROM scores
        GROUP BY item_id, passage_count, last_created_at
    )
    SELECT
        *,
        (SELECT item_count FROM library) AS item_count,
        (SELECT mean_passage_count FROM library) AS mean_passage_count,
        (SELECT weight FROM period) AS period_weight,
        (SELECT array_agg(ARRAY[term_index, match_count]) FROM term_counts) AS match_counts
    FROM item_scores
    ORDER BY score DESC, last_created_at DESC, item_id
""").columns(
    *map(column, ["item_id", "score", "passage_count", "last_created_at"]),
    *map(column, ["item_count", "mean_passage_count", "period_weight", "match_counts"]),
)

SELECT_PASSAGES = text("""
    SELECT item_number - 1, passage.*
    FROM unnest(CAST(:item_ids AS uuid[])) WITH ORDINALITY AS item (id, item_number), LATERAL (
        SELECT
            author_role = 'user', is_continuation, word_count, date_part('epoch', created_at),
            -- Marking the stems and then filtering by the mark leaves only their positions.
            ts_filter(setweight(terms, 'A', CAST(:stems AS text[])), '{a}')::text,
            terms @@ CAST(:first_person_query AS tsquery),
            terms @@ CAST(:time_query AS tsquery)
        FROM passages
        WHERE user_id = :user_id AND item_id = item.id
        ORDER BY position
    ) AS passage
""")


class CandidatePassage(NamedTuple):
    is_by_user: bool
    is_continuation: bool
    word_count: int
    timestamp: float
    # The word positions of each matching question term, by term index.
    term_positions: dict[int, list[int]]
    has_first_person: bool
    has_time_word: bool


class CandidateItem(NamedTuple):
    id: UUID
    score: float
    # Indexed by position.
    passages: list[CandidatePassage]


@dataclass(frozen=True)
class Candidates:
    items: list[CandidateItem]
    library_item_count: float
    library_passage_count: float
    # The number of items in the library that hold each term, by term index.
    match_counts: dict[int, int]
    period_weight: float


def parse_term_positions(tsvector: str, term_indexes: dict[str, int]) -> dict[int, list[int]]:
    """Parse a tsvector such as `'bought':3A 'tea':4A,9A`."""
    term_positions: dict[int, list[int]] = {}
    for stem, positions in LEXEME_PATTERN.findall(tsvector):
        term_positions.setdefault(term_indexes[stem], []).extend(map(int, positions.split("A,")))
    return term_positions


def load_passages(
    db_session: Session, *, user_id: UUID, question: Question, items: list[CandidateItem]
) -> None:
    """Append each item's passages to it."""
    term_indexes = {stem: index for index, term in enumerate(question.terms) for stem in term.stems}
    rows = db_session.execute(
        SELECT_PASSAGES,
        {
            "user_id": user_id,
            "item_ids": [item.id for item in items],
            "stems": list(term_indexes),
            "first_person_query": " | ".join(FIRST_PERSON_WORDS),
            "time_query": " | ".join(TIME_WORDS) if question.is_about_time else None,
        },
    )
    for item_index, is_by_user, is_continuation, word_count, timestamp, terms, *cues in rows.all():
        positions = parse_term_positions(terms, term_indexes) if terms else {}
        items[item_index].passages.append(
            CandidatePassage(is_by_user, is_continuation, word_count, timestamp, positions, *cues)
        )


def find_candidates(
    db_session: Session, *, user_id: UUID, question: Question, item_filter: ColumnElement[bool]
) -> Candidates | None:
    """Return the best items that match item_filter and any term or period of question."""
    lookups = [
        Lookup(index, " | ".join(f"@{stem}" for stem in term.stems))
        for index, term in enumerate(question.terms)
        if not term.is_framing
    ]
    ranked = SELECT_RANKED_ITEMS.subquery()
    # OFFSET 0 prevents a join, so that item_filter is checked in rank order and only until LIMIT.
    allowed_item = (
        select(Item.id).where(Item.user_id == user_id, Item.id == ranked.c.item_id, item_filter)
    ).offset(literal_column("0"))
    rows = db_session.execute(
        select(ranked)
        .where(allowed_item.exists())
        .order_by(ranked.c.score.desc(), ranked.c.last_created_at.desc(), ranked.c.item_id)
        .limit(MAX_ITEM_COUNT),
        build_probe_parameters(user_id, lookups)
        | {
            "term_weights": [term.weight for term in question.terms],
            "range_starts": [time_range.start for time_range in question.time_ranges],
            "range_ends": [time_range.end for time_range in question.time_ranges],
        },
    ).all()
    if not rows:
        return None

    passage_totals = accumulate(row.passage_count for row in rows)
    item_count = max(MIN_ITEM_COUNT, sum(total <= MAX_PASSAGE_COUNT for total in passage_totals))
    items = [CandidateItem(row.item_id, row.score, []) for row in rows[:item_count]]
    load_passages(db_session, user_id=user_id, question=question, items=items)
    statistics = rows[0]
    return Candidates(
        items=items,
        library_item_count=statistics.item_count,
        library_passage_count=statistics.item_count * statistics.mean_passage_count,
        match_counts=dict(statistics.match_counts or []),
        period_weight=statistics.period_weight,
    )
