from uuid import UUID

from fastapi import APIRouter
from sqlalchemy.orm import Session

from civic_shelf.auth.dependencies import CurrentUser
from civic_shelf.circulation import errors, queries, schemas, service
from civic_shelf.circulation.jobs import recalculate_user_queues
from civic_shelf.circulation.responses import build_hold_responses, build_loan_responses
from civic_shelf.context import Context
from civic_shelf.errors import NotFoundError, describe_errors
from civic_shelf.locks import lock_title, lock_user
from civic_shelf.pagination import Pagination

loan_router = APIRouter(prefix="/loans", tags=["loans"])
hold_router = APIRouter(prefix="/holds", tags=["holds"])


@loan_router.get("")
async def list_loans(
    user: CurrentUser,
    page: Pagination,
    context: Context,
    state: queries.LoanStateFilter | None = None,
) -> schemas.LoanPage:
    """List the user's loans, newest first. `ended` means returned or expired."""
    now = context.get_now()

    def read_page(session: Session) -> schemas.LoanPage:
        loans, next_cursor = queries.fetch_loan_page(session, user.id, state, page, now)
        items = build_loan_responses(session, loans, now)
        return schemas.LoanPage(items=items, next_cursor=next_cursor)

    return await context.database.run_read(read_page)


@loan_router.post(
    "",
    status_code=201,
    responses=describe_errors(
        NotFoundError, errors.DuplicateLoanError, errors.LoanLimitError, errors.NoCopiesError
    ),
)
def create_loan(body: schemas.LoanCreate, user: CurrentUser, context: Context) -> schemas.Loan:
    with context.database.begin_write() as session:
        borrower = lock_user(session, user.id)
        title = lock_title(session, body.title_id)
        now = context.get_now()
        loan = service.create_loan(session, borrower, title, body.id, now)
        return build_loan_responses(session, [loan], now)[0]


@loan_router.delete("/{loan_id}", status_code=204, responses=describe_errors(NotFoundError))
def return_loan(loan_id: UUID, user: CurrentUser, context: Context) -> None:
    with context.database.begin_write() as session:
        service.return_loan(session, lock_user(session, user.id), loan_id, context.get_now())


@loan_router.post(
    "/{loan_id}/renew",
    responses=describe_errors(
        NotFoundError,
        errors.LoanEndedError,
        errors.RenewalLimitError,
        errors.RenewalTooEarlyError,
        errors.HoldQueueNotEmptyError,
    ),
)
def renew_loan(
    loan_id: UUID, body: schemas.LoanRenewal, user: CurrentUser, context: Context
) -> schemas.Loan:
    """Extend a loan. If `dueAt` is no longer its due date, answer with the loan unchanged."""
    with context.database.begin_write() as session:
        now = context.get_now()
        loan = service.renew_loan(session, lock_user(session, user.id), loan_id, body.due_at, now)
        return build_loan_responses(session, [loan], now)[0]


@hold_router.get("")
def list_holds(user: CurrentUser, page: Pagination, context: Context) -> schemas.HoldPage:
    """List the user's waiting and ready holds, oldest first."""
    recalculate_user_queues(context, user.id)
    now = context.get_now()
    with context.database.begin_read() as session:
        holds, next_cursor = queries.fetch_hold_page(session, user.id, page, now)
        items = build_hold_responses(session, holds, now)
    return schemas.HoldPage(items=items, next_cursor=next_cursor)


@hold_router.post(
    "",
    status_code=201,
    responses=describe_errors(
        NotFoundError,
        errors.DuplicateLoanError,
        errors.DuplicateHoldError,
        errors.CopyAvailableError,
        errors.HoldLimitError,
    ),
)
def create_hold(body: schemas.HoldCreate, user: CurrentUser, context: Context) -> schemas.Hold:
    # A hold whose turn has come must not count towards the limit of waiting holds.
    recalculate_user_queues(context, user.id)
    with context.database.begin_write() as session:
        reader = lock_user(session, user.id)
        title = lock_title(session, body.title_id)
        now = context.get_now()
        hold = service.create_hold(session, reader, title, body.id, now)
        return build_hold_responses(session, [hold], now)[0]


@hold_router.delete("/{hold_id}", status_code=204, responses=describe_errors(NotFoundError))
def cancel_hold(hold_id: UUID, user: CurrentUser, context: Context) -> None:
    with context.database.begin_write() as session:
        service.cancel_hold(session, lock_user(session, user.id), hold_id, context.get_now())
