"""Create the catalogue."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "categories",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("normalized_name", sa.Text(), nullable=False),
        sa.Column("sort_order", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_categories")),
        sa.UniqueConstraint("normalized_name", name=op.f("uq_categories_normalized_name")),
    )
    op.create_table(
        "title_facets",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("category_id", sa.Uuid(), nullable=False),
        sa.Column("level_mask", sa.Integer(), nullable=False),
        sa.Column(
            "format",
            sa.Enum("pdf", "epub3", name="bookformat", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("language_code", sa.Text(), nullable=False),
        sa.Column("title_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["category_id"],
            ["categories.id"],
            name=op.f("fk_title_facets_category_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_title_facets")),
        sa.UniqueConstraint(
            "category_id",
            "level_mask",
            "format",
            "language_code",
            name=op.f("uq_title_facets_category_id_level_mask_format_language_code"),
        ),
    )
    op.create_table(
        "titles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("author", sa.Text(), nullable=False),
        sa.Column("sort_title", sa.Text(), nullable=False),
        sa.Column("sort_author", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("publisher", sa.Text(), nullable=False),
        sa.Column("language", sa.Text(), nullable=True),
        sa.Column("publication_year", sa.Integer(), nullable=True),
        sa.Column("isbn", sa.Text(), nullable=True),
        sa.Column("category_id", sa.Uuid(), nullable=True),
        sa.Column("facet_id", sa.Integer(), nullable=True),
        sa.Column("level_mask", sa.Integer(), nullable=False),
        sa.Column("copies_total", sa.Integer(), nullable=False),
        sa.Column("unlimited_copies", sa.Boolean(), nullable=False),
        sa.Column("loan_days", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("published_at", sa.DateTime(), nullable=True),
        sa.Column(
            "format",
            sa.Enum("pdf", "epub3", name="bookformat", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("file_key", sa.Text(), nullable=True),
        sa.Column("file_name", sa.Text(), nullable=True),
        sa.Column("file_version", sa.Text(), nullable=True),
        sa.Column("file_size_bytes", sa.Integer(), nullable=True),
        sa.Column("file_page_count", sa.Integer(), nullable=True),
        sa.Column("page_count", sa.Integer(), nullable=True),
        sa.Column("has_text", sa.Boolean(), nullable=False),
        sa.Column("cover_key", sa.Text(), nullable=True),
        sa.Column("description", sa.Text(), nullable=False),
        sa.CheckConstraint("copies_total BETWEEN 1 AND 500", name=op.f("ck_titles_copies_total")),
        sa.CheckConstraint("loan_days >= 1", name=op.f("ck_titles_loan_days")),
        sa.ForeignKeyConstraint(
            ["category_id"], ["categories.id"], name=op.f("fk_titles_category_id")
        ),
        sa.ForeignKeyConstraint(["facet_id"], ["title_facets.id"], name=op.f("fk_titles_facet_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_titles")),
    )
    op.create_index(
        op.f("ix_titles_active_created_at_id_search_text"),
        "titles",
        ["active", "created_at", "id", "search_text"],
    )
    op.create_index(
        op.f("ix_titles_active_published_at_id_facet_id_search_text"),
        "titles",
        ["active", "published_at", "id", "facet_id", "search_text"],
    )
    op.create_index(
        op.f("ix_titles_active_sort_author_id_facet_id_search_text"),
        "titles",
        ["active", "sort_author", "id", "facet_id", "search_text"],
    )
    op.create_index(
        op.f("ix_titles_active_sort_title_id_facet_id_search_text"),
        "titles",
        ["active", "sort_title", "id", "facet_id", "search_text"],
    )
    op.create_index(op.f("ix_titles_category_id"), "titles", ["category_id"])
    op.create_index(
        op.f("ix_titles_created_at_id_search_text"), "titles", ["created_at", "id", "search_text"]
    )
    op.create_index(
        "ix_titles_facet_published_at",
        "titles",
        ["facet_id", "published_at", "id", "copies_total", "unlimited_copies"],
    )
    op.create_index(
        "ix_titles_facet_sort_author",
        "titles",
        ["facet_id", "sort_author", "id", "copies_total", "unlimited_copies"],
    )
    op.create_index(
        "ix_titles_facet_sort_title",
        "titles",
        ["facet_id", "sort_title", "id", "copies_total", "unlimited_copies"],
    )
    op.create_index(op.f("ix_titles_file_version"), "titles", ["file_version"])
    op.create_table(
        "saved_titles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("title_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["title_id"], ["titles.id"], name=op.f("fk_saved_titles_title_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_saved_titles_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "title_id", name=op.f("pk_saved_titles")),
    )
    op.create_index(op.f("ix_saved_titles_title_id"), "saved_titles", ["title_id"])
    op.create_index(
        op.f("ix_saved_titles_user_id_created_at_title_id"),
        "saved_titles",
        ["user_id", "created_at", "title_id"],
    )


def downgrade() -> None:
    op.drop_table("saved_titles")
    op.drop_table("titles")
    op.drop_table("title_facets")
    op.drop_table("categories")
