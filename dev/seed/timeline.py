from collections.abc import Callable, Iterable
from datetime import datetime, timedelta
from typing import NamedTuple

from sqlalchemy.orm import Session


class PastAction(NamedTuple):
    days_ago: float
    # Called as run(session, now=...).
    run: Callable[..., object]


def replay_actions(session: Session, actions: Iterable[PastAction], now: datetime) -> None:
    """Run `actions` oldest first, so that the real rules apply and the inbox is in time order."""
    for action in sorted(actions, key=lambda action: -action.days_ago):
        action.run(session, now=now - timedelta(days=action.days_ago))
