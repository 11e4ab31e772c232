from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol

from carrel.errors import CarrelError


class Product(StrEnum):
    PRO_MONTHLY = "pro_monthly"
    PRO_ANNUAL = "pro_annual"
    CREDITS_100 = "credits_100"


@dataclass(frozen=True)
class Purchase:
    product: Product
    transaction_id: str


class InvalidReceiptError(CarrelError):
    status_code = 400
    code = "invalid_receipt"


class PurchaseVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> Purchase:
        """Return the purchase that the store confirms, or raise InvalidReceiptError."""
        ...


class NoStorePurchaseVerifier:
    """The verifier of a server that has no store adapter, and so can confirm no purchase."""

    def verify_receipt(self, receipt: str) -> Purchase:
        raise InvalidReceiptError("no store is connected to verify receipt")
