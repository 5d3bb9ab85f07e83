from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints, field_validator

from civic_shelf.catalog.levels import Level
from civic_shelf.ingest.limits import MAX_TEXT_LENGTHS
from civic_shelf.ingest.parsing.isbn import find_isbn
from civic_shelf.ingest.parsing.text import LANGUAGE_TAG_PATTERN
from civic_shelf.models import BookFormat
from civic_shelf.pagination import Page
from civic_shelf.schemas import ApiModel, RequestModel, ResponseTimestamp

MAX_QUERY_LENGTH = 200
MAX_SORT_ORDER = 1_000_000

TrimmedText = Annotated[str, StringConstraints(strip_whitespace=True)]
CategoryName = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100)
]
SortOrder = Annotated[int, Field(ge=-MAX_SORT_ORDER, le=MAX_SORT_ORDER)]


class Title(ApiModel):
    id: UUID
    title: str
    author: str
    publisher: str
    description: str
    language: str | None
    publication_year: int | None
    isbn: str | None
    format: BookFormat | None
    file_size_bytes: int | None
    file_version: str | None
    page_count: int | None
    has_text: bool
    cover_key: str | None
    category_id: UUID | None
    levels: list[Level]
    copies_total: int
    unlimited_copies: bool
    copies_available: int
    queue_length: int
    loan_days: int
    published_at: ResponseTimestamp | None
    active: bool


class TitlePage(Page[Title]):
    pass


class TitleDetail(Title):
    estimated_wait_days: int | None
    is_saved: bool


class AdminTitle(Title):
    file_name: str | None


class AdminTitlePage(Page[AdminTitle]):
    pass


class TitleSort(StrEnum):
    NEWEST = "newest"
    TITLE = "title"
    AUTHOR = "author"


class TitleFilters(RequestModel):
    category_id: UUID | None = None
    level: Level | None = None
    format: BookFormat | None = None
    language: str = Field(default="", max_length=35)
    available: bool = False
    query: str = Field(default="", max_length=MAX_QUERY_LENGTH)
    sort: TitleSort = TitleSort.NEWEST


class AdminTitleFilters(RequestModel):
    query: str = Field(default="", max_length=MAX_QUERY_LENGTH)
    active: bool | None = None


class TitleFields(RequestModel):
    title: TrimmedText = Field(default="", max_length=MAX_TEXT_LENGTHS["title"])
    author: TrimmedText = Field(default="", max_length=MAX_TEXT_LENGTHS["author"])
    publisher: TrimmedText = Field(default="", max_length=MAX_TEXT_LENGTHS["publisher"])
    description: TrimmedText = Field(default="", max_length=MAX_TEXT_LENGTHS["description"])
    language: str | None = Field(default=None, pattern=f"^({LANGUAGE_TAG_PATTERN.pattern})?$")
    publication_year: int | None = Field(default=None, ge=1, le=9999)
    isbn: str | None = Field(default=None, max_length=32)
    page_count: int | None = Field(default=None, ge=1, le=1_000_000)
    category_id: UUID | None = None
    levels: list[Level] = Field(default=[], max_length=len(Level))
    copies_total: int = Field(default=1, ge=1, le=500)
    unlimited_copies: bool = False
    loan_days: int = Field(default=14, ge=1, le=365)

    @field_validator("language")
    @classmethod
    def normalize_language(cls, language: str | None) -> str | None:
        return language or None

    @field_validator("isbn")
    @classmethod
    def normalize_isbn(cls, text: str | None) -> str | None:
        if not text:
            return None
        if isbn := find_isbn([text]):
            return isbn
        raise ValueError("expected an ISBN-10 or ISBN-13 with a valid check digit")


class TitleCreate(TitleFields):
    id: UUID = Field(default_factory=uuid4)


class TitleUpdate(TitleFields):
    """Only the fields that are present change."""

    active: bool = False


class TextPage(ApiModel):
    page_number: int
    text: str


class TitleText(Page[TextPage]):
    pass


class CoverTitle(ApiModel):
    id: UUID
    title: str
    cover_key: str | None


class Category(ApiModel):
    id: UUID
    name: str
    sort_order: int
    title_count: int
    cover_titles: list[CoverTitle]


class CategoryPage(Page[Category]):
    pass


class CategoryCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    name: CategoryName
    sort_order: SortOrder | None = None


class CategoryUpdate(RequestModel):
    name: CategoryName | None = None
    sort_order: SortOrder | None = None


class CategoryOrder(RequestModel):
    ids: list[UUID] = Field(max_length=1000)


class Language(ApiModel):
    code: str


class LanguagePage(Page[Language]):
    pass
