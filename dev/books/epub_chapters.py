"""Converts Markdown chapters to XHTML, with heading ids, footnotes and page breaks."""

from dataclasses import dataclass, field
from itertools import pairwise

from markdown_it import MarkdownIt
from markdown_it.token import Token
from mdit_py_plugins.anchors import anchors_plugin
from mdit_py_plugins.footnote import footnote_plugin

from dev.books.manuscript import Manuscript, create_markdown_parser

PARAGRAPHS_PER_PAGE = 3
PAGE_BREAK_MARKUP = (
    '<span id="page-{number}" epub:type="pagebreak" role="doc-pagebreak" aria-label="{number}">'
    "</span>"
)
FOOTNOTE_MARKUP = {
    "footnote_ref": '<a href="#note-{number}" epub:type="noteref" role="doc-noteref">{number}</a>',
    "footnote_block_open": "<footer>",
    "footnote_open": '<aside id="note-{number}" epub:type="footnote" role="doc-footnote">',
    "footnote_anchor": "",
    "footnote_close": "</aside>",
    "footnote_block_close": "</footer>",
}


@dataclass
class Heading:
    id: str
    label: str
    children: list["Heading"] = field(default_factory=list)


@dataclass
class Chapter:
    id: str
    heading: Heading
    page_numbers: range
    body: str


def convert_chapters(manuscript: Manuscript) -> list[Chapter]:
    parser = create_epub_parser()
    chapters = []
    page_numbers = range(1, 1)
    for number, source in enumerate(manuscript.chapter_sources, start=1):
        tokens = parser.parse(source)
        if manuscript.has_page_list:
            page_numbers = insert_page_breaks(tokens, first_page_number=page_numbers.stop)
        body = parser.renderer.render(tokens, parser.options, {})
        chapters.append(Chapter(f"chapter-{number}", nest_headings(tokens), page_numbers, body))
    return chapters


def create_epub_parser() -> MarkdownIt:
    parser = create_markdown_parser().use(footnote_plugin).use(anchors_plugin, max_level=3)
    for token_type in FOOTNOTE_MARKUP:
        parser.add_render_rule(token_type, render_footnote_token)
    return parser


def render_footnote_token(_renderer: object, tokens: list[Token], index: int, *_: object) -> str:
    token = tokens[index]
    return FOOTNOTE_MARKUP[token.type].format(number=token.meta.get("id", 0) + 1)


def insert_page_breaks(tokens: list[Token], first_page_number: int) -> range:
    """Mark page starts in the top-level paragraphs of `tokens` and return the page numbers."""
    paragraphs = [
        content
        for opening, content in pairwise(tokens)
        if opening.type == "paragraph_open" and opening.level == 0
    ]
    page_starts = paragraphs[::PARAGRAPHS_PER_PAGE]
    for number, paragraph in enumerate(page_starts, start=first_page_number):
        markup = PAGE_BREAK_MARKUP.format(number=number)
        paragraph.children.insert(0, Token("html_inline", "", 0, content=markup))
    return range(first_page_number, first_page_number + len(page_starts))


def nest_headings(tokens: list[Token]) -> Heading:
    """Return the chapter's level-1 heading, with the deeper headings as its descendants."""
    ancestors: list[Heading] = []
    for opening, content in pairwise(tokens):
        if opening.type == "heading_open":
            heading = Heading(str(opening.attrs["id"]), content.content)
            depth = int(opening.tag.removeprefix("h")) - 1
            if depth > 0:
                ancestors[depth - 1].children.append(heading)
            ancestors[depth:] = [heading]
    return ancestors[0]
