from io import BytesIO

from markdown_it.tree import SyntaxTreeNode
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Flowable, ListFlowable, PageBreak, Paragraph, SimpleDocTemplate

from dev.books.cover import PAGE_HEIGHT, PAGE_WIDTH, draw_cover
from dev.books.fonts import REGULAR_FONT, SEMIBOLD_FONT, register_fonts
from dev.books.manuscript import PUBLISHER, Manuscript, create_markdown_parser

PAGE_MARGIN = 34
BODY_STYLE = ParagraphStyle(
    "p", fontName=REGULAR_FONT, fontSize=13.5, leading=21, spaceAfter=11, allowWidows=0
)
HEADING_STYLE = ParagraphStyle("heading", fontName=SEMIBOLD_FONT, keepWithNext=True)
STYLES_BY_TAG = {
    "p": BODY_STYLE,
    "h1": ParagraphStyle("h1", HEADING_STYLE, fontSize=26, leading=31, spaceAfter=20),
    "h2": ParagraphStyle("h2", HEADING_STYLE, fontSize=17, leading=27, spaceBefore=16),
}
OUTLINE_LEVELS = {"h1": 0, "h2": 1}


class OutlinedDocument(SimpleDocTemplate):
    def afterFlowable(self, flowable: Flowable) -> None:  # noqa: N802 (reportlab's hook name)
        if isinstance(flowable, Paragraph) and flowable.style.name in OUTLINE_LEVELS:
            label = flowable.getPlainText()
            key = f"{self.page}-{label}"
            self.canv.bookmarkPage(key)
            self.canv.addOutlineEntry(label, key, OUTLINE_LEVELS[flowable.style.name])


def build_pdf(manuscript: Manuscript) -> bytes:
    register_fonts()
    output = BytesIO()
    document = OutlinedDocument(
        output,
        pagesize=(PAGE_WIDTH, PAGE_HEIGHT),
        leftMargin=PAGE_MARGIN,
        rightMargin=PAGE_MARGIN,
        topMargin=PAGE_MARGIN,
        bottomMargin=PAGE_MARGIN * 1.5,
        title=manuscript.title,
        author=manuscript.author,
        subject=manuscript.description,
        creator=PUBLISHER,
        lang="en",
        invariant=True,
    )
    document.build(
        convert_chapters(manuscript),
        onFirstPage=lambda canvas, _document: draw_cover(canvas, manuscript),
        onLaterPages=draw_page_number,
    )
    return output.getvalue()


def convert_chapters(manuscript: Manuscript) -> list[Flowable]:
    parser = create_markdown_parser()

    def convert_block(node: SyntaxTreeNode) -> Flowable:
        if node.tag in ("ul", "ol"):
            return ListFlowable(
                [convert_block(item.children[0]) for item in node.children],
                bulletType="1" if node.tag == "ol" else "bullet",
                bulletFontName=REGULAR_FONT,
                bulletFontSize=BODY_STYLE.fontSize,
            )
        markup = parser.renderInline(node.children[0].content)
        return Paragraph(markup, STYLES_BY_TAG[node.tag])

    flowables: list[Flowable] = []
    for source in manuscript.chapter_sources:
        flowables.append(PageBreak())
        flowables.extend(map(convert_block, SyntaxTreeNode(parser.parse(source)).children))
    return flowables


def draw_page_number(canvas: Canvas, document: SimpleDocTemplate) -> None:
    canvas.setFont(REGULAR_FONT, 10)
    canvas.drawCentredString(PAGE_WIDTH / 2, PAGE_MARGIN * 0.8, str(document.page))
