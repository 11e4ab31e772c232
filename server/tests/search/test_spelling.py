import pytest

from tests.support.library import create_note, delete_item
from tests.support.search import search


@pytest.mark.parametrize("query", ["warehuose", "warehose", "warrehouse", "warehoyse"])
def test_word_one_edit_away_is_suggested(client, query):
    create_note(client, body="the warehouse lease")

    assert search(client, query)["suggestion"] == "warehouse"


def test_suggestion_keeps_the_rest_of_the_query(client):
    create_note(client, body="the warehouse lease")

    assert search(client, 'The "warehuose lease"')["suggestion"] == 'The "warehouse lease"'


def test_suggestion_is_spelled_as_in_the_library(client):
    create_note(client, body="Office in Malmö")

    assert search(client, "mlamo")["suggestion"] == "malmö"


def test_commoner_word_is_preferred(client):
    create_note(client, body="bank")
    create_note(client, body="tank")
    create_note(client, body="tank")

    assert search(client, "zank")["suggestion"] == "tank"


def test_correction_without_results_is_not_suggested(client):
    create_note(client, body="warehouse")
    create_note(client, body="lease")

    assert search(client, "warehuose lease")["suggestion"] is None


def test_word_in_trash_is_not_suggested(client):
    delete_item(client, create_note(client, body="warehouse"))

    assert search(client, "warehuose")["suggestion"] is None


def test_word_of_another_user_is_not_suggested(client, other_client):
    create_note(other_client, body="warehouse")

    assert search(client, "warehuose")["suggestion"] is None


def test_word_outside_the_filter_is_not_suggested(client):
    create_note(client, body="warehouse")

    assert search(client, "warehuose", types=["chat"])["suggestion"] is None
