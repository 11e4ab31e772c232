"""Keeps the passages and index keys of an item equal to its content."""

from collections.abc import Iterable, Iterator, Sequence
from itertools import islice
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import ARRAY, Integer, any_, cast, delete, select, text
from sqlalchemy.orm import Session

from carrel.library.models import Item
from carrel.search.models import ItemTerms, Passage
from carrel.search.passages import TITLE_POSITION, PassageContent, split_item
from carrel.search.postings import MAX_FREQUENCY_TIER, TITLE_TIER, get_user_prefix
from carrel.search.tokenizer import tokenize_text

# 3,000 keys of the greatest length stay below the 1 MB limit of a tsvector.
MAX_KEYS_PER_SHARD = 3_000
# A term's frequency counts passages. The user's own words say most about an item's subject.
USER_PASSAGE_FREQUENCY = 4
TIER_THRESHOLDS = [2**tier for tier in range(1, MAX_FREQUENCY_TIER + 1)]
# Bounds the memory of a statement, and the time for which building it holds the interpreter lock.
MAX_PASSAGES_PER_INSERT = 200

# One JSON parameter is several times faster than binding every value of every row.
INSERT_PASSAGES = text("""
    INSERT INTO passages SELECT * FROM json_populate_recordset(NULL::passages, CAST(:rows AS json))
""")

INSERT_ITEM_TERMS = text(f"""
    INSERT INTO item_terms (
        user_id, item_id, passage_count, first_created_at, last_created_at, shard_index, keys
    )
    SELECT :user_id, item.id, totals.*, shards.*
    FROM unnest(CAST(:item_ids AS uuid[])) AS item (id),
    LATERAL (
        SELECT count(*), min(created_at), max(created_at)
        FROM passages
        WHERE user_id = :user_id AND item_id = item.id
    ) AS totals,
    LATERAL (
        WITH frequencies AS (
            SELECT
                term COLLATE "C" AS term,
                position = {TITLE_POSITION} AS is_title,
                sum(CASE author_role WHEN 'user' THEN {USER_PASSAGE_FREQUENCY} ELSE 1 END)
                    AS frequency
            FROM passages, unnest(tsvector_to_array(terms)) AS term
            WHERE user_id = :user_id AND item_id = item.id
            GROUP BY 1, 2
        ),
        keys AS (
            SELECT
                (row_number() OVER () - 1) / {MAX_KEYS_PER_SHARD} AS shard_index,
                :user_prefix || CASE
                    WHEN is_title THEN '{TITLE_TIER}'
                    ELSE width_bucket(frequency, ARRAY{TIER_THRESHOLDS}::bigint[])::text
                END || term AS key
            FROM frequencies
        )
        SELECT shard_index, array_to_tsvector(array_agg(key)) FROM keys GROUP BY shard_index
    ) AS shards
""")


def format_tsvector(passage_text: str) -> str:
    # Terms hold no character that needs quoting.
    return " ".join(
        [
            f"{term}:{position}"
            for position, token in enumerate(tokenize_text(passage_text), start=1)
            for term in token.terms
        ]
    )


def load_passages(db_session: Session, *, item: Item) -> set[PassageContent]:
    columns = [getattr(Passage, name) for name in PassageContent._fields]
    rows = db_session.execute(select(*columns).filter_by(user_id=item.user_id, item_id=item.id))
    return {PassageContent(*row) for row in rows}


def build_rows(item: Item, passages: Iterable[PassageContent]) -> Iterator[dict[str, object]]:
    item_key = {"user_id": item.user_id, "item_id": item.id}
    for passage in passages:
        yield item_key | passage._asdict() | {"terms": format_tsvector(passage.text)}


def insert_passages(db_session: Session, rows: Iterator[dict[str, object]]) -> None:
    while batch := list(islice(rows, MAX_PASSAGES_PER_INSERT)):
        db_session.execute(INSERT_PASSAGES, {"rows": to_json(batch).decode()})


def insert_item_terms(db_session: Session, *, user_id: UUID, item_ids: list[UUID]) -> None:
    db_session.execute(
        INSERT_ITEM_TERMS,
        {"user_id": user_id, "user_prefix": get_user_prefix(user_id), "item_ids": item_ids},
    )


def index_new_items(db_session: Session, *, items: Sequence[Item]) -> None:
    """Index items of one user that have no passages yet, in a few statements."""
    if not items:
        return
    db_session.flush()
    insert_passages(
        db_session, (row for item in items for row in build_rows(item, split_item(item)))
    )
    insert_item_terms(db_session, user_id=items[0].user_id, item_ids=[item.id for item in items])


def index_item(db_session: Session, *, item: Item) -> None:
    """Index item after any change to its text. Only changed passages are tokenized and written.

    Trash and contexts are applied when reading, so changes to them need no call.
    """
    db_session.flush()
    passages = split_item(item)
    stored = load_passages(db_session, item=item)
    added = [passage for passage in passages if passage not in stored]
    stale_positions = [passage.position for passage in stored.difference(passages)]
    if not added and not stale_positions:
        return

    item_key = {"user_id": item.user_id, "item_id": item.id}
    if stale_positions:
        is_stale = Passage.position == any_(cast(stale_positions, ARRAY(Integer)))
        db_session.execute(delete(Passage).filter_by(**item_key).where(is_stale))
    if stored:
        db_session.execute(delete(ItemTerms).filter_by(**item_key))
    insert_passages(db_session, build_rows(item, added))
    insert_item_terms(db_session, user_id=item.user_id, item_ids=[item.id])
