from collections.abc import Callable
from datetime import UTC, date, datetime, timedelta

Clock = Callable[[], datetime]


def get_system_time() -> datetime:
    return datetime.now(UTC)


def compute_week_start(instant: datetime) -> date:
    """Return the Monday of the UTC week that contains `instant`."""
    utc_date = instant.astimezone(UTC).date()
    return utc_date - timedelta(days=utc_date.weekday())
