"""A stand-in for the model provider that answers by quoting the sources in its prompt."""

import asyncio
import json
import re
import threading
from collections.abc import AsyncGenerator, Sequence
from typing import Any, NamedTuple

from carrel.ask.language_model import LanguageModelError, Message

MAX_QUOTATION_COUNT = 3
# The fraction of the best sentence's matching terms that another sentence must exceed.
MIN_RELATIVE_MATCH = 0.5
MIN_TERM_LENGTH = 4
TERM_PREFIX_LENGTH = 5
RESUME_POLL_SECONDS = 0.005
SENTENCE_BOUNDARY = re.compile(r"(?<=[.!?])\s+|\n+")
# A source's own footnote marks would be read as citations.
INLINE_SYNTAX = re.compile(r"[*`]| ?\[\d+\]")


class Quotation(NamedTuple):
    sentence: str
    source_number: int
    is_statement: bool
    match_count: int


class QuotingLanguageModel:
    """Streams the source sentences that best match the question. Controls are thread-safe."""

    def __init__(self, *, token_delay_seconds: float = 0) -> None:
        self.requests: list[list[Message]] = []
        self.has_paused = threading.Event()
        self._token_delay_seconds = token_delay_seconds
        self._scripted_tokens: list[str] | None = None
        self._failure_token_index: int | None = None
        self._pause_token_index: int | None = None

    def answer_with(self, *tokens: str) -> None:
        self._scripted_tokens = list(tokens)

    def fail_after(self, *, token_count: int) -> None:
        self._failure_token_index = token_count

    def hang_after(self, *, token_count: int) -> None:
        """Hold every stream after token_count tokens, until resume is called."""
        self._pause_token_index = token_count

    def resume(self) -> None:
        """Release the held streams, and stop failing."""
        self._pause_token_index = None
        self._failure_token_index = None

    async def stream_answer(self, messages: Sequence[Message]) -> AsyncGenerator[str, None]:
        self.requests.append(list(messages))
        tokens = self._scripted_tokens
        if tokens is None:
            tokens = re.findall(r"\s*\S+", compose_answer(messages[-1].content))
        for index, token in enumerate(tokens):
            while index == self._pause_token_index:
                self.has_paused.set()
                await asyncio.sleep(RESUME_POLL_SECONDS)
            if index == self._failure_token_index:
                break
            yield token
            await asyncio.sleep(self._token_delay_seconds)
        if self._failure_token_index is not None:
            raise LanguageModelError("The stand-in was told to fail")


def compose_answer(request_json: str) -> str:
    """Answer a request in the JSON form of carrel.ask.prompts."""
    request = json.loads(request_json)
    if "transcript" in request:
        sentences = split_sentences(request["transcript"])[:MAX_QUOTATION_COUNT]
        return request["earlierSummary"] or " ".join(sentences)

    question_terms = extract_terms(request["question"])
    quotations = [select_quotation(source, question_terms) for source in request["sources"]]
    # The sort is stable, so equal scores keep the order of retrieval.
    best, *others = sorted(
        quotations, key=lambda entry: (entry.is_statement, entry.match_count), reverse=True
    )
    close_quotations = [
        quotation
        for quotation in others
        if quotation.is_statement == best.is_statement
        and (best.match_count == 0 or quotation.match_count > best.match_count * MIN_RELATIVE_MATCH)
    ]
    lines = [
        f"- {quotation.sentence} [{quotation.source_number}]"
        for quotation in [best, *close_quotations][:MAX_QUOTATION_COUNT]
    ]
    return "Here is what your library says:\n\n" + "\n".join(lines)


def select_quotation(source: dict[str, Any], question_terms: set[str]) -> Quotation:
    sentences = split_sentences(source["text"]) or [source["title"]]
    sentence = max(sentences, key=lambda text: len(extract_terms(text) & question_terms))
    return Quotation(
        sentence=sentence,
        source_number=source["number"],
        is_statement=" " in sentence and not sentence.endswith("?"),
        match_count=len(extract_terms(f"{source['title']} {sentence}") & question_terms),
    )


def split_sentences(text: str) -> list[str]:
    parts = (part.strip("#>-| ") for part in SENTENCE_BOUNDARY.split(INLINE_SYNTAX.sub("", text)))
    return [part for part in parts if part]


def extract_terms(text: str) -> set[str]:
    words = re.findall(r"\w+", text.casefold())
    return {word[:TERM_PREFIX_LENGTH] for word in words if len(word) >= MIN_TERM_LENGTH}
