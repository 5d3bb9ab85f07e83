from pathlib import Path

from dev.books.epub import build_epub
from dev.books.manuscript import Manuscript, list_manuscripts
from dev.books.pdf import build_pdf


def build_book(manuscript: Manuscript) -> bytes:
    return build_epub(manuscript) if manuscript.format == "epub" else build_pdf(manuscript)


def write_books(output_directory: Path) -> None:
    """Build every sample book into OUTPUT_DIRECTORY. The same sources give the same bytes."""
    output_directory.mkdir(parents=True, exist_ok=True)
    for manuscript in list_manuscripts():
        (output_directory / manuscript.file_name).write_bytes(build_book(manuscript))
