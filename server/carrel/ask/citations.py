"""Builds citations whose snippets are cut from stored text, never taken from the model."""

import re
from collections.abc import Sequence

from carrel.ask.marks import remove_marks
from carrel.ask.schemas import Citation
from carrel.search.retrieval import RetrievedPassage
from carrel.search.tokenizer import tokenize_text

# A sentence within one line; past 280 characters, as many whole words as fit.
SENTENCE_PATTERN = re.compile(
    r"""
    \S.{0,278}? (?: (?<!\s\d)(?<!^\d)[.!?](?=\s) | [。！？] | $ )
    | \S.{0,279} (?=\s)
    | \S.{0,279}
    """,
    re.MULTILINE | re.VERBOSE,
)
LINE_MARKUP_PATTERN = re.compile(r"^(?:(?:#+|[>*-]|\d+\.)\s+)+")


def build_citations(answer: str, cited_passages: Sequence[RetrievedPassage]) -> list[Citation]:
    """Return a citation for each passage. The mark `[n]` in answer names cited_passages[n - 1]."""
    return [
        Citation(
            citation_number=number,
            item_id=passage.item_id,
            snippet=select_snippet(passage.text, claim=find_claim(answer, number)),
            author_role=passage.author_role,
            turn_id=passage.turn_id,
        )
        for number, passage in enumerate(cited_passages, start=1)
    ]


def find_claim(answer: str, citation_number: int) -> str:
    """Return the sentence of answer that precedes the first mark of citation_number."""
    preceding_text, _, _ = answer.partition(f"[{citation_number}]")
    sentences = SENTENCE_PATTERN.findall(remove_marks(preceding_text).rstrip())
    return sentences[-1] if sentences else answer


def select_snippet(passage_text: str, *, claim: str) -> str:
    """Return the sentence of passage_text that has the most text in common with claim."""
    claim_stems = extract_stems(claim)

    def score_sentence(sentence: str) -> int:
        # Weighting by length lets "Contoso" outweigh "of the".
        return sum(len(stem) ** 2 for stem in extract_stems(sentence) & claim_stems)

    sentences: list[str] = SENTENCE_PATTERN.findall(passage_text)
    return LINE_MARKUP_PATTERN.sub("", max(sentences, key=score_sentence, default="").strip())


def extract_stems(text: str) -> set[str]:
    return {token.stem for token in tokenize_text(text)}
