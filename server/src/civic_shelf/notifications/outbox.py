"""The email outbox. A request only inserts a row, so a mail server that is down fails nothing."""

from base64 import urlsafe_b64encode
from datetime import datetime, timedelta
from hmac import digest
from uuid import UUID

from cryptography.fernet import Fernet
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.orm import Session

from civic_shelf.models import EmailType, Hold, OutboxEmail, PasswordReset
from civic_shelf.settings import Settings

# Longer than any SMTP exchange, so only a process that died while sending loses its claim.
CLAIM_DURATION = timedelta(minutes=5)
RETRY_DELAY = timedelta(seconds=10)

SELECT_NEXT_EMAIL = (
    select(OutboxEmail)
    .where(OutboxEmail.next_attempt_at <= bindparam("now"))
    .where(OutboxEmail.expires_at > bindparam("now"))
    .order_by(OutboxEmail.next_attempt_at)
    .limit(1)
)


def enqueue_hold_ready_email(session: Session, hold: Hold, now: datetime) -> None:
    session.add(
        OutboxEmail(
            user_id=hold.user_id,
            type=EmailType.HOLD_READY,
            next_attempt_at=now,
            expires_at=hold.expires_at,
        )
    )


def enqueue_reset_email(
    session: Session, settings: Settings, reset: PasswordReset, code: str, now: datetime
) -> None:
    """Enqueue the code in place of any unsent earlier one, which it revokes."""
    session.execute(
        delete(OutboxEmail).filter_by(user_id=reset.user_id, type=EmailType.PASSWORD_RESET)
    )
    session.add(
        OutboxEmail(
            user_id=reset.user_id,
            type=EmailType.PASSWORD_RESET,
            encrypted_code=create_code_cipher(settings).encrypt(code.encode()).decode(),
            next_attempt_at=now,
            expires_at=reset.expires_at,
        )
    )


def create_code_cipher(settings: Settings) -> Fernet:
    """Create the cipher that hides a waiting reset code from anyone who reads the database."""
    key = digest(settings.secret_key.get_secret_value().encode(), b"email outbox", "sha256")
    return Fernet(urlsafe_b64encode(key))


def claim_next_email(session: Session, now: datetime) -> OutboxEmail | None:
    """Take the oldest due email, and hide it from other processes for CLAIM_DURATION."""
    email = session.scalar(SELECT_NEXT_EMAIL.with_for_update(skip_locked=True), {"now": now})
    if email is not None:
        email.next_attempt_at = now + CLAIM_DURATION
    return email


def schedule_retry(session: Session, email_id: UUID, now: datetime) -> None:
    session.execute(
        update(OutboxEmail).filter_by(id=email_id).values(next_attempt_at=now + RETRY_DELAY)
    )


def delete_email(session: Session, email_id: UUID) -> None:
    session.execute(delete(OutboxEmail).filter_by(id=email_id))
