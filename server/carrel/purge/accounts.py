from sqlalchemy.orm import Session

from carrel.accounts.models import User
from carrel.accounts.users import delete_user
from carrel.accounts.versions import notify_change
from carrel.auth.email_sign_in import delete_sign_in_requests
from carrel.purge.models import PendingAudioRemoval


def purge_account(db_session: Session, *, user: User) -> None:
    """Delete every row of user and queue its audio for removal. The caller holds the lock."""
    db_session.add(PendingAudioRemoval(user_id=user.id, note_id=None))
    notify_change(db_session, user_id=user.id)
    delete_sign_in_requests(db_session, email=user.email)
    delete_user(db_session, user=user)
