from carrel.accounts.models import Plan, User
from carrel.library.fields import get_server_time
from carrel.sync.models import MutationStatus
from carrel.sync.outcomes import Outcome
from carrel.sync.schemas import UpdateAccount


def update_account(*, user: User, mutation: UpdateAccount) -> Outcome:
    changes = mutation.changes
    if changes.ai_consent is not None and changes.ai_consent != user.ai_consent:
        user.ai_consent = changes.ai_consent
        user.ai_consent_at = get_server_time() if changes.ai_consent else None
    if changes.chat_full_text_sync is not None:
        user.chat_full_text_sync = changes.chat_full_text_sync
    if changes.weekly_backup and user.plan is not Plan.PRO:
        return Outcome(MutationStatus.IGNORED)
    if changes.weekly_backup is not None:
        user.weekly_backup = changes.weekly_backup
    return Outcome(MutationStatus.APPLIED)
