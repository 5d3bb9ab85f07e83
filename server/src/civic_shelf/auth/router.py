from contextlib import suppress

from fastapi import APIRouter, Response

from civic_shelf.accounts.errors import DuplicateEmailError
from civic_shelf.accounts.service import create_user, get_user
from civic_shelf.auth import password_reset, schemas, service
from civic_shelf.auth.credentials import verify_credentials
from civic_shelf.auth.errors import InvalidCredentialsError, InvalidResetCodeError
from civic_shelf.auth.passwords import hash_password
from civic_shelf.auth.throttle import THROTTLE
from civic_shelf.auth.tokens import Audience, TokenClaims, create_token, verify_token
from civic_shelf.context import AppContext, Context
from civic_shelf.errors import InvalidTokenError, RateLimitedError, describe_errors
from civic_shelf.models import AuthSession, EducationLevel, User

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/signup",
    status_code=201,
    dependencies=[THROTTLE],
    responses=describe_errors(DuplicateEmailError, RateLimitedError),
)
def sign_up(body: schemas.SignupRequest, context: Context) -> schemas.Session:
    """Create a reader's account and sign it in."""
    password_hash = hash_password(body.password, context.settings.bcrypt_rounds)
    with context.database.begin_write() as session:
        now = context.get_now()
        user = create_user(
            session,
            email=body.email,
            password_hash=password_hash,
            display_name=body.display_name,
            education_level=body.education_level or EducationLevel.NONE,
            now=now,
        )
        auth_session = service.start_session(session, user, now)
    return _build_session_response(context, auth_session, user)


@router.post(
    "/login",
    dependencies=[THROTTLE],
    responses=describe_errors(InvalidCredentialsError, RateLimitedError),
)
def sign_in(body: schemas.LoginRequest, context: Context) -> schemas.Session:
    user = verify_credentials(context, body.email, body.password)
    with context.database.begin_write() as session:
        auth_session = service.start_session(session, user, context.get_now())
    return _build_session_response(context, auth_session, user)


@router.post("/refresh", responses=describe_errors(InvalidTokenError))
def refresh_session(body: schemas.RefreshTokenRequest, context: Context) -> schemas.Session:
    """Issue new tokens. A refresh token stays valid until its successor is used."""
    claims = _verify_refresh_token(context, body.refresh_token)
    with context.database.begin_write() as session:
        auth_session = service.rotate_session(session, claims, context.get_now())
        user = get_user(session, auth_session.user_id)
    return _build_session_response(context, auth_session, user)


@router.post("/logout", status_code=204, responses=describe_errors(InvalidTokenError))
def sign_out(body: schemas.RefreshTokenRequest, context: Context) -> None:
    """Revoke the session, with its access and refresh tokens."""
    claims = _verify_refresh_token(context, body.refresh_token)
    with context.database.begin_write() as session:
        service.revoke_session(session, claims)


@router.post(
    "/reset",
    status_code=202,
    response_class=Response,
    dependencies=[THROTTLE],
    responses=describe_errors(RateLimitedError),
)
def request_password_reset(body: schemas.PasswordResetRequest, context: Context) -> None:
    """Email a reset code, at most 3 an hour. The answer never tells whether one was sent."""
    with suppress(RateLimitedError), context.database.begin_write() as session:
        password_reset.issue_reset_code(session, context.settings, body.email, context.get_now())


@router.post(
    "/reset/confirm",
    status_code=204,
    dependencies=[THROTTLE],
    responses=describe_errors(InvalidResetCodeError, RateLimitedError),
)
def confirm_password_reset(body: schemas.PasswordResetConfirmation, context: Context) -> None:
    """Set a new password and sign out every device."""
    with context.database.begin_write() as session:
        reset = password_reset.record_code_attempt(session, body.email, context.get_now())
    password_reset.verify_code(context.settings, reset, body.code)
    password_hash = hash_password(body.password, context.settings.bcrypt_rounds)
    with context.database.begin_write() as session:
        password_reset.complete_reset(session, reset, password_hash)


def _verify_refresh_token(context: AppContext, refresh_token: str) -> TokenClaims:
    return verify_token(context.settings, Audience.REFRESH, refresh_token, context.get_now())


def _build_session_response(
    context: AppContext, auth_session: AuthSession, user: User
) -> schemas.Session:
    now = context.get_now()
    return schemas.Session(
        access_token=create_token(context.settings, Audience.ACCESS, auth_session, now),
        refresh_token=create_token(context.settings, Audience.REFRESH, auth_session, now),
        user=user,
    )
