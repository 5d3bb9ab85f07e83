"""Bounded access to an EPUB's ZIP container. Nothing is extracted to disk."""

import posixpath
import re
from urllib.parse import unquote
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile, ZipInfo

from civic_shelf.ingest.limits import (
    MAX_ARCHIVE_ENTRY_COUNT,
    MAX_COMPRESSION_RATIO,
    MAX_EXPANDED_BYTES,
    MAX_PARSED_ENTRY_BYTES,
)
from civic_shelf.ingest.parsing.protocol import ParseError

ENCRYPTED_FLAG = 0x1
UTF8_NAME_FLAG = 0x800
REMOTE_URL_PATTERN = re.compile(r"[A-Za-z][A-Za-z0-9+.-]*:|//")
ESCAPING_NAME_PATTERN = re.compile(r"^([A-Za-z]:)?[/\\]|(^|[/\\])\.\.([/\\]|$)")


class Archive:
    def __init__(self, zip_file: ZipFile, size_bytes: int) -> None:
        validate_zip_file(zip_file, size_bytes)
        self.zip_file = zip_file
        self.entries = {decode_entry_name(entry): entry for entry in zip_file.infolist()}

    def __contains__(self, path: str) -> bool:
        return path in self.entries

    def read_entry(self, path: str) -> bytes:
        entry = self.entries.get(path)
        if entry is None:
            raise ParseError(f"entry={path!r} is missing from the archive")
        if entry.file_size > MAX_PARSED_ENTRY_BYTES:
            raise ParseError(
                f"entry={path!r} has size_bytes={entry.file_size}, limit={MAX_PARSED_ENTRY_BYTES}"
            )
        with self.zip_file.open(entry) as stream:
            # An explicit size bounds the decompression when the header understates it.
            return stream.read(entry.file_size)


def validate_zip_file(zip_file: ZipFile, size_bytes: int) -> None:
    entries = zip_file.infolist()
    if len(entries) > MAX_ARCHIVE_ENTRY_COUNT:
        raise ParseError(f"entry_count={len(entries)}, limit={MAX_ARCHIVE_ENTRY_COUNT}")

    expanded_bytes = sum(entry.file_size for entry in entries)
    limit = min(MAX_EXPANDED_BYTES, MAX_PARSED_ENTRY_BYTES + size_bytes * MAX_COMPRESSION_RATIO)
    if expanded_bytes > limit:
        raise ParseError(f"expanded_bytes={expanded_bytes}, limit={limit}")

    for entry in entries:
        validate_entry(entry)
    if corrupt_name := zip_file.testzip():
        raise ParseError(f"entry={corrupt_name!r} fails its CRC check")


def validate_entry(entry: ZipInfo) -> None:
    if ESCAPING_NAME_PATTERN.search(entry.filename):
        raise ParseError(f"entry={entry.filename!r} is outside the archive root")
    if entry.flag_bits & ENCRYPTED_FLAG:
        raise ParseError(f"entry={entry.filename!r} requires a password", "protected_file")
    if entry.compress_type not in (ZIP_STORED, ZIP_DEFLATED):
        raise ParseError(f"entry={entry.filename!r} has compression_method={entry.compress_type}")


def decode_entry_name(entry: ZipInfo) -> str:
    """EPUB names are UTF-8, but many packers omit the flag and zipfile then assumes CP437."""
    if entry.flag_bits & UTF8_NAME_FLAG:
        return entry.filename
    return entry.orig_filename.encode("cp437").decode("utf-8", errors="replace")


def resolve_href(href: str, document_path: str) -> str:
    """Return the path that `href` names, or "" for a remote URL. It may start with "../"."""
    if REMOTE_URL_PATTERN.match(href):
        return ""
    relative_path = unquote(re.split("[#?]", href.strip())[0])
    if not relative_path:
        return document_path
    joined_path = posixpath.join(posixpath.dirname(document_path), relative_path)
    return posixpath.normpath(joined_path).lstrip("/")
