import pytest

from carrel.search.query import parse_query
from carrel.search.snippets import MAX_LEAD_LENGTH, MAX_SNIPPET_LENGTH, build_snippet
from tests.support.search import read_highlights


@pytest.mark.parametrize(
    ("markdown", "expected"),
    [
        ("## Heron\n\n- **tall** and *grey*\n> `rare`", "Heron tall and grey rare"),
        ("See [the heron](https://example.com/a).", "See the heron."),
        ("```python\nheron = 1\n```", "heron = 1"),
        ("| Bird | Count |\n|---|--:|\n| heron | 2 |", "Bird | Count heron | 2"),
        ("heron: 2 * 3 ** 4, a_b_c, __init__", "heron: 2 * 3 ** 4, a_b_c, __init__"),
    ],
)
def test_snippet_has_no_markdown_syntax(markdown, expected):
    assert build_snippet(markdown, parse_query("heron")).text == expected


def test_match_in_the_address_of_a_link_stays_visible():
    snippet = build_snippet("See [this](https://a.example/heron).", parse_query("heron"))

    assert read_highlights(*snippet) == ["heron"]


def test_late_match_is_moved_near_the_start():
    snippet = build_snippet(f"{'filler ' * 80}heron", parse_query("heron"))

    assert snippet.text.startswith("…filler")
    assert snippet.highlights[0][0] <= MAX_LEAD_LENGTH + 1


def test_long_passage_is_cut_at_a_word():
    snippet = build_snippet(f"heron {'filler ' * 80}", parse_query("heron"))

    assert snippet.text.endswith(" filler…")
    assert len(snippet.text) <= MAX_SNIPPET_LENGTH + 1


def test_snippet_starts_where_the_words_are_together():
    snippet = build_snippet(f"grey {'filler ' * 60}a grey heron", parse_query("grey heron"))

    assert read_highlights(*snippet) == ["grey", "heron"]


def test_words_of_a_phrase_are_highlighted_only_together():
    snippet = build_snippet("the bird, the heron", parse_query('"the heron"'))

    assert read_highlights(*snippet) == ["the heron"]
