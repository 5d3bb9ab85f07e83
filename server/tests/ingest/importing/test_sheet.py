import openpyxl
import pytest

from civic_shelf.ingest.importing.sheet import SheetError, read_sheet

EXPECTED_CELLS = {"file": "a.epub", "author": "Peña, Inés", "loan days": "21"}


@pytest.fixture
def read_content(tmp_path):
    def write_and_read(content):
        path = tmp_path / "sheet"
        path.write_bytes(content)
        return read_sheet(path)

    return write_and_read


@pytest.mark.parametrize(
    "text",
    [
        'file,author,loan days\na.epub,"Peña, Inés",21\n',
        'file, author, loan days\ra.epub , "Peña, Inés", 21',
        '\ufeff"File";"AUTHOR";"Loan_Days"\r\n"a.epub";"Peña, Inés";"21"\r\n',
        "loanDays\tFile name\tAuthors\n21\ta.epub\tPeña,\u00a0Inés",
        "Spring list, 2026, final\n\n;file;author;loan days;\n;;;;\n;a.epub;Peña, Inés;21;\n\n",
        ";File path;Author(s);Loan period (days)\n1;a.epub;Peña, Inés;21",
        "sep=;\nfile;author;loan days\na.epub;Peña, Inés;21\nfile;author;loan days",
    ],
)
def test_csv_dialects_give_the_same_row(read_content, text):
    assert [row.cells for row in read_content(text.encode()).rows] == [EXPECTED_CELLS]


def test_reads_utf_16_that_has_a_byte_order_mark(read_content):
    content = "file\tauthor\tloan days\r\na.epub\tPeña, Inés\t21".encode("utf-16")

    assert [row.cells for row in read_content(content).rows] == [EXPECTED_CELLS]


def test_reads_rows_beyond_the_recorded_size_of_a_worksheet(tmp_path):
    workbook = openpyxl.Workbook()
    for name in ("file", "a.epub", "b.epub"):
        workbook.active.append([name])
    workbook.active.calculate_dimension = lambda: "A1:A2"
    workbook.save(tmp_path / "titles.xlsx")

    assert len(read_sheet(tmp_path / "titles.xlsx").rows) == 2


def test_reads_the_worksheet_that_has_the_header(tmp_path):
    workbook = openpyxl.Workbook()
    workbook.active.append(["Notes"])
    worksheet = workbook.create_sheet()
    for cells in (
        ["Spring list"],
        ["File", "Author", "Loan days"],
        [],
        ["a.epub", "Peña, Inés", 21],
    ):
        worksheet.append(cells)
    workbook.save(tmp_path / "titles.xlsx")

    (row,) = read_sheet(tmp_path / "titles.xlsx").rows

    assert (row.number, row.cells) == (4, EXPECTED_CELLS)


def test_multiline_cell_counts_as_one_row(read_content):
    sheet = read_content(b'file,description\na.epub,"One\nTwo"\nb.epub,')

    assert [row.number for row in sheet.rows] == [2, 3]


def test_lists_columns_that_it_ignores(read_content):
    assert read_content(b"file,Price\na.epub,5").ignored_columns == ["Price"]


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "no row has a column named 'file'"),
        (b"file,title\n,", "no row follows the header"),
        (b"file,title,Title", "2 columns named 'title'"),
        ("file\nPeña.epub".encode("cp1252"), "save the sheet as CSV UTF-8"),
        (b'file,title\na.epub,"Unclosed\nb.epub,Next', "not valid CSV"),
        (b"PK\x03\x04 truncated", "not a readable XLSX"),
    ],
)
def test_names_the_cause_of_an_unreadable_sheet(read_content, content, expected_message):
    with pytest.raises(SheetError, match=expected_message):
        read_content(content)
