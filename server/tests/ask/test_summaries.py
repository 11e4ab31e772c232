import json

import pytest

from carrel.ask.schemas import SOURCE_WORD_BUDGET
from carrel.ask.summaries import split_transcript
from carrel.search.passages import count_words
from tests.support.ask import get_credits, post_summarise, read_stream, set_credits
from tests.support.library import (
    create_note,
    create_voice_note,
    delete_item,
    pull,
    pull_item,
    purge_item,
)

THREE_PART_TRANSCRIPT = " ".join(f"w{number}" for number in range(5_000))


def get_prompt_fields(language_model, name):
    return [json.loads(messages[-1].content)[name] for messages in language_model.requests]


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


@pytest.mark.parametrize("remove_item", [delete_item, purge_item])
def test_streamed_summary_is_charged_although_its_note_was_deleted(
    client, language_model, remove_item, start_held_request, voice_note
):
    response = start_held_request(voice_note, send=post_summarise)

    remove_item(client, voice_note)
    language_model.resume()

    assert read_stream(response.result()).done["creditsUsed"] == 1
    assert get_credits(client)["monthlyRemaining"] == 19


@pytest.mark.parametrize(
    "transcript",
    ["and then " * 9_000, "予算は承認されました。" * 3_000],
    ids=["English", "Japanese"],
)
def test_each_transcript_part_fits_the_word_budget(transcript):
    # The spaces that join passages add a few bytes.
    assert max(map(count_words, split_transcript(transcript))) < SOURCE_WORD_BUDGET * 1.01


def test_long_transcript_reaches_the_model_whole_and_in_order(client, language_model):
    language_model.answer_with("Summary.")

    post_summarise(client, create_voice_note(client, transcript=THREE_PART_TRANSCRIPT))

    assert " ".join(get_prompt_fields(language_model, "transcript")) == THREE_PART_TRANSCRIPT


def test_later_part_carries_the_summary_of_the_earlier_parts(client, language_model):
    language_model.answer_with("Summary.")

    post_summarise(client, create_voice_note(client, transcript=THREE_PART_TRANSCRIPT))

    assert get_prompt_fields(language_model, "earlierSummary") == [None, "Summary.", "Summary."]


def test_long_transcript_streams_only_the_final_summary(client, language_model):
    language_model.answer_with("Summary.")

    response = post_summarise(client, create_voice_note(client, transcript=THREE_PART_TRANSCRIPT))

    assert read_stream(response).text == "Summary."


def test_long_transcript_takes_one_credit(client, language_model):
    language_model.answer_with("Summary.")

    post_summarise(client, create_voice_note(client, transcript=THREE_PART_TRANSCRIPT))

    assert get_credits(client)["monthlyRemaining"] == 19
