from tests.support.responses import get_error


def test_reports_availability_and_queue_length(factory, reader_client):
    title = factory.create_title()
    factory.create_loan(factory.create_user(), title)
    factory.create_hold(factory.create_user(), title)

    body = reader_client.get(f"/titles/{title.id}").json()

    assert (body["copiesAvailable"], body["queueLength"]) == (0, 1)


def test_estimates_the_wait_when_no_copy_is_free(factory, reader_client):
    title = factory.create_title()
    factory.create_loan(factory.create_user(), title)

    assert reader_client.get(f"/titles/{title.id}").json()["estimatedWaitDays"] == 14


def test_has_no_wait_when_a_copy_is_free(factory, reader_client):
    title = factory.create_title()

    assert reader_client.get(f"/titles/{title.id}").json()["estimatedWaitDays"] is None


def test_never_discloses_the_file_key(factory, reader_client):
    title = factory.create_title(file_key="stored-file-key")

    assert "stored-file-key" not in reader_client.get(f"/titles/{title.id}").text


def test_hides_an_inactive_title(factory, reader_client):
    title = factory.create_title(active=False)

    assert get_error(reader_client.get(f"/titles/{title.id}")) == (404, "not_found")


def test_shows_an_inactive_title_to_a_past_borrower(factory, clock, reader, reader_client):
    title = factory.create_title(active=False)
    factory.create_loan(reader, title)

    clock.advance(days=30)

    assert reader_client.get(f"/titles/{title.id}").json()["active"] is False
