"""Create loans, holds, notifications and the email outbox."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "notification_sequence",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("last_number", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notification_sequence")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "type",
            sa.Enum(
                "queue",
                "due",
                "event",
                "hold_lapsed",
                "hold_cancelled",
                "redemption",
                name="notificationtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("title_id", sa.Uuid(), nullable=True),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint("sequence_number", name=op.f("uq_notifications_sequence_number")),
    )
    op.create_index(
        op.f("ix_notifications_user_id_sequence_number"),
        "notifications",
        ["user_id", "sequence_number"],
    )
    op.create_table(
        "outbox_emails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("hold_ready", "password_reset", name="emailtype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("encrypted_code", sa.Text(), nullable=True),
        sa.Column("next_attempt_at", sa.DateTime(), nullable=False),
        sa.Column("expires_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_outbox_emails_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_emails")),
    )
    op.create_index(op.f("ix_outbox_emails_next_attempt_at"), "outbox_emails", ["next_attempt_at"])
    op.create_index(op.f("ix_outbox_emails_user_id"), "outbox_emails", ["user_id"])
    op.create_table(
        "read_receipts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("notification_id", sa.Uuid(), nullable=False),
        sa.Column("read_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["notification_id"],
            ["notifications.id"],
            name=op.f("fk_read_receipts_notification_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_read_receipts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "notification_id", name=op.f("pk_read_receipts")),
    )
    op.create_index(op.f("ix_read_receipts_notification_id"), "read_receipts", ["notification_id"])
    op.create_table(
        "holds",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("title_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "waiting",
                "ready",
                "fulfilled",
                "lapsed",
                "cancelled",
                name="holdstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.Column("notified_at", sa.DateTime(), nullable=True),
        sa.Column("expires_at", sa.DateTime(), nullable=True),
        sa.CheckConstraint(
            "state <> 'ready' OR expires_at IS NOT NULL", name=op.f("ck_holds_expires_at")
        ),
        sa.ForeignKeyConstraint(
            ["title_id"], ["titles.id"], name=op.f("fk_holds_title_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_holds_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_holds")),
    )
    op.create_index(op.f("ix_holds_created_at"), "holds", ["created_at"])
    op.create_index(
        "ix_holds_ready_expires_at",
        "holds",
        ["expires_at"],
        sqlite_where=sa.text("state = 'ready'"),
        postgresql_where=sa.text("state = 'ready'"),
    )
    op.create_index(
        op.f("ix_holds_title_id_state_created_at"), "holds", ["title_id", "state", "created_at"]
    )
    op.create_index(op.f("ix_holds_user_id_state"), "holds", ["user_id", "state"])
    op.create_index(
        "ix_holds_waiting_title_id",
        "holds",
        ["title_id"],
        sqlite_where=sa.text("state = 'waiting'"),
        postgresql_where=sa.text("state = 'waiting'"),
    )
    op.create_index(
        "uq_holds_open",
        "holds",
        ["user_id", "title_id"],
        unique=True,
        sqlite_where=sa.text("state IN ('waiting', 'ready')"),
        postgresql_where=sa.text("state IN ('waiting', 'ready')"),
    )
    op.create_table(
        "loans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("title_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "active", "returned", "expired", name="loanstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("borrowed_at", sa.DateTime(), nullable=False),
        sa.Column("due_at", sa.DateTime(), nullable=False),
        sa.Column("returned_at", sa.DateTime(), nullable=True),
        sa.Column("reminded_at", sa.DateTime(), nullable=True),
        sa.Column("renewal_count", sa.Integer(), nullable=False),
        sa.Column("points_awarded", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "(state = 'returned') = (returned_at IS NOT NULL)", name=op.f("ck_loans_returned_at")
        ),
        sa.ForeignKeyConstraint(
            ["title_id"], ["titles.id"], name=op.f("fk_loans_title_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_loans_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_loans")),
    )
    op.create_index(
        "ix_loans_active_due_at",
        "loans",
        ["due_at"],
        sqlite_where=sa.text("state = 'active'"),
        postgresql_where=sa.text("state = 'active'"),
    )
    op.create_index(op.f("ix_loans_borrowed_at"), "loans", ["borrowed_at"])
    op.create_index(
        op.f("ix_loans_title_id_state_due_at"), "loans", ["title_id", "state", "due_at"]
    )
    op.create_index(
        "ix_loans_unreminded_due_at",
        "loans",
        ["due_at"],
        sqlite_where=sa.text("state = 'active' AND reminded_at IS NULL"),
        postgresql_where=sa.text("state = 'active' AND reminded_at IS NULL"),
    )
    op.create_index(
        op.f("ix_loans_user_id_borrowed_at_id"), "loans", ["user_id", "borrowed_at", "id"]
    )
    op.create_index(op.f("ix_loans_user_id_title_id"), "loans", ["user_id", "title_id"])
    op.create_index(
        "uq_loans_active",
        "loans",
        ["user_id", "title_id"],
        unique=True,
        sqlite_where=sa.text("state = 'active'"),
        postgresql_where=sa.text("state = 'active'"),
    )
    op.execute("INSERT INTO notification_sequence (id, last_number) VALUES (1, 0)")


def downgrade() -> None:
    op.drop_table("loans")
    op.drop_table("holds")
    op.drop_table("read_receipts")
    op.drop_table("outbox_emails")
    op.drop_table("notifications")
    op.drop_table("notification_sequence")
