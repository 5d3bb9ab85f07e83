import math
from pathlib import Path
from zipfile import ZipFile

from civic_shelf.ingest.parsing.archive import Archive
from civic_shelf.ingest.parsing.epub_cover import read_cover
from civic_shelf.ingest.parsing.epub_metadata import read_metadata
from civic_shelf.ingest.parsing.epub_navigation import read_navigation
from civic_shelf.ingest.parsing.epub_package import read_package
from civic_shelf.ingest.parsing.epub_text import CHARACTERS_PER_PAGE, extract_pages
from civic_shelf.ingest.parsing.image import write_image
from civic_shelf.ingest.parsing.pages import write_pages
from civic_shelf.ingest.parsing.protocol import BookMetadata
from civic_shelf.ingest.parsing.worker import run_worker


def parse_epub(input_path: Path, output_directory: Path) -> BookMetadata:
    with ZipFile(input_path) as zip_file:
        archive = Archive(zip_file, input_path.stat().st_size)
        package = read_package(archive)
        metadata = read_metadata(package.root)
        if cover := read_cover(archive, package):
            write_image(cover, output_directory)
        navigation = read_navigation(archive, package)
        totals = write_pages(extract_pages(archive, package, navigation), output_directory)

    estimated_page_count = math.ceil(totals.character_count / CHARACTERS_PER_PAGE)
    metadata.page_count = navigation.page_count or estimated_page_count or len(package.spine)
    metadata.has_text = totals.character_count > 0
    return metadata


if __name__ == "__main__":
    run_worker(parse_epub)
