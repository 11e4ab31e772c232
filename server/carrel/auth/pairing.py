from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, func
from sqlalchemy.orm import Session

from carrel.accounts.models import User
from carrel.auth.codes import InvalidCodeError, generate_code, hash_code
from carrel.auth.models import PairingCode
from carrel.auth.schemas import PairingCodeResponse
from carrel.settings import Settings

PAIRING_CODE_LIFETIME = timedelta(minutes=5)


def issue_pairing_code(
    db_session: Session, *, settings: Settings, user: User
) -> PairingCodeResponse:
    code = generate_code()
    code_hash = hash_code(code, settings=settings)
    expires_at = datetime.now(UTC) + PAIRING_CODE_LIFETIME
    db_session.add(PairingCode(code_hash=code_hash, user_id=user.id, expires_at=expires_at))
    return PairingCodeResponse(code=code, expires_at=expires_at)


def redeem_pairing_code(db_session: Session, *, settings: Settings, code: str) -> User:
    """Consume code, and return the user who created it."""
    user_id = db_session.scalar(
        delete(PairingCode)
        .where(
            PairingCode.code_hash == hash_code(code, settings=settings),
            PairingCode.expires_at > func.now(),
        )
        .returning(PairingCode.user_id)
    )
    if user_id is None:
        raise InvalidCodeError("code is unknown, used or expired")
    return db_session.get_one(User, user_id)
