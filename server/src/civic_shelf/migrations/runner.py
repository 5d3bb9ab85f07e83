"""Runs Alembic from the installed package, without a configuration file."""

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory

from civic_shelf.database import Database, get_database_url
from civic_shelf.settings import Settings


def create_alembic_config(settings: Settings) -> Config:
    config = Config(attributes={"url": get_database_url(settings)})
    config.set_main_option("script_location", "civic_shelf:migrations")
    return config


def migrate_database(settings: Settings) -> None:
    """Create the data directory and apply every pending revision in one transaction."""
    settings.data_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    command.upgrade(create_alembic_config(settings), "head")


def get_head_revision(settings: Settings) -> str | None:
    return ScriptDirectory.from_config(create_alembic_config(settings)).get_current_head()


def get_current_revision(database: Database) -> str | None:
    with database.read_engine.connect() as connection:
        return MigrationContext.configure(connection).get_current_revision()
