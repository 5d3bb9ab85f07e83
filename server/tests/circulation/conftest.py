import pytest

from civic_shelf.models import Category
from tests.support.lending import join_queue


@pytest.fixture
def title(factory):
    """A title with one copy, complete enough for a librarian to edit while it is published."""
    category = factory.insert_row(Category(name="Election law", normalized_name="election law"))
    return factory.create_title(category_id=category.id)


@pytest.fixture
def loan(factory, reader, title):
    """The reader's loan of the title's only copy."""
    return factory.create_loan(reader, title)


@pytest.fixture
def other_client(create_client, factory):
    return create_client(factory.create_user())


@pytest.fixture
def create_queue(create_client, factory):
    """Return a function that queues new readers for a title and returns their clients in order."""

    def queue_readers(title, reader_count):
        clients = [create_client(factory.create_user()) for _ in range(reader_count)]
        for client in clients:
            join_queue(client, title).raise_for_status()
        return clients

    return queue_readers


@pytest.fixture
def edit_title(librarian_client):
    def patch_title(title, **changes):
        librarian_client.patch(f"/admin/titles/{title.id}", json=changes).raise_for_status()

    return patch_title
