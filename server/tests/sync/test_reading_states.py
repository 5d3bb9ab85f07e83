from datetime import datetime, timedelta

from tests.support.reading_data import (
    EARLIER,
    LATER,
    build_position,
    build_text_settings,
    post_sync,
)


def push_state(client, row):
    (state,) = post_sync(client, readingStates=[row])["readingStates"]
    return state


def test_later_position_replaces_the_stored_one(reader_client, title):
    push_state(reader_client, build_position(title, 0.4))

    state = push_state(reader_client, build_position(title, 0.1, updatedAt=LATER))

    assert (state["locator"], state["progress"], state["updatedAt"]) == ("locator-0.1", 0.1, LATER)


def test_tie_keeps_the_stored_position(reader_client, title):
    push_state(reader_client, build_position(title, 0.4))

    state = push_state(reader_client, build_position(title, 0.1))

    assert state["progress"] == 0.4


def test_losing_device_receives_the_winner_from_before_its_cursor(reader_client, title):
    winner = build_position(title, 0.4, updatedAt=LATER)
    cursor = post_sync(reader_client, readingStates=[winner])["cursor"]

    response = post_sync(reader_client, cursor, readingStates=[build_position(title, 0.1)])

    assert [state["progress"] for state in response["readingStates"]] == [0.4]


def test_font_change_on_a_stale_device_keeps_the_newer_position(reader_client, title):
    push_state(reader_client, build_position(title, 0.4, updatedAt=LATER))
    font_change = build_text_settings(title, fontFamily="dyslexic", settingsUpdatedAt=LATER)

    state = push_state(reader_client, build_position(title, 0.1) | font_change)

    assert (state["progress"], state["fontFamily"]) == (0.4, "dyslexic")


def test_page_turn_with_stale_settings_keeps_the_newer_settings(reader_client, title):
    push_state(reader_client, build_text_settings(title, fontSize=200, settingsUpdatedAt=LATER))
    page_turn = build_position(title, 0.5, updatedAt=LATER)

    state = push_state(reader_client, page_turn | build_text_settings(title, fontSize=80))

    assert (state["progress"], state["fontSize"]) == (0.5, 200)


def test_timestamp_without_a_position_keeps_the_stored_position(reader_client, title):
    push_state(reader_client, build_position(title, 0.4))

    state = push_state(reader_client, build_text_settings(title, updatedAt=LATER))

    assert (state["progress"], state["updatedAt"]) == (0.4, EARLIER)


def test_settings_without_their_own_timestamp_use_updated_at(reader_client, title):
    state = push_state(reader_client, build_position(title, fontSize=120))

    assert (state["fontSize"], state["settingsUpdatedAt"]) == (120, EARLIER)


def test_future_timestamp_is_clamped_to_now(reader_client, title, clock):
    tomorrow = (clock.now + timedelta(days=1)).isoformat()

    state = push_state(reader_client, build_position(title, updatedAt=tomorrow))

    assert datetime.fromisoformat(state["updatedAt"]) == clock.now


def test_max_progress_rises_even_when_the_position_loses(reader_client, title):
    push_state(reader_client, build_position(title, 0.2, updatedAt=LATER))

    state = push_state(reader_client, build_position(title, 0.1, maxProgress=0.8))

    assert (state["progress"], state["maxProgress"]) == (0.2, 0.8)


def test_max_progress_never_falls(reader_client, title):
    push_state(reader_client, build_position(title, 0.8))

    state = push_state(reader_client, build_position(title, 0.1, maxProgress=0.1, updatedAt=LATER))

    assert state["maxProgress"] == 0.8
