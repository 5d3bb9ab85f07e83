import pytest

from civic_shelf.models import BookFormat
from tests.support.library import create_category, publish_title
from tests.support.responses import get_error, list_items, list_values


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
    assert list_values(reader_client, "/titles", "title", **parameters) == expected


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
    assert list_values(reader_client, "/titles", "title", query=query) == expected


def test_query_stays_within_the_category(category, reader_client):
    titles = list_values(reader_client, "/titles", "title", query="office", categoryId=category.id)

    assert titles == ["“Audits” at 100%", "ballots"]


@pytest.mark.parametrize("parameters", [{}, {"format": "epub3"}])
def test_omits_inactive_titles(context, reader_client, parameters):
    publish_title(context, active=False)

    assert list_values(reader_client, "/titles", "title", **parameters) == []


@pytest.mark.parametrize("sort", ["newest", "title", "author"])
@pytest.mark.parametrize("parameters", [{}, {"format": "epub3"}])
def test_pages_list_each_of_equal_titles_once(context, reader_client, sort, parameters):
    expected_ids = [str(publish_title(context).id) for _ in range(5)]

    items = list_items(reader_client, "/titles", limit=2, sort=sort, **parameters)

    assert sorted(item["id"] for item in items) == sorted(expected_ids)


@pytest.mark.parametrize("parameters", [{}, {"format": "epub3"}])
def test_available_filter_omits_titles_on_loan(context, factory, reader_client, parameters):
    factory.create_loan(factory.create_user(), publish_title(context, title="On loan"))
    publish_title(context, title="Free")

    titles = list_values(reader_client, "/titles", "title", available=True, **parameters)

    assert titles == ["Free"]


@pytest.mark.parametrize("free_titles", ["ABCDEF", "AF", "F", "BC", ""])
def test_available_filter_pages_past_titles_on_loan(context, factory, reader_client, free_titles):
    for name in "ABCDEF":
        title = publish_title(context, title=name)
        if name not in free_titles:
            factory.create_loan(factory.create_user(), title)

    titles = list_values(reader_client, "/titles", "title", available=True, sort="title", limit=1)

    assert titles == list(free_titles)


def test_copy_is_available_once_its_loan_is_due(context, factory, clock, reader_client):
    factory.create_loan(factory.create_user(), publish_title(context))

    clock.advance(days=14)

    assert list_values(reader_client, "/titles", "copiesAvailable") == [1]


def test_lists_the_primary_subtags_of_active_titles(context, category, reader_client):
    publish_title(context, language="de", active=False)
    publish_title(context, language="en-US")

    assert list_items(reader_client, "/languages", limit=1) == [{"code": "en"}, {"code": "fr"}]


@pytest.mark.parametrize(
    "parameters", [{"level": "expert"}, {"sort": "size"}, {"query": "a" * 201}, {"query": "\0"}]
)
def test_refuses_invalid_parameters(reader_client, parameters):
    assert get_error(reader_client.get("/titles", params=parameters)) == (422, "validation_error")
