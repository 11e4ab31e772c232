from dataclasses import dataclass

from carrel.ask.language_model import LanguageModel


@dataclass(frozen=True)
class Services:
    """External systems that an entry point hands to create_app."""

    language_model: LanguageModel | None
