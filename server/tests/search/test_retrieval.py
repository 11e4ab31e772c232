import pytest

from tests.support.library import (
    build_note,
    build_turns,
    capture_chat,
    create_context,
    create_items,
    create_note,
    to_json_fields,
)

ASKED_AT = "2026-03-18T09:00:00Z"


def retrieve(client, question, **fields):
    body = to_json_fields({"question": question, "asked_at": ASKED_AT, **fields})
    response = client.post("/ask/sources", json=body)
    assert response.status_code == 200, response.text
    return response.json()["sources"]


def retrieve_texts(client, question, **fields):
    return [source["text"] for source in retrieve(client, question, **fields)]


def test_passage_with_only_some_words_of_the_question_is_found(client):
    create_note(client, body="The fee is 900.")

    assert retrieve_texts(client, "What daily fee does Fabrikam charge?") == ["The fee is 900."]


def test_rare_word_outweighs_a_common_word(client):
    create_items(client, [build_note(body="weekly meeting") for _ in range(5)])
    create_note(client, body="Fabrikam contract")

    assert retrieve_texts(client, "meeting with fabrikam")[0] == "Fabrikam contract"


@pytest.mark.parametrize("question", ["What is it?", "Tell me about penguins", "?!"])
def test_question_without_a_matching_subject_finds_nothing(client, question):
    create_note(client, body="What is it? Tell me about it.")

    assert retrieve_texts(client, question) == []


def test_irregular_form_of_a_verb_matches(client):
    create_note(client, body="Bought a kettle.")

    assert retrieve_texts(client, "What did I buy?") == ["Bought a kettle."]


def test_acronym_that_is_spelled_like_a_stop_word_matches(client):
    create_note(client, body="Call IT first.")

    assert retrieve_texts(client, "Who is in IT?") == ["Call IT first."]


def test_chinese_question_matches(client):
    create_note(client, body="项目预算是五万")

    assert retrieve_texts(client, "预算是多少") == ["项目预算是五万"]


def test_reply_to_a_matching_turn_is_included(client):
    capture_chat(client, turns=build_turns("Which kettle is best?", "The steel one."))

    assert "The steel one." in retrieve_texts(client, "kettle")


def test_turn_far_from_any_match_is_left_out(client):
    capture_chat(client, turns=build_turns("A kettle", *["filler"] * 8, "Unrelated"))

    assert "Unrelated" not in retrieve_texts(client, "kettle")


def test_title_match_returns_the_body(client):
    create_note(client, title="Packing list", body="Socks and a torch.")

    assert retrieve_texts(client, "What should I pack?") == ["Socks and a torch."]


def test_matching_title_outranks_a_body_with_part_of_the_question(client):
    create_note(client, title="Supplier quotes", body="Fabrikam 900, Contoso 950.")
    create_note(client, body="I rang my supplier.")

    assert retrieve_texts(client, "Which supplier quotes did I get?")[0].startswith("Fabrikam")


def test_note_with_only_a_title_is_a_source(client):
    create_note(client, title="Renew the passport")

    assert retrieve_texts(client, "passport") == ["Renew the passport"]


def test_question_about_the_user_prefers_the_users_turn(client):
    capture_chat(client, turns=build_turns("Ordered the steel kettle today.", "Nice kettle."))

    assert retrieve(client, "Which kettle is my own?")[0]["authorRole"] == "user"


def test_question_about_an_assistant_gives_the_users_turn_no_preference(client):
    capture_chat(client, turns=build_turns("Ordered the steel kettle today.", "Nice kettle."))

    assert retrieve(client, "What did Claude say of my kettle?")[0]["authorRole"] == "assistant"


def test_named_period_ranks_its_items_first(client):
    create_note(client, body="Budget is 80k.", created_at="2026-03-17T12:00:00Z")
    create_note(client, body="Budget is 50k.", created_at="2026-01-12T12:00:00Z")

    assert retrieve_texts(client, "What was the budget in January?")[0] == "Budget is 50k."


def test_newer_of_two_equal_matches_ranks_first(client):
    create_note(client, body="Budget is 80k.", created_at="2026-03-17T12:00:00Z")
    create_note(client, body="Budget is 50k.", created_at="2026-01-12T12:00:00Z")

    assert retrieve_texts(client, "What is the budget?")[0] == "Budget is 80k."


def test_period_alone_finds_its_items(client):
    create_note(client, body="Painted the shed.", created_at="2026-03-17T12:00:00Z")
    create_note(client, body="Fixed the gate.", created_at="2026-03-10T12:00:00Z")

    assert retrieve_texts(client, "What did I do yesterday?") == ["Painted the shed."]


def test_days_are_those_of_the_users_time_zone(client):
    create_note(client, body="Painted the shed.", created_at="2026-03-16T13:00:00Z")

    texts = retrieve_texts(client, "And yesterday?", asked_at="2026-03-18T09:00:00+13:00")

    assert texts == ["Painted the shed."]


@pytest.mark.parametrize("asked_at", ["0001-01-01T00:00:00+14:00", "9999-12-31T23:00:00-12:00"])
def test_period_outside_the_calendar_is_ignored(client, asked_at):
    create_note(client, body="kettle")

    assert retrieve_texts(client, "kettle today or last year", asked_at=asked_at) == ["kettle"]


def test_scope_is_reached_behind_many_better_matches(client):
    context = create_context(client)
    create_items(client, [build_note(title="Kettle", body="kettle") for _ in range(60)])
    create_note(client, body="one old kettle", context_id=context["id"])

    assert retrieve_texts(client, "kettle", context_id=context["id"]) == ["one old kettle"]


def test_sources_fit_the_word_budget(client):
    create_note(client, body="kettle " * 1_000)

    texts = retrieve_texts(client, "kettle", max_word_count=250)

    assert sum(len(text.split()) for text in texts) == 200


def test_long_match_does_not_crowd_out_another_item(client):
    create_note(client, body="kettle " * 1_000)
    create_note(client, body=f"one kettle {'filler ' * 50}".strip())

    sources = retrieve(client, "kettle", max_word_count=250)

    assert len({source["itemId"] for source in sources}) == 2
