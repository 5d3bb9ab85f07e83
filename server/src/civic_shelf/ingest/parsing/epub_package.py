"""An EPUB's container and package documents."""

from dataclasses import dataclass

from lxml import etree

from civic_shelf.ingest.parsing.archive import Archive, resolve_href
from civic_shelf.ingest.parsing.markup import Element, parse_xml
from civic_shelf.ingest.parsing.protocol import ParseError

CONTAINER_PATH = "META-INF/container.xml"
ENCRYPTION_PATH = "META-INF/encryption.xml"
PACKAGE_MEDIA_TYPE = "application/oebps-package+xml"
FONT_OBFUSCATION_ALGORITHMS = (
    "http://www.idpf.org/2008/embedding",
    "http://ns.adobe.com/pdf/enc#RC",
)


@dataclass(frozen=True)
class ManifestItem:
    id: str
    path: str
    media_type: str
    properties: list[str]


@dataclass(frozen=True)
class SpineItem:
    item: ManifestItem
    cfi_path: str


@dataclass(frozen=True)
class Package:
    path: str
    root: Element
    manifest: dict[str, ManifestItem]
    spine: list[SpineItem]


def read_package(archive: Archive) -> Package:
    path = find_package_path(archive)
    reject_drm(archive)
    root = read_xml_entry(archive, path)
    items = [read_manifest_item(element, path) for element in root.findall("{*}manifest/{*}item")]
    manifest = {item.id: item for item in items}
    spine = [entry for entry in read_spine(root, manifest) if entry.item.path in archive]
    if not spine:
        raise ParseError(f"the spine of entry={path!r} names no document in the archive")
    return Package(path, root, manifest, spine)


def read_xml_entry(archive: Archive, path: str) -> Element:
    try:
        return parse_xml(archive.read_entry(path))
    except etree.XMLSyntaxError as error:
        raise ParseError(f"entry={path!r} is not acceptable XML: {error.msg}") from error


def find_package_path(archive: Archive) -> str:
    declares_epub = "mimetype" in archive and b"epub" in archive.read_entry("mimetype")
    if CONTAINER_PATH not in archive and not declares_epub:
        raise ParseError(f"the ZIP archive has no {CONTAINER_PATH}", "unsupported_file")
    for rootfile in read_xml_entry(archive, CONTAINER_PATH).iter("{*}rootfile"):
        if rootfile.get("media-type") == PACKAGE_MEDIA_TYPE:
            return rootfile.get("full-path", "")
    raise ParseError(f"{CONTAINER_PATH} has no rootfile with media-type={PACKAGE_MEDIA_TYPE}")


def reject_drm(archive: Archive) -> None:
    if ENCRYPTION_PATH not in archive or not archive.read_entry(ENCRYPTION_PATH):
        return
    root = read_xml_entry(archive, ENCRYPTION_PATH)
    for encrypted_data in root.iter("{*}EncryptedData"):
        method = encrypted_data.find("{*}EncryptionMethod")
        algorithm = None if method is None else method.get("Algorithm")
        if algorithm not in FONT_OBFUSCATION_ALGORITHMS:
            raise ParseError(f"the EPUB has DRM: algorithm={algorithm}", "protected_file")


def read_manifest_item(element: Element, package_path: str) -> ManifestItem:
    href = element.get("href", "")
    path = resolve_href(href, package_path)
    if path.startswith("../"):
        raise ParseError(f"manifest href={href!r} is outside the archive root")
    return ManifestItem(
        id=element.get("id", ""),
        path=path,
        media_type=element.get("media-type", ""),
        properties=element.get("properties", "").split(),
    )


def read_spine(root: Element, manifest: dict[str, ManifestItem]) -> list[SpineItem]:
    spine = root.find("{*}spine")
    if spine is None:
        return []
    spine_step = 2 * (root.index(spine) + 1)
    return [
        SpineItem(item, f"/{spine_step}/{2 * index}")
        for index, itemref in enumerate(spine, start=1)
        if (item := manifest.get(itemref.get("idref", "")))
    ]
