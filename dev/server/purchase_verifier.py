import re

from carrel.billing.receipts import InvalidReceiptError, Product, Purchase

RECEIPT_PATTERN = re.compile(rf"dev:({'|'.join(Product)}):(.{{1,200}})")


class DevPurchaseVerifier:
    """Accepts the receipts of dev/billing.fake.ts."""

    def verify_receipt(self, receipt: str) -> Purchase:
        match = RECEIPT_PATTERN.fullmatch(receipt)
        if match is None:
            raise InvalidReceiptError("receipt is not dev:<productId>:<transactionId>")
        return Purchase(product=Product(match[1]), transaction_id=match[2])
