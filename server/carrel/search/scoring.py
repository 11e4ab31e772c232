"""The second stage of retrieval: orders the passages of the candidate items."""

from collections import Counter, defaultdict
from collections.abc import Iterator
from itertools import pairwise
from math import exp, log
from operator import attrgetter
from typing import NamedTuple
from uuid import UUID

from carrel.search.candidates import CandidateItem, CandidatePassage, Candidates
from carrel.search.passages import TITLE_POSITION
from carrel.search.question import Question

BM25_K1 = 0.8
BM25_B = 0.4
TYPICAL_WORD_COUNT = 50
# Keeps a very common term, such as the name of a frequent client, from counting for nothing.
IDF_FLOOR = 0.75
PASSAGES_PER_MATCHING_ITEM = 2

# A passage inherits this share of a term from the passages 1, 2, 3 and 4 positions away, since a
# reply rarely repeats the words of its question; and the first share from the title.
CONTEXT_SHARES = (0.35, 0.18, 0.09, 0.04)
WINDOW_SHARES = (*reversed(CONTEXT_SHARES), 1.0, *CONTEXT_SHARES)
PROXIMITY_DISTANCE = 2
PROXIMITY_SHARE = 0.75
PERIOD_SHARE = 0.5
ITEM_SCORE_SHARE = 0.5

USER_BOOST = 2.0
FIRST_PERSON_BOOST = 1.4
OPENING_BOOST = 1.3
TIME_WORD_BOOST = 1.6
PERIOD_BOOST = 1.5
RECENCY_SHARE = 0.15
RECENCY_SECONDS = 60 * 24 * 60 * 60

LEADING_ITEM_COUNT = 5
LENGTH_EXPONENT = 0.25


class ScoredPassage(NamedTuple):
    item_id: UUID
    position: int
    word_count: int
    score: float


def compute_term_weights(question: Question, candidates: Candidates) -> list[float]:
    """Weigh terms by rarity among passages: counted in the candidates, estimated elsewhere."""
    passage_counts: Counter[int] = Counter()
    item_counts: Counter[int] = Counter()
    for item in candidates.items:
        term_indexes = [index for passage in item.passages for index in passage.term_positions]
        passage_counts.update(term_indexes)
        item_counts.update(set(term_indexes))
    weights = []
    for index, term in enumerate(question.terms):
        extrapolated = item_counts[index] / len(candidates.items) * candidates.library_item_count
        match_count = candidates.match_counts.get(index, extrapolated)
        other_item_count = max(match_count - item_counts[index], 0)
        frequency = passage_counts[index] + other_item_count * PASSAGES_PER_MATCHING_ITEM
        idf = log(1 + max(candidates.library_passage_count - frequency, 0) / (frequency + 0.5))
        weights.append(term.weight * (IDF_FLOOR + idf))
    return weights


def spread_strengths(strengths: dict[int, float], *, passage_count: int) -> list[float]:
    """Return one term's strength at each position: its own, or what it inherits if that is more."""
    margin = len(CONTEXT_SHARES)
    spread = [CONTEXT_SHARES[0] * strengths.get(TITLE_POSITION, 0)] * (passage_count + 2 * margin)
    for position, strength in strengths.items():
        for index, share in enumerate(WINDOW_SHARES, start=position):
            if spread[index] < strength * share:
                spread[index] = strength * share
    return spread[margin:-margin]


def score_terms(passages: list[CandidatePassage], weights: list[float]) -> list[float]:
    """Return each passage's BM25 score, counting the terms that it inherits from its context."""
    strengths: defaultdict[int, dict[int, float]] = defaultdict(dict)
    for position, passage in enumerate(passages):
        length_factor = 1 - BM25_B + BM25_B * passage.word_count / TYPICAL_WORD_COUNT
        for term_index, word_positions in passage.term_positions.items():
            frequency = len(word_positions) / length_factor
            saturation = frequency * (BM25_K1 + 1) / (frequency + BM25_K1)
            strengths[term_index][position] = weights[term_index] * saturation
    columns = [spread_strengths(term, passage_count=len(passages)) for term in strengths.values()]
    return [*map(sum, zip(*columns, strict=True))] if columns else [0.0] * len(passages)


def score_proximity(term_positions: dict[int, list[int]], weights: list[float]) -> float:
    """Reward terms that are neighbours both in the question and in the passage."""
    return PROXIMITY_SHARE * sum(
        min(weights[first], weights[second])
        for first, second in pairwise(sorted(term_positions))
        if second == first + 1
        and any(
            abs(left - right) <= PROXIMITY_DISTANCE
            for left in term_positions[first]
            for right in term_positions[second]
        )
    )


def compute_boost(passage: CandidatePassage, question: Question) -> float:
    """Return how likely passage is to hold an answer, whatever its terms."""
    boost = 1.0 if passage.is_continuation else OPENING_BOOST
    if passage.is_by_user and question.is_about_user:
        boost *= USER_BOOST
    if passage.is_by_user and passage.has_first_person:
        boost *= FIRST_PERSON_BOOST
    if passage.has_time_word:
        boost *= TIME_WORD_BOOST
    return boost


def score_item_passages(
    item: CandidateItem, *, question: Question, weights: list[float], period_weight: float
) -> Iterator[ScoredPassage]:
    asked_timestamp = question.asked_at.timestamp()
    ranges = [(start.timestamp(), end.timestamp()) for start, end in question.time_ranges]
    term_scores = score_terms(item.passages, weights)
    if len(item.passages) > 1 and (title_terms := item.passages[TITLE_POSITION].term_positions):
        # A title is seldom a source itself, so the passage under it stands in for it.
        title_score = term_scores[TITLE_POSITION] + score_proximity(title_terms, weights)
        term_scores[TITLE_POSITION + 1] += title_score
    for position, passage in enumerate(item.passages):
        score = term_scores[position]
        if len(passage.term_positions) > 1:
            score += score_proximity(passage.term_positions, weights)
        time_boost = 1 + RECENCY_SHARE * exp(
            -abs(asked_timestamp - passage.timestamp) / RECENCY_SECONDS
        )
        if ranges and any(start <= passage.timestamp < end for start, end in ranges):
            score += PERIOD_SHARE * period_weight
            time_boost *= PERIOD_BOOST
        if score > 0 and passage.word_count > 0:
            score = score * compute_boost(passage, question) + ITEM_SCORE_SHARE * item.score
            yield ScoredPassage(item.id, position, passage.word_count, score * time_boost)


def rank_passages(question: Question, candidates: Candidates) -> list[ScoredPassage]:
    """Return the best passage of each leading item, then the rest by value for their length."""
    weights = compute_term_weights(question, candidates)
    get_score = attrgetter("score")
    best_passages, remaining = [], []
    for item in candidates.items:
        scored = score_item_passages(
            item, question=question, weights=weights, period_weight=candidates.period_weight
        )
        passages = sorted(scored, key=get_score, reverse=True)
        best_passages += passages[:1]
        remaining += passages[1:]
    best_passages.sort(key=get_score, reverse=True)
    remaining += best_passages[LEADING_ITEM_COUNT:]
    remaining.sort(
        key=lambda passage: passage.score / passage.word_count**LENGTH_EXPONENT, reverse=True
    )
    return best_passages[:LEADING_ITEM_COUNT] + remaining
