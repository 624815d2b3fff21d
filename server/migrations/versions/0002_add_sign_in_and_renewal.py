"""Add sign-in credentials, password reset codes and subscription renewal."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("users", sa.Column("auth_id", sa.Text()))
    op.execute("UPDATE users SET auth_id = 'guest:' || id")
    op.alter_column("users", "auth_id", nullable=False)
    op.create_unique_constraint(op.f("uq_users_auth_id"), "users", ["auth_id"])
    op.add_column("users", sa.Column("password_hash", sa.Text()))
    op.add_column("users", sa.Column("apple_refresh_token", sa.Text()))
    op.add_column(
        "subscriptions",
        sa.Column("will_renew", sa.Boolean(), nullable=False, server_default=sa.true()),
    )
    op.create_table(
        "password_resets",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_digest", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_password_resets_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_password_resets")),
    )


def downgrade() -> None:
    op.drop_table("password_resets")
    op.drop_column("subscriptions", "will_renew")
    op.drop_column("users", "apple_refresh_token")
    op.drop_column("users", "password_hash")
    op.drop_column("users", "auth_id")
