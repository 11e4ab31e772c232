from dataclasses import dataclass
from hashlib import sha256
from typing import Protocol

import jwt
from sqlalchemy import select
from sqlalchemy.orm import Session

from carrel.accounts.models import User
from carrel.accounts.users import create_user, find_user, lock_identity, normalize_email
from carrel.errors import UnauthorizedError, UnavailableError
from carrel.settings import Settings

APPLE_ISSUER = "https://appleid.apple.com"
JWKS_TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 60


class InvalidIdentityTokenError(UnauthorizedError):
    code = "invalid_identity_token"


class AppleUnavailableError(UnavailableError):
    code = "apple_unavailable"


class AppleKeys(Protocol):
    """The part of jwt.PyJWKClient that verification uses."""

    def get_signing_key_from_jwt(self, token: str) -> jwt.PyJWK: ...


@dataclass(frozen=True)
class AppleIdentity:
    subject: str
    verified_email: str | None


def create_apple_keys(settings: Settings) -> AppleKeys:
    return jwt.PyJWKClient(settings.apple_jwks_url, timeout=JWKS_TIMEOUT_SECONDS)


def verify_identity_token(
    identity_token: str, *, nonce: str, apple_keys: AppleKeys, settings: Settings
) -> AppleIdentity:
    """Verify a token that Apple issued for the SHA-256 hex digest of nonce."""
    if settings.apple_client_id is None:
        raise AppleUnavailableError("APPLE_CLIENT_ID is not set")
    try:
        claims = jwt.decode(
            identity_token,
            apple_keys.get_signing_key_from_jwt(identity_token),
            algorithms=["RS256"],
            audience=settings.apple_client_id,
            issuer=APPLE_ISSUER,
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["exp", "sub", "nonce"]},
        )
    except jwt.PyJWKClientConnectionError as error:
        raise AppleUnavailableError("APPLE_JWKS_URL did not answer") from error
    except jwt.PyJWTError as error:
        raise InvalidIdentityTokenError(f"identityToken: {type(error).__name__}") from error
    if claims["nonce"] != sha256(nonce.encode()).hexdigest():
        raise InvalidIdentityTokenError("identityToken was issued for another nonce")

    # Apple sends email_verified as a boolean or as a string.
    is_verified = claims.get("email") and claims.get("email_verified") in (True, "true")
    email = normalize_email(claims["email"]) if is_verified else None
    return AppleIdentity(subject=claims["sub"], verified_email=email)


def find_or_create_apple_user(db_session: Session, *, identity: AppleIdentity) -> User:
    lock_identity(db_session, identity=identity.subject)
    user = db_session.scalar(select(User).where(User.apple_subject == identity.subject))
    if user is None:
        user = find_or_create_linkable_user(db_session, email=identity.verified_email)
        user.apple_subject = identity.subject
    return user


def find_or_create_linkable_user(db_session: Session, *, email: str | None) -> User:
    if email is None:
        return create_user(db_session, email=None)
    lock_identity(db_session, identity=email)
    user = find_user(db_session, email=email)
    if user is None:
        return create_user(db_session, email=email)
    # A reassigned address must not open the library of its earlier owner's Apple account.
    return user if user.apple_subject is None else create_user(db_session, email=None)
