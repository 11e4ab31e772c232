from datetime import datetime
from uuid import UUID

from carrel.accounts.models import Plan
from carrel.schemas import ApiModel


class CreditBalance(ApiModel):
    monthly_remaining: int
    purchased_remaining: int
    resets_at: datetime


class Account(ApiModel):
    id: UUID
    email: str | None
    plan: Plan
    ai_consent: bool
    ai_consent_at: datetime | None
    chat_full_text_sync: bool
    weekly_backup: bool
    item_count: int
    credits: CreditBalance
