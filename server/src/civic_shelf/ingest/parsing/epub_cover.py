from collections.abc import Iterator
from pathlib import PurePosixPath

from PIL import Image

from civic_shelf.ingest.parsing.archive import Archive, resolve_href
from civic_shelf.ingest.parsing.epub_package import Package
from civic_shelf.ingest.parsing.image import decode_image
from civic_shelf.ingest.parsing.markup import get_attribute, parse_content_document
from civic_shelf.ingest.parsing.svg import rasterize_svg

PAGE_MEDIA_TYPES = ("application/xhtml+xml", "text/html")


def read_cover(archive: Archive, package: Package) -> Image.Image | None:
    """Return the first declared cover that decodes. A book is readable without one."""
    media_types = {item.path: item.media_type for item in package.manifest.values()}
    for declared_path in list_declared_paths(package):
        is_page = declared_path in archive and media_types.get(declared_path) in PAGE_MEDIA_TYPES
        path = find_first_image_path(archive, declared_path) if is_page else declared_path
        if path not in archive:
            continue
        try:
            if media_types.get(path) == "image/svg+xml":
                return decode_image(rasterize_svg(archive, path))
            return decode_image(archive.read_entry(path))
        except (OSError, SyntaxError, ValueError):
            continue
    return None


def list_declared_paths(package: Package) -> Iterator[str]:
    """Yield the paths that the package marks as its cover, the most reliable convention first."""
    items = package.manifest.values()
    yield from (item.path for item in items if "cover-image" in item.properties)
    for meta in package.root.findall(".//{*}meta[@name='cover']"):
        content = meta.get("content", "")
        item = package.manifest.get(content)
        yield item.path if item else resolve_href(content, package.path)
    for reference in package.root.findall("{*}guide/{*}reference[@type='cover']"):
        yield resolve_href(reference.get("href", ""), package.path)
    for item in items:
        if "cover" in (item.id.lower(), PurePosixPath(item.path).stem.lower()):
            yield item.path


def find_first_image_path(archive: Archive, page_path: str) -> str:
    root = parse_content_document(archive.read_entry(page_path))
    for image in root.iter("{*}img", "{*}image"):
        return resolve_href(image.get("src") or get_attribute(image, "href"), page_path)
    return ""
