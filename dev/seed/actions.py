"""What an account can do to a title in the seeded history. All share one signature."""

from datetime import datetime
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from civic_shelf.catalog.saved_titles import save_title
from civic_shelf.circulation.service import create_hold, create_loan, return_loan
from civic_shelf.models import BookFormat, Loan, LoanState, Title, User
from civic_shelf.sync.push import push_rows
from civic_shelf.sync.schemas import Annotation, Bookmark, ReadingState, SyncRequest
from dev.books.manuscript import read_manuscript

NOTES_BY_COLOUR = {"yellow": "A good opening for the study group.", "green": None, "blue": None}


def borrow_book(session: Session, user: User, title: Title, now: datetime) -> None:
    create_loan(session, user, title, uuid4(), now)


def return_book(session: Session, user: User, title: Title, now: datetime) -> None:
    loans = select(Loan).filter_by(user_id=user.id, title_id=title.id, state=LoanState.ACTIVE)
    return_loan(session, user, session.scalars(loans).one().id, now)


def join_queue(session: Session, user: User, title: Title, now: datetime) -> None:
    create_hold(session, user, title, uuid4(), now)


def save_for_later(session: Session, user: User, title: Title, now: datetime) -> None:
    save_title(session, user, title.id, now)


def finish_book(session: Session, user: User, title: Title, now: datetime) -> None:
    is_pdf = title.format == BookFormat.PDF
    locator = str(title.page_count) if is_pdf else build_cfi(len(list_chapter_sources(title)))
    state = ReadingState(title_id=title.id, locator=locator, progress=1, updated_at=now)
    push_rows(session, user, SyncRequest(reading_states=[state]), now)


def read_half_of_epub(session: Session, user: User, title: Title, now: datetime) -> None:
    locator = build_cfi(len(list_chapter_sources(title)) // 2 + 1)
    state = ReadingState(title_id=title.id, locator=locator, progress=0.55, updated_at=now)
    push_rows(session, user, SyncRequest(reading_states=[state]), now)


def annotate_epub(session: Session, user: User, title: Title, now: datetime) -> None:
    """Bookmark the first chapters and highlight the opening sentence of each."""
    request = SyncRequest()
    sources = list_chapter_sources(title)
    for index, (colour, note) in enumerate(NOTES_BY_COLOUR.items()):
        heading, paragraph, *_ = sources[index].removeprefix("# ").split("\n\n")
        quote = paragraph[: paragraph.index(".") + 1]
        locator_range = build_cfi(index + 1, text_range=f",/1:0,/1:{len(quote)}")
        fields = {
            "title_id": title.id,
            "label": heading,
            "progress": index / len(sources),
            "updated_at": now,
        }
        request.bookmarks.append(
            Bookmark(id=uuid4(), locator=build_cfi(index + 1), created_at=now, **fields)
        )
        fields |= {"locator_range": locator_range, "quote": quote, "note": note, "colour": colour}
        request.annotations.append(Annotation(id=uuid4(), **fields))
    push_rows(session, user, request, now)


def list_chapter_sources(title: Title) -> list[str]:
    return read_manuscript(title.file_name.removesuffix(".epub")).chapter_sources


def build_cfi(chapter_number: int, text_range: str = "") -> str:
    """Locate the first paragraph of a chapter in a sample EPUB."""
    return f"epubcfi(/6/{chapter_number * 2}!/4/2/4{text_range})"
