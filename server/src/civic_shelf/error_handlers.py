"""Turns every failure into a `{code, message}` response."""

from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from civic_shelf.database import is_storage_full_error
from civic_shelf.errors import (
    ApiError,
    BodyTooLargeError,
    DatabaseUnavailableError,
    InternalError,
    InvalidFieldsError,
    StorageFullError,
)


def create_error_response(error: ApiError) -> JSONResponse:
    body: dict[str, object] = {"code": error.code, "message": str(error)}
    if error.status_code == HTTPStatus.UNPROCESSABLE_ENTITY:
        body["fields"] = error.fields or {}
    return JSONResponse(body, error.status_code, error.headers)


def convert_unexpected_error(error: Exception) -> ApiError:
    if is_storage_full_error(error):
        return StorageFullError("the server has no disk space left; nothing was saved")
    if isinstance(error, database_errors.OperationalError | database_errors.TimeoutError):
        return DatabaseUnavailableError("the database did not complete the request")
    return InternalError(f"unhandled {type(error).__name__}")


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        fields = {_get_field_name(detail["loc"]): detail["msg"] for detail in error.errors()}
        return create_error_response(InvalidFieldsError(fields))

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(_request: Request, _error: ClientDisconnect) -> JSONResponse:
        return create_error_response(InvalidFieldsError({"body": "the client disconnected"}))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == HTTPStatus.BAD_REQUEST:
            return create_error_response(InvalidFieldsError({"body": error.detail}))
        if error.status_code == BodyTooLargeError.status_code:
            return create_error_response(BodyTooLargeError(error.detail))
        body = {"code": HTTPStatus(error.status_code).name.lower(), "message": error.detail}
        return JSONResponse(body, error.status_code, error.headers)


def _get_field_name(location: tuple[str | int, ...]) -> str:
    """Turn ("body", "pushEnabled", "due") into "pushEnabled.due", and ("body", 12) into "body"."""
    source, *path = location
    if not path or isinstance(path[0], int):
        return str(source)
    return ".".join(map(str, path))
