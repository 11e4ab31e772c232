"""Creates and migrates the databases of `npm run dev` and of the tests."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import URL, Connection, NullPool, create_engine, make_url, text

ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "server" / "alembic.ini"


def get_dev_database_url() -> str:
    return os.environ.get("DATABASE_URL") or "postgresql:///carrel_dev"


def connect_to_server(url: URL) -> Connection:
    engine = create_engine(
        url.set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": 5},
    )
    return engine.connect()


def create_database_if_missing(database_url: str) -> None:
    url = make_url(database_url)
    with connect_to_server(url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": url.database}):
            name = sql.Identifier(url.database or "").as_string()
            connection.execute(text(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'"))


def migrate_database(database_url: str) -> None:
    command.upgrade(Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url}), "head")


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of a migrated database on the server that DATABASE_URL names."""
    url = make_url(get_dev_database_url()).set(database=f"carrel_test_{uuid4().hex}")
    database_url = url.render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        with connect_to_server(url) as connection:
            connection.execute(text(f"DROP DATABASE {url.database} WITH (FORCE)"))
