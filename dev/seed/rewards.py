from collections.abc import Iterator
from datetime import datetime
from functools import partial
from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from civic_shelf.locks import lock_user
from civic_shelf.models import RedemptionState
from civic_shelf.rewards.catalog import create_reward
from civic_shelf.rewards.schemas import RewardCreate
from civic_shelf.rewards.service import create_redemption, decide_redemption
from dev.seed.timeline import PastAction

# (name, icon, cost, stock, description)
REWARDS = [
    ("Bookmark set", "bookmark", 25, 120, "Five bookmarks printed with historic ballot papers."),
    ("Canvas book bag", "bag", 50, 10, "A strong cotton bag with the library's emblem."),
    ("Pocket constitution", "book", 75, 0, "The full text in a clothbound edition."),
    ("Museum ticket", "ticket", 100, 40, "One visit to the Election Museum, with a guided tour."),
]
# (days ago, account, reward name, the librarian's decision a day later)
REDEMPTIONS = [
    (10, "reader", "Museum ticket", RedemptionState.REJECTED),
    (8, "reader", "Bookmark set", RedemptionState.FULFILLED),
    (4, "teacher", "Canvas book bag", None),
    (2, "reader", "Canvas book bag", None),
    (1, "student", "Bookmark set", None),
    (0.5, "librarian", "Bookmark set", None),
]


def add_rewards(session: Session) -> dict[str, UUID]:
    """Return the reward ids by name."""
    reward_ids = {}
    for name, icon, cost, stock, description in REWARDS:
        fields = RewardCreate(name=name, icon=icon, cost=cost, stock=stock, description=description)
        reward_ids[name] = create_reward(session, fields).id
    return reward_ids


def generate_redemption_actions(
    user_ids: dict[str, UUID], reward_ids: dict[str, UUID]
) -> Iterator[PastAction]:
    for days_ago, account, name, decision in REDEMPTIONS:
        redemption_id = uuid4()
        redeem = partial(redeem_reward, user_ids[account], reward_ids[name], redemption_id)
        yield PastAction(days_ago, redeem)
        if decision is not None:
            decide = partial(
                decide_redemption,
                librarian_id=user_ids["librarian"],
                redemption_id=redemption_id,
                state=decision,
            )
            yield PastAction(days_ago - 1, decide)


def redeem_reward(
    user_id: UUID, reward_id: UUID, redemption_id: UUID, session: Session, now: datetime
) -> None:
    create_redemption(session, lock_user(session, user_id), reward_id, redemption_id, now)
