"""Count the users who have each score"""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    # OLD is NULL for an insert, and NEW for a deletion.
    op.execute("""
        CREATE FUNCTION record_score_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            INSERT INTO score_count (week_start, points, user_count)
            SELECT week_start, points, sum(user_count)
            FROM (VALUES
                (OLD.handle, NULL, OLD.points_total, -1),
                (OLD.handle, OLD.week_start, OLD.points_week, -1),
                (NEW.handle, NULL, NEW.points_total, 1),
                (NEW.handle, NEW.week_start, NEW.points_week, 1)
            ) AS change (handle, week_start, points, user_count)
            WHERE handle IS NOT NULL AND points > 0
            GROUP BY week_start, points
            HAVING sum(user_count) <> 0;
            RETURN NULL;
        END
        $$
    """)
    op.execute("""
        CREATE TRIGGER record_score_change
        AFTER INSERT OR DELETE OR UPDATE OF handle, points_total, points_week, week_start
        ON app_user FOR EACH ROW EXECUTE FUNCTION record_score_change()
    """)
