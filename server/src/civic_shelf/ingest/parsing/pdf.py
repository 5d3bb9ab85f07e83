from collections.abc import Iterator
from contextlib import closing
from pathlib import Path

import pypdfium2
from PIL import Image

from civic_shelf.ingest.limits import MAX_PAGE_COUNT
from civic_shelf.ingest.parsing.image import MAX_IMAGE_SIDE, write_image
from civic_shelf.ingest.parsing.pages import write_pages
from civic_shelf.ingest.parsing.pdf_clusters import read_page_text
from civic_shelf.ingest.parsing.pdf_metadata import read_metadata
from civic_shelf.ingest.parsing.pdf_text import split_paragraphs
from civic_shelf.ingest.parsing.protocol import BookMetadata, ParsedPage, ParseError
from civic_shelf.ingest.parsing.worker import run_worker

PROTECTION_MESSAGES = {
    pypdfium2.raw.FPDF_ERR_PASSWORD: "the PDF requires a password to open",
    pypdfium2.raw.FPDF_ERR_SECURITY: "the PDF has DRM: its security handler is not standard",
}
# A scan often has a few text pages, such as the digitising library's notice.
MIN_TEXT_PAGE_RATIO = 0.1
TRAILER_BYTES = 16 * 1024
# Some producers fill the rest of their output buffer with NUL bytes.
MAX_PADDING_BYTES = 1024 * 1024


def parse_pdf(input_path: Path, output_directory: Path) -> BookMetadata:
    with closing(open_document(input_path)) as document:
        reject_truncated_file(document, input_path)
        page_count = len(document)
        if page_count > MAX_PAGE_COUNT:
            raise ParseError(f"page_count={page_count}, limit={MAX_PAGE_COUNT}")
        metadata = read_metadata(document, input_path)
        write_image(render_page(document[0]), output_directory)
        totals = write_pages(extract_pages(document), output_directory)

    metadata.page_count = page_count
    metadata.has_text = totals.nonempty_page_count >= page_count * MIN_TEXT_PAGE_RATIO
    return metadata


def open_document(input_path: Path) -> pypdfium2.PdfDocument:
    try:
        return pypdfium2.PdfDocument(input_path)
    except pypdfium2.PdfiumError as error:
        if message := PROTECTION_MESSAGES.get(error.err_code):
            raise ParseError(message, "protected_file") from error
        raise


def reject_truncated_file(document: pypdfium2.PdfDocument, input_path: Path) -> None:
    """PDFium rebuilds a lost cross-reference table, so it can open an incomplete download."""
    if pypdfium2.raw.FPDF_DocumentHasValidCrossReferenceTable(document):
        return
    with input_path.open("rb") as stream:
        stream.seek(max(0, input_path.stat().st_size - TRAILER_BYTES - MAX_PADDING_BYTES))
        trailer = stream.read().rstrip(b"\0")[-TRAILER_BYTES:]
    if b"%%EOF" not in trailer:
        raise ParseError("the PDF is truncated: it has no cross-reference table and no %%EOF")


def render_page(page: pypdfium2.PdfPage) -> Image.Image:
    bitmap = page.render(scale=MAX_IMAGE_SIDE / max(page.get_size()))
    image: Image.Image = bitmap.to_pil().convert("RGB")
    return image


def extract_pages(document: pypdfium2.PdfDocument) -> Iterator[ParsedPage]:
    for page_number, page in enumerate(document, start=1):
        with closing(page):
            paragraphs = split_paragraphs(read_page_text(page))
        yield ParsedPage(f"Page {page_number}", paragraphs, [str(page_number)] * len(paragraphs))


if __name__ == "__main__":
    run_worker(parse_pdf)
