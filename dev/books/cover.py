"""Draws a cover as vectors: the first page of a PDF, or rasterised for an EPUB."""

from io import BytesIO

import pypdfium2
from reportlab.lib.colors import HexColor, linearlyInterpolatedColor
from reportlab.lib.utils import simpleSplit
from reportlab.pdfgen.canvas import Canvas

from dev.books.artwork import ARTWORK_FUNCTIONS, Palette
from dev.books.fonts import REGULAR_FONT, SEMIBOLD_FONT, register_fonts
from dev.books.manuscript import CoverDesign, Manuscript
from dev.books.shapes import draw_rectangle

PAGE_WIDTH = 360
PAGE_HEIGHT = 540
BANNER_WIDTH = 800
BANNER_HEIGHT = 360
COVER_MARGIN = 32
TITLE_FONT_SIZE = 42
TITLE_LINE_HEIGHT = 47
IMAGE_SCALE = 2


def create_palette(design: CoverDesign) -> Palette:
    background, text = HexColor(design.background), HexColor(design.text)
    muted = linearlyInterpolatedColor(background, text, 0, 1, 0.2)
    return Palette(background, text, HexColor(design.accent), muted)


def draw_cover(canvas: Canvas, manuscript: Manuscript) -> None:
    register_fonts()
    palette = create_palette(manuscript.cover)
    canvas.saveState()
    draw_rectangle(canvas, palette.background, (0, 0, PAGE_WIDTH, PAGE_HEIGHT))

    text = canvas.beginText(COVER_MARGIN, PAGE_HEIGHT - COVER_MARGIN - TITLE_FONT_SIZE)
    text.setFillColor(palette.foreground)
    text.setFont(SEMIBOLD_FONT, TITLE_FONT_SIZE, TITLE_LINE_HEIGHT)
    line_width = PAGE_WIDTH - 2 * COVER_MARGIN
    text.textLines(simpleSplit(manuscript.title, SEMIBOLD_FONT, TITLE_FONT_SIZE, line_width))
    text.moveCursor(0, -12)
    text.setFont(REGULAR_FONT, 17)
    text.textLine(manuscript.author)
    canvas.drawText(text)

    ARTWORK_FUNCTIONS[manuscript.cover.artwork](canvas, palette)
    canvas.restoreState()


def rasterize_canvas(canvas: Canvas) -> bytes:
    """Return the first page of `canvas` as a PNG."""
    output = BytesIO()
    with pypdfium2.PdfDocument(canvas.getpdfdata()) as document:
        document[0].render(scale=IMAGE_SCALE).to_pil().save(output, "PNG")
    return output.getvalue()


def render_cover_image(manuscript: Manuscript) -> bytes:
    canvas = Canvas(BytesIO(), pagesize=(PAGE_WIDTH, PAGE_HEIGHT))
    draw_cover(canvas, manuscript)
    return rasterize_canvas(canvas)


def render_banner_image(design: CoverDesign) -> bytes:
    """Return the illustration alone, centred in a landscape PNG."""
    palette = create_palette(design)
    canvas = Canvas(BytesIO(), pagesize=(BANNER_WIDTH, BANNER_HEIGHT))
    draw_rectangle(canvas, palette.background, (0, 0, BANNER_WIDTH, BANNER_HEIGHT))
    canvas.translate((BANNER_WIDTH - PAGE_WIDTH) / 2, 0)
    ARTWORK_FUNCTIONS[design.artwork](canvas, palette)
    return rasterize_canvas(canvas)
