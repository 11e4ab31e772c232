from collections.abc import Sequence

MAX_PAGE_ROW_COUNT = 500
MAX_PAGE_BYTES = 2 * 1024 * 1024


def count_page_rows(byte_counts: Sequence[int]) -> int:
    """Return how many leading rows fit in a page. The first always does, whatever its size."""
    page_byte_count = 0
    for row_index, byte_count in enumerate(byte_counts[:MAX_PAGE_ROW_COUNT]):
        page_byte_count += byte_count
        if row_index > 0 and page_byte_count > MAX_PAGE_BYTES:
            return row_index
    return min(len(byte_counts), MAX_PAGE_ROW_COUNT)
