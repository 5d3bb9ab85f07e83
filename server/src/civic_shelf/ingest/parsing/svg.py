"""Rasterisation of an SVG cover, with no access to anything outside its archive."""

import base64
import re
from pathlib import PurePosixPath

import resvg_py
from lxml import etree

from civic_shelf.ingest.parsing.archive import Archive, resolve_href
from civic_shelf.ingest.parsing.markup import Element, get_local_name, parse_xml

HREF_ATTRIBUTE_PATTERN = re.compile(r"(\{.*\})?href")
RASTER_DATA_URL_PATTERN = re.compile(r"data:image/(jpe?g|png|gif|webp);base64,")
RASTER_SUBTYPES = {".jpg": "jpeg", ".jpeg": "jpeg", ".png": "png", ".gif": "gif", ".webp": "webp"}
CSS_DOTS_PER_INCH = 96
MAX_RASTER_SIDE = 900


def rasterize_svg(archive: Archive, path: str) -> bytes:
    """Return the SVG entry at `path` as a PNG."""
    root = parse_xml(archive.read_entry(path))
    for element in root.iter():
        if get_local_name(element) in ("image", "feImage"):
            inline_image(element, archive, path)
    return resvg_py.svg_to_bytes(
        svg_string=etree.tostring(root, encoding="unicode"),
        width=MAX_RASTER_SIDE,
        height=MAX_RASTER_SIDE,
        dpi=CSS_DOTS_PER_INCH,
    )


def inline_image(element: Element, archive: Archive, svg_path: str) -> None:
    """Leave only data URLs in `element`: resvg reads any other href from the local disk."""
    for name, href in element.items():
        if HREF_ATTRIBUTE_PATTERN.fullmatch(str(name)):
            element.set(name, build_data_url(str(href), archive, svg_path))


def build_data_url(href: str, archive: Archive, svg_path: str) -> str:
    if RASTER_DATA_URL_PATTERN.match(href):
        return href
    path = resolve_href(href, svg_path)
    subtype = RASTER_SUBTYPES.get(PurePosixPath(path).suffix.lower())
    if subtype is None or path not in archive:
        return "data:,"
    return f"data:image/{subtype};base64,{base64.b64encode(archive.read_entry(path)).decode()}"
