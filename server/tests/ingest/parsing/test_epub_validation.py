import pytest

from civic_shelf.ingest.limits import MAX_ARCHIVE_ENTRY_COUNT, MEBIBYTE
from civic_shelf.ingest.parsing.protocol import ParseError
from tests.support.books import build_document, build_epub, build_item, build_zip

ENTITY_BOMB = (
    '<!DOCTYPE html [<!ENTITY e0 "ballot">'
    + "".join(f'<!ENTITY e{level + 1} "{f"&e{level};" * 10}">' for level in range(10))
    + "]><html><body><p>&e10;</p></body></html>"
)


def build_encrypted_epub(algorithm):
    encryption = f"""<encryption xmlns="urn:oasis:names:tc:opendocument:xmlns:container">
        <EncryptedData xmlns="http://www.w3.org/2001/04/xmlenc#">
        <EncryptionMethod Algorithm="{algorithm}"/></EncryptedData></encryption>"""
    return build_epub(entries={"META-INF/encryption.xml": encryption})


@pytest.mark.parametrize(
    ("options", "expected_message"),
    [
        ({"entries": {"../outside.txt": "x"}}, "outside the archive root"),
        ({"entries": {"/absolute.txt": "x"}}, "outside the archive root"),
        ({"entries": {"EPUB\\..\\..\\outside.txt": "x"}}, "outside the archive root"),
        ({"manifest": build_item("../%2e%2e/outside.xhtml")}, "outside the archive root"),
        ({"entries": {"META-INF/container.xml": None}}, "missing from the archive"),
        ({"entries": {"EPUB/package.opf": None}}, "missing from the archive"),
        ({"entries": {"EPUB/package.opf": "<package>"}}, "not acceptable XML"),
        ({"entries": {"EPUB/package.opf": ENTITY_BOMB}}, "not acceptable XML"),
        ({"entries": {"EPUB/chapter-1.xhtml": ENTITY_BOMB}}, "exceeds a parser limit"),
        ({"chapters": ["<div>" * 300 + "</div>" * 300]}, "exceeds a parser limit"),
        ({"entries": {"EPUB/chapter-1.xhtml": None}}, "names no document"),
    ],
)
def test_refuses_an_unreadable_epub(parse_content, options, expected_message):
    with pytest.raises(ParseError, match=expected_message) as raised:
        parse_content(build_epub(**options))

    assert raised.value.code == "unreadable_file"


def test_refuses_a_zip_bomb(parse_content):
    with pytest.raises(ParseError, match="expanded_bytes"):
        parse_content(build_epub(entries={"zeros": bytes(40 * MEBIBYTE)}))


def test_refuses_too_many_entries(parse_content):
    entries = {str(number): "" for number in range(MAX_ARCHIVE_ENTRY_COUNT)}

    with pytest.raises(ParseError, match="entry_count"):
        parse_content(build_epub(entries=entries))


def test_other_zip_archives_are_unsupported(parse_content):
    with pytest.raises(ParseError) as raised:
        parse_content(build_zip({"word/document.xml": "<document/>"}))

    assert raised.value.code == "unsupported_file"


def test_refuses_drm(parse_content):
    with pytest.raises(ParseError) as raised:
        parse_content(build_encrypted_epub("http://www.w3.org/2001/04/xmlenc#aes128-cbc"))

    assert raised.value.code == "protected_file"


def test_accepts_obfuscated_fonts(parse_content):
    book = parse_content(build_encrypted_epub("http://www.idpf.org/2008/embedding"))

    assert book.metadata.has_text


def test_accepts_an_archive_without_a_mimetype_entry(parse_content):
    assert parse_content(build_epub(entries={"mimetype": None})).metadata.has_text


def test_external_entity_cannot_read_a_local_file(parse_content, tmp_path):
    local_path = tmp_path / "private.txt"
    local_path.write_text("confidential")
    doctype = f'<!DOCTYPE html [<!ENTITY local SYSTEM "{local_path.as_uri()}">]>'
    chapter = doctype + build_document("<p>Text &local;</p>")

    book = parse_content(build_epub(entries={"EPUB/chapter-1.xhtml": chapter}))

    assert "confidential" not in book.pages[0]["text"]
