from hypothesis import assume, given, settings
from hypothesis import strategies as st

from carrel.sync.turn_merge import add_missing_turns, make_ids_unique
from tests.support.library import build_turns

CONVERSATION = build_turns(*["continue", "more"] * 15)
SEEDED = settings(derandomize=True, database=None, deadline=None)

turn_ranges = st.tuples(st.integers(0, len(CONVERSATION) - 1), st.integers(1, 12)).map(
    lambda start_and_length: CONVERSATION[start_and_length[0] : sum(start_and_length)]
)


@SEEDED
@given(st.lists(turn_ranges))
def test_partial_captures_store_every_captured_turn_once(captures):
    stored = []

    for captured in captures:
        stored = add_missing_turns(stored, captured)

    expected_ids = {turn["id"] for captured in captures for turn in captured}
    assert sorted(turn["id"] for turn in stored) == sorted(expected_ids)


@SEEDED
@given(turn_ranges, turn_ranges)
def test_overlapping_captures_merge_in_conversation_order(stored, captured):
    assume(any(turn in stored for turn in captured))

    merged = add_missing_turns(stored, captured)

    assert merged == [turn for turn in CONVERSATION if turn in stored or turn in captured]


@SEEDED
@given(st.lists(st.sampled_from(["a", "a:2", "a:3", "b"])))
def test_numbered_ids_never_collide(turn_ids):
    turns = make_ids_unique([CONVERSATION[0] | {"id": turn_id} for turn_id in turn_ids])

    assert len({turn["id"] for turn in turns}) == len(turn_ids)
