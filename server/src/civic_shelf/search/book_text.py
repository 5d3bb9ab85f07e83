"""Storage of each title's extracted text, kept in step with the full-text index."""

from collections.abc import Iterator, Sequence
from itertools import islice
from uuid import UUID

from sqlalchemy import insert, select
from sqlalchemy.orm import Session

from civic_shelf.ingest.parsing.pages import PageRecord
from civic_shelf.locks import lock_row
from civic_shelf.models import BookText, TextPage, Title
from civic_shelf.pagination import Keyset, PageRequest
from civic_shelf.search import index
from civic_shelf.search.tokens import build_index_text

BATCH_SIZE = 200
KEYSET = Keyset(TextPage.page_number)


def replace_book_text(session: Session, title_id: UUID, records: Iterator[PageRecord]) -> None:
    remove_book_text(session, title_id)
    book = BookText(title_id=title_id)
    session.add(book)
    session.flush()
    while batch := list(islice(records, BATCH_SIZE)):
        pages = {book.get_page_id(record["page_number"]): record for record in batch}
        rows = [{"id": page_id, "book_id": book.id, **page} for page_id, page in pages.items()]
        session.execute(insert(TextPage), rows)
        index.add_pages(session, {page_id: page["index_text"] for page_id, page in pages.items()})
        book.page_count += len(pages)


def remove_book_text(session: Session, title_id: UUID) -> None:
    book = find_book_text(session, title_id)
    if book is None:
        return
    # During a rebuild the book may not be indexed yet.
    if index.contains_book(session, book):
        for terms_by_page_id in read_term_batches(session, book):
            index.remove_pages(session, terms_by_page_id)
    session.delete(book)
    session.flush()


def index_book(session: Session, book: BookText, term_batches: list[dict[int, str]]) -> None:
    """Add `book` to the index, unless it is there already or its file has been replaced."""
    lock_row(session, Title, book.title_id)
    if session.get(BookText, book.id) and not index.contains_book(session, book):
        for terms_by_page_id in term_batches:
            index.add_pages(session, terms_by_page_id)


def read_term_batches(session: Session, book: BookText) -> Iterator[dict[int, str]]:
    statement = (
        select(TextPage.id, TextPage.text)
        .filter_by(book_id=book.id)
        .order_by(TextPage.page_number)
        .execution_options(yield_per=BATCH_SIZE)
    )
    for rows in session.execute(statement).partitions():
        yield {page_id: build_index_text(page_text) for page_id, page_text in rows}


def list_text_pages(
    session: Session, title_id: UUID, page: PageRequest
) -> tuple[Sequence[TextPage], str | None]:
    book = find_book_text(session, title_id)
    if book is None:
        return [], None
    return KEYSET.fetch_page(session, select(TextPage).filter_by(book_id=book.id), page)


def find_book_text(session: Session, title_id: UUID) -> BookText | None:
    return session.scalar(select(BookText).filter_by(title_id=title_id))
