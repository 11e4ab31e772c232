from datetime import UTC, datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from carrel.accounts.models import User
from carrel.accounts.versions import allocate_sync_version, lock_user
from carrel.auth.models import AuthScope
from carrel.library.models import UploadState
from carrel.media.store import MediaStore
from carrel.media.uploads import get_voice_note
from carrel.search.index import index_item
from carrel.settings import Settings
from carrel.sync.models import MutationStatus
from carrel.sync.push import apply_mutations, parse_mutation
from dev.server.demo.audio import generate_wav
from dev.server.demo.records import Fields, load_demo_library

DEMO_EMAIL = "demo@example.com"


def seed_demo_library(db_session: Session, *, settings: Settings, user_id: UUID) -> None:
    """Push the demo library, as a device would, unless the account has ever held data."""
    user = lock_user(db_session, user_id=user_id)
    if user.sync_version > 0:
        return
    now = datetime.now(UTC)
    library = load_demo_library(now=now)
    changes = [
        *(
            {"kind": "createContext", "context": context, "updated_at": now}
            for context in library.contexts
        ),
        *(
            {"kind": "createItem", "item": item, "updated_at": item["updated_at"]}
            for item in library.items
        ),
    ]
    mutations = [parse_mutation({**change, "mutation_id": uuid4()}) for change in changes]
    for outcome in apply_mutations(db_session, user=user, scope=AuthScope.APP, mutations=mutations):
        if outcome.status is not MutationStatus.APPLIED:
            raise ValueError(f"A demo record was not applied: outcome={outcome}")

    media_store = MediaStore(settings.media_directory)
    for item in library.items:
        if item["type"] == "voice":
            complete_voice_note(db_session, media_store=media_store, user=user, item=item)


def complete_voice_note(
    db_session: Session, *, media_store: MediaStore, user: User, item: Fields
) -> None:
    """Add what a push cannot: the audio and the summary."""
    note = get_voice_note(db_session, user_id=user.id, note_id=item["id"])
    media_store.write_recording(generate_wav(note.transcript), user_id=user.id, note_id=note.id)
    note.audio_key = str(note.id)
    note.upload_state = UploadState.UPLOADED
    note.summary = item.get("summary")
    note.version = allocate_sync_version(user)
    index_item(db_session, item=note)
