from framewalk.bundles import NullableBundle
from framewalk.matches.models import Match


def build_match_photo_bundle(name: str) -> NullableBundle:
    """Return a nested row that validates as MatchPhoto."""
    return NullableBundle(
        name, Match.id, Match.photo_path, Match.taken_at, Match.taken_utc_offset_minutes
    )
