"""Builds small books and images, so that a test states only the part that it is about."""

from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo

from PIL import Image
from reportlab.pdfgen.canvas import Canvas

CONTAINER = """<container xmlns="urn:oasis:names:tc:opendocument:xmlns:container" version="1.0">
  <rootfiles>
    <rootfile full-path="EPUB/package.opf" media-type="application/oebps-package+xml"/>
  </rootfiles>
</container>"""
PACKAGE = """<package xmlns="http://www.idpf.org/2007/opf" xmlns:opf="http://www.idpf.org/2007/opf"
    xmlns:dc="http://purl.org/dc/elements/1.1/" version="3.0">
  <metadata>{metadata}</metadata>
  <manifest>{manifest}</manifest>
  <spine>{spine}</spine>
  <guide>{guide}</guide>
</package>"""
DEFAULT_METADATA = """
  <dc:title>Counting the Vote</dc:title>
  <dc:creator>Office of Voter Education</dc:creator>
  <dc:publisher>Election Authority</dc:publisher>
  <dc:language>en-GB</dc:language>"""
XHTML_MEDIA_TYPE = "application/xhtml+xml"


def build_document(body):
    return (
        '<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops">'
        f"<head><title>Document</title></head><body>{body}</body></html>"
    )


def build_item(href, media_type=XHTML_MEDIA_TYPE, properties=""):
    return f'<item id="{href}" href="{href}" media-type="{media_type}" properties="{properties}"/>'


def build_epub(
    chapters=("<p>Every ballot is counted.</p>",),
    metadata=DEFAULT_METADATA,
    manifest="",
    guide="",
    entries=None,
):
    """`entries` adds or replaces archive entries, and a value of None removes one."""
    hrefs = [f"chapter-{number}.xhtml" for number in range(1, len(chapters) + 1)]
    package = PACKAGE.format(
        metadata=metadata,
        manifest="".join(map(build_item, hrefs)) + manifest,
        spine="".join(f'<itemref idref="{href}"/>' for href in hrefs),
        guide=guide,
    )
    documents = zip(hrefs, map(build_document, chapters), strict=True)
    return build_zip(
        {
            "mimetype": "application/epub+zip",
            "META-INF/container.xml": CONTAINER,
            "EPUB/package.opf": package,
            **{f"EPUB/{href}": document for href, document in documents},
            **(entries or {}),
        }
    )


def build_epub_with_cover(cover, media_type="image/png", entries=None, **options):
    manifest = build_item("front", media_type, "cover-image")
    return build_epub(
        manifest=manifest, entries={"EPUB/front": cover, **(entries or {})}, **options
    )


def build_zip(entries):
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        for name, content in entries.items():
            if content is not None:
                # A ZipInfo has a fixed timestamp, so equal entries give equal bytes.
                archive.writestr(ZipInfo(name), content, ZIP_DEFLATED)
    return output.getvalue()


def build_pdf(pages=("Every ballot is counted.",), title="Polling Day", author="", **options):
    output = BytesIO()
    canvas = Canvas(output, invariant=True, **options)
    canvas.setTitle(title)
    canvas.setAuthor(author)
    canvas.setSubject("")
    for page in pages:
        text = canvas.beginText(40, 800)
        text.textLines(page)
        canvas.drawText(text)
        canvas.showPage()
    canvas.save()
    return output.getvalue()


def build_image(size=(60, 90), color="red", mode="RGB", image_format="PNG", **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()
