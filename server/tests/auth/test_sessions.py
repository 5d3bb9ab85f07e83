import pytest
from jose import jwt

from tests.support.databases import SECRET_KEY
from tests.support.responses import get_error

INVALID_TOKEN = (401, "invalid_token")


@pytest.fixture
def session(sign_in):
    return sign_in().json()


@pytest.fixture
def refresh_session(client):
    return lambda session: client.post("/auth/refresh", json=session)


def test_a_request_without_a_token_is_refused(client):
    response = client.get("/account")

    assert get_error(response) == INVALID_TOKEN
    assert response.headers["WWW-Authenticate"] == "Bearer"


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(899, 200), (900, 401)])
def test_an_access_token_lasts_15_minutes(
    session, get_account, clock, age_seconds, expected_status
):
    clock.advance(seconds=age_seconds)

    assert get_account(session["accessToken"]).status_code == expected_status


def test_an_access_token_that_was_accepted_before_still_expires(session, get_account, clock):
    get_account(session["accessToken"]).raise_for_status()

    clock.advance(minutes=15)

    assert get_error(get_account(session["accessToken"])) == INVALID_TOKEN


@pytest.mark.parametrize(("age_days", "expected_status"), [(59, 200), (60, 401)])
def test_a_refresh_token_lasts_60_days(session, refresh_session, clock, age_days, expected_status):
    clock.advance(days=age_days)

    assert refresh_session(session).status_code == expected_status


def test_refreshing_issues_a_valid_access_token(session, refresh_session, get_account, clock):
    clock.advance(hours=1)

    refreshed = refresh_session(session).json()

    assert get_account(refreshed["accessToken"]).status_code == 200


def test_refreshing_extends_the_session(session, refresh_session, clock, run_jobs):
    clock.advance(days=50)
    successor = refresh_session(session).json()

    clock.advance(days=50)
    run_jobs()

    assert refresh_session(successor).status_code == 200


def test_a_refresh_token_can_be_repeated_after_a_lost_response(session, refresh_session):
    refresh_session(session)

    assert refresh_session(session).status_code == 200


def test_a_refresh_token_is_invalid_once_its_successor_is_used(session, refresh_session):
    successor = refresh_session(session).json()

    refresh_session(successor)

    assert get_error(refresh_session(session)) == INVALID_TOKEN


def test_sign_out_revokes_both_tokens(client, session, refresh_session, get_account):
    get_account(session["accessToken"]).raise_for_status()

    client.post("/auth/logout", json=session)

    assert get_error(get_account(session["accessToken"])) == INVALID_TOKEN
    assert get_error(refresh_session(session)) == INVALID_TOKEN


def test_sign_out_leaves_other_devices_signed_in(client, session, sign_in, get_account):
    other_session = sign_in().json()

    client.post("/auth/logout", json=session)

    assert get_account(other_session["accessToken"]).status_code == 200


def test_a_refresh_token_is_not_an_access_token(session, get_account):
    assert get_error(get_account(session["refreshToken"])) == INVALID_TOKEN


def test_an_access_token_is_not_a_refresh_token(session, refresh_session):
    assert get_error(refresh_session({"refreshToken": session["accessToken"]})) == INVALID_TOKEN


@pytest.mark.parametrize(("key", "algorithm"), [("x" * 32, "HS256"), (SECRET_KEY, "HS512")])
def test_a_token_with_another_key_or_algorithm_is_refused(session, get_account, key, algorithm):
    claims = jwt.get_unverified_claims(session["accessToken"])

    assert get_error(get_account(jwt.encode(claims, key, algorithm))) == INVALID_TOKEN


@pytest.mark.parametrize("claim_name", ["aud", "exp", "sid"])
def test_a_token_without_a_required_claim_is_refused(session, get_account, claim_name):
    claims = jwt.get_unverified_claims(session["accessToken"])
    del claims[claim_name]

    assert get_error(get_account(jwt.encode(claims, SECRET_KEY))) == INVALID_TOKEN


@pytest.mark.parametrize("token", ["", "a.b.c", "e30.e30.", "tökén"])
def test_a_malformed_token_is_refused(refresh_session, token):
    assert get_error(refresh_session({"refreshToken": token})) == INVALID_TOKEN
