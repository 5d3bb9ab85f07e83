from datetime import timedelta

from civic_shelf.models import Event


def create_event(factory, now, starts_in_days=7, **fields):
    """Insert a published event that lasts two hours."""
    starts_at = now + timedelta(days=starts_in_days)
    defaults = {
        "title": "A century of the ballot box",
        "starts_at": starts_at,
        "ends_at": starts_at + timedelta(hours=2),
        "published_at": now,
    }
    return factory.insert_row(Event(**defaults | fields))
