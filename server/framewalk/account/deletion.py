from uuid import UUID

from sqlalchemy import delete

from framewalk.account.travel_records import delete_travel_records, lock_account
from framewalk.auth.models import MagicLink
from framewalk.auth.sessions import revoke_sessions
from framewalk.collections.service import delete_user_collections
from framewalk.live.events import LiveEventKind, publish_event
from framewalk.media.attachments import release_user_media
from framewalk.transaction import Transaction
from framewalk.users.follows import delete_user_follows
from framewalk.users.models import User


async def delete_account(transaction: Transaction, user_id: UUID) -> None:
    """Delete the user's rows, and their files after the commit. Unnamed tables cascade."""
    session = transaction.session
    user = await lock_account(session, user_id)
    await delete_user_collections(session, user_id)
    await delete_travel_records(transaction, user_id)
    await delete_user_follows(session, user_id)
    await release_user_media(transaction, user_id)
    await revoke_sessions(transaction, user_id)
    await session.execute(delete(MagicLink).where(MagicLink.email == user.email))
    await session.execute(delete(User).where(User.id == user_id))
    await publish_event(session, LiveEventKind.RANKINGS_CHANGED, user_id=None)
