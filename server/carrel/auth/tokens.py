from dataclasses import dataclass
from uuid import UUID, uuid4

import jwt
from sqlalchemy.orm import Session

from carrel.accounts.models import User
from carrel.auth.models import AuthScope, AuthSession
from carrel.errors import UnauthorizedError
from carrel.settings import Settings

ALGORITHM = "HS256"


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


def authenticate_token(db_session: Session, *, settings: Settings, token: str) -> Caller:
    try:
        claims = jwt.decode(token, load_signing_key(settings), algorithms=[ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("token is invalid") from error
    user = db_session.get(User, UUID(claims["sub"]))
    auth_session = db_session.get(AuthSession, (UUID(claims["sub"]), UUID(claims["sid"])))
    if user is None or auth_session is None:
        raise UnauthorizedError("token is revoked")
    return Caller(user=user, auth_session=auth_session)
