"""Alembic's entry point. `runner.py` passes the URL; the alembic command reads the settings."""

from typing import Any, Literal

from alembic import context
from sqlalchemy import URL, Connection, create_engine

from civic_shelf.database import create_sqlite_engine, get_database_url
from civic_shelf.models import Base, UtcDateTime
from civic_shelf.settings import Settings


def is_managed_by_models(name: str | None, object_type: str, _parent_names: object) -> bool:
    # The full-text index is dialect-specific SQL, so autogenerate must not drop it.
    return not (object_type == "table" and name is not None and name.startswith("page_index"))


def render_type(_object_type: str, item: Any, _autogen_context: object) -> str | Literal[False]:
    # A revision must not import the models, which change after it is written.
    return "sa.DateTime()" if isinstance(item, UtcDateTime) else False


def run_migrations(connection: Connection) -> None:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        include_name=is_managed_by_models,
        render_item=render_type,
        render_as_batch=True,
    )
    context.run_migrations()


def migrate_sqlite(url: URL) -> None:
    # Batch mode recreates a table; with foreign keys enforced, that deletes its child rows.
    engine = create_sqlite_engine(url, "BEGIN IMMEDIATE", enforce_foreign_keys=False)
    try:
        with engine.begin() as connection:
            run_migrations(connection)
            violation = connection.exec_driver_sql("PRAGMA foreign_key_check").first()
            if violation is not None:
                raise RuntimeError(f"migration violates a foreign key of table={violation[0]}")
    finally:
        engine.dispose()


def migrate_postgresql(url: URL) -> None:
    engine = create_engine(url)
    try:
        with engine.begin() as connection:
            run_migrations(connection)
    finally:
        engine.dispose()


database_url: URL = context.config.attributes.get("url") or get_database_url(Settings())
if database_url.get_backend_name() == "sqlite":
    migrate_sqlite(database_url)
else:
    migrate_postgresql(database_url)
