"""Keeps the passages and index keys of an item equal to its content."""

from sqlalchemy import delete, insert, select, text
from sqlalchemy.orm import Session

from carrel.library.models import Item
from carrel.search import postings
from carrel.search.models import ItemTerms, Passage
from carrel.search.passages import PassageContent, count_words, split_item
from carrel.search.tokenizer import tokenize_text

# 3,000 keys of the greatest length stay below the 1 MB limit of a tsvector.
MAX_KEYS_PER_SHARD = 3_000

INSERT_ITEM_TERMS = text("""
    WITH item_passages AS (
        SELECT position, author_role, created_at, terms
        FROM passages
        WHERE user_id = :user_id AND item_id = :item_id
    ),
    frequencies AS (
        SELECT term, position = 0 AS is_title, count(*) AS frequency
        FROM item_passages, unnest(tsvector_to_array(terms)) AS term
        GROUP BY term, is_title
    ),
    keys AS (
        SELECT
            (row_number() OVER () - 1) / :max_keys_per_shard AS shard_index,
            :user_prefix || CASE
                WHEN is_title THEN :title_tier
                ELSE least(floor(ln(frequency + 0.01::float) / ln(2::float)), :max_tier)::text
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


def index_item(db_session: Session, *, item: Item) -> None:
    """Index item after any change to its text. Only changed passages are tokenized and written.

    Trash and contexts are applied when reading, so changes to them need no call.
    """
    db_session.flush()
    passages = split_item(item)
    is_item_passage = (Passage.user_id == item.user_id) & (Passage.item_id == item.id)
    content_columns = [getattr(Passage, name) for name in PassageContent._fields]
    stored = {
        PassageContent(*row)
        for row in db_session.execute(select(*content_columns).where(is_item_passage))
    }
    added = [passage for passage in passages if passage not in stored]
    stale_positions = [passage.position for passage in stored.difference(passages)]
    if not added and not stale_positions:
        return

    item_key = {"user_id": item.user_id, "item_id": item.id}
    if stale_positions:
        db_session.execute(
            delete(Passage).where(is_item_passage, Passage.position.in_(stale_positions))
        )
    if added:
        rows = [
            item_key
            | passage._asdict()
            | {"word_count": count_words(passage.text), "terms": format_tsvector(passage.text)}
            for passage in added
        ]
        db_session.execute(insert(Passage).execution_options(render_nulls=True), rows)
    if stored:
        db_session.execute(delete(ItemTerms).filter_by(**item_key))
    db_session.execute(
        INSERT_ITEM_TERMS,
        item_key
        | {
            "passage_count": len(passages),
            "first_created_at": min(passage.created_at for passage in passages),
            "last_created_at": max(passage.created_at for passage in passages),
            "user_prefix": postings.get_user_prefix(item.user_id),
            "title_tier": postings.TITLE_TIER,
            "max_tier": postings.MAX_FREQUENCY_TIER,
            "max_keys_per_shard": MAX_KEYS_PER_SHARD,
        },
    )
