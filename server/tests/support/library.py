"""Fills the catalogue for tests, with or without running a parser."""

from uuid import UUID, uuid4

from civic_shelf.catalog import categories, schemas, titles
from civic_shelf.ingest.parsing.pages import build_page_record
from civic_shelf.ingest.parsing.protocol import PARAGRAPH_SEPARATOR, ParsedPage
from civic_shelf.models import BookFormat, Title
from civic_shelf.search.book_text import replace_book_text


def create_category(context, name=None):
    with context.database.begin_write() as session:
        return categories.create_category(session, schemas.CategoryCreate(name=name or uuid4().hex))


def publish_title(context, book_format=BookFormat.EPUB3, **fields):
    """Publish a title through the catalogue's service. It has no stored file."""
    values = {"title": "Civic Primer", "active": True, **fields}
    if "category_id" not in values:
        values["category_id"] = create_category(context).id
    with context.database.begin_write() as session:
        title = titles.create_title(session, schemas.TitleCreate(), context.get_now())
        title.format = book_format
        titles.update_title(session, title, schemas.TitleUpdate(**values), context.get_now())
    return title


def store_text(context, title, page_texts):
    """Index `page_texts`. A paragraph's locator is "<page number>.<paragraph index>"."""
    records = []
    for number, page_text in enumerate(page_texts, start=1):
        paragraphs = page_text.split(PARAGRAPH_SEPARATOR)
        locators = [f"{number}.{index}" for index in range(len(paragraphs))]
        records.append(build_page_record(number, ParsedPage("Chapter", paragraphs, locators)))
    with context.database.begin_write() as session:
        replace_book_text(session, title.id, iter(records))


def create_draft(librarian_client, **fields):
    return librarian_client.post("/admin/titles", json=fields).raise_for_status().json()["id"]


def upload_book(librarian_client, title_id, content):
    return librarian_client.post(
        f"/admin/titles/{title_id}/file", files={"file": ("book", content)}
    )


def upload_to_new_draft(librarian_client, content, **fields):
    return upload_book(librarian_client, create_draft(librarian_client, **fields), content)


def lend_title(factory, user, title_id):
    (title,) = factory.list_rows(Title, id=UUID(title_id))
    return factory.create_loan(user, title)


def list_stored_files(settings):
    return sorted(path for path in settings.data_directory.glob("*/**/*") if path.is_file())
