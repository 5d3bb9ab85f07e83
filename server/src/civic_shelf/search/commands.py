import sys

import typer
from sqlalchemy import select

from civic_shelf.command_support import load_settings, open_database
from civic_shelf.models import BookText
from civic_shelf.search import book_text, index


def rebuild_search_index() -> None:
    """Rebuild the full-text index from the stored text. The server can keep running."""
    with open_database(load_settings()) as database:
        with database.begin_write() as session:
            index.remove_all_pages(session)
            books = session.scalars(select(BookText).order_by(BookText.id)).all()

        with typer.progressbar(books, label="Indexing", show_pos=True, file=sys.stderr) as progress:
            for book in progress:
                # Tokenising outside the write transaction leaves gaps for the server's writes.
                with database.begin_read() as session:
                    term_batches = list(book_text.read_term_batches(session, book))
                with database.begin_write() as session:
                    book_text.index_book(session, book, term_batches)
    typer.echo(f"Books indexed: {len(books)}")
