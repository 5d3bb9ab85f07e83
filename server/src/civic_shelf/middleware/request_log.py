"""Logs writes, failures and slow reads by their route template, and answers unexpected errors."""

import logging
from time import perf_counter

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from civic_shelf.error_handlers import convert_unexpected_error, create_error_response

SLOW_REQUEST_MS = 500
SUCCESSFUL_READ_STATUSES = (200, 206)

logger = logging.getLogger("civic_shelf.request")


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = perf_counter()
        status_code: int | None = None

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        except Exception as error:
            if status_code is not None:
                raise
            api_error = convert_unexpected_error(error)
            logger.exception("%s failed with %s", _describe_route(scope), api_error.code)
            await create_error_response(api_error)(scope, receive, send_and_record_status)

        duration_ms = (perf_counter() - start_time) * 1000
        is_successful_read = scope["method"] == "GET" and status_code in SUCCESSFUL_READ_STATUSES
        if not is_successful_read or duration_ms >= SLOW_REQUEST_MS:
            logger.info("%s %s %.0f ms", _describe_route(scope), status_code, duration_ms)


def _describe_route(scope: Scope) -> str:
    # The real path and query would name a title or a search term.
    route = scope.get("route")
    return f"{scope['method']} {route.path if route else '(no route)'}"
