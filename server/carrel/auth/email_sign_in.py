from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, func, update
from sqlalchemy.orm import Session

from carrel.accounts.models import User
from carrel.accounts.users import find_or_create_user, normalize_email
from carrel.auth.codes import InvalidCodeError, generate_code, hash_code
from carrel.auth.mailer import Mail
from carrel.auth.models import SignInRequest
from carrel.auth.rate_limits import count_request
from carrel.errors import CarrelError
from carrel.settings import Settings

CODE_LIFETIME_MINUTES = 15
MAX_ATTEMPT_COUNT = 5

MAIL_TEXT = """\
Open this link on the device where you are signing in to Carrel:

{link}

Or type this code into the app:

{code}

It works once, for the next {minutes} minutes, and only on that device.
Never share it. If you didn't ask to sign in, you can ignore this email.
"""


class CodeExpiredError(CarrelError):
    """No code can complete the request any more, so the user needs a new one."""

    status_code = 400
    code = "code_expired"


def create_sign_in_request(
    db_session: Session, *, settings: Settings, email: str
) -> tuple[UUID, Mail]:
    """Store a request for email, and return its id and the mail that carries its code."""
    email = normalize_email(email)
    count_request(
        db_session,
        settings=settings,
        key=f"email:{email}",
        limit=settings.sign_in_mails_per_address_per_hour,
        window=timedelta(hours=1),
    )
    code = generate_code()
    request = SignInRequest(
        id=uuid4(),
        email=email,
        code_hash=hash_code(code, settings=settings),
        expires_at=datetime.now(UTC) + timedelta(minutes=CODE_LIFETIME_MINUTES),
    )
    db_session.add(request)
    # Browsers do not send the fragment, so the code reaches no proxy or access log.
    link = f"{settings.public_url}/auth/link#{code}"
    text = MAIL_TEXT.format(link=link, code=code, minutes=CODE_LIFETIME_MINUTES)
    return request.id, Mail(to=email, subject="Sign in to Carrel", text=text)


def count_attempt(db_session: Session, *, request_id: UUID) -> None:
    """Use one attempt of the request. Commit it before redeeming, so that a wrong code counts."""
    counted_id = db_session.scalar(
        update(SignInRequest)
        .where(
            SignInRequest.id == request_id,
            SignInRequest.attempt_count < MAX_ATTEMPT_COUNT,
            SignInRequest.expires_at > func.now(),
        )
        .values(attempt_count=SignInRequest.attempt_count + 1)
        .returning(SignInRequest.id)
    )
    if counted_id is None:
        raise CodeExpiredError("requestId is unknown, used, expired or out of attempts")


def redeem_email_code(
    db_session: Session, *, settings: Settings, request_id: UUID, code: str
) -> User:
    """Consume the request, and return the user with its address, who is created if new."""
    email = db_session.scalar(
        delete(SignInRequest)
        .where(
            SignInRequest.id == request_id,
            SignInRequest.code_hash == hash_code(code, settings=settings),
        )
        .returning(SignInRequest.email)
    )
    if email is None:
        raise InvalidCodeError("code does not match requestId")
    return find_or_create_user(db_session, email=email)


def delete_sign_in_requests(db_session: Session, *, email: str | None) -> None:
    db_session.execute(delete(SignInRequest).where(SignInRequest.email == email))
