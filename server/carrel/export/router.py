from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from carrel.accounts.users import build_account
from carrel.auth.dependencies import CurrentUser
from carrel.database import SessionFactory
from carrel.errors import NotFoundError
from carrel.export.archive import generate_files
from carrel.export.library_reader import LibraryReader
from carrel.export.zip_stream import stream_zip
from carrel.media.store import AppMediaStore

ZIP_MEDIA_TYPE = "application/zip"

router = APIRouter(tags=["export"])


@router.get(
    "/account/export",
    response_class=StreamingResponse,
    responses={
        200: {"content": {ZIP_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}
    },
)
def export_account(
    user: CurrentUser,
    session_factory: SessionFactory,
    media_store: AppMediaStore,
    context_id: Annotated[UUID | None, Query(alias="contextId")] = None,
) -> StreamingResponse:
    reader = LibraryReader(session_factory, user_id=user.id, context_id=context_id)
    contexts = reader.read_contexts()
    if context_id is not None and not contexts:
        raise NotFoundError(f"contextId={context_id} does not exist")
    # One context is often exported to hand to someone else, so it leaves the account out.
    account = build_account(user) if context_id is None else None
    files = generate_files(reader, account=account, contexts=contexts, media_store=media_store)
    file_name = f"carrel-export-{datetime.now(UTC):%Y-%m-%d}.zip"
    return StreamingResponse(
        stream_zip(files),
        media_type=ZIP_MEDIA_TYPE,
        headers={"Content-Disposition": f'attachment; filename="{file_name}"'},
    )
