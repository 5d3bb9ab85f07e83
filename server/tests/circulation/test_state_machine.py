"""Runs random sequences of lending operations and checks the queue's guarantees after each."""

import math
from contextlib import suppress
from dataclasses import dataclass
from itertools import count
from uuid import UUID

import hypothesis
from hypothesis import strategies
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)
from sqlalchemy import bindparam, select

from civic_shelf.accounts.service import create_user, delete_account
from civic_shelf.circulation import queries, service
from civic_shelf.circulation.hold_queue import recalculate_hold_queue
from civic_shelf.circulation.jobs import SELECT_OVERDUE_TITLE_IDS
from civic_shelf.errors import ConflictError
from civic_shelf.models import Hold, Loan, Title, User
from tests.support.clock import FakeClock

SEED = 20270108
USER_COUNT = 6
# A three-day loan is renewable at once, so renewals often meet a queue.
LOAN_DAYS_PER_TITLE = [3, 5]

SELECT_LOANS = select(Loan.id, Loan.due_at).filter_by(
    title_id=bindparam("title_id"), state="active"
)
SELECT_HOLDS = (
    select(Hold.id, Hold.state, Hold.expires_at)
    .filter_by(title_id=bindparam("title_id"))
    .order_by(Hold.id)
)

user_indexes = strategies.integers(0, USER_COUNT - 1)
title_indexes = strategies.integers(0, len(LOAN_DAYS_PER_TITLE) - 1)
row_indexes = strategies.integers(0, USER_COUNT - 1)


@dataclass(frozen=True)
class TitleSnapshot:
    """A title's live rows, worked out from the stored ones without the service's queries."""

    capacity: float
    loan_ids: list
    ready_hold_ids: list
    waiting_hold_ids: list

    @property
    def allocated_count(self):
        return len(self.loan_ids) + len(self.ready_hold_ids)

    @property
    def free_count(self):
        return max(self.capacity - self.allocated_count, 0)

    @property
    def open_hold_ids(self):
        return {*self.ready_hold_ids, *self.waiting_hold_ids}


class CirculationMachine(RuleBasedStateMachine):
    """Each example runs in a savepoint that is rolled back at its end."""

    def __init__(self, session):
        super().__init__()
        self.session = session
        self.savepoint = session.begin_nested()
        self.clock = FakeClock()
        self.sequence = count(1)
        self.titles = session.scalars(select(Title).order_by(Title.title)).all()
        self.users = [self.create_reader() for _ in range(USER_COUNT)]

    def teardown(self):
        self.savepoint.rollback()
        self.session.expunge_all()

    @initialize()
    def start_with_a_queue(self):
        self.borrow_title(user_index=0, title_index=0)
        for user_index in (1, 2, 3):
            self.join_queue(user_index, title_index=0)

    @rule(user_index=user_indexes, title_index=title_indexes)
    def borrow_title(self, user_index, title_index):
        title = self.titles[title_index]
        self.run_operation(service.create_loan, self.users[user_index], title, self.create_id())

    @rule(user_index=user_indexes, title_index=title_indexes)
    def join_queue(self, user_index, title_index):
        title = self.titles[title_index]
        self.run_operation(service.create_hold, self.users[user_index], title, self.create_id())

    @rule(row_index=row_indexes)
    def borrow_ready_hold(self, row_index):
        if hold := self.pick_row(Hold, ["ready"], row_index):
            title = self.session.get(Title, hold.title_id)
            self.run_operation(service.create_loan, self.get_owner(hold), title, self.create_id())

    @rule(row_index=row_indexes)
    def return_loan(self, row_index):
        if loan := self.pick_row(Loan, ["active"], row_index):
            self.run_operation(service.return_loan, self.get_owner(loan), loan.id)

    @rule(row_index=row_indexes)
    def cancel_hold(self, row_index):
        if hold := self.pick_row(Hold, ["waiting", "ready"], row_index):
            self.run_operation(service.cancel_hold, self.get_owner(hold), hold.id)

    @rule(row_index=row_indexes)
    def renew_loan(self, row_index):
        if loan := self.pick_row(Loan, ["active"], row_index):
            due_at = loan.due_at
            before = self.take_snapshot(self.session.get(Title, loan.title_id))
            self.run_operation(service.renew_loan, self.get_owner(loan), loan.id, due_at)
            if loan.due_at != due_at:
                assert loan.id in before.loan_ids
                assert len(before.waiting_hold_ids) <= before.free_count
                assert loan.renewal_count <= 2

    @rule(
        title_index=title_indexes,
        copies_total=strategies.integers(1, 3),
        unlimited_copies=strategies.sampled_from([False, False, False, True]),
    )
    def edit_copies(self, title_index, copies_total, unlimited_copies):
        title = self.titles[title_index]
        title.copies_total, title.unlimited_copies = copies_total, unlimited_copies
        self.run_operation(recalculate_hold_queue, title)

    @rule(user_index=user_indexes)
    def replace_account(self, user_index):
        self.run_operation(delete_account, self.users[user_index].id)
        self.users[user_index] = self.create_reader()

    @rule(hours=strategies.sampled_from([1, 24, 47, 48, 96]))
    def advance_clock(self, hours):
        self.clock.advance(hours=hours)

    @rule()
    def run_scheduler(self):
        for title_id in self.list_overdue_title_ids():
            self.run_operation(recalculate_hold_queue, self.session.get(Title, title_id))
        assert not self.list_overdue_title_ids()

    @invariant()
    def check_no_copy_is_idle_while_someone_waits(self):
        # A copy that only the passing of time freed must be on the scheduler's list.
        overdue_title_ids = self.list_overdue_title_ids()
        for title in self.titles:
            snapshot = self.take_snapshot(title)
            if snapshot.waiting_hold_ids and title.id not in overdue_title_ids:
                assert snapshot.free_count == 0

    @invariant()
    def check_reported_availability_equals_the_recalculated_one(self):
        for title in self.titles:
            available_count = queries.count_available_copies(self.session, title, self.clock.now)
            queue_length = queries.get_queue_length(self.session, title, self.clock.now)

            savepoint = self.session.begin_nested()
            recalculate_hold_queue(self.session, title, self.clock.now)
            expected = self.take_snapshot(title)
            savepoint.rollback()

            assert available_count == min(expected.free_count, title.copies_total)
            assert queue_length == len(expected.waiting_hold_ids)

    def run_operation(self, operation, *arguments):
        """Run a service function as a request would, then check what it changed."""
        snapshots = [self.take_snapshot(title) for title in self.titles]
        with suppress(ConflictError), self.session.begin_nested():
            operation(self.session, *arguments, self.clock.now)
        for title, before in zip(self.titles, snapshots, strict=True):
            check_transition(before, self.take_snapshot(title))

    def take_snapshot(self, title):
        loans = self.session.execute(SELECT_LOANS, {"title_id": title.id}).all()
        holds = self.session.execute(SELECT_HOLDS, {"title_id": title.id}).all()
        now = self.clock.now
        return TitleSnapshot(
            capacity=math.inf if title.unlimited_copies else title.copies_total,
            loan_ids=[loan.id for loan in loans if loan.due_at > now],
            ready_hold_ids=[
                hold.id for hold in holds if hold.state == "ready" and hold.expires_at > now
            ],
            waiting_hold_ids=[hold.id for hold in holds if hold.state == "waiting"],
        )

    def pick_row(self, model, states, row_index):
        statement = select(model).where(model.state.in_(states)).order_by(model.id)
        rows = self.session.scalars(statement).all()
        return rows[row_index % len(rows)] if rows else None

    def list_overdue_title_ids(self):
        return self.session.scalars(SELECT_OVERDUE_TITLE_IDS, {"now": self.clock.now}).all()

    def get_owner(self, row):
        return self.session.get(User, row.user_id)

    def create_id(self):
        """Return ascending ids, so that sorting by id gives the order of the requests."""
        return UUID(int=next(self.sequence))

    def create_reader(self):
        email = f"reader{next(self.sequence)}@example.org"
        return create_user(
            self.session, email=email, password_hash="", display_name="Reader", now=self.clock.now
        )


def check_transition(before, after):
    new_loan_ids = set(after.loan_ids) - set(before.loan_ids)
    promoted_ids = set(after.ready_hold_ids) - set(before.ready_hold_ids)
    ended_ready_ids = set(before.ready_hold_ids) - set(after.ready_hold_ids)

    # Borrowing a ready hold uses the copy that it reserved. Anything else needs a free copy.
    if promoted_ids or (new_loan_ids and not ended_ready_ids):
        assert after.allocated_count <= after.capacity

    # Nobody who still waits was overtaken, by a later hold or by a reader without one.
    if after.waiting_hold_ids:
        assert all(hold_id < after.waiting_hold_ids[0] for hold_id in promoted_ids)
        if new_loan_ids:
            (fulfilled_id,) = before.open_hold_ids - after.open_hold_ids
            assert fulfilled_id < after.waiting_hold_ids[0]


def test_lending_keeps_its_guarantees_under_any_sequence_of_operations(database, factory):
    for loan_days in LOAN_DAYS_PER_TITLE:
        factory.create_title(loan_days=loan_days)
    settings = hypothesis.settings(
        max_examples=25,
        stateful_step_count=40,
        deadline=None,
        database=None,
        suppress_health_check=[hypothesis.HealthCheck.too_slow],
    )

    with database.begin_write() as session:
        create_machine = hypothesis.seed(SEED)(lambda: CirculationMachine(session))
        run_state_machine_as_test(create_machine, settings=settings)
