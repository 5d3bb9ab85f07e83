from tests.support.responses import get_error, list_items, list_values


def test_lists_the_most_recently_saved_first(factory, clock, reader_client):
    for name in ("First", "Second", "Third"):
        reader_client.put(f"/saved-titles/{factory.create_title(title=name).id}")
        clock.advance(seconds=1)

    items = list_items(reader_client, "/saved-titles", limit=2)

    assert [item["title"] for item in items] == ["Third", "Second", "First"]


def test_saving_twice_keeps_one_entry(factory, reader_client):
    title = factory.create_title()
    reader_client.put(f"/saved-titles/{title.id}")

    response = reader_client.put(f"/saved-titles/{title.id}")

    assert response.status_code == 204
    assert list_values(reader_client, "/saved-titles", "title") == [title.title]


def test_detail_reports_a_saved_title(factory, reader_client):
    title = factory.create_title()

    reader_client.put(f"/saved-titles/{title.id}")

    assert reader_client.get(f"/titles/{title.id}").json()["isSaved"] is True


def test_removes_a_saved_title(factory, reader_client):
    title = factory.create_title()
    reader_client.put(f"/saved-titles/{title.id}")

    reader_client.delete(f"/saved-titles/{title.id}")

    assert list_values(reader_client, "/saved-titles", "title") == []


def test_list_is_private(factory, reader_client, librarian_client):
    title = factory.create_title()

    reader_client.put(f"/saved-titles/{title.id}")

    assert list_values(librarian_client, "/saved-titles", "title") == []


def test_detail_does_not_report_another_users_saved_title(factory, reader_client, librarian_client):
    title = factory.create_title()

    reader_client.put(f"/saved-titles/{title.id}")

    assert librarian_client.get(f"/titles/{title.id}").json()["isSaved"] is False


def test_omits_a_title_that_was_deactivated(factory, reader_client, librarian_client):
    title = factory.create_title()
    reader_client.put(f"/saved-titles/{title.id}")

    librarian_client.patch(f"/admin/titles/{title.id}", json={"active": False})

    assert list_values(reader_client, "/saved-titles", "title") == []


def test_refuses_to_save_a_draft(factory, reader_client):
    title = factory.create_title(active=False)

    assert get_error(reader_client.put(f"/saved-titles/{title.id}")) == (404, "not_found")
