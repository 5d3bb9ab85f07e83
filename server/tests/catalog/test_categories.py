from uuid import uuid4

import pytest

from tests.support.library import create_category, create_draft, publish_title
from tests.support.responses import get_error, list_items, list_values


def test_lists_categories_in_creation_order(context, reader_client):
    for name in ("Law", "Basics", "Rights"):
        create_category(context, name)

    items = list_items(reader_client, "/categories", limit=2)

    assert [item["name"] for item in items] == ["Law", "Basics", "Rights"]


@pytest.mark.parametrize(
    ("parameters", "expected"),
    [({}, 3), ({"level": "basic"}, 2), ({"level": "higher"}, 1), ({"level": "nonformal"}, 0)],
)
def test_counts_active_titles_by_level(context, reader_client, parameters, expected):
    category = create_category(context)
    for levels in (["basic"], ["basic", "higher"], []):
        publish_title(context, category_id=category.id, levels=levels)
    publish_title(context, category_id=category.id, levels=["basic"], active=False)

    counts = list_values(reader_client, "/categories", "titleCount", **parameters)

    assert counts == [expected]


def test_count_follows_a_title_to_another_category(context, librarian_client):
    title = publish_title(context)
    destination = create_category(context)

    librarian_client.patch(f"/admin/titles/{title.id}", json={"categoryId": str(destination.id)})

    assert list_values(librarian_client, "/categories", "titleCount") == [0, 1]


def test_count_drops_when_a_title_is_deactivated(context, librarian_client):
    title = publish_title(context)

    librarian_client.patch(f"/admin/titles/{title.id}", json={"active": False})

    assert list_values(librarian_client, "/categories", "titleCount") == [0]


def test_each_category_shows_its_two_newest_titles(context, clock, reader_client):
    category = create_category(context)
    for name, language in (("Oldest", "en"), ("Newer", "fr"), ("Newest", "en")):
        publish_title(context, category_id=category.id, title=name, language=language)
        clock.advance(seconds=1)
    publish_title(context, title="Elsewhere")

    cover_titles = list_values(reader_client, "/categories", "coverTitles")

    names = [[title["title"] for title in titles] for titles in cover_titles]
    assert names == [["Newest", "Newer"], ["Elsewhere"]]


def test_repeating_an_id_creates_one_category(librarian_client):
    body = {"id": str(uuid4()), "name": "Law"}
    first_response = librarian_client.post("/admin/categories", json=body)

    second_response = librarian_client.post("/admin/categories", json=body)

    assert (second_response.status_code, second_response.json()) == (201, first_response.json())


def test_refuses_a_name_that_differs_only_in_case(context, librarian_client):
    create_category(context, "Éducation")

    response = librarian_client.post("/admin/categories", json={"name": " éDUCATION "})

    assert get_error(response) == (409, "duplicate_category")


def test_renames_a_category(context, librarian_client):
    path = f"/admin/categories/{create_category(context, 'law').id}"

    librarian_client.patch(path, json={"name": "Law"})

    assert librarian_client.get(path).json()["name"] == "Law"


def test_refuses_to_rename_to_an_existing_name(context, librarian_client):
    create_category(context, "Law")
    category = create_category(context, "Rights")

    response = librarian_client.patch(f"/admin/categories/{category.id}", json={"name": "law"})

    assert get_error(response) == (409, "duplicate_category")


def test_reordering_puts_unlisted_categories_last(context, librarian_client):
    ids = [str(create_category(context, name).id) for name in ("A", "B", "C", "D")]

    librarian_client.put("/admin/categories/order", json={"ids": [ids[3], ids[1]]})

    assert list_values(librarian_client, "/admin/categories", "name") == ["D", "B", "A", "C"]


def test_refuses_to_reorder_an_unknown_category(librarian_client):
    response = librarian_client.put("/admin/categories/order", json={"ids": [str(uuid4())]})

    assert get_error(response) == (422, "validation_error")


def test_deletes_a_category_whose_titles_have_moved(context, librarian_client):
    title = publish_title(context)
    destination = create_category(context, "Law")
    librarian_client.patch(f"/admin/titles/{title.id}", json={"categoryId": str(destination.id)})

    librarian_client.delete(f"/admin/categories/{title.category_id}")

    assert list_values(librarian_client, "/categories", "name") == ["Law"]


def test_refuses_to_delete_a_category_with_a_draft(context, librarian_client):
    category = create_category(context)
    create_draft(librarian_client, categoryId=str(category.id))

    response = librarian_client.delete(f"/admin/categories/{category.id}")

    assert get_error(response) == (409, "category_not_empty")
