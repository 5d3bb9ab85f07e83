import pytest
from sqlalchemy import Engine, event

from tests.support.library import publish_title, store_text


def count_statements(client, path):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    client.get(path).raise_for_status()
    event.remove(Engine, "before_cursor_execute", record_statement)
    return len(statements)


def add_saved_title(context, client):
    title = publish_title(context, levels=["basic"])
    store_text(context, title, ["Every ballot is counted."])
    client.put(f"/saved-titles/{title.id}")


@pytest.mark.parametrize(
    "path",
    [
        "/titles?level=basic",
        "/categories",
        "/saved-titles",
        "/admin/titles",
        "/search?query=ballot",
    ],
)
def test_list_issues_no_query_per_row(context, librarian_client, path):
    add_saved_title(context, librarian_client)
    single_row_count = count_statements(librarian_client, path)
    for _ in range(3):
        add_saved_title(context, librarian_client)

    assert count_statements(librarian_client, path) == single_row_count > 0
