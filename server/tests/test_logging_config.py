import logging

import pytest
from sqlalchemy.exc import IntegrityError

from civic_shelf.logging_config import PrivateFormatter

SEARCH_TERM = "opposition"


def format_error(error):
    record = logging.makeLogRecord({"exc_info": (type(error), error, error.__traceback__)})
    return PrivateFormatter().format(record)


def test_a_database_error_is_logged_with_its_frames_but_not_its_values(factory, reader):
    with pytest.raises(IntegrityError) as error_info:
        factory.create_user(email=reader.email)

    text = format_error(error_info.value)

    assert "sqlalchemy.exc.IntegrityError" in text
    assert "in insert_row" in text
    assert reader.email not in text


def test_causes_and_group_members_are_logged_without_their_messages():
    error = ExceptionGroup(SEARCH_TERM, [KeyError(SEARCH_TERM)])
    error.__cause__ = ValueError(SEARCH_TERM)

    text = format_error(error)

    assert "builtins.KeyError" in text
    assert "Caused by builtins.ValueError" in text
    assert SEARCH_TERM not in text
