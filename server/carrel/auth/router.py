from collections.abc import AsyncIterator
from typing import Annotated, Literal
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Request
from fastapi.responses import HTMLResponse

from carrel.accounts.versions import lock_user
from carrel.auth.apple_sign_in import AppleKeys, find_or_create_apple_user, verify_identity_token
from carrel.auth.auth_sessions import list_auth_sessions, revoke_auth_session
from carrel.auth.dependencies import IP_RATE_LIMIT, AnyCaller, AppCaller, CurrentUser
from carrel.auth.email_sign_in import count_attempt, create_sign_in_request, redeem_email_code
from carrel.auth.link_page import LINK_PAGE_HEADERS, LINK_PAGE_HTML
from carrel.auth.mailer import Mailer
from carrel.auth.models import AuthScope
from carrel.auth.pairing import issue_pairing_code, redeem_pairing_code
from carrel.auth.schemas import (
    AppleSignInRequest,
    AuthSessionRecord,
    EmailSignInRequest,
    EmailSignInResponse,
    EmailVerifyRequest,
    PairingCodeResponse,
    PairRequest,
    SignInResponse,
)
from carrel.auth.tokens import sign_in_device
from carrel.database import DbSession, SessionFactory
from carrel.settings import AppSettings

router = APIRouter(prefix="/auth", tags=["auth"])


async def get_mailer(request: Request) -> AsyncIterator[Mailer]:
    yield request.app.state.services.mailer


async def get_apple_keys(request: Request) -> AsyncIterator[AppleKeys]:
    yield request.app.state.services.apple_keys


# Routes that wait on another server take neither a DbSession nor more than a few worker threads,
# so that the rest of the API keeps serving when that server hangs.
AppMailer = Annotated[Mailer, Depends(get_mailer, scope="function", max_concurrency=8)]
AppAppleKeys = Annotated[AppleKeys, Depends(get_apple_keys, scope="function", max_concurrency=4)]


@router.post("/email", dependencies=[IP_RATE_LIMIT])
def request_email_code(
    body: EmailSignInRequest,
    session_factory: SessionFactory,
    settings: AppSettings,
    mailer: AppMailer,
) -> EmailSignInResponse:
    with session_factory.begin() as db_session:
        request_id, mail = create_sign_in_request(db_session, settings=settings, email=body.email)
    mailer.send(mail)
    return EmailSignInResponse(request_id=request_id)


@router.get("/link")
async def get_link_page() -> HTMLResponse:
    return HTMLResponse(LINK_PAGE_HTML, headers=LINK_PAGE_HEADERS)


@router.post("/email/verify", dependencies=[IP_RATE_LIMIT])
def verify_email_code(
    body: EmailVerifyRequest, db_session: DbSession, settings: AppSettings
) -> SignInResponse:
    count_attempt(db_session, request_id=body.request_id)
    db_session.commit()
    user = redeem_email_code(
        db_session, settings=settings, request_id=body.request_id, code=body.code
    )
    response = sign_in_device(
        db_session, settings=settings, user=user, scope=AuthScope.APP, device_name=body.device_name
    )
    db_session.commit()
    return response


@router.post("/apple", dependencies=[IP_RATE_LIMIT])
def sign_in_with_apple(
    body: AppleSignInRequest,
    session_factory: SessionFactory,
    settings: AppSettings,
    apple_keys: AppAppleKeys,
) -> SignInResponse:
    identity = verify_identity_token(
        body.identity_token, nonce=body.nonce, apple_keys=apple_keys, settings=settings
    )
    with session_factory.begin() as db_session:
        user = find_or_create_apple_user(db_session, identity=identity)
        return sign_in_device(
            db_session,
            settings=settings,
            user=user,
            scope=AuthScope.APP,
            device_name=body.device_name,
        )


@router.post("/pairing-codes")
def create_pairing_code(
    user: CurrentUser, db_session: DbSession, settings: AppSettings
) -> PairingCodeResponse:
    user = lock_user(db_session, user_id=user.id)
    response = issue_pairing_code(db_session, settings=settings, user=user)
    db_session.commit()
    return response


@router.post("/pair", dependencies=[IP_RATE_LIMIT])
def pair_extension(
    body: PairRequest, db_session: DbSession, settings: AppSettings
) -> SignInResponse:
    user = redeem_pairing_code(db_session, settings=settings, code=body.code)
    response = sign_in_device(
        db_session,
        settings=settings,
        user=user,
        scope=AuthScope.EXTENSION,
        device_name=body.device_name,
    )
    db_session.commit()
    return response


@router.get("/sessions")
def get_auth_sessions(caller: AppCaller, db_session: DbSession) -> list[AuthSessionRecord]:
    return list_auth_sessions(db_session, caller=caller)


@router.delete("/sessions/{id}", status_code=204)
def delete_auth_session(
    auth_session_id: Annotated[UUID | Literal["current"], Path(alias="id")],
    caller: AnyCaller,
    db_session: DbSession,
) -> None:
    revoked_id = caller.auth_session.id if auth_session_id == "current" else auth_session_id
    revoke_auth_session(db_session, caller=caller, auth_session_id=revoked_id)
    db_session.commit()
