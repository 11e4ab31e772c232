from typing import Annotated

from fastapi import APIRouter, Depends, Request

from carrel.accounts.schemas import Account
from carrel.accounts.users import build_account
from carrel.auth.dependencies import CurrentUser
from carrel.billing.purchases import record_purchase
from carrel.billing.receipts import PurchaseVerifier
from carrel.billing.schemas import PurchaseRequest
from carrel.database import DbSession

router = APIRouter(tags=["billing"])


async def get_purchase_verifier(request: Request) -> PurchaseVerifier:
    purchase_verifier: PurchaseVerifier = request.app.state.services.purchase_verifier
    return purchase_verifier


@router.post("/billing/purchases")
def create_purchase(
    body: PurchaseRequest,
    user: CurrentUser,
    db_session: DbSession,
    purchase_verifier: Annotated[PurchaseVerifier, Depends(get_purchase_verifier)],
) -> Account:
    purchase = purchase_verifier.verify_receipt(body.receipt)
    user = record_purchase(db_session, user_id=user.id, purchase=purchase)
    db_session.commit()
    return build_account(user)
