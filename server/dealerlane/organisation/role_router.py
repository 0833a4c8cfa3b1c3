from typing import Annotated
from uuid import UUID

from fastapi import Query

from dealerlane.access_control.dependencies import SignedInContext, require_permission
from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.core.paging import Page
from dealerlane.core.routing import create_router
from dealerlane.organisation import permission_catalog, role_queries, roles
from dealerlane.organisation.schemas import (
    PermissionCatalogOutput,
    RoleInput,
    RoleOutput,
    RolePatch,
    RoleQuery,
    RoleRowOutput,
)

router = create_router("roles")

ManageContext = Annotated[Context, require_permission(Permission.ROLE_MANAGE)]
ListContext = Annotated[
    Context,
    require_permission(
        Permission.ROLE_MANAGE, Permission.USER_MANAGE, Permission.APPLICATION_REVIEW
    ),
]


@router.get("/permissions")
async def get_permission_catalog(_: SignedInContext) -> PermissionCatalogOutput:
    return permission_catalog.get_permission_catalog()


@router.get("/roles")
async def list_roles(
    context: ListContext, query: Annotated[RoleQuery, Query()]
) -> Page[RoleRowOutput]:
    """Without `role.manage`, only the roles that the caller may grant."""
    return await role_queries.list_roles(context, query)


@router.get("/roles/{role_id}")
async def get_role(context: ManageContext, role_id: UUID) -> RoleOutput:
    return await role_queries.get_role(context, role_id)


@router.post("/roles", status_code=201)
async def create_role(context: ManageContext, body: RoleInput) -> RoleOutput:
    role = await roles.create_role(context, body)
    return await role_queries.get_role(context, role.id)


@router.patch("/roles/{role_id}")
async def update_role(context: ManageContext, role_id: UUID, patch: RolePatch) -> RoleOutput:
    await roles.update_role(context, role_id, patch)
    return await role_queries.get_role(context, role_id)


@router.delete("/roles/{role_id}", status_code=204)
async def delete_role(context: ManageContext, role_id: UUID) -> None:
    await roles.delete_role(context, role_id)
