import typer

from dev.books.builder import write_books

typer.run(write_books)
