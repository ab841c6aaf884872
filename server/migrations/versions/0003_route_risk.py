"""Crashes, hazards and road conditions."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "crash_source",
        sa.Column("name", sa.String(), primary_key=True),
        sa.Column("low_threshold", sa.Integer(), nullable=False),
        sa.Column("med_threshold", sa.Integer(), nullable=False),
        sa.Column("high_threshold", sa.Integer(), nullable=False),
    )
    op.create_table(
        "crash",
        sa.Column("source_name", sa.String(), sa.ForeignKey("crash_source.name"), primary_key=True),
        sa.Column("record_id", sa.String(), primary_key=True),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lon", sa.Float(), nullable=False),
        sa.Column("year", sa.Integer()),
        sa.Column("road_name", sa.String()),
        sa.Column("is_highway", sa.Boolean(), nullable=False),
        sa.Column("types", sa.ARRAY(sa.String()), nullable=False),
    )
    op.create_table(
        "hazard",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("source_name", sa.String(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lon", sa.Float(), nullable=False),
        sa.Column("type", sa.String(), nullable=False),
        sa.Column("severity", sa.String(), nullable=False),
        sa.Column("crash_count", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("radius_m", sa.Integer(), nullable=False),
        sa.Column("road_name", sa.String()),
        sa.Column("first_year", sa.Integer()),
        sa.Column("last_year", sa.Integer()),
    )
    op.create_index(
        "ix_hazard_position",
        "hazard",
        [sa.text("point(lon, lat)")],
        postgresql_using="gist",
        postgresql_where=sa.text("active"),
    )
    op.create_table(
        "road_condition",
        sa.Column("segment_id", sa.String(), primary_key=True),
        sa.Column("road_name", sa.String()),
        sa.Column("condition", sa.String()),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("geometry", sa.JSON(), nullable=False),
        sa.Column("west", sa.Float(), nullable=False),
        sa.Column("south", sa.Float(), nullable=False),
        sa.Column("east", sa.Float(), nullable=False),
        sa.Column("north", sa.Float(), nullable=False),
    )
    op.create_index(
        "ix_road_condition_bounds",
        "road_condition",
        [sa.text("box(point(west, south), point(east, north))")],
        postgresql_using="gist",
    )


def downgrade() -> None:
    op.drop_table("road_condition")
    op.drop_table("hazard")
    op.drop_table("crash")
    op.drop_table("crash_source")
