import pytest

from tests.support.ask import get_credits, post_summarise, read_stream, set_credits
from tests.support.library import create_note, create_voice_note, pull, pull_item, purge_item


@pytest.fixture
def voice_note(client):
    return create_voice_note(client, transcript="The budget was approved. Send it on Friday.")


def test_summary_is_streamed_and_pulled_with_the_note(client, language_model, voice_note):
    cursor = pull(client)["cursor"]
    language_model.answer_with("Budget", " approved.")

    stream = read_stream(post_summarise(client, voice_note))

    assert stream.text == "Budget approved."
    assert [item["summary"] for item in pull(client, cursor)["items"]] == ["Budget approved."]


def test_summary_takes_one_credit(client, voice_note):
    post_summarise(client, voice_note)

    assert get_credits(client)["monthlyRemaining"] == 19


def test_summary_is_searchable(client, language_model, voice_note):
    language_model.answer_with("Funding secured.")
    post_summarise(client, voice_note)

    results = client.post("/search", json={"query": "funding"}).json()["results"]

    assert [result["itemId"] for result in results] == [voice_note["id"]]


def test_repeated_ask_id_replays_the_summary_for_free(client, voice_note):
    first = read_stream(post_summarise(client, voice_note))

    second = read_stream(post_summarise(client, voice_note, ask_id=first.done["askId"]))

    assert second.text == first.text
    assert get_credits(client)["monthlyRemaining"] == 19


def test_failed_summary_is_free_and_stores_nothing(client, language_model, voice_note):
    language_model.fail_after(token_count=2)

    post_summarise(client, voice_note)

    assert pull_item(client, voice_note)["summary"] is None
    assert get_credits(client)["monthlyRemaining"] == 20


def test_summary_at_zero_credits_is_refused(client, session_factory, user, voice_note):
    set_credits(session_factory, user, monthly=0)

    assert post_summarise(client, voice_note).status_code == 402


def test_blank_transcript_is_free_and_calls_no_model(client, language_model):
    stream = read_stream(post_summarise(client, create_voice_note(client, transcript=" ")))

    assert stream.done["creditsUsed"] == 0
    assert language_model.requests == []


def test_only_a_voice_note_can_be_summarised(client):
    assert post_summarise(client, create_note(client, body="Text")).status_code == 404


def test_note_purged_during_its_summary_takes_no_credit(
    client, language_model, start_held_request, voice_note
):
    response = start_held_request(voice_note, send=post_summarise)

    purge_item(client, voice_note)
    language_model.resume()

    assert read_stream(response.result()).error == {"code": "not_found"}
    assert get_credits(client)["monthlyRemaining"] == 20
