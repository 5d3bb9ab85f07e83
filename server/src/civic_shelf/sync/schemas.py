from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AliasChoices, ConfigDict, Field, SkipValidation, model_validator

from civic_shelf.schemas import ApiModel, RequestModel, ResponseTimestamp, Timestamp

MAX_ROW_COUNT = 500
MAX_CURSOR = 2**53 - 1
POSITION_FIELDS = {"locator", "progress"}
SETTINGS_FIELDS = {"font_size", "font_family", "mode", "line_spacing", "page_theme"}

Locator = Annotated[str, Field(min_length=1, max_length=2_000)]
Label = Annotated[str, Field(max_length=1_000)]
Passage = Annotated[str, Field(max_length=10_000)]
Progress = Annotated[float, Field(ge=0, le=1)]
SettingValue = Annotated[str, Field(min_length=1, max_length=200)]
CollectionName = Literal["readingStates", "bookmarks", "annotations"]


class SyncRow(RequestModel):
    """A row has the same shape in the request and in the response."""

    model_config = ConfigDict(from_attributes=True)

    title_id: UUID


class ReadingState(SyncRow):
    """The position and the text settings have one timestamp each. Either part may be null."""

    locator: Locator | None = None
    progress: Progress | None = None
    max_progress: Progress | None = None
    updated_at: Timestamp | None = None
    font_size: Annotated[int, Field(ge=80, le=200)] | None = None
    font_family: SettingValue | None = None
    mode: Literal["paged", "scroll"] | None = None
    line_spacing: SettingValue | None = None
    page_theme: SettingValue | None = None
    settings_updated_at: Timestamp | None = Field(
        default=None, description="When omitted from a row that has settings, `updatedAt` applies."
    )

    @model_validator(mode="after")
    def resolve_timestamps(self) -> Self:
        has_settings = any(getattr(self, name) is not None for name in SETTINGS_FIELDS)
        if has_settings and "settings_updated_at" not in self.model_fields_set:
            if self.updated_at is None:
                raise ValueError("settingsUpdatedAt or updatedAt is required with text settings")
            self.settings_updated_at = self.updated_at
        if self.locator is None and self.progress is None:
            self.updated_at = None
        elif self.updated_at is None:
            raise ValueError("updatedAt is required with locator or progress")
        return self


class Bookmark(SyncRow):
    """When only one of `createdAt` and `updatedAt` is sent, it serves as both."""

    id: UUID
    locator: Locator
    label: Label = ""
    progress: Progress | None = None
    created_at: Timestamp = Field(validation_alias=AliasChoices("createdAt", "updatedAt"))
    updated_at: Timestamp = Field(validation_alias=AliasChoices("updatedAt", "createdAt"))
    deleted: bool = False


class Annotation(SyncRow):
    id: UUID
    locator_range: Locator
    quote: Passage
    note: Passage | None = None
    colour: Literal["yellow", "green", "blue"]
    label: Label = ""
    progress: Progress | None = None
    updated_at: Timestamp
    deleted: bool = False


class SyncRequest(RequestModel):
    """At most 500 rows in all. Each row is validated separately; see `rejectedRows`."""

    cursor: int = Field(default=0, ge=0, le=MAX_CURSOR)
    reading_states: list[SkipValidation[ReadingState]] = Field(default_factory=list)
    bookmarks: list[SkipValidation[Bookmark]] = Field(default_factory=list)
    annotations: list[SkipValidation[Annotation]] = Field(default_factory=list)

    @property
    def row_count(self) -> int:
        return len(self.reading_states) + len(self.bookmarks) + len(self.annotations)

    @model_validator(mode="after")
    def check_row_count(self) -> Self:
        if self.row_count > MAX_ROW_COUNT:
            raise ValueError(f"row_count={self.row_count}, limit={MAX_ROW_COUNT}")
        return self


class RejectedRow(ApiModel):
    collection: CollectionName
    index: int = Field(description="The row's index in that list of the request.")
    id: UUID | None = Field(description="The row's `id`, or a reading state's `titleId`, if valid.")
    code: str = Field(description="`validation_error` or `not_found`.")
    message: str


class SyncResponse(ApiModel):
    reading_states: list[ReadingState]
    bookmarks: list[Bookmark]
    annotations: list[Annotation]
    cursor: int
    has_more: bool
    server_time: ResponseTimestamp
    database_id: UUID
    rejected_rows: list[RejectedRow]
    points_awarded: int
