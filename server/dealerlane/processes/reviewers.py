"""Chooses who reviews a request."""

from uuid import UUID

from sqlmodel import func, select

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import (
    Principal,
    load_active_administrators,
    load_principal,
)
from dealerlane.core.database import Session
from dealerlane.core.errors import ConflictError
from dealerlane.master_data.dealer import Dealer

ORGANISATION_LOCK_ID = 1


async def lock_organisation(session: Session, *, is_shared: bool = False) -> None:
    """Held exclusively while users or roles change, and shared while a reviewer is chosen.

    Otherwise a process could go to a reviewer who is being disabled at that moment.
    Take it after the locks on dealers and customers, and before those on processes.
    """
    acquire = func.pg_advisory_xact_lock_shared if is_shared else func.pg_advisory_xact_lock
    await session.exec(select(acquire(ORGANISATION_LOCK_ID)))


def is_eligible_reviewer(user: Principal, initiator_id: UUID | None) -> bool:
    return (
        user.is_active
        and user.has_permission(Permission.PROCESS_REVIEW)
        and user.id != initiator_id
    )


async def search_superior_chain(
    session: Session, first_user_id: UUID | None, initiator_id: UUID | None
) -> Principal | None:
    """Return the first eligible user from `first_user_id` upward, or else an administrator."""
    user_id = first_user_id
    while user_id:
        user = await load_principal(session, user_id)
        if is_eligible_reviewer(user, initiator_id):
            return user
        user_id = user.superior_id
    administrators = await load_active_administrators(session)
    return next((user for user in administrators if is_eligible_reviewer(user, initiator_id)), None)


async def find_reviewer(session: Session, initiator: Principal) -> Principal | None:
    """A dealer's request goes to the dealer's owner, and anyone else's to their superior."""
    first_user_id = initiator.superior_id
    if initiator.dealer_id:
        first_user_id = (await session.get_one(Dealer, initiator.dealer_id)).owner_id
    return await search_superior_chain(session, first_user_id, initiator.id)


def require_reviewer(reviewer: Principal | None) -> Principal:
    if reviewer is None:
        message = "No active user other than the initiator holds process.review"
        raise ConflictError("noReviewer", message)
    return reviewer
