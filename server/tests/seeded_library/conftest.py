"""These tests need rows in every table, so each starts from a copy of the development seed."""

import shutil
from contextlib import closing

import pytest

from civic_shelf.clock import get_system_time
from civic_shelf.context import AppContext
from civic_shelf.database import Database
from civic_shelf.models import Event, Hold, Loan, Redemption, Title, User
from dev.seed.library import seed_library
from tests.support.databases import provision_settings


@pytest.fixture(scope="session")
def seeded_settings(tmp_path_factory, template_settings):
    with provision_settings(tmp_path_factory.mktemp("seeded"), template_settings) as settings:
        with closing(Database(settings)) as database:
            seed_library(AppContext(settings, database, get_system_time))
        yield settings


@pytest.fixture
def settings(tmp_path, seeded_settings):
    with provision_settings(tmp_path / "data", seeded_settings) as settings:
        shutil.copytree(seeded_settings.data_directory, settings.data_directory, dirs_exist_ok=True)
        yield settings


@pytest.fixture
def reader(factory):
    return factory.list_rows(User, email="reader@example.org")[0]


@pytest.fixture
def librarian(factory):
    return factory.list_rows(User, email="librarian@example.org")[0]


@pytest.fixture
def borrowed_title(factory):
    return factory.list_rows(Title, title="Your First Vote")[0]


@pytest.fixture
def path_values(factory, reader, borrowed_title):
    """An existing row for each path parameter in openapi.json."""
    (loan,) = factory.list_rows(Loan, user_id=reader.id, title_id=borrowed_title.id)
    (hold,) = factory.list_rows(Hold, user_id=reader.id, state="waiting")
    (redemption,) = factory.list_rows(Redemption, user_id=reader.id, state="pending")
    (event,) = factory.list_rows(Event, title="A century of the ballot box")
    return {
        "category_id": borrowed_title.category_id,
        "event_id": event.id,
        "hold_id": hold.id,
        "key": borrowed_title.cover_key,
        "loan_id": loan.id,
        "redemption_id": redemption.id,
        "reward_id": redemption.reward_id,
        "title_id": borrowed_title.id,
    }
