from functools import cache
from pathlib import Path

from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

FONT_DIRECTORY = Path(__file__).parents[2] / "node_modules/@expo-google-fonts/literata"
REGULAR_FONT = "400Regular"
ITALIC_FONT = "400Regular_Italic"
SEMIBOLD_FONT = "600SemiBold"


@cache
def register_fonts() -> None:
    for name in (REGULAR_FONT, ITALIC_FONT, SEMIBOLD_FONT):
        pdfmetrics.registerFont(TTFont(name, FONT_DIRECTORY / name / f"Literata_{name}.ttf"))
    pdfmetrics.registerFontFamily(REGULAR_FONT, bold=SEMIBOLD_FONT, italic=ITALIC_FONT)
