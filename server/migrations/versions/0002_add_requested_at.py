"""Add plan_progressions.requested_at."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column(
        "plan_progressions",
        sa.Column(
            "requested_at", sa.DateTime(timezone=True), nullable=False, server_default=sa.func.now()
        ),
    )
    op.alter_column("plan_progressions", "requested_at", server_default=None)


def downgrade() -> None:
    op.drop_column("plan_progressions", "requested_at")
