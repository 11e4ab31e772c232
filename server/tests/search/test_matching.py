import pytest

from tests.support.library import create_note
from tests.support.search import read_highlights, search, search_ids

MATCHES = {
    "stem": ("We renewed two licences", "renewing licence", ["renewed", "licences"]),
    "prefix": ("the procurement plan", "procur", ["procurement"]),
    "prefix longer than the stem": ("planning day", "plann", ["planning"]),
    "digits of an identifier": ("Ticket INC77104 closed", "77104", ["INC77104"]),
    "accent in the text": ("Office in Malmö", "malmo", ["Malmö"]),
    "accent in the query": ("my resume", "résumé", ["resume"]),
    "combining accent": ("a cre\u0300me", "crème", ["cre\u0300me"]),
    "letter with a stroke": ("Train to Łódź", "lodz", ["Łódź"]),
    "sharp s": ("Hauptstraße 4", "hauptstrasse", ["Hauptstraße"]),
    "full-width letters": ("ＡＰＩ key", "api", ["ＡＰＩ"]),
    "Cyrillic case": ("Встреча в Киеве", "ВСТРЕЧА", ["Встреча"]),
    "Devanagari": ("कल बैठक है", "बैठक", ["बैठक"]),
    "Chinese word": ("明天讨论项目预算", "项目", ["项目"]),
    "Chinese character": ("明天讨论项目预算", "预", ["预"]),
    "Chinese words in any order": ("明天讨论项目预算", "预算 明天", ["明天", "预算"]),
    "Chinese comma in the query": ("明天讨论项目预算", "预算，明天", ["明天", "预算"]),
    "Latin inside Chinese": ("使用Python编程", "python", ["Python"]),
    "Japanese": ("大阪でラーメンを食べた", "ラーメン", ["ラーメン"]),
    "Korean with a particle": ("서울에서 회의", "서울", ["서울"]),
    "Thai": ("พรุ่งนี้ไปเชียงใหม่", "เชียงใหม่", ["เชียงใหม่"]),
    "parts of camelCase": ("run parseOrderLines() now", "OrderLines", ["parseOrderLines"]),
    "camelCase in the query only": ("pushed to github", "GitHub", ["github"]),
    "camelCase in the text only": ("pushed to GitHub", "github", ["GitHub"]),
    "compound written apart": ("asked GPT-4 about it", "gpt4", ["GPT-4"]),
    "plural acronym": ("three PDFs attached", "pdf attached", ["PDFs", "attached"]),
    "snake_case": ("set max_retry_count to 3", "max_retry_count", ["max_retry_count"]),
    "file name": ("open lib/util/dates.ts", "dates.ts", ["dates.ts"]),
    "URL path": ("https://docs.example.org/guides/billing-faq", "billing", ["billing"]),
    "URL host": ("https://docs.example.org/guides", "example.org", ["example.org"]),
    "angle brackets": ("a Vec<Token> field", "token", ["Token"]),
    "C++": ("ported to C++ today", "c++", ["C++"]),
    "C#": ("ported to C# today", "c#", ["C#"]),
    "stop word": ("the US office", "US", ["US"]),
    "only stop words": ("it is what it was", "what is", ["is", "what"]),
    "slash": ("rent/lease options", "lease", ["lease"]),
    "thousands separator in the text": ("costs 45,000 a year", "45000", ["45,000"]),
    "thousands separator in the query": ("costs 45000 a year", "45,000", ["45000"]),
    "phrase": ("one green kettle", '"green kettle"', ["green kettle"]),
    "phrase in curly quotes": ("one green kettle", "“green kettle”", ["green kettle"]),
    "phrase being typed": ("one green kettle", '"green ket', ["green kettle"]),
    "curly apostrophe": ("the tenant's deposit", "tenant’s", ["tenant's"]),
    "elision": ("près de l'aéroport", "aeroport", ["l'aéroport"]),
    "operators": ("haystack", "!haystack <-> ( | & ' \\ :*", ["haystack"]),
    "emoji before the match": ("🎉🎉 launch party", "party", ["party"]),
}

MISMATCHES = {
    "one word missing": ("We renewed two licences", "licence fee"),
    "prefix that is not the last word": ("the procurement plan", "proc plan"),
    "prefix in a closed phrase": ("one green kettle", '"green ket"'),
    "phrase in another order": ("kettle, green", '"green kettle"'),
    "phrase with a word between": ("green tea kettle", '"green kettle"'),
    "C for C++": ("Plan C is safest", "C++"),
    "parts of a compound far apart": ("I lost my phone", "iPhone"),
    "Chinese characters apart": ("项链和目标", "项目"),
    "punctuation": ("really?!", "?!"),
    "wildcards": ("anything", "% _ *"),
    "empty query": ("anything", ""),
}


@pytest.mark.parametrize(("text", "query", "expected"), MATCHES.values(), ids=MATCHES)
def test_query_finds_and_highlights_its_match(client, text, query, expected):
    create_note(client, title="", body=text)

    [result] = search(client, query)["results"]

    assert read_highlights(result["snippet"], result["highlights"]) == expected


@pytest.mark.parametrize(("text", "query"), MISMATCHES.values(), ids=MISMATCHES)
def test_query_finds_nothing(client, text, query):
    create_note(client, title="", body=text)

    assert search_ids(client, query) == []


def test_words_may_be_in_different_passages(client):
    note = create_note(client, title="Lease", body=f"deposit {'filler ' * 300}keys")

    assert search_ids(client, "lease deposit keys") == [note["id"]]


def test_phrase_is_found_across_a_passage_boundary(client):
    note = create_note(client, body=f"{'filler ' * 99}green kettle {'filler ' * 60}")

    assert search_ids(client, '"green kettle"') == [note["id"]]


def test_phrase_does_not_span_title_and_body(client):
    create_note(client, title="green", body="kettle")

    assert search_ids(client, '"green kettle"') == []


def test_words_past_the_term_limit_are_ignored(client):
    words = [f"{first}{second}" for first in "bcdf" for second in "ghjklmnp"]
    note = create_note(client, body=" ".join(words))

    assert search_ids(client, " ".join([*words, "absent"])) == [note["id"]]
