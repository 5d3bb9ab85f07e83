from datetime import datetime
from pathlib import Path
from tempfile import TemporaryDirectory
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from sqlalchemy import select
from sqlalchemy.orm import Session

from civic_shelf.backup.manifest import MANIFEST_NAME, BackupError, Manifest
from civic_shelf.backup.tables import dump_tables
from civic_shelf.database import Database
from civic_shelf.ingest.storage import get_book_path, get_image_path, move_durably
from civic_shelf.migrations.runner import get_current_revision
from civic_shelf.models import Base, DatabaseIdentity, Event, Title

# The migration gives a restored database a new identity, which resets every device's sync cursor.
TABLE_NAMES = [name for name in Base.metadata.tables if name != DatabaseIdentity.__tablename__]


def create_backup(
    database: Database, data_directory: Path, output_path: Path, now: datetime
) -> Manifest:
    """Write one snapshot and its files. `output_path` appears only when it is complete."""
    if output_path.exists():
        raise BackupError(f"output_path={output_path} already exists")

    output_path.parent.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(prefix=".partial-backup-", dir=output_path.parent) as directory:
        partial_path = Path(directory) / output_path.name
        partial_path.touch(mode=0o600)
        with ZipFile(partial_path, "w", ZIP_DEFLATED, compresslevel=1) as archive:
            manifest = Manifest(
                created_at=now,
                schema_revision=str(get_current_revision(database)),
                table_names=TABLE_NAMES,
                file_paths=_write_snapshot(database, data_directory, archive),
            )
            archive.writestr(MANIFEST_NAME, manifest.model_dump_json(indent=2))
        move_durably({partial_path: output_path})
    return manifest


def _write_snapshot(database: Database, data_directory: Path, archive: ZipFile) -> list[str]:
    """Write the tables and the files that they reference, and return those files' paths.

    The server deletes a replaced file at once, so a snapshot can reference a file that is gone.
    The next snapshot references the replacement instead.
    """
    previous_missing_paths: set[str] = set()
    while True:
        with database.begin_read() as session:
            file_paths = _list_referenced_files(session)
            missing_paths = _copy_new_files(file_paths, data_directory, archive)
            if not missing_paths:
                dump_tables(session.connection(), TABLE_NAMES, archive)
                return sorted(file_paths)
        if lost_paths := missing_paths & previous_missing_paths:
            raise BackupError(f"data_directory={data_directory} lacks {sorted(lost_paths)}")
        previous_missing_paths = missing_paths


def _list_referenced_files(session: Session) -> set[str]:
    book_keys = session.scalars(select(Title.file_key)).all()
    image_keys = session.scalars(select(Title.cover_key).union(select(Event.image_key))).all()
    root = Path()
    paths = [get_book_path(root, key) for key in book_keys if key]
    paths += [get_image_path(root, key) for key in image_keys if key]
    paths += [get_image_path(root, key, is_thumbnail=True) for key in image_keys if key]
    return {path.as_posix() for path in paths}


def _copy_new_files(file_paths: set[str], data_directory: Path, archive: ZipFile) -> set[str]:
    """Add the files that `archive` lacks, and return the paths that do not exist."""
    missing_paths = set()
    for path in sorted(file_paths.difference(archive.namelist())):
        try:
            # Books and images are already compressed.
            archive.write(data_directory / path, path, ZIP_STORED)
        except FileNotFoundError:
            missing_paths.add(path)
    return missing_paths
