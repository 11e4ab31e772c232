"""The one tokenizer of documents, queries and highlights."""

import unicodedata
from collections.abc import Iterator
from functools import lru_cache
from typing import NamedTuple

import regex
from Stemmer import Stemmer

MAX_TERM_LENGTH = 64
# A word with more parts is a hash or encoded data, whose parts mean nothing.
MAX_PART_COUNT = 10
# Together these bound the memory of the chunk cache.
MAX_CACHED_CHUNK_COUNT = 100_000
MAX_CACHED_CHUNK_LENGTH = 40
MAX_CACHED_TOKEN_COUNT = 3

UNSPACED = (
    r"[[\p{L}\p{Nl}]&&[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{Hangul}"
    r"\p{Thai}\p{Lao}\p{Khmer}\p{Myanmar}]]"
)
SPACED = rf"[[\p{{L}}\p{{N}}]--{UNSPACED}]"
MARK = r"[\p{M}\uff9e\uff9f]"
CLITIC = rf"['’](?i:s|d|m|ll|re|ve)(?!{SPACED})"
WORD_PATTERN = regex.compile(
    rf"""
    (?P<unspaced>{UNSPACED}{MARK}{{0,8}})
    | (?P<spaced>
        {SPACED}
        (?: [{SPACED}\p{{M}}]+
          | [\u00ad\u200c\u200d](?={SPACED})        # soft hyphen and joiners
          | (?<=\d),(?=\d{{3}}(?!\d))               # 1,200
          | (?!{CLITIC})(?<=\p{{L}})['’](?={SPACED})  # O'Brien
        )*
        (?: (?<=\b[A-Za-z])(?:\+\+|\#(?!{SPACED})) )?  # C++ and C#
      )
      (?:{CLITIC})?
    """,
    regex.VERBOSE | regex.VERSION1,
)
PART_PATTERN = regex.compile(
    r"\p{N}+|(?:\p{Lu}\p{M}*){2,}s?(?!\p{Ll})|\p{Lu}?[[\p{L}\p{M}\u00ad\u200c\u200d]--\p{Lu}]+|\p{Lu}",
    regex.VERSION1,
)
# The stemmer keeps the s of PDFs and APIs.
PLURAL_ACRONYM_PATTERN = regex.compile(r"[A-Z]{2,}s")
# Accents, Hebrew and Arabic vowel points, variation selectors, and any punctuation in a word.
IGNORED_CHARACTERS = regex.compile(
    r"[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\p{VS}]|[^\p{L}\p{N}\p{M}+#]"
)
UNDECOMPOSABLE_LETTERS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "ð": "d", "ı": "i", "æ": "ae", "œ": "oe"}
)


class Token(NamedTuple):
    """A word, or one character of a script without spaces. It occupies one phrase position."""

    start: int
    end: int
    # The word without case and accents; if is_unspaced, the character and its successor.
    word: str
    stem: str
    # The stems of the camelCase and letter/digit parts; empty if the word has only one part.
    parts: tuple[str, ...]
    # Every term under which the token is indexed.
    terms: tuple[str, ...]
    is_unspaced: bool


def fold_word(word: str) -> str:
    """Remove case, accents, compatibility forms and punctuation from word."""
    if word.isascii() and word.isalnum():
        return word.lower()[:MAX_TERM_LENGTH]
    folded = unicodedata.normalize("NFKD", unicodedata.normalize("NFKD", word).casefold())
    folded = IGNORED_CHARACTERS.sub("", folded).translate(UNDECOMPOSABLE_LETTERS)
    return unicodedata.normalize("NFC", folded)[:MAX_TERM_LENGTH]


fold_character = lru_cache(maxsize=20_000)(fold_word)


def stem_word(word: str) -> str:
    # A Stemmer is not thread-safe, and is cheap to create without its cache.
    stem: str = Stemmer("english", 0).stemWord(word)
    return stem


def create_spaced_token(match: regex.Match[str]) -> Token:
    word = fold_word(match["spaced"])
    stem = stem_word(word[:-1] if PLURAL_ACRONYM_PATTERN.fullmatch(match["spaced"]) else word)
    raw_parts = PART_PATTERN.findall(match["spaced"])
    is_compound = 1 < len(raw_parts) <= MAX_PART_COUNT
    part_words = [*filter(None, map(fold_word, raw_parts))] if is_compound else []
    parts = tuple(map(stem_word, part_words))
    terms = tuple(dict.fromkeys([stem, word, *parts, *part_words]))
    return Token(*match.span(), word, stem, parts, terms, is_unspaced=False)


def create_unspaced_token(match: regex.Match[str], next_match: regex.Match[str] | None) -> Token:
    character = fold_character(match[0])
    if next_match and next_match["unspaced"] and next_match.start() == match.end():
        bigram = character + fold_character(next_match[0])
        return Token(*match.span(), bigram, bigram, (), (character, bigram), is_unspaced=True)
    return Token(*match.span(), character, character, (), (character,), is_unspaced=True)


def analyze_chunk(chunk: str) -> tuple[Token, ...]:
    matches = list(WORD_PATTERN.finditer(chunk))
    tokens = (
        create_unspaced_token(match, next_match)
        if match["unspaced"]
        else create_spaced_token(match)
        for match, next_match in zip(matches, [*matches[1:], None], strict=False)
    )
    return tuple(token for token in tokens if all(token.terms))


@lru_cache(maxsize=MAX_CACHED_CHUNK_COUNT)
def get_cached_tokens(chunk: str) -> tuple[Token, ...] | None:
    """Return the tokens of chunk, or None if they are too many to keep."""
    tokens = analyze_chunk(chunk)
    return tokens if len(tokens) <= MAX_CACHED_TOKEN_COUNT else None


def tokenize_chunk(chunk: str) -> tuple[Token, ...]:
    """Tokenize a string without whitespace. Offsets are relative to chunk."""
    tokens = get_cached_tokens(chunk) if len(chunk) <= MAX_CACHED_CHUNK_LENGTH else None
    return analyze_chunk(chunk) if tokens is None else tokens


def tokenize_text(text: str) -> list[Token]:
    """Tokenize text. Offsets are relative to each token's chunk; locate_tokens resolves them."""
    return [token for chunk in text.split() for token in tokenize_chunk(chunk)]


def locate_tokens(text: str) -> Iterator[tuple[int, int, Token]]:
    """Yield the tokens of tokenize_text with their start and end in text, in code points."""
    offset = 0
    for chunk in text.split():
        offset = text.index(chunk, offset)
        for token in tokenize_chunk(chunk):
            yield offset + token.start, offset + token.end, token
        offset += len(chunk)
