"""Reading of a CSV or XLSX sheet into rows of named cells."""

import codecs
import csv
import io
import re
import warnings
from collections import Counter
from contextlib import closing
from dataclasses import dataclass
from pathlib import Path
from zipfile import BadZipFile

import openpyxl
from openpyxl.utils.escape import unescape

from civic_shelf.ingest.file_types import ZIP_SIGNATURE
from civic_shelf.ingest.limits import MAX_SHEET_BYTES

Table = list[list[str]]

DELIMITERS = ",;\t|"
# Each header is in lower case, without spaces and punctuation.
HEADERS_BY_COLUMN_NAME = {
    "file": ["file", "filename", "filepath"],
    "title": ["title", "booktitle"],
    "author": ["author", "authors"],
    "publisher": ["publisher"],
    "description": ["description"],
    "category": ["category"],
    "levels": ["levels", "level", "educationlevel", "educationlevels"],
    "copies": ["copies", "copiestotal", "totalcopies", "numberofcopies", "noofcopies"],
    "loan days": ["loandays", "loanperiod", "loanperioddays"],
}
COLUMN_NAMES_BY_HEADER = {
    header: name for name, headers in HEADERS_BY_COLUMN_NAME.items() for header in headers
}


class SheetError(Exception):
    """The sheet as a whole cannot be read."""


@dataclass(frozen=True)
class SheetRow:
    """`number` counts as a spreadsheet does. `surplus_cells` follow the last named column."""

    number: int
    cells: dict[str, str]
    surplus_cells: list[str]


@dataclass(frozen=True)
class Sheet:
    rows: list[SheetRow]
    ignored_columns: list[str]


def read_sheet(path: Path) -> Sheet:
    size_bytes = path.stat().st_size
    if size_bytes > MAX_SHEET_BYTES:
        raise SheetError(f"size_bytes={size_bytes}, limit={MAX_SHEET_BYTES}")
    data = path.read_bytes()
    tables = read_worksheets(data) if data.startswith(ZIP_SIGNATURE) else [read_csv(data)]
    table = max(tables, key=get_best_header_score, default=[])
    if get_best_header_score(table) == 0:
        raise SheetError("no row has a column named 'file'")
    return split_table(table)


def read_worksheets(data: bytes) -> list[Table]:
    tables = []
    try:
        # openpyxl warns about styles and extensions, which the import does not use.
        with (
            warnings.catch_warnings(action="ignore"),
            closing(
                openpyxl.load_workbook(io.BytesIO(data), read_only=True, data_only=True)
            ) as book,
        ):
            for worksheet in book.worksheets:
                # Some programs record a wrong size, at which openpyxl would stop reading.
                worksheet.reset_dimensions()
                rows = worksheet.iter_rows(values_only=True)
                tables.append([list(map(format_cell, row)) for row in rows])
    except (BadZipFile, KeyError, OSError, SyntaxError, ValueError) as error:
        raise SheetError(f"not a readable XLSX workbook: {error}") from error
    return tables


def format_cell(value: object) -> str:
    # Excel stores a carriage return as _x000D_.
    return "" if value is None else unescape(str(value)).replace("\r\n", "\n")


def decode_csv(data: bytes) -> str:
    """A legacy code page is refused, because guessing the wrong one would corrupt every name."""
    is_utf16 = data.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE))
    try:
        return data.decode("utf-16" if is_utf16 else "utf-8-sig")
    except UnicodeDecodeError as error:
        raise SheetError(
            f"byte_offset={error.start} is not UTF-8; save the sheet as CSV UTF-8 or as XLSX"
        ) from error


def read_csv(data: bytes) -> Table:
    text = decode_csv(data)
    reader = csv.reader(
        io.StringIO(text, newline=None),
        delimiter=find_delimiter(text),
        skipinitialspace=True,
        # Otherwise an unclosed quote would silently swallow the rows after it.
        strict=True,
    )
    try:
        return list(reader)
    except csv.Error as error:
        raise SheetError(f"line {reader.line_num} is not valid CSV: {error}") from error


def find_delimiter(text: str) -> str:
    """Return the delimiter that splits some line into the most column names."""
    lines = text.splitlines()
    return max(
        DELIMITERS,
        key=lambda delimiter: get_best_header_score([line.split(delimiter) for line in lines]),
    )


def get_best_header_score(table: Table) -> int:
    return max(map(get_header_score, table), default=0)


def get_header_score(cells: list[str]) -> int:
    names = {get_column_name(cell) for cell in cells} - {None}
    return len(names) if "file" in names else 0


def get_column_name(header_cell: str) -> str | None:
    return COLUMN_NAMES_BY_HEADER.get(re.sub(r"[\W_]", "", header_cell.casefold()))


def split_table(table: Table) -> Sheet:
    header_index = table.index(max(table, key=get_header_score))
    header = [cell.strip() for cell in table[header_index]]
    for name, count in Counter(map(get_column_name, header)).items():
        if name and count > 1:
            raise SheetError(f"row {header_index + 1} has {count} columns named {name!r}")

    rows = [
        build_row(number, header, cells)
        for number, cells in enumerate(table[header_index + 1 :], start=header_index + 2)
        if "".join(cells).strip() and cells != table[header_index]
    ]
    if not rows:
        raise SheetError(f"no row follows the header in row {header_index + 1}")
    return Sheet(rows, [cell for cell in header if cell and not get_column_name(cell)])


def build_row(number: int, header: list[str], cells: list[str]) -> SheetRow:
    row = SheetRow(number, cells={}, surplus_cells=[])
    for index, raw_cell in enumerate(cells):
        cell = raw_cell.replace("\N{NO-BREAK SPACE}", " ").strip()
        if cell and not any(header[index:]):
            row.surplus_cells.append(cell)
        elif cell and (name := get_column_name(header[index])):
            row.cells[name] = cell
    return row
