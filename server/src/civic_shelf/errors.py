"""Named errors. Each feature subclasses ApiError for its own refusals."""

from collections import defaultdict
from typing import Any, ClassVar

from civic_shelf.schemas import ErrorResponse


class ApiError(Exception):
    """A refusal that the API reports as `{code, message}`."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    headers: dict[str, str] | None = None
    fields: dict[str, str] | None = None


class InvalidTokenError(ApiError):
    status_code = 401
    code = "invalid_token"

    def __init__(self, message: str) -> None:
        super().__init__(message)
        self.headers = {"WWW-Authenticate": "Bearer"}


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    """The base of every refusal by a library rule."""

    status_code = 409


class BodyTooLargeError(ApiError):
    status_code = 413
    code = "body_too_large"


class InvalidFieldsError(ApiError):
    status_code = 422
    code = "validation_error"

    def __init__(self, fields: dict[str, str]) -> None:
        super().__init__("; ".join(f"{name}: {message}" for name, message in fields.items()))
        self.fields = fields


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, limit_name: str, retry_after_seconds: int) -> None:
        super().__init__(f"limit={limit_name}, retry_after_seconds={retry_after_seconds}")
        self.headers = {"Retry-After": str(retry_after_seconds)}


class InternalError(ApiError):
    status_code = 500
    code = "internal_error"


class DatabaseUnavailableError(ApiError):
    status_code = 503
    code = "database_unavailable"


class StorageFullError(ApiError):
    status_code = 507
    code = "storage_full"


def describe_errors(*error_classes: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build a route's `responses` argument, which lists its error codes in OpenAPI."""
    codes_by_status = defaultdict(list)
    for error_class in error_classes:
        codes_by_status[error_class.status_code].append(f"`{error_class.code}`")
    return {
        status_code: {"model": ErrorResponse, "description": ", ".join(codes)}
        for status_code, codes in codes_by_status.items()
    }
