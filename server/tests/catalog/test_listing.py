import pytest

from civic_shelf.models import BookFormat
from tests.support.library import (
    create_category,
    get_error,
    list_all_items,
    list_values,
    publish_title,
)


@pytest.fixture
def category(context, clock):
    category = create_category(context)
    for fields in (
        {"title": "ballots", "author": "Zone Office", "levels": ["basic"], "language": "en-GB"},
        {"title": "Élections", "author": "Peña, Inés", "levels": ["higher"], "language": "FR"},
        {"title": "“Audits” at 100%", "author": "Audit Office", "levels": ["basic", "higher"]},
    ):
        publish_title(context, category_id=category.id, **fields)
        clock.advance(seconds=1)
    publish_title(context, BookFormat.PDF, title="การเลือกตั้ง", author="Media Office")
    return category


@pytest.mark.parametrize(
    ("parameters", "expected"),
    [
        ({}, ["การเลือกตั้ง", "“Audits” at 100%", "Élections", "ballots"]),
        ({"sort": "title"}, ["“Audits” at 100%", "ballots", "Élections", "การเลือกตั้ง"]),
        ({"sort": "author"}, ["“Audits” at 100%", "การเลือกตั้ง", "Élections", "ballots"]),
        ({"level": "basic"}, ["“Audits” at 100%", "ballots"]),
        ({"level": "nonformal"}, []),
        ({"format": "pdf"}, ["การเลือกตั้ง"]),
        ({"language": "en"}, ["ballots"]),
        ({"language": "fr", "level": "higher", "format": "epub3"}, ["Élections"]),
    ],
)
def test_filters_and_sorts_titles(category, reader_client, parameters, expected):
    assert list_values(reader_client.get("/titles", params=parameters)) == expected


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("ELECT", ["Élections"]),
        ("ines pena", ["Élections"]),
        ("zone ballot", ["ballots"]),
        ("เลือก", ["การเลือกตั้ง"]),
        ("%", ["“Audits” at 100%"]),
        ("_", []),
        ("/", []),
    ],
)
def test_query_matches_substrings_of_title_and_author(category, reader_client, query, expected):
    assert list_values(reader_client.get("/titles", params={"query": query})) == expected


def test_query_stays_within_the_category(category, reader_client):
    response = reader_client.get("/titles", params={"query": "office", "categoryId": category.id})

    assert list_values(response) == ["“Audits” at 100%", "ballots"]


@pytest.mark.parametrize("parameters", [{}, {"format": "epub3"}])
def test_omits_inactive_titles(context, reader_client, parameters):
    publish_title(context, active=False)

    assert list_values(reader_client.get("/titles", params=parameters)) == []


@pytest.mark.parametrize("sort", ["newest", "title", "author"])
@pytest.mark.parametrize("parameters", [{}, {"format": "epub3"}])
def test_pages_list_each_of_equal_titles_once(context, reader_client, sort, parameters):
    expected_ids = [str(publish_title(context).id) for _ in range(5)]

    items = list_all_items(reader_client, "/titles", limit=2, sort=sort, **parameters)

    assert sorted(item["id"] for item in items) == sorted(expected_ids)


@pytest.mark.parametrize("parameters", [{}, {"format": "epub3"}])
def test_available_filter_omits_titles_on_loan(context, factory, reader_client, parameters):
    factory.create_loan(factory.create_user(), publish_title(context, title="On loan"))
    publish_title(context, title="Free")

    response = reader_client.get("/titles", params={"available": True, **parameters})

    assert list_values(response) == ["Free"]


def test_copy_is_available_once_its_loan_is_due(context, factory, clock, reader_client):
    factory.create_loan(factory.create_user(), publish_title(context))

    clock.advance(days=14)

    assert list_values(reader_client.get("/titles"), "copiesAvailable") == [1]


def test_lists_the_primary_subtags_of_active_titles(context, category, reader_client):
    publish_title(context, language="de", active=False)
    publish_title(context, language="en-US")

    assert list_all_items(reader_client, "/languages", limit=1) == [{"code": "en"}, {"code": "fr"}]


@pytest.mark.parametrize(
    "parameters", [{"level": "expert"}, {"sort": "size"}, {"query": "a" * 201}, {"query": "\0"}]
)
def test_refuses_invalid_parameters(reader_client, parameters):
    assert get_error(reader_client.get("/titles", params=parameters)) == (422, "validation_error")
