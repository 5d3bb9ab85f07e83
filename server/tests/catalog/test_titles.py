from random import Random
from uuid import uuid4

import pytest

from civic_shelf.models import HoldState, TextPage
from tests.support.books import build_epub_with_cover, build_image
from tests.support.library import (
    create_category,
    create_draft,
    list_stored_files,
    publish_title,
    upload_to_new_draft,
)
from tests.support.responses import get_error, list_invalid_fields, list_values


@pytest.mark.parametrize("body", [{}, None])
def test_empty_body_creates_a_draft_with_defaults(librarian_client, body):
    response = librarian_client.post("/admin/titles", json=body)

    assert response.status_code == 201
    assert response.json().items() >= {"active": False, "copiesTotal": 1, "loanDays": 14}.items()


def test_repeating_an_id_creates_one_title(librarian_client):
    title_id = create_draft(librarian_client, title="First")

    create_draft(librarian_client, id=title_id, title="Second")

    assert list_values(librarian_client, "/admin/titles", "title") == ["First"]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("copiesTotal", 0),
        ("copiesTotal", 501),
        ("loanDays", 0),
        ("title", "a" * 501),
        ("language", "not a tag"),
        ("isbn", "9780306406158"),
        ("categoryId", "00000000-0000-4000-8000-000000000000"),
    ],
)
def test_names_an_invalid_field(librarian_client, field_name, value):
    response = librarian_client.post("/admin/titles", json={field_name: value})

    assert list_invalid_fields(response) == [field_name]


def test_update_keeps_the_fields_that_it_omits(context, librarian_client):
    title = publish_title(context, copies_total=7, levels=["higher"])

    body = librarian_client.patch(f"/admin/titles/{title.id}", json={"loanDays": 7}).json()

    expected = {"loanDays": 7, "copiesTotal": 7, "levels": ["higher"], "active": True}
    assert body.items() >= expected.items()


def test_renamed_title_is_found_by_its_new_name(context, librarian_client):
    title = publish_title(context)

    librarian_client.patch(f"/admin/titles/{title.id}", json={"title": "Recounts"})

    assert list_values(librarian_client, "/titles?query=recount", "title") == ["Recounts"]


def test_stores_the_longest_title_and_author_in_four_byte_characters(librarian_client):
    text = "".join(map(chr, Random(0).sample(range(0x20000, 0x2A000), 1500)))

    create_draft(librarian_client, title=text[:500], author=text[500:])

    assert list_values(librarian_client, "/admin/titles", "title") == [text[:500]]


def test_refuses_to_publish_without_a_file(context, librarian_client):
    category_id = str(create_category(context).id)
    title_id = create_draft(librarian_client, title="Recounts", categoryId=category_id)

    response = librarian_client.patch(f"/admin/titles/{title_id}", json={"active": True})

    assert get_error(response) == (409, "title_incomplete")


@pytest.mark.parametrize("changes", [{"title": " "}, {"categoryId": None}])
def test_refuses_to_make_an_active_title_incomplete(context, librarian_client, changes):
    title = publish_title(context)

    response = librarian_client.patch(f"/admin/titles/{title.id}", json=changes)

    assert get_error(response) == (409, "title_incomplete")


def test_publishing_again_keeps_the_first_date(context, factory, clock, librarian_client):
    title = publish_title(context)
    librarian_client.patch(f"/admin/titles/{title.id}", json={"active": False})
    clock.advance(days=1)

    librarian_client.patch(f"/admin/titles/{title.id}", json={"active": True})

    assert factory.reload_row(title).published_at == title.published_at


@pytest.mark.parametrize(
    ("changes", "expected_state"),
    [
        ({"copiesTotal": 2}, HoldState.READY),
        ({"unlimitedCopies": True}, HoldState.READY),
        ({"active": False}, HoldState.CANCELLED),
    ],
)
def test_update_recalculates_the_queue(context, factory, librarian_client, changes, expected_state):
    title = publish_title(context)
    factory.create_loan(factory.create_user(), title)
    hold = factory.create_hold(factory.create_user(), title)

    librarian_client.patch(f"/admin/titles/{title.id}", json=changes)

    assert factory.reload_row(hold).state == expected_state


@pytest.mark.parametrize(
    ("parameters", "expected"),
    [
        ({}, ["Draft", "Published"]),
        ({"active": True}, ["Published"]),
        ({"active": False}, ["Draft"]),
        ({"query": "dra"}, ["Draft"]),
    ],
)
def test_filters_the_admin_list(context, clock, librarian_client, parameters, expected):
    publish_title(context, title="Published")
    clock.advance(seconds=1)
    create_draft(librarian_client, title="Draft")

    assert list_values(librarian_client, "/admin/titles", "title", **parameters) == expected


def test_deleting_a_draft_removes_its_files_and_text(settings, factory, librarian_client):
    title = upload_to_new_draft(librarian_client, build_epub_with_cover(build_image())).json()

    response = librarian_client.delete(f"/admin/titles/{title['id']}")

    assert response.status_code == 204
    assert (list_stored_files(settings), factory.list_rows(TextPage)) == ([], [])


def test_refuses_to_delete_a_title_that_was_published(factory, librarian_client):
    title = factory.create_title(active=False)

    response = librarian_client.delete(f"/admin/titles/{title.id}")

    assert get_error(response) == (409, "title_published")


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("PATCH", ""), ("DELETE", ""), ("POST", "/file"), ("POST", "/cover")],
)
def test_unknown_title_is_not_found(librarian_client, method, suffix):
    response = librarian_client.request(method, f"/admin/titles/{uuid4()}{suffix}", json={})

    assert get_error(response) == (404, "not_found")
