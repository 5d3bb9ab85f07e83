from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from civic_shelf.context import Context
from civic_shelf.models import User
from civic_shelf.schemas import ApiModel

SELECT_ANY_USER = select(User.id).limit(1)

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(context: Context) -> Health:
    """Answer 200 when the database answers."""
    await context.database.fetch_rows(SELECT_ANY_USER, {})
    return Health(status="ok")
