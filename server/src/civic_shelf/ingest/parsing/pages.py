"""The file that carries a book's text from the parser to the server, one page a line."""

import json
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from pathlib import Path
from typing import TypedDict

from civic_shelf.ingest.limits import (
    MAX_BOOK_CHARACTERS,
    MAX_PAGE_COUNT,
)
from civic_shelf.ingest.parsing.protocol import (
    PAGES_FILE_NAME,
    PARAGRAPH_SEPARATOR,
    ParsedPage,
    ParseError,
)
from civic_shelf.search.tokens import build_index_text


class PageRecord(TypedDict):
    page_number: int
    label: str
    text: str
    locators: list[str]
    index_text: str


@dataclass
class TextTotals:
    character_count: int = 0
    nonempty_page_count: int = 0


def write_pages(pages: Iterable[ParsedPage], output_directory: Path) -> TextTotals:
    totals = TextTotals()
    with (output_directory / PAGES_FILE_NAME).open("w", encoding="utf-8") as output:
        for page_number, page in enumerate(pages, start=1):
            record = build_page_record(page_number, page)
            totals.character_count += len(record["text"])
            totals.nonempty_page_count += bool(record["text"])
            if totals.character_count > MAX_BOOK_CHARACTERS:
                raise ParseError(f"character_count exceeds limit={MAX_BOOK_CHARACTERS}")
            if page_number > MAX_PAGE_COUNT:
                raise ParseError(f"page_count exceeds limit={MAX_PAGE_COUNT}")
            output.write(json.dumps(record, ensure_ascii=False) + "\n")
    return totals


def build_page_record(page_number: int, page: ParsedPage) -> PageRecord:
    text = PARAGRAPH_SEPARATOR.join(page.paragraphs)
    return PageRecord(
        page_number=page_number,
        label=page.label,
        text=text,
        locators=page.locators,
        # Tokenising here keeps that work out of the server's write transaction.
        index_text=build_index_text(text),
    )


def read_pages(output_directory: Path) -> Iterator[PageRecord]:
    with (output_directory / PAGES_FILE_NAME).open(encoding="utf-8") as lines:
        yield from map(json.loads, lines)
