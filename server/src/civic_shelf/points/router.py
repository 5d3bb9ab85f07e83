from fastapi import APIRouter

from civic_shelf.auth.dependencies import CurrentUser
from civic_shelf.context import Context
from civic_shelf.pagination import Pagination
from civic_shelf.points import service
from civic_shelf.points.schemas import PointEntry, PointPage

router = APIRouter(tags=["points"])


@router.get("/points")
def list_point_entries(context: Context, user: CurrentUser, page: Pagination) -> PointPage:
    """The balance and the ledger, newest first."""
    with context.database.begin_read() as session:
        entries, next_cursor = service.list_entries(session, user.id, page)
        return PointPage(
            balance=service.get_balance(session, user.id),
            items=[PointEntry.model_validate(entry) for entry in entries],
            next_cursor=next_cursor,
        )
