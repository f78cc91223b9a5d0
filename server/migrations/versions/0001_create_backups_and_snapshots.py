"""Create backups and snapshots."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "backups",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("token_hash", name="pk_backups"),
    )
    op.create_table(
        "snapshots",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("revision", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("digest", sa.String(64), nullable=False),
        sa.Column("size", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("conflict_replaced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ciphertext", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("token_hash", "revision", name="pk_snapshots"),
        sa.ForeignKeyConstraint(
            ["token_hash"],
            ["backups.token_hash"],
            name="fk_snapshots_token_hash",
            ondelete="CASCADE",
        ),
    )
    # Ciphertext is incompressible; EXTERNAL stops PostgreSQL from attempting compression.
    op.execute("ALTER TABLE snapshots ALTER COLUMN ciphertext SET STORAGE EXTERNAL")


def downgrade() -> None:
    op.drop_table("snapshots")
    op.drop_table("backups")
