"""Splits an item into passages, each a verbatim part of one text field or chat turn."""

import re
from collections.abc import Iterator
from datetime import datetime
from typing import NamedTuple

from carrel.library.models import Bookmark, Chat, Item, Note, TabSession, VoiceNote
from carrel.search.models import AuthorRole

TITLE_POSITION = 0
MAX_PASSAGE_WORD_COUNT = 100
MAX_PASSAGE_LENGTH = 1_000
MAX_BYTES_PER_WORD = 10

WORDS_PATTERN = re.compile(rf"(?:\S+\s*){{1,{MAX_PASSAGE_WORD_COUNT}}}")
NON_WHITESPACE_PATTERN = re.compile(r"\S")
# Each matches up to the last boundary of its kind: line, sentence, whitespace, punctuation.
BOUNDARY_PATTERNS = [
    re.compile(f"(?s:.*)(?:{boundary})") for boundary in (r"\n", r"[.!?]\s|[。！？]", r"\s", r"\W")
]


class TextField(NamedTuple):
    text: str
    author_role: AuthorRole
    created_at: datetime
    turn_id: str | None = None


class PassageContent(NamedTuple):
    position: int
    text: str
    author_role: AuthorRole
    created_at: datetime
    turn_id: str | None
    is_continuation: bool
    word_count: int


def count_words(text: str) -> int:
    """Count words; text with few spaces (Chinese, URLs, data) counts by its size instead."""
    return max(len(text.split()), len(text.encode()) // MAX_BYTES_PER_WORD)


def find_passage_end(text: str, start: int) -> int:
    words = WORDS_PATTERN.match(text, start, start + MAX_PASSAGE_LENGTH)
    if words is None or words.end() == len(text):
        return len(text)
    midpoint = (start + words.end()) // 2
    for pattern in BOUNDARY_PATTERNS:
        if boundary := pattern.match(text, midpoint, words.end()):
            return boundary.end()
    return words.end()


def split_text(text: str) -> Iterator[str]:
    """Split text at natural boundaries. Only whitespace between passages is dropped."""
    end = 0
    while first_character := NON_WHITESPACE_PATTERN.search(text, end):
        start = first_character.start()
        end = find_passage_end(text, start)
        yield text[start:end].rstrip()


def get_body_fields(item: Item) -> Iterator[TextField]:
    match item:
        case Note():
            yield TextField(item.body, AuthorRole.USER, item.created_at)
        case Bookmark():
            yield TextField(item.description or "", AuthorRole.PAGE, item.created_at)
            yield TextField(item.url, AuthorRole.PAGE, item.created_at)
        case TabSession():
            yield TextField(item.note, AuthorRole.USER, item.created_at)
            for tab in item.tabs:
                yield TextField(tab["title"], AuthorRole.PAGE, item.created_at)
                yield TextField(tab["url"], AuthorRole.PAGE, item.created_at)
        case VoiceNote():
            yield TextField(item.transcript, AuthorRole.USER, item.created_at)
            yield TextField(item.summary or "", AuthorRole.ASSISTANT, item.created_at)
        case Chat():
            for turn in item.turns:
                turn_time = turn["createdAt"]
                created_at = datetime.fromisoformat(turn_time) if turn_time else item.created_at
                yield TextField(turn["markdown"], AuthorRole(turn["role"]), created_at, turn["id"])


def split_item(item: Item) -> list[PassageContent]:
    """Return the title of item, even if empty, and then its body in reading order."""
    body: list[PassageContent] = []
    for field in get_body_fields(item):
        for index, text in enumerate(split_text(field.text)):
            body.append(
                PassageContent(
                    position=len(body) + 1,
                    text=text,
                    author_role=field.author_role,
                    created_at=field.created_at,
                    turn_id=field.turn_id,
                    is_continuation=index > 0,
                    word_count=count_words(text),
                )
            )
    is_title_content = isinstance(item, Bookmark) or not body
    title = PassageContent(
        position=TITLE_POSITION,
        text=item.title,
        author_role=AuthorRole.PAGE if isinstance(item, Bookmark | Chat) else AuthorRole.USER,
        created_at=item.created_at,
        turn_id=None,
        is_continuation=False,
        word_count=count_words(item.title) if is_title_content else 0,
    )
    return [title, *body]
