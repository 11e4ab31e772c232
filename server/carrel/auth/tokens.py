from dataclasses import dataclass
from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from carrel.accounts.models import User
from carrel.accounts.users import build_account, create_missing_user_error
from carrel.auth.models import AuthScope, AuthSession
from carrel.auth.schemas import SignInResponse
from carrel.errors import UnauthorizedError
from carrel.settings import Settings

ALGORITHM = "HS256"

# Built once: every request runs it, and building it takes longer than running it.
SELECT_CALLER = (
    select(User, AuthSession)
    .outerjoin(
        AuthSession,
        (AuthSession.user_id == User.id) & (AuthSession.id == bindparam("auth_session_id")),
    )
    .where(User.id == bindparam("user_id"))
)


@dataclass(frozen=True)
class Caller:
    user: User
    auth_session: AuthSession


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.jwt_secret.get_secret_value(), ALGORITHM)


def issue_token(
    db_session: Session, *, settings: Settings, user: User, scope: AuthScope, device_name: str
) -> str:
    auth_session = AuthSession(user_id=user.id, id=uuid4(), scope=scope, device_name=device_name)
    db_session.add(auth_session)
    claims = {"sub": str(user.id), "sid": str(auth_session.id)}
    return jwt.encode(claims, load_signing_key(settings), algorithm=ALGORITHM)


def sign_in_device(
    db_session: Session, *, settings: Settings, user: User, scope: AuthScope, device_name: str
) -> SignInResponse:
    token = issue_token(
        db_session, settings=settings, user=user, scope=scope, device_name=device_name
    )
    return SignInResponse(token=token, account=build_account(user))


def decode_token(token: str, *, settings: Settings) -> dict[str, str]:
    try:
        return jwt.decode(token, load_signing_key(settings), algorithms=[ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("token is invalid") from error


def authenticate_token(db_session: Session, *, settings: Settings, token: str) -> Caller:
    claims = decode_token(token, settings=settings)
    user_id = UUID(claims["sub"])
    parameters = {"user_id": user_id, "auth_session_id": UUID(claims["sid"])}
    row = db_session.execute(SELECT_CALLER, parameters).one_or_none()
    if row is None:
        raise create_missing_user_error(db_session, user_id=user_id)
    user, auth_session = row
    if auth_session is None:
        raise UnauthorizedError("token is revoked")
    return Caller(user=user, auth_session=auth_session)
