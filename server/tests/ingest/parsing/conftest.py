from types import SimpleNamespace

import pytest
from PIL import Image

from civic_shelf.ingest.parsing.epub import parse_epub
from civic_shelf.ingest.parsing.pages import read_pages
from civic_shelf.ingest.parsing.pdf import parse_pdf
from civic_shelf.ingest.parsing.protocol import IMAGE_FILE_NAME

COLOR_NAMES = {(1, 0, 0): "red", (1, 1, 1): "white"}


def read_center_color(image_path):
    if not image_path.exists():
        return None
    with Image.open(image_path) as image:
        pixel = image.getpixel((image.width // 2, image.height // 2))
    return COLOR_NAMES[tuple(round(channel / 255) for channel in pixel)]


@pytest.fixture
def parse_content(tmp_path):
    """Return a function that parses a book in this process."""

    def parse_in_process(content):
        input_path = tmp_path / "book"
        input_path.write_bytes(content)
        parse = parse_epub if content.startswith(b"PK") else parse_pdf
        return SimpleNamespace(
            metadata=parse(input_path, tmp_path),
            pages=list(read_pages(tmp_path)),
            cover_color=read_center_color(tmp_path / IMAGE_FILE_NAME),
        )

    return parse_in_process
