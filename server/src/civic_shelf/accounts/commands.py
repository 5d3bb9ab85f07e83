import sys
from typing import Annotated

import typer
from pydantic import TypeAdapter, ValidationError

from civic_shelf.accounts.schemas import Email, NewPassword
from civic_shelf.accounts.service import create_user, find_user_by_email
from civic_shelf.auth.passwords import hash_password, verify_password
from civic_shelf.auth.service import replace_password
from civic_shelf.clock import get_system_time
from civic_shelf.command_support import exit_with_error, load_settings, open_database
from civic_shelf.database import Database
from civic_shelf.locks import lock_user
from civic_shelf.models import Role, User


def create_librarian(
    email: Annotated[str, typer.Option(help="The librarian's email address.")],
    password_stdin: Annotated[
        bool, typer.Option("--password-stdin", help="Read the password from standard input.")
    ] = False,
) -> None:
    """Create a librarian, or promote an existing account, with the given password."""
    settings = load_settings()
    email = _validate_input("email", TypeAdapter(Email), email)
    with open_database(settings) as database:
        password = _read_password(from_stdin=password_stdin)
        password_hash = hash_password(password, settings.bcrypt_rounds)
        with database.begin_read() as session:
            user = find_user_by_email(session, email)
        if user is None:
            _insert_librarian(database, email, password_hash)
            typer.echo("Created the librarian account.")
        else:
            _promote_user(database, user, password, password_hash)
            typer.echo("Promoted the existing account to librarian.")


def _read_password(*, from_stdin: bool) -> str:
    if from_stdin:
        password = sys.stdin.readline().rstrip("\r\n")
    else:
        password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    return _validate_input("password", TypeAdapter(NewPassword), password)


def _validate_input(name: str, adapter: TypeAdapter[str], value: str) -> str:
    try:
        return adapter.validate_python(value)
    except ValidationError as error:
        exit_with_error(f"{name}: {error.errors()[0]['msg']}")


def _insert_librarian(database: Database, email: str, password_hash: str) -> None:
    with database.begin_write() as session:
        create_user(
            session,
            email=email,
            password_hash=password_hash,
            display_name="Librarian",
            role=Role.LIBRARIAN,
            now=get_system_time(),
        )


def _promote_user(database: Database, user: User, password: str, password_hash: str) -> None:
    # Sign-up does not verify an address, so whoever registered it first must not gain the role.
    is_new_password = not verify_password(password, user.password_hash)
    with database.begin_write() as session:
        locked_user = lock_user(session, user.id)
        locked_user.role = Role.LIBRARIAN
        if is_new_password:
            replace_password(session, locked_user, password_hash)
