import json
from contextlib import ExitStack

import pytest
from websockets.sync.client import connect

from civic_shelf.models import NotificationType
from tests.support.factories import PASSWORD
from tests.support.responses import list_items
from tests.support.servers import TIMEOUT_SECONDS

STREAM_PATH = "/notifications/stream"
PING = {"type": "ping"}
PONG = {"type": "pong"}


@pytest.fixture
def open_socket(client):
    with client, ExitStack() as stack:
        yield lambda: stack.enter_context(client.websocket_connect(STREAM_PATH))


@pytest.fixture
def subscribe_user(open_socket, factory):
    def open_authenticated_socket(user):
        socket = open_socket()
        access_token = factory.create_access_token(factory.create_auth_session(user))
        socket.send_json({"accessToken": access_token})
        socket.send_json(PING)
        assert socket.receive_json() == PONG
        return socket

    return open_authenticated_socket


def test_a_pushed_notification_equals_its_inbox_item(
    subscribe_user, reader, reader_client, notify_user
):
    socket = subscribe_user(reader)

    notify_user(reader, "Tote bag")

    (inbox_item,) = list_items(reader_client, "/notifications")
    assert socket.receive_json() == {**inbox_item, "refetchDelayMs": 0}


def test_every_device_of_the_user_receives_the_push(subscribe_user, reader, notify_user):
    sockets = [subscribe_user(reader), subscribe_user(reader)]

    notify_user(reader, "Tote bag")

    assert [socket.receive_json()["subject"] for socket in sockets] == ["Tote bag"] * 2


def test_an_event_reaches_every_connected_user(subscribe_user, factory, announce_event):
    sockets = [subscribe_user(factory.create_user()) for _ in range(3)]

    announce_event("Open day")

    assert [socket.receive_json()["subject"] for socket in sockets] == ["Open day"] * 3


def test_an_event_gives_each_socket_its_own_refetch_delay(subscribe_user, factory, announce_event):
    sockets = [subscribe_user(factory.create_user()) for _ in range(3)]

    announce_event("Open day")

    assert sorted(socket.receive_json()["refetchDelayMs"] for socket in sockets) == [0, 50, 100]


def test_a_notification_is_pushed_once(subscribe_user, reader, notify_user):
    socket = subscribe_user(reader)
    notify_user(reader, "First")
    socket.receive_json()

    notify_user(reader, "Second")

    assert socket.receive_json()["subject"] == "Second"


def test_another_users_notification_is_not_pushed(subscribe_user, reader, librarian, notify_user):
    socket = subscribe_user(reader)

    notify_user(librarian, "For the librarian")
    notify_user(reader, "For the reader")

    assert socket.receive_json()["subject"] == "For the reader"


@pytest.mark.parametrize(
    ("toggle_name", "notification_type"),
    [
        ("queue", NotificationType.QUEUE),
        ("queue", NotificationType.HOLD_LAPSED),
        ("queue", NotificationType.HOLD_CANCELLED),
        ("due", NotificationType.DUE),
        ("events", NotificationType.EVENT),
    ],
)
def test_a_toggle_silences_its_push_on_an_open_socket(
    subscribe_user, reader, reader_client, notify_user, toggle_name, notification_type
):
    socket = subscribe_user(reader)
    reader_client.patch("/account", json={"pushEnabled": {toggle_name: False}})

    notify_user(reader, "Silenced", notification_type)
    notify_user(reader, "Delivered")

    assert socket.receive_json()["subject"] == "Delivered"


@pytest.mark.parametrize("first_message", ['{"accessToken": "a.b.c"}', '{"type": "ping"}', "text"])
def test_a_first_message_without_a_valid_token_closes_with_4401(open_socket, first_message):
    socket = open_socket()

    socket.send_text(first_message)

    assert socket.receive()["code"] == 4401


def test_a_binary_message_closes_with_1003(subscribe_user, reader):
    socket = subscribe_user(reader)

    socket.send_bytes(b"\x00")

    assert socket.receive()["code"] == 1003


def test_a_revoked_session_is_closed_instead_of_receiving_a_push(
    subscribe_user, reader, reader_client, announce_event
):
    socket = subscribe_user(reader)
    reader_client.request("DELETE", "/account", json={"password": PASSWORD})

    announce_event("Open day")

    assert socket.receive()["code"] == 4401


def test_a_revoked_session_is_closed_while_idle(subscribe_user, reader, reader_client, app, client):
    socket = subscribe_user(reader)
    reader_client.request("DELETE", "/account", json={"password": PASSWORD})

    client.portal.call(app.state.notification_hub.disconnect_revoked_sessions)

    assert socket.receive()["code"] == 4401


def test_a_queue_push_reaches_a_socket_on_another_process(
    start_server, create_client, factory, reader
):
    title, borrower = factory.create_title(), factory.create_user()
    loan, hold = factory.create_loan(borrower, title), factory.create_hold(reader, title)
    access_token = factory.create_access_token(factory.create_auth_session(reader))
    with connect(start_server().url.replace("http", "ws") + STREAM_PATH, proxy=None) as socket:
        socket.send(json.dumps({"accessToken": access_token}))
        socket.send(json.dumps(PING))
        socket.recv(TIMEOUT_SECONDS)

        create_client(borrower).delete(f"/loans/{loan.id}")

        assert json.loads(socket.recv(TIMEOUT_SECONDS))["refId"] == str(hold.id)
