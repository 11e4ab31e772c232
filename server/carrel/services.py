from dataclasses import dataclass

from carrel.ask.language_model import LanguageModel
from carrel.auth.apple_sign_in import AppleKeys
from carrel.auth.mailer import Mailer
from carrel.billing.receipts import PurchaseVerifier


@dataclass(frozen=True)
class Services:
    """External systems that an entry point hands to create_app."""

    apple_keys: AppleKeys
    language_model: LanguageModel | None
    mailer: Mailer
    purchase_verifier: PurchaseVerifier
