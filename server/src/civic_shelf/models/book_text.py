from sqlalchemy import JSON, BigInteger, ForeignKey, Integer, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from civic_shelf.models.base import Base, TitleId

PAGE_IDS_PER_BOOK = 65_536


class BookText(Base):
    """The extracted text of a title's current file."""

    __tablename__ = "book_texts"
    # An id is never reused, so a replaced file's pages cannot be mistaken for the new ones.
    __table_args__ = ({"sqlite_autoincrement": True},)

    id: Mapped[int] = mapped_column(primary_key=True)
    title_id: Mapped[TitleId] = mapped_column(unique=True)
    page_count: Mapped[int] = mapped_column(default=0)

    def get_page_id(self, page_number: int) -> int:
        return self.id * PAGE_IDS_PER_BOOK + page_number


class TextPage(Base):
    """One PDF page, or about a page of an EPUB chapter.

    The id encodes the book and the page number, so search groups its matches by book without
    reading this table.
    """

    __tablename__ = "text_pages"
    __table_args__ = (UniqueConstraint("book_id", "page_number"),)

    id: Mapped[int] = mapped_column(
        BigInteger().with_variant(Integer, "sqlite"), primary_key=True, autoincrement=False
    )
    book_id: Mapped[int] = mapped_column(ForeignKey("book_texts.id", ondelete="CASCADE"))
    page_number: Mapped[int]
    label: Mapped[str]
    # One locator per paragraph of `text`.
    locators: Mapped[list[str]] = mapped_column(JSON)
    text: Mapped[str]
