from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.database import build_id_filter
from framewalk.moderation.models import HiddenTarget, Report


async def delete_moderation_records(session: AsyncSession, target_ids: Sequence[UUID]) -> None:
    """Call after deleting framies or collections: no foreign key covers a report's target."""
    await session.execute(delete(Report).where(build_id_filter(Report.target_id, target_ids)))
    await session.execute(
        delete(HiddenTarget).where(build_id_filter(HiddenTarget.target_id, target_ids))
    )
