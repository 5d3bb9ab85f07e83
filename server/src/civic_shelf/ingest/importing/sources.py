"""Pairing of the directory's files with the sheet's rows."""

import unicodedata
from collections import defaultdict
from dataclasses import dataclass, replace
from difflib import get_close_matches
from pathlib import Path, PureWindowsPath

from civic_shelf.ingest.importing.fields import RowError
from civic_shelf.ingest.importing.sheet import SheetRow
from civic_shelf.ingest.parsing.text import clean_text

BOOK_SUFFIXES = (".epub", ".pdf")
MIN_NAME_SIMILARITY = 0.8


@dataclass(frozen=True)
class Source:
    """A sheet row, or a book that no row names. `paths` are the files that match its name."""

    file_name: str
    paths: list[Path]
    row: SheetRow | None = None
    # For a row that matches no file: the book that it probably misspells.
    similar_name: str | None = None

    @property
    def label(self) -> str:
        if self.row is None:
            return clean_text(self.file_name)
        return f"Row {self.row.number} ({self.file_name or 'no file'})"

    def get_path(self) -> Path:
        if not self.file_name:
            raise RowError("the file cell is empty")
        if self.similar_name:
            raise RowError(f"file not found in the directory; did you mean {self.similar_name!r}?")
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
    sources = match_rows(rows, paths_by_name)
    named_paths = {path for source in sources for path in source.paths}
    remaining_names = [
        name
        for name, path in paths_by_name.items()
        if path not in named_paths and path.suffix.lower() in BOOK_SUFFIXES
    ]
    for index, source in enumerate(sources):
        # Imported now, the book would lack its row's values, and the corrected row be skipped.
        if not source.paths and (name := find_similar_name(source.file_name, remaining_names)):
            sources[index] = replace(source, similar_name=name)
            remaining_names.remove(name)
    return sources + [Source(name, [paths_by_name[name]]) for name in remaining_names]


def match_rows(rows: list[SheetRow], paths_by_name: dict[str, Path]) -> list[Source]:
    paths_by_alias = defaultdict(list)
    for name, path in paths_by_name.items():
        aliases = [name, path.name]
        if path.suffix.lower() in BOOK_SUFFIXES:
            aliases.append(path.stem)
        for alias in set(map(normalize_name, aliases)):
            paths_by_alias[alias].append(path)

    sources = []
    for row in rows:
        name = row.cells.get("file", "")
        exact_path = paths_by_name.get(name)
        paths = [exact_path] if exact_path else paths_by_alias[normalize_name(name)]
        sources.append(Source(name, paths, row))
    return sources


def find_similar_name(name: str, candidates: list[str]) -> str | None:
    names_by_stem = {Path(candidate).stem.casefold(): candidate for candidate in candidates}
    stem = Path(normalize_name(name)).stem
    similar_stems = get_close_matches(stem, names_by_stem, n=1, cutoff=MIN_NAME_SIMILARITY)
    return names_by_stem[similar_stems[0]] if similar_stems else None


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
