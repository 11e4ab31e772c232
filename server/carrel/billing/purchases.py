from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from carrel.accounts.credits import extend_pro
from carrel.accounts.models import User
from carrel.accounts.versions import lock_user, notify_change
from carrel.billing.models import SpentTransaction
from carrel.billing.receipts import Product, Purchase
from carrel.errors import CarrelError

PRO_MONTH_COUNTS = {Product.PRO_MONTHLY: 1, Product.PRO_ANNUAL: 12}
CREDIT_COUNTS = {Product.CREDITS_100: 100}


class ReceiptUsedError(CarrelError):
    status_code = 409
    code = "receipt_used"


def apply_grant(
    db_session: Session, *, user: User, pro_month_count: int, credit_count: int
) -> None:
    """Add Pro time and purchased credits. The caller holds the lock on user."""
    if pro_month_count:
        extend_pro(user, month_count=pro_month_count)
    user.purchased_credits += credit_count
    notify_change(db_session, user_id=user.id)


def record_purchase(db_session: Session, *, user_id: UUID, purchase: Purchase) -> User:
    """Grant purchase once. A repeat by the same user changes nothing, so clients can retry."""
    user = lock_user(db_session, user_id=user_id)
    inserted_id = db_session.scalar(
        insert(SpentTransaction)
        .values(id=purchase.transaction_id, user_id=user_id)
        .on_conflict_do_nothing()
        .returning(SpentTransaction.id)
    )
    if inserted_id is not None:
        apply_grant(
            db_session,
            user=user,
            pro_month_count=PRO_MONTH_COUNTS.get(purchase.product, 0),
            credit_count=CREDIT_COUNTS.get(purchase.product, 0),
        )
    elif db_session.get_one(SpentTransaction, purchase.transaction_id).user_id != user_id:
        raise ReceiptUsedError("receipt was granted to another account")
    return user
