"""Per-account rate limits. The counters are rows, so every server process shares them."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from hashlib import sha256
from math import ceil

from sqlalchemy import bindparam, delete, text
from sqlalchemy.orm import Session

from civic_shelf.errors import RateLimitedError
from civic_shelf.models import RateLimitCounter, UtcDateTime

# SQLite and PostgreSQL share this upsert syntax; SQLAlchemy has only per-dialect builders for it.
INCREMENT_COUNTER = (
    text("""
        INSERT INTO rate_limit_counters AS counter (key, attempt_count, expires_at)
        VALUES (:key, 1, :expires_at)
        ON CONFLICT (key) DO UPDATE SET attempt_count = counter.attempt_count + 1
        RETURNING attempt_count, expires_at
    """)
    .bindparams(bindparam("expires_at", type_=UtcDateTime))
    .columns(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
)


@dataclass(frozen=True)
class RateLimit:
    """Allows `max_attempts` in a `window` that starts at the first attempt."""

    name: str
    max_attempts: int
    window: timedelta


def record_attempt(session: Session, limit: RateLimit, subject: str, now: datetime) -> None:
    """Count one attempt by `subject`, or raise RateLimitedError if it has none left."""
    key = _get_counter_key(limit, subject)
    session.execute(
        delete(RateLimitCounter).where(
            RateLimitCounter.key == key, RateLimitCounter.expires_at <= now
        )
    )
    parameters = {"key": key, "expires_at": now + limit.window}
    counter = session.execute(INCREMENT_COUNTER, parameters).one()
    if counter.attempt_count > limit.max_attempts:
        raise RateLimitedError(limit.name, ceil((counter.expires_at - now).total_seconds()))


def clear_attempts(session: Session, limit: RateLimit, subject: str) -> None:
    key = _get_counter_key(limit, subject)
    session.execute(delete(RateLimitCounter).where(RateLimitCounter.key == key))


def _get_counter_key(limit: RateLimit, subject: str) -> str:
    # A subject can be the email of someone who has no account, so only its hash is stored.
    return sha256(f"{limit.name}:{subject}".encode()).hexdigest()
