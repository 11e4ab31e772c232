"""Turns the TOML files in this directory, one for each context, into API records."""

import tomllib
from dataclasses import dataclass
from datetime import datetime, timedelta
from pathlib import Path
from typing import Any
from uuid import UUID, uuid4

from dev.server.demo.audio import get_duration_seconds

Fields = dict[str, Any]


@dataclass(frozen=True)
class DemoLibrary:
    contexts: list[Fields]
    items: list[Fields]


def build_chat_fields(entry: Fields) -> Fields:
    return {
        "type": "chat",
        "conversation_id": str(uuid4()),
        "source_url": f"https://{entry['site']}.example/chat",
        "full_text_stored": True,
        "is_partial": False,
        "turns": [
            {
                "id": f"turn-{index}",
                "role": "assistant" if index % 2 else "user",
                "markdown": markdown,
                "created_at": entry["created_at"] + timedelta(minutes=index // 2),
            }
            for index, markdown in enumerate(entry["turns"])
        ],
    }


def build_tab_session_fields(entry: Fields) -> Fields:
    tabs = [
        {"id": uuid4(), "title": title, "url": url, "norm_url": url, "position": position}
        for position, (title, url) in enumerate(entry["tabs"])
    ]
    return {"type": "session", "tabs": tabs}


def build_bookmark_fields(entry: Fields) -> Fields:
    return {"type": "bookmark", "norm_url": entry["url"]}


def build_note_fields(entry: Fields) -> Fields:
    return {"type": "note"}


def build_voice_note_fields(entry: Fields) -> Fields:
    duration_sec = get_duration_seconds(entry["transcript"])
    return {"type": "voice", "duration_sec": duration_sec, "upload_state": "pending"}


FIELD_BUILDERS = {
    "chats": build_chat_fields,
    "sessions": build_tab_session_fields,
    "bookmarks": build_bookmark_fields,
    "notes": build_note_fields,
    "voice_notes": build_voice_note_fields,
}


def build_item(entry: Fields, *, table_name: str, context_id: UUID, now: datetime) -> Fields:
    created_at = now - timedelta(hours=entry["hours_ago"])
    times = {"created_at": created_at, "updated_at": created_at}
    item = {**entry, **times, "id": uuid4(), "context_id": context_id}
    return item | FIELD_BUILDERS[table_name](item)


def load_demo_library(*, now: datetime) -> DemoLibrary:
    library = DemoLibrary(contexts=[], items=[])
    for path in sorted(Path(__file__).parent.glob("*.toml")):
        tables = tomllib.loads(path.read_text(encoding="utf-8"))
        context_id = uuid4()
        library.contexts.append(
            {**tables["context"], "id": context_id, "is_excluded_from_ai": False, "updated_at": now}
        )
        library.items.extend(
            build_item(entry, table_name=table_name, context_id=context_id, now=now)
            for table_name in FIELD_BUILDERS
            for entry in tables[table_name]
        )
    return library
