from io import BytesIO

import pytest
from pypdf import PdfWriter
from reportlab.lib.pdfencrypt import StandardEncryption

from civic_shelf.ingest.parsing.pdf_text import split_paragraphs
from civic_shelf.ingest.parsing.protocol import ParseError
from tests.support.books import build_pdf

XMP = b"""<x:xmpmeta xmlns:x="adobe:ns:meta/">
<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
<rdf:Description xmlns:dc="http://purl.org/dc/elements/1.1/" dc:identifier="isbn:9780306406157">
  <dc:title><rdf:Alt><rdf:li>XMP Title</rdf:li></rdf:Alt></dc:title>
  <dc:creator><rdf:Seq><rdf:li>Legal Office</rdf:li><rdf:li>Registry</rdf:li></rdf:Seq></dc:creator>
  <dc:date><rdf:Seq><rdf:li>2019-05-01</rdf:li></rdf:Seq></dc:date>
</rdf:Description></rdf:RDF></x:xmpmeta>"""
FULL_LINE = "Every citizen who has reached voting age may"


def add_xmp(pdf, xmp):
    writer, output = PdfWriter(clone_from=BytesIO(pdf)), BytesIO()
    writer.xmp_metadata = xmp
    writer.write(output)
    return output.getvalue()


def test_info_dictionary_takes_precedence_over_xmp(parse_content):
    pdf = add_xmp(build_pdf(title="Élections\0", author="Registry"), XMP)

    metadata = parse_content(pdf).metadata

    assert (metadata.title, metadata.author) == ("Élections", "Registry")


def test_xmp_fills_what_the_info_dictionary_lacks(parse_content):
    metadata = parse_content(add_xmp(build_pdf(title=""), XMP)).metadata

    assert (metadata.title, metadata.author) == ("XMP Title", "Legal Office, Registry")
    assert (metadata.publication_year, metadata.isbn) == (2019, "9780306406157")


def test_ignores_malformed_xmp(parse_content):
    assert parse_content(add_xmp(build_pdf(title=""), XMP[:200])).metadata.title == ""


def test_reads_the_document_language(parse_content):
    assert parse_content(build_pdf(lang="fr-CA")).metadata.language == "fr-CA"


def test_renders_the_first_page_as_the_cover(parse_content):
    assert parse_content(build_pdf()).cover_color == "white"


def test_scan_with_one_text_page_has_no_text(parse_content):
    metadata = parse_content(build_pdf(["Digitised by the archive", *[""] * 19])).metadata

    assert (metadata.page_count, metadata.has_text) == (20, False)


def test_accepts_wrong_cross_reference_offsets(parse_content):
    pdf = build_pdf().replace(b"startxref\n", b"startxref\n9")

    assert parse_content(pdf).metadata.has_text


def test_accepts_trailing_nul_bytes(parse_content):
    assert parse_content(build_pdf() + bytes(20_000)).metadata.has_text


def test_refuses_a_truncated_file_that_pdfium_can_open(parse_content):
    pdf = build_pdf().partition(b"startxref")[0]

    with pytest.raises(ParseError, match="truncated"):
        parse_content(pdf)


def test_accepts_an_owner_password(parse_content):
    pdf = build_pdf(encrypt=StandardEncryption("", ownerPassword="owner", canCopy=0))

    assert parse_content(pdf).pages[0]["text"] == "Every ballot is counted."


def test_refuses_an_opening_password(parse_content):
    with pytest.raises(ParseError) as raised:
        parse_content(build_pdf(encrypt="password"))

    assert raised.value.code == "protected_file"


@pytest.mark.parametrize(
    ("lines", "expected"),
    [
        ([FULL_LINE, "vote."], [f"{FULL_LINE} vote."]),
        (["Heading", FULL_LINE], ["Heading", FULL_LINE]),
        ([FULL_LINE, "vote.", FULL_LINE], [f"{FULL_LINE} vote.", FULL_LINE]),
        ([FULL_LINE, "(a) vote"], [FULL_LINE, "(a) vote"]),
        (["国民は選", "挙権を持つ"], ["国民は選挙権を持つ"]),
    ],
)
def test_joins_lines_into_paragraphs(lines, expected):
    assert split_paragraphs("\r\n".join(lines)) == expected
