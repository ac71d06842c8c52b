"""Give the planner a larger sample of search texts

With the default of 100, it often takes a common search term for a rare one, and sorts every match
instead of reading the newest rows.
"""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.execute("ALTER TABLE deliveries ALTER search_text SET STATISTICS 1000")


def downgrade() -> None:
    op.execute("ALTER TABLE deliveries ALTER search_text SET STATISTICS -1")
