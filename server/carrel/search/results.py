"""Finds and ranks the items that match a search."""

from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session

from carrel.search.passages import TITLE_POSITION
from carrel.search.postings import TERM_SCORES_SQL, build_probe_parameters
from carrel.search.query import (
    Phrase,
    QueryWord,
    build_lookups,
    format_phrase,
    list_words,
    needs_position_check,
    parse_query,
)
from carrel.search.schemas import SearchRequest, SearchResult
from carrel.search.snippets import build_snippet, build_title_snippet

IS_SEARCHED_ITEM_SQL = """
    items.user_id = :user_id
    AND items.deleted_at IS NULL
    AND (CAST(:types AS text[]) IS NULL OR items.type = ANY (:types))
    AND (CAST(:context_id AS uuid) IS NULL OR items.context_id = :context_id)
"""

SELECT_RESULTS = text(f"""
    WITH {TERM_SCORES_SQL},
    ranked_items AS (
        SELECT item_id, bool_and(is_title) AS is_title, sum(score) AS score, last_created_at
        FROM term_scores
        GROUP BY item_id, last_created_at
        HAVING count(*) = :term_count
        ORDER BY is_title DESC, score DESC, last_created_at DESC, item_id
    ),
    -- Filters and phrases are checked in rank order, and only until the page is full.
    page AS (
        SELECT ranked_items.*, type, title
        FROM ranked_items, LATERAL (
            SELECT type, title
            FROM items
            WHERE items.id = item_id AND {IS_SEARCHED_ITEM_SQL} AND NOT EXISTS (
                SELECT FROM unnest(CAST(:phrase_queries AS tsquery[])) AS phrase_query
                WHERE NOT EXISTS (
                    SELECT FROM (
                        SELECT CASE
                            WHEN is_continuation THEN lag(terms) OVER (ORDER BY position) || terms
                            ELSE terms
                        END AS terms
                        FROM passages
                        WHERE passages.user_id = :user_id AND passages.item_id = items.id
                    ) AS overlapping_passages
                    WHERE terms @@ phrase_query
                )
            )
            OFFSET 0
        ) AS searched_item
        ORDER BY is_title DESC, score DESC, last_created_at DESC, item_id
        OFFSET :offset LIMIT :limit
    )
    SELECT item_id, type, title, best_passage.text, turn_id
    FROM page LEFT JOIN LATERAL (
        SELECT text, turn_id
        FROM unnest(CAST(:snippet_queries AS tsquery[])) AS snippet_query, LATERAL (
            SELECT text, turn_id
            FROM passages
            WHERE passages.user_id = :user_id AND passages.item_id = page.item_id
                AND position > {TITLE_POSITION} AND terms @@ snippet_query
            ORDER BY position
            LIMIT 1
        ) AS first_match
        LIMIT 1
    ) AS best_passage ON true
    ORDER BY is_title DESC, score DESC, last_created_at DESC, item_id
""")


def build_filter_parameters(request: SearchRequest) -> dict[str, object]:
    types = [item_type.value for item_type in request.types] if request.types else None
    return {"types": types, "context_id": request.context_id}


def build_snippet_queries(phrases: list[Phrase]) -> list[str]:
    """Return tsqueries from strictest to loosest. The first that matches picks the passage."""
    exact_phrases = [[QueryWord(word.token) for word in phrase] for phrase in phrases]
    longest_first = sorted(
        phrases, key=lambda phrase: sum(len(word.token.word) for word in phrase), reverse=True
    )
    queries = [
        " & ".join(map(format_phrase, exact_phrases)),
        " & ".join(map(format_phrase, phrases)),
        *map(format_phrase, longest_first),
        " | ".join(format_phrase([word]) for word in list_words(phrases)),
    ]
    return list(dict.fromkeys(queries))


def find_results(
    db_session: Session, *, user_id: UUID, request: SearchRequest, limit: int
) -> list[SearchResult]:
    """Return up to limit live items that contain every word of request.query, best first."""
    phrases = parse_query(request.query)
    if not phrases:
        return []
    words = list_words(phrases)
    rows = db_session.execute(
        SELECT_RESULTS,
        build_probe_parameters(user_id, build_lookups(words))
        | build_filter_parameters(request)
        | {
            "term_count": len(words),
            "term_weights": [1.0] * len(words),
            "phrase_queries": [*map(format_phrase, filter(needs_position_check, phrases))],
            "snippet_queries": build_snippet_queries(phrases),
            "offset": request.offset,
            "limit": limit,
        },
    )
    results = []
    for row in rows:
        snippet = (
            build_snippet(row.text, phrases)
            if row.text
            else build_title_snippet(row.title, phrases)
        )
        results.append(
            SearchResult(
                item_id=row.item_id,
                type=row.type,
                title=row.title,
                snippet=snippet.text,
                highlights=snippet.highlights,
                turn_id=row.turn_id,
            )
        )
    return results
