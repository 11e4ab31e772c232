from fastapi import APIRouter, status

from carrel.accounts.versions import lock_user
from carrel.auth.dependencies import CurrentUser
from carrel.database import DbSession
from carrel.media.store import AppMediaStore
from carrel.purge.accounts import purge_account
from carrel.purge.audio import remove_pending_audio

router = APIRouter(tags=["purge"])


@router.delete("/account", status_code=status.HTTP_204_NO_CONTENT)
def delete_account(user: CurrentUser, db_session: DbSession, media_store: AppMediaStore) -> None:
    user_id = user.id
    purge_account(db_session, user=lock_user(db_session, user_id=user_id))
    db_session.commit()
    remove_pending_audio(db_session, media_store=media_store, user_id=user_id)
    db_session.commit()
