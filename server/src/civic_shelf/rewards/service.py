"""Redeeming a reward, and a librarian's decision on the redemption."""

import secrets
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from civic_shelf.errors import NotFoundError
from civic_shelf.locks import lock_row
from civic_shelf.models import (
    NotificationType,
    PointEntry,
    PointReason,
    Redemption,
    RedemptionState,
    Reward,
    User,
)
from civic_shelf.notifications.service import create_notification
from civic_shelf.points.service import record_entry
from civic_shelf.rewards.catalog import lock_reward
from civic_shelf.rewards.errors import (
    InsufficientPointsError,
    NoStockError,
    OwnRedemptionError,
    RedemptionNotPendingError,
)

# Omits 0, 1, I, L and O, which are easy to misread.
CLAIM_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def create_redemption(
    session: Session, user: User, reward_id: UUID, redemption_id: UUID, now: datetime
) -> Redemption:
    """Deduct the points and the stock, once per `redemption_id`. The caller holds the user lock."""
    if existing := session.get(Redemption, redemption_id):
        if existing.user_id != user.id:
            raise NotFoundError(f"redemption_id={redemption_id} is not a row of this user")
        return existing

    reward = lock_reward(session, reward_id)
    _check_redeemable(user, reward)
    redemption = Redemption(
        id=redemption_id,
        user_id=user.id,
        reward_id=reward.id,
        cost=reward.cost,
        claim_code=_generate_claim_code(),
        created_at=now,
    )
    session.add(redemption)
    reward.stock -= 1
    record_entry(session, user, _build_entry(PointReason.REDEEM, redemption, reward, now))
    return redemption


def decide_redemption(
    session: Session, librarian_id: UUID, redemption_id: UUID, state: RedemptionState, now: datetime
) -> None:
    """Fulfil or reject a pending redemption. Rejection refunds the points and the stock."""
    user, redemption = _lock_redemption(session, redemption_id)
    if user.id == librarian_id:
        raise OwnRedemptionError(f"redemption_id={redemption_id} belongs to the deciding librarian")
    if redemption.state != RedemptionState.PENDING:
        raise RedemptionNotPendingError(f"redemption_id={redemption_id}, state={redemption.state}")

    redemption.state = state
    reward = lock_reward(session, redemption.reward_id)
    if state == RedemptionState.REJECTED:
        reward.stock += 1
        record_entry(session, user, _build_entry(PointReason.REFUND, redemption, reward, now))
    create_notification(
        session,
        NotificationType.REDEMPTION,
        user_id=user.id,
        ref_id=redemption.id,
        subject=reward.name,
        now=now,
    )


def restock_pending_redemptions(session: Session, user: User) -> None:
    """Return the reserved stock of a user about to be deleted. The caller holds the user lock."""
    statement = (
        select(Redemption.reward_id)
        .where(Redemption.user_id == user.id, Redemption.state == RedemptionState.PENDING)
        .order_by(Redemption.reward_id)
    )
    for reward_id in session.scalars(statement).all():
        lock_reward(session, reward_id).stock += 1


def _check_redeemable(user: User, reward: Reward) -> None:
    if not reward.active:
        raise NotFoundError(f"reward_id={reward.id} is not active")
    if user.points_balance < reward.cost:
        raise InsufficientPointsError(f"points_balance={user.points_balance}, cost={reward.cost}")
    if reward.stock == 0:
        raise NoStockError(f"reward_id={reward.id}, stock=0")


def _lock_redemption(session: Session, redemption_id: UUID) -> tuple[User, Redemption]:
    user_id = session.scalar(select(Redemption.user_id).where(Redemption.id == redemption_id))
    user = lock_row(session, User, user_id) if user_id else None
    redemption = lock_row(session, Redemption, redemption_id)
    if user is None or redemption is None:
        raise NotFoundError(f"redemption_id={redemption_id} does not exist")
    return user, redemption


def _build_entry(
    reason: PointReason, redemption: Redemption, reward: Reward, now: datetime
) -> PointEntry:
    delta = redemption.cost if reason == PointReason.REFUND else -redemption.cost
    return PointEntry(
        delta=delta, reason=reason, ref_id=redemption.id, subject=reward.name, created_at=now
    )


def _generate_claim_code() -> str:
    characters = "".join(secrets.choice(CLAIM_CODE_ALPHABET) for _ in range(6))
    return f"{characters[:3]}-{characters[3:]}"
