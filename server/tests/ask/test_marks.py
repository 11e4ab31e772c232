import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from carrel.ask.marks import MarkRewriter


def rewrite_chunks(chunks, *, source_count=3):
    rewriter = MarkRewriter(source_count=source_count)
    return "".join(map(rewriter.rewrite_chunk, chunks)) + rewriter.flush_text()


def test_marks_are_numbered_by_first_use():
    assert rewrite_chunks(["Fee [3], rent [1], fee [3]."]) == "Fee [1], rent [2], fee [1]."


@pytest.mark.parametrize("mark", ["[9]", "[0]", "[4, 5]"])
def test_mark_without_a_source_is_dropped_with_its_space(mark):
    assert rewrite_chunks([f"The fee is 1,200 {mark}."]) == "The fee is 1,200."


def test_grouped_marks_become_single_marks():
    assert rewrite_chunks(["Both agree [2, 9, 3]."]) == "Both agree [1][2]."


@pytest.mark.parametrize(
    "text", ["Use `rows[9]` here", "```py\nrows[2]\nrows[9]\n```", "In [2026] we", "An open [1"]
)
def test_brackets_that_are_not_marks_stay(text):
    assert rewrite_chunks([text]) == text


def test_unclosed_backtick_hides_marks_only_on_its_line():
    assert rewrite_chunks(["A ` here\nFee [2]"]) == "A ` here\nFee [1]"


@settings(derandomize=True, max_examples=300, deadline=None)
@given(st.lists(st.text(alphabet="[]129, `\na", max_size=4), max_size=12))
def test_result_does_not_depend_on_chunk_boundaries(chunks):
    assert rewrite_chunks(chunks) == rewrite_chunks(["".join(chunks)])
