"""Authenticates a request by its bearer token."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select

from civic_shelf.auth.tokens import Audience, verify_token
from civic_shelf.context import AppContext, Context
from civic_shelf.errors import ForbiddenError, InvalidTokenError
from civic_shelf.models import AuthSession, Role, User

SELECT_SESSION_USER = (
    select(User.id, User.role).join(AuthSession).where(AuthSession.id == bindparam("session_id"))
)

bearer_scheme = HTTPBearer(auto_error=False)


@dataclass(frozen=True)
class AuthenticatedUser:
    id: UUID
    role: Role
    session_id: UUID


async def authenticate_token(context: AppContext, access_token: str) -> AuthenticatedUser:
    claims = verify_token(context.settings, Audience.ACCESS, access_token, context.get_now())
    # The lookup on every request is what makes revocation and promotion immediate.
    rows = await context.database.fetch_rows(SELECT_SESSION_USER, {"session_id": claims.session_id})
    if not rows:
        raise InvalidTokenError(f"session_id={claims.session_id} is revoked")
    user_id, role = rows[0]
    return AuthenticatedUser(user_id, role, claims.session_id)


async def require_user(
    context: Context,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> AuthenticatedUser:
    if credentials is None:
        raise InvalidTokenError("the Authorization header has no bearer token")
    return await authenticate_token(context, credentials.credentials)


CurrentUser = Annotated[AuthenticatedUser, Depends(require_user)]


async def require_librarian(user: CurrentUser) -> None:
    if user.role != Role.LIBRARIAN:
        raise ForbiddenError(f"role={user.role}, required={Role.LIBRARIAN}")
