"""Files in the data directory. A stored file never changes: new content gets a new key."""

import os
import re
import shutil
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

from civic_shelf.ingest.parsing.protocol import IMAGE_FILE_NAME, THUMBNAIL_FILE_NAME

BOOKS_DIRECTORY_NAME = "books"
IMAGES_DIRECTORY_NAME = "images"
STAGING_DIRECTORY_NAME = "staging"
STAGING_LIFETIME_SECONDS = 24 * 60 * 60
KEY_PATTERN = re.compile("[0-9a-f]{32}")


def get_book_path(data_directory: Path, key: str) -> Path:
    return data_directory / BOOKS_DIRECTORY_NAME / key


def get_image_path(data_directory: Path, key: str, *, is_thumbnail: bool = False) -> Path:
    file_name = f"{key}.thumbnail.jpg" if is_thumbnail else f"{key}.jpg"
    return data_directory / IMAGES_DIRECTORY_NAME / file_name


@contextmanager
def create_staging_directory(data_directory: Path) -> Iterator[Path]:
    """Yield a temporary directory on the data directory's file system, so renames are atomic."""
    staging_root = data_directory / STAGING_DIRECTORY_NAME
    staging_root.mkdir(parents=True, exist_ok=True)
    remove_stale_directories(staging_root)
    with TemporaryDirectory(dir=staging_root) as directory:
        yield Path(directory)


def remove_stale_directories(staging_root: Path) -> None:
    """Remove what a killed process left behind."""
    for directory in staging_root.iterdir():
        # A concurrent upload can remove its directory at any moment.
        with suppress(FileNotFoundError):
            if time.time() - directory.stat().st_mtime > STAGING_LIFETIME_SECONDS:
                shutil.rmtree(directory)


@contextmanager
def store_book(data_directory: Path, staged_path: Path) -> Iterator[str]:
    """Yield the key of the stored book. If the block raises, the book is removed again."""
    key = uuid4().hex
    try:
        move_durably({staged_path: get_book_path(data_directory, key)})
        yield key
    except Exception:
        remove_book(data_directory, key)
        raise


@contextmanager
def store_image(data_directory: Path, staging_directory: Path) -> Iterator[str]:
    """Yield the key of the parser's stored image. If the block raises, it is removed again."""
    key = uuid4().hex
    thumbnail_path = get_image_path(data_directory, key, is_thumbnail=True)
    try:
        move_durably(
            {
                staging_directory / IMAGE_FILE_NAME: get_image_path(data_directory, key),
                staging_directory / THUMBNAIL_FILE_NAME: thumbnail_path,
            }
        )
        yield key
    except Exception:
        remove_image(data_directory, key)
        raise


def remove_book(data_directory: Path, key: str | None) -> None:
    if key is not None:
        get_book_path(data_directory, key).unlink(missing_ok=True)


def remove_image(data_directory: Path, key: str | None) -> None:
    if key is not None:
        get_image_path(data_directory, key).unlink(missing_ok=True)
        get_image_path(data_directory, key, is_thumbnail=True).unlink(missing_ok=True)


def move_durably(destinations: dict[Path, Path]) -> None:
    """Rename each source to its destination, so that a row committed afterwards can rely on it."""
    for source, destination in destinations.items():
        destination.parent.mkdir(exist_ok=True)
        sync_path(source)
        source.rename(destination)
    for directory in {destination.parent for destination in destinations.values()}:
        sync_path(directory)


def sync_path(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
