import pytest

from tests.support.factories import PASSWORD


@pytest.fixture
def sign_in(client, reader):
    def post_credentials(password=PASSWORD, email=reader.email):
        return client.post("/auth/login", json={"email": email, "password": password})

    return post_credentials


@pytest.fixture
def get_account(client):
    return lambda token: client.get("/account", headers={"Authorization": f"Bearer {token}"})
