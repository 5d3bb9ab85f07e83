from civic_shelf.catalog.schemas import Title
from civic_shelf.pagination import Page
from civic_shelf.schemas import ApiModel


class PassageMatch(ApiModel):
    """A range of the passage's `text` in UTF-16 code units, as JavaScript indexes a string."""

    start: int
    end: int


class Passage(ApiModel):
    text: str
    label: str
    locator: str
    matches: list[PassageMatch]


class SearchResult(ApiModel):
    title: Title
    passages: list[Passage]


class SearchResultPage(Page[SearchResult]):
    pass
