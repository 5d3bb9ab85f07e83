"""Stores the rows that a device sends. The caller holds the user's row lock."""

from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import datetime
from typing import TypeVar

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from civic_shelf.models import Annotation, Bookmark, Loan, ReadingState, Title, User
from civic_shelf.points.service import award_finish_points
from civic_shelf.sync import schemas
from civic_shelf.sync.batch import RowBatch, RowT
from civic_shelf.sync.merge import PushedMark, StoredRow, merge_mark, merge_reading_state

FINISH_PROGRESS = 0.95

SELECT_KNOWN_TITLE_IDS = select(Title.id).where(
    Title.id.in_(bindparam("title_ids", expanding=True))
)
SELECT_READING_STATES = select(ReadingState).where(
    ReadingState.user_id == bindparam("user_id"),
    ReadingState.title_id.in_(bindparam("title_ids", expanding=True)),
)

StoredMarkT = TypeVar("StoredMarkT", Bookmark, Annotation)
PushedMarkT = TypeVar("PushedMarkT", bound=PushedMark)


@dataclass(frozen=True)
class PushResult:
    # The stored version of every accepted row, so a device whose row lost receives the winner.
    stored_rows: list[StoredRow] = field(default_factory=list)
    rejected_rows: list[schemas.RejectedRow] = field(default_factory=list)
    points_awarded: int = 0


def push_rows(
    session: Session, user: User, request: schemas.SyncRequest, now: datetime
) -> PushResult:
    states = RowBatch("readingStates", schemas.ReadingState, request.reading_states)
    bookmarks = RowBatch("bookmarks", schemas.Bookmark, request.bookmarks)
    annotations = RowBatch("annotations", schemas.Annotation, request.annotations)

    stored_states = _store_reading_states(session, user, states, now)
    stored_bookmarks = _store_marks(session, user, Bookmark, bookmarks, now)
    stored_annotations = _store_marks(session, user, Annotation, annotations, now)
    return PushResult(
        stored_rows=[*stored_states, *stored_bookmarks, *stored_annotations],
        rejected_rows=states.rejected_rows + bookmarks.rejected_rows + annotations.rejected_rows,
        points_awarded=_award_finished_titles(session, user, stored_states, now),
    )


def _store_reading_states(
    session: Session, user: User, batch: RowBatch[schemas.ReadingState], now: datetime
) -> Collection[ReadingState]:
    if not batch.accepted_rows:
        return []
    _reject_unknown_titles(session, batch)
    parameters = {"user_id": user.id, "title_ids": [row.title_id for row in batch.accepted_rows]}
    states = {state.title_id: state for state in session.scalars(SELECT_READING_STATES, parameters)}

    for row in batch.accepted_rows:
        state = states.get(row.title_id) or ReadingState(
            user_id=user.id, title_id=row.title_id, max_progress=0
        )
        if merge_reading_state(state, row, now):
            _save_with_next_revision(session, user, state)
            states[row.title_id] = state
    return states.values()


def _store_marks(
    session: Session,
    user: User,
    model: type[StoredMarkT],
    batch: RowBatch[PushedMarkT],
    now: datetime,
) -> Collection[StoredMarkT]:
    if not batch.accepted_rows:
        return []
    _reject_unknown_titles(session, batch)
    statement = select(model).where(model.id.in_([row.id for row in batch.accepted_rows]))
    existing_marks = session.scalars(statement).all()
    foreign_ids = {mark.id for mark in existing_marks if mark.user_id != user.id}
    batch.reject_not_found(lambda row: row.id in foreign_ids, "id is not a row of this user")
    marks = {mark.id: mark for mark in existing_marks if mark.user_id == user.id}

    for row in batch.accepted_rows:
        mark = marks.get(row.id) or model(user_id=user.id)
        if merge_mark(mark, row, now):
            _save_with_next_revision(session, user, mark)
            marks[row.id] = mark
    return marks.values()


def _reject_unknown_titles(session: Session, batch: RowBatch[RowT]) -> None:
    title_ids = [row.title_id for row in batch.accepted_rows]
    known_ids = set(session.scalars(SELECT_KNOWN_TITLE_IDS, {"title_ids": title_ids}))
    batch.reject_not_found(lambda row: row.title_id not in known_ids, "titleId does not exist")


def _save_with_next_revision(session: Session, user: User, row: StoredRow) -> None:
    user.sync_revision += 1
    row.revision = user.sync_revision
    session.add(row)


def _award_finished_titles(
    session: Session, user: User, states: Collection[ReadingState], now: datetime
) -> int:
    finished_ids = [state.title_id for state in states if state.max_progress >= FINISH_PROGRESS]
    if not finished_ids:
        return 0
    borrowed_ids = select(Loan.title_id).where(
        Loan.user_id == user.id, Loan.title_id.in_(finished_ids)
    )
    titles = session.scalars(select(Title).where(Title.id.in_(borrowed_ids))).all()
    return sum(award_finish_points(session, user, title, now) for title in titles)
