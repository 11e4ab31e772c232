"""Recordings on disk, at DIRECTORY/USER_ID/NOTE_ID.wav."""

import os
import shutil
import time
from collections.abc import AsyncIterable, AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from typing import Annotated
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from fastapi import Depends
from fastapi.concurrency import run_in_threadpool

from carrel.settings import AppSettings

PRIVATE_DIRECTORY_MODE = 0o700
# A file is staged only after its upload has arrived, and for no longer than a local copy takes.
MAX_STAGED_FILE_AGE_SECONDS = 60 * 60


@dataclass(frozen=True)
class MediaStore:
    directory: Path

    def find_recording(self, *, user_id: UUID, note_id: UUID) -> Path | None:
        path = self._get_path(user_id, note_id)
        return path if path.is_file() else None

    @asynccontextmanager
    async def stage_recording(
        self, chunks: AsyncIterable[bytes], *, user_id: UUID, note_id: UUID
    ) -> AsyncIterator[Path]:
        """Write chunks to a temporary file, which is deleted on exit unless it was published."""
        staged_path = await run_in_threadpool(self._create_staged_path, user_id, note_id)
        try:
            async with aiofiles.open(staged_path, "wb") as file:
                async for chunk in chunks:
                    await file.write(chunk)
                await file.flush()
                await run_in_threadpool(os.fsync, file.fileno())
            yield staged_path
        finally:
            with suppress(FileNotFoundError):
                await aiofiles.os.remove(staged_path)

    def publish_recording(self, staged_path: Path, *, user_id: UUID, note_id: UUID) -> None:
        """Make a staged file the note's recording, atomically and durably."""
        staged_path.replace(self._get_path(user_id, note_id))
        directory_descriptor = os.open(staged_path.parent, os.O_RDONLY)
        try:
            os.fsync(directory_descriptor)
        finally:
            os.close(directory_descriptor)

    def write_recording(self, content: bytes, *, user_id: UUID, note_id: UUID) -> None:
        """Store a recording that is already in memory."""
        staged_path = self._create_staged_path(user_id, note_id)
        staged_path.write_bytes(content)
        self.publish_recording(staged_path, user_id=user_id, note_id=note_id)

    def delete(self, *, user_id: UUID, note_id: UUID) -> None:
        """Delete the note's recording, and any staged file that a killed process left."""
        for path in (self.directory / str(user_id)).glob(f"{note_id}.*"):
            path.unlink(missing_ok=True)

    def delete_user(self, *, user_id: UUID) -> None:
        with suppress(FileNotFoundError):
            shutil.rmtree(self.directory / str(user_id))

    def delete_abandoned_files(self) -> None:
        """Delete the staged files that killed processes left."""
        for path in self.directory.glob("*/*.part"):
            with suppress(FileNotFoundError):
                if time.time() - path.stat().st_mtime > MAX_STAGED_FILE_AGE_SECONDS:
                    path.unlink()

    def _get_path(self, user_id: UUID, note_id: UUID) -> Path:
        return self.directory / str(user_id) / f"{note_id}.wav"

    def _create_staged_path(self, user_id: UUID, note_id: UUID) -> Path:
        user_directory = self.directory / str(user_id)
        user_directory.mkdir(mode=PRIVATE_DIRECTORY_MODE, parents=True, exist_ok=True)
        return user_directory / f"{note_id}.{uuid4().hex}.part"


async def get_media_store(settings: AppSettings) -> MediaStore:
    return MediaStore(settings.media_directory)


AppMediaStore = Annotated[MediaStore, Depends(get_media_store)]
