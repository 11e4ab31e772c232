"""Aligning the turns of two captures of one conversation."""

import re
from collections import Counter
from collections.abc import Hashable, Sequence
from difflib import SequenceMatcher

from carrel.library.models import StoredTurn

# The prefix of an id that the extension derived from a turn's text, on a page that shows no ids.
DERIVED_ID_PREFIX = "page:"
NON_WORD_CHARACTERS = re.compile(r"[\W_]+")

Turns = Sequence[StoredTurn]


def has_derived_ids(*turn_lists: Turns) -> bool:
    return any(turn["id"].startswith(DERIVED_ID_PREFIX) for turns in turn_lists for turn in turns)


def get_text_key(turn: StoredTurn) -> Hashable:
    """Return a key that ignores the markup in which a page and a site's API differ."""
    words = NON_WORD_CHARACTERS.sub("", turn["markdown"]).casefold()
    return turn["role"], words or turn["markdown"]


def align_turns(stored: Turns, captured: Turns) -> SequenceMatcher[Hashable]:
    """Match turns by id, and by text only where an id may be missing."""
    if not has_derived_ids(stored, captured):
        return SequenceMatcher(None, [t["id"] for t in stored], [t["id"] for t in captured])
    keys_by_id = {turn["id"]: get_text_key(turn) for turn in stored}
    return SequenceMatcher(
        None,
        [keys_by_id[turn["id"]] for turn in stored],
        [keys_by_id.get(turn["id"]) or get_text_key(turn) for turn in captured],
    )


def have_shared_turn(stored: Turns, captured: Turns) -> bool:
    return align_turns(stored, captured).find_longest_match().size > 0


def add_missing_turns(stored: Turns, captured: Turns) -> list[StoredTurn]:
    """Return stored, with each turn that only captured has inserted in conversation order."""
    matches_by_text = has_derived_ids(stored, captured)
    site_ids = {turn["id"] for turn in stored if not turn["id"].startswith(DERIVED_ID_PREFIX)}
    merged: list[StoredTurn] = []
    for tag, start, end, captured_start, captured_end in align_turns(
        stored, captured
    ).get_opcodes():
        stored_block, captured_block = stored[start:end], captured[captured_start:captured_end]
        merged += stored_block
        # Unmatched turns directly before a match, in the same roles, differ only in rendering.
        is_same_block = (
            matches_by_text
            and end < len(stored)
            and [turn["role"] for turn in stored_block[-len(captured_block) :]]
            == [turn["role"] for turn in captured_block]
        )
        if tag != "equal" and not is_same_block:
            merged += [turn for turn in captured_block if turn["id"] not in site_ids]
    return merged


def get_following_turns(stored: Turns, captured: Turns) -> Turns:
    """Return the stored turns that come after the last turn of captured, if that one is stored."""
    if not stored:
        return []
    *matches, _ = align_turns(stored, captured).get_matching_blocks()
    if not matches or matches[-1].b + matches[-1].size < len(captured):
        return []
    return stored[matches[-1].a + matches[-1].size :]


def make_ids_unique(turns: Turns) -> list[StoredTurn]:
    """Number repeated ids, which equal turns get when ids are derived from text."""
    counts: Counter[str] = Counter()
    unique_turns: list[StoredTurn] = []
    for turn in turns:
        turn_id = turn["id"]
        while counts[turn_id]:
            counts[turn["id"]] += 1
            turn_id = f"{turn['id']}:{counts[turn['id']]}"
        counts[turn_id] += 1
        unique_turns.append({**turn, "id": turn_id})
    return unique_turns
