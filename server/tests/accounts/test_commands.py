import pytest

from civic_shelf.models import User
from tests.support.factories import PASSWORD

EMAIL = "desk@example.org"


@pytest.fixture
def create_librarian(run_command):
    return lambda email, password: run_command(
        "create-librarian", "--email", email, "--password-stdin", stdin=f"{password}\n"
    )


def get_role(client, email, password):
    response = client.post("/auth/login", json={"email": email, "password": password})
    return response.raise_for_status().json()["user"]["role"]


def test_a_new_email_gets_a_librarian_account(create_librarian, client):
    create_librarian("Desk@Example.org", PASSWORD)

    assert get_role(client, EMAIL, PASSWORD) == "librarian"


def test_the_password_is_prompted_for_by_default(run_command, client):
    run_command("create-librarian", "--email", EMAIL, stdin=f"{PASSWORD}\n{PASSWORD}\n")

    assert get_role(client, EMAIL, PASSWORD) == "librarian"


def test_promotion_with_the_current_password_keeps_sessions(
    create_librarian, reader, reader_client
):
    create_librarian(reader.email, PASSWORD)

    assert reader_client.get("/account").json()["role"] == "librarian"


def test_promotion_with_a_new_password_revokes_sessions(create_librarian, reader, reader_client):
    create_librarian(reader.email, "a new password")

    assert reader_client.get("/account").status_code == 401


def test_promotion_sets_the_new_password(create_librarian, reader, client):
    create_librarian(reader.email, "a new password")

    assert get_role(client, reader.email, "a new password") == "librarian"


@pytest.mark.parametrize(
    ("email", "password", "invalid_name"),
    [("desk", PASSWORD, "email"), (EMAIL, "short", "password")],
)
def test_invalid_input_creates_nothing(create_librarian, factory, email, password, invalid_name):
    result = create_librarian(email, password)

    assert result.exit_code == 1
    assert f"Error: {invalid_name}:" in result.output
    assert factory.list_rows(User) == []
