import os

from alembic import context

import carrel.app
import carrel.ask.models
import carrel.auth.models
import carrel.library.models  # noqa: F401
from carrel.database import Base, create_database_engine

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_database_engine(database_url)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
