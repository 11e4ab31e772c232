"""The interface between Carrel and a model provider."""

from collections.abc import AsyncGenerator, Sequence
from dataclasses import dataclass
from typing import Literal, Protocol

from carrel.errors import CarrelError


@dataclass(frozen=True)
class Message:
    role: Literal["system", "user", "assistant"]
    content: str


class LanguageModelError(CarrelError):
    """The provider did not complete its answer. The message holds no prompt or answer text."""

    status_code = 502
    code = "model_failed"


class LanguageModelTimeoutError(LanguageModelError):
    code = "model_timeout"


class LanguageModelBusyError(LanguageModelError):
    code = "model_busy"


class LanguageModel(Protocol):
    def stream_answer(self, messages: Sequence[Message]) -> AsyncGenerator[str, None]:
        """Yield the answer's text in order. Raise LanguageModelError unless it is complete."""
        ...
