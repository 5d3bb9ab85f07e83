import pytest

from civic_shelf.ingest.importing.fields import RowError
from civic_shelf.ingest.importing.sheet import SheetRow
from civic_shelf.ingest.importing.sources import list_sources

FILE_NAMES = ["law/act.pdf", "law/gui\u0301a.epub", "rights/act.pdf", "._act.pdf", "notes.txt"]


@pytest.fixture
def directory(tmp_path):
    for name in [*FILE_NAMES, "../outside.pdf"]:
        path = tmp_path / "delivery" / name
        path.parent.mkdir(parents=True, exist_ok=True)
        path.touch()
    return tmp_path / "delivery"


def find_source(directory, file_name, surplus_cells=()):
    return list_sources(directory, [SheetRow(2, {"file": file_name}, surplus_cells)])[0]


def test_lists_visible_books_recursively(directory):
    assert [source.file_name for source in list_sources(directory, [])] == FILE_NAMES[:3]


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [
        ("law/act.pdf", "law/act.pdf"),
        (".\\Rights\\ACT.pdf", "rights/act.pdf"),
        ("guía", "law/gui\u0301a.epub"),
        ("Guía.epub", "law/gui\u0301a.epub"),
    ],
)
def test_finds_the_file_of_a_row(directory, file_name, expected):
    assert find_source(directory, file_name).get_path() == directory / expected


@pytest.mark.parametrize(
    ("file_name", "expected_message"),
    [
        ("", "empty"),
        ("act.pdf", "2 files have this name"),
        ("../outside.pdf", "not found"),
        ("acts.pdf", "did you mean 'rights/act.pdf'"),
    ],
)
def test_refuses_a_row_that_names_no_single_file(directory, file_name, expected_message):
    with pytest.raises(RowError, match=expected_message):
        find_source(directory, file_name).get_path()


def test_refuses_a_row_with_more_cells_than_columns(directory):
    with pytest.raises(RowError, match="'Inés' is under no column name"):
        find_source(directory, "law/act.pdf", ["Inés"]).get_cells()
