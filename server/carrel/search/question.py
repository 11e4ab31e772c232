"""Reads a question: its weighted terms, the periods that it names, and what it asks for."""

import re
from dataclasses import dataclass
from datetime import MAXYEAR, date, datetime, time, timedelta
from typing import NamedTuple

from carrel.search.dates import extract_periods
from carrel.search.english import FRAMING_WORDS, IRREGULAR_FORMS, STOP_WORDS
from carrel.search.postings import MAX_TERM_COUNT
from carrel.search.tokenizer import locate_tokens, stem_word, tokenize_text

FRAMING_WEIGHT = 0.4
DATE_TEXT_WEIGHT = 0.5
NAME_WEIGHT = 1.3
PART_WEIGHT = 0.3
MIN_PART_LENGTH = 3
# People often write about an event on the following day.
DAYS_AFTER_PERIOD = 1

FRAMING_STEMS = frozenset(map(stem_word, FRAMING_WORDS))
STEM_GROUPS = {
    stem_word(form): tuple(dict.fromkeys(map(stem_word, forms)))
    for forms in IRREGULAR_FORMS
    for form in forms
}

FIRST_PERSON_PATTERN = re.compile(r"\b(?:i|my|we|our)\b")
# Instructions, and what an assistant said, are in the assistant's turns.
ASSISTANT_PATTERN = re.compile(
    r"\bhow (?:to|do|can|should)\b|\bdid you\b|\byou (?:\w+ed|said|told|gave|wrote)\b"
    r"|\b(?:assistant|chatgpt|claude|gemini|perplexity|deepseek|grok)\b"
)
TIME_QUESTION_PATTERN = re.compile(
    r"^when\b|\bhow long\b|\bwhat (?:day|date|month|year)\b|\bhow many (?:day|week|month|year)s\b"
)


class QuestionTerm(NamedTuple):
    # Any of these counts as the term: buy and bought.
    stems: tuple[str, ...]
    weight: float
    # A framing term refines the order of passages, but never selects an item.
    is_framing: bool = False


class TimeRange(NamedTuple):
    start: datetime
    end: datetime


@dataclass(frozen=True)
class Question:
    terms: list[QuestionTerm]
    time_ranges: list[TimeRange]
    asked_at: datetime
    is_about_user: bool
    is_about_time: bool


def extract_terms(text: str, *, undated_text: str) -> list[QuestionTerm]:
    undated_stems = {token.stem for token in tokenize_text(undated_text)}
    terms: dict[tuple[str, ...], QuestionTerm] = {}
    for start, end, token in locate_tokens(text):
        is_acronym = end - start > 1 and text[start:end].isupper() and not text.isupper()
        if token.word in STOP_WORDS and not is_acronym:
            continue
        stems = STEM_GROUPS.get(token.stem, (token.stem,))
        is_name = start > 0 and text[start].isupper()
        if token.stem not in undated_stems:
            term = QuestionTerm(stems, DATE_TEXT_WEIGHT)
        elif FRAMING_STEMS.intersection(stems):
            term = QuestionTerm(stems, FRAMING_WEIGHT, is_framing=True)
        else:
            term = QuestionTerm(stems, NAME_WEIGHT if is_name else 1.0)
        terms.setdefault(stems, term)
        for part in token.parts:
            if len(part) >= MIN_PART_LENGTH and part not in STOP_WORDS:
                terms.setdefault((part,), QuestionTerm((part,), PART_WEIGHT))
    return list(terms.values())[:MAX_TERM_COUNT]


def parse_question(text: str, *, asked_at: datetime) -> Question:
    """Parse text. Days are those of asked_at's time zone."""

    def get_midnight(day: date) -> datetime:
        return datetime.combine(day, time(), asked_at.tzinfo)

    periods, undated_text = extract_periods(text, asked_at.date())
    lowered = text.lower()
    return Question(
        terms=extract_terms(text, undated_text=undated_text),
        time_ranges=[
            TimeRange(
                get_midnight(period.first_day),
                get_midnight(period.last_day + timedelta(days=1 + DAYS_AFTER_PERIOD)),
            )
            for period in periods
            if period.last_day.year < MAXYEAR
        ],
        asked_at=asked_at,
        is_about_user=bool(
            FIRST_PERSON_PATTERN.search(lowered) and not ASSISTANT_PATTERN.search(lowered)
        ),
        is_about_time=bool(TIME_QUESTION_PATTERN.search(lowered)),
    )
