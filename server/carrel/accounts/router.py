from fastapi import APIRouter

from carrel.accounts.schemas import Account
from carrel.accounts.users import build_account
from carrel.auth.dependencies import AnyCaller

router = APIRouter(tags=["accounts"])


@router.get("/account")
async def get_account(caller: AnyCaller) -> Account:
    return build_account(caller.user)
