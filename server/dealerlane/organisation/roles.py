from collections.abc import Iterable
from itertools import groupby

from dealerlane.access_control.permissions import PERMISSIONS_BY_SIDE, Permission, expand_grants
from dealerlane.access_control.presets import ROLE_PRESETS
from dealerlane.access_control.principals import Context, Principal
from dealerlane.core.database import save_records
from dealerlane.core.errors import NoPermissionError
from dealerlane.master_data.organisation import Role, Side
from dealerlane.organisation.schemas import (
    ModuleOutput,
    PermissionCatalogOutput,
    PermissionOutput,
    PresetOutput,
    RoleInput,
)


def describe_permission(permission: Permission) -> PermissionOutput:
    sides = [side for side in Side if permission in PERMISSIONS_BY_SIDE[side]]
    return PermissionOutput(key=permission, sides=sides)


def get_permission_catalog() -> PermissionCatalogOutput:
    modules = [
        ModuleOutput(key=module, permissions=[describe_permission(item) for item in permissions])
        for module, permissions in groupby(Permission, key=lambda permission: permission.module)
    ]
    presets = [PresetOutput.model_validate(preset) for preset in ROLE_PRESETS]
    return PermissionCatalogOutput(modules=modules, presets=presets)


def check_grantable(user: Principal, grants: Iterable[str], field: str) -> None:
    excess = expand_grants(grants) - user.permissions
    if excess and not user.is_administrator:
        raise NoPermissionError(f"user_id={user.id} cannot grant {sorted(excess)}", field=field)


async def create_role(context: Context, body: RoleInput) -> Role:
    check_grantable(context.user, body.permissions, "permissions")
    role = Role(name=body.name, permissions=sorted(set(body.permissions)))
    await save_records(context.session, role)
    return role
