import pytest

from tests.support.books import build_epub, build_pdf
from tests.support.library import lend_title, upload_book, upload_to_new_draft
from tests.support.responses import get_error, list_items

BOOK = build_epub()


@pytest.fixture
def title(factory, reader, librarian_client):
    title = upload_to_new_draft(librarian_client, BOOK).json()
    lend_title(factory, reader, title["id"])
    return title


def test_serves_the_book_with_its_version_as_etag(title, reader_client):
    response = reader_client.get(f"/titles/{title['id']}/file")

    assert response.content == BOOK
    assert response.headers["content-type"] == "application/epub+zip"
    assert response.headers["etag"] == f'"{title["fileVersion"]}"'


def test_serves_a_byte_range(title, reader_client):
    headers = {"Range": "bytes=10-19", "If-Range": f'"{title["fileVersion"]}"'}

    response = reader_client.get(f"/titles/{title['id']}/file", headers=headers)

    assert (response.status_code, response.content) == (206, BOOK[10:20])
    assert response.headers["content-range"] == f"bytes 10-19/{len(BOOK)}"


@pytest.mark.parametrize(
    ("byte_range", "expected"),
    [("bytes=9999999-", (416, "range_not_satisfiable")), ("bytes=9-1", (422, "validation_error"))],
)
def test_refuses_an_invalid_range_with_an_error_code(title, reader_client, byte_range, expected):
    response = reader_client.get(f"/titles/{title['id']}/file", headers={"Range": byte_range})

    assert get_error(response) == expected


def test_range_of_a_replaced_file_returns_the_whole_new_one(title, reader_client, librarian_client):
    replacement = build_epub(["<p>Second edition.</p>"])
    upload_book(librarian_client, title["id"], replacement)
    headers = {"Range": "bytes=10-19", "If-Range": f'"{title["fileVersion"]}"'}

    response = reader_client.get(f"/titles/{title['id']}/file", headers=headers)

    assert (response.status_code, response.content) == (200, replacement)


@pytest.mark.parametrize("resource", ["file", "text"])
def test_librarian_needs_a_loan_of_their_own(factory, reader, librarian_client, resource):
    title = factory.create_title()
    factory.create_loan(reader, title)

    response = librarian_client.get(f"/titles/{title.id}/{resource}")

    assert get_error(response) == (403, "loan_required")


@pytest.mark.parametrize("resource", ["file", "text"])
def test_access_ends_when_the_loan_is_due(factory, clock, reader, reader_client, resource):
    title = factory.create_title()
    factory.create_loan(reader, title)

    clock.advance(days=14)

    assert get_error(reader_client.get(f"/titles/{title.id}/{resource}")) == (403, "loan_required")


def test_lists_every_page_of_a_pdf(factory, reader, reader_client, librarian_client):
    title = upload_to_new_draft(librarian_client, build_pdf(["First.", "", "Third."])).json()
    lend_title(factory, reader, title["id"])

    pages = list_items(reader_client, f"/titles/{title['id']}/text", limit=2)

    assert pages == [
        {"pageNumber": 1, "text": "First."},
        {"pageNumber": 2, "text": ""},
        {"pageNumber": 3, "text": "Third."},
    ]


def test_epub_has_no_page_text(title, reader_client):
    assert list_items(reader_client, f"/titles/{title['id']}/text") == []
