"""A stand-in for the model provider that answers by quoting the sources in its prompt."""

import asyncio
import json
import re
import threading
from collections.abc import AsyncGenerator, Sequence

from carrel.ask.language_model import LanguageModelError, Message

MAX_QUOTATION_COUNT = 3
MIN_TERM_LENGTH = 4
TERM_PREFIX_LENGTH = 5
RESUME_POLL_SECONDS = 0.005
SENTENCE_BOUNDARY = re.compile(r"(?<=[.!?])\s+|\n+")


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
        return " ".join(split_sentences(request["transcript"])[:MAX_QUOTATION_COUNT])

    question_terms = extract_terms(request["question"])
    scored_lines = []
    for source in request["sources"]:
        sentences = split_sentences(source["text"]) or [source["title"]]
        sentence = max(sentences, key=lambda text: len(extract_terms(text) & question_terms))
        is_statement = " " in sentence and not sentence.endswith("?")
        match_count = len(extract_terms(f"{source['title']} {sentence}") & question_terms)
        scored_lines.append(((is_statement, match_count), f"- {sentence} [{source['number']}]"))
    # The sort is stable, so equal scores keep the order of retrieval.
    scored_lines.sort(key=lambda scored_line: scored_line[0], reverse=True)
    lines = [line for _, line in scored_lines[:MAX_QUOTATION_COUNT]]
    return "Here is what your library says:\n\n" + "\n".join(lines)


def split_sentences(text: str) -> list[str]:
    parts = (part.strip("#>-| ") for part in SENTENCE_BOUNDARY.split(re.sub(r"[*`]", "", text)))
    return [part for part in parts if part]


def extract_terms(text: str) -> set[str]:
    words = re.findall(r"\w+", text.casefold())
    return {word[:TERM_PREFIX_LENGTH] for word in words if len(word) >= MIN_TERM_LENGTH}
