from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, delete, literal
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.moderation.models import HiddenTarget, Report


async def delete_moderation_records(session: AsyncSession, target_ids: Sequence[UUID]) -> None:
    """Call after deleting framies or collections: no foreign key covers a report's target."""
    any_target_id = any_(literal(target_ids, ARRAY(Uuid)))
    await session.execute(delete(Report).where(Report.target_id == any_target_id))
    await session.execute(delete(HiddenTarget).where(HiddenTarget.target_id == any_target_id))
