"""Builds loan and hold responses with a fixed number of queries, however many rows there are."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.orm import Session

from civic_shelf.catalog.queries import get_title_responses
from civic_shelf.circulation import schemas, service
from civic_shelf.circulation.queries import get_queue_positions
from civic_shelf.circulation.wait_estimates import estimate_wait_days
from civic_shelf.models import Hold, Loan


def build_loan_responses(
    session: Session, loans: Sequence[Loan], now: datetime
) -> list[schemas.Loan]:
    if not loans:
        return []
    titles = get_title_responses(session, [loan.title_id for loan in loans], now)
    return [
        schemas.Loan(
            id=loan.id,
            user_id=loan.user_id,
            title_id=loan.title_id,
            title=titles[loan.title_id],
            state=service.get_loan_state(loan, now),
            borrowed_at=loan.borrowed_at,
            due_at=loan.due_at,
            returned_at=loan.returned_at,
            renewals_left=service.count_renewals_left(
                loan, is_title_active=titles[loan.title_id].active
            ),
            renewable_from=service.get_renewal_start(loan),
            points_awarded=loan.points_awarded,
        )
        for loan in loans
    ]


def build_hold_responses(
    session: Session, holds: Sequence[Hold], now: datetime
) -> list[schemas.Hold]:
    """Build the responses for `holds`, which all belong to one user."""
    if not holds:
        return []
    titles = get_title_responses(session, [hold.title_id for hold in holds], now)
    positions = get_queue_positions(session, holds[0].user_id)
    position_by_title = {
        hold.title_id: positions[hold.id] for hold in holds if hold.id in positions
    }
    wait_days = estimate_wait_days(session, position_by_title, now)
    return [
        schemas.Hold(
            id=hold.id,
            user_id=hold.user_id,
            title_id=hold.title_id,
            title=titles[hold.title_id],
            state=service.get_hold_state(hold, now),
            created_at=hold.created_at,
            notified_at=hold.notified_at,
            expires_at=hold.expires_at,
            position=positions.get(hold.id),
            estimated_wait_days=wait_days.get(hold.title_id),
        )
        for hold in holds
    ]
