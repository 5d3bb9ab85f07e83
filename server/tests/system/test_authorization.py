from tests.support.operations import list_operations

PUBLIC_PREFIXES = ("/auth/", "/covers/", "/health")
OPERATIONS = list_operations()
PRIVATE_OPERATIONS = {item for item in OPERATIONS if not item.path.startswith(PUBLIC_PREFIXES)}
ADMIN_OPERATIONS = {item for item in OPERATIONS if item.path.startswith("/admin/")}


def find_operations_answering(client, *status_codes):
    return {item for item in OPERATIONS if item.send_request(client).status_code in status_codes}


def test_anonymous_user_is_refused_on_every_route_that_is_not_public(client):
    assert find_operations_answering(client, 401) == PRIVATE_OPERATIONS


def test_expired_token_is_refused_on_every_route_that_is_not_public(client, factory, reader, clock):
    client.headers.update(factory.create_headers(reader))

    clock.advance(minutes=16)

    assert find_operations_answering(client, 401) == PRIVATE_OPERATIONS


def test_reader_is_forbidden_on_exactly_the_admin_routes(reader_client):
    assert find_operations_answering(reader_client, 403) == ADMIN_OPERATIONS


def test_librarian_is_refused_on_no_route(librarian_client):
    assert find_operations_answering(librarian_client, 401, 403) == set()
