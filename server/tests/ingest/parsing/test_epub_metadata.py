import pytest

from tests.support.books import build_epub


@pytest.mark.parametrize(
    ("metadata", "field_name", "expected"),
    [
        ("<dc:title>\n On   Voting </dc:title>", "title", "On Voting"),
        ("<dc-metadata><dc:Title>On Voting</dc:Title></dc-metadata>", "title", "On Voting"),
        (
            '<dc:title>Series</dc:title><dc:title id="main">On Voting</dc:title>'
            '<meta refines="#main" property="title-type">main</meta>',
            "title",
            "On Voting",
        ),
        ("<dc:creator>B</dc:creator><dc:creator/><dc:creator>A</dc:creator>", "author", "B, A"),
        ("<dc:publisher>Law &amp; Order</dc:publisher>", "publisher", "Law & Order"),
        ("<dc:language>pt_BR</dc:language>", "language", "pt-BR"),
        ("<dc:language>UND</dc:language>", "language", ""),
        (
            "<dc:description><![CDATA[<p>One <b>é</b>.</p><script>x</script><p>Two.</p>]]>"
            "</dc:description>",
            "description",
            "One é.\n\nTwo.",
        ),
        ("<dc:description>Turnout &lt; 50%</dc:description>", "description", "Turnout < 50%"),
        (
            '<dc:date opf:event="modification">2020</dc:date><dc:date>1859-02-01</dc:date>',
            "publication_year",
            1859,
        ),
        ("<dc:date>0101-01-01T00:00:00.199900+00:00</dc:date>", "publication_year", None),
        ("<dc:identifier>urn:isbn:978-0-306-40615-7</dc:identifier>", "isbn", "9780306406157"),
        ("<dc:identifier>ISBN 0-8044-2957-x</dc:identifier>", "isbn", "080442957X"),
        ("<dc:identifier>9780306406158</dc:identifier>", "isbn", None),
    ],
)
def test_reads_package_metadata(parse_content, metadata, field_name, expected):
    book = parse_content(build_epub(metadata=metadata))

    assert getattr(book.metadata, field_name) == expected
