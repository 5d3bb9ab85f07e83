"""Background jobs. Every server process runs all of them, so each one is idempotent."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import UTC
from functools import partial

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import delete

from civic_shelf.circulation.jobs import recalculate_overdue_queues, send_due_reminders
from civic_shelf.context import AppContext
from civic_shelf.models import AuthSession, OutboxEmail, PasswordReset, RateLimitCounter
from civic_shelf.notifications.hub import NotificationHub
from civic_shelf.notifications.mailer import send_pending_emails

PUSH_INTERVAL_SECONDS = 0.25
REVOCATION_INTERVAL_SECONDS = 5
# A job may outlast its interval. `_run_job` then skips the second instance, whereas
# max_instances=1 would log a warning for each skip.
JOB_DEFAULTS = {"max_instances": 2, "misfire_grace_time": None}

AsyncJob = Callable[[], Awaitable[None]]


def delete_expired_rows(context: AppContext) -> None:
    for model in (AuthSession, OutboxEmail, PasswordReset, RateLimitCounter):
        with context.database.begin_write() as session:
            session.execute(delete(model).where(model.expires_at <= context.get_now()))


INTERVAL_SECONDS_BY_JOB = {
    recalculate_overdue_queues: 5,
    send_due_reminders: 5,
    send_pending_emails: 1,
    delete_expired_rows: 600,
}


async def run_all_jobs(context: AppContext) -> None:
    """Run each database job once, in a thread."""
    for job in INTERVAL_SECONDS_BY_JOB:
        await asyncio.to_thread(job, context)


@asynccontextmanager
async def run_scheduler(context: AppContext, hub: NotificationHub) -> AsyncIterator[None]:
    """Run the jobs at their intervals; on exit, wait for those in progress."""
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults=JOB_DEFAULTS)
    job_locks: list[asyncio.Lock] = []

    def add_job(name: str, job: AsyncJob, interval_seconds: float) -> None:
        lock = asyncio.Lock()
        job_locks.append(lock)
        scheduler.add_job(_run_job, "interval", (job, lock), name=name, seconds=interval_seconds)

    add_job("push", hub.deliver_new_notifications, PUSH_INTERVAL_SECONDS)
    add_job("revocation", hub.disconnect_revoked_sessions, REVOCATION_INTERVAL_SECONDS)
    for job, interval_seconds in INTERVAL_SECONDS_BY_JOB.items():
        add_job(job.__name__, partial(asyncio.to_thread, job, context), interval_seconds)

    scheduler.start()
    try:
        yield
    finally:
        # APScheduler's asyncio executor cancels running jobs at shutdown instead of waiting.
        scheduler.pause()
        await asyncio.gather(*(lock.acquire() for lock in job_locks))
        scheduler.shutdown()


async def _run_job(job: AsyncJob, lock: asyncio.Lock) -> None:
    if lock.locked():
        return
    async with lock:
        await job()
