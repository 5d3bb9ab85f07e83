from unittest.mock import ANY

import pytest

from civic_shelf.auth.throttle import AuthThrottle
from civic_shelf.models import User
from tests.support.responses import get_error, list_invalid_fields

SIGNUP = {"email": "student@example.org", "password": "ballot box", "displayName": "Student"}


def test_signup_returns_a_reader_with_default_settings(client):
    response = client.post("/auth/signup", json=SIGNUP)

    assert response.status_code == 201
    assert response.json()["user"] == {
        "id": ANY,
        "email": "student@example.org",
        "displayName": "Student",
        "role": "reader",
        "educationLevel": "none",
        "pointsBalance": 0,
        "pushEnabled": {"queue": True, "due": True, "events": True},
        "createdAt": ANY,
    }


def test_signup_signs_the_reader_in(client):
    session = client.post("/auth/signup", json=SIGNUP).json()

    response = client.get("/account", headers={"Authorization": f"Bearer {session['accessToken']}"})

    assert response.json() == session["user"]


def test_signup_ignores_a_requested_role(client):
    response = client.post("/auth/signup", json=SIGNUP | {"role": "librarian"})

    assert response.json()["user"]["role"] == "reader"


def test_signup_stores_only_a_hash_of_the_password(client, factory):
    client.post("/auth/signup", json=SIGNUP)

    (user,) = factory.list_rows(User)
    assert user.password_hash.startswith("$bcrypt-sha256$")


def test_an_email_that_differs_in_case_or_spaces_is_a_duplicate(client):
    client.post("/auth/signup", json=SIGNUP)

    response = client.post("/auth/signup", json=SIGNUP | {"email": " Student@EXAMPLE.org "})

    assert get_error(response) == (409, "duplicate_email")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("email", "student"),
        ("email", "=?utf-8?q?teacher?=@example.org"),
        ("password", "7 chars"),
        pytest.param("password", "x" * 257, id="password-257 characters"),
        ("displayName", "   "),
        ("displayName", "nul\x00"),
        ("educationLevel", "doctorate"),
    ],
)
def test_signup_names_the_invalid_field(client, field_name, value):
    response = client.post("/auth/signup", json=SIGNUP | {field_name: value})

    assert list_invalid_fields(response) == [field_name]


def test_a_school_of_300_signs_up_from_one_address(client):
    emails = [f"pupil{index}@example.org" for index in range(300)]

    responses = [client.post("/auth/signup", json=SIGNUP | {"email": email}) for email in emails]

    assert {response.status_code for response in responses} == {201}


def test_an_address_past_its_hourly_limit_is_refused(app, client):
    app.state.auth_throttle = AuthThrottle(address_limit_per_hour=1)
    client.post("/auth/signup", json=SIGNUP)

    response = client.post("/auth/signup", json=SIGNUP | {"email": "teacher@example.org"})

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 3600
