"""Imports every module that declares a table, so that `metadata` is complete."""

import framewalk.adventures.models
import framewalk.auth.models
import framewalk.collections.models
import framewalk.framies.models
import framewalk.idempotency
import framewalk.matches.models
import framewalk.media.models
import framewalk.moderation.models
import framewalk.notifications.models
import framewalk.points.models
import framewalk.rankings.models
import framewalk.rate_limits.models
import framewalk.users.models  # noqa: F401
from framewalk.database import Base

metadata = Base.metadata
