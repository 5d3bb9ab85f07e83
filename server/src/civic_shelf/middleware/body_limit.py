"""Limits request bodies.

Starlette's RequestBodyLimitMiddleware answers in plain text and replaces a 401 with its 413,
so it does not fit an API whose errors are JSON and whose uploads are authorised first.
"""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.requests import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from civic_shelf.errors import BodyTooLargeError

MAX_JSON_BODY_BYTES = 2 * 1024 * 1024
IS_LIMIT_DISABLED = "civic_shelf.is_body_limit_disabled"


def disable_body_limit(request: Request) -> None:
    """Let an authorised upload route read the body. The route then enforces its own limit."""
    request.scope[IS_LIMIT_DISABLED] = True


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_byte_count = 0

        async def receive_with_limit() -> Message:
            nonlocal received_byte_count
            if scope.get(IS_LIMIT_DISABLED):
                return await receive()
            _check_body_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            _check_body_size(received_byte_count)
            return message

        await self.app(scope, receive_with_limit if scope["type"] == "http" else receive, send)


def _check_body_size(byte_count: int) -> None:
    if byte_count > MAX_JSON_BODY_BYTES:
        # While FastAPI reads a body, it reports any other exception type as a parse error.
        detail = f"body_bytes={byte_count}, limit={MAX_JSON_BODY_BYTES}"
        raise HTTPException(BodyTooLargeError.status_code, detail)
