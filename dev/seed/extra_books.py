"""Adds the books in SEED_BOOKS_DIRECTORY."""

import re
from pathlib import Path

from civic_shelf.catalog.schemas import TitleCreate
from civic_shelf.context import AppContext
from civic_shelf.errors import ApiError
from civic_shelf.ingest.books import compute_checksum
from civic_shelf.ingest.importing.service import find_title_by_checksum
from civic_shelf.ingest.importing.sources import BOOK_SUFFIXES
from dev.seed.catalog import ensure_category, publish_book

# The first pattern that matches a file's name chooses its category.
CATEGORY_PATTERNS = {
    "Teaching resources": "educat|teach|school",
    "Civil rights": "rights|liberty|slave|wom[ae]n|black",
    "Election law": "law|constitution|federalist|government",
    "Participation": "ethics|essays|citizen|freedom",
    "Democracy basics": "",
}


def add_extra_books(context: AppContext, directory: Path) -> None:
    """Publish each EPUB and PDF whose checksum the library lacks."""
    for path in sorted(directory.iterdir()):
        if path.suffix.lower() not in BOOK_SUFFIXES or is_in_library(context, path):
            continue
        category_id = ensure_category(context, choose_category_name(path))
        fields = TitleCreate(
            category_id=category_id, levels=["higher", "nonformal"], copies_total=3
        )
        try:
            publish_book(context, path, fields, context.get_now())
        except ApiError as error:
            print(f"Skipped {path.name}: {error.code}: {error}")
        else:
            print(f"Added {path.name}")


def is_in_library(context: AppContext, path: Path) -> bool:
    with context.database.begin_read() as session:
        return find_title_by_checksum(session, compute_checksum(path)) is not None


def choose_category_name(path: Path) -> str:
    return next(
        name for name, pattern in CATEGORY_PATTERNS.items() if re.search(pattern, path.stem.lower())
    )
