import zlib
from contextlib import closing
from pathlib import Path
from zipfile import BadZipFile, ZipFile

from alembic import command
from alembic.script import ScriptDirectory
from pydantic import ValidationError
from sqlalchemy import inspect

from civic_shelf.backup.manifest import MANIFEST_NAME, BackupError, Manifest
from civic_shelf.backup.tables import load_tables
from civic_shelf.database import Database
from civic_shelf.ingest.storage import sync_path
from civic_shelf.migrations.runner import create_alembic_config, migrate_database
from civic_shelf.settings import Settings


def restore_backup(settings: Settings, input_path: Path) -> Manifest:
    """Restore all but the search index. Nothing is written before the archive is verified."""
    with closing(Database(settings)) as database:
        _check_installation_is_empty(database, settings.data_directory)
        manifest = _verify_archive(input_path)
        _check_revision_is_known(settings, manifest.schema_revision)

        with ZipFile(input_path) as archive:
            _extract_files(archive, manifest, settings.data_directory)
            command.upgrade(create_alembic_config(settings), manifest.schema_revision)
            with database.begin_write() as session:
                load_tables(session.connection(), manifest.table_names, archive)

    migrate_database(settings)
    return manifest


def _check_installation_is_empty(database: Database, data_directory: Path) -> None:
    if any(path.is_file() for path in data_directory.rglob("*")):
        raise BackupError(f"data_directory={data_directory} is not empty")
    if database.is_sqlite:
        has_data = Path(str(database.url.database)).exists()
    else:
        has_data = bool(inspect(database.read_engine).get_table_names())
    if has_data:
        raise BackupError(f"database={database.url.database} is not empty")


def _verify_archive(input_path: Path) -> Manifest:
    try:
        with ZipFile(input_path) as archive:
            manifest = Manifest.model_validate_json(archive.read(MANIFEST_NAME))
            corrupt_member = archive.testzip()
    except (BadZipFile, KeyError, ValidationError, zlib.error) as error:
        raise BackupError(f"input_path={input_path} is not a valid backup: {error}") from error
    if corrupt_member is not None:
        raise BackupError(f"input_path={input_path} has a corrupt member: {corrupt_member}")
    return manifest


def _check_revision_is_known(settings: Settings, revision: str) -> None:
    scripts = ScriptDirectory.from_config(create_alembic_config(settings)).walk_revisions()
    if revision not in {script.revision for script in scripts}:
        raise BackupError(f"schema_revision={revision} needs a newer version of civic-shelf")


def _extract_files(archive: ZipFile, manifest: Manifest, data_directory: Path) -> None:
    data_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    # ZipFile.extract strips ".." and leading slashes, so no member leaves data_directory.
    paths = [Path(archive.extract(name, data_directory)) for name in manifest.file_paths]
    for path in [*paths, *{path.parent for path in paths}]:
        sync_path(path)
