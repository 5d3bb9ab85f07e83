"""XML and HTML parsing that loads no external entity and bounds internal ones."""

import re
from html.entities import html5

from lxml import etree

from civic_shelf.ingest.parsing.protocol import ParseError
from civic_shelf.ingest.parsing.text import clean_text

Element = etree._Element

NAMED_ENTITY_PATTERN = re.compile(rb"&([A-Za-z][A-Za-z0-9]{1,31};)")
# libxml2's XML_ERR_ENTITY_LOOP and XML_ERR_RESOURCE_LIMIT (entity amplification, nesting depth).
RESOURCE_ERROR_CODES = (89, 114)


def parse_xml(data: bytes) -> Element:
    """Parse strictly. lxml's defaults expand internal entities only, and never use the network."""
    return etree.fromstring(data, etree.XMLParser(remove_comments=True, remove_pis=True))


def parse_html(data: bytes) -> Element:
    parser = etree.HTMLParser(encoding="utf-8", remove_comments=True, remove_pis=True)
    root: Element | None = etree.fromstring(data or b" ", parser)
    return etree.Element("html") if root is None else root


def parse_content_document(data: bytes) -> Element:
    """Parse as the reader does: as XML, and as HTML when that is not well-formed."""
    try:
        return parse_xml(NAMED_ENTITY_PATTERN.sub(replace_named_entity, data))
    except etree.XMLSyntaxError as error:
        if error.code in RESOURCE_ERROR_CODES:  # type: ignore[attr-defined]
            raise ParseError(f"XML document exceeds a parser limit: {error.msg}") from error
        return parse_html(data)


def replace_named_entity(match: re.Match[bytes]) -> bytes:
    """Replace an entity that browsers know from the XHTML DTD, which this parser never loads."""
    characters = html5.get(match[1].decode())
    if characters is None:
        return match[0]
    return "".join(f"&#{ord(character)};" for character in characters).encode()


def get_local_name(element: Element) -> str:
    return element.tag.rpartition("}")[2]


def get_attribute(element: Element, local_name: str) -> str:
    """Return an attribute in any namespace. The HTML parser leaves prefixes in the name."""
    for name, value in element.items():
        if re.split("[}:]", str(name))[-1] == local_name:
            return str(value)
    return ""


def get_text(element: Element) -> str:
    return clean_text("".join(map(str, element.itertext())))
