from io import BytesIO

import pytest
from pypdf import PdfWriter
from pypdf.generic import DecodedStreamObject, NameObject

from tests.support.books import build_pdf


def encode_hex(text):
    return text.encode("utf-16-be").hex()


def build_stream(writer, content):
    stream = DecodedStreamObject()
    stream.set_data(content.encode())
    return writer._add_object(stream)


def build_pdf_with_glyphs(text_by_glyph, operators):
    """Build a page from text `operators`, in a font that maps each Latin glyph to other text."""
    pairs = " ".join(f"<{ord(key):x}> <{encode_hex(text)}>" for key, text in text_by_glyph.items())
    character_map = f"{len(text_by_glyph)} beginbfchar {pairs} endbfchar"
    writer, output = PdfWriter(clone_from=BytesIO(build_pdf())), BytesIO()
    (page,) = writer.pages
    font = page["/Resources"]["/Font"]["/F1"]
    font[NameObject("/ToUnicode")] = build_stream(writer, character_map)
    page[NameObject("/Contents")] = build_stream(writer, f"BT /F1 10 Tf 40 800 Td {operators} ET")
    writer.write(output)
    return output.getvalue()


def build_span(actual_text, operators):
    return f"/Span << /ActualText <feff{encode_hex(actual_text)}> >> BDC {operators} EMC "


@pytest.mark.parametrize(
    ("text_by_glyph", "operators", "expected"),
    [
        pytest.param({"a": "ل", "b": "لا", "c": "خ"}, "(abc) Tj", "خلال", id="Arabic ligature"),
        pytest.param(
            {"a": "ل", "b": "\ufefc", "c": "خ"}, "(abc) Tj", "خلال", id="Arabic presentation form"
        ),
        pytest.param(
            {"a": "\ufee6", "b": "\ufee3"},
            build_span("ن", "(a) Tj") + build_span("م", "(b) Tj"),
            "من",
            id="Arabic spans",
        ),
        pytest.param(
            {"a": "ส", "b": "ท", "i": "\u0e34"},
            build_span("สิ", "(a) Tj 6 0 Td (i) Tj") + "-0.5 0 Td (b) Tj",
            "สิท",
            id="Thai mark that overlaps the next letter",
        ),
        pytest.param(
            {"a": "क", "b": "\u093e", "c": "म"},
            build_span("का", "(a) Tj (b) Tj") + "(c) Tj " + build_span("का", "[-500 (ab)] TJ"),
            "काम का",
            id="Hindi words",
        ),
    ],
)
def test_reads_a_shaped_script_in_logical_order(parse_content, text_by_glyph, operators, expected):
    (page,) = parse_content(build_pdf_with_glyphs(text_by_glyph, operators)).pages

    assert page["text"] == expected
