"""Creates and migrates the dev database, and seeds the demo account. `npm run dev` runs this."""

import sys

from alembic.util import CommandError
from sqlalchemy import make_url
from sqlalchemy.exc import DBAPIError

from carrel.accounts.users import find_or_create_user
from carrel.database import create_database_engine, create_session_factory
from carrel.settings import load_settings
from dev.server.databases import create_database_if_missing, migrate_database
from dev.server.demo.seed import DEMO_EMAIL, seed_demo_library
from dev.server.settings import DevSettings


def main() -> None:
    settings = load_settings(DevSettings)
    try:
        create_database_if_missing(settings.database_url)
        migrate_database(settings.database_url)
    except (DBAPIError, CommandError) as error:
        reason = str(error).splitlines()[0]
        # The string form of a URL hides its password.
        sys.exit(
            f"PostgreSQL is not ready at DATABASE_URL={make_url(settings.database_url)}: {reason}"
        )

    engine = create_database_engine(settings.database_url)
    with create_session_factory(engine).begin() as db_session:
        user = find_or_create_user(db_session, email=DEMO_EMAIL)
        seed_demo_library(db_session, settings=settings, user_id=user.id)
    engine.dispose()


if __name__ == "__main__":
    main()
