"""Keeps the passages and index keys of an item equal to its content."""

from pydantic_core import to_json
from sqlalchemy import ARRAY, Integer, any_, cast, delete, inspect, select, text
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

# One JSON parameter is several times faster than binding every value of every row.
INSERT_PASSAGES = text("""
    INSERT INTO passages (
        user_id, item_id,
        position, author_role, turn_id, created_at, is_continuation, word_count, text, terms
    )
    SELECT
        :user_id, :item_id,
        position, author_role, turn_id, created_at, is_continuation, word_count, text, terms
    FROM json_populate_recordset(NULL::passages, CAST(:passages AS json))
""")

INSERT_ITEM_TERMS = text(f"""
    WITH frequencies AS (
        SELECT
            term COLLATE "C" AS term, position = {TITLE_POSITION} AS is_title,
            sum(CASE author_role WHEN 'user' THEN {USER_PASSAGE_FREQUENCY} ELSE 1 END) AS frequency
        FROM passages, unnest(tsvector_to_array(terms)) AS term
        WHERE user_id = :user_id AND item_id = :item_id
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
    INSERT INTO item_terms (
        user_id, item_id, shard_index, passage_count, first_created_at, last_created_at, keys
    )
    SELECT
        :user_id, :item_id, shard_index, :passage_count, :first_created_at, :last_created_at,
        array_to_tsvector(array_agg(key))
    FROM keys
    GROUP BY shard_index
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


def index_item(db_session: Session, *, item: Item) -> None:
    """Index item after any change to its text. Only changed passages are tokenized and written.

    Trash and contexts are applied when reading, so changes to them need no call.
    """
    is_new = inspect(item).pending
    db_session.flush()
    passages = split_item(item)
    stored = set() if is_new else load_passages(db_session, item=item)
    added = [passage for passage in passages if passage not in stored]
    stale_positions = [passage.position for passage in stored.difference(passages)]
    if not added and not stale_positions:
        return

    item_key = {"user_id": item.user_id, "item_id": item.id}
    if stale_positions:
        db_session.execute(
            delete(Passage)
            .filter_by(**item_key)
            .where(Passage.position == any_(cast(stale_positions, ARRAY(Integer))))
        )
    if stored:
        db_session.execute(delete(ItemTerms).filter_by(**item_key))
    rows = [passage._asdict() | {"terms": format_tsvector(passage.text)} for passage in added]
    db_session.execute(INSERT_PASSAGES, item_key | {"passages": to_json(rows).decode()})
    times = [passage.created_at for passage in passages]
    db_session.execute(
        INSERT_ITEM_TERMS,
        item_key
        | {
            "user_prefix": get_user_prefix(item.user_id),
            "passage_count": len(passages),
            "first_created_at": min(times),
            "last_created_at": max(times),
        },
    )
