"""Starts, rotates and revokes sessions."""

from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from civic_shelf.auth.errors import InvalidCredentialsError
from civic_shelf.auth.tokens import TOKEN_LIFETIMES, Audience, TokenClaims
from civic_shelf.errors import InvalidTokenError
from civic_shelf.locks import lock_row
from civic_shelf.models import AuthSession, User
from civic_shelf.rate_limits import RateLimit, clear_attempts

SIGN_IN_LIMIT = RateLimit("sign_in", max_attempts=10, window=timedelta(minutes=15))
SESSION_LIFETIME = TOKEN_LIFETIMES[Audience.REFRESH]


def start_session(session: Session, user: User, now: datetime) -> AuthSession:
    """Start a session for a user whose password was checked before this transaction began."""
    verified_hash = user.password_hash
    locked_user = lock_row(session, User, user.id)
    if locked_user is None or locked_user.password_hash != verified_hash:
        raise InvalidCredentialsError

    auth_session = AuthSession(user_id=user.id, expires_at=now + SESSION_LIFETIME)
    session.add(auth_session)
    session.flush()
    return auth_session


def rotate_session(session: Session, claims: TokenClaims, now: datetime) -> AuthSession:
    """Record the use of a refresh token, which invalidates its predecessors but not itself."""
    auth_session = lock_row(session, AuthSession, claims.session_id)
    if auth_session is None:
        raise InvalidTokenError(f"session_id={claims.session_id} is revoked")
    if claims.generation < auth_session.refresh_generation:
        raise InvalidTokenError(
            f"generation={claims.generation} is superseded by {auth_session.refresh_generation}"
        )
    auth_session.refresh_generation = claims.generation
    auth_session.expires_at = now + SESSION_LIFETIME
    return auth_session


def revoke_session(session: Session, claims: TokenClaims) -> None:
    session.execute(delete(AuthSession).where(AuthSession.id == claims.session_id))


def replace_password(session: Session, user: User, password_hash: str) -> None:
    """Set the password and sign out every device. The caller holds the user row lock."""
    user.password_hash = password_hash
    session.execute(delete(AuthSession).where(AuthSession.user_id == user.id))
    clear_attempts(session, SIGN_IN_LIMIT, user.email)
