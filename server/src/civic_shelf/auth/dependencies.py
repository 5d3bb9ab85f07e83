"""Authenticates a request by its bearer token."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPBearer
from sqlalchemy import bindparam, select

from civic_shelf.auth.tokens import Audience, verify_token
from civic_shelf.context import AppContext, get_context
from civic_shelf.errors import ForbiddenError, InvalidTokenError
from civic_shelf.models import AuthSession, Role, User

SELECT_SESSION_USER = (
    select(User.id, User.role).join(AuthSession).where(AuthSession.id == bindparam("session_id"))
)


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


class BearerAuthentication(HTTPBearer):
    """The security scheme and the session check in one dependency.

    Resolving a sub-dependency costs FastAPI about as much as the session lookup itself.
    """

    async def __call__(self, request: Request) -> AuthenticatedUser:  # type: ignore[override]
        credentials = await super().__call__(request)
        if credentials is None:
            raise InvalidTokenError("the Authorization header has no bearer token")
        return await authenticate_token(await get_context(request), credentials.credentials)


require_user = BearerAuthentication(scheme_name="HTTPBearer", auto_error=False)
CurrentUser = Annotated[AuthenticatedUser, Depends(require_user)]


async def require_librarian(user: CurrentUser) -> None:
    if user.role != Role.LIBRARIAN:
        raise ForbiddenError(f"role={user.role}, required={Role.LIBRARIAN}")
