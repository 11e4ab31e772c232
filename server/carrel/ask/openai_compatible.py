"""A LanguageModel for any endpoint that speaks OpenAI's chat completions protocol."""

import asyncio
from collections.abc import AsyncGenerator, Sequence
from typing import cast

import openai
from openai.types.chat import ChatCompletionMessageParam

from carrel.ask.language_model import (
    LanguageModelBusyError,
    LanguageModelError,
    LanguageModelTimeoutError,
    Message,
)
from carrel.settings import Settings

MAX_RETRY_COUNT = 2
OVERLOAD_STATUS_CODES = (429, 503)
# The client refuses an empty key, and would otherwise read OPENAI_API_KEY.
PLACEHOLDER_API_KEY = "none"


class OpenAiCompatibleModel:
    def __init__(
        self, client: openai.AsyncOpenAI, *, model_name: str, timeout_seconds: float
    ) -> None:
        self._client = client.with_options(timeout=timeout_seconds)
        self._timeout_seconds = timeout_seconds
        self._model_name = model_name

    async def stream_answer(self, messages: Sequence[Message]) -> AsyncGenerator[str, None]:
        finish_reason = None
        # A provider's error text can quote the prompt, so neither it nor its cause is kept.
        try:
            # The client's own timeout starts again with each retry.
            async with asyncio.timeout(self._timeout_seconds):
                stream = await self._client.chat.completions.create(
                    model=self._model_name,
                    messages=[to_message_param(message) for message in messages],
                    stream=True,
                )
            async with stream:
                async for chunk in stream:
                    for choice in chunk.choices:
                        finish_reason = choice.finish_reason or finish_reason
                        if choice.delta.content:
                            yield choice.delta.content
        except (TimeoutError, openai.APITimeoutError):
            raise LanguageModelTimeoutError("The provider request timed out") from None
        except openai.APIStatusError as error:
            is_overloaded = error.status_code in OVERLOAD_STATUS_CODES
            error_class = LanguageModelBusyError if is_overloaded else LanguageModelError
            raise error_class(f"The provider answered status_code={error.status_code}") from None
        except (openai.APIError, ValueError) as error:
            raise LanguageModelError(f"The stream raised {type(error).__name__}") from None
        if finish_reason != "stop":
            raise LanguageModelError(f"The stream ended with finish_reason={finish_reason}")


def to_message_param(message: Message) -> ChatCompletionMessageParam:
    return cast(ChatCompletionMessageParam, {"role": message.role, "content": message.content})


def create_language_model(settings: Settings) -> OpenAiCompatibleModel | None:
    """Return None without LLM_BASE_URL: the client would default to a hosted service."""
    if not settings.llm_base_url:
        return None
    if not settings.llm_model:
        raise ValueError("LLM_MODEL is required when LLM_BASE_URL is set")
    api_key = settings.llm_api_key.get_secret_value() if settings.llm_api_key else ""
    client = openai.AsyncOpenAI(
        base_url=settings.llm_base_url,
        api_key=api_key or PLACEHOLDER_API_KEY,
        max_retries=MAX_RETRY_COUNT,
    )
    return OpenAiCompatibleModel(
        client, model_name=settings.llm_model, timeout_seconds=settings.llm_timeout_seconds
    )
