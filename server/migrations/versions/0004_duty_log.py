"""The duty log."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "log_event",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("server_sequence", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("fleet_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column("type", sa.String(), nullable=False),
        sa.Column("origin", sa.String(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("content", JSONB(), nullable=False),
        sa.Column("signature", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(["driver_id"], ["driver.id"]),
        sa.ForeignKeyConstraint(["fleet_id"], ["fleet.id"]),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "ix_log_event_sequence", "log_event", ["fleet_id", "driver_id", "server_sequence"]
    )
    op.create_index("ix_log_event_start", "log_event", ["driver_id", "type", "start_at"])


def downgrade() -> None:
    op.drop_table("log_event")
