from datetime import date

import pytest

from carrel.search.dates import extract_periods

WEDNESDAY = date(2026, 3, 18)


@pytest.mark.parametrize(
    ("text", "first_day", "last_day"),
    [
        ("on 2025-11-04", "2025-11-04", "2025-11-04"),
        ("on 04.11.2025", "2025-11-04", "2025-11-04"),
        ("on 11/24/2025", "2025-11-24", "2025-11-24"),
        ("on the 4th of November 2024", "2024-11-04", "2024-11-04"),
        ("on Nov 4, 2024", "2024-11-04", "2024-11-04"),
        ("on March 2", "2026-03-02", "2026-03-02"),
        ("in December", "2025-12-01", "2025-12-31"),
        ("in February 2024", "2024-02-01", "2024-02-29"),
        ("in 2024", "2024-01-01", "2024-12-31"),
        ("today", "2026-03-18", "2026-03-18"),
        ("Yesterday", "2026-03-17", "2026-03-17"),
        ("3 days ago", "2026-03-15", "2026-03-15"),
        ("two weeks ago", "2026-03-01", "2026-03-07"),
        ("last Wednesday", "2026-03-11", "2026-03-11"),
        ("last weekend", "2026-03-14", "2026-03-15"),
        ("this week", "2026-03-16", "2026-03-18"),
        ("last week", "2026-03-09", "2026-03-15"),
        ("last month", "2026-02-01", "2026-02-28"),
        ("over the past 10 days", "2026-03-08", "2026-03-18"),
    ],
)
def test_expression_names_its_period(text, first_day, last_day):
    periods, _ = extract_periods(f"What was agreed {text}?", WEDNESDAY)

    assert periods == [(date.fromisoformat(first_day), date.fromisoformat(last_day))]


def test_ambiguous_numeric_date_has_both_readings():
    periods, _ = extract_periods("on 3/4/2025", WEDNESDAY)

    assert [period.first_day for period in periods] == [date(2025, 3, 4), date(2025, 4, 3)]


@pytest.mark.parametrize("text", ["May I see it?", "on 31.02.2025", "the 2024 model"])
def test_other_text_names_no_period(text):
    assert extract_periods(text, WEDNESDAY) == ([], text)
