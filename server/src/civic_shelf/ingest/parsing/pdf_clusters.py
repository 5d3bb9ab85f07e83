"""A PDF page's text, repaired for scripts whose glyphs do not map one to one onto characters.

PDFium reverses the letters of an Arabic ligature. Where a producer gives a group of glyphs an
ActualText, it reverses right-to-left words, repeats syllables and adds spaces inside words.
"""

import ctypes
import re
import sys
import unicodedata
from dataclasses import dataclass, field
from itertools import pairwise

import pypdfium2
from pypdf.generic import create_string_object
from pypdfium2 import raw

# Hebrew, Arabic, the Indic scripts, Thai, Lao, Tibetan, Myanmar and Khmer.
SHAPED_SCRIPT_PATTERN = re.compile("[\u0590-\u109f\u1780-\u17ff]")
RIGHT_TO_LEFT_PATTERN = re.compile("[\u0590-\u08ff]")
# PDFium expands a presentation form after reversing the line, so these are in the right order.
EXPANDED_PRESENTATION_FORMS = frozenset(
    unicodedata.normalize("NFKC", chr(code_point)) for code_point in range(0xFB1D, 0xFEFD)
)
ACTUAL_TEXT_KEY = b"ActualText"
MAX_ACTUAL_TEXT_BYTES = 1024
# A fraction of the glyph box's height.
MIN_WORD_GAP_RATIO = 0.1

# Left, bottom, right and top.
Box = tuple[float, float, float, float]


@dataclass(frozen=True, eq=False)
class Span:
    """The ActualText of one or more text objects."""

    text: str


@dataclass
class Cluster:
    """One glyph, or all the glyphs of a span."""

    span: Span | None
    # The white space that PDFium put before it, which is unreliable after a span's glyph.
    separator: str
    follows_span: bool
    characters: str = ""
    boxes: list[Box] = field(default_factory=list)


def read_page_text(page: pypdfium2.PdfPage) -> str:
    text: str = page.get_textpage().get_text_range()
    if not SHAPED_SCRIPT_PATTERN.search(text):
        return text
    spans_by_object = detach_spans(page)
    return join_clusters(list_clusters(page.get_textpage(), spans_by_object))


def detach_spans(page: pypdfium2.PdfPage) -> dict[int, Span]:
    """Remove each ActualText from the loaded page, so that PDFium orders the glyphs themselves."""
    spans_by_mark, spans_by_object = {}, {}
    for text_object in page.get_objects([raw.FPDF_PAGEOBJ_TEXT]):
        for index in range(raw.FPDFPageObj_CountMarks(text_object)):
            mark = raw.FPDFPageObj_GetMark(text_object, index)
            if actual_text := read_actual_text(mark):
                spans_by_mark[get_address(mark)] = Span(actual_text)
                raw.FPDFPageObjMark_RemoveParam(text_object, mark, ACTUAL_TEXT_KEY)
            if span := spans_by_mark.get(get_address(mark)):
                spans_by_object[get_address(text_object.raw)] = span
    return spans_by_object


def read_actual_text(mark: raw.FPDF_PAGEOBJECTMARK) -> str:
    """Return "" if `mark` has no ActualText, or one that exceeds MAX_ACTUAL_TEXT_BYTES."""
    buffer, size = (ctypes.c_ubyte * MAX_ACTUAL_TEXT_BYTES)(), ctypes.c_ulong()
    raw.FPDFPageObjMark_GetParamBlobValue(mark, ACTUAL_TEXT_KEY, buffer, len(buffer), size)
    text = create_string_object(bytes(buffer)[: size.value])
    return text if isinstance(text, str) and size.value <= len(buffer) else ""


def get_address(handle: raw.FPDF_PAGEOBJECT) -> int:
    return ctypes.cast(handle, ctypes.c_void_p).value or 0


def list_clusters(
    text_page: pypdfium2.PdfTextPage, spans_by_object: dict[int, Span]
) -> list[Cluster]:
    clusters: dict[object, Cluster] = {}
    separator, follows_span = "", False
    for index in range(text_page.count_chars()):
        character = chr(min(raw.FPDFText_GetUnicode(text_page, index), sys.maxunicode))
        object_address = get_address(raw.FPDFText_GetTextObject(text_page, index))
        if not object_address or raw.FPDFText_IsGenerated(text_page, index):
            separator += character
            continue
        span, box = spans_by_object.get(object_address), text_page.get_charbox(index, loose=True)
        key = span or (object_address, box)
        if key not in clusters:
            clusters[key] = Cluster(span, separator, follows_span)
            separator = ""
        clusters[key].characters += character
        clusters[key].boxes.append(box)
        follows_span = span is not None
    return list(clusters.values())


def join_clusters(clusters: list[Cluster]) -> str:
    separators = ["", *(choose_separator(*pair) for pair in pairwise(clusters))]
    return "".join(
        separator + get_cluster_text(cluster)
        for separator, cluster in zip(separators, clusters, strict=False)
    )


def get_cluster_text(cluster: Cluster) -> str:
    if cluster.span:
        return cluster.span.text
    text = cluster.characters
    is_reversed = RIGHT_TO_LEFT_PATTERN.search(text) and text not in EXPANDED_PRESENTATION_FORMS
    return text[::-1] if is_reversed else text


def choose_separator(previous: Cluster, cluster: Cluster) -> str:
    if "\n" in cluster.separator or not cluster.follows_span:
        return cluster.separator
    gap = min(measure_gap(first, second) for first in previous.boxes for second in cluster.boxes)
    _, bottom, _, top = cluster.boxes[0]
    return " " if gap > (top - bottom) * MIN_WORD_GAP_RATIO else ""


def measure_gap(first: Box, second: Box) -> float:
    lefts, bottoms, rights, tops = zip(first, second, strict=True)
    return float(max(max(lefts) - min(rights), max(bottoms) - min(tops)))
