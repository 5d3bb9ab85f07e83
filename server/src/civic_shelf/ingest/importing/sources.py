"""Pairing of the directory's files with the sheet's rows."""

import unicodedata
from collections import defaultdict
from dataclasses import dataclass
from pathlib import Path, PureWindowsPath

from civic_shelf.ingest.importing.fields import RowError
from civic_shelf.ingest.importing.sheet import SheetRow

BOOK_SUFFIXES = (".epub", ".pdf")


@dataclass(frozen=True)
class Source:
    """A sheet row, or a book that no row names. `paths` are the files that match its name."""

    file_name: str
    paths: list[Path]
    row: SheetRow | None = None

    @property
    def label(self) -> str:
        if self.row is None:
            return self.file_name
        return f"Row {self.row.number} ({self.file_name or 'no file'})"

    def get_path(self) -> Path:
        if not self.file_name:
            raise RowError("the file cell is empty")
        if not self.paths:
            raise RowError("file not found in the directory")
        if len(self.paths) > 1:
            raise RowError(f"{len(self.paths)} files have this name; give its exact relative path")
        return self.paths[0]

    def get_cells(self) -> dict[str, str]:
        if self.row is None:
            return {}
        if self.row.surplus_cells:
            raise RowError(
                f"cell={self.row.surplus_cells[0]!r} is under no column name; "
                "name the column, or quote the value that contains the delimiter"
            )
        return self.row.cells


def list_sources(directory: Path, rows: list[SheetRow]) -> list[Source]:
    """Return the rows in their order, then the remaining books by name."""
    paths_by_name = list_files(directory)
    paths_by_alias = defaultdict(list)
    for name, path in paths_by_name.items():
        for alias in {normalize_name(name), normalize_name(path.name)}:
            paths_by_alias[alias].append(path)

    sources = []
    for row in rows:
        name = row.cells.get("file", "")
        exact_path = paths_by_name.get(name)
        paths = [exact_path] if exact_path else paths_by_alias[normalize_name(name)]
        sources.append(Source(name, paths, row))

    named_paths = {path for source in sources for path in source.paths}
    return sources + [
        Source(name, [path])
        for name, path in paths_by_name.items()
        if path not in named_paths and path.suffix.lower() in BOOK_SUFFIXES
    ]


def list_files(directory: Path) -> dict[str, Path]:
    """List files recursively by relative path. Hidden ones, such as `._book.pdf`, are omitted."""
    relative_paths = sorted(path.relative_to(directory) for path in directory.rglob("*"))
    return {
        path.as_posix(): directory / path
        for path in relative_paths
        if (directory / path).is_file() and not any(part.startswith(".") for part in path.parts)
    }


def normalize_name(name: str) -> str:
    """Ignore letter case, Windows separators, and the decomposed accents of macOS file names."""
    return unicodedata.normalize("NFC", PureWindowsPath(name).as_posix()).casefold()
