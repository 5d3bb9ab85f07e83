import pytest


@pytest.mark.parametrize("changes", [{"displayName": "Teacher"}, {"educationLevel": "higher"}])
def test_an_update_changes_only_the_given_field(reader_client, changes):
    account = reader_client.get("/account").json()

    reader_client.patch("/account", json=changes)

    assert reader_client.get("/account").json() == account | changes


def test_one_push_toggle_changes_without_the_others(reader_client):
    reader_client.patch("/account", json={"pushEnabled": {"due": False}})

    response = reader_client.patch("/account", json={"pushEnabled": {"events": False}})

    assert response.json()["pushEnabled"] == {"queue": True, "due": False, "events": False}


@pytest.mark.parametrize(
    "changes",
    [
        {"role": "librarian"},
        {"pointsBalance": 1000},
        {"email": "other@example.org"},
        {"displayName": None},
    ],
)
def test_a_read_only_or_null_field_is_ignored(reader_client, changes):
    account = reader_client.get("/account").json()

    response = reader_client.patch("/account", json=changes)

    assert response.json() == account
