"""The full-text index of text pages: FTS5 on SQLite, a tsvector column on PostgreSQL.

Both receive terms that `tokens.py` has already folded and split, so they match alike.
"""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select, text
from sqlalchemy.orm import Session

from civic_shelf.models import BookText, TextPage
from civic_shelf.models.book_text import PAGE_IDS_PER_BOOK
from civic_shelf.search.query import Phrase

# Books rank by their share of matching pages. Adding this to every page count stops a leaflet
# with one match from outranking a book about the subject.
PAGE_COUNT_SMOOTHING = 50.0


@dataclass(frozen=True)
class DialectSql:
    insert_page: str
    delete_page: str
    delete_all: str
    match_condition: str
    ascending_rank: str


SQLITE_SQL = DialectSql(
    insert_page="INSERT INTO page_index (rowid, terms) VALUES (:page_id, :terms)",
    # A contentless table needs the terms again to find their entries.
    delete_page=(
        "INSERT INTO page_index (page_index, rowid, terms) VALUES ('delete', :page_id, :terms)"
    ),
    delete_all="INSERT INTO page_index (page_index) VALUES ('delete-all')",
    match_condition="page_index MATCH :expression",
    ascending_rank="bm25(page_index)",
)
POSTGRESQL_SQL = DialectSql(
    insert_page="INSERT INTO page_index VALUES (:page_id, to_tsvector('simple', :terms))",
    delete_page="DELETE FROM page_index WHERE rowid = :page_id",
    delete_all="TRUNCATE page_index",
    match_condition="terms @@ websearch_to_tsquery('simple', :expression)",
    ascending_rank="-ts_rank_cd(terms, websearch_to_tsquery('simple', :expression), 1)",
)


def get_dialect_sql(session: Session) -> DialectSql:
    return SQLITE_SQL if session.get_bind().dialect.name == "sqlite" else POSTGRESQL_SQL


def add_pages(session: Session, terms_by_page_id: Mapping[int, str]) -> None:
    execute_per_page(session, get_dialect_sql(session).insert_page, terms_by_page_id)


def remove_pages(session: Session, terms_by_page_id: Mapping[int, str]) -> None:
    execute_per_page(session, get_dialect_sql(session).delete_page, terms_by_page_id)


def execute_per_page(session: Session, sql: str, terms_by_page_id: Mapping[int, str]) -> None:
    rows = [{"page_id": page_id, "terms": terms} for page_id, terms in terms_by_page_id.items()]
    session.execute(text(sql), rows)


def remove_all_pages(session: Session) -> None:
    session.execute(text(get_dialect_sql(session).delete_all))


def contains_book(session: Session, book: BookText) -> bool:
    statement = text("SELECT 1 FROM page_index WHERE rowid = :page_id")
    return session.scalar(statement, {"page_id": book.get_page_id(1)}) is not None


def rank_books(session: Session, phrases: list[Phrase], offset: int, limit: int) -> dict[int, UUID]:
    """Map book ids to title ids, best first, for active titles with all `phrases` on one page."""
    statement = text(f"""
        SELECT book_texts.id, book_texts.title_id
        FROM (
            SELECT rowid / {PAGE_IDS_PER_BOOK} AS book_id, count(*) AS match_count
            FROM page_index WHERE {get_dialect_sql(session).match_condition} GROUP BY book_id
        ) AS matches
        JOIN book_texts ON book_texts.id = matches.book_id
        WHERE (SELECT active FROM titles WHERE titles.id = book_texts.title_id)
        ORDER BY match_count / (page_count + {PAGE_COUNT_SMOOTHING}) DESC, book_texts.id
        LIMIT :limit OFFSET :offset
    """).columns(BookText.id, BookText.title_id)
    parameters = {"expression": build_expression(phrases), "offset": offset, "limit": limit}
    return {row.id: row.title_id for row in session.execute(statement, parameters)}


def rank_pages(
    session: Session, phrases: list[Phrase], book_ids: list[int], pages_per_book: int
) -> Sequence[TextPage]:
    """Return the best `pages_per_book` matching pages of each book, best first."""
    sql = get_dialect_sql(session)
    statement = text(f"""
        WITH matches AS MATERIALIZED (
            SELECT rowid AS page_id, {sql.ascending_rank} AS score FROM page_index
            WHERE {sql.match_condition} AND rowid / {PAGE_IDS_PER_BOOK} IN :book_ids
        ), ranked AS (
            SELECT page_id, row_number() OVER (
                PARTITION BY page_id / {PAGE_IDS_PER_BOOK} ORDER BY score, page_id
            ) AS page_rank FROM matches
        )
        SELECT text_pages.* FROM ranked JOIN text_pages ON text_pages.id = page_id
        WHERE page_rank <= :pages_per_book ORDER BY page_rank
    """).bindparams(
        bindparam("book_ids", book_ids, expanding=True),
        expression=build_expression(phrases),
        pages_per_book=pages_per_book,
    )
    columns = statement.columns(*TextPage.__table__.columns)
    return session.scalars(select(TextPage).from_statement(columns)).all()


def build_expression(phrases: list[Phrase]) -> str:
    """Quote each phrase. A term holds only letters, marks and digits, so none is an operator."""
    return " ".join(f'"{" ".join(phrase)}"' for phrase in phrases)
