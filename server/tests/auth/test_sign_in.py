from collections import Counter

import pytest

from tests.support.responses import get_error
from tests.support.servers import map_concurrently


def fail_sign_ins(sign_in, attempt_count, **credentials):
    for _ in range(attempt_count):
        sign_in("wrong password", **credentials)


def test_sign_in_ignores_the_case_and_spaces_of_the_email(sign_in, reader):
    response = sign_in(email=f" {reader.email.upper()} ")

    assert response.json()["user"]["id"] == str(reader.id)


def test_a_wrong_password_is_refused(sign_in):
    assert get_error(sign_in("wrong password")) == (401, "invalid_credentials")


def test_an_unknown_email_gets_the_same_answer_as_a_wrong_password(sign_in):
    assert sign_in(email="nobody@example.org").json() == sign_in("wrong password").json()


@pytest.mark.parametrize(
    ("password", "similar_password"),
    [("é" * 255 + "a", "é" * 255 + "b"), ("trailing space ", "trailing space")],
    ids=["256th character", "trailing space"],
)
def test_every_character_of_a_password_counts(client, sign_in, password, similar_password):
    email = "student@example.org"
    client.post("/auth/signup", json={"email": email, "password": password, "displayName": "S"})

    assert sign_in(similar_password, email).status_code == 401
    assert sign_in(password, email).status_code == 200


def test_nine_failures_do_not_block_the_right_password(sign_in):
    fail_sign_ins(sign_in, 9)

    assert sign_in().status_code == 200


def test_ten_failures_block_the_account_for_the_rest_of_15_minutes(sign_in, clock):
    fail_sign_ins(sign_in, 10)
    clock.advance(minutes=5)

    response = sign_in()

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "600"


def test_the_block_ends_after_15_minutes(sign_in, clock):
    fail_sign_ins(sign_in, 10)

    clock.advance(minutes=15)

    assert sign_in().status_code == 200


def test_an_unknown_email_is_limited_like_a_known_one(sign_in):
    fail_sign_ins(sign_in, 10, email="nobody@example.org")

    assert sign_in(email="nobody@example.org").status_code == 429


def test_failures_do_not_block_another_account(sign_in, factory):
    fail_sign_ins(sign_in, 10)

    assert sign_in(email=factory.create_user().email).status_code == 200


def test_successful_sign_ins_are_not_limited(sign_in):
    assert {sign_in().status_code for _ in range(12)} == {200}


def test_parallel_guesses_against_two_processes_get_ten_attempts_in_all(
    start_server, client, reader
):
    clients = [start_server().client, client]
    body = {"email": reader.email, "password": "wrong password"}

    with client:
        responses = map_concurrently(
            lambda client: client.post("/auth/login", json=body), clients * 15
        )

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 20}
