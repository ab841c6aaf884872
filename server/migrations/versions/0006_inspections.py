"""Vehicle inspections."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "inspection",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("server_sequence", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("fleet_id", sa.Uuid(), sa.ForeignKey("fleet.id"), nullable=False),
        sa.Column("driver_id", sa.Uuid(), sa.ForeignKey("driver.id"), nullable=False),
        sa.Column("vehicle_id", sa.Uuid(), sa.ForeignKey("vehicle.id"), nullable=False),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("content", JSONB(), nullable=False),
        sa.Column("signature", sa.String(), nullable=False),
    )
    op.create_index("ix_inspection_fleet", "inspection", ["fleet_id", "server_sequence"])
    op.create_index("ix_inspection_driver", "inspection", ["driver_id", "server_sequence"])

    op.create_table(
        "defect",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("server_sequence", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("fleet_id", sa.Uuid(), sa.ForeignKey("fleet.id"), nullable=False),
        sa.Column("inspection_id", sa.Uuid(), sa.ForeignKey("inspection.id"), nullable=False),
        sa.Column("content", JSONB(), nullable=False),
        sa.Column("status", sa.String(), nullable=False),
        sa.Column("certification", JSONB()),
        sa.Column("review_inspection_id", sa.Uuid(), sa.ForeignKey("inspection.id")),
    )
    op.create_index("ix_defect_inspection_id", "defect", ["inspection_id"])
    op.create_index("ix_defect_fleet", "defect", ["fleet_id", "server_sequence"])
    op.create_index("ix_defect_status", "defect", ["fleet_id", "status", "server_sequence"])
    op.create_index(
        "ix_defect_unreviewed",
        "defect",
        ["fleet_id", "server_sequence"],
        postgresql_where=sa.text("review_inspection_id IS NULL"),
    )

    op.create_table(
        "inspection_photo",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("inspection_id", sa.Uuid(), sa.ForeignKey("inspection.id"), nullable=False),
        sa.Column("sha256", sa.String(), nullable=False),
    )
    op.create_index("ix_inspection_photo_inspection_id", "inspection_photo", ["inspection_id"])


def downgrade() -> None:
    op.drop_table("inspection_photo")
    op.drop_table("defect")
    op.drop_table("inspection")
