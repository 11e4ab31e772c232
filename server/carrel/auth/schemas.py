from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import EmailStr, Field

from carrel.accounts.schemas import Account
from carrel.auth.models import AuthScope
from carrel.schemas import CLEAN_TEXT, ApiModel, CleanText

DeviceName = Annotated[str, Field(min_length=1, max_length=100), CLEAN_TEXT]
TypedCode = Annotated[str, Field(max_length=100), CLEAN_TEXT]


class EmailSignInRequest(ApiModel):
    email: EmailStr


class EmailSignInResponse(ApiModel):
    request_id: UUID


class EmailVerifyRequest(ApiModel):
    request_id: UUID
    code: TypedCode
    device_name: DeviceName


class AppleSignInRequest(ApiModel):
    identity_token: CleanText
    nonce: CleanText
    device_name: DeviceName


class PairRequest(ApiModel):
    code: TypedCode
    device_name: DeviceName


class SignInResponse(ApiModel):
    token: str
    account: Account


class PairingCodeResponse(ApiModel):
    code: str
    expires_at: datetime


class AuthSessionRecord(ApiModel):
    id: UUID
    device_name: str
    scope: AuthScope
    created_at: datetime
    last_used_at: datetime
    is_current: bool
