"""What a parser subprocess returns: JSON on standard output, and files in its output directory."""

from dataclasses import dataclass
from typing import Literal

IMAGE_FILE_NAME = "image.jpg"
THUMBNAIL_FILE_NAME = "thumbnail.jpg"
PAGES_FILE_NAME = "pages.jsonl"
PARAGRAPH_SEPARATOR = "\n\n"

ParseErrorCode = Literal["unsupported_file", "unreadable_file", "protected_file"]


class ParseError(Exception):
    def __init__(self, message: str, code: ParseErrorCode = "unreadable_file") -> None:
        super().__init__(message)
        self.code = code


@dataclass
class BookMetadata:
    title: str = ""
    author: str = ""
    publisher: str = ""
    language: str = ""
    description: str = ""
    publication_year: int | None = None
    isbn: str | None = None
    page_count: int = 0
    has_text: bool = False


@dataclass(frozen=True)
class ParsedPage:
    """One PDF page, or about a page of consecutive EPUB paragraphs from one chapter.

    `locators` has one entry per paragraph.
    """

    label: str
    paragraphs: list[str]
    locators: list[str]
