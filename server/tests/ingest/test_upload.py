from hashlib import sha256

import pytest

from civic_shelf.ingest.limits import MAX_BOOK_BYTES
from tests.support.books import build_epub, build_epub_with_cover, build_image, build_pdf
from tests.support.library import create_draft, list_stored_files, upload_book, upload_to_new_draft
from tests.support.responses import get_error

EPUB = build_epub()
PDF = build_pdf(["One", "Two", "Three"])
MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=edge"}


@pytest.fixture
def upload_path(librarian_client):
    return f"/admin/titles/{create_draft(librarian_client)}/file"


def generate_unreadable_body():
    pytest.fail("the server read the body")
    yield b""


@pytest.mark.parametrize(
    "request_options",
    [
        {"content": EPUB, "params": {"filename": "../guía.pdf"}},
        {"files": {"other": b"x", "file": ("guía.pdf", EPUB)}, "data": {"note": "x"}},
    ],
    ids=["raw", "multipart"],
)
def test_stores_the_file_by_content_in_either_form(librarian_client, upload_path, request_options):
    title = librarian_client.post(upload_path, **request_options).json()

    expected = {
        "format": "epub3",
        "fileName": "guía.pdf",
        "fileSizeBytes": len(EPUB),
        "fileVersion": sha256(EPUB).hexdigest(),
    }
    assert title.items() >= expected.items()


def test_fills_only_the_empty_fields(librarian_client):
    title = upload_to_new_draft(librarian_client, EPUB, title="Typed", pageCount=99).json()

    assert (title["title"], title["pageCount"]) == ("Typed", 99)
    assert (title["author"], title["language"]) == ("Office of Voter Education", "en-GB")


def test_cuts_metadata_to_the_field_limit(librarian_client):
    book = build_epub(metadata=f"<dc:title>{'a' * 600}</dc:title>")

    assert upload_to_new_draft(librarian_client, book).json()["title"] == "a" * 500


def test_replacement_updates_what_describes_the_file(librarian_client):
    title_id = upload_to_new_draft(librarian_client, EPUB).json()["id"]

    title = upload_book(librarian_client, title_id, b"leading bytes\n" + PDF).json()

    assert (title["format"], title["pageCount"], title["title"]) == ("pdf", 3, "Counting the Vote")


def test_replacement_leaves_no_unused_file(settings, librarian_client):
    first = upload_to_new_draft(librarian_client, build_epub_with_cover(build_image())).json()
    replacement = build_epub_with_cover(build_image(color="blue"))

    upload_book(librarian_client, first["id"], replacement)

    book_path, *image_paths = list_stored_files(settings)
    assert book_path.read_bytes() == replacement
    assert {path.name.partition(".")[0] for path in image_paths} == {first["coverKey"]}


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "unsupported_file", id="empty"),
        pytest.param(b"plain text", "unsupported_file", id="text"),
        pytest.param(build_image(), "unsupported_file", id="image"),
        pytest.param(EPUB[: len(EPUB) // 2], "unreadable_file", id="truncated-epub"),
        pytest.param(PDF[: len(PDF) // 2], "unreadable_file", id="truncated-pdf"),
        pytest.param(build_pdf(encrypt="password"), "protected_file", id="password"),
    ],
)
def test_refuses_a_file_with_its_reason(librarian_client, content, expected_code):
    assert get_error(upload_to_new_draft(librarian_client, content)) == (422, expected_code)


def test_failed_upload_keeps_the_previous_file(settings, librarian_client):
    title = upload_to_new_draft(librarian_client, EPUB).json()

    upload_book(librarian_client, title["id"], EPUB[:-30])

    assert librarian_client.get(f"/admin/titles/{title['id']}").json() == title
    assert [path.read_bytes() for path in list_stored_files(settings)] == [EPUB]


@pytest.mark.parametrize(
    "body",
    [
        b"not multipart",
        b'--edge\r\nContent-Disposition: form-data; name="other"\r\n\r\nx\r\n--edge--\r\n',
        b'--edge\r\nContent-Disposition: form-data; name="file"\r\n\r\nno closing boundary',
    ],
)
def test_refuses_multipart_without_a_complete_file(librarian_client, upload_path, body):
    response = librarian_client.post(upload_path, content=body, headers=MULTIPART_HEADERS)

    assert get_error(response) == (422, "validation_error")


def test_authorises_before_reading_the_body(reader_client, upload_path):
    response = reader_client.post(upload_path, content=generate_unreadable_body())

    assert get_error(response) == (403, "forbidden")


def test_checks_the_length_before_reading_the_body(librarian_client, upload_path):
    headers = {"Content-Length": str(MAX_BOOK_BYTES + 1)}

    response = librarian_client.post(
        upload_path, content=generate_unreadable_body(), headers=headers
    )

    assert get_error(response) == (413, "file_too_large")
