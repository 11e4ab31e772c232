from uuid import uuid4

import pytest

from tests.support.ask import (
    ask_question,
    get_last_prompt,
    list_sources,
    post_ask,
    post_summarise,
)
from tests.support.library import (
    create_context,
    create_note,
    create_voice_note,
    delete_item,
    pull,
    update_account,
    update_record,
)

SECRET = "The rate is zebrafish."


def move_to_excluded_context(client, item):
    update_record(client, item, context_id=create_context(client, is_excluded_from_ai=True)["id"])


def withdraw_consent(client, _item):
    update_account(client, ai_consent=False)


parametrize_hide_item = pytest.mark.parametrize(
    "hide_item", [delete_item, move_to_excluded_context]
)
parametrize_request_fields = pytest.mark.parametrize(
    "fields",
    [{"question": "rate"}, {"question": "", "preset": "summary"}],
    ids=["question", "preset"],
)


@pytest.mark.parametrize(("stored_consent", "request_consent"), [(False, True), (True, False)])
def test_question_needs_both_consents(client, language_model, stored_consent, request_consent):
    create_note(client, body=SECRET)
    update_account(client, ai_consent=stored_consent)

    response = post_ask(client, "rate", ai_consent=request_consent)

    assert (response.status_code, response.json()["code"]) == (403, "consent_required")
    assert language_model.requests == []


@pytest.mark.parametrize(("stored_consent", "request_consent"), [(False, True), (True, False)])
def test_summary_needs_both_consents(client, language_model, stored_consent, request_consent):
    voice_note = create_voice_note(client, transcript=SECRET)
    update_account(client, ai_consent=stored_consent)

    response = post_summarise(client, voice_note, ai_consent=request_consent)

    assert (response.status_code, response.json()["code"]) == (403, "consent_required")
    assert language_model.requests == []


def test_withdrawing_consent_keeps_stored_answers(client):
    create_note(client, body=SECRET)
    ask_question(client, "rate")

    update_account(client, ai_consent=False)

    assert len(pull(client)["askQueries"]) == 1


@parametrize_hide_item
@parametrize_request_fields
def test_hidden_item_does_not_reach_the_model(client, language_model, hide_item, fields):
    create_note(client, body="The rate is 950.")
    hide_item(client, create_note(client, body=SECRET))

    ask_question(client, **fields)

    assert "zebrafish" not in get_last_prompt(language_model)


@parametrize_hide_item
def test_hidden_item_is_not_listed_as_a_source(client, hide_item):
    hide_item(client, create_note(client, body=SECRET))

    assert list_sources(client, "rate") == []


@parametrize_hide_item
def test_asking_about_a_hidden_item_calls_no_model(client, language_model, hide_item):
    note = create_note(client, body=SECRET)
    hide_item(client, note)

    ask_question(client, "rate", item_ids=[note["id"]])

    assert language_model.requests == []


@pytest.mark.parametrize(
    ("hide_item", "expected_code"),
    [(delete_item, "not_found"), (move_to_excluded_context, "excluded_from_ai")],
)
def test_hidden_voice_note_is_not_summarised(client, language_model, hide_item, expected_code):
    voice_note = create_voice_note(client, transcript=SECRET)
    hide_item(client, voice_note)

    assert post_summarise(client, voice_note).json()["code"] == expected_code
    assert language_model.requests == []


@pytest.mark.parametrize("hide_item", [delete_item, move_to_excluded_context, withdraw_consent])
def test_long_summary_sends_no_further_part_once_it_is_forbidden(
    client, language_model, hide_item, start_held_request
):
    voice_note = create_voice_note(client, transcript="Filler text here. " * 1_000 + SECRET)
    response = start_held_request(voice_note, send=post_summarise)

    hide_item(client, voice_note)
    language_model.resume()
    response.result()

    assert "zebrafish" not in get_last_prompt(language_model)


def test_item_whose_context_has_not_synced_is_not_listed_as_a_source(client):
    create_note(client, body=SECRET, context_id=str(uuid4()))

    assert list_sources(client, "rate") == []


def test_asking_in_an_excluded_context_calls_no_model(client, language_model):
    context = create_context(client, is_excluded_from_ai=True)
    create_note(client, body=SECRET, context_id=context["id"])

    ask_question(client, "rate", preset="summary", context_id=context["id"])

    assert language_model.requests == []


@parametrize_hide_item
def test_follow_up_omits_every_answer_that_drew_on_a_hidden_item(client, language_model, hide_item):
    secret_note = create_note(client, body=SECRET)
    create_note(client, body="The lease ends in May.")
    create_note(client, body="The deposit is 500.")
    language_model.answer_with("It is zebrafish.")
    previous_ask_id = None
    # The last of these has the secret only from the answers before it.
    for question in ["rate", "lease", "deposit"]:
        stream = ask_question(client, question, previous_ask_id=previous_ask_id)
        previous_ask_id = stream.done["askId"]
    hide_item(client, secret_note)

    ask_question(client, "lease", previous_ask_id=previous_ask_id)

    assert len(language_model.requests) == 4
    assert "zebrafish" not in get_last_prompt(language_model)


@parametrize_request_fields
def test_a2_other_context_does_not_reach_the_model(client, language_model, fields):
    context = create_context(client)
    create_note(client, body="rate 1,200", context_id=context["id"])
    create_note(client, body="rate 950", context_id=create_context(client)["id"])

    ask_question(client, fields["question"], preset="draftEmail", context_id=context["id"])

    assert "rate 1,200" in get_last_prompt(language_model)
    assert "950" not in get_last_prompt(language_model)


def test_follow_up_in_a_context_omits_an_answer_from_outside_it(client, language_model):
    context = create_context(client)
    create_note(client, body="The rate is 950.", context_id=context["id"])
    create_note(client, body=SECRET)
    first = ask_question(client, "rate")

    ask_question(client, "rate", context_id=context["id"], previous_ask_id=first.done["askId"])

    assert "zebrafish" not in get_last_prompt(language_model)


@parametrize_request_fields
def test_another_users_text_does_not_reach_the_model(client, other_client, language_model, fields):
    note = create_note(client, body="The rate is 950.")
    create_note(other_client, id=note["id"], body=SECRET)

    ask_question(client, **fields)

    assert "zebrafish" not in get_last_prompt(language_model)


@pytest.mark.parametrize("field_name", ["item_ids", "context_id", "previous_ask_id"])
def test_another_users_id_in_a_question_answers_404(client, other_client, field_name):
    context = create_context(other_client)
    note = create_note(other_client, body=SECRET, context_id=context["id"])
    foreign_values = {
        "item_ids": [note["id"]],
        "context_id": context["id"],
        "previous_ask_id": ask_question(other_client, "rate").done["askId"],
    }

    response = post_ask(client, "rate", **{field_name: foreign_values[field_name]})

    assert response.status_code == 404


def test_another_users_answer_is_not_replayed(client, other_client):
    create_note(other_client, body=SECRET)
    ask_id = ask_question(other_client, "rate").done["askId"]

    assert ask_question(client, "rate", ask_id=ask_id).text == ""


def test_another_users_answer_cannot_be_deleted(client, other_client):
    create_note(other_client, body=SECRET)
    ask_id = ask_question(other_client, "rate").done["askId"]

    assert client.delete(f"/ask/{ask_id}").status_code == 404
    assert len(pull(other_client)["askQueries"]) == 1


def test_another_users_voice_note_cannot_be_summarised(client, other_client):
    voice_note = create_voice_note(other_client, transcript=SECRET)

    assert post_summarise(client, voice_note).status_code == 404
