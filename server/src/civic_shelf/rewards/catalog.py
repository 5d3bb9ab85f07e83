"""The rewards that librarians offer."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from civic_shelf.errors import NotFoundError
from civic_shelf.inserts import insert_once
from civic_shelf.locks import lock_row
from civic_shelf.models import Reward
from civic_shelf.pagination import Keyset, PageRequest
from civic_shelf.rewards import schemas

CHEAPEST_FIRST = Keyset(Reward.cost, Reward.id)


def list_rewards(
    session: Session, page: PageRequest, *, include_inactive: bool
) -> schemas.RewardPage:
    statement = select(Reward) if include_inactive else select(Reward).where(Reward.active)
    rewards, next_cursor = CHEAPEST_FIRST.fetch_page(session, statement, page)
    items = [schemas.Reward.model_validate(reward) for reward in rewards]
    return schemas.RewardPage(items=items, next_cursor=next_cursor)


def get_reward(session: Session, reward_id: UUID) -> Reward:
    return _require_reward(session.get(Reward, reward_id), reward_id)


def lock_reward(session: Session, reward_id: UUID) -> Reward:
    return _require_reward(lock_row(session, Reward, reward_id), reward_id)


def create_reward(session: Session, values: schemas.RewardCreate) -> Reward:
    """Insert a reward, or return the one that already has `values.id`."""
    return insert_once(session, Reward(**values.model_dump()))


def update_reward(session: Session, reward_id: UUID, changes: schemas.RewardUpdate) -> Reward:
    reward = lock_reward(session, reward_id)
    for name, value in changes.model_dump(exclude_none=True).items():
        setattr(reward, name, value)
    return reward


def _require_reward(reward: Reward | None, reward_id: UUID) -> Reward:
    if reward is None:
        raise NotFoundError(f"reward_id={reward_id} does not exist")
    return reward
