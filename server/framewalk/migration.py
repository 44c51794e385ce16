from pathlib import Path

from alembic import command
from alembic.config import Config

ALEMBIC_INI_PATH = Path(__file__).parent.parent / "alembic.ini"


def upgrade_database(database_url: str) -> None:
    command.upgrade(Config(ALEMBIC_INI_PATH, attributes={"database_url": database_url}), "head")
