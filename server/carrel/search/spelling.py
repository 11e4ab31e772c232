"""Suggests a spelling from the live items of the user, for a search without results."""

from collections.abc import Sequence
from string import ascii_lowercase
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session

from carrel.search.postings import PROBES_SQL, Lookup, build_probe_parameters
from carrel.search.results import IS_SEARCHED_ITEM_SQL, build_filter_parameters, find_results
from carrel.search.schemas import SearchRequest
from carrel.search.tokenizer import Token, locate_tokens

MAX_CORRECTION_COUNT = 3
CORRECTABLE_LENGTHS = range(3, 25)
# Folded letters, as the tokenizer writes them.
ALPHABETS = (ascii_lowercase, "абвгдежзиклмнопрстуфхцчшщъыьэюяіє", "αβγδεζηθικλμνξοπρστυφχψω")

SELECT_KNOWN_TERMS = text(f"""
    WITH {PROBES_SQL}
    SELECT term_index, (array_agg(item_id))[1] AS item_id
    FROM probes, LATERAL (
        SELECT item_id
        FROM (SELECT user_id, item_id FROM item_terms WHERE keys @@ key_query OFFSET 0) AS hits
        WHERE user_id = :user_id AND EXISTS (
            SELECT FROM items WHERE items.id = item_id AND {IS_SEARCHED_ITEM_SQL} OFFSET 0
        )
        -- A few items are enough to tell a usual word from a rare one.
        LIMIT 10
    ) AS live_hits
    GROUP BY term_index
    ORDER BY count(*) DESC, term_index
""")

SELECT_PASSAGE_TEXT = text("""
    SELECT text FROM passages
    WHERE user_id = :user_id AND item_id = :item_id AND terms @@ CAST(:term AS tsquery)
    LIMIT 1
""")


def list_edits(word: str) -> list[str]:
    """Return the strings one transposition, insertion, substitution or deletion away from word."""
    letters = next((alphabet for alphabet in ALPHABETS if word[0] in alphabet), word)
    splits = [(word[:index], word[index:]) for index in range(len(word) + 1)]
    edits = [
        *(head + tail[1] + tail[0] + tail[2:] for head, tail in splits if len(tail) > 1),
        *(head + letter + tail for head, tail in splits for letter in letters),
        *(head + letter + tail[1:] for head, tail in splits if tail for letter in letters),
        *(head + tail[1:] for head, tail in splits if tail),
    ]
    return list(dict.fromkeys(edits))


def find_known_terms(
    db_session: Session, *, user_id: UUID, request: SearchRequest, lookups: Sequence[Lookup]
) -> dict[int, UUID]:
    """Map the index of each term in a searched item to one such item, commonest term first."""
    rows = db_session.execute(
        SELECT_KNOWN_TERMS,
        build_probe_parameters(user_id, lookups) | build_filter_parameters(request),
    )
    return {row.term_index: row.item_id for row in rows}


def correct_word(
    db_session: Session, *, user_id: UUID, request: SearchRequest, token: Token
) -> str | None:
    if not token.word.isalpha() or len(token.word) not in CORRECTABLE_LENGTHS:
        return None
    edits = list_edits(token.word)
    lookups = [Lookup(index, f"@{edit}") for index, edit in enumerate(edits)]
    known_terms = find_known_terms(db_session, user_id=user_id, request=request, lookups=lookups)
    if not known_terms:
        return None
    index, item_id = next(iter(known_terms.items()))
    # The term may be a stem, or lack its accents, so the spelling comes from a passage.
    passage_text: str = (
        db_session.scalar(
            SELECT_PASSAGE_TEXT, {"user_id": user_id, "item_id": item_id, "term": edits[index]}
        )
        or ""
    )
    spellings = (
        passage_text[start:end].lower()
        for start, end, candidate in locate_tokens(passage_text)
        if edits[index] in (candidate.word, candidate.stem)
    )
    return next(spellings, edits[index])


def suggest_query(db_session: Session, *, user_id: UUID, request: SearchRequest) -> str | None:
    """Return request.query with its unknown words corrected, if that query has results."""
    located = list(locate_tokens(request.query))
    lookups = [Lookup(index, f"@{token.stem}") for index, (_, _, token) in enumerate(located)]
    known_terms = find_known_terms(db_session, user_id=user_id, request=request, lookups=lookups)
    unknown = [entry for index, entry in enumerate(located) if index not in known_terms]
    if len(unknown) > MAX_CORRECTION_COUNT:
        return None
    query = request.query
    for start, end, token in reversed(unknown):
        if correction := correct_word(db_session, user_id=user_id, request=request, token=token):
            query = query[:start] + correction + query[end:]
    if query == request.query:
        return None
    corrected = request.model_copy(update={"query": query})
    return query if find_results(db_session, user_id=user_id, request=corrected, limit=1) else None
