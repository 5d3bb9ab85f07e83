import re

import pytest

from civic_shelf.models import OutboxEmail, PasswordReset
from tests.support.responses import get_error

NEW_PASSWORD = "a new password"
INVALID_RESET_CODE = (400, "invalid_reset_code")


def extract_code(message):
    return re.search(r"\b[A-Z2-7]{8}\b", message.get_content()).group()


@pytest.fixture
def request_reset(client, reader):
    return lambda email=reader.email: client.post("/auth/reset", json={"email": email})


@pytest.fixture
def receive_code(request_reset, mail_server, run_jobs):
    def request_and_read_code():
        request_reset()
        run_jobs()
        return extract_code(mail_server.messages[-1])

    return request_and_read_code


@pytest.fixture
def confirm_reset(client, reader):
    def post_confirmation(code, email=reader.email):
        body = {"email": email, "code": code, "password": NEW_PASSWORD}
        return client.post("/auth/reset/confirm", json=body)

    return post_confirmation


def test_the_code_is_mailed_to_the_account(receive_code, mail_server, reader):
    receive_code()

    assert [message["To"] for message in mail_server.messages] == [reader.email]


def test_the_code_replaces_the_password(receive_code, confirm_reset, sign_in):
    response = confirm_reset(receive_code())

    assert response.status_code == 204
    assert sign_in(NEW_PASSWORD).status_code == 200
    assert sign_in().status_code == 401


def test_the_code_is_accepted_in_lower_case_with_spaces(receive_code, confirm_reset):
    code = receive_code().lower()

    assert confirm_reset(f" {code[:4]} {code[4:]} ").status_code == 204


def test_the_code_works_once(receive_code, confirm_reset):
    code = receive_code()
    confirm_reset(code)

    assert get_error(confirm_reset(code)) == INVALID_RESET_CODE


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(29, 204), (30, 400)])
def test_the_code_lasts_30_minutes(
    receive_code, confirm_reset, clock, age_minutes, expected_status
):
    code = receive_code()

    clock.advance(minutes=age_minutes)

    assert confirm_reset(code).status_code == expected_status


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 204), (5, 400)])
def test_the_code_allows_five_attempts(
    receive_code, confirm_reset, wrong_attempt_count, expected_status
):
    code = receive_code()

    for _ in range(wrong_attempt_count):
        confirm_reset("00000000")

    assert confirm_reset(code).status_code == expected_status


def test_a_new_code_revokes_the_last(receive_code, confirm_reset):
    first_code = receive_code()

    receive_code()

    assert get_error(confirm_reset(first_code)) == INVALID_RESET_CODE


def test_the_code_does_not_reset_another_account(receive_code, confirm_reset, factory):
    response = confirm_reset(receive_code(), factory.create_user().email)

    assert get_error(response) == INVALID_RESET_CODE


def test_a_revoked_code_that_is_still_unsent_is_dropped(request_reset, receive_code, mail_server):
    request_reset()

    receive_code()

    assert len(mail_server.messages) == 1


def test_an_email_gets_three_codes_an_hour(receive_code, mail_server):
    for _ in range(4):
        receive_code()

    assert len(mail_server.messages) == 3


def test_known_and_unknown_emails_get_the_same_answer(request_reset, reader):
    responses = [request_reset(email) for email in [reader.email, "nobody@example.org"] * 4]

    assert {(response.status_code, response.text) for response in responses} == {(202, "")}


def test_a_reset_revokes_every_session(receive_code, confirm_reset, sign_in, get_account):
    session = sign_in().json()

    confirm_reset(receive_code())

    assert get_account(session["accessToken"]).status_code == 401


def test_a_reset_clears_the_sign_in_limit(receive_code, confirm_reset, sign_in):
    for _ in range(10):
        sign_in("wrong password")

    confirm_reset(receive_code())

    assert sign_in(NEW_PASSWORD).status_code == 200


def test_the_database_never_holds_the_code(request_reset, mail_server, run_jobs, factory):
    request_reset()
    rows = [*factory.list_rows(PasswordReset), *factory.list_rows(OutboxEmail)]

    run_jobs()

    assert extract_code(mail_server.messages[0]) not in str([vars(row) for row in rows])
