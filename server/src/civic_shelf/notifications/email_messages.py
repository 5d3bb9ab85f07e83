"""The text of each email. No email names a book."""

from datetime import datetime
from email.message import EmailMessage

from civic_shelf.models import EmailType, OutboxEmail
from civic_shelf.notifications.outbox import create_code_cipher
from civic_shelf.settings import Settings

SUBJECTS = {
    EmailType.HOLD_READY: "A book is ready for you to borrow",
    EmailType.PASSWORD_RESET: "Reset your Civic Shelf password",
}

HOLD_READY_BODY = """\
It is your turn: a book that you queued for is ready.

Open Civic Shelf and borrow it before {expires_at:%d %B %Y, %H:%M} UTC.
After that it goes to the next reader.

You can turn these emails off in the app, under Profile, Settings.
"""

PASSWORD_RESET_BODY = """\
Enter this code in Civic Shelf to choose a new password:

{code}

It works once, for 30 minutes from when you asked for it.
If you did not ask for it, ignore this email. Your password stays the same.
"""


def build_message(
    settings: Settings, email: OutboxEmail, recipient: str, now: datetime
) -> EmailMessage:
    message = EmailMessage()
    message["From"] = settings.smtp_sender
    message["To"] = recipient
    message["Subject"] = SUBJECTS[email.type]
    message["Date"] = now
    # A stable id lets the mailbox drop the duplicate that a crash after sending would cause.
    message["Message-ID"] = f"<{email.id}@{message['From'].addresses[0].domain}>"
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(_render_body(settings, email))
    return message


def _render_body(settings: Settings, email: OutboxEmail) -> str:
    if email.encrypted_code is None:
        return HOLD_READY_BODY.format(expires_at=email.expires_at)
    code = create_code_cipher(settings).decrypt(email.encrypted_code).decode()
    return PASSWORD_RESET_BODY.format(code=code)
