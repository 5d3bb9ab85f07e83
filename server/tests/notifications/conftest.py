from uuid import uuid4

import pytest

from civic_shelf.models import NotificationType
from civic_shelf.notifications.service import create_notification


@pytest.fixture
def notify_user(database, clock):
    """Return a function that notifies one user, or everyone when `user` is None."""

    def insert_notification(user, subject, notification_type=NotificationType.REDEMPTION):
        with database.begin_write() as session:
            create_notification(
                session,
                notification_type,
                user_id=user.id if user else None,
                ref_id=uuid4(),
                subject=subject,
                now=clock.now,
            )

    return insert_notification


@pytest.fixture
def announce_event(notify_user):
    return lambda subject: notify_user(None, subject, NotificationType.EVENT)
