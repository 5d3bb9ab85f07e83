"""An EPUB's text as pages for the search index."""

import re
from collections.abc import Iterator
from itertools import groupby
from typing import NamedTuple

from civic_shelf.ingest.parsing.archive import Archive
from civic_shelf.ingest.parsing.epub_navigation import Navigation
from civic_shelf.ingest.parsing.epub_package import Package
from civic_shelf.ingest.parsing.markup import parse_content_document
from civic_shelf.ingest.parsing.paragraphs import Paragraph, extract_paragraphs
from civic_shelf.ingest.parsing.protocol import ParsedPage

TEXT_MEDIA_TYPES = ("application/xhtml+xml", "text/html", "image/svg+xml")
CHARACTERS_PER_PAGE = 1800
# Splits a very long paragraph, at a space if there is one.
PARAGRAPH_PART_PATTERN = re.compile(r"(?=\S)(?:.{1,8000}(?= |$)|.{1,8000})")


class Passage(NamedTuple):
    label: str
    text: str
    locator: str


def extract_pages(
    archive: Archive, package: Package, navigation: Navigation
) -> Iterator[ParsedPage]:
    passages = extract_passages(archive, package, navigation)
    for label, chapter_passages in groupby(passages, key=lambda passage: passage.label):
        page, character_count = ParsedPage(label, [], []), 0
        for passage in chapter_passages:
            if character_count >= CHARACTERS_PER_PAGE:
                yield page
                page, character_count = ParsedPage(label, [], []), 0
            page.paragraphs.append(passage.text)
            page.locators.append(passage.locator)
            character_count += len(passage.text)
        yield page


def extract_passages(
    archive: Archive, package: Package, navigation: Navigation
) -> Iterator[Passage]:
    # A document without a contents entry continues the previous chapter.
    label = ""
    for spine_item in package.spine:
        item = spine_item.item
        if item.media_type not in TEXT_MEDIA_TYPES:
            continue
        paragraphs = extract_paragraphs(parse_content_document(archive.read_entry(item.path)))
        labels = navigation.labels.get(item.path, {})
        label = find_opening_label(labels, paragraphs) or label
        for paragraph in paragraphs:
            for anchor in paragraph.anchors:
                label = labels.get(anchor, label)
            locator = f"epubcfi({spine_item.cfi_path}!{paragraph.cfi_path})"
            for text in PARAGRAPH_PART_PATTERN.findall(paragraph.text):
                yield Passage(label, text, locator)


def find_opening_label(labels: dict[str, str], paragraphs: list[Paragraph]) -> str | None:
    """Find the entry without a fragment, or with one that precedes no paragraph."""
    anchors = {anchor for paragraph in paragraphs for anchor in paragraph.anchors}
    return next((label for fragment, label in labels.items() if fragment not in anchors), None)
