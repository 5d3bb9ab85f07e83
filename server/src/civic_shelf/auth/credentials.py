"""Checks a password under the sign-in limit, with no transaction open while it hashes."""

from civic_shelf.accounts.service import find_user_by_email
from civic_shelf.auth.errors import InvalidCredentialsError
from civic_shelf.auth.passwords import hash_password, verify_password
from civic_shelf.auth.service import SIGN_IN_LIMIT
from civic_shelf.context import AppContext
from civic_shelf.models import User
from civic_shelf.rate_limits import clear_attempts, record_attempt


def verify_credentials(context: AppContext, email: str, password: str) -> User:
    # The attempt is counted first, so parallel guesses cannot exceed the limit.
    with context.database.begin_write() as session:
        record_attempt(session, SIGN_IN_LIMIT, email, context.get_now())
        user = find_user_by_email(session, email)

    if user is None:
        # An unknown email must take as long as a wrong password.
        hash_password(password, context.settings.bcrypt_rounds)
        raise InvalidCredentialsError
    if not verify_password(password, user.password_hash):
        raise InvalidCredentialsError

    with context.database.begin_write() as session:
        clear_attempts(session, SIGN_IN_LIMIT, email)
    return user
