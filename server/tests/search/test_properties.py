"""Seeded property tests of the tokenizer and of what is built on it."""

from itertools import pairwise

from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import text

from carrel.search.index import format_tsvector
from carrel.search.passages import MAX_PASSAGE_LENGTH, MAX_PASSAGE_WORD_COUNT, split_text
from carrel.search.query import format_phrase, parse_query
from carrel.search.snippets import build_snippet
from carrel.search.tokenizer import locate_tokens, tokenize_text
from tests.support.search import read_highlights

SEEDED = settings(derandomize=True, database=None, deadline=None, max_examples=200)

STORABLE_CHARACTERS = st.characters(codec="utf-8", exclude_characters="\x00")
FRAGMENTS = st.sampled_from(
    [*"aZ9 \n'’,.\"+#*_`:&|!()\\<éßİﬁ½项目ｶﾞกั🎉\u0301\u200d", "1,200", "C++", "'s", "getURL"]
)
TEXTS = st.lists(FRAGMENTS | STORABLE_CHARACTERS, max_size=40).map("".join)
LONG_TEXTS = st.lists(st.tuples(TEXTS, st.integers(1, 150)), max_size=3).map(
    lambda runs: "".join(run * count for run, count in runs)
)


@SEEDED
@given(TEXTS)
def test_token_ranges_are_ordered_and_inside_the_text(source):
    offsets = [offset for start, end, _ in locate_tokens(source) for offset in (start, end)]

    assert all(first <= second for first, second in pairwise([0, *offsets, len(source)]))


@SEEDED
@given(TEXTS)
def test_located_tokens_are_the_indexed_tokens(source):
    assert [token for _, _, token in locate_tokens(source)] == tokenize_text(source)


@SEEDED
@given(st.text("abcXYZéÜñ ", max_size=30))
def test_case_does_not_change_a_word(source):
    def list_words(variant):
        return [token.word for token in tokenize_text(variant)]

    assert list_words(source.upper()) == list_words(source.lower())


def test_postgresql_matches_any_text_with_itself_as_the_query(session_factory):
    @SEEDED
    @given(TEXTS)
    def check_match(source):
        for phrase in parse_query(source):
            assert db_session.scalar(
                text("SELECT CAST(:terms AS tsvector) @@ CAST(:query AS tsquery)"),
                {"terms": format_tsvector(source), "query": format_phrase(phrase)},
            )

    with session_factory() as db_session:
        check_match()


@SEEDED
@given(TEXTS)
def test_text_that_is_its_own_query_has_highlights_of_whole_characters(source):
    phrases = parse_query(source)

    highlighted = read_highlights(*build_snippet(source, phrases))

    assert bool(highlighted) == bool(phrases)
    assert all(highlighted)


@SEEDED
@given(LONG_TEXTS)
def test_passages_are_verbatim(source):
    assert all(passage in source for passage in split_text(source))


@SEEDED
@given(LONG_TEXTS)
def test_passages_lose_only_whitespace(source):
    assert "".join("".join(split_text(source)).split()) == "".join(source.split())


@SEEDED
@given(LONG_TEXTS)
def test_passages_are_within_the_size_limits(source):
    for passage in split_text(source):
        assert 0 < len(passage) <= MAX_PASSAGE_LENGTH
        assert len(passage.split()) <= MAX_PASSAGE_WORD_COUNT
