"""Conversion of a sheet row to title fields, under the same rules as the API."""

import re
from typing import Any

from pydantic import ValidationError

from civic_shelf.catalog import schemas
from civic_shelf.catalog.levels import Level
from civic_shelf.ingest.limits import MAX_TEXT_LENGTHS

# Three decimals without an exponent are refused: 1.000 is one thousand in many locales.
NUMBER_PATTERN = re.compile(r"\+?\d{1,9}([.,]\d{1,2}|([.,]\d+)?[eE][+-]?\d{1,2})?")
# A formula's error value, or a control character other than tab and line breaks.
CORRUPT_CELL_PATTERN = re.compile(
    r"^#(N/A|REF!|VALUE!|NAME\?|DIV/0!|NUM!|NULL!)$|[\x00-\x08\x0e-\x1f]"
)
UNIT_PATTERN = re.compile(r"\s*(copy|copies|days?)$", re.IGNORECASE)
LEVEL_WORD_PATTERN = re.compile(r"non[\W_]?formal|\w+")
# As in "Basic and higher education" and "All levels".
IGNORED_LEVEL_WORDS = {"and", "education", "learning", "level", "levels"}
COLUMN_NAMES_BY_FIELD = {"copies_total": "copies", "loan_days": "loan days", "name": "category"}
MAX_QUOTED_VALUE_LENGTH = 40


class RowError(Exception):
    """One row or file cannot be imported."""


def parse_title_fields(cells: dict[str, str]) -> schemas.TitleUpdate:
    """Return the fields that `cells` sets. An empty cell sets none."""
    for column_name, cell in cells.items():
        if CORRUPT_CELL_PATTERN.search(cell):
            raise RowError(describe_cell(column_name, cell, "formula error or control character"))
    values: dict[str, Any] = {name: cells[name] for name in MAX_TEXT_LENGTHS if name in cells}
    if "levels" in cells:
        values["levels"] = parse_levels(cells["levels"])
    if cells.get("copies", "").casefold() == "unlimited":
        values["unlimited_copies"] = True
    elif "copies" in cells:
        values["copies_total"] = parse_whole_number("copies", cells["copies"])
    if "loan days" in cells:
        values["loan_days"] = parse_whole_number("loan days", cells["loan days"])
    try:
        return schemas.TitleUpdate(**values)
    except ValidationError as error:
        raise RowError(describe_validation_error(error)) from error


def parse_category(name: str | None) -> schemas.CategoryCreate | None:
    try:
        return None if name is None else schemas.CategoryCreate(name=name)
    except ValidationError as error:
        raise RowError(describe_validation_error(error)) from error


def parse_levels(cell: str) -> list[Level]:
    words = {re.sub(r"[\W_]", "", word) for word in LEVEL_WORD_PATTERN.findall(cell.casefold())}
    if not words <= {*Level, "all", *IGNORED_LEVEL_WORDS}:
        raise RowError(describe_cell("levels", cell, f"expected any of {', '.join(Level)}"))
    return [level for level in Level if level in words or "all" in words]


def parse_whole_number(column_name: str, cell: str) -> int:
    text = UNIT_PATTERN.sub("", cell)
    if NUMBER_PATTERN.fullmatch(text) and (number := float(text.replace(",", "."))).is_integer():
        return int(number)
    raise RowError(describe_cell(column_name, cell, "expected a whole number"))


def describe_validation_error(error: ValidationError) -> str:
    descriptions = []
    for detail in error.errors():
        field_name = str(detail["loc"][0])
        column_name = COLUMN_NAMES_BY_FIELD.get(field_name, field_name)
        descriptions.append(describe_cell(column_name, str(detail["input"]), detail["msg"]))
    return "; ".join(descriptions)


def describe_cell(column_name: str, cell: str, problem: str) -> str:
    return f"{column_name}={cell[:MAX_QUOTED_VALUE_LENGTH]!r}: {problem}"
