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


@pytest.mark.parametrize("secret_key", [None, "s" * 31], ids=["missing", "31 characters"])
def test_an_unusable_secret_key_is_named_without_its_value(settings, secret_key):
    environment = build_environment(settings) | {"CIVIC_SHELF_SECRET_KEY": secret_key}

    result = CliRunner().invoke(cli.app, ["migrate"], env=environment)

    assert result.exit_code == 1
    assert "CIVIC_SHELF_SECRET_KEY" in result.output
    assert "s" * 31 not in result.output


def test_serve_refuses_a_database_that_was_never_migrated(run_command, empty_settings):
    result = run_command("serve", settings=empty_settings)

    assert result.exit_code == 1
    assert "run `civic-shelf migrate`" in result.output


def test_serve_refuses_a_database_with_pending_migrations(run_command, settings):
    command.downgrade(create_alembic_config(settings), "-1")

    result = run_command("serve")

    assert result.exit_code == 1
    assert "run `civic-shelf migrate`" in result.output


def test_the_server_warns_when_it_has_no_smtp_host(client, caplog):
    with client:
        assert "CIVIC_SHELF_SMTP_HOST is not set" in caplog.text
