"""The item-level inverted index.

A key is a user prefix, a tier and a term. The prefix keeps a scan, and above all a prefix scan,
inside one user's entries. The tier holds the term's frequency in the item, so that ranking reads
it from the index and never loads a tsvector.
"""

from collections.abc import Iterable, Sequence
from typing import NamedTuple
from uuid import UUID

USER_PREFIX_LENGTH = 4
TITLE_TIER = "t"
# Tier n holds the terms whose frequency is at least 2 ** n, and below that of the next tier.
MAX_FREQUENCY_TIER = 4


class Lookup(NamedTuple):
    """A way in which an item can match the query term with index term_index."""

    term_index: int
    term: str
    is_prefix: bool = False
    weight: float = 1.0


def get_user_prefix(user_id: UUID) -> str:
    # Users may share a prefix: every statement also filters by user_id.
    return user_id.hex[-USER_PREFIX_LENGTH:]


def build_probe_parameters(user_id: UUID, lookups: Iterable[Lookup]) -> dict[str, Sequence[object]]:
    """Return the parallel arrays that POSTINGS_SQL unnests: one index probe per lookup and tier."""
    tiers = {TITLE_TIER: 0.0} | {str(tier): 2.0**tier for tier in range(MAX_FREQUENCY_TIER + 1)}
    probes = [(lookup, tier) for lookup in lookups for tier in tiers]
    user_prefix = get_user_prefix(user_id)
    return {
        "term_indexes": [lookup.term_index for lookup, _ in probes],
        "key_queries": [
            f"{user_prefix}{tier}{lookup.term}{':*' if lookup.is_prefix else ''}"
            for lookup, tier in probes
        ],
        "frequencies": [tiers[tier] * lookup.weight for lookup, tier in probes],
    }
