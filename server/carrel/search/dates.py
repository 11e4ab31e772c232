"""Finds the periods that an English question names, such as "in March" or "two weeks ago"."""

import re
from collections.abc import Callable
from datetime import date, timedelta
from string import ascii_lowercase, ascii_uppercase
from typing import NamedTuple

# fmt: off
MONTHS = (
    "january", "february", "march", "april", "may", "june",
    "july", "august", "september", "october", "november", "december",
)
WEEKDAYS = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
NUMBER_WORDS = (
    "one", "two", "three", "four", "five", "six",
    "seven", "eight", "nine", "ten", "eleven", "twelve",
)
# fmt: on
COUNTS = {word: count for count, word in enumerate(NUMBER_WORDS, start=1)} | {
    "a": 1,
    "a couple of": 2,
    "couple of": 2,
    "a few": 3,
    "few": 3,
}
UNIT_DAYS = {"day": 1, "week": 7, "month": 30, "year": 365}
# Unlike str.lower, this never changes the offsets of a match.
ASCII_LOWER = str.maketrans(ascii_uppercase, ascii_lowercase)
MONTH_NUMBERS = {name[:3]: number for number, name in enumerate(MONTHS, start=1)}

MONTH = rf"(?P<month>{'|'.join([*MONTHS, 'sept', *MONTH_NUMBERS])})\b\.?"
DAY = r"(?P<day>\d{1,2})(?:st|nd|rd|th)?"
YEAR = r"(?P<year>(?:19|20)\d\d)"
OPTIONAL_YEAR = rf"(?:,?\s*(?:of )?{YEAR})?"
COUNT = rf"(?P<count>\d{{1,3}}|{'|'.join(COUNTS)})"
UNIT = rf"(?P<unit>{'|'.join(UNIT_DAYS)})"


class Period(NamedTuple):
    first_day: date
    last_day: date


def get_count(match: re.Match[str]) -> int:
    count = match["count"] or "1"
    return COUNTS.get(count) or int(count)


def get_month_period(year: int, month: int) -> Period:
    next_month = date(year + month // 12, month % 12 + 1, 1)
    return Period(date(year, month, 1), next_month - timedelta(days=1))


def read_iso_date(match: re.Match[str], _: date) -> list[Period]:
    day = date(int(match["year"]), int(match["month"]), int(match["day"]))
    return [Period(day, day)]


def read_numeric_date(match: re.Match[str], _: date) -> list[Period]:
    """Return both readings of 3/4/2026, as the user's convention is unknown."""
    year, first, second = int(match["year"]), int(match["first"]), int(match["second"])
    readings = (
        [(second, first)] if match["separator"] == "." else [(first, second), (second, first)]
    )
    days = [date(year, month, day) for month, day in readings if month <= len(MONTHS)]
    return [Period(day, day) for day in days]


def read_named_date(match: re.Match[str], today: date) -> list[Period]:
    """Read a month with an optional day and year. Without a year, the latest one is meant."""
    month = MONTH_NUMBERS[match["month"][:3]]
    year = int(match["year"] or (today.year if month <= today.month else today.year - 1))
    if day_text := match.groupdict().get("day"):
        day = date(year, month, int(day_text))
        return [Period(day, day)]
    return [get_month_period(year, month)]


def read_year(match: re.Match[str], _: date) -> list[Period]:
    return [Period(date(int(match["year"]), 1, 1), date(int(match["year"]), 12, 31))]


def read_time_ago(match: re.Match[str], today: date) -> list[Period]:
    unit_days = UNIT_DAYS[match["unit"]]
    day = today - timedelta(days=get_count(match) * unit_days)
    margin = timedelta(days=unit_days // 2)
    return [Period(day - margin, day + margin)]


def read_recent_period(match: re.Match[str], today: date) -> list[Period]:
    return [Period(today - timedelta(days=get_count(match) * UNIT_DAYS[match["unit"]]), today)]


def read_calendar_period(match: re.Match[str], today: date) -> list[Period]:
    first_days: dict[str, Callable[[date], date]] = {
        "week": lambda day: day - timedelta(days=day.weekday()),
        "month": lambda day: day.replace(day=1),
        "year": lambda day: day.replace(month=1, day=1),
    }
    get_first_day = first_days[match["unit"]]
    if match["which"] == "this":
        return [Period(get_first_day(today), today)]
    last_day = get_first_day(today) - timedelta(days=1)
    return [Period(get_first_day(last_day), last_day)]


def get_previous_weekday(today: date, weekday: str) -> date:
    return today - timedelta(days=(today.weekday() - WEEKDAYS.index(weekday) - 1) % 7 + 1)


def read_weekday(match: re.Match[str], today: date) -> list[Period]:
    day = get_previous_weekday(today, match["weekday"])
    return [Period(day, day)]


def read_weekend(_: re.Match[str], today: date) -> list[Period]:
    sunday = get_previous_weekday(today, "sunday")
    return [Period(sunday - timedelta(days=1), sunday)]


def read_recent_day(match: re.Match[str], today: date) -> list[Period]:
    day = today - timedelta(days=1 if match["yesterday"] else 0)
    return [Period(day, day)]


# The more specific pattern comes first, and consumes its text.
READERS: list[tuple[str, Callable[[re.Match[str], date], list[Period]]]] = [
    (rf"{YEAR}[-/](?P<month>\d\d?)[-/](?P<day>\d\d?)", read_iso_date),
    (rf"(?P<first>\d\d?)(?P<separator>[./-])(?P<second>\d\d?)[./-]{YEAR}", read_numeric_date),
    (rf"{DAY} (?:of )?{MONTH}{OPTIONAL_YEAR}", read_named_date),
    (rf"{MONTH} {DAY}{OPTIONAL_YEAR}", read_named_date),
    (rf"{MONTH},? (?:of )?{YEAR}", read_named_date),
    (rf"(?:in|of|during|from|last|this|early|late|mid) {MONTH}{OPTIONAL_YEAR}", read_named_date),
    (rf"(?:in|during|of) {YEAR}", read_year),
    (rf"{COUNT} {UNIT}s? ago", read_time_ago),
    (rf"(?:past|the last|last(?= \w+ \w+s\b)) (?:{COUNT} )?{UNIT}s?", read_recent_period),
    (r"(?P<which>this|last) (?P<unit>week|month|year)", read_calendar_period),
    (rf"(?:last|past|on) (?P<weekday>{'|'.join(WEEKDAYS)})", read_weekday),
    (r"(?:last|past) weekend", read_weekend),
    (r"(?P<yesterday>yesterday|last night)|today|this (?:morning|afternoon)", read_recent_day),
]


def extract_periods(question: str, today: date) -> tuple[list[Period], str]:
    """Return the periods that question names, and question without their text."""
    periods: list[Period] = []
    for pattern, read_periods in READERS:
        for match in re.finditer(rf"\b(?:{pattern})\b", question.translate(ASCII_LOWER), re.ASCII):
            try:
                periods += read_periods(match, today)
            except (ValueError, OverflowError):
                continue  # 31 February is only text.
            question = question[: match.start()] + " " * len(match[0]) + question[match.end() :]
    return periods, question
