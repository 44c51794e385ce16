"""Direct access to stored records, for states that are slow or impossible to reach by the API."""

from uuid import UUID

from sqlalchemy import func, select, text

from framewalk.framies import removal
from framewalk.transaction import open_transaction

COUNTED_STOPS = "FROM adventure_stop s WHERE s.adventure_id = a.id AND s.is_available"
VIOLATION_QUERIES = {
    "points_total": """
        SELECT id FROM app_user u WHERE points_total <>
            (SELECT coalesce(sum(points), 0) FROM point_event WHERE user_id = u.id)""",
    "points_week": """
        SELECT id FROM app_user u WHERE points_week <> (
            SELECT coalesce(sum(e.points), 0) FROM point_event e
            LEFT JOIN point_event award ON award.id = e.reversed_event_id
            WHERE e.user_id = u.id AND u.week_start <= coalesce(award.first_earned_at,
                award.created_at, e.first_earned_at, e.created_at) AT TIME ZONE 'UTC')""",
    "match_points": """
        SELECT id FROM app_user u WHERE 20 * (SELECT count(*) FROM match WHERE user_id = u.id) <>
            (SELECT coalesce(sum(points), 0) FROM point_event
             WHERE user_id = u.id AND kind = 'match')""",
    "completion_points": """
        SELECT id FROM adventure a
        WHERE CASE WHEN status = 'completed' THEN completion_points ELSE 0 END IS DISTINCT FROM
            (SELECT coalesce(sum(points), 0) FROM point_event WHERE ref_id = a.id)""",
    "match_count": """
        SELECT id FROM framie f
        WHERE match_count <> (SELECT count(*) FROM match WHERE framie_id = f.id)""",
    "stop_counts": f"""
        SELECT id FROM adventure a
        WHERE (stop_count, matched_count) <> (SELECT count(*)::int, count(match_id)::int
            {COUNTED_STOPS})""",
    "adventure_status": """
        SELECT id FROM adventure
        WHERE status = 'active' AND matched_count = stop_count
            OR status = 'completed' AND (matched_count < stop_count OR stop_count = 0)""",
    "stop_match": """
        SELECT s.id FROM adventure_stop s JOIN adventure a ON a.id = s.adventure_id
        LEFT JOIN match m ON m.user_id = a.owner_id AND m.framie_id = s.framie_id
        WHERE s.match_id IS DISTINCT FROM m.id""",
    "stop_availability": """
        SELECT s.id FROM adventure_stop s JOIN adventure a ON a.id = s.adventure_id
        JOIN framie f ON f.id = s.framie_id
        WHERE a.status <> 'completed'
            AND (f.status = 'deleted' OR s.is_available <> (f.status = 'visible'))""",
    "empty_public_collection": """
        SELECT id FROM collection c WHERE visibility = 'public'
            AND NOT EXISTS (SELECT FROM collection_item WHERE collection_id = c.id)""",
}
SELECT_VIOLATIONS = " UNION ALL ".join(
    f"SELECT '{name}', id FROM ({query}) violation" for name, query in VIOLATION_QUERIES.items()
)


async def execute_sql(engine, statement, **parameters):
    async with engine.begin() as connection:
        result = await connection.execute(text(statement), parameters)
        return result.all() if result.returns_rows else None


async def count_rows(engine, model):
    async with engine.connect() as connection:
        return await connection.scalar(select(func.count()).select_from(model))


async def find_invariant_violations(engine):
    """Returns the name and row id of every counter or status that disagrees with its rows."""
    return await execute_sql(engine, SELECT_VIOLATIONS)


async def hide_framie(resources, framie):
    async with open_transaction(resources) as transaction:
        await removal.hide_framie(transaction, UUID(framie["id"]))


async def restore_framie(resources, framie):
    async with open_transaction(resources) as transaction:
        await removal.restore_framie(transaction, UUID(framie["id"]))


async def insert_framies(engine, *, count, cover_path):
    """Inserts framies without a creator around 10° N, 10° E, with match counts 1 to `count`."""
    rows = await execute_sql(
        engine,
        """
        INSERT INTO framie (id, title, search_text, description, category, lat, lng, cover_path,
            match_count, status, created_at, updated_at)
        SELECT gen_random_uuid(), 'Framie ' || n, 'framie ' || n, '', 'art', 10 + n % 97 * 0.001,
            10 + n % 101 * 0.001, :cover_path, n, 'visible', now(), now()
        FROM generate_series(1, :count) n RETURNING id, lat, lng""",
        count=count,
        cover_path=cover_path,
    )
    return [{"id": str(row.id), "lat": row.lat, "lng": row.lng} for row in rows]
