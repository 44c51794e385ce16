"""Who may read a collection."""

from uuid import UUID

from sqlalchemy import Boolean, ColumnElement, exists, literal_column, or_

from framewalk.auth.sessions import Caller
from framewalk.collections.models import PUBLIC_COLLECTION_PREDICATE, Collection, CollectionStatus
from framewalk.moderation.models import Report, ReportState, ReportTargetType
from framewalk.users.models import Role
from framewalk.users.visibility import build_not_blocked_filter

IS_PUBLIC = literal_column(f"({PUBLIC_COLLECTION_PREDICATE})", Boolean)
IS_UNDER_MODERATION = (Collection.status == CollectionStatus.HIDDEN) | exists().where(
    Report.target_type == ReportTargetType.COLLECTION,
    Report.target_id == Collection.id,
    Report.state == ReportState.OPEN,
)


def build_public_filter(viewer_id: UUID) -> ColumnElement[bool]:
    return IS_PUBLIC & build_not_blocked_filter(viewer_id=viewer_id, author_id=Collection.owner_id)


def build_readable_filter(caller: Caller) -> ColumnElement[bool]:
    grants = [Collection.owner_id == caller.id, build_public_filter(caller.id)]
    if caller.role is Role.MODERATOR:
        grants.append(IS_UNDER_MODERATION)
    return or_(*grants)
