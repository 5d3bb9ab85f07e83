"""Delivers new notification rows to the sockets of this process.

Every process polls the table once per interval, however many sockets it has, so a notification
reaches its user whichever process created it.
"""

from asyncio import Queue
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import bindparam, null, select

from civic_shelf.auth.dependencies import AuthenticatedUser
from civic_shelf.database import AnyRow, Database
from civic_shelf.models import (
    AuthSession,
    Notification,
    NotificationSequence,
    NotificationType,
    User,
)
from civic_shelf.notifications import schemas

BATCH_SIZE = 500
# Every app refetches after a push. After a broadcast, doing so at once would stall borrowers.
REFETCH_SPACING_MS = 50

SELECT_NEW_NOTIFICATIONS = (
    select(Notification.__table__, null().label("read_at"))
    .where(Notification.sequence_number > bindparam("last_number"))
    .order_by(Notification.sequence_number)
    .limit(BATCH_SIZE)
)
SELECT_PUSH_SETTINGS = (
    select(AuthSession.id, User.push_queue, User.push_due, User.push_events)
    .join(User)
    .where(AuthSession.id.in_(bindparam("session_ids", expanding=True)))
)


@dataclass(eq=False)
class Subscriber:
    session_id: UUID
    # JSON texts to send. None means that the session is revoked.
    messages: Queue[str | None] = field(default_factory=Queue)


class NotificationHub:
    def __init__(self, database: Database) -> None:
        self._database = database
        self._subscribers_by_user: dict[UUID, set[Subscriber]] = {}
        self._last_number = 0

    async def skip_existing_notifications(self) -> None:
        """Start from the newest row. A client reads earlier ones from GET /notifications."""
        (row,) = await self._database.fetch_rows(select(NotificationSequence.last_number), {})
        self._last_number = row.last_number

    @contextmanager
    def subscribe_user(self, user: AuthenticatedUser) -> Iterator[Subscriber]:
        subscriber = Subscriber(user.session_id)
        user_subscribers = self._subscribers_by_user.setdefault(user.id, set())
        user_subscribers.add(subscriber)
        try:
            yield subscriber
        finally:
            user_subscribers.remove(subscriber)
            if not user_subscribers:
                del self._subscribers_by_user[user.id]

    async def deliver_new_notifications(self) -> None:
        while rows := await self._database.fetch_rows(
            SELECT_NEW_NOTIFICATIONS, {"last_number": self._last_number}
        ):
            for row in rows:
                await self._deliver_notification(row)
                self._last_number = row.sequence_number

    async def disconnect_revoked_sessions(self) -> None:
        subscribers = self._list_subscribers(user_id=None)
        settings_by_session = await self._fetch_push_settings(subscribers)
        for subscriber in subscribers:
            if subscriber.session_id not in settings_by_session:
                subscriber.messages.put_nowait(None)

    async def _deliver_notification(self, row: AnyRow) -> None:
        subscribers = self._list_subscribers(row.user_id)
        settings_by_session = await self._fetch_push_settings(subscribers)
        notification = schemas.PushedNotification.model_validate(row)
        for index, subscriber in enumerate(subscribers):
            push_settings = settings_by_session.get(subscriber.session_id)
            if push_settings is None:
                subscriber.messages.put_nowait(None)
            elif _is_push_enabled(push_settings, row.type):
                notification.refetch_delay_ms = index * REFETCH_SPACING_MS
                subscriber.messages.put_nowait(notification.model_dump_json(by_alias=True))

    def _list_subscribers(self, user_id: UUID | None) -> list[Subscriber]:
        """List one user's subscribers, or all of them when `user_id` is None."""
        if user_id is not None:
            return list(self._subscribers_by_user.get(user_id, ()))
        return [subscriber for group in self._subscribers_by_user.values() for subscriber in group]

    async def _fetch_push_settings(self, subscribers: Sequence[Subscriber]) -> dict[UUID, AnyRow]:
        """Map each session that still exists to its user's toggles."""
        session_ids = [subscriber.session_id for subscriber in subscribers]
        rows: list[AnyRow] = []
        for start in range(0, len(session_ids), BATCH_SIZE):
            parameters = {"session_ids": session_ids[start : start + BATCH_SIZE]}
            rows += await self._database.fetch_rows(SELECT_PUSH_SETTINGS, parameters)
        return {row.id: row for row in rows}


def _is_push_enabled(push_settings: AnyRow, notification_type: NotificationType) -> bool:
    match notification_type:
        case (
            NotificationType.QUEUE | NotificationType.HOLD_LAPSED | NotificationType.HOLD_CANCELLED
        ):
            return bool(push_settings.push_queue)
        case NotificationType.DUE:
            return bool(push_settings.push_due)
        case NotificationType.EVENT:
            return bool(push_settings.push_events)
        case NotificationType.REDEMPTION:
            return True
