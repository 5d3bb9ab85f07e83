"""Validates pushed rows one at a time, so that an invalid row does not block the others."""

from collections.abc import Callable, Sequence
from typing import Generic, TypeVar
from uuid import UUID

from pydantic import AliasChoices, BaseModel, Field, TypeAdapter, ValidationError

from civic_shelf.errors import InvalidFieldsError, NotFoundError
from civic_shelf.sync.merge import PushedRow
from civic_shelf.sync.schemas import CollectionName, RejectedRow

RowT = TypeVar("RowT", bound=PushedRow)


class RowIdentity(BaseModel):
    id: UUID = Field(validation_alias=AliasChoices("id", "titleId"))


class RowBatch(Generic[RowT]):
    """One list of a sync request, split into accepted and rejected rows."""

    def __init__(
        self, collection: CollectionName, schema: type[RowT], raw_rows: Sequence[object]
    ) -> None:
        self.rejected_rows: list[RejectedRow] = []
        self._collection: CollectionName = collection
        self._raw_rows = raw_rows
        self._rows_by_index: dict[int, RowT] = {}
        adapter = TypeAdapter(schema)
        for index, raw_row in enumerate(raw_rows):
            try:
                self._rows_by_index[index] = adapter.validate_python(raw_row)
            except ValidationError as error:
                self._reject_row(index, InvalidFieldsError.code, _describe_error(error))

    @property
    def accepted_rows(self) -> list[RowT]:
        return list(self._rows_by_index.values())

    def reject_not_found(self, predicate: Callable[[RowT], bool], message: str) -> None:
        for index, row in list(self._rows_by_index.items()):
            if predicate(row):
                del self._rows_by_index[index]
                self._reject_row(index, NotFoundError.code, message)

    def _reject_row(self, index: int, code: str, message: str) -> None:
        row_id = _read_row_id(self._raw_rows[index])
        self.rejected_rows.append(
            RejectedRow(
                collection=self._collection, index=index, id=row_id, code=code, message=message
            )
        )


def _read_row_id(raw_row: object) -> UUID | None:
    try:
        return RowIdentity.model_validate(raw_row).id
    except ValidationError:
        return None


def _describe_error(error: ValidationError) -> str:
    return "; ".join(
        f"{'.'.join(map(str, detail['loc'])) or 'row'}: {detail['msg']}"
        for detail in error.errors()
    )
