"""Create the extracted book text and its full-text index."""

import sqlalchemy as sa
from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "book_texts",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("title_id", sa.Uuid(), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["title_id"], ["titles.id"], name=op.f("fk_book_texts_title_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_book_texts")),
        sa.UniqueConstraint("title_id", name=op.f("uq_book_texts_title_id")),
        sqlite_autoincrement=True,
    )
    op.create_table(
        "text_pages",
        sa.Column("id", sa.BigInteger().with_variant(sa.Integer(), "sqlite"), autoincrement=False),
        sa.Column("book_id", sa.Integer(), nullable=False),
        sa.Column("page_number", sa.Integer(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("locators", sa.JSON(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["book_id"], ["book_texts.id"], name=op.f("fk_text_pages_book_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_text_pages")),
        sa.UniqueConstraint(
            "book_id", "page_number", name=op.f("uq_text_pages_book_id_page_number")
        ),
    )
    if op.get_bind().dialect.name == "sqlite":
        # Terms arrive folded and separated by spaces, and the ascii tokenizer leaves them as is.
        op.execute("CREATE VIRTUAL TABLE page_index USING fts5(terms, content='', tokenize=ascii)")
    else:
        op.execute("CREATE TABLE page_index (rowid bigint PRIMARY KEY, terms tsvector NOT NULL)")
        op.execute("CREATE INDEX ix_page_index_terms ON page_index USING gin (terms)")


def downgrade() -> None:
    op.drop_table("page_index")
    op.drop_table("text_pages")
    op.drop_table("book_texts")
