"""A PDF's metadata: from its Info dictionary, else from XMP."""

import ctypes
from pathlib import Path
from typing import cast

import pypdfium2
from lxml import etree
from pypdf import PdfReader
from pypdf.generic import StreamObject

from civic_shelf.ingest.parsing.isbn import find_isbn
from civic_shelf.ingest.parsing.markup import Element, get_text, parse_xml
from civic_shelf.ingest.parsing.protocol import BookMetadata
from civic_shelf.ingest.parsing.text import clean_text, find_language, find_year, join_names

DUBLIN_CORE = "{http://purl.org/dc/elements/1.1/}"
MAX_STRING_BYTES = 64 * 1024


def read_metadata(document: pypdfium2.PdfDocument, input_path: Path) -> BookMetadata:
    xmp = read_xmp(input_path)
    authors = list_xmp_values(xmp, f"{DUBLIN_CORE}creator")
    languages = [read_catalog_language(document), *list_xmp_values(xmp, f"{DUBLIN_CORE}language")]
    return BookMetadata(
        title=read_info_value(document, "Title") or get_dublin_core_value(xmp, "title"),
        author=read_info_value(document, "Author") or join_names(authors),
        publisher=read_info_value(document, "Publisher") or get_dublin_core_value(xmp, "publisher"),
        language=find_language(languages),
        description=(
            read_info_value(document, "Subject") or get_dublin_core_value(xmp, "description")
        ),
        # CreationDate dates the export or the scan, so it would put a wrong year in citations.
        publication_year=find_year(list_xmp_values(xmp, f"{DUBLIN_CORE}date")),
        isbn=find_isbn(
            [
                read_info_value(document, "ISBN"),
                *list_xmp_values(xmp, "{*}isbn"),
                *list_xmp_values(xmp, f"{DUBLIN_CORE}identifier"),
            ]
        ),
    )


def read_info_value(document: pypdfium2.PdfDocument, key: str) -> str:
    # PdfDocument.get_metadata_value raises on a string with an unpaired surrogate.
    buffer = ctypes.create_string_buffer(MAX_STRING_BYTES)
    size = pypdfium2.raw.FPDF_GetMetaText(document, key.encode(), buffer, MAX_STRING_BYTES)
    return decode_pdfium_string(buffer.raw[:size])


def read_catalog_language(document: pypdfium2.PdfDocument) -> str:
    buffer = (ctypes.c_ushort * (MAX_STRING_BYTES // 2))()
    size = pypdfium2.raw.FPDFCatalog_GetLanguage(document, buffer, MAX_STRING_BYTES)
    return decode_pdfium_string(bytes(buffer)[:size])


def decode_pdfium_string(data: bytes) -> str:
    return clean_text(data.decode("utf-16-le", errors="ignore"))


def read_xmp(input_path: Path) -> Element:
    """Return the XMP packet, for which PDFium has no API, or an empty element."""
    with input_path.open("rb") as stream:
        try:
            xmp = cast(StreamObject, PdfReader(stream).root_object["/Metadata"])
            return parse_xml(xmp.get_data().strip(b"\0 \t\r\n"))
        except Exception:  # XMP is optional, and pypdf raises arbitrary types for a damaged one.
            return etree.Element("xmpmeta")


def list_xmp_values(xmp: Element, tag: str) -> list[str]:
    """List a property's values, whether it is written as an array, an element or an attribute."""
    values = [
        get_text(item)
        for element in xmp.iter(tag)
        for item in element.findall(".//{*}li") or [element]
    ]
    values += [clean_text(node.get(tag, "")) for node in xmp.iter("{*}Description")]
    return [value for value in values if value]


def get_dublin_core_value(xmp: Element, name: str) -> str:
    return next(iter(list_xmp_values(xmp, DUBLIN_CORE + name)), "")
