"""The files of an export: library.json, one Markdown file per record, and the recordings."""

from collections.abc import Iterable, Iterator
from datetime import UTC, datetime
from pathlib import Path, PurePosixPath

from pydantic import TypeAdapter

from carrel.accounts.schemas import Account
from carrel.export import markdown
from carrel.export.file_names import FileNames
from carrel.export.library_reader import ExportedContext, LibraryReader
from carrel.export.zip_stream import CHUNK_BYTES, ArchiveFile
from carrel.library.models import ItemType
from carrel.library.schemas import ItemRecord
from carrel.media.store import MediaStore

ITEM_ADAPTER: TypeAdapter[ItemRecord] = TypeAdapter(ItemRecord)
DIRECTORIES = {
    ItemType.CHAT: "Chats",
    ItemType.SESSION: "Sessions",
    ItemType.BOOKMARK: "Bookmarks",
    ItemType.NOTE: "Notes",
    ItemType.VOICE: "Voice notes",
}


def generate_files(
    reader: LibraryReader,
    *,
    account: Account | None,
    contexts: list[ExportedContext],
    media_store: MediaStore,
) -> Iterator[ArchiveFile]:
    library_json = generate_library_json(reader, account=account, contexts=contexts)
    yield ArchiveFile(
        "library.json", datetime.now(UTC), map(str.encode, library_json), is_unbounded=True
    )

    file_names = FileNames()
    context_names = {context.id: context.name for context in contexts}
    for item in map(ITEM_ADAPTER.validate_json, reader.read_items()):
        directory = ("Trash/" if item.deleted_at else "") + DIRECTORIES[item.type]
        stem = file_names.reserve_stem(directory=directory, title=item.title)
        audio_name = None
        if item.type is ItemType.VOICE and (
            audio_path := media_store.find_recording(user_id=reader.user_id, note_id=item.id)
        ):
            archive_path = stem + audio_path.suffix
            audio_name = PurePosixPath(archive_path).name
            yield ArchiveFile(archive_path, item.created_at, read_chunks(audio_path))
        context_name = context_names.get(item.context_id) if item.context_id else None
        text = markdown.render_item(item, context_name=context_name, audio_name=audio_name)
        yield ArchiveFile(f"{stem}.md", item.updated_at, [text.encode()])

    for answer in reader.read_answers():
        stem = file_names.reserve_stem(directory="Answers", title=markdown.get_answer_title(answer))
        text = markdown.render_answer(answer)
        yield ArchiveFile(f"{stem}.md", answer.created_at, [text.encode()])


def generate_library_json(
    reader: LibraryReader, *, account: Account | None, contexts: list[ExportedContext]
) -> Iterator[str]:
    yield f'{{"account": {account.model_dump_json() if account else "null"},\n"contexts": '
    yield from generate_json_array(context.record_json for context in contexts)
    yield ',\n"items": '
    yield from generate_json_array(reader.read_items())
    yield ',\n"askQueries": '
    yield from generate_json_array(answer.model_dump_json() for answer in reader.read_answers())
    yield "}\n"


def generate_json_array(elements: Iterable[str]) -> Iterator[str]:
    yield "["
    for index, element in enumerate(elements):
        yield (",\n" if index else "\n") + element
    yield "\n]"


def read_chunks(path: Path) -> Iterator[bytes]:
    with path.open("rb") as file:
        while chunk := file.read(CHUNK_BYTES):
            yield chunk
