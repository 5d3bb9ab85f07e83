"""The protocol of the notification WebSocket."""

import asyncio
from typing import TypeVar

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError

from civic_shelf.auth.dependencies import authenticate_token
from civic_shelf.context import AppContext
from civic_shelf.errors import InvalidTokenError
from civic_shelf.notifications.hub import NotificationHub, Subscriber
from civic_shelf.notifications.schemas import AuthenticationMessage, PingMessage
from civic_shelf.schemas import RequestModel

AUTHENTICATION_TIMEOUT_SECONDS = 15
UNAUTHORIZED_CLOSE_CODE = 4401
PONG_MESSAGE = '{"type":"pong"}'

MessageT = TypeVar("MessageT", bound=RequestModel)


async def serve_socket(websocket: WebSocket, context: AppContext, hub: NotificationHub) -> int:
    """Authenticate, then relay notifications. Return the code to close the socket with."""
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            message = await _receive_message(websocket, AuthenticationMessage)
        user = await authenticate_token(context, message.access_token)
    except (InvalidTokenError, TimeoutError, ValidationError):
        return UNAUTHORIZED_CLOSE_CODE

    with hub.subscribe_user(user) as subscriber:
        tasks = [
            asyncio.create_task(_answer_pings(websocket)),
            asyncio.create_task(_send_messages(websocket, subscriber)),
        ]
        try:
            finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
            return finished_tasks.pop().result()
        finally:
            for task in tasks:
                task.cancel()


async def _answer_pings(websocket: WebSocket) -> int:
    while True:
        try:
            await _receive_message(websocket, PingMessage)
        except ValidationError:
            return status.WS_1003_UNSUPPORTED_DATA
        await websocket.send_text(PONG_MESSAGE)


async def _send_messages(websocket: WebSocket, subscriber: Subscriber) -> int:
    while (message := await subscriber.messages.get()) is not None:
        await websocket.send_text(message)
    return UNAUTHORIZED_CLOSE_CODE


async def _receive_message(websocket: WebSocket, message_class: type[MessageT]) -> MessageT:
    # WebSocket.receive_text raises KeyError on a binary frame.
    frame = await websocket.receive()
    if frame["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(frame["code"])
    return message_class.model_validate_json(frame.get("text") or "")
