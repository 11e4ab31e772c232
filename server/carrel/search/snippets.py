"""Cuts a readable snippet from a passage, and finds the query's words in it."""

import re
from itertools import product
from typing import NamedTuple

from carrel.search.query import Phrase, QueryWord, list_words
from carrel.search.tokenizer import Token, locate_tokens

MAX_SNIPPET_LENGTH = 200
# A result card shows about this many characters, so the match must come early.
VISIBLE_LENGTH = 80
MAX_LEAD_LENGTH = 24
ELLIPSIS = "…"

# A passage is a fragment that may begin inside any construct, so a Markdown parser cannot read it.
MARKDOWN_REPLACEMENTS = [
    (re.compile(pattern, re.MULTILINE), replacement)
    for pattern, replacement in (
        (r"^[ \t]*(?:```|~~~).*$|^[ \t|:=*_-]{3,}$", ""),  # fences, rules and table dividers
        (r"^[ \t]*(?:(?:#{1,6}|[-*+>]|\[[ x]\])[ \t]+)+", ""),  # headings, lists and quotes
        (r"!?\[([^\[\]\n]*)\]\([^()\s]*\)", r"\1"),  # links and images
        (r"(?<![\w*])([*_])(?=[^\s*_])([^*_\n]+)(?<=\S)\1(?![\w*])", r"\2"),  # emphasis
        (r"(?<!\w)\*{2,3}(?=\S)|(?<=\S)\*{2,3}(?!\w)|~~|`", ""),  # strong, strikethrough, code
        (r"^[ \t]*\|(.*)\|[ \t]*$", r"\1"),  # table borders
    )
]


class Match(NamedTuple):
    start: int
    end: int
    phrase_index: int


class Snippet(NamedTuple):
    text: str
    highlights: list[tuple[int, int]]


def remove_markdown(text: str) -> str:
    for pattern, replacement in MARKDOWN_REPLACEMENTS:
        text = pattern.sub(replacement, text)
    return text


def has_term(token: Token, term: str, *, is_prefix: bool) -> bool:
    if is_prefix:
        return any(candidate.startswith(term) for candidate in token.terms)
    return term in token.terms


def count_matching_tokens(word: QueryWord, tokens: list[Token], index: int) -> int:
    """Return how many tokens match word at index, by the rules of query.format_phrase."""
    if index == len(tokens):
        return 0
    token, parts = tokens[index], word.token.parts
    if word.token.stem in token.terms or has_term(token, word.token.word, is_prefix=word.is_prefix):
        return 1
    if not parts:
        return 0

    def has_parts(candidates: list[Token]) -> bool:
        return len(candidates) == len(parts) and all(
            has_term(candidate, part, is_prefix=word.is_prefix and number == len(parts))
            for number, (candidate, part) in enumerate(zip(candidates, parts, strict=True), 1)
        )

    if has_parts([token] * len(parts)):
        return 1
    return len(parts) if has_parts(tokens[index : index + len(parts)]) else 0


def find_phrase_end(phrase: Phrase, tokens: list[Token], index: int) -> int | None:
    """Return the index after the tokens that match phrase from index, or None."""
    for word in phrase:
        token_count = count_matching_tokens(word, tokens, index)
        if token_count == 0:
            return None
        index += token_count
    return index


def list_candidate_spans(text: str, phrases: list[Phrase]) -> list[tuple[int, int]]:
    """Return the spans of text between runs of ASCII words that cannot match any query word.

    Tokenizing is most of a snippet's cost, and this spares it for nearly every word. Stemming
    changes at most the last two characters of what it keeps, so a match contains the rest.
    """
    terms = {term for word in list_words(phrases) for term in word.token.terms}
    stem_starts = "|".join(sorted(re.escape(term[: max(1, len(term) - 2)]) for term in terms))
    # An apostrophe or a thousands separator is not part of a term, so it can hide a stem's start.
    other_word = rf"(?!\S*?(?:{stem_starts}|'|,\d))(?=\S*[a-z\d])[!-~]+(?: |$)"
    other_words = re.compile(rf"(?<!\S)(?:{other_word})+", re.ASCII | re.IGNORECASE)
    edges = [0, *(edge for run in other_words.finditer(text) for edge in run.span()), len(text)]
    return list(zip(edges[::2], edges[1::2], strict=True))


def find_matches(text: str, phrases: list[Phrase]) -> list[Match]:
    matches = []
    for span_start, span_end in list_candidate_spans(text, phrases):
        located = list(locate_tokens(text[span_start:span_end]))
        tokens = [token for _, _, token in located]
        for (phrase_index, phrase), index in product(enumerate(phrases), range(len(tokens))):
            if end_index := find_phrase_end(phrase, tokens, index):
                start, end = located[index][0], located[end_index - 1][1]
                matches.append(Match(span_start + start, span_start + end, phrase_index))
    return sorted(matches)


def choose_anchor(matches: list[Match]) -> Match:
    """Return the earliest match that is closely followed by the most different phrases."""

    def count_visible_phrases(anchor: Match) -> int:
        end = anchor.start + VISIBLE_LENGTH
        return len({match.phrase_index for match in matches if anchor.start <= match.start < end})

    return max(matches, key=count_visible_phrases)


def find_window(text: str, anchor: Match) -> tuple[int, int]:
    start = 0
    if anchor.start > MAX_LEAD_LENGTH:
        space_index = text.find(" ", anchor.start - MAX_LEAD_LENGTH, anchor.start)
        # Without spaces the text is a URL or a script with wide characters.
        start = space_index + 1 if space_index >= 0 else anchor.start - MAX_LEAD_LENGTH // 2
    end = start + MAX_SNIPPET_LENGTH
    if end >= len(text):
        return start, len(text)
    space_index = text.rfind(" ", max(anchor.end, end - MAX_LEAD_LENGTH), end)
    return start, space_index if space_index >= 0 else end


def convert_to_highlights(text: str, matches: list[Match], *, shift: int) -> list[tuple[int, int]]:
    """Move matches by shift, and return those inside text as disjoint UTF-16 ranges."""
    ranges: list[tuple[int, int]] = []
    for match in matches:
        start, end = match.start + shift, min(match.end + shift, len(text))
        if ranges and start <= ranges[-1][1] < len(text):
            ranges[-1] = (ranges[-1][0], max(end, ranges[-1][1]))
        elif start < end:
            ranges.append((start, end))
    return [(count_code_units(text[:start]), count_code_units(text[:end])) for start, end in ranges]


def count_code_units(text: str) -> int:
    return len(text.encode("utf-16-le")) // 2


def find_best_matches(text: str, phrases: list[Phrase]) -> list[Match]:
    # A phrase that continues in the next passage is highlighted word by word.
    return find_matches(text, phrases) or find_matches(
        text, [[word] for word in list_words(phrases)]
    )


def build_title_snippet(title: str, phrases: list[Phrase]) -> Snippet:
    return Snippet(title, convert_to_highlights(title, find_best_matches(title, phrases), shift=0))


def build_snippet(passage_text: str, phrases: list[Phrase]) -> Snippet:
    text = " ".join(remove_markdown(passage_text).split())
    matches = find_best_matches(text, phrases)
    if not matches:
        # The match is in the markup itself, such as the address of a link.
        text = " ".join(passage_text.split())
        matches = find_best_matches(text, phrases)
    start, end = find_window(text, choose_anchor(matches) if matches else Match(0, 0, 0))
    lead = ELLIPSIS if start > 0 else ""
    visible = lead + text[start:end]
    highlights = convert_to_highlights(
        visible, [match for match in matches if match.start >= start], shift=len(lead) - start
    )
    return Snippet(visible + (ELLIPSIS if end < len(text) else ""), highlights)
