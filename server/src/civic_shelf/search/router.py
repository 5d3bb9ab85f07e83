from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Query

from civic_shelf.auth.dependencies import CurrentUser
from civic_shelf.catalog.schemas import MAX_QUERY_LENGTH
from civic_shelf.context import Context
from civic_shelf.errors import RateLimitedError, describe_errors
from civic_shelf.pagination import Pagination
from civic_shelf.rate_limits import RateLimit, record_attempt
from civic_shelf.search import schemas, service

SEARCH_LIMIT = RateLimit("search", max_attempts=60, window=timedelta(minutes=1))

router = APIRouter(prefix="/search", tags=["search"])


@router.get("", responses=describe_errors(RateLimitedError))
def search_books(
    query: Annotated[str, Query(max_length=MAX_QUERY_LENGTH)],
    page: Pagination,
    user: CurrentUser,
    context: Context,
) -> schemas.SearchResultPage:
    """Search inside every active title."""
    with context.database.begin_write() as session:
        record_attempt(session, SEARCH_LIMIT, str(user.id), context.get_now())
    with context.database.begin_read() as session:
        return service.search_books(session, query, page, context.get_now())
