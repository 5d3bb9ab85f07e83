"""Sends the outbox over SMTP, outside any transaction."""

import asyncio
import logging
from contextlib import ExitStack
from email.message import EmailMessage
from typing import cast

import aiosmtplib

from civic_shelf.context import AppContext
from civic_shelf.models import OutboxEmail, User
from civic_shelf.notifications import outbox
from civic_shelf.notifications.email_messages import build_message
from civic_shelf.settings import Settings

MAX_EMAILS_PER_RUN = 50
SMTP_TIMEOUT_SECONDS = 15
IMPLICIT_TLS_PORT = 465
MIN_PERMANENT_FAILURE_CODE = 500
LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "::1")

logger = logging.getLogger(__name__)


def send_pending_emails(context: AppContext) -> None:
    """Send due emails until one fails. This blocks, so it runs in a thread."""
    if context.settings.smtp_host is None:
        return
    for _ in range(MAX_EMAILS_PER_RUN):
        if not _has_due_email(context) or not _send_next_email(context):
            return


def _has_due_email(context: AppContext) -> bool:
    # The outbox is usually empty, and a read does not compete for SQLite's write lock.
    with context.database.begin_read() as session:
        return session.scalar(outbox.SELECT_NEXT_EMAIL, {"now": context.get_now()}) is not None


def _send_next_email(context: AppContext) -> bool:
    """Claim and send one email. Return whether it left the outbox."""
    with context.database.begin_write() as session:
        email = outbox.claim_next_email(session, context.get_now())
        if email is None:
            return False
        recipient = session.get_one(User, email.user_id).email

    needs_retry = _attempt_delivery(context, email, recipient)

    with context.database.begin_write() as session:
        if needs_retry:
            outbox.schedule_retry(session, email.id, context.get_now())
        else:
            outbox.delete_email(session, email.id)
    return not needs_retry


def _attempt_delivery(context: AppContext, email: OutboxEmail, recipient: str) -> bool:
    """Return whether the email needs another attempt."""
    message = build_message(context.settings, email, recipient, context.get_now())
    try:
        asyncio.run(_send_message(context.settings, message))
    except (aiosmtplib.SMTPException, OSError) as error:
        needs_retry = not _is_recipient_rejected(error)
        # The error's text can quote the recipient, so only its type is logged.
        logger.warning(
            "email type=%s failed with %s, retry=%s", email.type, type(error).__name__, needs_retry
        )
        return needs_retry
    return False


def _is_recipient_rejected(error: Exception) -> bool:
    return (
        isinstance(error, aiosmtplib.SMTPRecipientsRefused)
        and error.recipients[0].code >= MIN_PERMANENT_FAILURE_CODE
    )


async def _send_message(settings: Settings, message: EmailMessage) -> None:
    client = _create_client(settings)
    with ExitStack() as stack:
        async with client:
            # The event loop ends before a TLS shutdown can, which would leave the socket open.
            stack.callback(cast(asyncio.Transport, client.transport).abort)
            await client.send_message(message)


def _create_client(settings: Settings) -> aiosmtplib.SMTP:
    use_implicit_tls = settings.smtp_port == IMPLICIT_TLS_PORT
    is_remote = settings.smtp_host not in LOOPBACK_HOSTS
    sends_password_over_network = is_remote and settings.smtp_username is not None
    return aiosmtplib.SMTP(
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value(),
        use_tls=use_implicit_tls,
        # True requires STARTTLS; None uses it when the server offers it.
        start_tls=True if sends_password_over_network and not use_implicit_tls else None,
        # No authority issues a certificate for a loopback name, so a local relay's is self-signed.
        validate_certs=is_remote,
        timeout=SMTP_TIMEOUT_SECONDS,
    )
