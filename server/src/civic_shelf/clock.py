"""The source of the current time. Services take the time as a parameter."""

from collections.abc import Callable
from datetime import UTC, datetime

Clock = Callable[[], datetime]


def get_system_time() -> datetime:
    return datetime.now(UTC)
