"""Driving events and daily scores."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_table(
        "event",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("driver_id", sa.Uuid(), sa.ForeignKey("driver.id"), nullable=False),
        sa.Column("external_id", sa.String(), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_sec", sa.Float(), nullable=False),
        sa.Column("behaviours", postgresql.ARRAY(sa.String()), nullable=False),
        sa.Column("video_key", sa.String(), nullable=False),
        sa.Column("thumb_key", sa.String(), nullable=False),
        sa.Column("thumbnail_etag", sa.String()),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lon", sa.Float(), nullable=False),
        sa.Column("speed_mph", sa.Float(), nullable=False),
        sa.Column("viewed_at", sa.DateTime(timezone=True)),
        sa.Column("retracted_at", sa.DateTime(timezone=True)),
        sa.Column("needs_notification", sa.Boolean(), nullable=False),
    )
    op.create_index(
        "ix_event_visible",
        "event",
        ["driver_id", "occurred_at", "id"],
        postgresql_where=sa.text("retracted_at IS NULL"),
    )
    op.create_index(
        "ix_event_needs_notification",
        "event",
        ["occurred_at"],
        postgresql_where=sa.text("needs_notification"),
    )

    op.create_table(
        "event_comment",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("fleet_id", sa.Uuid(), sa.ForeignKey("fleet.id"), nullable=False),
        sa.Column("event_id", sa.Uuid(), sa.ForeignKey("event.id"), nullable=False, index=True),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("ix_event_comment_fleet_sequence", "event_comment", ["fleet_id", "sequence"])

    op.create_table(
        "daily_score",
        sa.Column("driver_id", sa.Uuid(), sa.ForeignKey("driver.id"), primary_key=True),
        sa.Column("date", sa.Date(), primary_key=True),
        sa.Column("score", sa.Float(), nullable=False),
        sa.Column("event_count", sa.Integer()),
    )


def downgrade() -> None:
    op.drop_table("daily_score")
    op.drop_table("event_comment")
    op.drop_table("event")
