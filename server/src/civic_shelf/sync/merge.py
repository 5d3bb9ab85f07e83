"""Conflict rules: the latest timestamp wins, and on a tie the stored row stays.

Each function applies a pushed row to the stored row and returns whether that changed it.
"""

from datetime import datetime

from civic_shelf import models
from civic_shelf.sync import schemas
from civic_shelf.sync.schemas import POSITION_FIELDS, SETTINGS_FIELDS

StoredMark = models.Bookmark | models.Annotation
StoredRow = models.ReadingState | StoredMark
PushedMark = schemas.Bookmark | schemas.Annotation
PushedRow = schemas.ReadingState | PushedMark


def merge_reading_state(
    stored: models.ReadingState, pushed: schemas.ReadingState, now: datetime
) -> bool:
    has_new_position = _merge_fields(stored, pushed, POSITION_FIELDS, "updated_at", now)
    has_new_settings = _merge_fields(stored, pushed, SETTINGS_FIELDS, "settings_updated_at", now)

    max_progress = max(stored.max_progress, pushed.max_progress or 0, pushed.progress or 0)
    has_new_max_progress = max_progress > stored.max_progress
    stored.max_progress = max_progress
    return has_new_position or has_new_settings or has_new_max_progress


def merge_mark(stored: StoredMark, pushed: PushedMark, now: datetime) -> bool:
    """Merge a bookmark or an annotation as a whole."""
    return _merge_fields(stored, pushed, set(type(pushed).model_fields), "updated_at", now)


def _merge_fields(
    stored: StoredRow, pushed: PushedRow, names: set[str], timestamp_name: str, now: datetime
) -> bool:
    pushed_timestamp: datetime | None = getattr(pushed, timestamp_name)
    stored_timestamp: datetime | None = getattr(stored, timestamp_name)
    if pushed_timestamp is None:
        return False

    # Without the clamp, a device with a fast clock would override every later edit.
    timestamp = min(pushed_timestamp, now)
    if stored_timestamp is not None and timestamp <= stored_timestamp:
        return False

    for name in names:
        setattr(stored, name, getattr(pushed, name))
    setattr(stored, timestamp_name, timestamp)
    return True
