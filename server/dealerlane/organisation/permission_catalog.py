"""The permissions and presets that the role editor offers."""

from itertools import groupby

from dealerlane.access_control.permissions import PERMISSIONS_BY_SIDE, Permission
from dealerlane.access_control.presets import ROLE_PRESETS
from dealerlane.master_data.organisation import Side
from dealerlane.organisation.schemas import (
    ModuleOutput,
    PermissionCatalogOutput,
    PermissionOutput,
    PresetOutput,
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
