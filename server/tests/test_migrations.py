from io import StringIO

import pytest
from alembic import command
from sqlalchemy import CheckConstraint, inspect

from civic_shelf.migrations.runner import create_alembic_config, migrate_database
from civic_shelf.models import Base


@pytest.fixture
def settings(isolated_settings):
    return isolated_settings


def test_the_migrations_create_the_tables_and_indexes_of_the_models(settings):
    config = create_alembic_config(settings)
    config.stdout = StringIO()

    command.check(config)

    assert "No new upgrade operations detected" in config.stdout.getvalue()


def test_the_migrations_create_the_check_constraints_of_the_models(database):
    inspector = inspect(database.read_engine)
    tables = Base.metadata.sorted_tables

    migrated_names = {
        constraint["name"]
        for table in tables
        for constraint in inspector.get_check_constraints(table.name)
    }

    assert migrated_names == {
        constraint.name
        for table in tables
        for constraint in table.constraints
        if isinstance(constraint, CheckConstraint)
    }


def test_migrating_again_keeps_the_data(settings, factory, reader):
    migrate_database(settings)

    assert factory.reload_row(reader) is not None


def test_downgrading_removes_every_table(settings, database):
    command.downgrade(create_alembic_config(settings), "base")

    assert inspect(database.read_engine).get_table_names() == ["alembic_version"]
