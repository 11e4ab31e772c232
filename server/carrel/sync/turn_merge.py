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


def get_plain_text(turn: StoredTurn) -> str:
    """Return the text without the markup in which a page and a site's API differ."""
    return NON_WORD_CHARACTERS.sub("", turn["markdown"]).casefold() or turn["markdown"]


def get_text_key(turn: StoredTurn) -> Hashable:
    return turn["role"], get_plain_text(turn)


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


def get_unmatched_endings(stored: Turns, captured: Turns) -> tuple[Turns, Turns]:
    """Return the turns of stored and of captured that come after their last shared turn."""
    *matches, _ = align_turns(stored, captured).get_matching_blocks()
    if not matches:
        return stored, captured
    stored_start, captured_start, size = matches[-1]
    return stored[stored_start + size :], captured[captured_start + size :]


def are_distinct_turns(stored: Turns, captured: Turns) -> bool:
    """Return whether stored is certainly not a page's rendering of the end of captured."""
    if not stored or not captured or has_derived_ids(stored):
        return False
    return get_plain_text(stored[-1]) not in get_plain_text(captured[-1])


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
