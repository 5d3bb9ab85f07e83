"""Signs and verifies access and refresh tokens."""

from datetime import datetime, timedelta
from enum import StrEnum
from functools import lru_cache
from uuid import UUID

from jose import JOSEError, jwt
from pydantic import BaseModel, ConfigDict, Field

from civic_shelf.errors import InvalidTokenError
from civic_shelf.models import AuthSession
from civic_shelf.settings import Settings

ALGORITHM = "HS256"
VERIFIED_TOKEN_CACHE_SIZE = 8192


class Audience(StrEnum):
    ACCESS = "civic-shelf:access"
    REFRESH = "civic-shelf:refresh"


TOKEN_LIFETIMES = {Audience.ACCESS: timedelta(minutes=15), Audience.REFRESH: timedelta(days=60)}


class TokenClaims(BaseModel):
    model_config = ConfigDict(frozen=True)

    session_id: UUID = Field(alias="sid")
    generation: int = Field(alias="gen")
    expires_at: datetime = Field(alias="exp")


def create_token(
    settings: Settings, audience: Audience, auth_session: AuthSession, now: datetime
) -> str:
    claims = {
        "aud": audience,
        "exp": now + TOKEN_LIFETIMES[audience],
        "gen": auth_session.refresh_generation + 1,
        "iat": now,
        "sid": str(auth_session.id),
        "sub": str(auth_session.user_id),
    }
    return jwt.encode(claims, settings.secret_key.get_secret_value(), ALGORITHM)


def verify_token(settings: Settings, audience: Audience, token: str, now: datetime) -> TokenClaims:
    """Check the signature, audience and expiry. The caller checks that the session exists."""
    claims = _decode_token(settings.secret_key.get_secret_value(), audience, token)
    if claims.expires_at <= now:
        raise InvalidTokenError(f"token expired at {claims.expires_at.isoformat()}")
    return claims


@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def _decode_token(secret_key: str, audience: Audience, token: str) -> TokenClaims:
    # python-jose compares exp with the system time, so TokenClaims requires it and
    # verify_token compares it with the application's clock.
    options = {"require_aud": True, "verify_exp": False}
    try:
        payload = jwt.decode(token, secret_key, [ALGORITHM], options, audience)
        return TokenClaims.model_validate(payload)
    except (JOSEError, ValueError, RecursionError) as error:
        raise InvalidTokenError(f"token is not valid for audience={audience}") from error
