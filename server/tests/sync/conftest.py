from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import update

from carrel.accounts.models import User


@pytest.fixture
def set_user_values(session_factory, user):
    def set_values(**values):
        with session_factory.begin() as db_session:
            db_session.execute(update(User).where(User.id == user.id).values(**values))

    return set_values


@pytest.fixture
def set_pro_days_left(set_user_values):
    return lambda days: set_user_values(pro_expires_at=datetime.now(UTC) + timedelta(days=days))
