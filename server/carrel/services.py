from dataclasses import dataclass


@dataclass(frozen=True)
class Services:
    """External systems that an entry point hands to create_app."""
