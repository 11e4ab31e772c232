"""Parses the text of the search box."""

import re
from typing import NamedTuple

from carrel.search.postings import MAX_TERM_COUNT, Lookup
from carrel.search.tokenizer import Token, tokenize_text

QUOTE_PATTERN = re.compile('["“”„«»]')
# A comma separates words as a space does, except inside a number.
SEPARATOR_PATTERN = re.compile(r"[\s;，、。；]|,(?!\d)")
# An exact word outranks a longer word that starts with it, and the parts of a compound.
INEXACT_MATCH_WEIGHT = 0.25


class QueryWord(NamedTuple):
    token: Token
    is_prefix: bool = False


# Words that must be adjacent: quoted text, or text without spaces such as main.py or 供应商.
Phrase = list[QueryWord]


def parse_query(query: str) -> list[Phrase]:
    """Return the phrases that an item must all contain. The last word is a prefix unless quoted."""
    segments = QUOTE_PATTERN.split(query)
    phrases: list[Phrase] = []
    remaining_count = MAX_TERM_COUNT
    is_last_word_open = False
    for index, segment in enumerate(segments):
        is_quoted = index % 2 == 1
        for phrase_text in [segment] if is_quoted else SEPARATOR_PATTERN.split(segment):
            if tokens := tokenize_text(phrase_text)[:remaining_count]:
                phrases.append([QueryWord(token) for token in tokens])
                remaining_count -= len(tokens)
                is_last_word_open = index == len(segments) - 1
    if is_last_word_open:
        last_token = phrases[-1][-1].token
        phrases[-1][-1] = QueryWord(last_token, is_prefix=not last_token.is_unspaced)
    return phrases


def list_words(phrases: list[Phrase]) -> list[QueryWord]:
    return [word for phrase in phrases for word in phrase]


def build_lookups(words: list[QueryWord]) -> list[Lookup]:
    """Return lookups that find every item with a word; format_phrase gives the exact condition."""
    lookups = []
    for index, (token, is_prefix) in enumerate(words):
        inexact_patterns = [f"@{token.word}:*"] if is_prefix else []
        if token.parts:
            longest_part = max(token.parts, key=len)
            is_open = is_prefix and longest_part == token.parts[-1]
            inexact_patterns.append(f"@{longest_part}:*" if is_open else f"@{longest_part}")
        lookups.append(Lookup(index, f"@{token.stem}"))
        if inexact_patterns:
            pattern = f"({' | '.join(inexact_patterns)}) & !@{token.stem}"
            lookups.append(Lookup(index, pattern, INEXACT_MATCH_WEIGHT))
    return lookups


def needs_position_check(phrase: Phrase) -> bool:
    return len(phrase) > 1 or bool(phrase[0].token.parts)


def format_parts(word: QueryWord, *, operator: str) -> str:
    return operator.join(word.token.parts) + (":*" if word.is_prefix else "")


def format_word(word: QueryWord) -> str:
    """Return a tsquery for word at one position: whole, or as parts of a longer compound."""
    alternatives = [word.token.stem]
    if word.is_prefix:
        alternatives.append(f"{word.token.word}:*")
    if word.token.parts:
        alternatives.append(format_parts(word, operator=" <0> "))
    return f"({' | '.join(alternatives)})"


def format_phrase(phrase: Phrase) -> str:
    """Return phrase as a tsquery over Passage.terms. gpt4 also matches GPT-4."""
    joined = " <-> ".join(map(format_word, phrase))
    if not any(word.token.parts for word in phrase):
        return joined
    # A separate alternative, because <-> misplaces an operand whose branches differ in width.
    separated = " <-> ".join(
        format_parts(word, operator=" <-> ") if word.token.parts else format_word(word)
        for word in phrase
    )
    return f"({joined} | {separated})"
