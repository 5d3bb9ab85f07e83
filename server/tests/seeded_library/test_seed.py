import json

from civic_shelf.models import Title
from dev.books.builder import build_book
from dev.books.manuscript import list_manuscripts
from dev.seed.accounts import LOGINS_PATH
from dev.seed.extra_books import add_extra_books
from dev.seed.library import seed_library
from tests.support.books import build_epub
from tests.support.lending import borrow_title
from tests.support.responses import list_items
from tests.support.snapshots import read_snapshot


def test_second_run_changes_nothing(settings, context, tmp_path):
    (tmp_path / "extra.epub").write_bytes(build_epub())
    add_extra_books(context, tmp_path)
    expected = read_snapshot(settings)

    seed_library(context)
    add_extra_books(context, tmp_path)

    assert read_snapshot(settings) == expected


def test_unreadable_extra_book_does_not_block_the_others(context, reader_client, tmp_path):
    (tmp_path / "broken.epub").write_bytes(build_epub()[:200])
    (tmp_path / "valid.epub").write_bytes(build_epub())

    add_extra_books(context, tmp_path)

    assert list_items(reader_client, "/titles")[0]["title"] == "Counting the Vote"


def test_every_login_signs_in(client):
    logins = json.loads(LOGINS_PATH.read_text(encoding="utf-8"))

    assert {client.post("/auth/login", json=login).status_code for login in logins} == {200}


def test_reader_can_borrow_an_epub_a_pdf_and_the_ready_hold(factory, reader_client):
    names = ["how-votes-are-counted.epub", "a-guide-to-election-law.pdf", "between-elections.epub"]
    titles = [factory.list_rows(Title, file_name=name)[0] for name in names]

    assert {borrow_title(reader_client, title).status_code for title in titles} == {201}


def test_every_day_of_the_chart_has_loans(librarian_client):
    days = librarian_client.get("/admin/overview").json()["loansPerDay"]

    # Today is omitted, because midnight can pass between the seed and this test.
    assert all(day["loanCount"] > 0 for day in days[:-1])


def test_upload_reads_the_metadata_of_every_sample_book(factory):
    expected = {(book.title, book.author, book.description) for book in list_manuscripts()}

    titles = factory.list_rows(Title, active=True)

    assert {(title.title, title.author, title.description) for title in titles} == expected


def test_sample_books_build_reproducibly(settings):
    stored_books = {path.read_bytes() for path in settings.data_directory.glob("books/*")}

    assert set(map(build_book, list_manuscripts())) == stored_books
