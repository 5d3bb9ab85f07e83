import pytest

from tests.support.books import build_document, build_epub, build_item


def build_epub_with_nav(chapters, nav_type, links):
    items = "".join(f'<li><a href="../{href}">{label}</a></li>' for href, label in links.items())
    nav = build_document(f'<nav epub:type="{nav_type}"><ol>{items}</ol></nav>')
    manifest = build_item("nav/table%20of.xhtml", properties="nav")
    return build_epub(chapters, manifest=manifest, entries={"EPUB/nav/table of.xhtml": nav})


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ("<p>A <em>free</em>\n  vote</p>", "A free vote"),
        ("<p>One<br/>two</p>", "One two"),
        ("<ul><li>One</li><li>Two</li></ul>", "One\n\nTwo"),
        ("<p>bal\u00adlot o\ufb03ce</p>", "ballot office"),
        ("<p>caf&eacute;&nbsp;&amp; bar</p>", "café & bar"),
        ("<p><ruby>選<rt>せん</rt></ruby>挙</p>", "選挙"),
        ('<script>run()</script><p hidden="">Hidden</p><p>Shown</p>', "Shown"),
        ('<p>A ballot<a epub:type="noteref" href="#n">3</a> box</p>', "A ballot box"),
        ('<p>A ballot<a role="doc-noteref" href="#n">3</a> box</p>', "A ballot box"),
        ("<p>Unclosed é & tags<p>Next", "Unclosed é & tags\n\nNext"),
    ],
)
def test_extracts_the_rendered_text(parse_content, body, expected):
    (page,) = parse_content(build_epub([body])).pages

    assert page["text"] == expected


def test_locator_is_the_cfi_of_the_nearest_block(parse_content):
    body = "<!-- comment --><script/><div>Before<p><b>Inside</b></p>After</div>"

    (page,) = parse_content(build_epub(["", body])).pages

    assert page["locators"] == ["epubcfi(/6/4!/4/4)", "epubcfi(/6/4!/4/4/2)", "epubcfi(/6/4!/4/4)"]


def test_labels_follow_the_contents(parse_content):
    chapters = ['<p>One</p><section id="s2"><p>Two</p></section>', "<p>Three</p>", "<p>Four</p>"]
    links = {"chapter-1.xhtml": "A", "chapter-1.xhtml#s2": "B", "chapter-3.xhtml#absent": "C"}

    pages = parse_content(build_epub_with_nav(chapters, "toc", links)).pages

    labelled_texts = [(page["label"], page["text"]) for page in pages]
    assert labelled_texts == [("A", "One"), ("B", "Two\n\nThree"), ("C", "Four")]


def test_labels_of_an_epub_2_come_from_its_ncx(parse_content):
    ncx = """<ncx xmlns="http://www.daisy.org/z3986/2005/ncx/"><navMap><navPoint>
        <navLabel><text>Opening</text></navLabel><content src="chapter-1.xhtml"/>
    </navPoint></navMap></ncx>"""
    manifest = build_item("toc.ncx", "application/x-dtbncx+xml")

    (page,) = parse_content(build_epub(manifest=manifest, entries={"EPUB/toc.ncx": ncx})).pages

    assert page["label"] == "Opening"


def test_splits_a_very_long_paragraph_between_words(parse_content):
    pages = parse_content(build_epub([f"<p>{'ballot ' * 3000}</p>"])).pages

    assert len(pages) == 3
    assert " ".join(page["text"] for page in pages).split(" ") == ["ballot"] * 3000


def test_page_count_comes_from_the_page_list(parse_content):
    links = {f"chapter-1.xhtml#page-{number}": number for number in range(7)}

    book = parse_content(build_epub_with_nav(["<p>Short</p>"], "page-list", links))

    assert book.metadata.page_count == 7


def test_page_count_is_otherwise_estimated_from_the_text(parse_content):
    book = parse_content(build_epub([f"<p>{'a' * 3601}</p>"]))

    assert book.metadata.page_count == 3


def test_picture_book_has_one_page_per_document_and_no_text(parse_content):
    metadata = parse_content(build_epub(['<img src="a.png"/>'] * 4)).metadata

    assert (metadata.page_count, metadata.has_text) == (4, False)
