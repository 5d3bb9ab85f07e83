"""Splitting of an HTML tree into paragraphs, each with its CFI path."""

from dataclasses import dataclass

from civic_shelf.ingest.parsing.markup import Element, get_attribute, get_local_name
from civic_shelf.ingest.parsing.text import clean_text

BLOCK_ELEMENT_NAMES = frozenset(
    {"address", "article", "aside", "blockquote", "body", "caption", "center", "dd", "details"}
    | {"div", "dl", "dt", "figcaption", "figure", "footer", "h1", "h2", "h3", "h4", "h5", "h6"}
    | {"header", "hgroup", "hr", "li", "main", "nav", "ol", "p", "pre", "section", "summary"}
    | {"table", "td", "text", "th", "tr", "ul"}
)
UNRENDERED_ELEMENT_NAMES = frozenset(
    {"annotation", "annotation-xml", "defs", "desc", "head", "metadata", "rp", "rt", "script"}
    | {"style", "template", "title"}
)


@dataclass(frozen=True)
class Paragraph:
    """A run of inline text. `anchors` holds the ids seen since the previous paragraph."""

    text: str
    cfi_path: str
    anchors: list[str]


class ParagraphCollector:
    def __init__(self) -> None:
        self.paragraphs: list[Paragraph] = []
        self.fragments: list[str] = []
        self.anchors: list[str] = []

    def visit_children(self, element: Element, cfi_path: str, block_path: str) -> None:
        self.fragments.append(element.text or "")
        for index, child in enumerate(element, start=1):
            self.visit_element(child, f"{cfi_path}/{2 * index}", block_path)
            self.fragments.append(child.tail or "")

    def visit_element(self, element: Element, cfi_path: str, block_path: str) -> None:
        name = get_local_name(element)
        if name in UNRENDERED_ELEMENT_NAMES or element.get("hidden") is not None:
            return
        # A marker would join its word, as in "ballot3", which a search for "ballot" misses.
        if is_note_reference(element):
            return
        is_block = name in BLOCK_ELEMENT_NAMES
        if is_block:
            self.end_paragraph(block_path)
        if anchor := element.get("id") or element.get("name"):
            self.anchors.append(anchor)
        if name == "br":
            self.fragments.append(" ")
        self.visit_children(element, cfi_path, cfi_path if is_block else block_path)
        if is_block:
            self.end_paragraph(cfi_path)

    def end_paragraph(self, block_path: str) -> None:
        text = clean_text("".join(self.fragments))
        self.fragments = []
        if text and block_path:
            self.paragraphs.append(Paragraph(text, block_path, self.anchors))
            self.anchors = []


def is_note_reference(element: Element) -> bool:
    semantics = f"{get_attribute(element, 'type')} {get_attribute(element, 'role')}".split()
    return "noteref" in semantics or "doc-noteref" in semantics


def extract_paragraphs(root: Element) -> list[Paragraph]:
    collector = ParagraphCollector()
    collector.visit_children(root, cfi_path="", block_path="")
    return collector.paragraphs
