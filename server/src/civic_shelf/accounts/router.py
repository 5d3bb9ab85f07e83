from fastapi import APIRouter

from civic_shelf.accounts import schemas, service
from civic_shelf.accounts.errors import LastLibrarianError
from civic_shelf.auth.credentials import verify_credentials
from civic_shelf.auth.dependencies import CurrentUser
from civic_shelf.auth.errors import InvalidCredentialsError
from civic_shelf.auth.throttle import THROTTLE
from civic_shelf.context import Context
from civic_shelf.errors import InvalidTokenError, RateLimitedError, describe_errors
from civic_shelf.locks import lock_user

router = APIRouter(prefix="/account", tags=["account"])


@router.get("")
def get_account(user: CurrentUser, context: Context) -> schemas.User:
    with context.database.begin_read() as session:
        return schemas.User.model_validate(service.get_user(session, user.id))


@router.patch("")
def update_account(
    body: schemas.AccountUpdate, user: CurrentUser, context: Context
) -> schemas.User:
    with context.database.begin_write() as session:
        account = lock_user(session, user.id)
        service.update_account(account, body)
        return schemas.User.model_validate(account)


@router.delete(
    "",
    status_code=204,
    dependencies=[THROTTLE],
    responses=describe_errors(
        InvalidTokenError, InvalidCredentialsError, LastLibrarianError, RateLimitedError
    ),
)
def delete_account(body: schemas.AccountDeletion, user: CurrentUser, context: Context) -> None:
    """Return the user's loans, cancel their holds and erase their data."""
    with context.database.begin_read() as session:
        email = service.get_user(session, user.id).email
    verify_credentials(context, email, body.password)
    with context.database.begin_write() as session:
        service.delete_account(session, user.id, context.get_now())
