"""Library-wide totals. Nothing here identifies a reader."""

from datetime import date, datetime, time, timedelta, tzinfo

from sqlalchemy import ColumnElement, ScalarSelect, func, select
from sqlalchemy.orm import Session

from civic_shelf.catalog import schemas as catalog_schemas
from civic_shelf.catalog.queries import get_title_responses
from civic_shelf.circulation.availability import IS_ACTIVE_LOAN, IS_WAITING_HOLD
from civic_shelf.models import (
    Base,
    Category,
    Event,
    Hold,
    Loan,
    Redemption,
    RedemptionState,
    Reward,
    Role,
    Title,
    User,
)
from civic_shelf.reports.schemas import DailyLoanCount, Overview

CHART_DAY_COUNT = 14
MAX_TITLES_IN_DEMAND = 5


def _count_rows(model: type[Base], *conditions: ColumnElement[bool]) -> ScalarSelect[int]:
    return select(func.count()).select_from(model).where(*conditions).scalar_subquery()


TOTALS = {
    "active_loan_count": _count_rows(Loan, IS_ACTIVE_LOAN),
    "waiting_hold_count": _count_rows(Hold, IS_WAITING_HOLD),
    "reader_count": _count_rows(User, User.role == Role.READER),
    "title_count": _count_rows(Title),
    "category_count": _count_rows(Category),
    "draft_event_count": _count_rows(Event, Event.published_at.is_(None)),
    "reward_count": _count_rows(Reward),
    "pending_redemption_count": _count_rows(
        Redemption, Redemption.state == RedemptionState.PENDING
    ),
}


def get_overview(session: Session, time_zone: tzinfo, now: datetime) -> Overview:
    totals = session.execute(select(*TOTALS.values()), {"now": now}).one()
    return Overview(
        **dict(zip(TOTALS, totals, strict=True)),
        loans_per_day=_count_loans_per_day(session, time_zone, now),
        titles_in_demand=_list_titles_in_demand(session, now),
    )


def _count_loans_per_day(
    session: Session, time_zone: tzinfo, now: datetime
) -> list[DailyLoanCount]:
    today = now.astimezone(time_zone).date()
    dates = [today - timedelta(days=offset) for offset in reversed(range(CHART_DAY_COUNT))]
    counts = session.execute(select(*(_count_loans_on(day, time_zone) for day in dates))).one()
    return [
        DailyLoanCount(date=day, loan_count=count) for day, count in zip(dates, counts, strict=True)
    ]


def _count_loans_on(day: date, time_zone: tzinfo) -> ScalarSelect[int]:
    start = datetime.combine(day, time.min, time_zone)
    end = start + timedelta(days=1)
    return _count_rows(Loan, Loan.borrowed_at >= start, Loan.borrowed_at < end)


def _list_titles_in_demand(session: Session, now: datetime) -> list[catalog_schemas.Title]:
    queues = (
        select(Hold.title_id, func.count().label("hold_count"))
        .where(IS_WAITING_HOLD)
        .group_by(Hold.title_id)
        .subquery()
    )
    statement = (
        select(Title.id)
        .join(queues, queues.c.title_id == Title.id)
        .order_by((queues.c.hold_count / Title.copies_total).desc(), Title.sort_title)
        .limit(MAX_TITLES_IN_DEMAND)
    )
    title_ids = session.scalars(statement).all()
    titles = get_title_responses(session, title_ids, now)
    return [titles[title_id] for title_id in title_ids]
