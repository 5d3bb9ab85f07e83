"""Past loans, queues and reading.

reader@example.org ends with two loans, so the ready hold, an EPUB and a PDF can all be borrowed.
"""

from collections.abc import Callable, Iterator
from datetime import datetime
from functools import partial
from itertools import cycle
from typing import NamedTuple
from uuid import UUID

from sqlalchemy.orm import Session

from civic_shelf.locks import lock_title, lock_user
from civic_shelf.models import Title, User
from dev.seed import actions
from dev.seed.accounts import MEMBER_NAMES
from dev.seed.timeline import PastAction


class Step(NamedTuple):
    days_ago: float
    account: str
    action: Callable[[Session, User, Title, datetime], None]
    slug: str


# (days ago, account, slug): borrowed then, finished a day later and returned a day after that.
FINISHED_LOANS = [
    (22, "reader", "what-is-democracy"),
    (19, "reader", "teaching-contested-questions"),
    (16, "reader", "voting-without-barriers"),
    (12, "reader", "check-before-you-share"),
    (20, "teacher", "run-a-classroom-election"),
    (11, "teacher", "teaching-contested-questions"),
    (9, "student", "how-votes-are-counted"),
    (18, "librarian", "a-guide-to-election-law"),
    (8, "librarian", "voting-without-barriers"),
]
SCRIPTED_STEPS = [
    # An expired loan.
    Step(26, "reader", actions.borrow_book, "run-a-classroom-election"),
    Step(25, "reader", actions.finish_book, "run-a-classroom-election"),
    # A loan that is due within a day and can be renewed.
    Step(13.05, "reader", actions.borrow_book, "your-first-vote"),
    # The book in progress.
    Step(5, "reader", actions.borrow_book, "the-long-road-to-the-ballot"),
    Step(2, "reader", actions.annotate_epub, "the-long-road-to-the-ballot"),
    Step(1, "reader", actions.read_half_of_epub, "the-long-road-to-the-ballot"),
    # Notes that outlive their loan.
    Step(21.5, "reader", actions.annotate_epub, "what-is-democracy"),
    # A ready hold, with one account waiting behind it.
    Step(7, "teacher", actions.borrow_book, "between-elections"),
    Step(6, "reader", actions.join_queue, "between-elections"),
    Step(4, "student", actions.join_queue, "between-elections"),
    Step(0.3, "teacher", actions.return_book, "between-elections"),
    # A queue in which the reader is second.
    Step(9, "teacher", actions.borrow_book, "know-your-rights"),
    Step(5, "student", actions.borrow_book, "know-your-rights"),
    Step(4, "member1", actions.join_queue, "know-your-rights"),
    Step(3, "reader", actions.join_queue, "know-your-rights"),
    Step(2, "member2", actions.join_queue, "know-your-rights"),
    Step(1, "member3", actions.join_queue, "know-your-rights"),
    # A queue that the reader can join.
    Step(6, "student", actions.borrow_book, "money-and-campaigns"),
    Step(2, "teacher", actions.join_queue, "money-and-campaigns"),
    Step(3, "reader", actions.save_for_later, "money-and-campaigns"),
    Step(2, "reader", actions.save_for_later, "a-guide-to-election-law"),
    Step(3, "librarian", actions.borrow_book, "how-votes-are-counted"),
    Step(2, "librarian", actions.read_half_of_epub, "how-votes-are-counted"),
]
# Today first.
MEMBER_LOANS_PER_DAY = [5, 7, 9, 6, 5, 4, 3, 1, 2, 3, 5, 3, 2, 3]
MEMBER_LOAN_DAYS = 3
MEMBER_SLUGS = [
    "how-votes-are-counted",
    "your-first-vote",
    "a-guide-to-election-law",
    "what-is-democracy",
    "check-before-you-share",
    "voting-without-barriers",
    "the-long-road-to-the-ballot",
]


def list_lending_actions(user_ids: dict[str, UUID], title_ids: dict[str, UUID]) -> list[PastAction]:
    def run_step(step: Step, session: Session, now: datetime) -> None:
        user = lock_user(session, user_ids[step.account])
        step.action(session, user, lock_title(session, title_ids[step.slug]), now)

    steps = [*SCRIPTED_STEPS, *generate_finished_loans(), *generate_member_loans()]
    return [PastAction(step.days_ago, partial(run_step, step)) for step in steps]


def generate_finished_loans() -> Iterator[Step]:
    for days_ago, account, slug in FINISHED_LOANS:
        yield Step(days_ago, account, actions.borrow_book, slug)
        yield Step(days_ago - 1, account, actions.finish_book, slug)
        yield Step(days_ago - 2, account, actions.return_book, slug)


def generate_member_loans() -> Iterator[Step]:
    loans = zip(cycle(MEMBER_NAMES), cycle(MEMBER_SLUGS))
    for days_ago, loan_count in enumerate(MEMBER_LOANS_PER_DAY):
        for _ in range(loan_count):
            account, slug = next(loans)
            yield Step(days_ago, account, actions.borrow_book, slug)
            if days_ago >= MEMBER_LOAN_DAYS:
                yield Step(days_ago - MEMBER_LOAN_DAYS, account, actions.return_book, slug)
