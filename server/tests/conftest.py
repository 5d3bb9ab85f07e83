import asyncio
import gc
from contextlib import ExitStack, closing
from unittest.mock import patch

import pytest
from fastapi.testclient import TestClient
from typer.testing import CliRunner

from civic_shelf import cli
from civic_shelf.app import create_app
from civic_shelf.database import Database, get_database_url
from civic_shelf.migrations.runner import migrate_database
from civic_shelf.scheduler import run_all_jobs
from tests.support.clock import FakeClock
from tests.support.databases import (
    build_environment,
    build_settings,
    delete_all_rows,
    provision_settings,
)
from tests.support.factories import Factory
from tests.support.mail import MailServer
from tests.support.servers import run_server


def pytest_collection_finish():
    # Otherwise every full garbage collection traverses all the imported modules.
    gc.freeze()


@pytest.fixture(scope="session")
def template_settings(tmp_path_factory):
    """A database that is migrated once per worker. The others are copies of it."""
    with provision_settings(tmp_path_factory.mktemp("template")) as settings:
        migrate_database(settings)
        yield settings


@pytest.fixture(scope="session")
def shared_database(tmp_path_factory, template_settings):
    """A worker's tests reuse its connections and compiled statements."""
    with (
        provision_settings(tmp_path_factory.mktemp("shared"), template_settings) as settings,
        closing(Database(settings)) as database,
    ):
        yield database


@pytest.fixture
def settings(tmp_path, shared_database):
    """An empty library: a new data directory, and the shared database without its rows."""
    delete_all_rows(shared_database)
    (tmp_path / "data").mkdir()
    database_url = shared_database.url.render_as_string(hide_password=False)
    return build_settings(tmp_path / "data", database_url)


@pytest.fixture
def isolated_settings(tmp_path, template_settings):
    """An empty library with its own database, for tests that change more than rows."""
    with provision_settings(tmp_path / "data", template_settings) as settings:
        yield settings


@pytest.fixture
def empty_settings(tmp_path):
    """A second installation: its database has no tables and its data directory does not exist."""
    with provision_settings(tmp_path / "empty") as settings:
        yield settings


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def database(settings, shared_database):
    if get_database_url(settings) == shared_database.url:
        yield shared_database
    else:
        with closing(Database(settings)) as database:
            yield database


@pytest.fixture
def app(settings, database, clock):
    with patch("civic_shelf.app.Database", return_value=database):
        return create_app(settings, clock)


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def factory(context):
    return Factory(context)


@pytest.fixture
def client(app):
    """An anonymous client. The scheduler runs only inside `with client:`."""
    return TestClient(app)


@pytest.fixture
def create_client(app, factory):
    """Return a function that signs a user in. Its client stays valid when the clock advances."""

    def create_signed_in_client(user):
        auth_session = factory.create_auth_session(user)

        def add_token(request):
            request.headers["Authorization"] = f"Bearer {factory.create_access_token(auth_session)}"
            return request

        client = TestClient(app)
        client.auth = add_token
        return client

    return create_signed_in_client


@pytest.fixture
def reader(factory):
    return factory.create_user()


@pytest.fixture
def librarian(factory):
    return factory.create_librarian()


@pytest.fixture
def reader_client(create_client, reader):
    return create_client(reader)


@pytest.fixture
def librarian_client(create_client, librarian):
    return create_client(librarian)


@pytest.fixture
def run_jobs(context):
    """Return a function that runs every scheduled job once."""
    return lambda: asyncio.run(run_all_jobs(context))


@pytest.fixture
def mail_server(settings):
    server = MailServer()
    settings.smtp_host, settings.smtp_port = server.host, server.port
    server.start()
    yield server
    server.stop()


@pytest.fixture
def run_command(settings):
    """Return a function that runs `civic-shelf ARGUMENTS` in this process."""

    def invoke_cli(*arguments, settings=settings, stdin=None):
        environment = build_environment(settings)
        return CliRunner().invoke(
            cli.app, list(map(str, arguments)), stdin, environment, catch_exceptions=False
        )

    return invoke_cli


@pytest.fixture
def start_server(settings, tmp_path):
    """Return a function that starts a real server, which uses the system clock."""
    with ExitStack() as stack:

        def start_process(settings=settings, **options):
            return stack.enter_context(run_server(settings, tmp_path, **options))

        yield start_process
