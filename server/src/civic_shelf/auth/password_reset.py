"""Password reset by an emailed code."""

import hmac
from base64 import b32encode
from datetime import datetime, timedelta
from secrets import token_bytes

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from civic_shelf.auth.errors import InvalidResetCodeError
from civic_shelf.auth.service import replace_password
from civic_shelf.locks import lock_row
from civic_shelf.models import PasswordReset, User
from civic_shelf.notifications.outbox import enqueue_reset_email
from civic_shelf.rate_limits import RateLimit, record_attempt
from civic_shelf.settings import Settings

# Five bytes are eight base32 characters.
CODE_BYTE_COUNT = 5
CODE_LIFETIME = timedelta(minutes=30)
MAX_CODE_ATTEMPTS = 5
RESET_EMAIL_LIMIT = RateLimit("reset_email", max_attempts=3, window=timedelta(hours=1))


def issue_reset_code(session: Session, settings: Settings, email: str, now: datetime) -> None:
    """Replace the account's code and enqueue its email. An unknown email is only counted."""
    record_attempt(session, RESET_EMAIL_LIMIT, email, now)
    user_id = session.scalar(select(User.id).filter_by(email=email).with_for_update(key_share=True))
    if user_id is None:
        return

    code = b32encode(token_bytes(CODE_BYTE_COUNT)).decode()
    reset = PasswordReset(
        user_id=user_id,
        code_hash=_hash_code(settings, code),
        attempt_count=0,
        expires_at=now + CODE_LIFETIME,
    )
    session.merge(reset)
    enqueue_reset_email(session, settings, reset, code, now)


def record_code_attempt(session: Session, email: str, now: datetime) -> PasswordReset:
    """Use up one attempt. Commit it before `verify_code`, so that a wrong guess counts."""
    reset = session.scalar(
        update(PasswordReset)
        .where(
            PasswordReset.user_id == select(User.id).filter_by(email=email).scalar_subquery(),
            PasswordReset.expires_at > now,
            PasswordReset.attempt_count < MAX_CODE_ATTEMPTS,
        )
        .values(attempt_count=PasswordReset.attempt_count + 1)
        .returning(PasswordReset)
    )
    if reset is None:
        raise InvalidResetCodeError
    return reset


def verify_code(settings: Settings, reset: PasswordReset, code: str) -> None:
    if not hmac.compare_digest(reset.code_hash, _hash_code(settings, code)):
        raise InvalidResetCodeError


def complete_reset(session: Session, reset: PasswordReset, password_hash: str) -> None:
    """Set the password, unless a concurrent request has used or replaced the verified code."""
    user = lock_row(session, User, reset.user_id)
    deleted_user_id = session.scalar(
        delete(PasswordReset)
        .filter_by(user_id=reset.user_id, code_hash=reset.code_hash)
        .returning(PasswordReset.user_id)
    )
    if user is None or deleted_user_id is None:
        raise InvalidResetCodeError
    replace_password(session, user, password_hash)


def _hash_code(settings: Settings, code: str) -> str:
    # Without the key, a 40-bit code could be found from its hash by brute force.
    key = settings.secret_key.get_secret_value().encode()
    normalized_code = "".join(code.split()).upper()
    return hmac.digest(key, f"reset code:{normalized_code}".encode(), "sha256").hex()
