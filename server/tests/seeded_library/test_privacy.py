import json
import re
import socket

import pytest
from websockets.sync.client import connect

from civic_shelf.models import Title, User
from tests.support.lending import borrow_title
from tests.support.operations import list_operations
from tests.support.reading_data import build_annotation, post_sync
from tests.support.servers import TIMEOUT_SECONDS, wait_until

# Everything that the users of the full run type contains this word.
TYPED_WORD = "confidential"
CREDENTIALS = {"email": f"{TYPED_WORD}@example.org", "password": f"{TYPED_WORD} password"}
FORBIDDEN_PATTERNS = {
    "typed text": TYPED_WORD,
    "email": r"@example\.org",
    "token": r"eyJ[\w-]+",
    "row id or file key": r"\b[0-9a-f]{8}-?([0-9a-f]{4}-?){3}[0-9a-f]{12}",
    "book title": "Your First Vote",
    "client address": r"(?<!http://)127\.0\.0\.1",
}


def send_account_requests(server, title):
    client = server.client
    tokens = client.post("/auth/signup", json={**CREDENTIALS, "displayName": TYPED_WORD}).json()
    client.post("/auth/signup", json={**CREDENTIALS, "displayName": TYPED_WORD})
    client.post("/auth/login", json={**CREDENTIALS, "password": f"wrong {TYPED_WORD}"})
    client.post("/auth/login", json=CREDENTIALS).raise_for_status()
    client.post("/auth/refresh", json=tokens).raise_for_status()
    client.post("/auth/reset", json=CREDENTIALS).raise_for_status()
    client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"
    borrow_title(client, title).raise_for_status()
    post_sync(client, annotations=[build_annotation(title, note=TYPED_WORD)])
    url = f"{server.url.replace('http', 'ws')}/notifications/stream?{TYPED_WORD}"
    with connect(url, proxy=None) as stream:
        stream.send(json.dumps({"accessToken": tokens["accessToken"]}))
        stream.send(TYPED_WORD)


def call_every_route(server, path_values, headers):
    parameters = {"query": TYPED_WORD, "filename": TYPED_WORD}
    for operation in sorted(list_operations(), key=lambda item: item.method == "DELETE"):
        operation.send_request(
            server.client, path_values, params=parameters, json=CREDENTIALS, headers=headers
        )


def send_malformed_requests(server):
    server.client.get(f"/{TYPED_WORD}")
    url = server.client.base_url
    with socket.create_connection((url.host, url.port), TIMEOUT_SECONDS) as connection:
        connection.sendall(f"GET /search?query={TYPED_WORD} NOT-HTTP\r\n\r\n".encode())
        connection.recv(1024)


def test_log_of_a_full_run_holds_no_private_data(
    mail_server, start_server, factory, reader, librarian, borrowed_title, path_values
):
    mail_server.recipient_reply = f"550 <{CREDENTIALS['email']}>: no such mailbox"
    server = start_server()

    send_account_requests(server, borrowed_title)
    call_every_route(server, path_values, factory.create_headers(reader))
    call_every_route(server, path_values, factory.create_headers(librarian))
    send_malformed_requests(server)
    wait_until(lambda: "notifications.mailer" in server.log_path.read_text())
    server.process.terminate()
    server.process.wait()

    log = server.log_path.read_text()
    assert "PUT /saved-titles/{title_id} 204" in log
    assert [name for name, pattern in FORBIDDEN_PATTERNS.items() if re.search(pattern, log)] == []


@pytest.fixture
def admin_responses(librarian_client, clock, path_values):
    parameters = {"limit": 100, "month": f"{clock.now:%Y-%m}"}
    return [
        operation.send_request(librarian_client, path_values, params=parameters).raise_for_status()
        for operation in list_operations()
        if operation.method == "GET" and operation.path.startswith("/admin/")
    ]


def find_paths_mentioning(responses, values):
    return {item.url.path for item in responses if any(str(value) in item.text for value in values)}


def test_only_the_redemption_list_names_a_user_to_librarians(factory, admin_responses):
    users = factory.list_rows(User)
    values = [value for user in users for value in (user.id, user.email, f'"{user.display_name}"')]

    assert find_paths_mentioning(admin_responses, values) == {"/admin/redemptions"}


def test_redemption_list_names_no_title(factory, admin_responses):
    values = [value for title in factory.list_rows(Title) for value in (title.id, title.title)]

    assert "/admin/redemptions" not in find_paths_mentioning(admin_responses, values)
