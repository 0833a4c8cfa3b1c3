"""The steps that every change to users, roles or departments shares."""

from typing import Any

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import (
    Context,
    load_active_administrators,
    load_principal,
)
from dealerlane.core.errors import ConflictError, UnauthenticatedError
from dealerlane.core.schemas import InputModel
from dealerlane.core.tables import Record
from dealerlane.processes.reassignment import reassign_orphaned_processes
from dealerlane.processes.reviewers import lock_organisation


async def begin_change(context: Context, permission: Permission) -> Context:
    """Serialise changes, and re-read the actor, whom the previous change may have restricted."""
    await lock_organisation(context.session)
    actor = await load_principal(context.session, context.user.id)
    if not actor.is_active:
        raise UnauthenticatedError("unauthenticated", f"user_id={actor.id} is disabled")
    actor.check_permission(permission)
    return Context(context.session, actor)


def get_changed_values(record: Record, patch: InputModel) -> dict[str, Any]:
    """Leave out unchanged columns, so that a link to a since-disabled user blocks no other edit."""
    current_values = record.model_dump()
    return {
        name: value
        for name, value in patch.get_sent_values().items()
        if name in current_values and value != current_values[name]
    }


async def complete_access_change(context: Context) -> None:
    """Call after a change that can disable a user or take a permission away."""
    if not await load_active_administrators(context.session):
        message = "The change would leave no active side=admin user who holds *"
        raise ConflictError("lastAdministrator", message)
    await reassign_orphaned_processes(context)
