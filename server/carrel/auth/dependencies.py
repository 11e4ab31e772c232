from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from carrel.accounts.models import User
from carrel.auth.models import AuthScope
from carrel.auth.tokens import Caller, authenticate_token
from carrel.database import DbSession
from carrel.errors import ForbiddenError, UnauthorizedError
from carrel.settings import AppSettings

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def get_caller(
    credentials: BearerCredentials, db_session: DbSession, settings: AppSettings
) -> Caller:
    if credentials is None:
        raise UnauthorizedError("Authorization header has no bearer token")
    return authenticate_token(db_session, settings=settings, token=credentials.credentials)


# Accepts extension tokens too; use it only on routes in the extension's allowlist.
AnyCaller = Annotated[Caller, Depends(get_caller)]


async def get_app_user(caller: AnyCaller) -> User:
    if caller.auth_session.scope is not AuthScope.APP:
        raise ForbiddenError(f"scope={caller.auth_session.scope} cannot use this route")
    return caller.user


CurrentUser = Annotated[User, Depends(get_app_user)]
