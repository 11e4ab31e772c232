from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Request
from fastapi.responses import FileResponse
from starlette.datastructures import UploadFile

from carrel.auth.dependencies import DetachedUser
from carrel.database import SessionFactory
from carrel.errors import NotFoundError
from carrel.limits import MAX_RECORDING_BYTES
from carrel.media.store import AppMediaStore
from carrel.media.uploads import IncompleteUploadError, get_voice_note, store_recording

RECORDING_PATH = "/media/{audioKey}"
WAV_MEDIA_TYPE = "audio/wav"
BINARY_SCHEMA = {"type": "string", "format": "binary"}
# FastAPI reads an UploadFile parameter before it runs any dependency, so the route parses the
# body itself, after authorisation, and declares it here.
UPLOAD_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "required": ["file"],
                "properties": {"file": BINARY_SCHEMA},
            }
        }
    },
}

router = APIRouter(tags=["media"])


@dataclass(frozen=True)
class RecordingKey:
    user_id: UUID
    note_id: UUID


def authorize_recording(
    audio_key: Annotated[UUID, Path(alias="audioKey", description="The voice note's id")],
    user: DetachedUser,
    session_factory: SessionFactory,
) -> RecordingKey:
    with session_factory() as db_session:
        note = get_voice_note(db_session, user_id=user.id, note_id=audio_key)
        return RecordingKey(user_id=note.user_id, note_id=note.id)


OwnRecording = Annotated[RecordingKey, Depends(authorize_recording)]


@router.put(
    RECORDING_PATH,
    status_code=204,
    max_body_size=MAX_RECORDING_BYTES,
    openapi_extra={"requestBody": UPLOAD_BODY},
)
async def upload_recording(
    request: Request,
    key: OwnRecording,
    session_factory: SessionFactory,
    media_store: AppMediaStore,
) -> None:
    async with request.form(max_files=1, max_fields=0) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise IncompleteUploadError("the body has no complete file part named file")
        await store_recording(
            file,
            session_factory=session_factory,
            media_store=media_store,
            user_id=key.user_id,
            note_id=key.note_id,
        )


@router.get(
    RECORDING_PATH,
    response_class=FileResponse,
    responses={200: {"content": {WAV_MEDIA_TYPE: {"schema": BINARY_SCHEMA}}}},
)
def download_recording(key: OwnRecording, media_store: AppMediaStore) -> FileResponse:
    path = media_store.find_recording(user_id=key.user_id, note_id=key.note_id)
    if path is None:
        raise NotFoundError(f"audioKey={key.note_id} has no uploaded recording")
    return FileResponse(path, media_type=WAV_MEDIA_TYPE)
