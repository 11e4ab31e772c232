from collections.abc import Iterator
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar

from fastapi import Depends, Request
from sqlalchemy import DateTime, Engine, Enum, MetaData, Text, create_engine
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker

POOL_SIZE = 20
# The rest of the pool serves streams and background work, which open their own sessions.
MAX_CONCURRENT_REQUEST_SESSIONS = 14
# A waiting connection sends nothing, so only keepalives reveal a database host that has vanished.
CONNECTION_TIMEOUTS: dict[str, Any] = {
    "connect_timeout": 5,
    "keepalives_idle": 15,
    "keepalives_interval": 5,
    "keepalives_count": 3,
}
# The timeout frees a user's lock that a frozen or vanished API process holds.
SESSION_OPTIONS = "-c timezone=UTC -c idle_in_transaction_session_timeout=2min"


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        database_url,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"options": SESSION_OPTIONS, **CONNECTION_TIMEOUTS},
    )


def create_session_factory(engine: Engine) -> sessionmaker[Session]:
    return sessionmaker(engine, expire_on_commit=False)


async def get_session_factory(request: Request) -> sessionmaker[Session]:
    session_factory: sessionmaker[Session] = request.app.state.session_factory
    return session_factory


SessionFactory = Annotated[sessionmaker[Session], Depends(get_session_factory)]


def get_db_session(session_factory: SessionFactory) -> Iterator[Session]:
    with session_factory() as db_session:
        yield db_session


# scope="function" returns the connection before a streamed response starts. max_concurrency
# stops requests that hold a connection from waiting on threads that wait for a connection.
DbSession = Annotated[
    Session,
    Depends(get_db_session, scope="function", max_concurrency=MAX_CONCURRENT_REQUEST_SESSIONS),
]
