from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import inspect, text, update

from carrel.library.models import Item


@pytest.fixture
def backdate_trash(session_factory, user):
    def set_deletion_time(*, days):
        with session_factory.begin() as db_session:
            db_session.execute(
                update(Item)
                .where(Item.user_id == user.id, Item.deleted_at.is_not(None))
                .values(deleted_at=datetime.now(UTC) - timedelta(days=days))
            )

    return set_deletion_time


@pytest.fixture
def find_tables(session_factory):
    """Return a function that lists every table in which any column contains a value."""

    def list_matching_tables(value):
        with session_factory() as db_session:
            return [
                table_name
                for table_name in sorted(inspect(db_session.connection()).get_table_names())
                if db_session.scalar(
                    text(f'SELECT count(*) FROM "{table_name}" AS r WHERE r::text ILIKE :pattern'),
                    {"pattern": f"%{value}%"},
                )
            ]

    return list_matching_tables
