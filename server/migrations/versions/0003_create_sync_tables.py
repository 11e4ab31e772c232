"""Create sync tables"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

CONTENT_BYTE_COUNT = " + ".join(
    f"coalesce(octet_length({column}::text), 0)"
    for column in ("body", "url", "description", "tabs", "turns", "transcript", "summary")
)


def upgrade() -> None:
    op.add_column("contexts", sa.Column("merged_into_id", sa.Uuid()))
    op.add_column("items", sa.Column("captured_title", sa.Text()))
    op.add_column("items", sa.Column("partially_captured_at", sa.DateTime(timezone=True)))
    op.add_column(
        "items",
        sa.Column(
            "content_byte_count",
            sa.Integer(),
            sa.Computed(CONTENT_BYTE_COUNT, persisted=True),
            nullable=False,
        ),
    )
    op.create_index(
        "ix_items_deleted_at", "items", ["deleted_at"], postgresql_where="deleted_at IS NOT NULL"
    )
    op.create_index(
        "ix_items_user_id_conflict_of_id",
        "items",
        ["user_id", "conflict_of_id"],
        postgresql_where="conflict_of_id IS NOT NULL",
    )
    op.create_index(
        "ix_items_user_id_week_key",
        "items",
        ["user_id", "week_key"],
        postgresql_where="week_key IS NOT NULL",
    )
    op.create_table(
        "tombstones",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("item_type", sa.String(32)),
        sa.Column("context_id", sa.Uuid()),
        sa.Column("conversation_hash", sa.LargeBinary()),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.create_index(
        "ix_tombstones_user_id_version",
        "tombstones",
        ["user_id", "version"],
        postgresql_where="version IS NOT NULL",
    )
    op.create_index(
        "ix_tombstones_user_id_conversation_hash",
        "tombstones",
        ["user_id", "conversation_hash"],
        postgresql_where="conversation_hash IS NOT NULL",
    )
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("record_id", sa.Uuid()),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id"),
    )
    op.create_table(
        "pending_audio_removals",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("note_id", sa.Uuid()),
    )
    op.create_index("ix_pending_audio_removals_user_id", "pending_audio_removals", ["user_id"])
