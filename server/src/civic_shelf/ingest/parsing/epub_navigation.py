"""Chapter labels and the page list, from the EPUB 3 navigation document or the EPUB 2 NCX."""

from dataclasses import dataclass, field
from urllib.parse import unquote

from civic_shelf.ingest.parsing.archive import Archive, resolve_href
from civic_shelf.ingest.parsing.epub_package import Package
from civic_shelf.ingest.parsing.markup import (
    Element,
    get_attribute,
    get_text,
    parse_content_document,
)

NCX_MEDIA_TYPE = "application/x-dtbncx+xml"
MAX_LABEL_LENGTH = 120


@dataclass
class Navigation:
    # Keyed by document path, then by fragment; "" is the start of the document.
    labels: dict[str, dict[str, str]] = field(default_factory=dict)
    page_count: int = 0

    def add_label(self, label: str, href: str, document_path: str) -> None:
        if label:
            fragment = unquote(href.partition("#")[2])
            document_labels = self.labels.setdefault(resolve_href(href, document_path), {})
            document_labels[fragment] = label[:MAX_LABEL_LENGTH]


def read_navigation(archive: Archive, package: Package) -> Navigation:
    nav, ncx = Navigation(), Navigation()
    for item in package.manifest.values():
        if item.path not in archive:
            continue
        if "nav" in item.properties:
            nav = read_nav(parse_content_document(archive.read_entry(item.path)), item.path)
        elif item.media_type == NCX_MEDIA_TYPE:
            ncx = read_ncx(parse_content_document(archive.read_entry(item.path)), item.path)
    return Navigation(nav.labels or ncx.labels, nav.page_count or ncx.page_count)


def read_nav(root: Element, path: str) -> Navigation:
    navigation = Navigation()
    for nav in root.iter("{*}nav"):
        nav_types = get_attribute(nav, "type").split()
        links = [link for link in nav.iter("{*}a") if link.get("href")]
        if "page-list" in nav_types:
            navigation.page_count = len(links)
        elif "toc" in nav_types:
            for link in links:
                navigation.add_label(get_text(link), link.get("href", ""), path)
    return navigation


def read_ncx(root: Element, path: str) -> Navigation:
    navigation = Navigation(page_count=len(root.findall(".//{*}pageTarget")))
    for point in root.iter("{*}navPoint"):
        label, content = point.find("{*}navLabel"), point.find("{*}content")
        if label is not None and content is not None:
            navigation.add_label(get_text(label), content.get("src", ""), path)
    return navigation
