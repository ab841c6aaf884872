"""Roadside transfers."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "roadside_transfer",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("driver_id", sa.Uuid(), sa.ForeignKey("driver.id"), nullable=False),
        sa.Column("method", sa.String(), nullable=False),
        sa.Column("routing_code", sa.String(), nullable=False),
        sa.Column("file_name", sa.String(), nullable=False),
        sa.Column("file_content", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status", sa.String(), nullable=False),
        sa.Column("rejection_reason", sa.String()),
        sa.Column("submission_id", sa.String()),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), index=True),
        sa.Index("ix_roadside_transfer_driver", "driver_id", "created_at"),
    )
    op.create_table(
        "transfer_self_check",
        sa.Column("checked_at", sa.DateTime(timezone=True), primary_key=True),
        sa.Column("is_successful", sa.Boolean(), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("transfer_self_check")
    op.drop_table("roadside_transfer")
