import unicodedata
from collections import Counter

from pathvalidate import sanitize_filename

# Leaves room for a number and an extension within the 260-character paths of Windows.
MAX_NAME_BYTES = 120
FALLBACK_NAME = "Untitled"


class FileNames:
    """Turns titles into paths that are valid and distinct on every common file system."""

    def __init__(self) -> None:
        self._use_counts: Counter[str] = Counter()

    def reserve_stem(self, *, directory: str, title: str) -> str:
        """Return an unused path in directory, without an extension."""
        # Invisible characters can reverse how a name is displayed, and a leading dot hides it.
        text = "".join(filter(str.isprintable, " ".join(title.split())))
        text = unicodedata.normalize("NFC", text).replace("/", "-").lstrip(". ")
        name = sanitize_filename(text, max_len=MAX_NAME_BYTES, fs_encoding="utf-8").strip(". ")
        stem = first_stem = f"{directory}/{name or FALLBACK_NAME}"
        while self._use_counts[stem.casefold()]:
            self._use_counts[first_stem.casefold()] += 1
            stem = f"{first_stem} ({self._use_counts[first_stem.casefold()]})"
        self._use_counts[stem.casefold()] += 1
        return stem
