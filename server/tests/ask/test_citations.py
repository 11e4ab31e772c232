from hypothesis import given, settings
from hypothesis import strategies as st

from carrel.ask.citations import find_claim, select_snippet


def test_claim_is_the_sentence_before_the_mark():
    assert find_claim("Rent is 900 [1]. The fee is 1,200 [2].", 2) == "The fee is 1,200"


def test_snippet_is_the_sentence_that_supports_the_claim():
    passage = "It is one of the options. Contoso quoted 1,200. We meet on Friday."

    assert select_snippet(passage, claim="The quote of Contoso is high") == "Contoso quoted 1,200."


def test_snippet_is_found_in_text_without_spaces():
    assert (
        select_snippet("明日は雨です。予算は承認されました。", claim="予算は承認")
        == "予算は承認されました。"
    )


def test_snippet_omits_the_list_marker():
    assert select_snippet("1. Call the agent\n2. Sign the lease", claim="lease") == "Sign the lease"


def test_snippet_of_unpunctuated_speech_is_short_and_holds_the_claim():
    snippet = select_snippet("and then " * 60 + "budget approved", claim="budget")

    assert "budget approved" in snippet
    assert len(snippet) <= 280


@settings(derandomize=True, max_examples=100, deadline=None)
@given(passage=st.text(max_size=600), claim=st.text(max_size=40))
def test_snippet_is_always_a_quotation(passage, claim):
    assert select_snippet(passage, claim=claim) in passage
