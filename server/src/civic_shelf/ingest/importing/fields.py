"""Conversion of a sheet row to title fields, under the same rules as the API."""

import re
from typing import Any

from pydantic import ValidationError

from civic_shelf.catalog import schemas
from civic_shelf.catalog.levels import Level

WHOLE_NUMBER_PATTERN = re.compile(r"\+?([0-9]{1,9})(?:[.,]00?)?")
LEVEL_PATTERN = re.compile(r"non[- _]?formal|[^\s,;/|]+")
COLUMN_NAMES_BY_FIELD = {"copies_total": "copies", "loan_days": "loan days", "name": "category"}
MAX_QUOTED_VALUE_LENGTH = 40


class RowError(Exception):
    """One row or file cannot be imported."""


def parse_title_fields(cells: dict[str, str]) -> schemas.TitleCreate:
    values: dict[str, Any] = {name: cells.get(name, "") for name in schemas.MAX_TEXT_LENGTHS}
    values["levels"] = parse_levels(cells.get("levels", ""))
    if cells.get("copies", "").casefold() == "unlimited":
        values["unlimited_copies"] = True
    elif "copies" in cells:
        values["copies_total"] = parse_whole_number("copies", cells["copies"])
    if "loan days" in cells:
        values["loan_days"] = parse_whole_number("loan days", cells["loan days"])
    try:
        return schemas.TitleCreate(**values)
    except ValidationError as error:
        raise RowError(describe_validation_error(error)) from error


def parse_category(name: str | None) -> schemas.CategoryCreate | None:
    try:
        return None if name is None else schemas.CategoryCreate(name=name)
    except ValidationError as error:
        raise RowError(describe_validation_error(error)) from error


def parse_levels(cell: str) -> list[Level]:
    names = {re.sub("[- _]", "", name) for name in LEVEL_PATTERN.findall(cell.casefold())}
    if not names <= set(Level):
        raise RowError(f"levels={cell!r}: expected any of {', '.join(Level)}")
    return [level for level in Level if level in names]


def parse_whole_number(column_name: str, cell: str) -> int:
    match = WHOLE_NUMBER_PATTERN.fullmatch(cell)
    if match is None:
        raise RowError(f"{column_name}={cell!r}: expected a whole number")
    return int(match[1])


def describe_validation_error(error: ValidationError) -> str:
    descriptions = []
    for detail in error.errors():
        field_name, value = str(detail["loc"][0]), str(detail["input"])[:MAX_QUOTED_VALUE_LENGTH]
        column_name = COLUMN_NAMES_BY_FIELD.get(field_name, field_name)
        descriptions.append(f"{column_name}={value!r}: {detail['msg']}")
    return "; ".join(descriptions)
