"""Redemptions as readers and librarians see them."""

from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, func, select
from sqlalchemy.orm import Session

from civic_shelf.models import PointEntry, Redemption, RedemptionState, Reward, User
from civic_shelf.pagination import Keyset, PageRequest
from civic_shelf.points.service import POINTS_BY_REASON
from civic_shelf.rewards import schemas


def _aggregate_awards(aggregate: ColumnElement[int]) -> ScalarSelect[int]:
    # Later awards are excluded. A live total, compared with a title's availability, would show
    # a librarian who had just borrowed it.
    statement = select(aggregate).where(
        PointEntry.user_id == Redemption.user_id,
        PointEntry.reason.in_(list(POINTS_BY_REASON)),
        PointEntry.created_at <= Redemption.created_at,
    )
    return statement.correlate(Redemption).scalar_subquery()


POINTS_EARNED = _aggregate_awards(func.coalesce(func.sum(PointEntry.delta), 0))
EARNING_DAY_COUNT = _aggregate_awards(func.count(func.date(PointEntry.created_at).distinct()))

SELECT_REDEMPTIONS = select(*Redemption.__table__.columns, Reward.name.label("reward_name")).join(
    Reward, Reward.id == Redemption.reward_id
)
SELECT_ADMIN_REDEMPTIONS = SELECT_REDEMPTIONS.add_columns(
    User.display_name.label("reader_name"),
    POINTS_EARNED.label("points_earned"),
    EARNING_DAY_COUNT.label("earning_day_count"),
).join(User, User.id == Redemption.user_id)

OLDEST_FIRST = Keyset(Redemption.created_at, Redemption.id)
NEWEST_FIRST = Keyset(Redemption.created_at, Redemption.id, descending=True)


def get_redemption(session: Session, redemption_id: UUID) -> schemas.Redemption:
    statement = SELECT_REDEMPTIONS.where(Redemption.id == redemption_id)
    return schemas.Redemption.model_validate(session.execute(statement).one())


def get_admin_redemption(session: Session, redemption_id: UUID) -> schemas.AdminRedemption:
    statement = SELECT_ADMIN_REDEMPTIONS.where(Redemption.id == redemption_id)
    return schemas.AdminRedemption.model_validate(session.execute(statement).one())


def list_redemptions(session: Session, user_id: UUID, page: PageRequest) -> schemas.RedemptionPage:
    statement = SELECT_REDEMPTIONS.where(Redemption.user_id == user_id)
    rows, next_cursor = NEWEST_FIRST.fetch_row_page(session, statement, page)
    return schemas.RedemptionPage(items=rows, next_cursor=next_cursor)


def list_admin_redemptions(
    session: Session, state: RedemptionState | None, page: PageRequest
) -> schemas.AdminRedemptionPage:
    statement = SELECT_ADMIN_REDEMPTIONS
    if state is not None:
        statement = statement.where(Redemption.state == state)
    order = OLDEST_FIRST if state == RedemptionState.PENDING else NEWEST_FIRST
    rows, next_cursor = order.fetch_row_page(session, statement, page)
    return schemas.AdminRedemptionPage(items=rows, next_cursor=next_cursor)
