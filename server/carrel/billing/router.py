from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import APIRouter, Depends, Request

from carrel.accounts.schemas import Account
from carrel.accounts.users import build_account
from carrel.auth.dependencies import DetachedUser
from carrel.billing.purchases import record_purchase
from carrel.billing.receipts import PurchaseVerifier
from carrel.billing.schemas import PurchaseRequest
from carrel.database import SessionFactory

router = APIRouter(tags=["billing"])


async def get_purchase_verifier(request: Request) -> AsyncIterator[PurchaseVerifier]:
    yield request.app.state.services.purchase_verifier


# A store that hangs may occupy a few worker threads, but no request session.
AppPurchaseVerifier = Annotated[
    PurchaseVerifier, Depends(get_purchase_verifier, scope="function", max_concurrency=4)
]


@router.post("/billing/purchases")
def create_purchase(
    body: PurchaseRequest,
    user: DetachedUser,
    session_factory: SessionFactory,
    purchase_verifier: AppPurchaseVerifier,
) -> Account:
    purchase = purchase_verifier.verify_receipt(body.receipt)
    with session_factory.begin() as db_session:
        return build_account(record_purchase(db_session, user_id=user.id, purchase=purchase))
