"""Validation and storage of an uploaded recording."""

from collections.abc import AsyncIterator
from pathlib import Path
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker
from starlette.datastructures import UploadFile

from carrel.accounts.versions import allocate_sync_version, lock_user, notify_change
from carrel.errors import CarrelError, NotFoundError
from carrel.library.models import UploadState, VoiceNote
from carrel.media.store import MediaStore

COPY_CHUNK_BYTES = 1024 * 1024
RIFF_HEADER_BYTES = 12
# The RIFF size field counts the bytes that follow it.
RIFF_SIZE_END = 8


class IncompleteUploadError(CarrelError):
    status_code = 400
    code = "incomplete_upload"


class UnsupportedAudioError(CarrelError):
    status_code = 415
    code = "unsupported_audio"


def get_voice_note(db_session: Session, *, user_id: UUID, note_id: UUID) -> VoiceNote:
    """Return the user's voice note. A note in Trash counts, since it stays whole."""
    note = db_session.scalar(
        select(VoiceNote).where(VoiceNote.user_id == user_id, VoiceNote.id == note_id)
    )
    if note is None:
        raise NotFoundError(f"audioKey={note_id} names no voice note of this account")
    return note


async def require_complete_wav(file: UploadFile) -> None:
    """Check the content of file, because its name and media type are the client's claims."""
    header = await file.read(RIFF_HEADER_BYTES)
    if header[:4] != b"RIFF" or header[RIFF_SIZE_END:] != b"WAVE":
        raise UnsupportedAudioError("field=file is not a WAV file")
    declared_size = RIFF_SIZE_END + int.from_bytes(header[4:RIFF_SIZE_END], "little")
    if file.size is None or file.size < declared_size:
        raise IncompleteUploadError(f"size={file.size} is below declared_size={declared_size}")


async def read_chunks(file: UploadFile) -> AsyncIterator[bytes]:
    await file.seek(0)
    while chunk := await file.read(COPY_CHUNK_BYTES):
        yield chunk


async def store_recording(
    file: UploadFile,
    *,
    session_factory: sessionmaker[Session],
    media_store: MediaStore,
    user_id: UUID,
    note_id: UUID,
) -> None:
    def publish_recording(staged_path: Path) -> None:
        with session_factory.begin() as db_session:
            # A purge takes the same lock: either the note is gone here, or it sees the file.
            user = lock_user(db_session, user_id=user_id)
            note = get_voice_note(db_session, user_id=user_id, note_id=note_id)
            media_store.publish_recording(staged_path, user_id=user_id, note_id=note_id)
            note.audio_key = str(note_id)
            note.upload_state = UploadState.UPLOADED
            note.version = allocate_sync_version(user)
            notify_change(db_session, user_id=user_id)

    await require_complete_wav(file)
    async with media_store.stage_recording(
        read_chunks(file), user_id=user_id, note_id=note_id
    ) as path:
        await run_in_threadpool(publish_recording, path)
