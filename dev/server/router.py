"""The /dev routes: the stand-ins' records, and one-call set-up for tests and the dev panel."""

from datetime import UTC, datetime

from fastapi import APIRouter
from pydantic import EmailStr, NonNegativeInt

from carrel.accounts.credits import extend_pro
from carrel.accounts.models import Plan, User
from carrel.accounts.schemas import Account
from carrel.accounts.users import build_account, find_or_create_user, normalize_email
from carrel.accounts.versions import lock_user, notify_change
from carrel.ask.language_model import Message
from carrel.auth.models import AuthScope
from carrel.auth.schemas import DeviceName, SignInResponse
from carrel.auth.tokens import sign_in_device
from carrel.database import DbSession
from carrel.schemas import ApiModel
from carrel.settings import AppSettings
from dev.server.apple import StandInApple
from dev.server.demo.seed import DEMO_EMAIL, seed_demo_library
from dev.server.language_model import QuotingLanguageModel
from dev.server.mailer import InMemoryMailer, extract_code


class DevMail(ApiModel):
    to: str
    subject: str
    text: str
    code: str


class DevSignInRequest(ApiModel):
    email: EmailStr = DEMO_EMAIL
    scope: AuthScope = AuthScope.APP
    device_name: DeviceName = "Dev device"
    with_demo_library: bool = False


class AccountChanges(ApiModel):
    email: EmailStr
    plan: Plan | None = None
    monthly_credits: NonNegativeInt | None = None
    purchased_credits: NonNegativeInt | None = None
    ai_consent: bool | None = None


class IdentityTokenRequest(ApiModel):
    hashed_nonce: str
    email: EmailStr


class IdentityTokenResponse(ApiModel):
    identity_token: str


class ModelBehaviour(ApiModel):
    fail_after_token_count: NonNegativeInt | None = None
    hang_after_token_count: NonNegativeInt | None = None
    # Replaces every later answer, until the process ends.
    answer: str | None = None


def apply_account_changes(user: User, changes: AccountChanges) -> None:
    if changes.plan is Plan.PRO:
        extend_pro(user, month_count=1)
    if changes.plan is Plan.FREE:
        user.pro_expires_at = None
    if changes.monthly_credits is not None:
        user.monthly_credits = changes.monthly_credits
    if changes.purchased_credits is not None:
        user.purchased_credits = changes.purchased_credits
    if changes.ai_consent is not None:
        user.ai_consent = changes.ai_consent
        user.ai_consent_at = datetime.now(UTC) if changes.ai_consent else None


def create_dev_router(
    *, apple: StandInApple, language_model: QuotingLanguageModel, mailer: InMemoryMailer
) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/mail")
    def get_mail(to: str | None = None) -> list[DevMail]:
        return [
            DevMail(to=mail.to, subject=mail.subject, text=mail.text, code=extract_code(mail.text))
            for mail in reversed(mailer.mails)
            if to is None or mail.to == normalize_email(to)
        ]

    @router.get("/model-requests")
    def get_model_requests() -> list[list[Message]]:
        return language_model.requests

    @router.put("/model-behaviour", status_code=204)
    def set_model_behaviour(body: ModelBehaviour) -> None:
        language_model.resume()
        if body.answer is not None:
            language_model.answer_with(body.answer)
        if body.fail_after_token_count is not None:
            language_model.fail_after(token_count=body.fail_after_token_count)
        if body.hang_after_token_count is not None:
            language_model.hang_after(token_count=body.hang_after_token_count)

    @router.post("/apple-identity-token")
    def create_identity_token(body: IdentityTokenRequest) -> IdentityTokenResponse:
        identity_token = apple.issue_identity_token(
            sub=f"apple:{body.email}",
            nonce=body.hashed_nonce,
            email=body.email,
            email_verified=True,
        )
        return IdentityTokenResponse(identity_token=identity_token)

    @router.post("/sign-in")
    def sign_in(
        body: DevSignInRequest, db_session: DbSession, settings: AppSettings
    ) -> SignInResponse:
        user = find_or_create_user(db_session, email=body.email)
        if body.with_demo_library or user.email == DEMO_EMAIL:
            seed_demo_library(db_session, settings=settings, user_id=user.id)
        response = sign_in_device(
            db_session, settings=settings, user=user, scope=body.scope, device_name=body.device_name
        )
        db_session.commit()
        return response

    @router.patch("/account")
    def update_account(body: AccountChanges, db_session: DbSession) -> Account:
        user = lock_user(db_session, user_id=find_or_create_user(db_session, email=body.email).id)
        apply_account_changes(user, body)
        notify_change(db_session, user_id=user.id)
        db_session.commit()
        return build_account(user)

    return router
