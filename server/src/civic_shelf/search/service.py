import re
from collections import defaultdict
from datetime import datetime

from sqlalchemy.orm import Session

from civic_shelf.catalog.queries import get_title_responses
from civic_shelf.errors import InvalidFieldsError
from civic_shelf.pagination import PageRequest
from civic_shelf.search import index, schemas
from civic_shelf.search.passages import MAX_PASSAGES_PER_TITLE, select_passages
from civic_shelf.search.query import parse_query


def search_books(
    session: Session, query: str, page: PageRequest, now: datetime
) -> schemas.SearchResultPage:
    phrases, offset = parse_query(query), parse_offset(page.cursor)
    # The extra book tells whether another page follows.
    title_ids = index.rank_books(session, phrases, offset, page.limit + 1) if phrases else {}
    if not title_ids:
        return schemas.SearchResultPage(items=[], next_cursor=None)

    book_ids = list(title_ids)[: page.limit]
    pages_by_book_id = defaultdict(list)
    for text_page in index.rank_pages(session, phrases, book_ids, MAX_PASSAGES_PER_TITLE):
        pages_by_book_id[text_page.book_id].append(text_page)
    titles = get_title_responses(session, title_ids.values(), now)
    items = [
        schemas.SearchResult(
            title=titles[title_ids[book_id]],
            passages=select_passages(pages_by_book_id[book_id], phrases),
        )
        for book_id in book_ids
    ]
    next_cursor = str(offset + page.limit) if len(title_ids) > page.limit else None
    return schemas.SearchResultPage(items=items, next_cursor=next_cursor)


def parse_offset(cursor: str | None) -> int:
    """Every page ranks all matching books, so an offset costs no more than a keyset would."""
    if cursor is not None and not re.fullmatch("[0-9]{1,9}", cursor):
        raise InvalidFieldsError({"cursor": "not a nextCursor of this list"})
    return int(cursor or 0)
