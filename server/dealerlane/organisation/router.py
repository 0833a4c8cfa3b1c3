from typing import Annotated

from dealerlane.access_control.dependencies import SignedInContext, require_permission
from dealerlane.access_control.permissions import Permission
from dealerlane.access_control.principals import Context
from dealerlane.core.routing import create_router
from dealerlane.organisation import roles, users
from dealerlane.organisation.schemas import (
    NewUserOutput,
    PermissionCatalogOutput,
    RoleInput,
    RoleOutput,
    UserInput,
)

router = create_router("organisation")

RoleContext = Annotated[Context, require_permission(Permission.ROLE_MANAGE)]
UserContext = Annotated[Context, require_permission(Permission.USER_MANAGE)]


@router.get("/permissions")
async def get_permission_catalog(_: SignedInContext) -> PermissionCatalogOutput:
    return roles.get_permission_catalog()


@router.post("/roles", status_code=201)
async def create_role(context: RoleContext, body: RoleInput) -> RoleOutput:
    return RoleOutput.model_validate(await roles.create_role(context, body))


@router.post("/users", status_code=201)
async def create_user(context: UserContext, body: UserInput) -> NewUserOutput:
    user, temporary_password = await users.create_user(context, body)
    return NewUserOutput(**user.model_dump(), temporary_password=temporary_password)
