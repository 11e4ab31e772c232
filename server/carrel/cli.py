"""The operator's commands: `carrel --help`."""

import json
import sys
from argparse import ArgumentParser, ArgumentTypeError
from pathlib import Path

from sqlalchemy.exc import OperationalError

from carrel.accounts.users import build_account, find_user
from carrel.accounts.versions import lock_user
from carrel.app import create_api
from carrel.billing.purchases import apply_grant
from carrel.database import create_database_engine, create_session_factory
from carrel.settings import DatabaseSettings, load_settings

MAX_GRANT_COUNT = 10_000


def write_openapi(path: Path) -> None:
    path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n", encoding="utf-8")


def grant_to_address(email: str, *, pro_month_count: int, credit_count: int) -> None:
    engine = create_database_engine(load_settings(DatabaseSettings).database_url)
    try:
        with create_session_factory(engine).begin() as db_session:
            user = find_user(db_session, email=email)
            if user is None:
                sys.exit(f"No account has email={email}; its owner must sign in first")
            user = lock_user(db_session, user_id=user.id)
            apply_grant(
                db_session, user=user, pro_month_count=pro_month_count, credit_count=credit_count
            )
    except OperationalError:
        sys.exit("The database at DATABASE_URL is unavailable")
    finally:
        engine.dispose()
    print(build_account(user).model_dump_json(indent=2, include={"email", "plan", "credits"}))


def parse_count(text: str) -> int:
    if not (text.isdecimal() and 1 <= int(text) <= MAX_GRANT_COUNT):
        raise ArgumentTypeError(f"must be an integer from 1 to {MAX_GRANT_COUNT}")
    return int(text)


def create_parser() -> ArgumentParser:
    parser = ArgumentParser(prog="carrel")
    commands = parser.add_subparsers(dest="command", required=True)

    openapi_parser = commands.add_parser("write-openapi", help="write the OpenAPI document")
    openapi_parser.add_argument("path", type=Path)

    grant_parser = commands.add_parser("grant", help="add Pro time or credits to an account")
    grant_parser.add_argument("email")
    amounts = grant_parser.add_mutually_exclusive_group(required=True)
    amounts.add_argument("--pro-months", type=parse_count, default=0, metavar="COUNT")
    amounts.add_argument("--credits", type=parse_count, default=0, metavar="COUNT")
    return parser


def main(argv: list[str] | None = None) -> None:
    arguments = create_parser().parse_args(argv)
    if arguments.command == "write-openapi":
        write_openapi(arguments.path)
    else:
        grant_to_address(
            arguments.email, pro_month_count=arguments.pro_months, credit_count=arguments.credits
        )
