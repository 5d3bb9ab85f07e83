import pytest
from alembic import command
from typer.testing import CliRunner

from civic_shelf import cli
from civic_shelf.migrations.runner import create_alembic_config
from tests.support.databases import build_environment


def test_a_new_installation_migrates_and_serves(run_command, start_server, empty_settings):
    run_command("migrate", settings=empty_settings)

    server = start_server(empty_settings, workers=2)

    assert server.client.get("/health").status_code == 200


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("CIVIC_SHELF_SECRET_KEY", None),
        ("CIVIC_SHELF_SECRET_KEY", "s" * 31),
        ("CIVIC_SHELF_DATABASE_URL", "not a database address"),
        ("CIVIC_SHELF_SMTP_SENDER", "Election Library"),
    ],
)
def test_an_invalid_setting_is_named_without_its_value(settings, name, value):
    environment = build_environment(settings) | {name: value}

    result = CliRunner().invoke(cli.app, ["migrate"], env=environment)

    assert result.exit_code == 1
    assert name in result.output
    assert str(value) not in result.output


def test_migrate_reports_a_data_directory_that_it_cannot_create(run_command, empty_settings):
    empty_settings.data_directory.touch()

    result = run_command("migrate", settings=empty_settings)

    assert result.exit_code == 1
    assert f"cannot use data_directory={empty_settings.data_directory}" in result.output


def test_serve_refuses_a_database_that_was_never_migrated(run_command, empty_settings):
    result = run_command("serve", settings=empty_settings)

    assert result.exit_code == 1
    assert "run `civic-shelf migrate`" in result.output


def test_serve_refuses_a_database_with_pending_migrations(run_command, isolated_settings):
    command.downgrade(create_alembic_config(isolated_settings), "-1")

    result = run_command("serve", settings=isolated_settings)

    assert result.exit_code == 1
    assert "run `civic-shelf migrate`" in result.output


def test_the_server_warns_when_it_has_no_smtp_host(client, caplog):
    with client:
        assert "CIVIC_SHELF_SMTP_HOST is not set" in caplog.text
