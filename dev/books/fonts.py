from functools import cache
from pathlib import Path

from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

FONT_DIRECTORY = Path(__file__).parents[2] / "src/assets/fonts"
REGULAR_FONT = "Literata-Regular"
SEMIBOLD_FONT = "Literata-SemiBold"


@cache
def register_fonts() -> None:
    for name in (REGULAR_FONT, SEMIBOLD_FONT):
        pdfmetrics.registerFont(TTFont(name, FONT_DIRECTORY / f"{name}.ttf"))
    pdfmetrics.registerFontFamily(REGULAR_FONT, bold=SEMIBOLD_FONT)
