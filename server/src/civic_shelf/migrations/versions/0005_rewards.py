"""Create the points ledger, rewards and redemptions."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "rewards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column(
            "icon",
            sa.Enum(
                "gift",
                "bookmark",
                "bag",
                "ticket",
                "book",
                "badge",
                name="rewardicon",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("cost", sa.Integer(), nullable=False),
        sa.Column("stock", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.CheckConstraint("cost >= 1", name=op.f("ck_rewards_cost")),
        sa.CheckConstraint("stock >= 0", name=op.f("ck_rewards_stock")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rewards")),
    )
    op.create_index(op.f("ix_rewards_cost_id"), "rewards", ["cost", "id"])
    op.create_table(
        "point_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("delta", sa.Integer(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "borrow",
                "finish",
                "redeem",
                "refund",
                name="pointreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_point_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_point_entries")),
        sa.UniqueConstraint(
            "user_id", "reason", "ref_id", name=op.f("uq_point_entries_user_id_reason_ref_id")
        ),
    )
    op.create_index(
        op.f("ix_point_entries_user_id_created_at_id"),
        "point_entries",
        ["user_id", "created_at", "id"],
    )
    op.create_table(
        "redemptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("reward_id", sa.Uuid(), nullable=False),
        sa.Column("cost", sa.Integer(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "fulfilled",
                "rejected",
                name="redemptionstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("claim_code", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["reward_id"], ["rewards.id"], name=op.f("fk_redemptions_reward_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_redemptions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_redemptions")),
    )
    op.create_index(op.f("ix_redemptions_created_at_id"), "redemptions", ["created_at", "id"])
    op.create_index(
        op.f("ix_redemptions_state_created_at_id"), "redemptions", ["state", "created_at", "id"]
    )
    op.create_index(
        op.f("ix_redemptions_user_id_created_at_id"), "redemptions", ["user_id", "created_at", "id"]
    )


def downgrade() -> None:
    op.drop_table("redemptions")
    op.drop_table("point_entries")
    op.drop_table("rewards")
