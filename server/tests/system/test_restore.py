import json
from io import BytesIO
from zipfile import ZipFile

import pytest

from tests.support.books import build_epub, build_zip
from tests.support.snapshots import read_snapshot


@pytest.fixture
def backup_path(tmp_path, run_command):
    path = tmp_path / "library.zip"
    run_command("backup", path)
    return path


def truncate_archive(content):
    return content[: len(content) // 2]


def corrupt_first_member(content):
    next_offset = ZipFile(BytesIO(content)).infolist()[1].header_offset
    return content[: next_offset - 8] + bytes(8) + content[next_offset:]


def replace_with_another_zip(_content):
    return build_epub()


def set_unknown_revision(content):
    return edit_manifest(content, schema_revision="9999")


def edit_manifest(content, **fields):
    archive = ZipFile(BytesIO(content))
    members = {name: archive.read(name) for name in archive.namelist()}
    manifest = json.loads(members["manifest.json"]) | fields
    return build_zip(members | {"manifest.json": json.dumps(manifest)})


@pytest.mark.parametrize(
    "change_archive",
    [truncate_archive, corrupt_first_member, replace_with_another_zip, set_unknown_revision],
)
def test_invalid_archive_is_refused_before_anything_is_written(
    run_command, backup_path, empty_settings, change_archive
):
    backup_path.write_bytes(change_archive(backup_path.read_bytes()))

    result = run_command("restore", backup_path, settings=empty_settings)

    assert result.exit_code == 1
    assert not empty_settings.data_directory.exists()


def test_missing_archive_is_named(run_command, empty_settings, tmp_path):
    result = run_command("restore", tmp_path / "absent.zip", settings=empty_settings)

    assert result.exit_code == 1
    assert "absent.zip" in result.stderr


def test_existing_library_is_not_overwritten(settings, factory, run_command, backup_path):
    factory.create_user()
    expected = read_snapshot(settings)

    result = run_command("restore", backup_path)

    assert result.exit_code == 1
    assert read_snapshot(settings) == expected


def test_existing_database_outside_the_data_directory_is_not_overwritten(
    database, empty_settings, run_command, backup_path
):
    empty_settings.database_url = database.url.render_as_string(hide_password=False)

    result = run_command("restore", backup_path, settings=empty_settings)

    assert result.exit_code == 1
    assert "is not empty" in result.stderr


def test_backup_from_an_older_version_is_migrated(factory, run_command, empty_settings, tmp_path):
    user, path = factory.create_user(), tmp_path / "old.zip"
    run_command("backup", path)
    path.write_bytes(
        edit_manifest(path.read_bytes(), schema_revision="0001", table_names=["users"])
    )

    run_command("restore", path, settings=empty_settings)

    assert [row.id for row in read_snapshot(empty_settings)["users"]] == [user.id]
