import pytest

from civic_shelf.ingest.importing.importer import Importer
from civic_shelf.ingest.importing.sources import list_sources
from civic_shelf.models import Category, Title
from tests.support.books import build_epub
from tests.support.library import create_category, list_stored_files
from tests.support.responses import list_items, list_values
from tests.support.servers import map_concurrently


@pytest.fixture
def directory(tmp_path):
    directory = tmp_path / "delivery"
    directory.mkdir()
    (directory / "guide.epub").write_bytes(build_epub())
    return directory


@pytest.fixture
def import_sheet(run_command, directory):
    def run_import(sheet_text, *options):
        sheet_path = directory / "titles.csv"
        sheet_path.write_text(sheet_text, encoding="utf-8")
        return run_command("import-titles", directory, "--metadata", sheet_path, *options)

    return run_import


def test_publishes_a_title_from_its_row_and_its_file(import_sheet, reader_client):
    result = import_sheet(
        "file,title,category,levels,copies,loan days\nguide.epub,Typed,Law,Basic;Higher,3,21"
    )

    (title,) = list_items(reader_client, "/titles")
    expected = {
        "title": "Typed",
        "author": "Office of Voter Education",
        "levels": ["basic", "higher"],
        "copiesTotal": 3,
        "loanDays": 21,
    }
    assert result.exit_code == 0
    assert title.items() >= expected.items()


def test_semicolon_sheet_with_bom_imported_twice_gives_one_title(import_sheet, reader_client):
    sheet_text = "\ufefffile;author;category\r\nguide.epub;Peña, Inés;Law\r\n"

    exit_codes = [import_sheet(sheet_text).exit_code for _ in range(2)]

    assert exit_codes == [0, 0]
    assert list_values(reader_client, "/titles", "author") == ["Peña, Inés"]


def test_matches_a_category_without_case(context, import_sheet, factory):
    category = create_category(context, "Election law")

    import_sheet("file,category\nguide.epub,ELECTION LAW")

    assert [title.category_id for title in factory.list_rows(Title)] == [category.id]


def test_imports_a_directory_without_a_sheet(run_command, directory, reader_client):
    result = run_command("import-titles", directory, "--category", "Law")

    assert result.output.splitlines() == [
        "[1/1] guide.epub: published",
        "Done: 1 published, 0 draft, 0 skipped, 0 failed",
    ]
    assert list_values(reader_client, "/categories", "titleCount") == [1]


def test_title_without_a_category_stays_a_draft(run_command, directory, factory):
    result = run_command("import-titles", directory)

    assert "guide.epub: draft: no category" in result.output
    assert [title.active for title in factory.list_rows(Title)] == [False]


def test_row_that_completes_a_draft_publishes_it(import_sheet, reader_client):
    import_sheet("file,copies\nguide.epub,7")

    import_sheet("file,category\nguide.epub,Law")

    assert list_values(reader_client, "/titles", "copiesTotal") == [7]


def test_draft_that_a_librarian_completed_stays_unpublished(
    context, import_sheet, librarian_client
):
    import_sheet("file\nguide.epub")
    (title_id,) = list_values(librarian_client, "/admin/titles", "id")
    changes = {"categoryId": str(create_category(context).id)}
    draft = librarian_client.patch(f"/admin/titles/{title_id}", json=changes).json()

    import_sheet("file,category\nguide.epub,Law")

    assert list_items(librarian_client, "/admin/titles") == [draft]


def test_row_applies_once_its_misspelled_file_name_is_corrected(import_sheet, reader_client):
    import_sheet("file,copies\nguid.epub,7", "--category", "Law")

    import_sheet("file,copies\nguide.epub,7", "--category", "Law")

    assert list_values(reader_client, "/titles", "copiesTotal") == [7]


def test_concurrent_imports_add_a_book_once(context, settings, directory):
    def import_directory(_):
        importer = Importer(context, "Law", dry_run=False)
        (outcome,) = importer.import_sources(list_sources(directory, []))
        return outcome.status

    statuses = map_concurrently(import_directory, range(3))

    assert sorted(statuses) == ["published", "skipped", "skipped"]
    assert len(list_stored_files(settings)) == 1


def test_imports_identical_files_once(run_command, directory, factory):
    (directory / "second-copy.EPUB").write_bytes(build_epub())

    run_command("import-titles", directory)

    assert [title.file_name for title in factory.list_rows(Title)] == ["guide.epub"]


def test_reports_each_bad_row_and_imports_the_rest(import_sheet, directory, factory):
    (directory / "broken.pdf").write_text("plain text")
    (directory / "other.epub").write_bytes(build_epub(["<p>Other</p>"]))

    result = import_sheet("file,copies\nabsent.epub,1\n\nbroken.pdf,1\nother.epub,x\nguide.epub,2")

    assert result.exit_code == 1
    assert result.stderr.splitlines() == [
        "[1/4] Row 2 (absent.epub): failed: file not found in the directory",
        "[2/4] Row 4 (broken.pdf): failed: unsupported_file: "
        "media_type=text/plain, expected EPUB or PDF",
        "[3/4] Row 5 (other.epub): failed: copies='x': expected a whole number",
    ]
    assert [title.file_name for title in factory.list_rows(Title)] == ["guide.epub"]


def test_dry_run_changes_nothing(import_sheet, settings, factory):
    result = import_sheet("file,category\nguide.epub,Law", "--dry-run")

    assert "Dry run, nothing changed: 1 published" in result.output
    assert [*factory.list_rows(Title), *factory.list_rows(Category)] == []
    assert list_stored_files(settings) == []


def test_unreadable_sheet_imports_nothing(import_sheet, factory):
    result = import_sheet("book,title\nguide.epub,Typed")

    assert result.stderr == "Error: titles.csv: no row has a column named 'file'\n"
    assert (result.exit_code, factory.list_rows(Title)) == (1, [])
