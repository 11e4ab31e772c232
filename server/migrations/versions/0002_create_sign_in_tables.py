"""Create sign-in and billing tables"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    timestamp = sa.DateTime(timezone=True)
    op.add_column(
        "users",
        sa.Column("credits_anchor_at", timestamp, server_default=sa.func.now(), nullable=False),
    )
    op.add_column(
        "users",
        sa.Column(
            "credits_plan",
            sa.Enum("free", "pro", name="plan", native_enum=False, length=32),
            server_default="free",
            nullable=False,
        ),
    )
    op.add_column(
        "auth_sessions",
        sa.Column("last_used_at", timestamp, server_default=sa.func.now(), nullable=False),
    )
    op.create_table("deleted_users", sa.Column("id", sa.Uuid(), primary_key=True))
    op.create_table(
        "sign_in_requests",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("email", sa.Text(), nullable=False, index=True),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", timestamp, nullable=False),
    )
    op.create_table(
        "pairing_codes",
        sa.Column("code_hash", sa.Text(), primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid(),
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("expires_at", timestamp, nullable=False),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.Text(), primary_key=True),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", timestamp, nullable=False),
        prefixes=["UNLOGGED"],
    )
    op.create_table(
        "spent_transactions",
        sa.Column("id", sa.Text(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), index=True),
    )
