from typing import Any
from uuid import UUID

from sqlalchemy import SQLColumnExpression, case, func, select
from sqlmodel import col

from dealerlane.access_control.permissions import (
    ALL_PERMISSIONS,
    Permission,
    expand_grants,
    resolve_permissions,
)
from dealerlane.access_control.principals import Context, Principal
from dealerlane.access_control.records import load_row
from dealerlane.access_control.scope import get_scope_filter
from dealerlane.core.database import AnySelect, Row, fetch_rows
from dealerlane.core.paging import Page, fetch_page
from dealerlane.core.search import build_search_filter
from dealerlane.core.tables import get_columns
from dealerlane.master_data.organisation import Role, Side, User, UserRole
from dealerlane.organisation.authority import can_grant_role
from dealerlane.organisation.roles import can_edit_role
from dealerlane.organisation.schemas import RoleAction, RoleOutput, RoleQuery, RoleRowOutput

ROLES = select(*get_columns(Role))


def select_roles(user: Principal) -> AnySelect:
    user_count = (
        select(func.count())
        .join_from(UserRole, User)
        .where(col(UserRole.role_id) == Role.id, get_scope_filter(user, User))
    )
    return ROLES.add_columns(user_count.label("user_count"))


def list_suited_sides(grants: list[str]) -> list[Side]:
    if ALL_PERMISSIONS in grants:
        return [Side.ADMIN]
    return [
        side
        for side in Side
        if all(resolve_permissions(side, frozenset([grant])) for grant in grants)
    ]


def describe_role(row: Row) -> Row:
    grants = row["permissions"]
    return row | {
        "permission_count": len(expand_grants(grants)),
        "sides": list_suited_sides(grants),
    }


async def load_grantable_roles(context: Context, sides: list[Side]) -> list[Role]:
    roles = [Role(**row) for row in await fetch_rows(context.session, ROLES)]
    return [role for role in roles if any(can_grant_role(context.user, s, role) for s in sides)]


async def list_roles(context: Context, query: RoleQuery) -> Page[RoleRowOutput]:
    statement = select_roles(context.user)
    sort_keys: list[SQLColumnExpression[Any]] = [col(Role.name), col(Role.id)]
    if query.side or not context.user.has_permission(Permission.ROLE_MANAGE):
        roles = await load_grantable_roles(context, [query.side] if query.side else list(Side))
        suited_ids = [r.id for r in roles if query.side in list_suited_sides(r.permissions)]
        statement = statement.where(col(Role.id).in_([role.id for role in roles]))
        sort_keys.insert(0, case((col(Role.id).in_(suited_ids), 0), else_=1))
    if query.search:
        statement = statement.where(build_search_filter(query.search, [col(Role.name)]))
    page = await fetch_page(context.session, statement, query, sort_keys)
    page["items"] = [describe_role(row) for row in page["items"]]
    return Page[RoleRowOutput].model_validate(page)


async def get_role(context: Context, role_id: UUID) -> RoleOutput:
    row = await load_row(context, select_roles(context.user), Role, role_id)
    allowed_actions: list[RoleAction] = []
    if await can_edit_role(context, Role(**row)):
        allowed_actions = ["edit"] if row["user_count"] else ["edit", "delete"]
    return RoleOutput(**describe_role(row), allowed_actions=allowed_actions)
