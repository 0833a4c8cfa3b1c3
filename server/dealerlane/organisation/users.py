from uuid import UUID

from sqlmodel import col, select

from dealerlane.access_control.permissions import ALL_PERMISSIONS, Permission
from dealerlane.access_control.principals import Context, load_principal
from dealerlane.access_control.records import lock_record
from dealerlane.access_control.sessions import end_sessions
from dealerlane.auth.passwords import set_password, set_temporary_password
from dealerlane.core.database import Session, save_records
from dealerlane.core.errors import NoPermissionError
from dealerlane.master_data.organisation import Role, Side, User, UserRole, UserStatus
from dealerlane.organisation.authority import (
    AuthorityError,
    check_can_manage_user,
    shares_crm_department,
)
from dealerlane.organisation.changes import begin_change, complete_access_change, get_changed_values
from dealerlane.organisation.schemas import UserInput, UserPatch
from dealerlane.organisation.user_links import check_references, replace_customers, replace_roles


async def check_crm_department(context: Context, user: User) -> None:
    """Call once `user` is saved: their company department can also decide the CRM department."""
    if not shares_crm_department(context.user, await load_principal(context.session, user.id)):
        field = "deptId" if user.dept_id and not user.crm_dept_id else "crmDeptId"
        raise AuthorityError(context.user, field, field=field)


async def save_new_user(context: Context, user: User, role_ids: list[UUID]) -> str:
    """Return the temporary password. The caller has called `begin_change`."""
    temporary_password = await set_temporary_password(user)
    await save_records(context.session, user)
    await replace_roles(context, user, role_ids)
    return temporary_password


async def create_user(context: Context, body: UserInput) -> tuple[User, str]:
    """Return the user and their temporary password."""
    context = await begin_change(context, Permission.USER_MANAGE)
    actor = context.user
    if body.side is Side.ADMIN and not actor.is_administrator:
        raise AuthorityError(actor, "side=admin", field="side")
    values = body.model_dump(exclude={"role_ids", "customer_ids"}, by_alias=False)
    user = User(**values)
    await check_references(context, user, values)
    if actor.side is user.side is Side.SALES and not (user.dept_id or user.crm_dept_id):
        user.crm_dept_id = actor.crm_dept_id

    temporary_password = await save_new_user(context, user, body.role_ids)
    await replace_customers(context, user, body.customer_ids)
    await check_crm_department(context, user)
    return user, temporary_password


async def lock_managed_user(context: Context, user_id: UUID) -> User:
    user = await lock_record(context, User, user_id)
    await check_can_manage_user(context, user_id)
    return user


async def update_user(context: Context, user_id: UUID, patch: UserPatch) -> None:
    context = await begin_change(context, Permission.USER_MANAGE)
    user = await lock_managed_user(context, user_id)
    changed_values = get_changed_values(user, patch)
    await check_references(context, user, changed_values)
    user.sqlmodel_update(changed_values)
    await save_records(context.session, user)
    await check_crm_department(context, user)

    if "role_ids" in patch.model_fields_set:
        await replace_roles(context, user, patch.role_ids)
    if "customer_ids" in patch.model_fields_set:
        await replace_customers(context, user, patch.customer_ids)
    if user.status is UserStatus.DISABLED:
        await sign_out_everywhere(context.session, user)
    await complete_access_change(context)


async def sign_out_everywhere(session: Session, user: User) -> None:
    user.push_token = None
    await end_sessions(session, user.id)


async def reissue_password(session: Session, user: User) -> str:
    temporary_password = await set_temporary_password(user)
    await sign_out_everywhere(session, user)
    return temporary_password


async def reset_password(context: Context, user_id: UUID) -> str:
    """Return the new temporary password."""
    context = await begin_change(context, Permission.USER_MANAGE)
    if user_id == context.user.id:
        raise NoPermissionError("One's own password changes only through POST /auth/password")
    return await reissue_password(context.session, await lock_managed_user(context, user_id))


async def create_administrator(session: Session, account: str, name: str, password: str) -> User:
    """Create an administrator outside any request, for the `create-admin` command."""
    has_all_permissions = col(Role.permissions) == [ALL_PERMISSIONS]
    role = (await session.exec(select(Role).where(has_all_permissions))).first()
    role = role or Role(name="Administrator", permissions=[ALL_PERMISSIONS])
    user = User(account=account, name=name, mobile="", side=Side.ADMIN)
    await set_password(user, password)
    await save_records(session, role, user)
    await save_records(session, UserRole(user_id=user.id, role_id=role.id))
    return user
