from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from carrel.accounts.models import User
from carrel.auth.auth_sessions import record_use
from carrel.auth.models import AuthScope
from carrel.auth.rate_limits import count_request, get_client_network
from carrel.auth.tokens import Caller, authenticate_token, decode_token
from carrel.database import DbSession, SessionFactory
from carrel.errors import ForbiddenError, UnauthorizedError
from carrel.logs import set_logged_user_id
from carrel.settings import AppSettings

BEARER_SCHEME = HTTPBearer(auto_error=False)
BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(BEARER_SCHEME)]


def get_token(credentials: HTTPAuthorizationCredentials | None) -> str:
    if credentials is None:
        raise UnauthorizedError("Authorization header has no bearer token")
    return credentials.credentials


async def require_signed_token(request: Request) -> None:
    """Check only the token's signature, which needs no database. It may be revoked."""
    decode_token(get_token(await BEARER_SCHEME(request)), settings=request.app.state.settings)


def get_caller(
    credentials: BearerCredentials, db_session: DbSession, settings: AppSettings
) -> Caller:
    """Authenticate and count the request. It commits, so a route starts its own transaction."""
    caller = authenticate_token(db_session, settings=settings, token=get_token(credentials))
    set_logged_user_id(caller.user.id)
    count_request(
        db_session,
        settings=settings,
        key=f"user:{caller.user.id}",
        limit=settings.requests_per_user_per_minute,
        window=timedelta(minutes=1),
    )
    record_use(db_session, auth_session=caller.auth_session)
    db_session.commit()
    return caller


# Accepts extension tokens too; use it only on routes in the extension's allowlist.
AnyCaller = Annotated[Caller, Depends(get_caller)]


def require_app_scope(caller: Caller) -> None:
    if caller.auth_session.scope is not AuthScope.APP:
        raise ForbiddenError(f"scope={caller.auth_session.scope} cannot use this route")


async def get_app_caller(caller: AnyCaller) -> Caller:
    require_app_scope(caller)
    return caller


AppCaller = Annotated[Caller, Depends(get_app_caller)]


async def get_app_user(caller: AppCaller) -> User:
    return caller.user


CurrentUser = Annotated[User, Depends(get_app_user)]


def get_detached_user(
    credentials: BearerCredentials, session_factory: SessionFactory, settings: AppSettings
) -> User:
    with session_factory() as db_session:
        caller = get_caller(credentials, db_session, settings)
    require_app_scope(caller)
    return caller.user


# For routes that wait for a slow body or another server. CurrentUser would keep one of the few
# request sessions until the route returns.
DetachedUser = Annotated[User, Depends(get_detached_user)]


def count_ip_request(
    request: Request, session_factory: SessionFactory, settings: AppSettings
) -> None:
    host = request.client.host if request.client else "unknown"
    with session_factory.begin() as db_session:
        count_request(
            db_session,
            settings=settings,
            key=f"ip:{get_client_network(host)}",
            limit=settings.sign_in_requests_per_ip_per_hour,
            window=timedelta(hours=1),
        )


# For the routes that take no token. Its own concurrency limit keeps a flood of them from
# occupying every worker thread and connection.
IP_RATE_LIMIT = Depends(count_ip_request, max_concurrency=2)
