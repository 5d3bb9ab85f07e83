import pytest

from tests.support.books import build_epub
from tests.support.library import publish_title, upload_book


@pytest.fixture
def settings(isolated_settings):
    return isolated_settings


@pytest.fixture
def borrowed_title(context, factory, librarian_client, reader):
    """A title that `reader` has on loan. Its file is `build_epub()`."""
    title = publish_title(context)
    upload_book(librarian_client, title.id, build_epub()).raise_for_status()
    factory.create_loan(reader, title)
    return factory.reload_row(title)
