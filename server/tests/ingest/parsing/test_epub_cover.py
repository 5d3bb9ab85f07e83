import pytest

from tests.support.books import (
    build_document,
    build_epub,
    build_epub_with_cover,
    build_image,
    build_item,
)

RED_IMAGE = build_image(color="red")


def build_svg_cover_epub(href):
    svg = f"""<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink"
        viewBox="0 0 60 90"><image width="60" height="90" xlink:href="{href}"/></svg>"""
    return build_epub_with_cover(svg, "image/svg+xml", entries={"EPUB/art.png": RED_IMAGE})


@pytest.mark.parametrize(
    "declaration",
    [
        {"metadata": '<meta name="cover" content="art.png"/>'},
        {"metadata": '<meta name="cover" content="front.xhtml"/>'},
        {"guide": '<reference type="cover" href="art.png"/>'},
        {"guide": '<reference type="cover" href="front.xhtml#top"/>'},
    ],
)
def test_finds_an_epub_2_cover(parse_content, declaration):
    manifest = build_item("art.png", "image/png") + build_item("front.xhtml")
    page = build_document('<img src="art.png"/>')
    entries = {"EPUB/art.png": RED_IMAGE, "EPUB/front.xhtml": page}

    book = parse_content(build_epub(manifest=manifest, entries=entries, **declaration))

    assert book.cover_color == "red"


def test_finds_an_epub_3_cover(parse_content):
    assert parse_content(build_epub_with_cover(RED_IMAGE)).cover_color == "red"


@pytest.mark.parametrize("media_type", ["image/png", "image/svg+xml"])
def test_accepts_a_book_whose_cover_is_corrupt(parse_content, media_type):
    assert parse_content(build_epub_with_cover(RED_IMAGE[:60], media_type)).cover_color is None


def test_svg_cover_draws_an_image_from_the_archive(parse_content):
    assert parse_content(build_svg_cover_epub("art.png")).cover_color == "red"


def test_svg_cover_cannot_read_a_local_file(parse_content, tmp_path):
    local_path = tmp_path / "private.png"
    local_path.write_bytes(RED_IMAGE)

    assert parse_content(build_svg_cover_epub(local_path)).cover_color == "white"
