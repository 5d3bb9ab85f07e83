from collections import Counter
from contextlib import contextmanager

import pytest
from sqlalchemy import Engine, event

from civic_shelf.models import Title
from tests.support.lending import borrow_title, join_queue
from tests.support.library import publish_title
from tests.support.operations import list_operations
from tests.support.reading_data import build_annotation, build_bookmark, post_sync

LIST_OPERATIONS = [item for item in list_operations() if "limit" in item.parameter_names]


@contextmanager
def record_statements():
    statements = []

    def append_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(Engine, "before_cursor_execute", append_statement)


@pytest.fixture
def get_page(context, factory, reader_client, librarian_client):
    """Return a function that fetches a list. Every list has at least two rows."""
    (pdf_title,) = factory.list_rows(Title, title="A Guide to Election Law")
    borrow_title(reader_client, pdf_title)
    join_queue(reader_client, factory.list_rows(Title, title="Money and Campaigns")[0])
    publish_title(context, language="th")

    def send_request(operation, limit):
        client = librarian_client if operation.path.startswith("/admin/") else reader_client
        parameters = {"limit": limit, "query": "ballot" if operation.path == "/search" else ""}
        response = operation.send_request(client, {"title_id": pdf_title.id}, params=parameters)
        return response.raise_for_status().json()

    return send_request


@pytest.mark.parametrize("operation", LIST_OPERATIONS, ids=repr)
def test_list_issues_no_query_per_row(get_page, operation):
    with record_statements() as one_row_statements:
        get_page(operation, limit=1)

    with record_statements() as statements:
        page = get_page(operation, limit=100)

    assert len(page["items"]) > 1
    assert max(Counter(statements).values()) == max(Counter(one_row_statements).values())


def test_filtered_title_list_issues_no_query_per_row(reader_client):
    def count_statements(limit):
        with record_statements() as statements:
            reader_client.get(f"/titles?level=basic&limit={limit}").raise_for_status()
        return len(statements)

    assert count_statements(100) == count_statements(1)


def test_sync_issues_no_query_per_row(reader_client, borrowed_title):
    def count_statements(row_count):
        bookmarks = [build_bookmark(borrowed_title) for _ in range(row_count)]
        annotations = [build_annotation(borrowed_title) for _ in range(row_count)]
        with record_statements() as statements:
            post_sync(reader_client, bookmarks=bookmarks, annotations=annotations)
        return len(statements)

    assert count_statements(50) == count_statements(1)
