from pathlib import Path

from alembic import command
from alembic.config import Config

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def test_migrations_match_the_models(database_url, capsys):
    config = Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})
    config.print_stdout = print

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out
