from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import aliased
from sqlmodel import col

from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import (
    EFFECTIVE_CRM_DEPT_ID,
    Context,
    Principal,
    load_principal,
)
from dealerlane.access_control.records import load_record
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.auth.profile import ROLE_NAMES
from dealerlane.core.database import AnySelect, fetch_rows
from dealerlane.core.paging import Page, fetch_page
from dealerlane.core.search import build_search_filter
from dealerlane.master_data.customer import Customer
from dealerlane.master_data.dealer import Dealer
from dealerlane.master_data.organisation import (
    CrmDepartment,
    Department,
    Role,
    Side,
    User,
    UserCustomer,
    UserRole,
)
from dealerlane.organisation.authority import can_manage_user
from dealerlane.organisation.schemas import (
    UserAction,
    UserOutput,
    UserQuery,
    UserRowOutput,
    UserWithPasswordOutput,
)

# Aliased, so that the subquery in EFFECTIVE_CRM_DEPT_ID keeps its own department table.
UserDepartment = aliased(Department)
Superior = aliased(User)
Approver = aliased(User)

USERS: AnySelect = (
    select(
        col(User.id),
        col(User.account),
        col(User.name),
        col(User.mobile),
        col(User.side),
        col(User.status),
        col(User.dealer_id),
        col(User.dept_id),
        col(User.password_expires_at),
        ROLE_NAMES.label("role_names"),
        col(Dealer.name).label("dealer_name"),
        col(UserDepartment.name).label("dept_name"),
    )
    .outerjoin(Dealer, col(Dealer.id) == User.dealer_id)
    .outerjoin(UserDepartment, col(UserDepartment.id) == User.dept_id)
)
USER_DETAILS = (
    USERS.add_columns(
        col(User.superior_id),
        col(User.crm_dept_id),
        col(User.created_at),
        col(Superior.name).label("superior_name"),
        col(Approver.name).label("approved_by_name"),
        col(CrmDepartment.name).label("crm_dept_name"),
    )
    .outerjoin(Superior, col(Superior.id) == User.superior_id)
    .outerjoin(Approver, col(Approver.id) == User.approved_by_id)
    .outerjoin_from(User, CrmDepartment, col(CrmDepartment.id) == EFFECTIVE_CRM_DEPT_ID)
)
HELD_ROLES = select(col(Role.id), col(Role.name)).join(UserRole).order_by(col(Role.name))
LINKED_CUSTOMERS = (
    select(col(Customer.id), col(Customer.name)).join(UserCustomer).order_by(col(Customer.name))
)


async def list_users(context: Context, query: UserQuery) -> Page[UserRowOutput]:
    statement = USERS.where(get_scope_filter(context.user, User))
    if query.side:
        statement = statement.where(col(User.side) == query.side)
    if query.staff_only:
        statement = statement.where(col(User.side) != Side.DEALER)
    if query.status:
        statement = statement.where(col(User.status) == query.status)
    if query.role_id:
        holder_ids = select(col(UserRole.user_id)).where(col(UserRole.role_id) == query.role_id)
        statement = statement.where(col(User.id).in_(holder_ids))
    if query.search:
        names, codes = [col(User.name), col(Dealer.name)], [col(User.account), col(User.mobile)]
        statement = statement.where(build_search_filter(query.search, names, codes))
    page = await fetch_page(context.session, statement, query, [col(User.name), col(User.id)])
    return Page[UserRowOutput].model_validate(page)


async def list_allowed_actions(context: Context, user: Principal) -> list[UserAction]:
    has_permission = context.user.has_permission(Permission.USER_MANAGE)
    if not has_permission or not await can_manage_user(context, user.id):
        return []
    if not user.is_active:
        return ["edit", "enable"]
    if user.id == context.user.id:
        return ["edit", "disable"]
    return ["edit", "resetPassword", "disable"]


async def describe_user(context: Context, user_id: UUID) -> UserOutput:
    """Apply no row scope to the user: a new colleague can be outside their creator's."""
    session = context.session
    (row,) = await fetch_rows(session, USER_DETAILS.where(col(User.id) == user_id))
    user = await load_principal(session, user_id)
    roles = await fetch_rows(session, HELD_ROLES.where(col(UserRole.user_id) == user_id))
    is_visible_link = (col(UserCustomer.user_id) == user_id) & get_scope_filter(
        context.user, Customer
    )
    customers = await fetch_rows(session, LINKED_CUSTOMERS.where(is_visible_link))
    return UserOutput.model_validate(
        {
            **row,
            "roles": roles,
            "role_ids": [role["id"] for role in roles],
            "customers": customers,
            "customer_ids": [customer["id"] for customer in customers],
            "permissions": [item for item in Permission if item in user.permissions],
            "is_administrator": user.is_administrator,
            "allowed_actions": await list_allowed_actions(context, user),
        }
    )


async def describe_user_with_password(
    context: Context, user_id: UUID, temporary_password: str
) -> UserWithPasswordOutput:
    user = await describe_user(context, user_id)
    return UserWithPasswordOutput(**dict(user), temporary_password=temporary_password)


async def get_user(context: Context, user_id: UUID) -> UserOutput:
    await load_record(context, User, user_id)
    return await describe_user(context, user_id)
