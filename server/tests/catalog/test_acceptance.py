from tests.support.books import build_pdf
from tests.support.library import create_draft, upload_book
from tests.support.responses import list_items


def test_check_1_empty_library(librarian_client, reader_client):
    category = librarian_client.post("/admin/categories", json={"name": "Election law"}).json()
    title_id = create_draft(librarian_client, categoryId=category["id"], copiesTotal=1)
    upload_book(librarian_client, title_id, build_pdf(title="Polling Day"))
    librarian_client.patch(f"/admin/titles/{title_id}", json={"active": True})

    (title,) = list_items(reader_client, "/titles", categoryId=category["id"])

    assert (title["title"], title["format"]) == ("Polling Day", "pdf")
    assert (title["copiesAvailable"], title["copiesTotal"]) == (1, 1)
