from datetime import datetime, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from civic_shelf.catalog.categories import create_category, find_category
from civic_shelf.catalog.schemas import CategoryCreate, TitleCreate, TitleUpdate
from civic_shelf.catalog.titles import create_title, update_title
from civic_shelf.context import AppContext
from civic_shelf.ingest.books import parse_book, save_book, stage_local_file
from civic_shelf.ingest.storage import create_staging_directory
from civic_shelf.locks import lock_title
from dev.books.builder import write_books
from dev.books.manuscript import PUBLISHER, read_manuscript

CATEGORY_NAMES = [
    "Democracy basics",
    "Election law",
    "Civil rights",
    "Participation",
    "Teaching resources",
]
# Newest first. None means unlimited copies.
COPY_COUNTS = {
    "how-votes-are-counted": 12,
    "know-your-rights": 2,
    "a-guide-to-election-law": 10,
    "your-first-vote": None,
    "check-before-you-share": 8,
    "between-elections": 1,
    "voting-without-barriers": 8,
    "run-a-classroom-election": None,
    "what-is-democracy": None,
    "money-and-campaigns": 1,
    "the-long-road-to-the-ballot": 8,
    "teaching-contested-questions": 5,
}
NEWEST_TITLE_AGE_DAYS = 30


def add_sample_books(context: AppContext) -> dict[str, UUID]:
    """Add the categories, the sample books and one draft. Return the title ids by slug."""
    now = context.get_now()
    category_ids = {name: ensure_category(context, name) for name in CATEGORY_NAMES}
    title_ids = {}
    with TemporaryDirectory() as directory:
        write_books(Path(directory))
        for age_days, (slug, copy_count) in enumerate(COPY_COUNTS.items(), NEWEST_TITLE_AGE_DAYS):
            manuscript = read_manuscript(slug)
            fields = TitleCreate(
                publisher=PUBLISHER,
                publication_year=manuscript.year,
                category_id=category_ids[manuscript.category],
                levels=manuscript.levels,
                copies_total=copy_count or 1,
                unlimited_copies=copy_count is None,
            )
            path = Path(directory) / manuscript.file_name
            publish_book(context, path, fields, now - timedelta(days=age_days))
            title_ids[slug] = fields.id

    with context.database.begin_write() as session:
        create_title(session, TitleCreate(title="A Handbook for Election Observers"), now)
    return title_ids


def ensure_category(context: AppContext, name: str) -> UUID:
    with context.database.begin_write() as session:
        category = find_category(session, name)
        return (category or create_category(session, CategoryCreate(name=name))).id


def publish_book(context: AppContext, path: Path, fields: TitleCreate, now: datetime) -> None:
    """Run the upload's steps on `path`; they fill what `fields` leaves empty."""
    with create_staging_directory(context.settings.data_directory) as directory:
        book = parse_book(stage_local_file(path, directory))
        with context.database.begin_write() as session:
            create_title(session, fields, now)
        save_book(context, fields.id, book)
    with context.database.begin_write() as session:
        title = lock_title(session, fields.id)
        update_title(session, title, TitleUpdate(title=title.title or path.stem, active=True), now)
