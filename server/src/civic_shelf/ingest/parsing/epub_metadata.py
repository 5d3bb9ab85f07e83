"""Dublin Core metadata of an EPUB 2 or EPUB 3 package."""

from civic_shelf.ingest.parsing.isbn import find_isbn
from civic_shelf.ingest.parsing.markup import (
    Element,
    get_attribute,
    get_local_name,
    get_text,
    parse_html,
)
from civic_shelf.ingest.parsing.paragraphs import extract_paragraphs
from civic_shelf.ingest.parsing.protocol import PARAGRAPH_SEPARATOR, BookMetadata, ParseError
from civic_shelf.ingest.parsing.text import find_language, find_year, join_names

NON_PUBLICATION_EVENTS = ("modification", "conversion")


def read_metadata(package_root: Element) -> BookMetadata:
    metadata = package_root.find("{*}metadata")
    if metadata is None:
        raise ParseError("the package document has no metadata element")
    return BookMetadata(
        title=find_main_title(metadata),
        author=join_names(list_values(metadata, "creator")),
        publisher=next(iter(list_values(metadata, "publisher")), ""),
        language=find_language(list_values(metadata, "language")),
        description=convert_html_to_text(next(iter(list_values(metadata, "description")), "")),
        publication_year=find_publication_year(metadata),
        isbn=find_isbn(list_values(metadata, "identifier")),
    )


def list_elements(metadata: Element, name: str) -> list[Element]:
    """List the non-empty elements called `name`. Older packages capitalise and nest them."""
    return [
        element
        for element in metadata.iter()
        if get_local_name(element).lower() == name and get_text(element)
    ]


def list_values(metadata: Element, name: str) -> list[str]:
    return [get_text(element) for element in list_elements(metadata, name)]


def find_main_title(metadata: Element) -> str:
    main_ids = {
        meta.get("refines", "").removeprefix("#")
        for meta in list_elements(metadata, "meta")
        if meta.get("property") == "title-type" and get_text(meta) == "main"
    }
    titles = list_elements(metadata, "title")
    main_titles = [title for title in titles if title.get("id") in main_ids]
    return next(map(get_text, main_titles or titles), "")


def find_publication_year(metadata: Element) -> int | None:
    return find_year(
        get_text(date)
        for date in list_elements(metadata, "date")
        if get_attribute(date, "event") not in NON_PUBLICATION_EVENTS
    )


def convert_html_to_text(markup: str) -> str:
    paragraphs = extract_paragraphs(parse_html(markup.encode()))
    return PARAGRAPH_SEPARATOR.join(paragraph.text for paragraph in paragraphs)
