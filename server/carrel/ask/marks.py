"""Checks and renumbers the citation marks in an answer as it streams."""

import re

SYNTAX_PATTERN = re.compile(r"`+|\n|(?P<space> ?)\[(?P<numbers>\d{1,3}(?:, ?\d{1,3})*)\]")
# The end of a chunk that the next chunk could turn into a mark or a longer code delimiter.
INCOMPLETE_SUFFIX_PATTERN = re.compile(r"(?:`+| ?(?:\[[\d, ]*)?)\Z")
MIN_FENCE_LENGTH = 3


class MarkRewriter:
    """Numbers marks by first use, and drops those that name no source. Code stays as it is."""

    def __init__(self, *, source_count: int) -> None:
        # The source at cited_source_indexes[n - 1] is the one that the rewritten `[n]` names.
        self.cited_source_indexes: list[int] = []
        self._source_count = source_count
        self._pending_text = ""
        self._code_delimiter = ""

    def rewrite_chunk(self, chunk: str) -> str:
        """Return the text that is final after chunk. The rest is held for the next call."""
        text = self._pending_text + chunk
        suffix = INCOMPLETE_SUFFIX_PATTERN.search(text)
        final_length = suffix.start() if suffix else len(text)
        self._pending_text = text[final_length:]
        return SYNTAX_PATTERN.sub(self._rewrite_syntax, text[:final_length])

    def flush_text(self) -> str:
        text, self._pending_text = self._pending_text, ""
        return text

    def _rewrite_syntax(self, match: re.Match[str]) -> str:
        if match["numbers"] is None:
            self._track_code(match[0])
            return match[0]
        if self._code_delimiter:
            return match[0]
        indexes = dict.fromkeys(int(number) - 1 for number in match["numbers"].split(","))
        marks = [self._format_mark(index) for index in indexes if 0 <= index < self._source_count]
        return match["space"] + "".join(marks) if marks else ""

    def _track_code(self, syntax: str) -> None:
        if syntax == "\n":
            if len(self._code_delimiter) < MIN_FENCE_LENGTH:
                self._code_delimiter = ""
        elif not self._code_delimiter:
            self._code_delimiter = syntax
        elif syntax == self._code_delimiter:
            self._code_delimiter = ""

    def _format_mark(self, source_index: int) -> str:
        if source_index not in self.cited_source_indexes:
            self.cited_source_indexes.append(source_index)
        return f"[{self.cited_source_indexes.index(source_index) + 1}]"


def remove_marks(answer: str) -> str:
    rewriter = MarkRewriter(source_count=0)
    return rewriter.rewrite_chunk(answer) + rewriter.flush_text()
