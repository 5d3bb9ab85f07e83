"""Creates the tests' databases: SQLite, or PostgreSQL at CIVIC_SHELF_TEST_DATABASE_URL."""

import os
import shutil
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import NullPool, create_engine, make_url

from civic_shelf.models import Base, DatabaseIdentity, NotificationSequence
from civic_shelf.search.index import remove_all_pages
from civic_shelf.settings import Settings

POSTGRESQL_URL = os.environ.get("CIVIC_SHELF_TEST_DATABASE_URL")
SECRET_KEY = "a-secret-key-that-only-the-tests-use"
BCRYPT_ROUNDS = 4


@contextmanager
def provision_settings(data_directory, template=None):
    """Yield settings for a new database: empty, or a copy of the one in the `template` settings."""
    if POSTGRESQL_URL:
        if template:
            data_directory.mkdir(parents=True, exist_ok=True)
        with provision_postgresql_database(template) as database_url:
            yield build_settings(data_directory, database_url)
    else:
        if template:
            shutil.copytree(template.data_directory, data_directory, dirs_exist_ok=True)
        yield build_settings(data_directory, database_url=None)


def delete_all_rows(database):
    """Keep only the rows that the migrations insert."""
    with database.begin_write() as session:
        remove_all_pages(session)
        for table in reversed(Base.metadata.sorted_tables):
            if table not in (DatabaseIdentity.__table__, NotificationSequence.__table__):
                session.execute(table.delete())


def build_settings(data_directory, database_url):
    return Settings(
        secret_key=SECRET_KEY,
        data_directory=data_directory,
        database_url=database_url,
        bcrypt_rounds=BCRYPT_ROUNDS,
        smtp_host=None,
        smtp_username=None,
    )


def build_environment(settings):
    """Return the environment variables that give a command these settings."""
    values = {**settings.model_dump(exclude={"smtp_password"}), "secret_key": SECRET_KEY}
    return {f"CIVIC_SHELF_{name.upper()}": str(value or "") for name, value in values.items()}


@contextmanager
def provision_postgresql_database(template):
    name = f"civic_shelf_test_{uuid4().hex}"
    template_name = make_url(template.database_url).database if template else "template0"
    execute_on_server(f"CREATE DATABASE {name} TEMPLATE {template_name}")
    try:
        yield make_url(POSTGRESQL_URL).set(database=name).render_as_string(hide_password=False)
    finally:
        execute_on_server(f"DROP DATABASE {name} WITH (FORCE)")


def execute_on_server(statement):
    engine = create_engine(POSTGRESQL_URL, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        connection.exec_driver_sql(statement)
