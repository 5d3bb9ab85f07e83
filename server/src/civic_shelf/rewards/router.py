from uuid import UUID

from fastapi import APIRouter

from civic_shelf.auth.dependencies import CurrentUser
from civic_shelf.context import Context
from civic_shelf.errors import ForbiddenError, NotFoundError, describe_errors
from civic_shelf.locks import lock_user
from civic_shelf.models import RedemptionState
from civic_shelf.pagination import Pagination
from civic_shelf.rewards import catalog, queries, schemas, service
from civic_shelf.rewards.errors import (
    InsufficientPointsError,
    NoStockError,
    OwnRedemptionError,
    RedemptionNotPendingError,
)

router = APIRouter(tags=["rewards"])
admin_router = APIRouter(prefix="/admin", tags=["rewards"])


@router.get("/rewards")
def list_rewards(context: Context, page: Pagination) -> schemas.RewardPage:
    """Active rewards, cheapest first."""
    with context.database.begin_read() as session:
        return catalog.list_rewards(session, page, include_inactive=False)


@router.get("/redemptions")
def list_redemptions(
    context: Context, user: CurrentUser, page: Pagination
) -> schemas.RedemptionPage:
    """The user's redemptions, newest first."""
    with context.database.begin_read() as session:
        return queries.list_redemptions(session, user.id, page)


@router.post(
    "/redemptions",
    status_code=201,
    responses=describe_errors(NotFoundError, InsufficientPointsError, NoStockError),
)
def create_redemption(
    body: schemas.RedemptionCreate, context: Context, user: CurrentUser
) -> schemas.Redemption:
    with context.database.begin_write() as session:
        service.create_redemption(
            session, lock_user(session, user.id), body.reward_id, body.id, context.get_now()
        )
        return queries.get_redemption(session, body.id)


@admin_router.get("/rewards")
def list_admin_rewards(context: Context, page: Pagination) -> schemas.RewardPage:
    with context.database.begin_read() as session:
        return catalog.list_rewards(session, page, include_inactive=True)


@admin_router.get("/rewards/{reward_id}", responses=describe_errors(NotFoundError))
def get_admin_reward(reward_id: UUID, context: Context) -> schemas.Reward:
    with context.database.begin_read() as session:
        return schemas.Reward.model_validate(catalog.get_reward(session, reward_id))


@admin_router.post("/rewards", status_code=201)
def create_reward(body: schemas.RewardCreate, context: Context) -> schemas.Reward:
    with context.database.begin_write() as session:
        return schemas.Reward.model_validate(catalog.create_reward(session, body))


@admin_router.patch("/rewards/{reward_id}", responses=describe_errors(NotFoundError))
def update_reward(reward_id: UUID, body: schemas.RewardUpdate, context: Context) -> schemas.Reward:
    with context.database.begin_write() as session:
        return schemas.Reward.model_validate(catalog.update_reward(session, reward_id, body))


@admin_router.get("/redemptions")
def list_admin_redemptions(
    context: Context, page: Pagination, state: RedemptionState | None = None
) -> schemas.AdminRedemptionPage:
    """Oldest first for `state=pending`, otherwise newest first."""
    with context.database.begin_read() as session:
        return queries.list_admin_redemptions(session, state, page)


@admin_router.patch(
    "/redemptions/{redemption_id}",
    responses=describe_errors(
        ForbiddenError, OwnRedemptionError, NotFoundError, RedemptionNotPendingError
    ),
)
def decide_redemption(
    redemption_id: UUID, body: schemas.RedemptionUpdate, context: Context, user: CurrentUser
) -> schemas.AdminRedemption:
    with context.database.begin_write() as session:
        service.decide_redemption(session, user.id, redemption_id, body.state, context.get_now())
        return queries.get_admin_redemption(session, redemption_id)
