from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, select

from dealerlane.access_control.permissions import ALL_PERMISSIONS, Permission
from dealerlane.access_control.principals import Context
from dealerlane.access_control.records import load_record
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.core.database import save_records
from dealerlane.core.errors import ConflictError
from dealerlane.master_data.organisation import Role, User, UserRole
from dealerlane.organisation.authority import AuthorityError, can_define_role, can_manage_users
from dealerlane.organisation.changes import begin_change, complete_access_change
from dealerlane.organisation.schemas import RoleInput, RolePatch


async def count_holders(context: Context, role_id: UUID) -> int:
    """Count regardless of row scope."""
    statement = select(func.count()).where(col(UserRole.role_id) == role_id)
    return (await context.session.exec(statement)).one()


async def can_edit_role(context: Context, role: Role) -> bool:
    """Editing a role edits all who hold it, so the actor must be able to manage each of them."""
    is_holder = col(User.id).in_(select(UserRole.user_id).where(UserRole.role_id == role.id))
    is_in_scope = get_scope_filter(context.user, User)
    hidden_holders = select(User.id).where(is_holder, is_in_scope.is_not(True))
    return (
        can_define_role(context.user, role.permissions)
        and (await context.session.exec(hidden_holders.limit(1))).first() is None
        and await can_manage_users(context, is_holder)
    )


async def load_editable_role(context: Context, role_id: UUID) -> Role:
    role = await load_record(context, Role, role_id)
    if not await can_edit_role(context, role):
        raise AuthorityError(context.user, f"role_id={role_id}")
    return role


def set_grants(context: Context, role: Role, grants: list[str]) -> None:
    if not can_define_role(context.user, grants):
        raise AuthorityError(context.user, "permissions", field="permissions")
    role.permissions = [ALL_PERMISSIONS] if ALL_PERMISSIONS in grants else sorted(set(grants))


async def create_role(context: Context, body: RoleInput) -> Role:
    context = await begin_change(context, Permission.ROLE_MANAGE)
    role = Role(name=body.name)
    set_grants(context, role, body.permissions)
    await save_records(context.session, role)
    return role


async def update_role(context: Context, role_id: UUID, patch: RolePatch) -> None:
    context = await begin_change(context, Permission.ROLE_MANAGE)
    role = await load_editable_role(context, role_id)
    values = patch.get_sent_values()
    role.name = values.get("name", role.name)
    set_grants(context, role, values.get("permissions", role.permissions))
    await save_records(context.session, role)
    await complete_access_change(context)


async def delete_role(context: Context, role_id: UUID) -> None:
    context = await begin_change(context, Permission.ROLE_MANAGE)
    role = await load_editable_role(context, role_id)
    if user_count := await count_holders(context, role_id):
        message = f"role_id={role_id} has user_count={user_count}"
        raise ConflictError("roleInUse", message, {"count": user_count})
    await context.session.delete(role)
