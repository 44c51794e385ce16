from framewalk.auth.sessions import create_session_token
from framewalk.clock import compute_week_start
from framewalk.transaction import open_transaction
from framewalk.users.models import User


async def insert_signed_in_user(resources, *, handle, role):
    """Bypasses sign-up, whose password hash would dominate the run time of every test."""
    async with open_transaction(resources) as transaction:
        user = User(
            email=f"{handle}@example.com",
            handle=handle,
            display_name=handle.title(),
            search_text=handle,
            role=role,
            week_start=compute_week_start(transaction.now),
            created_at=transaction.now,
        )
        transaction.session.add(user)
        await transaction.session.flush()
        return user.id, await create_session_token(transaction, user.id)
