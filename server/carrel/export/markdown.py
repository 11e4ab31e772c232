"""The readable form of each record. Bodies and turns are Markdown already, and stay verbatim."""

import re
from collections.abc import Mapping
from datetime import datetime
from urllib.parse import quote

from carrel.ask.schemas import AskQueryRecord
from carrel.library import schemas

INLINE_SYNTAX = re.compile(r"[\\`*_\[\]<>&#]")
UNSAFE_LINK_CHARACTERS = re.compile(r"[\s<>\\]")
ROLE_LABELS = {"user": "You", "assistant": "Assistant"}


def escape_line(text: str) -> str:
    return INLINE_SYNTAX.sub(r"\\\g<0>", " ".join(text.split()))


def render_link(text: str, url: str) -> str:
    destination = UNSAFE_LINK_CHARACTERS.sub(lambda match: quote(match[0]), url)
    return f"[{escape_line(text or url)}](<{destination}>)"


def format_time(time: datetime) -> str:
    return f"{time:%Y-%m-%d %H:%M} UTC"


def render_document(*, title: str, details: Mapping[str, str | None], blocks: list[str]) -> str:
    heading = f"# {escape_line(title) or 'Untitled'}"
    detail_list = "\n".join(f"- {label}: {value}" for label, value in details.items() if value)
    return "\n\n".join(filter(None, [heading, detail_list, *blocks])) + "\n"


def render_item(
    item: schemas.ItemRecord, *, context_name: str | None, audio_name: str | None
) -> str:
    details = {
        "Created": format_time(item.created_at),
        "Updated": format_time(item.updated_at),
        "Context": escape_line(context_name or ""),
    }
    match item:
        case schemas.NoteRecord():
            blocks = [item.body]
        case schemas.BookmarkRecord():
            details["Link"] = render_link(item.url, item.url)
            blocks = [item.description or ""]
        case schemas.TabSessionRecord():
            tab_list = "\n".join(f"- {render_link(tab.title, tab.url)}" for tab in item.tabs)
            blocks = [item.note, "## Tabs", tab_list]
        case schemas.ChatRecord():
            details["Link"] = render_link(item.source_url, item.source_url)
            details["Model"] = escape_line(item.model_label or "")
            details["Saved"] = "Only part of this chat" if item.is_partial else ""
            blocks = [f"## {ROLE_LABELS[turn.role]}\n\n{turn.markdown}" for turn in item.turns]
        case schemas.VoiceNoteRecord():
            details["Length"] = "{}:{:02}".format(*divmod(item.duration_sec, 60))
            details["Audio"] = render_link(audio_name, quote(audio_name)) if audio_name else ""
            sections = {"Summary": item.summary, "Transcript": item.transcript}
            blocks = [f"## {heading}\n\n{text}" for heading, text in sections.items() if text]
    details["ID"] = str(item.id)
    return render_document(title=item.title, details=details, blocks=blocks)


def get_answer_title(answer: AskQueryRecord) -> str:
    return answer.question or "Answer"


def render_answer(answer: AskQueryRecord) -> str:
    source_list = "\n".join(
        f"- [{citation.citation_number}] {escape_line(citation.snippet)} (ID: {citation.item_id})"
        for citation in answer.citations
    )
    return render_document(
        title=get_answer_title(answer),
        details={"Asked": format_time(answer.created_at)},
        blocks=[answer.answer, source_list and f"## Sources\n\n{source_list}"],
    )
